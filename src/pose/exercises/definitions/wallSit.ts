import type { Body } from '../../body';
import { getAngleDegrees, getTiltDegrees } from '../../geometry';
import { createCue } from '../../prompts';
import type { HoldDefinition } from '../exerciseDefinition';
import { getKneeDegrees, getTorsoTiltDegrees } from '../measures';
import { isSplitStance } from '../sharedRules';

/** A back on the wall reads under 10°, which leaves 10° for a tilted phone. */
const MAX_TORSO_TILT_DEGREES = 20;

/** From ear to hip to knee is 80° or more against a wall, and 60° when hunched on a seat. */
const MIN_HEAD_TO_KNEE_DEGREES = 70;

/** The shins are within 15° of vertical, and slope 45° or more when sitting on the floor. */
const MAX_SHIN_TILT_DEGREES = 30;

/** Level thighs read up to 100°. From the floor they point upwards, at 130° or more. */
const MAX_THIGH_TILT_DEGREES = 118;

function isBackOnWall(body: Body): boolean {
  const { ear, hip, knee } = body.near;
  return (
    getTorsoTiltDegrees(body) <= MAX_TORSO_TILT_DEGREES &&
    getAngleDegrees(ear, hip, knee) >= MIN_HEAD_TO_KNEE_DEGREES
  );
}

function areFeetUnderKnees(body: Body): boolean {
  const shinTiltDegrees = getTiltDegrees(body.near.ankle, body.near.knee);
  return shinTiltDegrees <= MAX_SHIN_TILT_DEGREES && !isSplitStance(body);
}

export const wallSit: HoldDefinition = {
  mode: 'hold',
  cameraView: 'side',
  measuredJoints: ['hip', 'knee', 'ankle'],
  supportingJoints: ['shoulder'],
  framesPerSecond: 3,
  posture: [
    {
      isMet: ({ near }) => getTiltDegrees(near.knee, near.hip) <= MAX_THIGH_TILT_DEGREES,
      cue: createCue('posture', 'Slide up the wall'),
    },
    { isMet: isBackOnWall, cue: createCue('posture', 'Back flat against the wall') },
    { isMet: areFeetUnderKnees, cue: createCue('posture', 'Feet under your knees') },
  ],
  measure: ({ near }) => getKneeDegrees(near),
  rangeLimit: 'atMost',
  rangeThreshold: 120,
  rangeCue: createCue('shallow', 'Slide lower'),
};
