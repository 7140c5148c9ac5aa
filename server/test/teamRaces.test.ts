import fc from 'fast-check';
import { expect, test } from 'vitest';

import { countOutcomes, runConcurrently, setUpTestServer } from './support/testServer';
import { buildSession } from './support/testUser';

const server = await setUpTestServer();

test('50 concurrent joins to a team of four leave five members', async () => {
  const { owner, inviteCode } = await server.createTeam(4);
  const users = await runConcurrently(50, () => server.createUser());

  const responses = await Promise.all(users.map((user) => user.joinTeam(inviteCode)));

  expect(countOutcomes(responses)).toEqual({ 200: 1, teamFull: 49 });
  expect((await owner.getTeam()).memberCount).toBe(5);
});

test('a user who joins several teams at once ends up in one', async () => {
  const teams = await runConcurrently(8, () => server.createTeam());
  const user = await server.createUser();

  const responses = await Promise.all(teams.map(({ inviteCode }) => user.joinTeam(inviteCode)));

  expect(countOutcomes(responses)).toEqual({ 200: 1, alreadyInTeam: 7 });
});

test('a team whose members all leave at once is deleted', async () => {
  const { id, owner, others } = await server.createTeam(5);

  await Promise.all([owner, ...others].map((user) => user.leaveTeam(id).expect(204)));

  expect(await server.queryRows('table teams')).toEqual([]);
});

test('a session that commits during the removal of its user leaves the team too', async () => {
  const { owner, inviteCode, path } = await server.createTeam();
  const member = await server.createUser({ team: { inviteCode }, dailyMinutes: [5, 5, 0] });
  // The third day reaches a milestone, so this lock suspends the save at its last write.
  const releaseLock = await server.acquireLock('lock table milestones');
  const save = member.saveSession(5);
  await server.waitForBlockedQueries(1);

  const removal = Promise.resolve(owner.api.delete(`${path}/members/${member.id}`).expect(204));
  await server.waitForBlockedQueries(2);
  await releaseLock();
  await Promise.all([save, removal]);

  expect((await owner.getTeam()).trend[6].memberMinutes).toBe(0);
});

const actions = {
  join: ({ user, team }) => user.joinTeam(team.inviteCode),
  leave: ({ user, team }) => user.leaveTeam(team.id),
  createTeam: ({ user }) => user.api.post('/v1/teams').send({ name: 'Crew', dailyMinMinutes: 5 }),
  saveSession: ({ user }) => user.api.post('/v1/sessions').send(buildSession(5)),
  deleteAccount: ({ user }) => user.api.delete('/v1/me'),
  remove: ({ user, team }) => team.owner.api.delete(`${team.path}/members/${user.id}`),
  transfer: ({ user, team }) => team.owner.api.put(`${team.path}/owner`).send({ userId: user.id }),
  deleteTeam: ({ team }) => team.owner.api.delete(team.path),
};

// The clock is stopped, so every daily record is today's and must follow its user.
const selectInconsistencies = `
  select 'empty or ownerless team' as kind from teams
  where not exists (select from memberships where team_id = teams.id and is_owner)
  union all
  select 'record in the wrong team' from daily_records left join memberships using (user_id)
  where daily_records.team_id is distinct from memberships.team_id`;

test('racing joins, leaves, saves and deletions cause no server error and no inconsistency', () => {
  const stepArbitrary = fc.record({
    action: fc.constantFrom('join', 'saveSession', ...Object.keys(actions)),
    userIndex: fc.nat(5),
    teamIndex: fc.nat(1),
  });

  return fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 12, maxLength: 20 }), async (steps) => {
      const teams = await runConcurrently(2, () => server.createTeam(2));
      const soloUsers = await runConcurrently(2, () => server.createUser());
      const users = [...teams.flatMap(({ owner, others }) => [owner, ...others]), ...soloUsers];

      const responses = await Promise.all(
        steps.map(({ action, userIndex, teamIndex }) =>
          actions[action]({ user: users[userIndex], team: teams[teamIndex] }),
        ),
      );

      expect(responses.filter(({ serverError }) => serverError).map(({ body }) => body)).toEqual(
        [],
      );
      expect(await server.queryRows(selectInconsistencies)).toEqual([]);
    }),
    { seed: 20270310, numRuns: 50, endOnFailure: true },
  );
});
