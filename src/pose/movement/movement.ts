import type { Prompt } from '../prompts';

/** What the rep counter or the hold timer makes of one frame. */
export interface MovementResult {
  /** The part of the interval since the previous frame in which the range of motion was met. */
  inRangeMs: number;
  isRepCompleted: boolean;
  /** Why the range of motion is not met now, or null when it is. */
  failure: Prompt | null;
}
