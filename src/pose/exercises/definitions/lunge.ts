import { createCue } from '../../prompts';
import type { Measure, RepDefinition } from '../exerciseDefinition';
import { getKneeDegrees } from '../measures';
import {
  chestUpRule,
  createHipDropRule,
  goLowerCue,
  isSplitStance,
  standUpCue,
} from '../commonRules';

/** A lunge lowers the hips by 0.5 torsos or more, and running on the spot by up to 0.28. */
const MIN_HIP_DROP_TORSOS = 0.3;

/** The mean is the same whichever leg leads, and when the model confuses the two. */
const getMeanKneeDegrees: Measure = ({ near, far }) =>
  (getKneeDegrees(near) + getKneeDegrees(far)) / 2;

export const lunge: RepDefinition = {
  mode: 'reps',
  cameraView: 'side',
  measuredJoints: ['hip', 'knee', 'ankle'],
  supportingJoints: ['shoulder'],
  usesBothLegs: true,
  framesPerSecond: 5,
  posture: [chestUpRule],
  measures: [getMeanKneeDegrees],
  // With the feet kept apart between reps, the knees open to only about 145°.
  startThreshold: 135,
  rangeLimit: 'atMost',
  rangeThreshold: 120,
  endPosition: [
    { isMet: isSplitStance, cue: createCue('posture', 'Take a longer step') },
    createHipDropRule(MIN_HIP_DROP_TORSOS),
  ],
  rangeCue: goLowerCue,
  returnCue: standUpCue,
};
