import { countDaysBetween, type LocalDate } from './localDate';

/** A maximal run of consecutive check-in dates. Both ends are inclusive. */
export interface Streak {
  startDate: LocalDate;
  endDate: LocalDate;
}

export interface StreakMerge {
  /** All streaks after the check-in, oldest first. */
  streaks: Streak[];
  /** The streak that contains the check-in. */
  mergedStreak: Streak;
  mergedStreakDays: number;
  /** The length of the longer of the streaks that the check-in joined, or 0. */
  adjacentStreakDays: number;
}

function countStreakDays(streak: Streak | undefined): number {
  return streak ? countDaysBetween(streak.startDate, streak.endDate) + 1 : 0;
}

/** Returns the length of the last of `streaks` if it ends yesterday or later, otherwise 0. */
export function getCurrentStreak(streaks: readonly Streak[], today: LocalDate): number {
  const lastStreak = streaks[streaks.length - 1];
  const isActive = lastStreak !== undefined && countDaysBetween(lastStreak.endDate, today) <= 1;
  return isActive ? countStreakDays(lastStreak) : 0;
}

/** Joins `checkInDate`, which none of `streaks` contains, with the streaks next to it. */
export function mergeCheckIn(streaks: readonly Streak[], checkInDate: LocalDate): StreakMerge {
  const previous = streaks.find(({ endDate }) => countDaysBetween(endDate, checkInDate) === 1);
  const next = streaks.find(({ startDate }) => countDaysBetween(checkInDate, startDate) === 1);
  const mergedStreak = {
    startDate: previous?.startDate ?? checkInDate,
    endDate: next?.endDate ?? checkInDate,
  };
  return {
    streaks: [
      ...streaks.filter(({ endDate }) => endDate < mergedStreak.startDate),
      mergedStreak,
      ...streaks.filter(({ startDate }) => startDate > mergedStreak.endDate),
    ],
    mergedStreak,
    mergedStreakDays: countStreakDays(mergedStreak),
    adjacentStreakDays: Math.max(countStreakDays(previous), countStreakDays(next)),
  };
}

/** Returns whether the merged streak reaches `thresholdDays` and neither of its parts had. */
export function crossesThreshold(merge: StreakMerge, thresholdDays: number): boolean {
  return merge.adjacentStreakDays < thresholdDays && thresholdDays <= merge.mergedStreakDays;
}
