/** A calendar date as "YYYY-MM-DD". Two values compare chronologically with `<` and `>`. */
export type LocalDate = string;

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

// The offsets of all time zones lie in this range.
const MIN_UTC_OFFSET_MS = -12 * HOUR_MS;
const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;

// Constructing a formatter costs far more than using it.
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  // Zone names are case-insensitive, so one key for all spellings bounds the cache.
  const key = timeZone.toLowerCase();
  let formatter = formattersByTimeZone.get(key);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
    formattersByTimeZone.set(key, formatter);
  }
  return formatter;
}

// Arithmetic runs in UTC, which has no daylight saving time and ignores the device's zone.
function getUtcDate(timeMs: number): LocalDate {
  return new Date(timeMs).toISOString().slice(0, 10);
}

/** Returns whether `text` names an IANA time zone. */
export function isTimeZone(text: string): boolean {
  // Only some runtimes accept offsets such as "+05:30", and all must agree on a stored zone.
  if (!/^[A-Za-z][\w/+-]*$/.test(text)) return false;
  try {
    getFormatter(text);
    return true;
  } catch {
    return false;
  }
}

/** Returns the date in `timeZone` at the Unix time `timeMs`. */
export function getLocalDate(timeMs: number, timeZone: string): LocalDate {
  const parts = getFormatter(timeZone).formatToParts(timeMs);
  const getPart = (type: string) => parts.find((part) => part.type === type)?.value;
  return `${getPart('year')}-${getPart('month')}-${getPart('day')}`;
}

/** Returns the earliest and the latest date that any time zone has at the Unix time `timeMs`. */
export function getLocalDateBounds(timeMs: number): { earliest: LocalDate; latest: LocalDate } {
  return {
    earliest: getUtcDate(timeMs + MIN_UTC_OFFSET_MS),
    latest: getUtcDate(timeMs + MAX_UTC_OFFSET_MS),
  };
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return getUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

/** Returns `endDate` minus `startDate`, which is 0 for equal dates. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Returns the `dayCount` consecutive dates that end at `endDate`, oldest first. */
export function listDatesEndingAt(endDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(endDate, index + 1 - dayCount));
}
