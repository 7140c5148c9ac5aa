import { randomUUID } from 'node:crypto';

import openApiDocument from '../../openapi.json';
import type { TestServer } from './testServer';
import { buildSession } from './testUser';

/** The routes of openapi.json, by `operationId`. */
export const documentedRoutes = Object.fromEntries(
  Object.entries(openApiDocument.paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { operationId, responses }]) => [
      operationId,
      { method, path, responses },
    ]),
  ),
);

interface RequestParts {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: object | string;
}

export function sendRequest(
  server: TestServer,
  operationId: string,
  { params = {}, query = {}, body }: RequestParts,
  token?: string,
) {
  const { method, path } = documentedRoutes[operationId];
  const url = path.replace(/\{(\w+)\}/g, (_, name) => encodeURIComponent(params[name]));
  const request = server.api[method](url).query(query).type('json');
  if (token) request.auth(token, { type: 'bearer' });
  return request.send(body);
}

const newTeam = { name: 'Morning Crew', dailyMinMinutes: 15 };

/** Creates a team, and a caller with a three-day streak who has `role` towards it. */
async function createCaller(server: TestServer, role: string) {
  const dailyMinutes = [5, 5, 5];
  if (role === 'owner') {
    const { token, team } = await server.createUser({ team: newTeam, dailyMinutes });
    return { token, team };
  }
  const team = await server.createTeam();
  if (role === 'noToken') return { team };

  const invite = role === 'outsider' ? undefined : { inviteCode: team.inviteCode };
  const { id, token } = await server.createUser({ team: invite, dailyMinutes });
  if (role === 'removedMember')
    await team.owner.api.delete(`${team.path}/members/${id}`).expect(204);
  return { token, team };
}

/** Returns the token of a caller in `role`, and a well-formed request for each route. */
export async function createRequestFixture(server: TestServer, role: string) {
  const { token, team } = await createCaller(server, role);
  const { id: teamId, inviteCode } = team;
  const teammate = await server.createUser({ team: { inviteCode }, dailyMinutes: [5] });

  const email = `${randomUUID()}@example.com`;
  const userId = teammate.id;
  const dateRange = { startDate: '2027-03-01', endDate: '2027-03-31' };
  const requests: Record<string, RequestParts> = {
    getHealth: {},
    requestCode: { body: { email: `${randomUUID()}@example.com` } },
    createToken: { body: { email, code: await server.requestCode(email), timezone: 'UTC' } },
    deleteToken: {},
    getProfile: {},
    updateProfile: { body: { displayName: 'Sam', reminderTime: '18:00', timezone: 'UTC' } },
    deleteAccount: {},
    createSession: { body: buildSession(5) },
    listSessions: { query: dateRange },
    listDailyRecords: { query: dateRange },
    listMilestones: {},
    updateMilestone: {
      params: { milestoneId: 'streak-3-2027-03-10' },
      body: { posterShared: true },
    },
    getProgress: { params: { userId } },
    listPoints: { params: { userId }, query: { cursor: '2027-03-10' } },
    createTeam: { body: newTeam },
    getTeam: { params: { teamId } },
    updateTeam: { params: { teamId }, body: newTeam },
    deleteTeam: { params: { teamId } },
    regenerateInviteCode: { params: { teamId } },
    transferOwnership: { params: { teamId }, body: { userId } },
    removeMember: { params: { teamId, userId } },
    previewInvite: { body: { inviteCode } },
    acceptInvite: { body: { inviteCode } },
  };
  return { token, requests };
}
