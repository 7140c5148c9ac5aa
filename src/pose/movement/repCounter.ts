import type { Body } from '../body';
import type { Observation } from '../checks/observation';
import type { RepDefinition } from '../exercises/exerciseDefinition';
import { type Prompt, prompts } from '../prompts';
import type { MovementResult } from './movement';
import { advanceAttempt, type AttemptStep, type RepAttempt } from './repAttempt';

/** Time counts from a completed rep until this long after the last one. */
const REP_CREDIT_MS = 4000;

/** A shorter break is a tracking glitch: nobody leaves the frame and returns so quickly. */
const MAX_GLITCH_MS = 800;

/** After this long without an attempt, its cue gives way to "Keep moving". */
const CUE_LIFETIME_MS = 3000;

/** Legs cross at up to 450°/s each. When both jump faster, the model has swapped their sides. */
const MAX_CROSSING_DEGREES_PER_SECOND = 600;

export interface RepCounter {
  /** The latest body that advanced the attempts. */
  lastBody: Body | null;
  /** The partial rep of each of the definition's `measures`. */
  attempts: readonly (RepAttempt | null)[];
  /** Time since `lastBody`, during which a check, the posture or the tracking has failed. */
  breakMs: number;
  /** What is left of the last rep's `REP_CREDIT_MS`. */
  remainingCreditMs: number;
  /** What the latest attempt lacked. */
  lastCue: { prompt: Prompt; timestampMs: number } | null;
}

export const initialRepCounter: RepCounter = {
  lastBody: null,
  attempts: [],
  breakMs: 0,
  remainingCreditMs: 0,
  lastCue: null,
};

function areLimbsSwapped(
  { measures }: RepDefinition,
  { lastBody, breakMs }: RepCounter,
  body: Body,
  elapsedMs: number,
): boolean {
  if (measures.length < 2 || lastBody === null) return false;
  const maxChangeDegrees = (MAX_CROSSING_DEGREES_PER_SECOND * (breakMs + elapsedMs)) / 1000;
  return measures.every(
    (measure) => Math.abs(measure(body) - measure(lastBody)) > maxChangeDegrees,
  );
}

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
  const isUsable =
    body !== null && !unmetRule && !areLimbsSwapped(definition, counter, body, elapsedMs);
  const steps = isUsable
    ? definition.measures.map((measure, index) =>
        advanceAttempt(definition, measure, counter.attempts[index] ?? null, body),
      )
    : [];
  const breakMs = isUsable ? 0 : counter.breakMs + elapsedMs;
  const keptAttempts = breakMs <= MAX_GLITCH_MS ? counter.attempts : [];
  const attempts = isUsable ? steps.map((step) => step.attempt) : keptAttempts;

  const isRepCompleted = steps.some((step) => step.isRepCompleted);
  const remainingCreditMs = isRepCompleted
    ? REP_CREDIT_MS
    : Math.max(0, counter.remainingCreditMs - elapsedMs);
  const lastCue = updateLastCue(counter, steps, timestampMs);
  const cue = unmetRule?.cue ?? lastCue?.prompt ?? prompts.notMoving;
  return {
    counter: {
      lastBody: isUsable ? body : counter.lastBody,
      attempts,
      breakMs,
      remainingCreditMs,
      lastCue,
    },
    earnedMs: Math.min(counter.remainingCreditMs, observedMs),
    isRepCompleted,
    isCounting: remainingCreditMs > 0 && body !== null,
    failure: remainingCreditMs > 0 ? null : cue,
  };
}
