import { addDays, listDatesEndingAt } from '@rules/localDate';
import { buildSession } from '@test/api/buildSession';
import { TODAY, YESTERDAY } from '@test/dates';
import { createSyncFixture } from '@test/sync/createSyncFixture';
import { fetchOwnData, readOwnData } from '@test/sync/ownData';

import { getProgressQuery } from './queries';

function readFigures(sync) {
  const { progress, month, points, milestones } = readOwnData(sync, TODAY);
  return {
    homeSeconds: progress.todayEffectiveSeconds,
    homePoints: progress.totalPoints,
    streak: progress.currentStreak,
    calendarSeconds: month.dailyRecords.at(-1).effectiveSeconds,
    calendarSessionCount: month.sessions.length,
    runningTotals: points.entries.map(({ runningTotal }) => runningTotal),
    milestoneIds: milestones.map(({ id }) => id),
  };
}

const expectedFigures = {
  homeSeconds: 360,
  homePoints: 30,
  streak: 3,
  calendarSeconds: 360,
  calendarSessionCount: 3,
  runningTotals: [30, 20, 10],
  milestoneIds: [`streak-3-${TODAY}`],
};

/** Returns a function that lists each different value that `read` has had after any change. */
function recordValues(sync, read) {
  const values = new Set<string>();
  const recordValue = () => values.add(JSON.stringify(read(sync)));
  sync.queryClient.getQueryCache().subscribe(recordValue);
  sync.queue.store.subscribe(recordValue);
  return () => [...values].map((text) => JSON.parse(text));
}

/** Returns an app whose third day in a row is pending. */
async function queueThirdDay() {
  const fixture = createSyncFixture();
  fixture.fakeApi.addStreak(fixture.user, YESTERDAY, 2);
  const sync = await fixture.launchAndFetch();
  fixture.fakeApi.setFault('createSession', 'unreachable');
  await sync.saveSession(buildSession({ localDate: TODAY, effectiveSeconds: 360 }));
  await sync.sendQueue();
  fixture.fakeApi.setFault('createSession', null);
  return { ...fixture, sync, listShownFigures: recordValues(sync, readFigures) };
}

test('no figure changes at any moment while a session syncs', async () => {
  const { sync, listShownFigures } = await queueThirdDay();
  await sync.sendQueue();
  await fetchOwnData(sync, TODAY);
  expect(listShownFigures()).toEqual([expectedFigures]);
});

test('a session counts once through two reconnects with the first reply lost', async () => {
  const { sync, fakeApi, user, listShownFigures } = await queueThirdDay();
  fakeApi.setFault('createSession', 'lostReply');
  await sync.sendQueue();
  await sync.queryClient.query({ ...getProgressQuery(sync, user.id), staleTime: 0 });
  fakeApi.setFault('createSession', null);
  await sync.sendQueue();
  await fetchOwnData(sync, TODAY);
  expect(listShownFigures()).toEqual([expectedFigures]);
});

test('replies from before a session do not hide it when they arrive after it has synced', async () => {
  const { sync, fakeApi, listShownFigures } = await queueThirdDay();
  const readOperations = ['getProgress', 'listPoints', 'listSessions', 'listMilestones'];
  const releases = readOperations.map(fakeApi.holdReplies);
  const staleFetch = Promise.allSettled([fetchOwnData(sync, TODAY)]);
  await jest.advanceTimersByTimeAsync(0);
  await sync.sendQueue();
  for (const releaseReplies of releases) releaseReplies();
  await staleFetch;
  await jest.advanceTimersByTimeAsync(0);
  expect(listShownFigures()).toEqual([expectedFigures]);
});

test("a kill after any write that follows the server's reply changes no figure", async () => {
  const { sync, rows, storage, launchApp } = await queueThirdDay();
  const diskStates = [new Map(rows)];
  for (const method of ['setItem', 'removeItem']) {
    const changeDisk = storage[method];
    storage[method] = (...parameters) =>
      changeDisk(...parameters).then(() => diskStates.push(new Map(rows)));
  }
  await sync.sendQueue();

  expect(diskStates.length).toBeGreaterThan(2);
  for (const diskState of [...diskStates]) {
    rows.clear();
    diskState.forEach((value, key) => rows.set(key, value));
    expect(readFigures(await launchApp())).toEqual(expectedFigures);
  }
});

test('a synced session still shows after a relaunch if the cache could not be written', async () => {
  const { sync, failWrites, launchApp } = await queueThirdDay();
  failWrites(':cache:');
  await sync.sendQueue();
  expect(readFigures(await launchApp())).toEqual(expectedFigures);
});

test("the server's figures stand where they differ from the offline ones", async () => {
  const { sync, fakeApi, user } = await queueThirdDay();
  fakeApi.addSession(user, { localDate: TODAY, effectiveSeconds: 600 });
  await sync.sendQueue();
  expect(readFigures(sync)).toMatchObject({ homeSeconds: 960, homePoints: 50 });
});

test('the streak never drops while 40 offline days sync', async () => {
  const { fakeApi, launchAndFetch } = createSyncFixture();
  const serverTime = jest.spyOn(fakeApi.store.clock, 'getTimeMs');
  serverTime.mockReturnValue(Date.parse(addDays(TODAY, -40)));
  const sync = await launchAndFetch();
  serverTime.mockRestore();
  fakeApi.setFault('*', 'unreachable');
  for (const localDate of listDatesEndingAt(TODAY, 40)) {
    await sync.saveSession(buildSession({ localDate }));
  }

  const listStreaks = recordValues(sync, () => readOwnData(sync, TODAY).progress.currentStreak);
  fakeApi.setFault('*', null);
  expect(await sync.sendQueue()).toBe(true);
  expect(listStreaks()).toEqual([40]);
});
