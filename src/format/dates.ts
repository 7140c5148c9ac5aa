import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { addDays, type LocalDate } from '@rules/localDate';

const patternsByStyle = {
  /** "Fri" */
  weekday: 'EEE',
  /** "Friday" */
  fullWeekday: 'EEEE',
  /** "22 Jan" */
  short: 'd MMM',
  /** "22 Jan 2027" */
  shortWithYear: 'd MMM yyyy',
  /** "Friday 22 January" */
  withWeekday: 'EEEE d MMMM',
  /** "22 January 2027" */
  withYear: 'd MMMM yyyy',
  /** "January 2027" */
  month: 'MMMM yyyy',
};

export function formatDate(date: LocalDate, style: keyof typeof patternsByStyle): string {
  return format(parseISO(date), patternsByStyle[style]);
}

/** Returns "Today", "Yesterday", "Friday 22 January", or "22 January 2026" for another year. */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  if (date === today) return 'Today';
  if (date === addDays(today, -1)) return 'Yesterday';
  const isSameYear = date.slice(0, 4) === today.slice(0, 4);
  return formatDate(date, isSameYear ? 'withWeekday' : 'withYear');
}

/** Formats the Unix time `timeMs` as "7:42" or "18:05" in `timeZone`. */
export function formatTimeOfDay(timeMs: number, timeZone: string): string {
  return new Intl.DateTimeFormat('en-GB', { timeZone, hour: '2-digit', minute: '2-digit' })
    .format(timeMs)
    .replace(/^0(?=\d)/, '');
}
