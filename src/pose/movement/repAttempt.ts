import type { Body } from '../body';
import type { Measure, RepDefinition } from '../exercises/exerciseDefinition';
import type { Prompt } from '../prompts';

/** A smaller swing from the user's own start position is jitter or fidgeting, not an attempt. */
const MIN_TRAVEL_DEGREES = 20;

/** Both thresholds can lie near one end of a user's range, so the way back is also relative. */
const MIN_RETURN_FRACTION = 0.5;

/** One movement out of the start position and back. */
export interface RepAttempt {
  /** The body at the outermost point of the start position. */
  startBody: Body;
  /** The furthest the measure has moved from there towards `rangeThreshold`. */
  maxTravelDegrees: number;
  isRangeReached: boolean;
}

export interface AttemptStep {
  /** Null until the start position is seen. */
  attempt: RepAttempt | null;
  isRepCompleted: boolean;
  /** What the attempt still lacks, or null while none is under way. */
  cue: Prompt | null;
}

export function advanceAttempt(
  definition: RepDefinition,
  measure: Measure,
  attempt: RepAttempt | null,
  body: Body,
): AttemptStep {
  const { startThreshold, rangeThreshold } = definition;
  const direction = Math.sign(rangeThreshold - startThreshold);
  const degrees = measure(body);
  const isAtStart = direction * (degrees - startThreshold) <= 0;
  const newAttempt = { startBody: body, maxTravelDegrees: 0, isRangeReached: false };
  if (attempt === null) {
    return { attempt: isAtStart ? newAttempt : null, isRepCompleted: false, cue: null };
  }

  const { startBody } = attempt;
  const travelDegrees = direction * (degrees - measure(startBody));
  const maxTravelDegrees = Math.max(attempt.maxTravelDegrees, travelDegrees);
  const isUnderWay = maxTravelDegrees >= MIN_TRAVEL_DEGREES;
  const hasReturned =
    isUnderWay && isAtStart && travelDegrees <= (1 - MIN_RETURN_FRACTION) * maxTravelDegrees;
  if (hasReturned || travelDegrees <= 0) {
    return { attempt: newAttempt, isRepCompleted: attempt.isRangeReached, cue: null };
  }
  if (!isUnderWay) return { attempt, isRepCompleted: false, cue: null };

  const isPastThreshold = direction * (degrees - rangeThreshold) > 0;
  const unmetCue = isPastThreshold
    ? definition.endPosition.find((rule) => !rule.isMet(body, startBody))?.cue
    : definition.rangeCue;
  const cue = attempt.isRangeReached ? undefined : unmetCue;
  return {
    attempt: { startBody, maxTravelDegrees, isRangeReached: cue === undefined },
    isRepCompleted: false,
    cue: cue ?? definition.returnCue,
  };
}
