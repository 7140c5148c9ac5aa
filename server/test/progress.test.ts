import { describe, expect, test, vi } from 'vitest';

import { DAY_MS } from '../src/rules/localDate';
import { advanceTime, setUpTestServer } from './support/testServer';
import type { TestUser } from './support/testUser';

const server = await setUpTestServer();

const repeatMinutes = (dayCount: number, minutes = 5) => Array(dayCount).fill(minutes);

async function listBonusDates(user: TestUser) {
  const entries = await user.listPoints();
  return entries.filter(({ reason }) => reason === 'streakBonus').map(({ localDate }) => localDate);
}

describe('the seventh day of a streak', () => {
  const createUserOnDaySeven = () => server.createUser({ dailyMinutes: [...repeatMinutes(6), 0] });

  test('gives silver and 50 bonus points', async () => {
    const user = await createUserOnDaySeven();

    const progress = await user.saveSession(5);

    expect(progress).toMatchObject({ currentStreak: 7, tier: 'silver', totalPoints: 7 * 10 + 50 });
  });

  test('reaches a streak and a tier milestone, with the lifetime total at that moment', async () => {
    const user = await createUserOnDaySeven();

    await user.saveSession(5);
    await user.saveSession(5);

    expect(await user.listMilestones()).toMatchObject([
      { id: 'streak-7-2027-03-10', totalEffectiveSeconds: 7 * 300 },
      { id: 'tier-silver-2027-03-10', totalEffectiveSeconds: 7 * 300 },
      { id: 'streak-3-2027-03-06', totalEffectiveSeconds: 3 * 300 },
    ]);
  });
});

describe('a streak', () => {
  test('is kept overnight while today starts from zero', async () => {
    const user = await server.createUser({ dailyMinutes: repeatMinutes(7, 20) });

    advanceTime(DAY_MS);

    expect(await user.getProgress()).toMatchObject({
      currentStreak: 7,
      status: 'notYet',
      todayEffectiveSeconds: 0,
    });
  });

  test('lapses to 0 and bronze after a missed day, keeping the best', async () => {
    const user = await server.createUser({ dailyMinutes: [...repeatMinutes(7), 0, 0] });

    expect(await user.getProfile()).toMatchObject({
      currentStreak: 0,
      tier: 'bronze',
      bestStreak: 7,
    });
  });

  test('pays its bonus again after a lapse', async () => {
    const user = await server.createUser({
      dailyMinutes: [...repeatMinutes(7), 0, ...repeatMinutes(7)],
    });

    expect(await listBonusDates(user)).toEqual(['2027-03-10', '2027-03-02']);
  });

  test('runs through the start of daylight saving time in Berlin', async () => {
    const user = await server.createUser({ timezone: 'Europe/Berlin' });

    for (const time of [
      '2027-03-27T23:30+01:00',
      '2027-03-28T23:30+02:00',
      '2027-03-29T00:10+02:00',
    ]) {
      vi.setSystemTime(time);
      await user.saveSession(5);
    }

    expect((await user.getProgress()).currentStreak).toBe(3);
  });

  test('is kept when a flight from Tokyo to Los Angeles makes its last day tomorrow', async () => {
    vi.setSystemTime('2027-03-10T08:00+09:00');
    const user = await server.createUser({ timezone: 'Asia/Tokyo', dailyMinutes: [5, 5] });

    await user.api.patch('/v1/me').send({ timezone: 'America/Los_Angeles' });

    expect(await user.getProgress()).toMatchObject({
      localDate: '2027-03-09',
      currentStreak: 2,
      streaks: [{ endDate: '2027-03-10' }],
    });
  });
});

describe('a late session', () => {
  test('pays the bonus on its own date when it joins two short streaks', async () => {
    const user = await server.createUser({ dailyMinutes: [5, 5, 5, 0, 5, 5, 5] });

    await user.saveSession(5, '2027-03-07');

    expect(await listBonusDates(user)).toEqual(['2027-03-07']);
  });

  test('pays no second bonus when it extends a streak that has one', async () => {
    const user = await server.createUser({
      dailyMinutes: [...repeatMinutes(6), 0, ...repeatMinutes(7)],
    });

    await user.saveSession(5, '2027-03-03');

    expect(await listBonusDates(user)).toEqual(['2027-03-10']);
  });

  test('joins streaks before the 30-day window, and returns only that window', async () => {
    const user = await server.createUser({ dailyMinutes: [5, 5, 0, ...repeatMinutes(37)] });

    const progress = await user.saveSession(5, '2027-02-01');

    expect(progress).toMatchObject({ currentStreak: 40, startDate: '2027-02-09' });
  });
});

describe('progress', () => {
  test('holds 30 days of a longer history', async () => {
    const user = await server.createUser({ dailyMinutes: [5, 0, ...repeatMinutes(40)] });

    const { dailyRecords, sessionIds, streaks } = await user.getProgress();

    expect([dailyRecords.length, sessionIds.length, streaks.length]).toEqual([30, 30, 1]);
  });

  test('looks the same to a teammate in another zone, except for the session ids', async () => {
    const { owner, inviteCode } = await server.createTeam();
    const member = await server.createUser({
      timezone: 'Pacific/Auckland',
      dailyMinutes: [5],
      team: { inviteCode },
    });

    const { body } = await owner.api.get(`/v1/users/${member.id}/progress`);

    expect(body).toEqual({ ...(await member.getProgress()), sessionIds: [] });
  });
});

describe('the points ledger', () => {
  async function listAllEntries(user: TestUser, cursor?: string) {
    const { body } = await user.api.get(`/v1/users/${user.id}/points`).query({ cursor });
    return body.nextCursor
      ? [...body.items, ...(await listAllEntries(user, body.nextCursor))]
      : body.items;
  }

  test('is one empty page for a new user', async () => {
    const user = await server.createUser();

    const { body } = await user.api.get(`/v1/users/${user.id}/points`);

    expect(body).toEqual({ items: [], nextCursor: null, totalPoints: 0 });
  });

  test('pages through each entry once, in descending id order', async () => {
    const user = await server.createUser({ dailyMinutes: repeatMinutes(53, 20) });

    const ids = (await listAllEntries(user)).map(({ id }) => id);

    expect(ids).toHaveLength(53 * 2 + 2);
    expect(ids).toEqual([...new Set(ids)].sort().reverse());
  });

  test('carries the running total across pages', async () => {
    const user = await server.createUser({ dailyMinutes: repeatMinutes(53, 20) });

    const entries = (await listAllEntries(user)).reverse();

    let total = 0;
    expect(entries.map(({ runningTotal }) => runningTotal)).toEqual(
      entries.map(({ amount }) => (total += amount)),
    );
  });
});

test('marks only the given milestone as shared', async () => {
  const user = await server.createUser({ dailyMinutes: repeatMinutes(7) });

  await user.api.patch('/v1/milestones/tier-silver-2027-03-10').send({ posterShared: true });

  const milestones = await user.listMilestones();
  expect(milestones.filter(({ posterShared }) => posterShared)).toMatchObject([
    { id: 'tier-silver-2027-03-10' },
  ]);
});

test('does not find a milestone that only another user has reached', async () => {
  await server.createUser({ dailyMinutes: repeatMinutes(3) });
  const user = await server.createUser();

  await user.api
    .patch('/v1/milestones/streak-3-2027-03-10')
    .send({ posterShared: true })
    .expect(404);
});
