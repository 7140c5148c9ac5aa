import { buildSession } from '@test/api/buildSession';
import { getProfile } from '@test/api/fakeStore';
import { createTestDevice } from '@test/createTestDevice';
import { TODAY } from '@test/dates';
import { advanceTime, flushUpdates } from '@test/renderApp';
import { renderSyncHook } from '@test/sync/renderSyncHook';

import { createSessionIdentity } from './sessionIdentity';
import { useToday } from './SyncContext';
import { useMonth } from './useMonth';
import { usePoints } from './usePoints';
import { useProfile } from './useProfile';
import { useOwnProgress } from './useProgress';

let device;
let user;
beforeEach(() => {
  device = createTestDevice();
  user = device.api.addUser();
});

const saveSessionNow = (app) =>
  app.runAction((sync) =>
    sync.saveSession(buildSession(createSessionIdentity(device.services.clock))),
  );

async function reconnectDevice() {
  await device.setOnline(false);
  await device.setOnline(true);
}

async function resumeApp() {
  await device.setForeground(false);
  await device.setForeground(true);
  await flushUpdates();
}

describe('at launch', () => {
  test('shows the profile of a fresh sign-in before any reply arrives', async () => {
    device.api.holdReplies('*');
    const initialProfile = getProfile(device.api.store, user);
    const app = await renderSyncHook(device, { ...user, initialProfile }, useProfile);
    expect(app.getValue().data).toEqual(initialProfile);
  });

  test('offline, has the month and the points that no screen had opened', async () => {
    device.api.addSession(user, { localDate: TODAY });
    (await renderSyncHook(device, user, useToday)).unmount();
    await device.setOnline(false);
    const app = await renderSyncHook(device, user, function useHistory() {
      return [useMonth('2027-01').data.sessions.length, usePoints(user.id).data.totalPoints];
    });
    expect(app.getValue()).toEqual([1, 10]);
  });

  test('refetches cached data, however recent', async () => {
    (await renderSyncHook(device, user, useToday)).unmount();
    device.api.addSession(user, { localDate: TODAY });
    const app = await renderSyncHook(device, user, useOwnProgress);
    expect(app.getValue().data.status).toBe('trained');
  });

  test('reports a token that the server refuses', async () => {
    device.api.store.userIdsByToken.clear();
    const app = await renderSyncHook(device, user, useToday);
    expect(app.onUnauthorized).toHaveBeenCalledTimes(1);
  });
});

test.each([
  ['reconnect', reconnectDevice],
  ['foreground', resumeApp],
  [
    'launch',
    (app) => {
      app.unmount();
      return renderSyncHook(device, user, useToday);
    },
  ],
])('sends a pending session on %s', async (_trigger, runTrigger) => {
  const app = await renderSyncHook(device, user, useOwnProgress);
  device.api.setFault('createSession', 'unreachable');
  await saveSessionNow(app);
  device.api.setFault('createSession', null);
  await runTrigger(app);
  await flushUpdates();
  expect(user.sessions).toHaveLength(1);
});

test('stops retrying once it is unmounted', async () => {
  const app = await renderSyncHook(device, user, useToday);
  device.api.setFault('createSession', 'unreachable');
  await saveSessionNow(app);
  device.api.setFault('createSession', null);
  app.unmount();
  await advanceTime(600_000);
  expect(user.sessions).toEqual([]);
});

test("shows a second phone's session on foreground", async () => {
  const app = await renderSyncHook(device, user, useOwnProgress);
  device.api.addSession(user, { localDate: TODAY });
  await resumeApp();
  expect(app.getValue().data.status).toBe('trained');
});

describe('dates', () => {
  test('today changes at midnight while the app is open', async () => {
    device.setTime('2027-01-22T22:59:30Z');
    const app = await renderSyncHook(device, user, useToday);
    await advanceTime(29_000);
    expect(app.getValue()).toBe('2027-01-22');
    await advanceTime(1_000);
    expect(app.getValue()).toBe('2027-01-23');
  });

  test.each([true, false])(
    'after a night in the background the ring is at 0 and the streak is kept (online: %s)',
    async (isOnline) => {
      device.api.addStreak(user, TODAY, 4, 900);
      const app = await renderSyncHook(device, user, useOwnProgress);
      await device.setOnline(isOnline);
      device.setTime('2027-01-23T06:00:00Z');
      await resumeApp();
      expect(app.getValue().data).toMatchObject({ todayEffectiveSeconds: 0, currentStreak: 4 });
    },
  );

  test('offline, a missed day drops the streak to 0 and the tier to bronze', async () => {
    device.api.addStreak(user, TODAY, 8);
    const app = await renderSyncHook(device, user, useOwnProgress);
    await device.setOnline(false);
    device.setTime('2027-01-24T06:00:00Z');
    await resumeApp();
    expect(app.getValue().data).toMatchObject({ currentStreak: 0, tier: 'bronze', bestStreak: 8 });
  });

  test("check-ins around Berlin's change to summer time make a streak of 3", async () => {
    const app = await renderSyncHook(device, user, useOwnProgress);
    await device.setOnline(false);
    for (const time of ['03-27T23:30+01:00', '03-28T23:30+02:00', '03-29T00:10+02:00']) {
      device.setTime(`2027-${time}`);
      await resumeApp();
      await saveSessionNow(app);
    }
    expect(app.getValue().data.currentStreak).toBe(3);
  });

  test('a Tokyo check-in keeps its date and streak after a flight to Los Angeles', async () => {
    device.setTimeZone('Asia/Tokyo');
    device.setTime('2027-03-10T08:00+09:00');
    device.api.addStreak(user, '2027-03-09', 4);
    const app = await renderSyncHook(device, user, useOwnProgress);
    await device.setOnline(false);
    await saveSessionNow(app);

    device.setTimeZone('America/Los_Angeles');
    await device.setOnline(true);
    await resumeApp();
    expect(user.sessions.at(-1).localDate).toBe('2027-03-10');
    expect(app.getValue().data).toMatchObject({ localDate: '2027-03-09', currentStreak: 5 });
  });

  test('a zone that changes while the app is open dates the next session', async () => {
    const app = await renderSyncHook(device, user, useToday);
    device.setTimeZone('America/Los_Angeles');
    await saveSessionNow(app);
    expect(user.sessions).toMatchObject([{ localDate: '2027-01-21' }]);
  });

  test.each([
    ['on foreground', resumeApp],
    ['within a minute', () => advanceTime(60_000)],
  ])('today and the profile follow a new zone %s', async (_trigger, runTrigger) => {
    const app = await renderSyncHook(device, user, useToday);
    device.setTimeZone('America/Los_Angeles');
    await runTrigger();
    await flushUpdates();
    expect([app.getValue(), user.timezone]).toEqual(['2027-01-21', 'America/Los_Angeles']);
  });
});
