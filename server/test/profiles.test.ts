import { describe, expect, test } from 'vitest';

import { avatarColors } from '../src/profiles/users';
import { setUpTestServer } from './support/testServer';

const server = await setUpTestServer();

describe('updating a profile', () => {
  test.each([
    { displayName: 'Sam 🏋️‍♀️' },
    { displayName: 'ليلى' },
    { displayName: '王小明' },
    { displayName: `"O'Neil" <b>` },
    { reminderTime: '18:30' },
    { timezone: 'Asia/Kolkata' },
    {},
  ])('stores %o as typed and changes nothing else', async (update) => {
    const user = await server.createUser();
    const previous = await user.getProfile();

    await user.api.patch('/v1/me').send(update).expect(200);

    expect(await user.getProfile()).toEqual({ ...previous, ...update });
  });

  test('switches the reminder off with null', async () => {
    const user = await server.createUser();
    await user.api.patch('/v1/me').send({ reminderTime: '18:30' });

    const { body } = await user.api.patch('/v1/me').send({ reminderTime: null });

    expect(body.reminderTime).toBeNull();
  });

  test('ignores fields that a user may not set', async () => {
    const user = await server.createUser();

    const { body } = await user.api
      .patch('/v1/me')
      .send({ totalPoints: 999, email: 'other@example.com' });

    expect(body).toMatchObject({ totalPoints: 0, email: user.email });
  });

  test('refuses a control character by name', async () => {
    const user = await server.createUser();

    const { body } = await user.api.patch('/v1/me').send({ displayName: 'Al\u0007ex' });

    expect(body.errors).toEqual([
      { field: 'displayName', message: 'Invalid input: controlCharacter' },
    ]);
  });
});

describe('deleting an account', () => {
  test("leaves the user's id and address in no table", async () => {
    const user = await server.createUser({
      dailyMinutes: Array(8).fill(20),
      team: { name: 'Morning Crew', dailyMinMinutes: 15 },
    });
    await server.createUser({ team: { inviteCode: user.team.inviteCode } });
    await server.requestCode(user.email);
    await user.joinTeam('123456');

    await user.api.delete('/v1/me').expect(204);

    expect(await server.dumpTables()).not.toMatch(new RegExp(`${user.id}|${user.email}`));
  });

  test('invalidates a code that was already sent', async () => {
    const user = await server.createUser();
    const code = await server.requestCode(user.email);

    await user.api.delete('/v1/me');

    expect((await server.submitCode(user.email, code)).body.code).toBe('codeExpired');
  });

  test('lets the address start again with an empty account', async () => {
    const { api, email } = await server.createUser({ dailyMinutes: [20] });
    await api.delete('/v1/me');

    const { body } = await server.submitCode(email, await server.requestCode(email));

    expect(body.profile).toMatchObject({ totalPoints: 0, hasDisplayName: false });
  });
});

test.each(avatarColors)('the avatar colour %s gives white text a contrast of 4.5:1', (color) => {
  const [red, green, blue] = [...Buffer.from(color.slice(1), 'hex')]
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  const luminance = 0.2126 * red + 0.7152 * green + 0.0722 * blue;

  expect(1.05 / (luminance + 0.05)).toBeGreaterThanOrEqual(4.5);
});
