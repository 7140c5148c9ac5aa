import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createReminders } from './reminders';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  getPermissionsAsync: async () => mockSystem.permission,
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: async (id) => mockSystem.channelIds.add(id),
  cancelAllScheduledNotificationsAsync: async () => mockSystem.triggers.splice(0),
  async scheduleNotificationAsync({ trigger }) {
    if (mockSystem.triggers.length === mockSystem.capacity) throw new Error('Limit reached.');
    mockSystem.triggers.push(trigger);
  },
}));

const IOS_PENDING_LIMIT = 64;
const granted = { status: 'granted', granted: true, canAskAgain: true };
const undetermined = { status: 'undetermined', granted: false, canAskAgain: true };
const blocked = { status: 'denied', granted: false, canAskAgain: false };

const clock = {
  getTimeMs: () => Date.parse('2027-01-12T07:00Z'),
  getTimeZone: () => 'Europe/London',
};

let mockSystem;

beforeEach(() => {
  jest.mocked(Notifications.requestPermissionsAsync).mockReset();
  mockSystem = { permission: granted, channelIds: new Set(), triggers: [], capacity: Infinity };
});

function listPendingTimes() {
  return mockSystem.triggers.map(({ date }) => new Date(date).toISOString().slice(0, 16)).sort();
}

test('a reminder at 18:00 and a check-in at 07:00 give none today and one tomorrow', async () => {
  const reminders = createReminders(clock);
  await reminders.schedule('18:00');

  await reminders.schedule('18:00', '2027-01-12');

  expect(listPendingTimes().slice(0, 2)).toEqual(['2027-01-13T18:00', '2027-01-14T18:00']);
});

test('six relaunches leave one reminder a day', async () => {
  for (let launchIndex = 0; launchIndex < 6; launchIndex += 1) {
    await createReminders(clock).schedule('18:00');
  }

  expect(listPendingTimes().slice(0, 2)).toEqual(['2027-01-12T18:00', '2027-01-13T18:00']);
});

test("stays within iOS's limit of pending notifications", async () => {
  mockSystem.capacity = IOS_PENDING_LIMIT;

  await expect(createReminders(clock).schedule('18:00')).resolves.toBeUndefined();
});

test('of two overlapping calls, the later one decides', async () => {
  const reminders = createReminders(clock);

  await Promise.all([reminders.schedule('18:00'), reminders.schedule('19:30')]);

  expect(listPendingTimes().slice(0, 2)).toEqual(['2027-01-12T19:30', '2027-01-13T19:30']);
});

test('cancelling during scheduling leaves no reminder', async () => {
  const reminders = createReminders(clock);

  await Promise.all([reminders.schedule('18:00'), reminders.cancel()]);

  expect(listPendingTimes()).toEqual([]);
});

test('a failure halfway leaves no reminder', async () => {
  mockSystem.capacity = 5;

  await expect(createReminders(clock).schedule('18:00')).rejects.toThrow('Limit reached.');

  expect(listPendingTimes()).toEqual([]);
});

test('a failure does not block the next call', async () => {
  const reminders = createReminders(clock);

  await Promise.allSettled([reminders.schedule('invalid'), reminders.schedule('18:00')]);

  expect(listPendingTimes()[0]).toBe('2027-01-12T18:00');
});

test('rejects scheduling without the permission', async () => {
  mockSystem.permission = blocked;

  await expect(createReminders(clock).schedule('18:00')).rejects.toThrow('received "denied"');
});

test("creates the notifications' channel on Android only", async () => {
  await createReminders(clock).schedule('18:00');

  expect(mockSystem.channelIds.has(mockSystem.triggers[0].channelId)).toBe(
    Platform.OS === 'android',
  );
});

test('asks for the permission once Android has a channel to ask about', async () => {
  mockSystem.permission = undetermined;
  jest
    .mocked(Notifications.requestPermissionsAsync)
    .mockImplementation(async () =>
      Platform.OS === 'android' && mockSystem.channelIds.size === 0 ? undetermined : granted,
    );

  expect(await createReminders(clock).requestPermission()).toBe(true);
});

test.each([granted, blocked])(
  'does not ask again when the permission is $status',
  async (permission) => {
    mockSystem.permission = permission;

    expect(await createReminders(clock).requestPermission()).toBe(permission.granted);
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  },
);
