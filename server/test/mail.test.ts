import { expect, onTestFinished, test } from 'vitest';

import { startSmtpSink } from '../dev/smtpSink';
import { createSmtpMailer } from '../src/auth/mailer';
import { advanceTime, MINUTE_MS, setUpTestServer } from './support/testServer';

const server = await setUpTestServer();
const email = 'alex@example.com';

async function requestCodeOverSmtp(smtpUrl: string) {
  const mailer = createSmtpMailer(smtpUrl, 'Tallyfive <sign-in@example.com>');
  const api = await server.startVariant({ mailer });
  return api.post('/v1/auth/codes').send({ email });
}

async function startSink(options?) {
  const sink = await startSmtpSink(options);
  onTestFinished(sink.close);
  return sink;
}

async function getDeadSmtpUrl() {
  const sink = await startSmtpSink();
  await sink.close();
  return sink.url;
}

const rejectingOptions = {
  onRcptTo: ({ address }, _session, callback) => callback(new Error(`No mailbox ${address}`)),
};

test('delivers over SMTP a code that signs in', async () => {
  const sink = await startSink();

  await requestCodeOverSmtp(sink.url);

  await server.submitCode(email, sink.getCode(email)).expect(201);
});

test('sends from the configured address', async () => {
  const sink = await startSink();

  await requestCodeOverSmtp(sink.url);

  expect(sink.getMessage(email)).toContain('From: Tallyfive <sign-in@example.com>');
});

test('reports a dead mail server', async () => {
  const response = await requestCodeOverSmtp(await getDeadSmtpUrl());

  expect(response.body).toMatchObject({ status: 503, code: 'mailUnavailable' });
});

test.each([
  ['never greets', { onConnect() {} }],
  ['rejects the recipient', rejectingOptions],
])('reports a mail server that %s', async (_, options) => {
  const sink = await startSink(options);

  expect((await requestCodeOverSmtp(sink.url)).body.code).toBe('mailUnavailable');
});

test('allows a new request at once after a mail failure', async () => {
  await requestCodeOverSmtp(await getDeadSmtpUrl());

  await server.api.post('/v1/auth/codes').send({ email }).expect(204);
});

test('keeps the previous code valid after a mail failure', async () => {
  const code = await server.requestCode(email);
  advanceTime(MINUTE_MS);

  await requestCodeOverSmtp(await getDeadSmtpUrl());

  await server.submitCode(email, code).expect(201);
});

test("logs a mail server's rejection without the address that it quotes", async () => {
  const sink = await startSink(rejectingOptions);

  await requestCodeOverSmtp(sink.url);

  expect(server.logLines.join()).toContain('"responseCode":550');
  expect(server.logLines.join()).not.toContain(email);
});
