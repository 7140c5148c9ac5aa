import { screen } from '@testing-library/react-native';

import { createAccount } from '@test/progress/createAccount';
import { flushUpdates, pressButton, typeText } from '@test/renderApp';

async function openSettingsWithUnsentSessions(sessionCount: number) {
  const account = createAccount();
  for (let index = 0; index < sessionCount; index += 1) await account.saveUnsentSession();
  account.api.setFault('createSession', 'unreachable');
  await account.launchApp('/settings');
  return account;
}

async function switchUser(api, { email }) {
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
  api.setFault('createSession', null);
  await typeText('E-mail', email);
  await pressButton('Send me a code');
  await typeText('6-digit code', api.getSignInCode(email));
  await flushUpdates();
}

test.each([
  [1, /^1 workout hasn't been sent yet. It stays on this phone/],
  [2, /^2 workouts haven't been sent yet. They stay on this phone/],
])('says that %i unsent will stay on the phone', async (sessionCount, expectedText) => {
  await openSettingsWithUnsentSessions(sessionCount);
  await pressButton('Sign out');
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('sends an unsent session while it asks for confirmation', async () => {
  const { api, user } = await openSettingsWithUnsentSessions(1);
  api.setFault('createSession', null);
  await pressButton('Sign out');
  expect(user.sessions).toHaveLength(1);
});

test('neither shows nor sends an unsent session for the next user', async () => {
  const { api } = await openSettingsWithUnsentSessions(1);
  const nextUser = api.addUser({ email: 'next@example.com' });
  await switchUser(api, nextUser);
  expect(screen.getByRole('img', { name: '0 of 15 minutes today' })).toBeOnTheScreen();
  expect(nextUser.sessions).toEqual([]);
});

test('sends an unsent session when its owner signs in again', async () => {
  const { api, user } = await openSettingsWithUnsentSessions(1);
  await switchUser(api, user);
  expect(user.sessions).toHaveLength(1);
});
