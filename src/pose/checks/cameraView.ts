import type { Body } from '../body';
import type { CameraView } from '../exercises/exerciseDefinition';
import { toTorsoLengths } from '../exercises/measures';
import { getDistance } from '../geometry';
import { type Prompt, prompts } from '../prompts';

// The width ratio is under 0.2 from the side, 0.3 to 0.55 at 45° and over 0.6 from the front. The
// accepted ranges overlap so that 45° passes as either view.
const MAX_SIDE_WIDTH_RATIO = 0.58;
const MIN_FRONT_WIDTH_RATIO = 0.25;

/** A foreshortened torso gives ratios up to 30, and one such frame would dominate the average. */
const MAX_WIDTH_RATIO = 1;

/** The ratio swings within a rep, so it is averaged over about the length of one. */
const SMOOTHING_TIME_CONSTANT_MS = 700;

/** Returns the moving average of shoulder width ÷ torso length, updated with `body`. */
export function updateWidthRatio(
  previousRatio: number | null,
  body: Body,
  elapsedMs: number,
): number {
  const widthPixels = getDistance(body.near.shoulder, body.far.shoulder);
  const ratio = Math.min(toTorsoLengths(body, widthPixels), MAX_WIDTH_RATIO);
  if (previousRatio === null) return ratio;
  return ratio + (previousRatio - ratio) * Math.exp(-elapsedMs / SMOOTHING_TIME_CONSTANT_MS);
}

/** Returns the prompt to turn when `widthRatio` does not match `cameraView`, or null. */
export function findViewFailure(cameraView: CameraView, widthRatio: number): Prompt | null {
  if (cameraView === 'side') return widthRatio <= MAX_SIDE_WIDTH_RATIO ? null : prompts.notSideView;
  return widthRatio >= MIN_FRONT_WIDTH_RATIO ? null : prompts.notFrontView;
}
