import { expect, test } from 'vitest';

import { getNextPersonalTier, getNextTeamTier, getPersonalTier, getTeamTier } from './tiers';

test.each([
  [0, 6, 'bronze'],
  [7, 20, 'silver'],
  [21, 59, 'gold'],
  [60, 179, 'platinum'],
  [180, 5000, 'diamond'],
])('a streak of %i to %i days is %s', (minDays, maxDays, expected) => {
  expect([minDays, maxDays].map(getPersonalTier)).toEqual([expected, expected]);
});

test.each([
  [0, 0.399, 'bronze'],
  [14 / 35, 0.599, 'silver'],
  [21 / 35, 0.799, 'gold'],
  [28 / 35, 0.949, 'platinum'],
  [0.95, 1, 'diamond'],
])('a goal rate of %d to %d is %s', (minRate, maxRate, expected) => {
  expect([minRate, maxRate].map(getTeamTier)).toEqual([expected, expected]);
});

test.each([
  [6, { tier: 'silver', remainingDays: 1 }],
  [7, { tier: 'gold', remainingDays: 14 }],
  [180, null],
])('the next personal tier after %i days is %o', (streakDays, expected) => {
  expect(getNextPersonalTier(streakDays)).toEqual(expected);
});

test.each([
  [0.6, { tier: 'platinum', minGoalRate: 0.8 }],
  [0.95, null],
])('the next team tier at a goal rate of %d is %o', (goalRate, expected) => {
  expect(getNextTeamTier(goalRate)).toEqual(expected);
});
