import { randomUUID } from 'node:crypto';

import supertest from 'supertest';

import {
  createSampleSession,
  createSampleUser,
  type SampleUserOptions,
} from '../../dev/sampleUsers';
import { createToken } from '../../src/auth/tokens';
import type { Database } from '../../src/db/database';
import { getLocalDate } from '../../src/rules/localDate';

export type TestUser = Awaited<ReturnType<typeof createTestUser>>;

/** Returns a session that starts now if `localDate` is today in `timeZone`, otherwise at noon UTC. */
export function buildSession(minutes: number, localDate?: string, timeZone = 'UTC') {
  const today = getLocalDate(Date.now(), timeZone);
  const date = localDate ?? today;
  const startedAt = date === today ? new Date() : new Date(`${date}T12:00Z`);
  return createSampleSession(date, startedAt, Math.round(minutes * 60));
}

export function createClient(url: string, token: string) {
  return supertest.agent(url).auth(token, { type: 'bearer' });
}

export async function createTestUser(
  database: Database,
  url: string,
  options: Partial<SampleUserOptions> = {},
) {
  const email = options.email ?? `${randomUUID()}@example.com`;
  const defaults = { email, displayName: 'Alex', timezone: 'UTC', dailyMinutes: [] };
  const { user, team } = await createSampleUser(database, { ...defaults, ...options }, new Date());
  const token = await createToken(database, user.id, new Date());
  const api = createClient(url, token);
  const getBody = async (path: string) => (await api.get(path).expect(200)).body;

  return {
    id: user.id,
    email,
    token,
    api,
    /** The team as it was when the user created or joined it through `options.team`. */
    team: team!,
    getProfile: () => getBody('/v1/me'),
    getProgress: () => getBody(`/v1/users/${user.id}/progress`),
    getTeam: async () => getBody(`/v1/teams/${(await getBody('/v1/me')).teamId}`),
    listPoints: async () => (await getBody(`/v1/users/${user.id}/points`)).items,
    listMilestones: async () => (await getBody('/v1/milestones')).items,
    joinTeam: (inviteCode: string) => api.post('/v1/invites/accept').send({ inviteCode }),
    leaveTeam: (teamId: string) => api.delete(`/v1/teams/${teamId}/members/${user.id}`),
    /** Saves a new session, and returns the resulting progress. */
    async saveSession(minutes: number, localDate?: string) {
      const session = buildSession(minutes, localDate, user.timezone);
      return (await api.post('/v1/sessions').send(session).expect(201)).body;
    },
  };
}
