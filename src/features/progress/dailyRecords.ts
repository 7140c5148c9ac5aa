import type { Progress } from '@/api/types';
import { getDayStatus, toWholeMinutes, type DailyProgress, type DayStatus } from '@rules/days';
import { listDatesEndingAt, type LocalDate } from '@rules/localDate';

export interface RecentDay {
  localDate: LocalDate;
  status: DayStatus;
  effectiveSeconds: number;
}

export function findDailyRecord(
  dailyRecords: readonly DailyProgress[],
  date: LocalDate,
): DailyProgress | undefined {
  return dailyRecords.find(({ localDate }) => localDate === date);
}

/** Returns the `dayCount` days that end on the user's today, oldest first, rest days included. */
export function listRecentDays(progress: Progress, dayCount: number): RecentDay[] {
  return listDatesEndingAt(progress.localDate, dayCount).map((localDate) => {
    const record = findDailyRecord(progress.dailyRecords, localDate);
    return {
      localDate,
      status: getDayStatus(record),
      effectiveSeconds: record?.effectiveSeconds ?? 0,
    };
  });
}

export function sumMinutes(days: readonly { effectiveSeconds: number }[]): number {
  return toWholeMinutes(days.reduce((sum, { effectiveSeconds }) => sum + effectiveSeconds, 0));
}
