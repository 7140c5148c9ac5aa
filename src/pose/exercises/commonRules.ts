import type { Body } from '../body';
import { createCue } from '../prompts';
import type { EndRule, PostureRule } from './exerciseDefinition';
import {
  getHeightTorsos,
  getHipHeightTorsos,
  getStanceWidthTorsos,
  getThighSpreadDegrees,
  getTorsoTiltDegrees,
} from './measures';

/** A wall push-up or a dip leans up to 30°, and a plank on the hands 60° or more. */
const MAX_UPRIGHT_TILT_DEGREES = 45;

/** A deep squat leans 45°, and more with long thighs or a tilted phone. */
const MAX_STANDING_TILT_DEGREES = 70;

// A lunge seen at 45° has its feet 1.1 torsos and its thighs 75° apart. A wide squat seen at 45°
// can exceed one of these limits, but not both.
const MIN_SPLIT_WIDTH_TORSOS = 0.7;
const MIN_SPLIT_SPREAD_DEGREES = 40;

/** A moderate dip lowers the shoulders by 0.2 torsos, and keypoint jitter is about 0.03. */
const MIN_SHOULDER_DROP_TORSOS = 0.08;

export const goLowerCue = createCue('shallow', 'Go lower');
export const standUpCue = createCue('notReturned', 'Stand all the way up');
export const straightenArmsCue = createCue('notReturned', 'Straighten your arms');
const standTallCue = createCue('posture', 'Stand tall');

export function isTorsoUpright(body: Body): boolean {
  return getTorsoTiltDegrees(body) <= MAX_UPRIGHT_TILT_DEGREES;
}

export function isSplitStance(body: Body): boolean {
  return (
    getStanceWidthTorsos(body) >= MIN_SPLIT_WIDTH_TORSOS &&
    getThighSpreadDegrees(body) >= MIN_SPLIT_SPREAD_DEGREES
  );
}

export const standingTallRule: PostureRule = { isMet: isTorsoUpright, cue: standTallCue };

export const chestUpRule: PostureRule = {
  isMet: (body) => getTorsoTiltDegrees(body) <= MAX_STANDING_TILT_DEGREES,
  cue: createCue('posture', 'Stand with your chest up'),
};

/** Tells bending the knees under the body from lifting a foot. */
export function createHipDropRule(minDropTorsos: number): EndRule {
  return {
    isMet: (body, startBody) =>
      getHipHeightTorsos(startBody) - getHipHeightTorsos(body) >= minDropTorsos,
    cue: goLowerCue,
  };
}

function getShoulderHeightTorsos(body: Body): number {
  return getHeightTorsos(body, body.near.shoulder, body.near.knee);
}

/** Tells lowering the body on the arms from bending the arms in the air. */
export const shoulderDropRule: EndRule = {
  isMet: (body, startBody) =>
    getShoulderHeightTorsos(startBody) - getShoulderHeightTorsos(body) >= MIN_SHOULDER_DROP_TORSOS,
  cue: goLowerCue,
};
