import fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { addDays } from '../src/rules/localDate';
import { applySession, summarizeProgress } from '../src/rules/progress';
import { setUpTestServer } from './support/testServer';
import { buildSession } from './support/testUser';

const server = await setUpTestServer();
const parameters = { seed: 20270310, numRuns: 20 };

// Up to 24 sessions in 11 days make gaps, merges and the 7-day bonus all likely.
const sessionsArbitrary = fc.array(
  fc
    .record({
      id: fc.noBias(fc.uuid()),
      dayIndex: fc.noBias(fc.nat(10)),
      seconds: fc.integer({ min: 30, max: 1200 }),
    })
    .map(({ id, dayIndex, seconds }) => ({
      ...buildSession(seconds / 60, addDays('2027-03-01', dayIndex)),
      id,
    })),
  { minLength: 8, maxLength: 24 },
);

/** The sessions, and a shuffled list that holds each of them at least once. */
const deliveriesArbitrary = sessionsArbitrary.chain((sessions) =>
  fc.tuple(
    fc.constant(sessions),
    fc.subarray(sessions).chain((repeated) => {
      const deliveries = [...sessions, ...repeated];
      return fc.shuffledSubarray(deliveries, { minLength: deliveries.length });
    }),
  ),
);

/** Creates a user whose minimum is 15, then 10 from 3 March, then 20 from 7 March. */
async function createUserOnMarchSixth() {
  vi.setSystemTime('2027-03-01T06:00Z');
  const user = await server.createUser();
  vi.setSystemTime('2027-03-03T06:00Z');
  const { body: team } = await user.api
    .post('/v1/teams')
    .send({ name: 'Crew', dailyMinMinutes: 10 });
  vi.setSystemTime('2027-03-06T18:00Z');
  await user.api.patch(`/v1/teams/${team.id}`).send({ dailyMinMinutes: 20 }).expect(200);
  return user;
}

/** Posts `sessions` on 11 March, and returns the progress after each. */
async function syncSessions(user, sessions) {
  vi.setSystemTime('2027-03-11T18:00Z');
  const replies = [];
  for (const session of sessions) {
    const response = await user.api.post('/v1/sessions').send(session);
    expect(response.ok).toBe(true);
    replies.push(response.body);
  }
  return replies;
}

async function getOrderIndependentFigures(sessions) {
  const user = await createUserOnMarchSixth();
  await syncSessions(user, sessions);
  const { dailyRecords, streaks, currentStreak, bestStreak } = await user.getProgress();
  const points = (await user.listPoints())
    .filter(({ reason }) => reason !== 'streakBonus')
    .map(({ id, amount }) => ({ id, amount }));
  return { dailyRecords, streaks, currentStreak, bestStreak, points };
}

function applyOffline(progress, sessions) {
  const result = { state: progress, pointsEntries: [], milestones: [] };
  for (const session of sessions) {
    const outcome = applySession(result.state, session);
    if (!outcome) continue;
    result.state = outcome.state;
    result.pointsEntries.push(...outcome.pointsEntries);
    result.milestones.push(...outcome.milestones);
  }
  return result;
}

const sortById = (items) => items.toSorted((left, right) => left.id.localeCompare(right.id));

test('any order and repetition gives the same days, streaks, and check-in and goal points', () =>
  fc.assert(
    fc.asyncProperty(deliveriesArbitrary, async ([sessions, deliveries]) => {
      expect(await getOrderIndependentFigures(deliveries)).toEqual(
        await getOrderIndependentFigures(sessions),
      );
    }),
    parameters,
  ));

test('points never fall', () =>
  fc.assert(
    fc.asyncProperty(deliveriesArbitrary, async ([, deliveries]) => {
      const replies = await syncSessions(await createUserOnMarchSixth(), deliveries);

      const totals = replies.map(({ totalPoints }) => totalPoints);
      expect(totals).toEqual(totals.toSorted((left, right) => left - right));
    }),
    parameters,
  ));

test("the figures computed offline from five-day-old progress equal the server's after sync", () =>
  fc.assert(
    fc.asyncProperty(deliveriesArbitrary, async ([, deliveries]) => {
      const user = await createUserOnMarchSixth();
      const offline = applyOffline(await user.getProgress(), deliveries);

      await syncSessions(user, deliveries);

      expect(await user.getProgress()).toMatchObject({
        ...offline.state,
        ...summarizeProgress(offline.state, '2027-03-11'),
        startDate: '2027-02-10',
      });
      expect(sortById(await user.listPoints())).toMatchObject(sortById(offline.pointsEntries));
      expect(sortById(await user.listMilestones())).toMatchObject(sortById(offline.milestones));
    }),
    parameters,
  ));
