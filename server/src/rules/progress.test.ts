import { expect, test } from 'vitest';

import { addDays } from './localDate';
import { applySession, type ProgressState } from './progress';

const emptyState: ProgressState = {
  startDate: '2027-01-01',
  totalPoints: 0,
  totalEffectiveSeconds: 0,
  bestStreak: 0,
  dailyRecords: [],
  streaks: [],
  minimumSchedule: [],
  sessionIds: [],
};

/** Day 1 is the start date of `emptyState`. */
function createSession(day: number) {
  const localDate = addDays(emptyState.startDate, day - 1);
  return { id: localDate, localDate, effectiveSeconds: 60, endedAt: `${localDate}T08:00:00.000Z` };
}

function checkInOnDays(days: number[]) {
  let state = emptyState;
  return days.map((day) => {
    const outcome = applySession(state, createSession(day))!;
    state = outcome.state;
    return { day, ...outcome };
  });
}

const listDays = (dayCount: number) => Array.from({ length: dayCount }, (_, index) => index + 1);

test('pays the streak bonus on days 7, 30 and 100', () => {
  const bonusDays = checkInOnDays(listDays(400))
    .filter(({ pointsEntries }) => pointsEntries.some(({ reason }) => reason === 'streakBonus'))
    .map(({ day }) => day);

  expect(bonusDays).toEqual([7, 30, 100]);
});

test('reaches each milestone on its day', () => {
  const reached = checkInOnDays(listDays(400))
    .filter(({ milestones }) => milestones.length > 0)
    .map(({ day, milestones }) => [day, ...milestones.map(({ value }) => value)]);

  expect(reached).toEqual([
    [3, '3'],
    [7, '7', 'silver'],
    [14, '14'],
    [21, 'gold'],
    [30, '30'],
    [60, '60', 'platinum'],
    [100, '100'],
    [180, '180', 'diamond'],
    [365, '365'],
  ]);
});

test('reaches every milestone that a merge of two streaks passes', () => {
  const outcomes = checkInOnDays([...listDays(101).filter((day) => day !== 51), 51]);

  expect(outcomes.at(-1)!.milestones.map(({ id }) => id)).toEqual([
    'streak-60-2027-02-20',
    'streak-100-2027-02-20',
    'tier-platinum-2027-02-20',
  ]);
});

test('skips a session that the state already counts', () => {
  const [{ state }] = checkInOnDays([1]);

  expect(applySession(state, createSession(1))).toBeNull();
});

test("skips a session dated before the state's start", () => {
  expect(applySession(emptyState, createSession(0))).toBeNull();
});

test('does not modify the given state', () => {
  const [{ state }] = checkInOnDays([2]);
  const copy = structuredClone(state);

  applySession(state, createSession(1));

  expect(state).toEqual(copy);
});
