import { getCalendars } from 'expo-localization';

import type { Clock } from '../services';

let previousTimeZone: string | null = null;

export const clock: Clock = {
  getTimeMs: () => Date.now(),

  getTimeZone() {
    // Hermes can keep the previous zone in Date after the device's zone changes.
    const timeZone = getCalendars()[0].timeZone ?? 'UTC';
    if (timeZone !== previousTimeZone) {
      previousTimeZone = timeZone;
      // On iOS, Hermes rejects some valid names, such as Asia/Kolkata, as a `timeZone` option until
      // a formatter has read that name as the default zone (PlatformIntlApple.mm).
      Intl.DateTimeFormat();
    }
    return timeZone;
  },
};
