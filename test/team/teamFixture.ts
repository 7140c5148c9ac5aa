import { loadSync } from '@/sync/loadSync';

import { buildSession, type SessionFields } from '../api/buildSession';
import type { FakeUser } from '../api/fakeStore';
import { addMember, addTeam } from '../api/fakeTeams';
import type { OperationId } from '../api/routes';
import { createTestDevice, type TestDevice } from '../createTestDevice';
import { TODAY } from '../dates';

export const namesInOtherScripts = ['🏃‍♀️ Zoë', 'فريق الصباح', '早起小队', `"O'Neil"`, '<b>Bo</b>'];

/** Returns a device whose API holds "Morning Crew", with the code 048213. The first name owns it. */
export function createTeamFixture(displayNames = ['Alex', 'Maya', 'Jonas']) {
  const device = createTestDevice();
  const { api } = device;
  const members = displayNames.map((displayName) => api.addUser({ displayName }));
  const [owner, member] = members;
  const team = addTeam(api.store, owner);
  for (const user of members.slice(1)) addMember(api.store, team, user);
  return { device, api, team, owner, member, soloUser: api.addUser({ displayName: 'Sam' }) };
}

/** Stores a session that stays pending until the test clears the fault of `createSession`. */
export async function addPendingSession(
  device: TestDevice,
  user: FakeUser,
  fields: Partial<SessionFields> = {},
) {
  device.api.setFault('createSession', 'unreachable');
  const sync = await loadSync(device.services, {
    credentials: user.credentials,
    onUnauthorized: jest.fn(),
  });
  sync.stopSending();
  await sync.saveSession(buildSession({ localDate: TODAY, ...fields }));
}

export function listRequestBodies(device: TestDevice, operationId: OperationId) {
  return device.api.requests
    .filter((request) => request.operationId === operationId)
    .map(({ body }) => body);
}
