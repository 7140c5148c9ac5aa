import supertest from 'supertest';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';

import { startProductionProcess } from '../dev/serverProcess';
import { startSmtpSink } from '../dev/smtpSink';
import { startDatabaseProxy } from './support/tcpProxy';
import { setUpTestDatabase } from './support/testDatabase';
import { countOutcomes, runConcurrently } from './support/testServer';
import { buildSession, createClient, createTestUser } from './support/testUser';

// These tests run the production build as separate processes.
const { database, databaseUrl, queryRows, acquireLock, waitForBlockedQueries } =
  await setUpTestDatabase();
const smtpSink = await startSmtpSink();
afterAll(smtpSink.close);

async function startInstance(instanceDatabaseUrl = databaseUrl) {
  const instance = await startProductionProcess(instanceDatabaseUrl, smtpSink.url);
  onTestFinished(() => instance.stop('SIGKILL'));
  return { ...instance, api: supertest(instance.url) };
}

/** Posts sessions for more users at once than the instance has database connections. */
async function startWriters(url: string) {
  const users = await runConcurrently(12, () => createTestUser(database, url));
  const acknowledgedIds: string[] = [];
  const failureCodes = new Set<string>();
  let isRunning = true;

  const loops = users.map(async (user) => {
    while (isRunning) {
      const session = buildSession(1);
      const response = await user.api
        .post('/v1/sessions')
        .send(session)
        .catch(() => null);
      if (response === null) return;
      if (response.ok) acknowledgedIds.push(session.id);
      else failureCodes.add(response.body.code);
    }
  });

  return {
    acknowledgedIds,
    failureCodes,
    async waitForAcknowledgements() {
      const expectedCount = acknowledgedIds.length + 40;
      await expect.poll(() => acknowledgedIds.length).toBeGreaterThan(expectedCount);
    },
    async stop() {
      isRunning = false;
      await Promise.all(loops);
    },
  };
}

/** Asserts that each of `sessionIds` is stored, and that no session is only partly counted. */
async function expectStoredAtomically(sessionIds: string[]) {
  const storedIds = new Set((await queryRows('select id from sessions')).map(({ id }) => id));
  const inconsistentUsers = await queryRows(`select id from users
    where (total_effective_seconds, total_effective_seconds, total_points) <> (
      (select coalesce(sum(effective_seconds), 0) from sessions where user_id = users.id),
      (select coalesce(sum(effective_seconds), 0) from daily_records where user_id = users.id),
      (select coalesce(sum(amount), 0) from points_entries where user_id = users.id))`);

  expect(sessionIds.filter((id) => !storedIds.has(id))).toEqual([]);
  expect(inconsistentUsers).toEqual([]);
}

describe('two instances on one database', () => {
  const startTwoInstances = () => runConcurrently(2, () => startInstance());

  test('share rate limits', async () => {
    const [first, second] = await startTwoInstances();
    const body = { email: 'limit@example.com' };

    await first.api.post('/v1/auth/codes').send(body).expect(204);

    await second.api.post('/v1/auth/codes').send(body).expect(429);
  });

  test("accept each other's codes and tokens", async () => {
    const [first, second] = await startTwoInstances();
    const email = 'alex@example.com';

    await first.api.post('/v1/auth/codes').send({ email });
    const { body } = await second.api
      .post('/v1/auth/tokens')
      .send({ email, code: smtpSink.getCode(email), timezone: 'UTC' });

    await createClient(first.url, body.token).get('/v1/me').expect(200, body.profile);
  });

  test('count once a session that both receive, and give the same response', async () => {
    const instances = await startTwoInstances();
    const { token } = await createTestUser(database, instances[0].url);
    const session = buildSession(5);

    const responses = await Promise.all(
      instances.map(({ url }) => createClient(url, token).post('/v1/sessions').send(session)),
    );

    const expected = { totalPoints: 10, totalEffectiveSeconds: 300, sessionIds: [session.id] };
    expect(countOutcomes(responses)).toEqual({ 200: 1, 201: 1 });
    expect(responses.map(({ body }) => body)).toMatchObject([expected, expected]);
  });
});

describe('in the middle of writes', () => {
  test.each(['SIGKILL', 'SIGTERM'])('%s loses no acknowledged session', async (signal) => {
    const instance = await startInstance();
    const writers = await startWriters(instance.url);
    await writers.waitForAcknowledgements();

    await instance.stop(signal);

    await writers.stop();
    await expectStoredAtomically(writers.acknowledgedIds);
  });

  test('cut database connections lose no acknowledged session, and need no restart', async () => {
    const proxy = await startDatabaseProxy(databaseUrl);
    const writers = await startWriters((await startInstance(proxy.url)).url);
    await writers.waitForAcknowledgements();

    // A connection that leaked in each outage would exhaust the pool of ten.
    for (let outage = 0; outage < 11; outage += 1) {
      writers.failureCodes.clear();
      proxy.cutConnections();
      await expect.poll(() => [...writers.failureCodes]).toEqual(['databaseUnavailable']);
      proxy.acceptConnections();
      await writers.waitForAcknowledgements();
    }

    await writers.stop();
    await expectStoredAtomically(writers.acknowledgedIds);
  });
});

describe('an instance', () => {
  test('reports its health as its database goes and returns', async () => {
    const proxy = await startDatabaseProxy(databaseUrl);
    const { api } = await startInstance(proxy.url);

    proxy.cutConnections();
    await api.get('/health').expect(503);

    proxy.acceptConnections();
    await expect.poll(async () => (await api.get('/health')).status).toBe(200);
  });

  test('answers 503 when its database stops replying', async () => {
    const proxy = await startDatabaseProxy(databaseUrl);
    const user = await createTestUser(database, (await startInstance(proxy.url)).url);
    await user.getProfile();

    proxy.stallConnections();

    expect((await user.api.get('/v1/me')).body.code).toBe('databaseUnavailable');
  });

  test('answers a request under way before it exits on SIGTERM', async () => {
    const instance = await startInstance();
    const user = await createTestUser(database, instance.url);
    const releaseLock = await acquireLock(`select from users where id = '${user.id}' for update`);
    const progress = user.saveSession(5);
    await waitForBlockedQueries(1);

    const exitCode = instance.stop('SIGTERM');
    await expect
      .poll(() => instance.api.get('/health').then(String, String))
      .toContain('ECONNREFUSED');
    await releaseLock();

    expect((await progress).totalPoints).toBe(10);
    expect(await exitCode).toBe(0);
  });

  test('removes expired rows by itself', async () => {
    await queryRows("insert into rate_limit_counters values ('expired', 1, '2000-01-01')");

    await startInstance();

    await expect
      .poll(() => queryRows("select from rate_limit_counters where key = 'expired'"))
      .toEqual([]);
  });

  test('serves no dev route', async () => {
    const { api } = await startInstance();

    await api.post('/dev/tokens').send({ email: 'owner@example.com', timezone: 'UTC' }).expect(404);
  });
});
