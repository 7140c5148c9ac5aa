import { buildSession } from '@test/api/buildSession';
import { createTestDevice } from '@test/createTestDevice';
import { TODAY } from '@test/dates';
import { flushUpdates } from '@test/renderApp';
import { renderSyncHook } from '@test/sync/renderSyncHook';

import { useDuePoster, useMilestones } from './useMilestones';

const MILESTONE_ID = `streak-7-${TODAY}`;

let device;
let user;
beforeEach(() => {
  device = createTestDevice();
  user = device.api.addUser();
  device.api.addStreak(user, '2027-01-21', 6);
});

async function saveSeventhDay(useValue, isOnline = false) {
  const app = await renderSyncHook(device, user, useValue);
  await device.setOnline(isOnline);
  await app.runAction((sync) => sync.saveSession(buildSession({ localDate: TODAY })));
  return app;
}

async function relaunchOnline(app, useValue) {
  app.unmount();
  await device.setOnline(true);
  return renderSyncHook(device, user, useValue);
}

describe('the poster of day 7', () => {
  test.each([true, false])('is due after saving (online: %s)', async (isOnline) => {
    const app = await saveSeventhDay(useDuePoster, isOnline);
    expect(app.getValue()).toMatchObject({ localDate: TODAY, totalEffectiveSeconds: 2_100 });
  });

  test('opens once for the streak and the tier together', async () => {
    const app = await saveSeventhDay(useDuePoster);
    await app.runAction((sync) => sync.markPosterOpened(app.getValue()));
    expect(app.getValue()).toBeUndefined();
  });

  test('does not open again after a relaunch and sync', async () => {
    const app = await saveSeventhDay(useDuePoster);
    await app.runAction((sync) => sync.markPosterOpened(app.getValue()));
    expect((await relaunchOnline(app, useDuePoster)).getValue()).toBeUndefined();
  });

  test('is still due if the app was killed before it opened', async () => {
    const app = await saveSeventhDay(useDuePoster);
    expect((await relaunchOnline(app, useDuePoster)).getValue().localDate).toBe(TODAY);
  });

  test('is not due on a phone that did not save the session', async () => {
    device.api.addSession(user, { localDate: TODAY });
    expect((await renderSyncHook(device, user, useDuePoster)).getValue()).toBeUndefined();
  });

  test('becomes due at sync if only the server knew the streak', async () => {
    await device.setOnline(false);
    const app = await saveSeventhDay(useDuePoster);
    await device.setOnline(true);
    await flushUpdates();
    expect(app.getValue().localDate).toBe(TODAY);
  });
});

describe('a poster shared offline', () => {
  const findMilestone = (milestones) => milestones.find(({ id }) => id === MILESTONE_ID);

  test('shows as shared at once', async () => {
    const app = await saveSeventhDay(useMilestones);
    await app.runAction((sync) => sync.markPosterShared([MILESTONE_ID]));
    expect(findMilestone(app.getValue().data).posterShared).toBe(true);
  });

  test('reaches the server after its session, and stays shared on the phone', async () => {
    const app = await saveSeventhDay(useMilestones);
    await app.runAction((sync) => sync.markPosterShared([MILESTONE_ID]));
    const relaunchedApp = await relaunchOnline(app, useMilestones);
    expect(findMilestone(user.milestones).posterShared).toBe(true);
    expect(findMilestone(relaunchedApp.getValue().data).posterShared).toBe(true);
  });

  test('is not held up by a milestone that the server never awarded', async () => {
    const app = await saveSeventhDay(useMilestones);
    await app.runAction((sync) => sync.markPosterShared([`streak-14-${TODAY}`, MILESTONE_ID]));
    await relaunchOnline(app, useMilestones);
    expect(findMilestone(user.milestones).posterShared).toBe(true);
  });
});
