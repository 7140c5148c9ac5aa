import { useOwnProgress } from '@/sync/useProgress';
import type { LocalDate } from '@rules/localDate';
import { summarizeProgress } from '@rules/progress';
import { MIN_EFFECTIVE_SECONDS } from '@rules/sessionLimits';

export interface DailyGoal {
  minMinutes: number;
  /** The effective time of the day's earlier sessions. */
  previousSeconds: number;
  /** The effective time at which this session meets the goal, or 0 if the goal is already met. */
  requiredSeconds: number;
}

/** Returns the goal of `localDate`, which defaults to today, or null while progress is unknown. */
export function useDailyGoal(localDate: LocalDate | undefined): DailyGoal | null {
  const progress = useOwnProgress().data;
  if (progress === undefined) return null;
  const day = summarizeProgress(progress, localDate ?? progress.localDate);
  const missingSeconds = day.todayMinMinutes * 60 - day.todayEffectiveSeconds;
  return {
    minMinutes: day.todayMinMinutes,
    previousSeconds: day.todayEffectiveSeconds,
    // Someone who stops on hearing "goal met" must have a session that can be saved.
    requiredSeconds: missingSeconds > 0 ? Math.max(missingSeconds, MIN_EFFECTIVE_SECONDS) : 0,
  };
}
