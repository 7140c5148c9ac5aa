import { interpolate } from '../geometry';
import { WRIST_HEIGHT_CM } from '../skeleton';
import { solvePose } from '../solvePose';
import {
  anchorRightFoot,
  CHAIR,
  FAR_LIMB_OFFSET_CM,
  plantFoot,
  WALL,
  type Movement,
} from './movement';

export const chairSquat: Movement = {
  transitionMs: 1300,
  support: { kind: 'chair', x: 0 },
  // The end pose touches the seat, and would read as sitting.
  stillDepth: 0.86,
  createPose: (depth) =>
    solvePose({
      anchor: anchorRightFoot(19),
      torsoDegrees: interpolate(0, 38, depth),
      headDegrees: interpolate(0, 14, depth),
      hasClosedHands: true,
      rightArm: [interpolate(14, 30, depth), interpolate(128, 140, depth), 144],
      leftArm: [interpolate(22, 38, depth), interpolate(130, 142, depth), 150],
      rightLeg: [interpolate(3, 81, depth), interpolate(-3, -19, depth), 0],
      leftLeg: plantFoot(19 + FAR_LIMB_OFFSET_CM),
    }),
};

export const chairDip: Movement = {
  transitionMs: 1100,
  support: { kind: 'chair', x: -26 },
  stillDepth: 0.85,
  createPose(depth) {
    const shoulder = { x: interpolate(-26, -18, depth), y: interpolate(-99.8, -77, depth) };
    const wristY = -CHAIR.seatHeightCm - WRIST_HEIGHT_CM;
    const arm = { target: { x: -39, y: wristY }, extremityDegrees: 88 };
    return solvePose({
      anchor: { limbName: 'rightArm', joint: 'root', position: shoulder },
      torsoDegrees: interpolate(-17, -8, depth),
      headDegrees: interpolate(-3, 4, depth),
      rightArm: arm,
      leftArm: arm,
      rightLeg: plantFoot(48),
      leftLeg: plantFoot(48 + FAR_LIMB_OFFSET_CM),
    });
  },
};

/** Starts leaning on the wall with almost straight legs. The end pose is the hold. */
export const wallSit: Movement = {
  transitionMs: 1200,
  endPoseMs: 4000,
  support: { kind: 'wall', x: -39 },
  createPose: (depth) =>
    solvePose({
      anchor: {
        limbName: 'rightLeg',
        joint: 'root',
        position: { x: -25, y: interpolate(-79, -51, depth) },
      },
      torsoDegrees: -1,
      headDegrees: -4,
      hasClosedHands: true,
      rightArm: [14, 132, 140],
      leftArm: [24, 138, 146],
      rightLeg: plantFoot(18),
      leftLeg: plantFoot(18 - FAR_LIMB_OFFSET_CM),
    }),
};

const WALL_PUSH_UP_WRIST_X_CM = 42.5;

export const wallPushUp: Movement = {
  transitionMs: 1100,
  support: { kind: 'wall', x: WALL_PUSH_UP_WRIST_X_CM + WRIST_HEIGHT_CM + WALL.thicknessCm / 2 },
  // In the end pose the arms fold out of sight against the torso.
  stillDepth: 0.45,
  createPose(depth) {
    const leanDegrees = interpolate(13.8, 25.5, depth);
    return solvePose({
      anchor: anchorRightFoot(-44),
      torsoDegrees: leanDegrees,
      headDegrees: leanDegrees - 6,
      rightArm: { target: { x: WALL_PUSH_UP_WRIST_X_CM, y: -132 }, extremityDegrees: 180 },
      leftArm: { target: { x: WALL_PUSH_UP_WRIST_X_CM, y: -137 }, extremityDegrees: 180 },
      rightLeg: [-leanDegrees, -leanDegrees, 0],
      leftLeg: plantFoot(-42),
    });
  },
};
