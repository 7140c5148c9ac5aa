import { easeInOut, interpolate } from '../geometry';
import { ANKLE_HEIGHT_CM, BALL_HEIGHT_CM, type LimbAngles } from '../skeleton';
import { solvePose } from '../solvePose';
import { anchorRightFoot, FAR_LIMB_OFFSET_CM, plantFoot, type Movement } from './movement';

export const squat: Movement = {
  transitionMs: 1200,
  createPose: (depth) =>
    solvePose({
      anchor: anchorRightFoot(-12),
      torsoDegrees: interpolate(0, 39, depth),
      headDegrees: interpolate(0, 14, depth),
      rightArm: [interpolate(-3, 84, depth), interpolate(9, 89, depth), interpolate(9, 90, depth)],
      leftArm: [interpolate(4, 91, depth), interpolate(20, 97, depth), interpolate(20, 97, depth)],
      rightLeg: [interpolate(3, 87, depth), interpolate(-3, -31, depth), 0],
      leftLeg: plantFoot(-12 + FAR_LIMB_OFFSET_CM),
    }),
};

/** The rear foot of a lunge lands at this depth, and the rest of the movement is the descent. */
const LUNGE_LANDING_DEPTH = 0.7;
const LUNGE_STEP_HEIGHT_CM = 6;

export const lunge: Movement = {
  transitionMs: 1300,
  isAlternating: true,
  createPose(depth) {
    const stepFraction = easeInOut(depth / LUNGE_LANDING_DEPTH);
    const liftCm = LUNGE_STEP_HEIGHT_CM * Math.sin(Math.PI * stepFraction);
    return solvePose({
      anchor: anchorRightFoot(36),
      torsoDegrees: interpolate(0, 6, stepFraction),
      headDegrees: 0,
      hasClosedHands: true,
      rightArm: [interpolate(-3, -42, depth), interpolate(9, 52, depth), interpolate(9, 56, depth)],
      leftArm: [interpolate(-3, 36, depth), interpolate(9, 132, depth), interpolate(9, 138, depth)],
      rightLeg: [interpolate(3, 87, depth), interpolate(-3, -7, stepFraction), 0],
      leftLeg: {
        target: {
          x: interpolate(36, -52, stepFraction),
          y: interpolate(-ANKLE_HEIGHT_CM, -16.9, stepFraction) - liftCm,
        },
        extremityDegrees: interpolate(0, -74, stepFraction),
      },
    });
  },
};

export const highKnees: Movement = {
  transitionMs: 400,
  isAlternating: true,
  createPose: (depth) =>
    solvePose({
      anchor: { limbName: 'leftLeg', joint: 'tip', position: { x: 13, y: -BALL_HEIGHT_CM } },
      torsoDegrees: interpolate(2, -1, depth),
      headDegrees: 0,
      hasClosedHands: true,
      rightArm: [
        interpolate(-5, -55, depth),
        interpolate(85, 36, depth),
        interpolate(90, 40, depth),
      ],
      leftArm: [
        interpolate(-5, 48, depth),
        interpolate(85, 145, depth),
        interpolate(90, 150, depth),
      ],
      rightLeg: [
        interpolate(5, 96, depth),
        interpolate(-6, -4, depth),
        interpolate(0, -28, depth ** 2),
      ],
      leftLeg: [interpolate(5, 0, depth), interpolate(-6, -5, depth), interpolate(0, -20, depth)],
    }),
};

const JUMP_HEIGHT_CM = 7;

export const jumpingJack: Movement = {
  transitionMs: 600,
  stillDepth: 0.95,
  createPose(depth) {
    const ankleY = -ANKLE_HEIGHT_CM - JUMP_HEIGHT_CM * Math.sin(Math.PI * depth);
    const arm: LimbAngles = [
      interpolate(9, 142, depth),
      interpolate(6, 166, depth),
      interpolate(2, 176, depth),
    ];
    const leg: LimbAngles = [interpolate(0, 22, depth), interpolate(-1, 19, depth), 0];
    const pose = solvePose({
      view: 'front',
      anchor: { limbName: 'leftLeg', joint: 'end', position: { x: 0, y: ankleY } },
      torsoDegrees: 0,
      headDegrees: 0,
      rightArm: arm,
      leftArm: arm,
      rightLeg: leg,
      leftLeg: leg,
    });
    // The anchor sets the height only: both feet move outwards from a centred pelvis.
    return { ...pose, pelvis: { x: 0, y: pose.pelvis.y } };
  },
};
