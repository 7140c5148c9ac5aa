import type { Body } from '../body';
import type { Observation } from '../checks/observation';
import type { HoldDefinition } from '../exercises/exerciseDefinition';
import { type Prompt, prompts } from '../prompts';
import type { MovementResult } from './movement';

/**
 * A push-up passes through a plank, and a squat through a wall sit, for up to 1.5 s. A position
 * becomes a hold once it has lasted this long, and is then credited from its beginning.
 */
const MIN_HOLD_MS = 2000;

/** One misjudged frame. The bottom of a quick push-up lasts longer, and must end the hold. */
const MAX_GLITCH_MS = 450;

export interface HoldTimer {
  /** How long the position has been held, across glitches. */
  heldMs: number;
  /** How long it has been broken, or null while it is held. */
  breakMs: number | null;
}

export const initialHoldTimer: HoldTimer = { heldMs: 0, breakMs: null };

function findHoldFailure(definition: HoldDefinition, body: Body | null): Prompt | null {
  if (body === null) return prompts.notInPosition;
  const unmetRule = definition.posture.find((rule) => !rule.isMet(body));
  if (unmetRule) return unmetRule.cue;
  const excessDegrees = definition.measure(body) - definition.rangeThreshold;
  const isInRange = definition.rangeLimit === 'atLeast' ? excessDegrees >= 0 : excessDegrees <= 0;
  return isInRange ? null : definition.rangeCue;
}

function getCreditedMs(heldMs: number): number {
  return heldMs >= MIN_HOLD_MS ? heldMs : 0;
}

/** Adds the interval since the previous frame when the position is held at both of its ends. */
export function timeHold(
  definition: HoldDefinition,
  timer: HoldTimer,
  { body, elapsedMs, observedMs }: Observation,
): MovementResult & { timer: HoldTimer } {
  const failure = findHoldFailure(definition, body);
  if (failure) {
    const breakMs = (timer.breakMs ?? 0) + elapsedMs;
    return {
      timer: { heldMs: breakMs <= MAX_GLITCH_MS ? timer.heldMs : 0, breakMs },
      earnedMs: 0,
      isRepCompleted: false,
      isCounting: false,
      failure,
    };
  }
  const heldMs = timer.heldMs + (timer.breakMs === null ? observedMs : 0);
  return {
    timer: { heldMs, breakMs: null },
    earnedMs: getCreditedMs(heldMs) - getCreditedMs(timer.heldMs),
    isRepCompleted: false,
    isCounting: heldMs >= MIN_HOLD_MS,
    failure,
  };
}
