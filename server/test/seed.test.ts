import { expect, test } from 'vitest';

import { seedDatabase } from '../dev/seed';
import { DAY_MS } from '../src/rules/localDate';
import { advanceTime, setUpTestServer } from './support/testServer';
import { createClient } from './support/testUser';

const server = await setUpTestServer();

const runSeed = () => seedDatabase(server.database, 'test-secret', new Date());

async function signIn(email: string) {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return (await server.submitCode(email, await server.requestCode(email), timeZone)).body;
}

test('seeding again on the same day changes nothing', async () => {
  await runSeed();
  const previousRows = await server.queryRows('select * from users order by id');

  await runSeed();

  expect(await server.queryRows('select * from users order by id')).toEqual(previousRows);
});

test('seeding days later gives a 6-day streak that ends yesterday', async () => {
  await runSeed();
  advanceTime(3 * DAY_MS);

  await runSeed();

  const { token, profile } = await signIn('streak@example.com');
  const { body } = await createClient(server.url, token).get(`/v1/users/${profile.id}/progress`);
  expect(body).toMatchObject({ currentStreak: 6, status: 'notYet' });
});

test("seeding days later extends the full team's history to today", async () => {
  await runSeed();
  advanceTime(3 * DAY_MS);

  await runSeed();

  const { token, profile } = await signIn('owner@example.com');
  const { body } = await createClient(server.url, token).get(`/v1/teams/${profile.teamId}`);
  expect(body.members.map(({ status }) => status)).toEqual([
    'trained',
    'goalMet',
    'goalMet',
    'notYet',
    'notYet',
  ]);
});

test("seeding keeps a developer's own account", async () => {
  const user = await server.createUser({ dailyMinutes: [20] });

  await runSeed();

  expect((await user.getProfile()).totalPoints).toBe(30);
});
