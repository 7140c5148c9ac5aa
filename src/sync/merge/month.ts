import { createDailyProgress, type DailyProgress } from '@rules/days';
import { addDays, type LocalDate } from '@rules/localDate';
import { getMinMinutes } from '@rules/minimum';

import type { DateRange } from '@/api/createApi';
import type { Progress } from '@/api/types';

import { excludeKnownIds, sortBy } from '../lists';
import type { LocalSession } from '../localSession';

/** A calendar month as "YYYY-MM". */
export type Month = string;

/** Both lists run oldest first. */
export interface MonthHistory {
  dailyRecords: DailyProgress[];
  sessions: LocalSession[];
}

export function getMonth(date: LocalDate): Month {
  return date.slice(0, 'YYYY-MM'.length);
}

export function getMonthRange(month: Month): DateRange {
  const startDate = `${month}-01`;
  const nextMonth = getMonth(addDays(startDate, 31));
  return { startDate, endDate: addDays(`${nextMonth}-01`, -1) };
}

/**
 * Returns an empty history if `progress` shows that the server has no session in `month`. A month
 * that begins while the phone is offline is therefore known without having been fetched.
 */
export function inferMonthHistory(
  month: Month,
  progress: Progress | undefined,
): MonthHistory | undefined {
  const isKnownEmpty =
    progress !== undefined &&
    progress.startDate <= getMonthRange(month).startDate &&
    progress.dailyRecords.every(({ localDate }) => getMonth(localDate) !== month);
  return isKnownEmpty ? { dailyRecords: [], sessions: [] } : undefined;
}

/** Adds the `localSessions` of `month` that `history` lacks. A failed session counts for nothing. */
export function mergeMonth(
  month: Month,
  history: MonthHistory,
  localSessions: readonly LocalSession[],
  progress: Progress | undefined,
): MonthHistory {
  const addedSessions = excludeKnownIds(localSessions, history.sessions).filter(
    ({ localDate }) => getMonth(localDate) === month,
  );
  const sessions = sortBy(
    [...history.sessions, ...addedSessions],
    ({ localDate, startedAt }) => localDate + startedAt,
  );

  // Summing the sessions, which have ids, cannot count one twice. Adding to a record could.
  const secondsByDate = new Map<LocalDate, number>();
  for (const { localDate, effectiveSeconds, syncState } of sessions) {
    if (syncState === 'failed') continue;
    secondsByDate.set(localDate, (secondsByDate.get(localDate) ?? 0) + effectiveSeconds);
  }

  const serverRecords = [...(progress?.dailyRecords ?? []), ...history.dailyRecords];
  const dailyRecords = [...secondsByDate].map(([date, effectiveSeconds]) => {
    const minApplied =
      serverRecords.find(({ localDate }) => localDate === date)?.minApplied ??
      getMinMinutes(progress?.minimumSchedule ?? [], date);
    return createDailyProgress(date, effectiveSeconds, minApplied);
  });
  return { dailyRecords, sessions };
}
