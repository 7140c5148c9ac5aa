import { createTransport } from 'nodemailer';

// A mail server that stalls must fail before the app's 10 s request timeout.
const SMTP_TIMEOUT_MS = 7_000;

export interface SignInMail {
  email: string;
  code: string;
  lifetimeMinutes: number;
}

export interface Mailer {
  /** Resolves once the mail server has accepted the message. */
  sendSignInCode(mail: SignInMail): Promise<void>;
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendSignInCode({ email, code, lifetimeMinutes }) {
      await transport.sendMail({
        from,
        to: email,
        subject: `${code} is your Tallyfive code`,
        text: [
          `Enter this code in Tallyfive to sign in: ${code}`,
          `It works once, for the next ${lifetimeMinutes} minutes.`,
          "If you didn't ask for it, you can ignore this e-mail.",
        ].join('\n\n'),
      });
    },
  };
}
