import type { Prompt } from '../prompts';

/** What the rep counter or the hold timer makes of one frame. */
export interface MovementResult {
  earnedMs: number;
  isRepCompleted: boolean;
  /** Whether the time that follows is effective, if nothing changes. */
  isCounting: boolean;
  /** Why the range of motion is not met now, or null when it is. */
  failure: Prompt | null;
}
