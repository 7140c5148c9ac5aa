import type { Body } from '../../body';
import { getHeightAboveLine } from '../../geometry';
import { createCue } from '../../prompts';
import type { RepDefinition } from '../exerciseDefinition';
import { getHeightTorsos, getHipDegrees, getKneeDegrees } from '../measures';
import { isTorsoUpright } from '../commonRules';

/** With the feet planted the knees open to about 100° at the top. */
const MAX_KNEE_DEGREES = 135;

/** A bridge lifts the hips by 0.35 torsos or more. Sliding the heels away lifts nothing. */
const MIN_HIP_RISE_TORSOS = 0.12;

const liftHipsCue = createCue('shallow', 'Lift your hips');

function isLyingWithKneesUp(body: Body): boolean {
  const { near } = body;
  const areKneesUp = getHeightAboveLine(near.knee, near.shoulder, near.ankle) > 0;
  return !isTorsoUpright(body) && areKneesUp && getKneeDegrees(near) <= MAX_KNEE_DEGREES;
}

/** Continues past 180° when the hips rise above the line from shoulder to knee. */
function getHipExtensionDegrees({ near }: Body): number {
  const isArched = getHeightAboveLine(near.hip, near.shoulder, near.knee) > 0;
  return isArched ? 360 - getHipDegrees(near) : getHipDegrees(near);
}

function getHipLiftTorsos(body: Body): number {
  return getHeightTorsos(body, body.near.hip, body.near.shoulder);
}

export const gluteBridge: RepDefinition = {
  mode: 'reps',
  cameraView: 'side',
  measuredJoints: ['shoulder', 'hip', 'knee'],
  supportingJoints: ['ankle', 'elbow'],
  framesPerSecond: 4,
  posture: [
    { isMet: isLyingWithKneesUp, cue: createCue('posture', 'Lie on your back, knees bent') },
  ],
  measures: [getHipExtensionDegrees],
  startThreshold: 152,
  rangeLimit: 'atLeast',
  rangeThreshold: 160,
  endPosition: [
    {
      isMet: (body, startBody) =>
        getHipLiftTorsos(body) - getHipLiftTorsos(startBody) >= MIN_HIP_RISE_TORSOS,
      cue: liftHipsCue,
    },
  ],
  rangeCue: liftHipsCue,
  returnCue: createCue('notReturned', 'Lower your hips'),
};
