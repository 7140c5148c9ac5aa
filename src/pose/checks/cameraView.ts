import type { Body } from '../body';
import type { CameraView } from '../exercises/exerciseDefinition';
import { toTorsoLengths } from '../exercises/measures';
import { isTorsoUpright } from '../exercises/commonRules';
import { getDistance } from '../geometry';
import { type Prompt, prompts } from '../prompts';

// The width ratio is under 0.2 from the side, 0.3 to 0.55 at 45° and over 0.6 from the front. The
// accepted ranges overlap so that 45° passes as either view.
const FRONT_WIDTH_RATIO = 0.68;
const MAX_SIDE_WIDTH_RATIO = 0.58;
const MIN_FRONT_WIDTH_RATIO = 0.25;

/** A foreshortened torso gives ratios up to 30, and one such frame would dominate the average. */
const MAX_WIDTH_RATIO = 1;

/** The ratio swings within a rep, so it is averaged over about the length of one. */
const MAX_WINDOW_MS = 800;

/** A moving average of shoulder width ÷ torso length. */
export interface ViewEstimate {
  widthRatio: number;
  /** The time that the average covers. While it is short, new frames weigh more. */
  windowMs: number;
}

function getWidthRatio(body: Body): number {
  const ratio = toTorsoLengths(body, getDistance(body.near.shoulder, body.far.shoulder));
  if (isTorsoUpright(body)) return Math.min(ratio, MAX_WIDTH_RATIO);
  // Turning also shortens a lying torso, so its ratio follows the tangent of the angle instead of
  // the sine. This converts it to the ratio of an upright body at the same angle.
  return FRONT_WIDTH_RATIO * Math.sin(Math.atan(ratio / FRONT_WIDTH_RATIO));
}

export function updateViewEstimate(
  previous: ViewEstimate | null,
  body: Body,
  elapsedMs: number,
): ViewEstimate {
  const widthRatio = getWidthRatio(body);
  if (previous === null) return { widthRatio, windowMs: 0 };
  if (elapsedMs === 0) return previous;

  const windowMs = Math.min(previous.windowMs + elapsedMs, MAX_WINDOW_MS);
  const weight = elapsedMs / (windowMs + elapsedMs);
  return { widthRatio: weight * widthRatio + (1 - weight) * previous.widthRatio, windowMs };
}

/** Returns the prompt to turn when `widthRatio` does not match `cameraView`, or null. */
export function findViewFailure(cameraView: CameraView, widthRatio: number): Prompt | null {
  if (cameraView === 'side') return widthRatio <= MAX_SIDE_WIDTH_RATIO ? null : prompts.notSideView;
  return widthRatio >= MIN_FRONT_WIDTH_RATIO ? null : prompts.notFrontView;
}
