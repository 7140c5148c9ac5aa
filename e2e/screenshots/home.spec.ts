import { refuseSessions } from '../support/apiFaults';
import { listStreakMinutes } from '../support/history';
import { captureLoadingStates } from '../support/loadingStates';
import { expect, LONGEST_TEAM_NAME, test } from '../support/screenshotFixtures';
import { saveWorkout } from '../support/workout';

test('Home on the first day, without a team', async ({ phone, createUser, captureState }) => {
  await phone.launch(await createUser());
  await expect(phone.getText('Just 30 seconds starts your streak')).toBeVisible();
  await captureState('home-first-day');

  await phone.scrollToCenter(phone.getButton('Join with code'));
  await captureState('home-no-team');
});

test('Home under way, in a team', async ({ phone, createUser, captureState, isSmall }) => {
  const user = await createUser({
    dailyMinutes: isSmall
      ? [...listStreakMinutes(21), 4]
      : [...listStreakMinutes(19), 0, ...listStreakMinutes(11), 11],
    team: {
      name: isSmall ? LONGEST_TEAM_NAME : 'Morning Crew',
      dailyMinMinutes: isSmall ? 120 : 15,
    },
  });
  for (const [displayName, minutes] of Object.entries({ Maya: 22, Jonas: 16, Priya: 0, Theo: 0 })) {
    await createUser({
      displayName,
      dailyMinutes: [minutes],
      team: { inviteCode: user.inviteCode! },
    });
  }
  await phone.launch(user);
  await expect(phone.getText('3 of 5 trained')).toBeVisible();
  await captureState('home-under-way');
});

test('Home with the goal met', async ({ phone, createUser, captureState, isSmall }) => {
  const dailyMinutes = isSmall ? [...listStreakMinutes(364), 240] : [...listStreakMinutes(33), 22];
  await phone.launch(await createUser({ dailyMinutes }));
  await expect(phone.getText(/^Goal met/)).toBeVisible();
  await captureState('home-goal-met');

  await phone.scrollToCenter(phone.getButton(/^Streak/));
  await captureState('home-streak-and-tier');
});

test('Home offline, with a pending and a failed session', async ({
  phone,
  createUser,
  captureState,
}) => {
  await phone.launch(await createUser({ dailyMinutes: [...listStreakMinutes(11), 0] }));
  await expect(phone.getButton(/^Streak/)).toBeVisible();
  await phone.setControl('Offline', true);
  await phone.scrollToCenter(phone.getText(/^You're offline/));
  await captureState('home-offline');

  await saveWorkout(phone, 2);
  await phone.scrollToCenter(phone.getText('1 workout saved, waiting to send'));
  await captureState('home-pending-session');

  await refuseSessions(phone);
  await phone.setControl('Offline', false);
  await phone.scrollToCenter(phone.getText(/couldn't be sent/));
  await captureState('home-failed-session');

  await phone.pressButton('Delete');
  await expect(phone.sheet).toBeVisible();
  await captureState('home-deleting-session');
});

test('Home before its data has loaded', async ({ phone, createUser, captureState }) => {
  await captureLoadingStates(phone, captureState, {
    name: 'home',
    path: '/',
    user: await createUser(),
    urlPattern: '**/v1/users/*/progress',
  });
});
