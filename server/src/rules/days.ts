import type { LocalDate } from './localDate';

/** One user's result on a date with at least one session. */
export interface DailyProgress {
  localDate: LocalDate;
  effectiveSeconds: number;
  checkedIn: boolean;
  goalMet: boolean;
  /** The minimum in minutes at the first check-in of the date. It never changes. */
  minApplied: number;
}

export const dayStatuses = ['notYet', 'trained', 'goalMet'] as const;

export type DayStatus = (typeof dayStatuses)[number];

/** Rounds down, so that 14:59 never shows as 15 minutes. Sum seconds before calling this. */
export function toWholeMinutes(seconds: number): number {
  return Math.floor(seconds / 60);
}

function isGoalMet(effectiveSeconds: number, minMinutes: number): boolean {
  return toWholeMinutes(effectiveSeconds) >= minMinutes;
}

export function createDailyProgress(
  localDate: LocalDate,
  effectiveSeconds: number,
  minApplied: number,
): DailyProgress {
  const goalMet = isGoalMet(effectiveSeconds, minApplied);
  return { localDate, effectiveSeconds, checkedIn: true, goalMet, minApplied };
}

export function getDayStatus(record: DailyProgress | undefined): DayStatus {
  if (!record) return 'notYet';
  return record.goalMet ? 'goalMet' : 'trained';
}
