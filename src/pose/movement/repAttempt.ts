import type { Body } from '../body';
import type { Measure, RepDefinition } from '../exercises/exerciseDefinition';
import type { Prompt } from '../prompts';

/** Ten times a joint angle's jitter, measured from the user's own start position. */
const MIN_REP_TRAVEL_DEGREES = 20;

/** A smaller movement is fidgeting, and gets "Keep moving" instead of the exercise's cue. */
const MIN_CUED_TRAVEL_DEGREES = 12;

/** The two thresholds can be close or overlap, so the way back has a minimum of its own. */
const MIN_RETURN_DEGREES = 15;

/** One movement out of the start position and back. */
export interface RepAttempt {
  /** The body at the outermost point of the start position. */
  startBody: Body;
  /** The furthest the measure has moved from there towards `rangeThreshold`. */
  maxTravelDegrees: number;
  /** Why the end position has not been reached, or null once it has. */
  endFailure: Prompt | null;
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
  const { startThreshold, rangeThreshold, rangeLimit } = definition;
  const direction = rangeLimit === 'atLeast' ? 1 : -1;
  const degrees = measure(body);
  const isAtStart = direction * (degrees - startThreshold) <= 0;
  const newAttempt = { startBody: body, maxTravelDegrees: 0, endFailure: definition.rangeCue };
  if (attempt === null) {
    return { attempt: isAtStart ? newAttempt : null, isRepCompleted: false, cue: null };
  }

  const { startBody } = attempt;
  const travelDegrees = direction * (degrees - measure(startBody));
  const maxTravelDegrees = Math.max(attempt.maxTravelDegrees, travelDegrees);
  const hasReturned =
    isAtStart &&
    maxTravelDegrees >= MIN_REP_TRAVEL_DEGREES &&
    maxTravelDegrees - travelDegrees >= MIN_RETURN_DEGREES;
  if (hasReturned || travelDegrees <= 0) {
    return { attempt: newAttempt, isRepCompleted: attempt.endFailure === null, cue: null };
  }

  let { endFailure } = attempt;
  const isPastThreshold = direction * (degrees - rangeThreshold) > 0;
  if (endFailure && isPastThreshold && travelDegrees >= MIN_REP_TRAVEL_DEGREES) {
    endFailure = definition.endPosition.find((rule) => !rule.isMet(body, startBody))?.cue ?? null;
  }
  return {
    attempt: { startBody, maxTravelDegrees, endFailure },
    isRepCompleted: false,
    cue: travelDegrees >= MIN_CUED_TRAVEL_DEGREES ? (endFailure ?? definition.returnCue) : null,
  };
}
