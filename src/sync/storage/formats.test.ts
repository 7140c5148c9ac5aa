import { TODAY } from '@test/dates';
import { createSyncFixture } from '@test/sync/createSyncFixture';
import { readOwnData } from '@test/sync/ownData';
// Rows as version 1 wrote them. Never edit this file: a new version gets a file of its own.
import version1Rows from '@test/sync/storageVersion1.json';

import { ownKeys } from '../cache/queryKeys';

const USER_ID = '11111111-1111-4111-8111-111111111111';

function launchWithVersion1Rows() {
  const { rows, launchApp } = createSyncFixture();
  for (const [key, value] of Object.entries(version1Rows)) rows.set(key, JSON.stringify(value));
  return launchApp({ userId: USER_ID, token: 'unused' });
}

test.each([
  ['session', 'queue', 2],
  ['draft', 'drafts', 1],
  ['posterCandidate', 'posterCandidates', 2],
  ['posterShare', 'posterShares', 1],
])('opens each version 1 %s whole', async (formatName, collectionName, expectedCount) => {
  const expectedRecords = Object.entries(version1Rows)
    .filter(([key]) => key.includes(`:${formatName}:`))
    .map(([, { record }]) => record);
  const records = (await launchWithVersion1Rows())[collectionName].list();
  expect(records).toHaveLength(expectedCount);
  expect(records).toEqual(expectedRecords);
});

test('opens a version 1 profile', async () => {
  const { queryClient } = await launchWithVersion1Rows();
  expect(queryClient.getQueryData(ownKeys.profile)).toMatchObject({ displayName: 'Alex' });
});

test('shows a version 1 cache with its pending session counted', async () => {
  const { progress, month, points, milestones } = readOwnData(
    await launchWithVersion1Rows(),
    TODAY,
  );
  expect(progress).toMatchObject({ status: 'goalMet', todayMinMinutes: 10, currentStreak: 4 });
  expect(month.dailyRecords.map(({ goalMet }) => goalMet)).toEqual([false, true, false, true]);
  expect(points.entries.map(({ runningTotal }) => runningTotal)).toEqual([80, 60, 50, 40, 20, 10]);
  expect(milestones).toMatchObject([{ id: 'streak-3-2027-01-21' }]);
});
