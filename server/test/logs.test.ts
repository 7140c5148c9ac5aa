import { expect, onTestFinished, test } from 'vitest';

import { setUpTestServer } from './support/testServer';
import { createClient } from './support/testUser';

const server = await setUpTestServer();
const email = 'alex@example.com';

/** Waits for `count` log entries, and returns them without the numbers that could match a code. */
async function waitForEntries(count: number) {
  await expect.poll(() => server.logLines.length).toBe(count);
  return server.logLines.map((line) => ({ ...JSON.parse(line), time: 0, pid: 0 }));
}

test('logs each request as JSON with its route pattern and outcome', async () => {
  await server.api.get('/v1/teams/123');

  expect(await waitForEntries(1)).toMatchObject([
    { method: 'GET', route: '/v1/teams/:teamId', status: 401, problemCode: 'unauthorized' },
  ]);
});

test('logs no address, code or token, wherever a request carries them', async () => {
  const code = await server.requestCode(email);
  const { token } = (await server.submitCode(email, code)).body;
  const api = createClient(server.url, token);
  const { body: team } = await api.post('/v1/teams').send({ name: 'Crew', dailyMinMinutes: 15 });
  await api.post('/v1/invites/preview').send({ inviteCode: team.inviteCode });
  await api.get(`/v1/${email}?token=${token}`);
  await api.post('/v1/auth/tokens').type('json').send(`{"email":"${email}","code":"${code}"`);

  const log = JSON.stringify(await waitForEntries(6));

  for (const secret of [email, code, token, team.inviteCode, '127.0.0.1']) {
    expect(log).not.toContain(secret);
  }
});

test('logs a failed query by its SQLSTATE, without its parameters', async () => {
  await server.queryRows('alter table users add constraint reject_all check (false)');
  onTestFinished(() => server.queryRows('alter table users drop constraint reject_all'));

  await server.submitCode(email, await server.requestCode(email)).expect(500);

  const entries = await waitForEntries(3);
  expect(entries[1].error.cause).toMatchObject({ code: '23514', constraint: 'reject_all' });
  expect(JSON.stringify(entries)).not.toContain(email);
});
