import { addDays, getLocalDate, type LocalDate } from './localDate';

/** The minimum of a user without a team, and the suggestion for a new team. */
export const DEFAULT_DAILY_MIN_MINUTES = 15;

export const dailyMinMinutesRange = { min: 5, max: 120 };

/** A daily minimum that applies from `startDate` until the next period starts. */
export interface MinimumPeriod {
  startDate: LocalDate;
  minMinutes: number;
}

export interface MinimumChange {
  changedAtMs: number;
  minMinutes: number;
}

/**
 * Converts a team's `changes`, oldest first, to a member's periods. The first value applies from
 * `firstDate`, and each later one from the member's day after it was set.
 */
export function buildMinimumSchedule(
  changes: readonly MinimumChange[],
  firstDate: LocalDate,
  timeZone: string,
): MinimumPeriod[] {
  const periods = changes.map(({ changedAtMs, minMinutes }, index) => {
    const startDate = index === 0 ? firstDate : addDays(getLocalDate(changedAtMs, timeZone), 1);
    return { startDate: startDate > firstDate ? startDate : firstDate, minMinutes };
  });
  return periods.filter((period, index) => period.startDate !== periods[index + 1]?.startDate);
}

/** Returns the minimum on `date`. Before the first period the user counts as solo. */
export function getMinMinutes(schedule: readonly MinimumPeriod[], date: LocalDate): number {
  const period = schedule.filter(({ startDate }) => startDate <= date).pop();
  return period?.minMinutes ?? DEFAULT_DAILY_MIN_MINUTES;
}
