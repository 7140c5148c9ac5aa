import type { Body } from '../../body';
import { getTiltDegrees } from '../../geometry';
import { createCue } from '../../prompts';
import type { RepDefinition } from '../exerciseDefinition';
import { getNearElbowDegrees, getHandSetbackTorsos } from '../measures';
import { goLowerCue, isTorsoUpright, shoulderDropRule, straightenArmsCue } from '../commonRules';

/** Straight legs slope 45° from vertical at the top of a dip, and standing ones under 15°. */
const MIN_THIGH_TILT_DEGREES = 25;

/** Returns whether the legs are in front of the hips, and the hands behind and below. */
function isSupportedFromBehind(body: Body): boolean {
  const { near, far } = body;
  const areLegsForward = [near, far].every(
    ({ hip, knee }) => getTiltDegrees(knee, hip) >= MIN_THIGH_TILT_DEGREES,
  );
  return areLegsForward && getHandSetbackTorsos(body) > 0 && near.wrist.y > near.elbow.y;
}

export const chairDip: RepDefinition = {
  mode: 'reps',
  cameraView: 'side',
  measuredJoints: ['shoulder', 'elbow', 'wrist'],
  supportingJoints: ['hip', 'knee', 'ankle'],
  framesPerSecond: 5,
  posture: [
    {
      isMet: (body) => isTorsoUpright(body) && isSupportedFromBehind(body),
      cue: createCue('posture', 'Hands on the chair behind you'),
    },
  ],
  measures: [getNearElbowDegrees],
  // Quick dips turn without locking the elbows. At this angle the shoulders are 4 cm from the top.
  startThreshold: 135,
  rangeLimit: 'atMost',
  // Elbows that flare towards the camera look straighter: a moderate dip reads up to 142°.
  rangeThreshold: 145,
  endPosition: [shoulderDropRule],
  rangeCue: goLowerCue,
  returnCue: straightenArmsCue,
};
