import { DAY_MS, getLocalDate, HOUR_MS } from '@rules/localDate';
import { buildSession } from '@test/api/buildSession';
import { createMemoryStorage } from '@test/createMemoryStorage';
import { fetchOwnData, readOwnData } from '@test/sync/ownData';
import fc from 'fast-check';

import { sortBy } from '@/sync/lists';
import { loadSync } from '@/sync/loadSync';
import { getMonth, getMonthRange } from '@/sync/merge/month';

import { startDevServer, type DevServer } from './devServer';

// The following weeks hold a change of month, and both America's and Europe's change to summer
// time. No zone's midnight is within five minutes of a whole number of hours from here.
const START_TIME_MS = Date.parse('2031-02-20T12:07:00Z');

const timeZones = ['Pacific/Kiritimati', 'Asia/Kolkata', 'Europe/Berlin', 'America/Los_Angeles'];
const minMinutesArbitrary = fc.integer({ min: 5, max: 30 });
const gapHoursArbitrary = fc.oneof(
  { weight: 30, arbitrary: fc.constantFrom(1, 5, 13, 24, 24, 24) },
  { weight: 3, arbitrary: fc.integer({ min: 25, max: 72 }) },
  { weight: 1, arbitrary: fc.constant(31 * 24) },
);

const scenarioArbitrary = fc.record({
  timezone: fc.constantFrom(...timeZones),
  startDayOffset: fc.nat(35),
  // Just below the streak lengths that earn a milestone, a tier or a bonus.
  streakDays: fc.constantFrom(0, 1, 2, 5, 6, 13, 19, 28, 29),
  hasTrainedToday: fc.boolean(),
  teamMinimums: fc.option(fc.record({ first: minMinutesArbitrary, next: minMinutesArbitrary })),
  offlineSessions: fc.array(
    fc.record({
      gapHours: gapHoursArbitrary,
      effectiveSeconds: fc.integer({ min: 30, max: 1500 }),
    }),
    { minLength: 1, maxLength: 12 },
  ),
  idleHours: fc.constantFrom(1, 1, 12, 24, 48),
});

let server: DevServer;
beforeAll(async () => {
  server = await startDevServer();
});
afterAll(() => server.stop());

function createUser({ timezone, streakDays, hasTrainedToday, teamMinimums }) {
  const dailyMinutes = Array.from({ length: streakDays }, (_, index) => 8 + (index % 3) * 8);
  return server.createUser({
    timezone,
    dailyMinutes: hasTrainedToday ? dailyMinutes : [...dailyMinutes, 0],
    team: teamMinimums ? { name: 'Morning Crew', dailyMinMinutes: teamMinimums.first } : undefined,
  });
}

/** Leaves out what only one side has, such as a session's syncState or a record's teamId. */
function selectFigures({ progress, month, pointsEntries, milestones }, windowStartDate) {
  const { startDate, streaks, minimumSchedule, sessionIds, dailyRecords, ...totals } = progress;
  return {
    totals,
    recentDays: dailyRecords.filter(({ localDate }) => localDate >= windowStartDate),
    calendarDays: month.dailyRecords.map(({ userId, teamId, ...record }) => record),
    calendarSessions: month.sessions.map(({ userId, syncState, ...session }) => session),
    pointsEntries: pointsEntries.map(({ userId, isPending, ...entry }) => entry),
    milestones: sortBy(milestones, ({ id }) => id),
  };
}

async function fetchServerData({ api, userId }, today, pointsEntryCount) {
  const monthRange = getMonthRange(getMonth(today));
  const firstPage = await api.listPoints(userId);
  const secondPage = firstPage.nextCursor && (await api.listPoints(userId, firstPage.nextCursor));
  return {
    progress: await api.getProgress(userId),
    month: {
      dailyRecords: (await api.listDailyRecords(monthRange)).items,
      sessions: (await api.listSessions(monthRange)).items,
    },
    pointsEntries: [...firstPage.items, ...(secondPage ? secondPage.items : [])].slice(
      0,
      Math.max(pointsEntryCount, firstPage.items.length),
    ),
    milestones: (await api.listMilestones()).items,
  };
}

test('the figures shown offline equal those of the server after sync', async () => {
  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
    const { timezone, teamMinimums } = scenario;
    let timeMs = START_TIME_MS + scenario.startDayOffset * DAY_MS;
    await server.setTime(timeMs);
    const user = await createUser(scenario);
    const storage = createMemoryStorage();
    const launchApp = (network) =>
      loadSync({ network, storage }, { credentials: user, onUnauthorized: jest.fn() });

    const onlineApp = await launchApp(server.network);
    if (teamMinimums) {
      await onlineApp.api.updateTeam(user.teamId, { dailyMinMinutes: teamMinimums.next });
    }
    await fetchOwnData(onlineApp, getLocalDate(timeMs, timezone));

    const offlineApp = await launchApp({
      ...server.network,
      fetch: () => Promise.reject(new Error('fetch failed')),
    });
    for (const { gapHours, effectiveSeconds } of scenario.offlineSessions) {
      timeMs += gapHours * HOUR_MS;
      const startedAt = new Date(timeMs).toISOString();
      const localDate = getLocalDate(timeMs, timezone);
      await offlineApp.saveSession(buildSession({ startedAt, localDate, effectiveSeconds }));
    }
    offlineApp.stopSending();
    timeMs += scenario.idleHours * HOUR_MS;
    const today = getLocalDate(timeMs, timezone);
    const { points, ...offlineData } = readOwnData(offlineApp, today);

    await server.setTime(timeMs);
    user.token = (await server.signIn(user.email, timezone)).token;
    const reconnectedApp = await launchApp(server.network);
    await reconnectedApp.sendQueue();
    const serverData = await fetchServerData(reconnectedApp, today, points.entries.length);

    const { startDate } = serverData.progress;
    expect(selectFigures({ ...offlineData, pointsEntries: points.entries }, startDate)).toEqual(
      selectFigures(serverData, startDate),
    );
  });
  await fc.assert(property, { seed: 20_310_220, numRuns: 40 });
}, 180_000);
