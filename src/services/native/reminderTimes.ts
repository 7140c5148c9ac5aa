import { TZDateMini } from '@date-fns/tz/date/mini';

import { addDays, getLocalDate, type LocalDate } from '@rules/localDate';

import type { Clock } from '../services';

/** iOS keeps at most 64 pending notifications per app. */
const SCHEDULED_DAY_COUNT = 60;

/** iOS rejects a trigger whose time has passed when the request reaches it. */
const MIN_LEAD_TIME_MS = 5000;

function getTimeMsInZone(date: LocalDate, time: string, timeZone: string): number {
  const [year, month, day] = date.split('-').map(Number);
  const [hours, minutes] = time.split(':').map(Number);
  return new TZDateMini(year, month - 1, day, hours, minutes, timeZone).getTime();
}

/** Returns the coming occurrences of `time` ("HH:mm") in the device's zone, except on `skippedDate`. */
export function listReminderTimesMs(clock: Clock, time: string, skippedDate?: LocalDate): number[] {
  if (!/^([01]\d|2[0-3]):[0-5]\d$/.test(time)) {
    throw new Error(`Expected time as "HH:mm", received "${time}".`);
  }
  const nowMs = clock.getTimeMs();
  const timeZone = clock.getTimeZone();
  const today = getLocalDate(nowMs, timeZone);
  return Array.from({ length: SCHEDULED_DAY_COUNT }, (_, dayIndex) => addDays(today, dayIndex))
    .filter((date) => date !== skippedDate)
    .map((date) => getTimeMsInZone(date, time, timeZone))
    .filter((timeMs) => timeMs - nowMs >= MIN_LEAD_TIME_MS);
}
