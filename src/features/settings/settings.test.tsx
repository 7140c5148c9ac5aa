import { screen } from '@testing-library/react-native';

import type { FakeUserFields } from '@test/api/fakeStore';
import { createTestDevice, type TestDevice } from '@test/createTestDevice';
import {
  advanceTime,
  flushUpdates,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '@test/renderApp';

let device: TestDevice;

beforeEach(() => {
  device = createTestDevice();
});

async function openSettings(fields?: Partial<FakeUserFields>) {
  const user = device.api.addUser(fields);
  await renderApp(device, { user, path: '/settings' });
  return user;
}

function getReminderSwitch() {
  return screen.getByRole('switch', { name: 'Daily reminder' });
}

describe('display name', () => {
  test('is saved as typed, without outer spaces', async () => {
    const user = await openSettings();
    await typeText('Display name', ' <مريم> 💪 ');
    await pressButton('Save name');
    expect(user.displayName).toBe('<مريم> 💪');
  });

  test('is refused when too long', async () => {
    await openSettings();
    await typeText('Display name', 'x'.repeat(25));
    await pressButton('Save name');
    expect(screen.getByRole('alert')).toHaveTextContent('Use 24 characters or fewer');
  });

  test('stays in the field when saving fails', async () => {
    await openSettings();
    await device.setOnline(false);
    await typeText('Display name', 'Sam');
    await pressButton('Save name');
    expect(screen.getByRole('alert')).toHaveTextContent(/Can't reach Tallyfive/);
    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Sam');
  });

  test('is not discarded without a question', async () => {
    await openSettings();
    await typeText('Display name', 'Sam');
    await pressButton('Back');
    expect(screen.getByText('Discard your new name?')).toBeOnTheScreen();
  });
});

describe('preferences', () => {
  test('the appearance is applied to the system parts', async () => {
    await openSettings();
    await pressControl('radio', 'Dark');
    expect(device.services.systemUi.setColorScheme).toHaveBeenLastCalledWith('dark');
  });

  test('a relaunch shows no other theme before the chosen one', async () => {
    await openSettings();
    await pressControl('radio', 'Dark');
    screen.unmount();
    device.services.systemUi.setBackgroundColor.mockClear();
    await renderApp(device);
    expect(device.services.systemUi.setBackgroundColor.mock.calls).toEqual([['#000000']]);
  });

  test('the voice can be muted', async () => {
    await openSettings();
    await pressControl('switch', 'Voice');
    expect(screen.getByRole('switch', { name: 'Voice' })).not.toBeChecked();
  });

  test('a change that cannot be stored applies with a warning', async () => {
    await openSettings();
    jest.spyOn(device.services.storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));
    await pressControl('radio', 'Dark');
    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
    expect(screen.getByText(/Couldn't save your settings/)).toBeOnTheScreen();
  });

  test('the warning goes once a change is stored', async () => {
    await openSettings();
    jest.spyOn(device.services.storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));
    await pressControl('radio', 'Dark');
    await pressControl('radio', 'Light');
    expect(screen.queryByText(/Couldn't save your settings/)).toBeNull();
  });

  test('stored format version 1 opens whole', async () => {
    await device.services.storage.setItem(
      'preferences',
      '{"state":{"appearance":"light","isVoiceEnabled":false},"version":1}',
    );
    await openSettings();
    expect(screen.getByRole('radio', { name: 'Light' })).toBeChecked();
    expect(screen.getByRole('switch', { name: 'Voice' })).not.toBeChecked();
  });
});

describe('reminder', () => {
  test('is scheduled at 18:00 when switched on', async () => {
    await openSettings();
    await pressControl('switch', 'Daily reminder');
    expect(device.services.reminders.schedule).toHaveBeenLastCalledWith('18:00', undefined);
  });

  test('stores a changed time in the profile', async () => {
    const user = await openSettings({ reminderTime: '18:00' });
    await typeText('Reminder time', '06:30');
    expect(user.reminderTime).toBe('06:30');
  });

  test('is cancelled when switched off', async () => {
    await openSettings({ reminderTime: '18:00' });
    await pressControl('switch', 'Daily reminder');
    expect(device.services.reminders.cancel).toHaveBeenCalled();
  });

  test('reverts with a message when notifications are denied', async () => {
    device.services.reminders.requestPermission.mockResolvedValue(false);
    await openSettings();
    await pressControl('switch', 'Daily reminder');
    expect(getReminderSwitch()).not.toBeChecked();
    expect(screen.getByText(/Notifications are off/)).toBeOnTheScreen();
  });

  test('reverts with a message when scheduling fails', async () => {
    device.services.reminders.schedule.mockRejectedValue(new Error('Scheduling failed.'));
    await openSettings();
    await pressControl('switch', 'Daily reminder');
    expect(getReminderSwitch()).not.toBeChecked();
    expect(screen.getByRole('alert')).toHaveTextContent(/wasn't changed/);
  });

  test('shows no error of an earlier visit', async () => {
    await openSettings();
    await device.setOnline(false);
    await pressControl('switch', 'Daily reminder');
    await pressButton('Back');
    await pressButton('Settings');
    expect(screen.queryByText(/wasn't changed/)).toBeNull();
  });

  test("drops the denial's message once the system settings are opened", async () => {
    device.services.reminders.requestPermission.mockResolvedValue(false);
    await openSettings();
    await pressControl('switch', 'Daily reminder');
    await pressButton('Open');
    expect(device.services.systemUi.openSettings).toHaveBeenCalled();
    expect(screen.queryByText(/Notifications are off/)).toBeNull();
  });

  test('returns to the saved time when the server is unreachable', async () => {
    await openSettings({ reminderTime: '18:00' });
    device.api.setFault('*', 'unreachable');
    await typeText('Reminder time', '06:30');
    expect(device.services.reminders.schedule).toHaveBeenLastCalledWith('18:00', undefined);
  });

  test('warns when this phone refuses a reminder that is on', async () => {
    device.services.reminders.schedule.mockRejectedValue(new Error('Permission is missing.'));
    await openSettings({ reminderTime: '18:00' });
    expect(screen.getByText(/isn't showing your reminders/)).toBeOnTheScreen();
  });

  test('skips a day that has a check-in', async () => {
    const user = device.api.addUser({ reminderTime: '18:00' });
    device.api.addSession(user, { localDate: '2027-01-22' });
    await renderApp(device, { user });
    expect(device.services.reminders.schedule).toHaveBeenLastCalledWith('18:00', '2027-01-22');
  });

  test('is scheduled again on foreground', async () => {
    await openSettings({ reminderTime: '18:00' });
    await device.setForeground(false);
    device.services.reminders.schedule.mockClear();
    await device.setForeground(true);
    await flushUpdates();
    expect(device.services.reminders.schedule).toHaveBeenCalledTimes(1);
  });
});

describe('signing out', () => {
  async function signOut() {
    await pressButton('Sign out');
    await pressButton('Yes, sign out');
  }

  test('removes the token, also offline', async () => {
    await openSettings();
    await device.setOnline(false);
    await signOut();
    expect(await device.services.tokenStorage.load()).toBeNull();
  });

  test('opens Sign-in, also with an unsaved name', async () => {
    await openSettings();
    await typeText('Display name', 'Sam');
    await signOut();
    expect(screen.getByLabelText('E-mail')).toBeOnTheScreen();
  });

  test('cancels the reminders', async () => {
    await openSettings({ reminderTime: '18:00' });
    await signOut();
    expect(device.services.reminders.cancel).toHaveBeenCalled();
  });

  test('drops a reminder change that waits behind a hanging request', async () => {
    await openSettings({ reminderTime: '18:00' });
    device.api.holdReplies('*');
    await typeText('Reminder time', '07:00');
    await typeText('Reminder time', '07:30');
    await signOut();
    device.services.reminders.schedule.mockClear();
    await advanceTime(10_000);
    expect(device.services.reminders.schedule).not.toHaveBeenCalled();
  });
});

describe('deleting the account', () => {
  test('removes the user after a confirmation', async () => {
    await openSettings();
    await pressButton('Delete account');
    await pressButton('Delete everything');
    expect(device.api.store.users).toEqual([]);
    expect(screen.getByText(/have been deleted/)).toBeOnTheScreen();
  });

  test('shows a failure in the sheet', async () => {
    await openSettings();
    await device.setOnline(false);
    await pressButton('Delete account');
    await pressButton('Delete everything');
    expect(screen.getByRole('alert')).toHaveTextContent(/Can't reach Tallyfive/);
  });
});

test('credits the pose models', async () => {
  await openSettings();
  await pressButton('Privacy and credits');
  expect(screen.getByText(/Google MediaPipe. Apache License 2.0/)).toBeOnTheScreen();
});
