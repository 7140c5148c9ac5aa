import { createCue } from '../../prompts';
import type { Measure, RepDefinition } from '../exerciseDefinition';
import { getKneeDegrees } from '../measures';
import { chestUpRule, goLowerCue, hipDropRule, isSplitStance, standUpCue } from '../sharedRules';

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
  startThreshold: 145,
  rangeThreshold: 120,
  endPosition: [
    { isMet: isSplitStance, cue: createCue('posture', 'Take a longer step') },
    hipDropRule,
  ],
  rangeCue: goLowerCue,
  returnCue: standUpCue,
};
