import { describe, expect, onTestFinished, test } from 'vitest';

import { DAY_MS } from '../src/rules/localDate';
import { advanceTime, countOutcomes, runConcurrently, setUpTestServer } from './support/testServer';
import { buildSession } from './support/testUser';

const server = await setUpTestServer();

describe('saving a session', () => {
  test('awards check-in and goal points for 6 and 5 minutes against a minimum of 10', async () => {
    const { owner } = await server.createTeam(1, 10);

    await owner.saveSession(6);
    await owner.saveSession(5);

    expect(await owner.listPoints()).toMatchObject([
      { localDate: '2027-03-10', reason: 'goalDay', amount: 20, runningTotal: 30 },
      { localDate: '2027-03-10', reason: 'checkIn', amount: 10, runningTotal: 10 },
    ]);
  });

  test('awards nothing more on a date whose goal is met', async () => {
    const user = await server.createUser({ dailyMinutes: [15] });

    expect((await user.saveSession(15)).totalPoints).toBe(30);
  });

  test.each([
    [899, 'trained'],
    [900, 'goalMet'],
  ])('of %i s gives a solo user the status %s', async (seconds, expected) => {
    const user = await server.createUser();

    expect((await user.saveSession(seconds / 60)).status).toBe(expected);
  });

  test('counts each of 20 concurrent sessions once', async () => {
    const user = await server.createUser();

    await runConcurrently(20, () => user.saveSession(1));

    expect(await user.getProgress()).toMatchObject({
      todayEffectiveSeconds: 1200,
      totalPoints: 30,
    });
  });

  test('stores nothing when its last write fails', async () => {
    const user = await server.createUser({ dailyMinutes: [5, 5, 0] });
    const previousRows = await server.dumpTables();
    await server.queryRows('alter table milestones add constraint reject_all check (false)');
    onTestFinished(() => server.queryRows('alter table milestones drop constraint reject_all'));

    await user.api.post('/v1/sessions').send(buildSession(5)).expect(500);

    expect(await server.dumpTables()).toBe(previousRows);
  });
});

describe('a known session id', () => {
  test('counts once among concurrent requests', async () => {
    const user = await server.createUser();
    const session = buildSession(5);

    const responses = await runConcurrently(10, () => user.api.post('/v1/sessions').send(session));

    expect(countOutcomes(responses)).toEqual({ 201: 1, 200: 9 });
    expect(await user.getProgress()).toMatchObject({ totalEffectiveSeconds: 300, totalPoints: 10 });
  });

  test.each([0, 40])('is ignored with other values %i days later', async (dayCount) => {
    const user = await server.createUser();
    const [id] = (await user.saveSession(5)).sessionIds;
    advanceTime(dayCount * DAY_MS);

    const response = await user.api
      .post('/v1/sessions')
      .send({ ...buildSession(20), id: id.toUpperCase() });

    expect(response.status).toBe(200);
    expect(response.body.totalEffectiveSeconds).toBe(300);
  });

  test("does not block another user's session", async () => {
    const [user, otherUser] = await runConcurrently(2, () => server.createUser());
    const session = buildSession(5);
    await otherUser.api.post('/v1/sessions').send(session);

    await user.api.post('/v1/sessions').send(session).expect(201);
  });
});

describe('at noon UTC on the day the account was created', () => {
  async function postSession(fields: object) {
    const user = await server.createUser();
    return user.api.post('/v1/sessions').send({ ...buildSession(5), ...fields });
  }

  test.each([
    { effectiveSeconds: 30 },
    { effectiveSeconds: 14_400, totalSeconds: 14_400 },
    { startedAt: '2027-03-10T13:00:00Z' },
    { startedAt: '2027-03-10T12:00:00+01:00' },
    { startedAt: '2027-03-09T12:00:00Z', localDate: '2027-03-09' },
    { startedAt: '2027-03-10T10:00:00Z', localDate: '2027-03-11' },
    { startedAt: '2027-03-10T11:59:59Z', localDate: '2027-03-09' },
  ])('accepts %o', async (fields) => {
    expect((await postSession(fields)).status).toBe(201);
  });

  test.each([
    ['effectiveSeconds', { effectiveSeconds: 29 }],
    ['effectiveSeconds', { effectiveSeconds: 61, totalSeconds: 60 }],
    ['totalSeconds', { totalSeconds: 14_401 }],
    ['startedAt', { startedAt: '2027-03-10T13:00:01Z' }],
    ['startedAt', { startedAt: '2027-03-09T11:59:59Z', localDate: '2027-03-09' }],
    ['localDate', { startedAt: '2027-03-10T09:59:59Z', localDate: '2027-03-11' }],
    ['localDate', { startedAt: '2027-03-10T12:00:00Z', localDate: '2027-03-09' }],
  ])('rejects %s in %o', async (field, fields) => {
    const { body } = await postSession(fields);

    expect(body).toMatchObject({ code: 'validationFailed', errors: [{ field }] });
  });
});

describe('listing by date', () => {
  test('returns a session as it was posted', async () => {
    const user = await server.createUser();
    const session = { ...buildSession(5), exercise: 'plank', reps: null };
    await user.api.post('/v1/sessions').send(session);

    const { body } = await user.api.get('/v1/sessions?startDate=2027-03-10&endDate=2027-03-10');

    expect(body.items).toEqual([{ ...session, userId: user.id, syncState: 'synced' }]);
  });

  test.each(['/v1/sessions', '/v1/daily-records'])(
    "%s holds only the caller's rows in the inclusive range",
    async (path) => {
      const [user] = await runConcurrently(2, () =>
        server.createUser({ dailyMinutes: [1, 2, 3, 4] }),
      );

      const { body } = await user.api.get(`${path}?startDate=2027-03-08&endDate=2027-03-09`);

      expect(body.items).toMatchObject([
        { userId: user.id, localDate: '2027-03-08', effectiveSeconds: 120 },
        { userId: user.id, localDate: '2027-03-09', effectiveSeconds: 180 },
      ]);
    },
  );

  test.each(['2025-12-31', '2027-01-02'])(
    'rejects the range from 2026-01-01 to %s',
    async (endDate) => {
      const user = await server.createUser();

      const { body } = await user.api
        .get('/v1/sessions')
        .query({ startDate: '2026-01-01', endDate });

      expect(body.errors).toMatchObject([{ field: 'endDate' }]);
    },
  );
});
