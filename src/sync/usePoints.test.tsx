import { buildSession } from '@test/api/buildSession';
import { createTestDevice } from '@test/createTestDevice';
import { flushUpdates } from '@test/renderApp';
import { renderSyncHook } from '@test/sync/renderSyncHook';

import { ownKeys } from './cache/queryKeys';
import { usePoints } from './usePoints';

/** The fake's pages hold 20 dates, so these 25 days with one bonus make two pages. */
async function renderPoints() {
  const device = createTestDevice();
  const user = device.api.addUser();
  device.api.addStreak(user, '2027-01-21', 25);
  const useOwnPoints = () => usePoints(user.id);
  return { device, app: await renderSyncHook(device, user, useOwnPoints) };
}

test('continues the running total across pages, down to the first entry', async () => {
  const { app } = await renderPoints();
  await app.runAction(app.getValue().fetchNextPage);
  const { entries } = app.getValue().data;
  expect([entries[0].runningTotal, entries.length, entries.at(-1).runningTotal]).toEqual([
    300, 26, 10,
  ]);
});

test('keeps the loaded entries when the next page fails', async () => {
  const { app, device } = await renderPoints();
  await device.setOnline(false);
  await app.runAction(app.getValue().fetchNextPage);
  expect(app.getValue()).toMatchObject({ data: { totalPoints: 300 }, isFetchNextPageError: true });
});

test('marks an entry as pending until its session has synced', async () => {
  const { app, device } = await renderPoints();
  await device.setOnline(false);
  await app.runAction((sync) => sync.saveSession(buildSession({ localDate: '2027-01-22' })));
  expect(app.getValue().data.entries[0]).toMatchObject({ runningTotal: 310, isPending: true });
  await device.setOnline(true);
  await flushUpdates();
  expect(app.getValue().data.entries[0]).toMatchObject({ runningTotal: 310, isPending: false });
});

test('keeps only the first page once the screen closes', async () => {
  const { app } = await renderPoints();
  await app.runAction(app.getValue().fetchNextPage);
  app.unmount();
  expect(app.getSync().queryClient.getQueryData(ownKeys.points).pages).toHaveLength(1);
});
