import type { Body } from '../../body';
import { getTiltDegrees } from '../../geometry';
import { createCue } from '../../prompts';
import type { RepDefinition } from '../exerciseDefinition';
import { getElbowDegrees } from '../measures';
import { goLowerCue, isTorsoUpright, shoulderDropRule, straightenArmsCue } from '../sharedRules';

/** Straight legs slope 45° from vertical at the top of a dip, and standing ones under 20°. */
const MIN_THIGH_TILT_DEGREES = 30;

/** Returns whether the legs are in front of the hips, and the hands behind and below. */
function isSupportedFromBehind({ near: { elbow, wrist, hip, knee } }: Body): boolean {
  const areHandsBehind = Math.sign(wrist.x - hip.x) !== Math.sign(knee.x - hip.x);
  return areHandsBehind && wrist.y > elbow.y && getTiltDegrees(knee, hip) >= MIN_THIGH_TILT_DEGREES;
}

export const chairDip: RepDefinition = {
  mode: 'reps',
  cameraView: 'side',
  measuredJoints: ['shoulder', 'elbow', 'wrist'],
  supportingJoints: ['hip', 'knee', 'ankle'],
  framesPerSecond: 6,
  posture: [
    {
      isMet: (body) => isTorsoUpright(body) && isSupportedFromBehind(body),
      cue: createCue('posture', 'Hands on the chair behind you'),
    },
  ],
  measures: [({ near }) => getElbowDegrees(near)],
  startThreshold: 150,
  // Elbows that flare towards the camera look straighter: a moderate dip reads about 135°.
  rangeThreshold: 140,
  endPosition: [shoulderDropRule],
  rangeCue: goLowerCue,
  returnCue: straightenArmsCue,
};
