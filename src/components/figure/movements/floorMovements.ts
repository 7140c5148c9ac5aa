import { interpolate, solveHinge, type Hinge, type Point } from '../geometry';
import { ARM, BALL_HEIGHT_CM, TORSO_CM, WRIST_HEIGHT_CM, type LimbAngles } from '../skeleton';
import { solvePose, type PlantedLimb } from '../solvePose';
import { FAR_LIMB_OFFSET_CM, plantFoot, type Movement } from './movement';

const RIGHT_TOES_ANCHOR = {
  limbName: 'rightLeg',
  joint: 'tip',
  position: { x: -84, y: -BALL_HEIGHT_CM },
} as const;

/** Returns an arm whose palm is flat on the floor, with its wrist at `x`. */
function plantHand(x: number): PlantedLimb {
  return { target: { x, y: -WRIST_HEIGHT_CM }, extremityDegrees: 90 };
}

export const pushUp: Movement = {
  transitionMs: 1100,
  // Straight arms would read as a plank, and the end pose as lying down.
  stillDepth: 0.3,
  createPose(depth) {
    const leanDegrees = interpolate(72.7, 86.5, depth);
    const leg: LimbAngles = [-leanDegrees, -leanDegrees, interpolate(-70, -80, depth)];
    return solvePose({
      anchor: RIGHT_TOES_ANCHOR,
      torsoDegrees: leanDegrees,
      headDegrees: leanDegrees - 8,
      rightArm: plantHand(40),
      leftArm: plantHand(40 + FAR_LIMB_OFFSET_CM),
      rightLeg: leg,
      leftLeg: leg,
    });
  },
};

const PLANK_ELBOW: Point = { x: 52, y: -4 };
const TORSO_AND_UPPER_ARM: Hinge = { upperCm: TORSO_CM, lowerCm: ARM.upperCm, bendSign: 1 };

/** Starts with the hips resting on the floor. The end pose is the hold. */
export const plank: Movement = {
  transitionMs: 1000,
  endPoseMs: 4000,
  createPose(depth) {
    const leg: LimbAngles = [interpolate(-84, -82.5, depth), interpolate(-104.5, -83, depth), -78];
    const arm: LimbAngles = [0, 87, 90];
    const pose = solvePose({
      anchor: RIGHT_TOES_ANCHOR,
      torsoDegrees: 90,
      headDegrees: interpolate(52, 78, depth),
      rightArm: arm,
      leftArm: arm,
      rightLeg: leg,
      leftLeg: leg,
    });
    // The elbows are planted, so the shoulder is the hinge between them and the pelvis.
    const [spineDegrees, upperArmDegrees] = solveHinge(
      TORSO_AND_UPPER_ARM,
      pose.pelvis,
      PLANK_ELBOW,
    );
    const plantedArm: LimbAngles = [upperArmDegrees, arm[1], arm[2]];
    return { ...pose, torsoDegrees: 180 - spineDegrees, rightArm: plantedArm, leftArm: plantedArm };
  },
};

export const gluteBridge: Movement = {
  transitionMs: 1100,
  endPoseMs: 300,
  createPose: (depth) =>
    solvePose({
      anchor: { limbName: 'rightArm', joint: 'root', position: { x: -42, y: -10.5 } },
      torsoDegrees: interpolate(-91, -114.5, depth),
      headDegrees: interpolate(-92, -86, depth),
      rightArm: [77, 87, 90],
      leftArm: [77, 87, 90],
      rightLeg: plantFoot(50),
      leftLeg: plantFoot(50 + FAR_LIMB_OFFSET_CM),
    }),
};
