import supertest from 'supertest';
import { afterAll, beforeEach, onTestFinished, vi } from 'vitest';

import { createFakeMailer } from '../../dev/fakeMailer';
import type { SampleUserOptions } from '../../dev/sampleUsers';
import { createApp } from '../../src/app';
import { systemClock } from '../../src/clock';
import { startServer } from '../../src/http/server';
import { createLogger } from '../../src/logger';
import { defaultRateLimits } from '../../src/rateLimiter';
import { setUpTestDatabase } from './testDatabase';
import { createTestUser } from './testUser';

export type TestServer = Awaited<ReturnType<typeof setUpTestServer>>;

export const MINUTE_MS = 60_000;

export function advanceTime(durationMs: number) {
  vi.setSystemTime(Date.now() + durationMs);
}

export function runConcurrently<Result>(count: number, run: (index: number) => Promise<Result>) {
  return Promise.all(Array.from({ length: count }, (_, index) => run(index)));
}

/** Counts `responses` by problem code, and successful ones by status. */
export function countOutcomes(responses: supertest.Response[]) {
  const counts: Record<string, number> = {};
  for (const { status, body } of responses) {
    const outcome = body.code ?? status;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

/** Returns a six-digit code other than `code`. */
export function getOtherCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}

/**
 * Serves the app in this process for the calling test file. Each test starts with an empty
 * database, and with the clock stopped at noon UTC on 10 March 2027.
 */
export async function setUpTestServer() {
  const testDatabase = await setUpTestDatabase();
  const { database } = testDatabase;
  const mailer = createFakeMailer();
  const logLines: string[] = [];
  const appOptions = {
    database,
    mailer,
    clock: systemClock,
    authSecret: 'test-secret',
    rateLimits: defaultRateLimits,
    logger: createLogger({ write: (line) => logLines.push(line) }),
    trustedProxyCount: 1,
  };
  const server = await startServer(createApp(appOptions), '127.0.0.1', 0);
  const api = supertest(server.url);

  afterAll(() => server.close());
  beforeEach(async () => {
    vi.setSystemTime('2027-03-10T12:00:00Z');
    await database.$client.query(
      'delete from users; delete from teams; delete from sign_in_codes; delete from rate_limit_counters',
    );
    logLines.length = 0;
  });

  const createUser = (options?: Partial<SampleUserOptions>) =>
    createTestUser(database, server.url, options);

  return {
    ...testDatabase,
    url: server.url,
    api,
    logLines,
    createUser,

    /** Creates a team whose members join a second apart. */
    async createTeam(memberCount = 1, dailyMinMinutes = 15) {
      const owner = await createUser({ team: { name: 'Morning Crew', dailyMinMinutes } });
      const { id, inviteCode } = owner.team;
      const others = [];
      while (others.length < memberCount - 1) {
        advanceTime(1000);
        others.push(await createUser({ team: { inviteCode } }));
      }
      return { id, inviteCode, path: `/v1/teams/${id}`, owner, others };
    },

    async requestCode(email: string) {
      await api.post('/v1/auth/codes').send({ email }).expect(204);
      return mailer.findLatestMail()!.code;
    },

    submitCode: (email: string, code: string, timezone = 'UTC') =>
      api.post('/v1/auth/tokens').send({ email, code, timezone }),

    /** Serves a second app on the same database until the test ends. */
    async startVariant(overrides: Partial<Parameters<typeof createApp>[0]>) {
      const variant = await startServer(createApp({ ...appOptions, ...overrides }), '127.0.0.1', 0);
      onTestFinished(() => variant.close());
      return supertest(variant.url);
    },
  };
}
