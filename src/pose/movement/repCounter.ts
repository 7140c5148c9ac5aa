import { hasAnyCheckFailedFor, type Observation } from '../checks/observation';
import type { RepDefinition } from '../exercises/exerciseDefinition';
import { prompts } from '../prompts';
import type { MovementResult } from './movement';

/** Time counts from a completed rep until this long after the last one. */
const REP_CREDIT_MS = 4000;

/** A shorter failure is a tracking glitch: nobody leaves the frame and returns so quickly. */
const GLITCH_TOLERANCE_MS = 400;

export interface RepCounter {
  stage: 'waiting' | 'started' | 'rangeReached';
  /** What is left of the last rep's `REP_CREDIT_MS`. */
  remainingCreditMs: number;
}

export const initialRepCounter: RepCounter = { stage: 'waiting', remainingCreditMs: 0 };

export function countReps(
  definition: RepDefinition,
  counter: RepCounter,
  observation: Observation,
): MovementResult & { counter: RepCounter } {
  const { startThreshold, rangeThreshold } = definition;
  let { stage } = counter;
  if (observation.body !== null) {
    const degrees = definition.measureDegrees(observation.body);
    const depth = (degrees - startThreshold) / (rangeThreshold - startThreshold);
    if (depth <= 0) stage = 'started';
    if (depth >= 1 && stage === 'started') stage = 'rangeReached';
  } else if (hasAnyCheckFailedFor(observation, GLITCH_TOLERANCE_MS)) {
    stage = 'waiting';
  }
  const isRepCompleted = counter.stage === 'rangeReached' && stage === 'started';
  const inRangeMs = Math.min(counter.remainingCreditMs, observation.elapsedMs);
  const remainingCreditMs = isRepCompleted ? REP_CREDIT_MS : counter.remainingCreditMs - inRangeMs;
  return {
    counter: { stage, remainingCreditMs },
    inRangeMs,
    isRepCompleted,
    failure: remainingCreditMs > 0 ? null : prompts.notMoving,
  };
}
