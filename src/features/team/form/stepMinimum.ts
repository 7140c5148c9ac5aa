import { parseDailyMinMinutes } from '@rules/input';
import { dailyMinMinutesRange } from '@rules/minimum';

/** Divides both ends of `dailyMinMinutesRange`. */
const STEP_MINUTES = 5;

/** Returns the next multiple of the step from the typed `text`, within the allowed range. */
export function stepMinimum(text: string, direction: 'down' | 'up'): number {
  const { min, max } = dailyMinMinutesRange;
  const minutes = parseDailyMinMinutes(text);
  if (!minutes.isValid) return minutes.issue === 'tooLarge' ? max : min;
  const stepCount = minutes.value / STEP_MINUTES;
  return direction === 'up'
    ? Math.min(max, (Math.floor(stepCount) + 1) * STEP_MINUTES)
    : Math.max(min, (Math.ceil(stepCount) - 1) * STEP_MINUTES);
}
