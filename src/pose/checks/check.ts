import type { Prompt } from '../prompts';

/** The result of testing one condition on consecutive frames. */
export interface Check {
  /** Why the condition fails in the latest frame, or null when it passes. */
  failure: Prompt | null;
  /** How long it has passed, or failed, without a break. */
  durationMs: number;
}

export function updateCheck(
  previous: Check | undefined,
  failure: Prompt | null,
  elapsedMs: number,
): Check {
  const isUnchanged = previous !== undefined && (previous.failure === null) === (failure === null);
  return { failure, durationMs: isUnchanged ? previous.durationMs + elapsedMs : 0 };
}

export function hasPassedFor(check: Check, durationMs: number): boolean {
  return check.failure === null && check.durationMs >= durationMs;
}

export function hasFailedFor(check: Check, durationMs: number): boolean {
  return check.failure !== null && check.durationMs >= durationMs;
}
