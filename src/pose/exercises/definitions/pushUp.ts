import { createCue } from '../../prompts';
import type { RepDefinition } from '../exerciseDefinition';
import { getNearElbowDegrees, getHipDegrees, getTorsoTiltDegrees } from '../measures';
import { goLowerCue, shoulderDropRule, straightenArmsCue } from '../commonRules';

/** The top of a knee push-up leans 55°, or 45° seen obliquely. A wall push-up leans up to 30°. */
const MIN_TORSO_TILT_DEGREES = 35;

/** On all fours the hips are near 90°. The line ends at the knees, so knee push-ups pass. */
const MIN_HIP_DEGREES = 125;

export const pushUp: RepDefinition = {
  mode: 'reps',
  cameraView: 'side',
  measuredJoints: ['shoulder', 'elbow', 'wrist'],
  supportingJoints: ['hip', 'knee', 'ankle'],
  framesPerSecond: 7,
  posture: [
    {
      isMet: (body) => getTorsoTiltDegrees(body) >= MIN_TORSO_TILT_DEGREES,
      cue: createCue('posture', 'Get down on your hands'),
    },
    {
      isMet: ({ near }) => getHipDegrees(near) >= MIN_HIP_DEGREES,
      cue: createCue('posture', 'Keep your body straight'),
    },
  ],
  measures: [getNearElbowDegrees],
  // Quick push-ups turn at about 150° without locking the elbows.
  startThreshold: 130,
  rangeLimit: 'atMost',
  rangeThreshold: 110,
  endPosition: [shoulderDropRule],
  rangeCue: goLowerCue,
  returnCue: straightenArmsCue,
};
