import type { Body } from '../../body';
import { getTiltDegrees } from '../../geometry';
import { createCue } from '../../prompts';
import type { HoldDefinition } from '../exerciseDefinition';
import { getHandSetbackTorsos, getKneeDegrees } from '../measures';
import { isSplitStance } from '../commonRules';

/**
 * With the back on a wall, the line from hip to ear is within 9° of vertical. Someone hunched or
 * reclining on a seat reads 19° or more.
 */
const MAX_BACK_TILT_DEGREES = 16;

/** The shins are within 15° of vertical, and slope 45° or more when sitting on the floor. */
const MAX_SHIN_TILT_DEGREES = 30;

/** Level thighs read up to 100°. From the floor they point upwards, at 130° or more. */
const MAX_THIGH_TILT_DEGREES = 118;

/** The wall is about 0.2 torsos behind the hip joint. Hands further back are on a seat. */
const MAX_HAND_SETBACK_TORSOS = 0.45;

function isBackOnWall(body: Body): boolean {
  return (
    getTiltDegrees(body.near.hip, body.near.ear) <= MAX_BACK_TILT_DEGREES &&
    getHandSetbackTorsos(body) <= MAX_HAND_SETBACK_TORSOS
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
  // Thighs 25° above level, seen obliquely, read up to 120°.
  rangeThreshold: 125,
  rangeCue: createCue('shallow', 'Slide lower'),
};
