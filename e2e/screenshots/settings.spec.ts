import { expect, LONGEST_DISPLAY_NAME, test } from '../support/screenshotFixtures';
import { saveWorkout } from '../support/workout';

test('settings', async ({ phone, createUser, captureState, isSmall }) => {
  const user = await createUser({
    displayName: isSmall ? LONGEST_DISPLAY_NAME : 'Alex',
    team: { name: 'Morning Crew', dailyMinMinutes: 15 },
  });
  const reminderSwitch = phone.screen.getByRole('switch', { name: 'Daily reminder' });
  await phone.launch(user, '/settings');
  await expect(phone.getField('Display name')).toBeVisible();
  await captureState('settings-reminder-off');

  await phone.setControl('Notifications denied', true);
  await reminderSwitch.click();
  await phone.getText(/Notifications are off/).scrollIntoViewIfNeeded();
  await captureState('settings-reminder-refused');

  await phone.setControl('Notifications denied', false);
  await reminderSwitch.click();
  await expect(phone.deviceLog).toContainText('Reminders: daily at 18:00');
  await captureState('settings-reminder-on');

  await phone.setControl('Storage full', true);
  await phone.screen.getByRole('switch', { name: 'Voice' }).click();
  await phone.scrollToCenter(phone.getText(/^Couldn't save your settings/));
  await captureState('settings-not-stored');

  await phone.setControl('Storage full', false);
  await phone.pressButton('Privacy and credits');
  await expect(phone.getText('Credits')).toBeVisible();
  await captureState('settings-privacy-and-credits');

  await phone.pressButton('Back');
  await phone.pressButton('Delete account');
  await expect(phone.sheet).toBeVisible();
  await captureState('settings-deleting-account');

  await phone.pressSheetButton('Delete everything');
  await expect(phone.getText(/have been deleted/)).toBeVisible();
  await captureState('sign-in-account-deleted');
});

test('signing out with an unsent session', async ({ phone, createUser, captureState }) => {
  await phone.launch(await createUser());
  await expect(phone.getText('of 15 min')).toBeVisible();
  await phone.setControl('Offline', true);
  await saveWorkout(phone, 1);
  await phone.pressButton(/Settings/i);
  await phone.pressButton('Sign out');
  await expect(phone.sheet).toContainText("1 workout hasn't been sent yet");
  await captureState('settings-signing-out-unsent');
});
