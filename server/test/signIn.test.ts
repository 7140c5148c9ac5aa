import { hash } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { DAY_MS } from '../src/rules/localDate';
import {
  advanceTime,
  countOutcomes,
  getOtherCode,
  MINUTE_MS,
  runConcurrently,
  setUpTestServer,
} from './support/testServer';
import { createClient } from './support/testUser';

const server = await setUpTestServer();
const { requestCode, submitCode } = server;
const email = 'alex@example.com';

describe('signing in', () => {
  test('creates an account that has no display name yet', async () => {
    const response = await submitCode(email, await requestCode(email), 'Europe/Berlin');

    expect(response.status).toBe(201);
    expect(response.body.profile).toMatchObject({
      email,
      hasDisplayName: false,
      teamId: null,
      tier: 'bronze',
      todayMinMinutes: 15,
      timezone: 'Europe/Berlin',
    });
  });

  test('returns a token for the account', async () => {
    const { body } = await submitCode(email, await requestCode(email));

    const response = await createClient(server.url, body.token).get('/v1/me');

    expect(response.body).toEqual(body.profile);
  });

  test('finds the existing account however its address is typed', async () => {
    const user = await server.createUser({ email });

    const { body } = await submitCode('ALEX@example.com', await requestCode(' Alex@Example.com '));

    expect(body.profile.id).toBe(user.id);
  });

  test('answers a code request alike for known and unknown addresses', async () => {
    await server.createUser({ email });

    const known = await server.api.post('/v1/auth/codes').send({ email });
    const unknown = await server.api.post('/v1/auth/codes').send({ email: 'new@example.com' });

    expect([known.status, known.text]).toEqual([unknown.status, unknown.text]);
  });
});

describe('a sign-in code', () => {
  test('is refused as incorrect when it differs', async () => {
    const response = await submitCode(email, getOtherCode(await requestCode(email)));

    expect(response.body).toMatchObject({ status: 400, code: 'codeIncorrect' });
  });

  test('works until just before 10 minutes', async () => {
    const code = await requestCode(email);
    advanceTime(10 * MINUTE_MS - 1);

    await submitCode(email, code).expect(201);
  });

  test('is refused as expired after 10 minutes', async () => {
    const code = await requestCode(email);
    advanceTime(10 * MINUTE_MS);

    expect((await submitCode(email, code)).body.code).toBe('codeExpired');
  });

  test('is refused as used the second time', async () => {
    const code = await requestCode(email);
    await submitCode(email, code).expect(201);

    expect((await submitCode(email, code)).body.code).toBe('codeAlreadyUsed');
  });

  test('gives one token to concurrent requests', async () => {
    const code = await requestCode(email);

    const responses = await runConcurrently(5, () => submitCode(email, code));

    expect(countOutcomes(responses)).toEqual({ 201: 1, codeAlreadyUsed: 4 });
  });

  test.each([
    [4, { 201: 1 }],
    [5, { codeAttemptsExceeded: 1 }],
  ])('after %i wrong attempts gives %o', async (attemptCount, expected) => {
    const code = await requestCode(email);
    await runConcurrently(attemptCount, () => submitCode(email, getOtherCode(code)));

    expect(countOutcomes([await submitCode(email, code)])).toEqual(expected);
  });

  test('is compared with only five of 30 concurrent guesses', async () => {
    const wrongCode = getOtherCode(await requestCode(email));

    const responses = await runConcurrently(30, () => submitCode(email, wrongCode));

    expect(countOutcomes(responses)).toEqual({ codeIncorrect: 5, codeAttemptsExceeded: 25 });
  });

  test('does not sign in another address', async () => {
    await submitCode('other@example.com', await requestCode(email)).expect(400);
  });

  test('is stored without its digits or its address', async () => {
    const code = await requestCode(email);

    expect(await server.dumpTables()).not.toMatch(new RegExp(`${code}|${email}`));
  });
});

describe('a token', () => {
  test('holds 32 bytes', async () => {
    const { token } = await server.createUser();

    expect(Buffer.from(token, 'base64url')).toHaveLength(32);
  });

  test('is stored only as its SHA-256', async () => {
    const { token } = await server.createUser();

    const dump = await server.dumpTables();

    expect(dump).toContain(hash('sha256', token));
    expect(dump).not.toContain(token);
  });

  test('expires after 90 days unused', async () => {
    const user = await server.createUser();
    advanceTime(90 * DAY_MS);

    await user.api.get('/v1/me').expect(401);
  });

  test('lasts beyond 90 days while in use', async () => {
    const user = await server.createUser();
    advanceTime(89 * DAY_MS);
    await user.getProfile();
    advanceTime(89 * DAY_MS);

    await user.api.get('/v1/me').expect(200);
  });

  test('stops working on sign-out', async () => {
    const user = await server.createUser();

    await user.api.delete('/v1/auth/tokens/current').expect(204);

    await user.api.get('/v1/me').expect(401);
  });

  test('survives a sign-out on another device', async () => {
    const user = await server.createUser({ email });
    const { body } = await submitCode(email, await requestCode(email));

    await createClient(server.url, body.token).delete('/v1/auth/tokens/current').expect(204);

    await user.api.get('/v1/me').expect(200);
  });
});
