import type { Milestone } from '@/api/types';

import { getNextPosterStreakDays, listPosters } from './posters';

function buildMilestone(kind: Milestone['kind'], value: string, localDate: string): Milestone {
  return {
    id: `${kind}-${value}-${localDate}`,
    userId: 'user',
    kind,
    value,
    localDate,
    totalEffectiveSeconds: 600,
    reachedAt: `${localDate}T07:00:00.000Z`,
    posterShared: false,
  };
}

test('makes one poster for each session, in the order of the milestones', () => {
  const posters = listPosters([
    buildMilestone('streak', '7', '2027-01-22'),
    buildMilestone('tier', 'silver', '2027-01-22'),
    buildMilestone('streak', '3', '2027-01-18'),
  ]);

  expect(posters).toMatchObject([
    { streakDays: 7, newTier: 'silver' },
    { streakDays: 3, newTier: null },
  ]);
});

test('shows the highest milestone when a late session joins two streaks', () => {
  const posters = listPosters([
    buildMilestone('streak', '14', '2027-01-22'),
    buildMilestone('tier', 'gold', '2027-01-22'),
  ]);

  expect(posters).toMatchObject([{ streakDays: 21, newTier: 'gold' }]);
});

test.each([
  [0, 3],
  [3, 7],
  [14, 21],
  [365, null],
])('after a streak of %i days the next poster is at %s', (currentStreak, expectedDays) => {
  expect(getNextPosterStreakDays(currentStreak)).toBe(expectedDays);
});
