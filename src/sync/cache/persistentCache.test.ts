import { addDays, DAY_MS } from '@rules/localDate';
import { TODAY } from '@test/dates';
import { createSyncFixture } from '@test/sync/createSyncFixture';
import { readOwnData } from '@test/sync/ownData';

import { getMonthQuery, getPointsQuery, getProgressQuery } from './queries';
import { ownKeys, teammateKeys } from './queryKeys';

const listCachedKeys = (sync, queryKey) =>
  sync.queryClient.getQueriesData({ queryKey }).map(([key]) => key);

async function fetchTeammates(teammateCount) {
  const fixture = createSyncFixture();
  fixture.user.teamId = 'team-1';
  const sync = await fixture.launchApp();
  const teammates = Array.from({ length: teammateCount }, () =>
    fixture.fakeApi.addUser({ teamId: 'team-1' }),
  );
  for (const { id } of teammates) {
    jest.advanceTimersByTime(1);
    await sync.queryClient.query(getProgressQuery(sync, id));
  }
  await jest.advanceTimersByTimeAsync(0);
  return { ...fixture, sync, teammates };
}

test('shows the same data after a year without a network and a relaunch', async () => {
  const { fakeApi, user, launchAndFetch, launchApp } = createSyncFixture();
  fakeApi.addStreak(user, TODAY, 8);
  const expectedData = readOwnData(await launchAndFetch(), TODAY);
  await jest.advanceTimersByTimeAsync(365 * DAY_MS);
  expect(readOwnData(await launchApp(), TODAY)).toEqual(expectedData);
});

test('keeps the time of the last update across a relaunch', async () => {
  const { launchAndFetch, launchApp } = createSyncFixture();
  await launchAndFetch();
  const fetchTimeMs = jest.now();
  jest.advanceTimersByTime(DAY_MS);
  const { queryClient } = await launchApp();
  expect(queryClient.getQueryState(ownKeys.progress).dataUpdatedAt).toBe(fetchTimeMs);
});

test('stores the latest 12 of the months that were opened', async () => {
  const { launchApp } = createSyncFixture();
  const sync = await launchApp();
  const months = Array.from({ length: 20 }, (_, index) => `${2027 - index}-01`);
  for (const month of months) await sync.queryClient.query(getMonthQuery(sync, month));
  await jest.advanceTimersByTimeAsync(0);
  expect(listCachedKeys(await launchApp(), ownKeys.months)).toEqual(
    months.slice(0, 12).reverse().map(ownKeys.month),
  );
});

test('stores only the first page of the points history', async () => {
  const { fakeApi, user, launchApp } = createSyncFixture();
  fakeApi.addStreak(user, TODAY, 60);
  const sync = await launchApp();
  await sync.queryClient.infiniteQuery({ ...getPointsQuery(sync, user.id), pages: 3 });
  await sync.cache.flush();
  expect((await launchApp()).queryClient.getQueryData(ownKeys.points).pages).toHaveLength(1);
});

test('stores only the newest 100 milestones', async () => {
  const { fakeApi, user, launchAndFetch, launchApp } = createSyncFixture();
  for (let index = 0; index < 110; index += 1) {
    fakeApi.addStreak(user, addDays(TODAY, -4 * index), 3);
  }
  const { milestones } = readOwnData(await launchAndFetch(), TODAY);
  expect(readOwnData(await launchApp(), TODAY).milestones).toEqual(milestones.slice(0, 100));
});

test('stores only the 16 teammate queries that were read last', async () => {
  const { teammates, launchApp } = await fetchTeammates(20);
  const expectedKeys = teammates.slice(4).map(({ id }) => teammateKeys.progress(id));
  expect(listCachedKeys(await launchApp(), teammateKeys.all)).toEqual(expectedKeys.sort());
});

test("removes a teammate's data from the disk once the server hides it", async () => {
  const { sync, teammates, launchApp } = await fetchTeammates(1);
  teammates[0].teamId = null;
  await expect(sync.queryClient.query(getProgressQuery(sync, teammates[0].id))).rejects.toThrow();
  await jest.advanceTimersByTimeAsync(0);
  expect(listCachedKeys(await launchApp(), teammateKeys.all)).toEqual([]);
});

test('removes a query from the disk with its removal from the cache', async () => {
  const { sync, launchApp } = await fetchTeammates(1);
  sync.queryClient.removeQueries({ queryKey: teammateKeys.all });
  await jest.advanceTimersByTimeAsync(0);
  expect(listCachedKeys(await launchApp(), teammateKeys.all)).toEqual([]);
});
