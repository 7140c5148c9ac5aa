import { toWholeMinutes } from '@rules/days';

import { formatCount } from './numbers';

/** Formats a day's time against its goal: "11 of 15 min". */
export function formatGoalProgress(effectiveSeconds: number, goalMinutes: number): string {
  return `${toWholeMinutes(effectiveSeconds)} of ${goalMinutes} min`;
}

/** Formats the time that a day's goal still needs: "4 more minutes". */
export function formatGoalRemainder(effectiveSeconds: number, goalMinutes: number): string {
  return formatCount(goalMinutes - toWholeMinutes(effectiveSeconds), 'more minute');
}
