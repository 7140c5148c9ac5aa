import type { Reminders } from '@/services/services';

import { logDeviceCall } from './deviceLog';
import { useDeviceSettings } from './deviceSettings';

/** Records each call in the device log. */
export const fakeReminders: Reminders = {
  async requestPermission() {
    return !useDeviceSettings.getState().areNotificationsDenied;
  },
  async schedule(time, skippedDate) {
    if (useDeviceSettings.getState().areNotificationsDenied) {
      throw new Error(`Cannot schedule time=${time}: notifications are denied.`);
    }
    logDeviceCall(`Reminders: daily at ${time}${skippedDate ? `, except ${skippedDate}` : ''}`);
  },
  async cancel() {
    logDeviceCall('Reminders: cancelled');
  },
};
