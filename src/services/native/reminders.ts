import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Clock, Reminders } from '../services';
import { listReminderTimesMs } from './reminderTimes';

const CHANNEL_ID = 'daily-reminder';

const content = {
  title: 'Time to train',
  body: 'A few minutes is all it takes to add today to your tally.',
  sound: true,
};

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Daily reminder',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function requestPermission(): Promise<boolean> {
  // Android 13 shows the permission dialog only once a channel exists.
  await createAndroidChannel();
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted || !canAskAgain) return granted;
  const response = await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
  });
  return response.granted;
}

async function replaceNotifications(timesMs: number[]): Promise<void> {
  // Android accepts notifications without the permission, and then never shows them.
  const { granted, status } = await Notifications.getPermissionsAsync();
  if (!granted)
    throw new Error(`Expected notification permission "granted", received "${status}".`);

  await createAndroidChannel();
  await Notifications.cancelAllScheduledNotificationsAsync();
  try {
    for (const timeMs of timesMs) {
      await Notifications.scheduleNotificationAsync({
        content,
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: timeMs,
          channelId: CHANNEL_ID,
        },
      });
    }
  } catch (error) {
    // The caller shows the reminder as off, so no part of the schedule may remain.
    await Notifications.cancelAllScheduledNotificationsAsync();
    throw error;
  }
}

/** Schedules dated notifications, because a daily trigger cannot omit a day. */
export function createReminders(clock: Clock): Reminders {
  let lastOperation = Promise.resolve();

  /** Runs `operation` after all earlier ones. Interleaved, two would leave two reminders a day. */
  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  }

  return {
    requestPermission,
    schedule: (time, skippedDate) =>
      enqueueOperation(() => replaceNotifications(listReminderTimesMs(clock, time, skippedDate))),
    cancel: () => enqueueOperation(() => Notifications.cancelAllScheduledNotificationsAsync()),
  };
}
