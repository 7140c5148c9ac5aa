import type { Observation } from '../checks/observation';
import type { RepDefinition } from '../exercises/exerciseDefinition';
import { type Prompt, prompts } from '../prompts';
import { MAX_GLITCH_MS, type MovementResult } from './movement';
import { advanceAttempt, type AttemptStep, type RepAttempt } from './repAttempt';

/** Time counts from a completed rep until this long after the last one. */
const REP_CREDIT_MS = 4000;

/** After this long without an attempt, its cue gives way to "Keep moving". */
const CUE_LIFETIME_MS = 3000;

export interface RepCounter {
  /** The partial rep of each of the definition's `measures`. */
  attempts: readonly (RepAttempt | null)[];
  /** How long a check or the posture has failed. */
  breakMs: number;
  /** What is left of the last rep's `REP_CREDIT_MS`. */
  remainingCreditMs: number;
  /** What the latest attempt lacked. */
  lastCue: { prompt: Prompt; timestampMs: number } | null;
}

export const initialRepCounter: RepCounter = {
  attempts: [],
  breakMs: 0,
  remainingCreditMs: 0,
  lastCue: null,
};

function updateLastCue(
  { lastCue }: RepCounter,
  steps: readonly AttemptStep[],
  timestampMs: number,
): RepCounter['lastCue'] {
  const prompt = steps.find((step) => step.cue)?.cue;
  if (prompt) return { prompt, timestampMs };
  return lastCue && timestampMs - lastCue.timestampMs < CUE_LIFETIME_MS ? lastCue : null;
}

export function countReps(
  definition: RepDefinition,
  counter: RepCounter,
  { body, elapsedMs, observedMs, timestampMs }: Observation,
): MovementResult & { counter: RepCounter } {
  const unmetRule = body && definition.posture.find((rule) => !rule.isMet(body));
  const isInPosture = body !== null && !unmetRule;
  const steps = isInPosture
    ? definition.measures.map((measure, index) =>
        advanceAttempt(definition, measure, counter.attempts[index] ?? null, body),
      )
    : [];
  const breakMs = isInPosture ? 0 : counter.breakMs + elapsedMs;
  const keptAttempts = breakMs <= MAX_GLITCH_MS ? counter.attempts : [];
  const attempts = isInPosture ? steps.map((step) => step.attempt) : keptAttempts;

  const isRepCompleted = steps.some((step) => step.isRepCompleted);
  const remainingCreditMs = isRepCompleted
    ? REP_CREDIT_MS
    : Math.max(0, counter.remainingCreditMs - elapsedMs);
  const lastCue = updateLastCue(counter, steps, timestampMs);
  const cue = unmetRule?.cue ?? lastCue?.prompt ?? prompts.notMoving;
  return {
    counter: { attempts, breakMs, remainingCreditMs, lastCue },
    earnedMs: Math.min(counter.remainingCreditMs, observedMs),
    isRepCompleted,
    isCounting: remainingCreditMs > 0 && body !== null,
    failure: remainingCreditMs > 0 ? null : cue,
  };
}
