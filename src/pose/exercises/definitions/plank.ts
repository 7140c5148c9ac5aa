import type { Body } from '../../body';
import { getAngleDegrees, getHeightAboveLine, getTiltDegrees } from '../../geometry';
import { createCue } from '../../prompts';
import type { HoldDefinition } from '../exerciseDefinition';
import { getKneeDegrees, toTorsoLengths } from '../measures';
import { isTorsoUpright } from '../commonRules';

/** On forearms or hands the upper arm is within 30° of vertical. Lying down it is horizontal. */
const MAX_UPPER_ARM_TILT_DEGREES = 45;

/** Straight legs measure 165° or more, and knees on the floor 130° or less. */
const MIN_KNEE_DEGREES = 145;

/** Above the line from hand to toe, held hips are 0.45 torsos or more and resting ones 0.2. */
const MIN_HIP_CLEARANCE_TORSOS = 0.3;

/** On straight arms the hips can sag far and still clear the floor. This much bends the body 20°. */
const MAX_HIP_SAG_TORSOS = 0.22;

function isProppedOnArms(body: Body): boolean {
  const upperArmTiltDegrees = getTiltDegrees(body.near.elbow, body.near.shoulder);
  return !isTorsoUpright(body) && upperArmTiltDegrees <= MAX_UPPER_ARM_TILT_DEGREES;
}

function areHipsLifted(body: Body): boolean {
  const { shoulder, wrist, hip, ankle, toe } = body.near;
  return (
    toTorsoLengths(body, getHeightAboveLine(hip, wrist, toe)) >= MIN_HIP_CLEARANCE_TORSOS &&
    toTorsoLengths(body, getHeightAboveLine(hip, shoulder, ankle)) >= -MAX_HIP_SAG_TORSOS
  );
}

export const plank: HoldDefinition = {
  mode: 'hold',
  cameraView: 'side',
  measuredJoints: ['shoulder', 'hip', 'ankle'],
  supportingJoints: ['elbow', 'knee'],
  framesPerSecond: 3,
  posture: [
    { isMet: isProppedOnArms, cue: createCue('posture', 'Get onto your forearms or hands') },
    {
      isMet: ({ near }) => getKneeDegrees(near) >= MIN_KNEE_DEGREES,
      cue: createCue('posture', 'Straighten your legs'),
    },
    { isMet: areHipsLifted, cue: createCue('shallow', 'Lift your hips') },
  ],
  measure: ({ near }) => getAngleDegrees(near.shoulder, near.hip, near.ankle),
  rangeLimit: 'atLeast',
  // Good planks measure 160° or more, and a pike about 110°.
  rangeThreshold: 145,
  rangeCue: createCue('shallow', 'Lower your hips'),
};
