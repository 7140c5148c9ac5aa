import type { Body } from '../../body';
import { createCue } from '../../prompts';
import type { RepDefinition } from '../exerciseDefinition';
import { getHeightTorsos, getHipDegrees, getHipHeightTorsos } from '../measures';
import { standingTallRule } from '../sharedRules';

/** A thigh raised to the range threshold lifts its foot by at least 0.35 torsos. */
const MIN_FOOT_LIFT_TORSOS = 0.25;

/** The hips are about 1.6 torsos high on a straight leg, and 1.1 in a squat or a lunge. */
const MIN_HIP_HEIGHT_FRACTION = 0.8;

const kneesHigherCue = createCue('shallow', 'Lift your knees higher');

function isOnOneLeg(body: Body, startBody: Body): boolean {
  return (
    Math.abs(getHeightTorsos(body, body.near.ankle, body.far.ankle)) >= MIN_FOOT_LIFT_TORSOS &&
    getHipHeightTorsos(body) >= MIN_HIP_HEIGHT_FRACTION * getHipHeightTorsos(startBody)
  );
}

export const highKnees: RepDefinition = {
  mode: 'reps',
  cameraView: 'side',
  measuredJoints: ['shoulder', 'hip', 'knee'],
  supportingJoints: ['ankle'],
  usesBothLegs: true,
  framesPerSecond: 10,
  posture: [standingTallRule],
  measures: [({ left }) => getHipDegrees(left), ({ right }) => getHipDegrees(right)],
  startThreshold: 145,
  rangeThreshold: 125,
  endPosition: [{ isMet: isOnOneLeg, cue: kneesHigherCue }],
  rangeCue: kneesHigherCue,
  returnCue: createCue('notReturned', 'Switch legs'),
};
