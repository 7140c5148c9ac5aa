import { createCue } from '../../prompts';
import type { Measure, RepDefinition } from '../exerciseDefinition';
import { averageVisibleSides, getHipDegrees, getKneeDegrees } from '../measures';
import {
  chestUpRule,
  createHipDropRule,
  goLowerCue,
  isSplitStance,
  standUpCue,
} from '../commonRules';

/** Sitting down on a high seat, seen obliquely, lowers the hips by as little as 0.2 torsos. */
const MIN_HIP_DROP_TORSOS = 0.08;

/** A squat folds the hips to 120° or less. Only pushing the knees forward leaves 140°. */
const MAX_END_HIP_DEGREES = 130;

/** Seen obliquely, the near thigh is foreshortened, and the far leg is visible to correct it. */
const getVisibleKneeDegrees: Measure = (body) => averageVisibleSides(body, getKneeDegrees, 'knee');

export const squat: RepDefinition = {
  mode: 'reps',
  cameraView: 'side',
  measuredJoints: ['hip', 'knee', 'ankle'],
  supportingJoints: ['shoulder'],
  framesPerSecond: 5,
  posture: [chestUpRule],
  measures: [getVisibleKneeDegrees],
  startThreshold: 140,
  rangeLimit: 'atMost',
  rangeThreshold: 110,
  endPosition: [
    createHipDropRule(MIN_HIP_DROP_TORSOS),
    { isMet: (body) => !isSplitStance(body), cue: createCue('posture', 'Feet side by side') },
    {
      isMet: ({ near, far }) =>
        Math.max(getHipDegrees(near), getHipDegrees(far)) <= MAX_END_HIP_DEGREES,
      cue: goLowerCue,
    },
  ],
  rangeCue: goLowerCue,
  returnCue: standUpCue,
};
