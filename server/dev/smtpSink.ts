import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

export interface SmtpSink {
  url: string;
  /** Returns the last raw message to `email`. */
  getMessage(email: string): string | undefined;
  /** Returns the sign-in code in the last message to `email`. */
  getCode(email: string): string | undefined;
  close(): Promise<void>;
}

/** Starts an SMTP server on loopback that keeps the messages it receives. */
export async function startSmtpSink(options: SMTPServerOptions = {}): Promise<SmtpSink> {
  const messagesByEmail = new Map<string, string>();
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, { envelope }, callback) {
      text(stream).then((message) => {
        for (const { address } of envelope.rcptTo) messagesByEmail.set(address, message);
        callback();
      }, callback);
    },
    ...options,
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    getMessage: (email) => messagesByEmail.get(email),
    getCode: (email) => messagesByEmail.get(email)?.match(/^Subject: (\d{6})/m)?.[1],
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
