import type { Body } from '../body';
import type { Observation } from '../checks/observation';
import type { HoldDefinition } from '../exercises/exerciseDefinition';
import { type Prompt, prompts } from '../prompts';
import type { MovementResult } from './movement';

function findHoldFailure(definition: HoldDefinition, body: Body | null): Prompt | null {
  if (body === null) return prompts.notInPosition;
  const unmetRule = definition.posture.find((rule) => !rule.isMet(body));
  if (unmetRule) return unmetRule.cue;
  const excessDegrees = definition.measure(body) - definition.rangeThreshold;
  const isInRange = definition.rangeLimit === 'atLeast' ? excessDegrees >= 0 : excessDegrees <= 0;
  return isInRange ? null : definition.rangeCue;
}

/** Credits the interval since the previous frame when the position is held at both of its ends. */
export function timeHold(
  definition: HoldDefinition,
  wasHeld: boolean,
  observation: Observation,
): MovementResult {
  const failure = findHoldFailure(definition, observation.body);
  const inRangeMs = wasHeld && failure === null ? observation.elapsedMs : 0;
  return { inRangeMs, isRepCompleted: false, failure };
}
