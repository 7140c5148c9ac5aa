import type { Body } from '../../body';
import { createCue } from '../../prompts';
import type { Measure, RepDefinition } from '../exerciseDefinition';
import { getHeightTorsos, getHipDegrees, getKneeDegrees, getThighSpreadDegrees } from '../measures';
import { standingTallRule } from '../commonRules';

/** With one knee raised the thighs are 45° or more apart. In a squat they are within 25°. */
const MIN_THIGH_SPREAD_DEGREES = 35;

/** The supporting leg measures 140° or more. A lunge bends both knees further. */
const MIN_SUPPORTING_KNEE_DEGREES = 125;

/** A raised knee lifts its foot by 0.45 torsos or more. A straight-legged lunge lifts neither. */
const MIN_FOOT_LIFT_TORSOS = 0.3;

const kneesHigherCue = createCue('shallow', 'Lift your knees higher');

function isOnOneLeg(body: Body): boolean {
  const { left, right } = body;
  return (
    getThighSpreadDegrees(body) >= MIN_THIGH_SPREAD_DEGREES &&
    Math.max(getKneeDegrees(left), getKneeDegrees(right)) >= MIN_SUPPORTING_KNEE_DEGREES &&
    Math.abs(getHeightTorsos(body, left.ankle, right.ankle)) >= MIN_FOOT_LIFT_TORSOS
  );
}

const getLeftHipDegrees: Measure = ({ left }) => getHipDegrees(left);
const getRightHipDegrees: Measure = ({ right }) => getHipDegrees(right);

export const highKnees: RepDefinition = {
  mode: 'reps',
  cameraView: 'side',
  measuredJoints: ['shoulder', 'hip', 'knee'],
  supportingJoints: ['ankle'],
  usesBothLegs: true,
  framesPerSecond: 12,
  posture: [standingTallRule],
  measures: [getLeftHipDegrees, getRightHipDegrees],
  // The thighs cross at about 138°. Ending a rep there keeps two raises apart even when the model
  // assigns both to the same leg.
  startThreshold: 130,
  rangeLimit: 'atMost',
  rangeThreshold: 125,
  endPosition: [{ isMet: isOnOneLeg, cue: kneesHigherCue }],
  rangeCue: kneesHigherCue,
  returnCue: createCue('notReturned', 'Switch legs'),
};
