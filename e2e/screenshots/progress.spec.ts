import { callApi } from '../support/devApi';
import { listStreakMinutes } from '../support/history';
import { captureLoadingStates } from '../support/loadingStates';
import { expect, LONGEST_DISPLAY_NAME, test } from '../support/screenshotFixtures';
import { saveWorkout } from '../support/workout';

test('progress and points of a new member', async ({ phone, createUser, captureState }) => {
  await phone.launch(await createUser());
  await phone.pressButton(/^Streak/);
  await expect(phone.getText('Next: 3-day streak')).toBeVisible();
  await captureState('progress-new-member');

  await phone.pressButton('See all points');
  await expect(phone.getButton('Start a workout')).toBeVisible();
  await captureState('points-empty');
});

test("a teammate's year, until they leave", async ({
  phone,
  createUser,
  captureState,
  isSmall,
}) => {
  const user = await createUser({ team: { name: 'Morning Crew', dailyMinMinutes: 15 } });
  const teammate = await createUser({
    displayName: isSmall ? LONGEST_DISPLAY_NAME : 'Maya',
    dailyMinutes: isSmall
      ? listStreakMinutes(400)
      : [...listStreakMinutes(333), 0, ...listStreakMinutes(31)],
    team: { inviteCode: user.inviteCode! },
  });
  await phone.launch(user, `/progress/${teammate.userId}`);
  await expect(phone.getText('Check-in').first()).toBeVisible();
  await captureState('progress-teammate');

  await phone.pressButton('See all points');
  await expect(phone.getText(/^points earned by/)).toBeVisible();
  await captureState('points-year');

  await phone.setControl('App in background', true);
  await callApi(
    'DELETE',
    `/v1/teams/${user.teamId}/members/${teammate.userId}`,
    undefined,
    teammate.token,
  );
  await phone.setControl('App in background', false);
  await expect(phone.getText('No longer teammates')).toBeVisible();
  await captureState('progress-former-teammate');
});

test('own milestones and pending points', async ({ phone, createUser, captureState }) => {
  await phone.launch(await createUser({ dailyMinutes: [...listStreakMinutes(63), 0] }));
  await phone.pressButton(/^Tier/);
  await expect(phone.getText('3-day streak')).toBeVisible();
  await captureState('progress-own');
  await phone.scrollToCenter(phone.getText('14-day streak'));
  await captureState('progress-milestones');

  await phone.pressButton('Back');
  await phone.setControl('Offline', true);
  await saveWorkout(phone, 1);
  await phone.pressButton(/^Tier/);
  await expect(phone.getText('Waiting')).toBeVisible();
  await captureState('progress-offline');

  await phone.pressButton('See all points');
  await expect(phone.getText('points in total')).toBeVisible();
  await captureState('points-pending');
});

for (const name of ['progress', 'points']) {
  test(`${name} before its data has loaded`, async ({ phone, createUser, captureState }) => {
    const user = await createUser();
    await captureLoadingStates(phone, captureState, {
      name,
      path: `/${name}/${user.userId}`,
      user,
      urlPattern: `**/v1/users/*/${name}`,
    });
  });
}
