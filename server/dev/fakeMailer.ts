import type { Mailer, SignInMail } from '../src/auth/mailer';

export interface FakeMailer extends Mailer {
  /** Returns the last mail to `email`, or the last to anyone if `email` is omitted. */
  findLatestMail(email?: string): SignInMail | undefined;
}

export function createFakeMailer(onSend?: (mail: SignInMail) => void): FakeMailer {
  const mails: SignInMail[] = [];
  return {
    sendSignInCode(mail) {
      mails.push(mail);
      onSend?.(mail);
      return Promise.resolve();
    },
    findLatestMail: (email) => mails.findLast((mail) => !email || mail.email === email),
  };
}
