import type { Progress } from '@/api/types';
import { formatGoalRemainder } from '@/format/goals';
import { pointsByReason } from '@rules/points';
import { MIN_EFFECTIVE_SECONDS } from '@rules/sessionLimits';

/** Returns the line under the ring, which names the next thing to gain today. */
export function getGoalMessage(progress: Progress): string {
  const { bestStreak, currentStreak, status, todayEffectiveSeconds, todayMinMinutes } = progress;
  if (status === 'goalMet') return `Goal met, +${pointsByReason.goalDay} points earned`;
  if (status === 'trained') {
    const remainder = formatGoalRemainder(todayEffectiveSeconds, todayMinMinutes);
    return `${remainder} for +${pointsByReason.goalDay} points`;
  }
  if (currentStreak > 0) return `Keep your ${currentStreak}-day streak going`;
  if (bestStreak > 0) return 'A new streak starts today';
  return `Just ${MIN_EFFECTIVE_SECONDS} seconds starts your streak`;
}
