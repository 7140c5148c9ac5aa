import { buildSession } from '@test/api/buildSession';
import { createTestDevice } from '@test/createTestDevice';
import { TODAY } from '@test/dates';
import { renderSyncHook } from '@test/sync/renderSyncHook';

import { useOwnProgress, useProgress, useSessionOutcome } from './useProgress';

let device;
let user;
beforeEach(() => {
  device = createTestDevice();
  user = device.api.addUser({ teamId: 'team-1' });
});

async function saveOffline(app, effectiveSeconds) {
  await device.setOnline(false);
  const session = buildSession({ localDate: TODAY, effectiveSeconds });
  await app.runAction((sync) => sync.saveSession(session));
}

describe('own progress', () => {
  test('counts a pending seventh day in the minutes, streak, tier and points', async () => {
    device.api.addStreak(user, '2027-01-21', 6);
    const app = await renderSyncHook(device, user, useOwnProgress);
    await saveOffline(app, 900);
    expect(app.getValue().data).toMatchObject({
      status: 'goalMet',
      todayEffectiveSeconds: 900,
      currentStreak: 7,
      tier: 'silver',
      totalPoints: 7 * 10 + 20 + 50,
    });
  });

  test('takes the minimum of a team that was just joined', async () => {
    const app = await renderSyncHook(device, user, useOwnProgress);
    user.minimumSchedule = [{ startDate: TODAY, minMinutes: 30 }];
    await app.runAction((sync) => sync.setTeamId('team-2'));
    expect(app.getValue().data.todayMinMinutes).toBe(30);
  });
});

describe("a teammate's progress", () => {
  async function renderTeammateProgress() {
    const teammate = device.api.addUser({ teamId: 'team-1', timezone: 'America/Los_Angeles' });
    const useTeammateProgress = () => useProgress(teammate.id);
    return { teammate, app: await renderSyncHook(device, user, useTeammateProgress) };
  }

  test("takes neither the viewer's date nor the viewer's pending sessions", async () => {
    const { app } = await renderTeammateProgress();
    await saveOffline(app, 300);
    expect(app.getValue().data).toMatchObject({ localDate: '2027-01-21', totalPoints: 0 });
  });

  test('disappears once the teammate has left', async () => {
    const { app, teammate } = await renderTeammateProgress();
    teammate.teamId = null;
    await app.runAction(() => app.getValue().refetch());
    expect(app.getValue()).toMatchObject({ data: undefined, error: { code: 'notFound' } });
  });
});

describe('the outcome of an unsaved session', () => {
  const session = buildSession({ localDate: TODAY, effectiveSeconds: 300 });
  const useOutcome = () => useSessionOutcome(session);

  test('builds on the pending sessions of its day', async () => {
    const app = await renderSyncHook(device, user, useOutcome);
    await saveOffline(app, 600);
    expect(app.getValue()).toMatchObject({
      dailyRecord: { effectiveSeconds: 900, goalMet: true },
      pointsEntries: [{ reason: 'goalDay' }],
    });
  });

  test.each([true, false])('counts it once after saving (online: %s)', async (isOnline) => {
    const app = await renderSyncHook(device, user, useOutcome);
    await device.setOnline(isOnline);
    await app.runAction((sync) => sync.saveSession(session));
    expect(app.getValue().dailyRecord.effectiveSeconds).toBe(300);
  });
});
