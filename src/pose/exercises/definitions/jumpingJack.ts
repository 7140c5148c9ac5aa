import { createCue } from '../../prompts';
import type { Measure, RepDefinition } from '../exerciseDefinition';
import { averageVisibleSides, getShoulderDegrees, getStanceWidthTorsos } from '../measures';
import { standingTallRule } from '../commonRules';

/** A jump widens the stance by 0.8 torsos or more, and a step to the side by 0.4. */
const MIN_STANCE_WIDENING_TORSOS = 0.25;

const getArmRaiseDegrees: Measure = (body) =>
  averageVisibleSides(body, getShoulderDegrees, 'elbow');

export const jumpingJack: RepDefinition = {
  mode: 'reps',
  cameraView: 'front',
  // The wrists are not required, because raised hands often leave the top of the frame.
  measuredJoints: ['shoulder', 'elbow', 'hip', 'ankle'],
  supportingJoints: ['knee'],
  framesPerSecond: 8,
  posture: [standingTallRule],
  measures: [getArmRaiseDegrees],
  startThreshold: 70,
  rangeLimit: 'atLeast',
  rangeThreshold: 105,
  endPosition: [
    {
      isMet: (body, startBody) =>
        getStanceWidthTorsos(body) - getStanceWidthTorsos(startBody) >= MIN_STANCE_WIDENING_TORSOS,
      cue: createCue('shallow', 'Jump your feet wider'),
    },
  ],
  rangeCue: createCue('shallow', 'Raise your arms higher'),
  returnCue: createCue('notReturned', 'Bring your arms down'),
};
