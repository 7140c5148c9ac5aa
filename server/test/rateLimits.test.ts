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
import type { TestUser } from './support/testUser';

const server = await setUpTestServer();
const email = 'alex@example.com';

describe('sending codes', () => {
  const postCode = (address: string, ip = '192.0.2.1', api = server.api) =>
    api.post('/v1/auth/codes').set('X-Forwarded-For', ip).send({ email: address });

  test('allows one a minute for an address, and says how long to wait', async () => {
    await postCode(email);
    advanceTime(15_000);

    const response = await postCode(email);

    expect(response.body).toMatchObject({
      status: 429,
      code: 'rateLimited',
      retryAfterSeconds: 45,
    });
    expect(response.headers['retry-after']).toBe('45');
  });

  test('allows five an hour for an address', async () => {
    const statuses = [];
    while (statuses.length < 6) {
      statuses.push((await postCode(email)).status);
      advanceTime(MINUTE_MS);
    }

    expect(statuses).toEqual([204, 204, 204, 204, 204, 429]);
  });

  test('does not count refused requests towards the hour', async () => {
    await runConcurrently(10, () => postCode(email));
    advanceTime(MINUTE_MS);

    await postCode(email).expect(204);
  });

  test.each([
    ['an IPv4 address', () => '192.0.2.1'],
    ['an IPv6 /64', (index: number) => `2001:db8::${index}`],
  ])('allows 60 an hour for %s', async (_, getIp) => {
    const responses = await runConcurrently(61, (index) =>
      postCode(`${index}@example.com`, getIp(index)),
    );

    expect(countOutcomes(responses)).toEqual({ 204: 60, rateLimited: 1 });
  });

  test('counts IPv4 clients of a dual-stack socket separately', async () => {
    const responses = await runConcurrently(61, (index) =>
      postCode(`${index}@example.com`, `::ffff:192.0.2.${index}`),
    );

    expect(countOutcomes(responses)).toEqual({ 204: 61 });
  });

  test('ignores X-Forwarded-For when no proxy is trusted', async () => {
    const api = await server.startVariant({ trustedProxyCount: 0 });

    const responses = await runConcurrently(61, (index) =>
      postCode(`${index}@example.com`, `192.0.2.${index}`, api),
    );

    expect(countOutcomes(responses)).toEqual({ 204: 60, rateLimited: 1 });
  });
});

describe('after ten wrong codes for an address', () => {
  async function submitTenWrongCodes() {
    for (let round = 0; round < 2; round += 1) {
      const wrongCode = getOtherCode(await server.requestCode(email));
      await runConcurrently(5, () => server.submitCode(email, wrongCode).expect(400));
      advanceTime(MINUTE_MS);
    }
  }

  test('even the right code is refused', async () => {
    await submitTenWrongCodes();

    await server.submitCode(email, await server.requestCode(email)).expect(429);
  });

  test('sign-in works again a day later', async () => {
    await submitTenWrongCodes();
    advanceTime(DAY_MS);

    await server.submitCode(email, await server.requestCode(email)).expect(201);
  });
});

describe('guessing invite codes', () => {
  const tryCode = (user: TestUser, index: number, inviteCode = '123456') =>
    user.api.post(index % 2 ? '/v1/invites/accept' : '/v1/invites/preview').send({ inviteCode });

  test('allows an account ten unknown codes a day over preview and join', async () => {
    const user = await server.createUser();

    const responses = await runConcurrently(14, (index) => tryCode(user, index));

    expect(countOutcomes(responses)).toEqual({ inviteCodeNotFound: 10, rateLimited: 4 });
  });

  test('allows an IP address 50 unknown codes a day', async () => {
    const users = await runConcurrently(6, () => server.createUser());

    const responses = await runConcurrently(54, (index) => tryCode(users[index % 6], index));

    expect(countOutcomes(responses)).toEqual({ inviteCodeNotFound: 50, rateLimited: 4 });
  });

  test('hides a right code from an account over the limit', async () => {
    const { inviteCode } = await server.createTeam();
    const user = await server.createUser();
    await runConcurrently(10, (index) => tryCode(user, index, getOtherCode(inviteCode)));

    await user.joinTeam(inviteCode).expect(429);
  });

  test("does not count a full team's code", async () => {
    const { inviteCode } = await server.createTeam(5);
    const user = await server.createUser();
    await runConcurrently(10, (index) => tryCode(user, index, inviteCode));

    expect((await user.joinTeam(inviteCode)).body.code).toBe('teamFull');
  });
});
