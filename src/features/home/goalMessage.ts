import { formatCount, formatNumber } from '@/format/numbers';
import { toWholeMinutes } from '@rules/days';
import { pointsByReason } from '@rules/points';
import type { ProgressSummary } from '@rules/progress';
import { MIN_EFFECTIVE_SECONDS } from '@rules/sessionLimits';

export type TodayProgress = ProgressSummary & { bestStreak: number };

/** Returns the line under the ring, which names the next thing to gain today. */
export function getGoalMessage(progress: TodayProgress): string {
  const { bestStreak, currentStreak, status, todayEffectiveSeconds, todayMinMinutes } = progress;
  if (status === 'goalMet') return `Goal met, +${pointsByReason.goalDay} points earned`;
  if (status === 'trained') {
    const remainingMinutes = todayMinMinutes - toWholeMinutes(todayEffectiveSeconds);
    return `${formatCount(remainingMinutes, 'more minute')} for +${pointsByReason.goalDay} points`;
  }
  if (currentStreak > 0)
    return `Train today to keep your ${formatNumber(currentStreak)}-day streak`;
  if (bestStreak > 0) return 'Welcome back. A new streak starts today';
  return `Just ${MIN_EFFECTIVE_SECONDS} seconds starts your streak`;
}
