import { expect, test } from 'vitest';

import { createDailyProgress } from './days';
import { addDays } from './localDate';
import { getTeamGoalRate } from './teams';

function createMember(goalDayOffsets: number[], today = '2027-03-10') {
  const dailyRecords = goalDayOffsets.map((offset) =>
    createDailyProgress(addDays(today, offset), 900, 15),
  );
  return { today, dailyRecords };
}

test.each([
  ["the seventh day back while today's goal is open", [-7], 1],
  ['today in place of the seventh day back once its goal is met', [-7, 0], 1],
  ['neither the eighth day back nor tomorrow', [-8, 1], 0],
])('the goal rate counts %s', (_, goalDayOffsets, expectedCount) => {
  expect(getTeamGoalRate([createMember(goalDayOffsets)])).toBe(expectedCount / 7);
});

test('the goal rate is the mean over members, each on their own date', () => {
  const members = [createMember([-2, -1, 0], '2027-03-11'), createMember([-7]), createMember([])];

  expect(getTeamGoalRate(members)).toBe(4 / 21);
});
