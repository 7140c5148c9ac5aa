import { describe, expect, test, vi } from 'vitest';

import { DAY_MS } from '../src/rules/localDate';
import { advanceTime, setUpTestServer } from './support/testServer';
import { buildSession, type TestUser } from './support/testUser';

const server = await setUpTestServer();
const newTeam = { name: 'Morning Crew', dailyMinMinutes: 15 };

async function getTrendMinutes(user: TestUser) {
  return (await user.getTeam()).trend.map(({ memberMinutes }) => memberMinutes);
}

test("a team shows each member's status, seconds and streak today", async () => {
  const owner = await server.createUser({ team: newTeam, dailyMinutes: Array(12).fill(15) });
  const team = { inviteCode: owner.team.inviteCode };
  await server.createUser({ team, dailyMinutes: [5, 5, 0] });
  await server.createUser({ team, dailyMinutes: [5] });

  expect((await owner.getTeam()).members).toMatchObject([
    { status: 'goalMet', todayEffectiveSeconds: 900, currentStreak: 12 },
    { status: 'notYet', todayEffectiveSeconds: 0, currentStreak: 2 },
    { status: 'trained', todayEffectiveSeconds: 300, currentStreak: 1 },
  ]);
});

describe('the trend', () => {
  test('covers seven days, with 0 for missing ones', async () => {
    const owner = await server.createUser({
      team: newTeam,
      dailyMinutes: [9, 8, 0, 6, 0, 0, 3, 2],
    });

    expect(await getTrendMinutes(owner)).toEqual([8, 0, 6, 0, 0, 3, 2]);
  });

  test("sums the members' seconds before rounding down", async () => {
    const { owner, others } = await server.createTeam(3);
    await owner.saveSession(15.75);
    await others[0].saveSession(0.75);

    expect((await owner.getTeam()).trend[6]).toMatchObject({
      memberMinutes: 16,
      membersTrained: 2,
      membersGoalMet: 1,
    });
  });

  test("gains only today's record of a member who joins", async () => {
    const { owner, inviteCode } = await server.createTeam();
    const user = await server.createUser({ dailyMinutes: [7, 5] });

    await user.joinTeam(inviteCode);

    expect(await getTrendMinutes(owner)).toEqual([0, 0, 0, 0, 0, 0, 5]);
  });

  test("loses only today's record of a member who leaves", async () => {
    const { owner, others, id } = await server.createTeam(2);
    await others[0].saveSession(7);
    advanceTime(DAY_MS);
    await others[0].saveSession(5);

    await others[0].leaveTeam(id);

    expect(await getTrendMinutes(owner)).toEqual([0, 0, 0, 0, 0, 7, 0]);
  });

  test('counts a late session only from the date the member joined', async () => {
    const user = await server.createUser({ dailyMinutes: [0, 0] });
    await user.api.post('/v1/teams').send(newTeam);
    advanceTime(DAY_MS);

    await user.saveSession(7, '2027-03-09');
    await user.saveSession(5, '2027-03-10');

    expect(await getTrendMinutes(user)).toEqual([0, 0, 0, 0, 0, 5, 0]);
  });
});

test("a late session from the evening of joining is the team's after a flight east", async () => {
  vi.setSystemTime('2027-03-10T18:00-08:00');
  const user = await server.createUser({ timezone: 'America/Los_Angeles' });
  await user.api.post('/v1/teams').send({ ...newTeam, dailyMinMinutes: 10 });
  vi.setSystemTime('2027-03-10T19:00-08:00');
  const session = buildSession(10, '2027-03-10', 'America/Los_Angeles');
  vi.setSystemTime('2027-03-11T18:00+01:00');
  await user.api.patch('/v1/me').send({ timezone: 'Europe/Berlin' });

  await user.api.post('/v1/sessions').send(session);

  expect((await user.getTeam()).trend[5]).toMatchObject({ memberMinutes: 10, membersGoalMet: 1 });
});

describe('the team tier', () => {
  test('is the mean over the current members only', async () => {
    const owner = await server.createUser({ team: newTeam, dailyMinutes: Array(7).fill(15) });
    const team = { inviteCode: owner.team.inviteCode };
    await server.createUser({ team, dailyMinutes: [15, 15, 5] });
    const formerMember = await server.createUser({ team, dailyMinutes: Array(7).fill(15) });

    await formerMember.leaveTeam(owner.team.id);

    expect(await owner.getTeam()).toMatchObject({ tier: 'gold', goalRate: (7 + 2) / 14 });
  });

  test.each([
    [0, 'diamond', 7 / 7],
    [1, 'diamond', 7 / 7],
    [2, 'platinum', 6 / 7],
    [6, 'bronze', 2 / 7],
  ])(
    '%i days after a perfect week, with no save since, is %s',
    async (dayCount, tier, goalRate) => {
      const owner = await server.createUser({ team: newTeam, dailyMinutes: Array(8).fill(15) });

      advanceTime(dayCount * DAY_MS);

      expect(await owner.getTeam()).toMatchObject({ tier, goalRate });
    },
  );
});

describe('the daily minimum', () => {
  test('changed after a check-in applies from tomorrow', async () => {
    const { owner, path } = await server.createTeam();
    await owner.saveSession(10);

    await owner.api.patch(path).send({ dailyMinMinutes: 30 });
    await owner.saveSession(5);
    advanceTime(DAY_MS);
    const { dailyRecords } = await owner.saveSession(15);

    expect(dailyRecords).toMatchObject([
      { minApplied: 15, goalMet: true },
      { minApplied: 30, goalMet: false },
    ]);
  });

  test('changed before any check-in also leaves today as it was', async () => {
    const { owner, path } = await server.createTeam();

    const { body } = await owner.api.patch(path).send({ dailyMinMinutes: 5 });

    expect(body).toMatchObject({ dailyMinMinutes: 5, todayMinMinutes: 15 });
  });

  test('is the last of several changes made long ago', async () => {
    const { owner, path } = await server.createTeam();
    await owner.api.patch(path).send({ dailyMinMinutes: 30 });
    await owner.api.patch(path).send({ dailyMinMinutes: 20 });

    advanceTime(60 * DAY_MS);

    expect((await owner.getTeam()).todayMinMinutes).toBe(20);
  });

  test('for a late session is the one of its own date', async () => {
    const { owner, path } = await server.createTeam(1, 10);
    await owner.api.patch(path).send({ dailyMinMinutes: 30 });
    advanceTime(60 * DAY_MS);

    expect((await owner.saveSession(10, '2027-03-10')).totalPoints).toBe(30);
  });

  test.each([
    ['before', [0], 30],
    ['after', [5], 15],
  ])("on joining %s today's check-in", async (_, dailyMinutes, expected) => {
    const { inviteCode } = await server.createTeam(1, 30);
    const user = await server.createUser({ dailyMinutes });

    expect((await user.joinTeam(inviteCode)).body.todayMinMinutes).toBe(expected);
  });

  test('stays applied to a checked-in day on leaving', async () => {
    const { owner, id } = await server.createTeam(1, 30);
    await owner.saveSession(20);

    await owner.leaveTeam(id);

    expect(await owner.getProgress()).toMatchObject({ todayMinMinutes: 30, status: 'trained' });
  });
});

describe('with members in Auckland, Berlin and Los Angeles', () => {
  async function createMembers() {
    vi.setSystemTime('2027-03-01T12:00Z');
    const { owner, others } = await server.createTeam(3);
    const members = [owner, ...others];
    for (const [index, timezone] of [
      'Pacific/Auckland',
      'Europe/Berlin',
      'America/Los_Angeles',
    ].entries()) {
      await members[index].api.patch('/v1/me').send({ timezone });
    }
    // 01:00 on the 11th in Auckland; 13:00 and 04:00 on the 10th in the other two.
    vi.setSystemTime('2027-03-10T12:00Z');
    return members;
  }

  test("each row shows that member's own today", async () => {
    const members = await createMembers();

    for (const member of members) await member.saveSession(5, '2027-03-10');

    expect((await members[1].getTeam()).members).toMatchObject([
      { localDate: '2027-03-11', status: 'notYet' },
      { localDate: '2027-03-10', status: 'trained' },
      { localDate: '2027-03-10', status: 'trained' },
    ]);
  });

  test("the trend ends on the viewer's date", async () => {
    const members = await createMembers();

    const teams = await Promise.all(members.map((member) => member.getTeam()));

    expect(teams.map(({ trend }) => trend[6].localDate)).toEqual([
      '2027-03-11',
      '2027-03-10',
      '2027-03-10',
    ]);
  });

  test.each([
    ['2027-03-10T22:59:59Z', [15, 15, 15]],
    ['2027-03-10T23:00:00Z', [15, 30, 15]],
    ['2027-03-11T08:00:00Z', [15, 30, 30]],
    ['2027-03-11T11:00:00Z', [30, 30, 30]],
  ])('a changed minimum reaches each on their own next day: at %s, %j', async (time, expected) => {
    const [owner] = await createMembers();
    await owner.api.patch(`/v1/teams/${owner.team.id}`).send({ dailyMinMinutes: 30 });

    vi.setSystemTime(time);

    const { members } = await owner.getTeam();
    expect(members.map(({ todayMinMinutes }) => todayMinMinutes)).toEqual(expected);
  });
});
