import { DAY_MS, getLocalDate } from '@rules/localDate';
import { noop } from '@tanstack/react-query';
import { buildSession } from '@test/api/buildSession';
import { fetchOwnData, readOwnData } from '@test/sync/ownData';
import fc from 'fast-check';

import type { NewSession } from '@/api/types';
import { getProgressQuery } from '@/sync/cache/queries';
import { loadSync, type Sync } from '@/sync/loadSync';

import { startDevServer, type DevServer, type DevUser } from './devServer';
import { createFaultyDevice, faultNames } from './faultyDevice';

const SESSION_COUNT = 1_000;
const SESSIONS_PER_DAY = 4;
/** After this session the clock advances past the token's 90-day lifetime. */
const TOKEN_EXPIRY_SESSION_INDEX = 500;
const TIME_ZONE = 'Europe/Berlin';

const [percents] = fc.sample(fc.infiniteStream(fc.noBias(fc.nat(99)), { noHistory: true }), {
  seed: 1_000,
  numRuns: 1,
});
const getRandomPercent = () => percents.next().value;

let server: DevServer;
let user: DevUser;
let device: ReturnType<typeof createFaultyDevice>;
let app: { sync: Sync; isKilled: () => boolean };
let timeMs = Date.parse('2031-01-06T08:07:00Z');
const savedSessions: NewSession[] = [];
const onUnauthorized = jest.fn();

const getToday = () => getLocalDate(timeMs, TIME_ZONE);
const sumSeconds = (items) => items.reduce((sum, item) => sum + item.effectiveSeconds, 0);

beforeAll(async () => {
  // Each storage call of a killed process logs its failure.
  jest.spyOn(console, 'warn').mockImplementation(noop);
  server = await startDevServer();
  await server.setTime(timeMs);
  user = await server.createUser({ timezone: TIME_ZONE });
  device = createFaultyDevice(server.network, getRandomPercent);
});

afterAll(async () => {
  app.sync.stopSending();
  await server.stop();
});

async function launchApp() {
  app?.sync.stopSending();
  const { services, isKilled } = device.startProcess();
  app = { sync: await loadSync(services, { credentials: user, onUnauthorized }), isKilled };
}

async function signIn() {
  device.hasFaults = false;
  user.token = (await server.signIn(user.email, TIME_ZONE)).token;
  await launchApp();
  await fetchOwnData(app.sync, getToday());
  device.hasFaults = true;
}

/** Runs `step`, and after a kill relaunches the app and runs it again, as a user would. */
async function runUntilComplete(step: (sync: Sync) => Promise<unknown>) {
  await step(app.sync).catch((error) => {
    if (!app.isKilled()) throw error;
  });
  if (!app.isKilled()) return;
  await launchApp();
  await runUntilComplete(step);
}

async function trainAndSave() {
  timeMs += DAY_MS / SESSIONS_PER_DAY;
  if (savedSessions.length % SESSIONS_PER_DAY === 0) await server.setTime(timeMs + DAY_MS);
  const session = buildSession({
    startedAt: new Date(timeMs).toISOString(),
    localDate: getToday(),
    effectiveSeconds: 30 + 4 * getRandomPercent(),
  });
  await runUntilComplete((sync) => sync.saveDraft(session));
  await runUntilComplete(async (sync) => {
    for (const draft of sync.drafts.list()) await sync.saveSession(draft);
  });
  savedSessions.push(session);
}

async function expireTokenWithPendingSessions() {
  device.isOnline = false;
  await trainAndSave();
  await trainAndSave();
  await app.sync.sendQueue();
  timeMs += 91 * DAY_MS;
  await server.setTime(timeMs + DAY_MS);
  device.isOnline = true;
  while (onUnauthorized.mock.calls.length === 0) await runUntilComplete((sync) => sync.sendQueue());
  await signIn();
  await drainQueue();
}

async function drainQueue() {
  device.isOnline = true;
  while (app.sync.queue.list().some(({ syncState }) => syncState === 'pending')) {
    await runUntilComplete((sync) => sync.sendQueue());
  }
}

test('1,000 sessions survive network faults and kills, none lost and none counted twice', async () => {
  const wrongTotals = [];
  function checkShownTotals(sync: Sync) {
    const { progress, points } = readOwnData(sync, getToday());
    const secondsError = progress.totalEffectiveSeconds - sumSeconds(savedSessions);
    const pointsError = points.totalPoints - progress.totalPoints;
    if (secondsError !== 0 || pointsError !== 0) {
      wrongTotals.push({ savedCount: savedSessions.length, secondsError, pointsError });
    }
  }

  await signIn();
  while (savedSessions.length < SESSION_COUNT) {
    if (savedSessions.length === TOKEN_EXPIRY_SESSION_INDEX) await expireTokenWithPendingSessions();
    if (getRandomPercent() < 10) device.isOnline = !device.isOnline;
    await trainAndSave();
    await runUntilComplete(async (sync) => {
      checkShownTotals(sync);
      await sync.sendQueue();
      checkShownTotals(sync);
      if (getRandomPercent() < 25) {
        const progressQuery = { ...getProgressQuery(sync, user.userId), staleTime: 0 };
        await sync.queryClient.query(progressQuery).catch(noop);
        checkShownTotals(sync);
      }
    });
  }
  await drainQueue();

  device.hasFaults = false;
  await launchApp();
  const range = { startDate: savedSessions[0].localDate, endDate: getToday() };
  const { items: serverSessions } = await app.sync.api.listSessions(range);
  const { items: serverRecords } = await app.sync.api.listDailyRecords(range);
  expect([...device.injectedFaults].sort()).toEqual([...faultNames].sort());
  expect(serverSessions.map(({ userId, syncState, ...session }) => session)).toEqual(savedSessions);
  expect(sumSeconds(serverRecords)).toBe(sumSeconds(savedSessions));
  expect(wrongTotals).toEqual([]);
}, 300_000);
