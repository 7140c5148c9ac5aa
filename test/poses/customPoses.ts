// Poses that the app's own figure never takes.
import { getExercisePose, standingPoses } from '@/components/figure/exercisePoses';
import { interpolate } from '@/components/figure/geometry';
import type { FigurePose, LimbAngles } from '@/components/figure/skeleton';
import { solvePose } from '@/components/figure/solvePose';

function replaceArms(pose: FigurePose, arm: LimbAngles): FigurePose {
  return { ...pose, leftArm: arm, rightArm: arm };
}

export function replaceLegs(pose: FigurePose, leg: LimbAngles): FigurePose {
  return { ...pose, leftLeg: leg, rightLeg: leg };
}

function createKneelingPose(torsoDegrees: number, thighDegrees: number, handX: number) {
  const leg: LimbAngles = [thighDegrees, -92, -90];
  const arm = { target: { x: handX, y: -3 }, extremityDegrees: 90 };
  return solvePose({
    anchor: { limbName: 'rightLeg', joint: 'middle', position: { x: -35, y: -5 } },
    torsoDegrees,
    headDegrees: torsoDegrees,
    leftArm: arm,
    rightArm: arm,
    leftLeg: leg,
    rightLeg: leg,
  });
}

export const uprightKneelPose = replaceArms(createKneelingPose(0, 0, 0), [0, 90, 90]);

export function createAllFoursPose(depth: number): FigurePose {
  return createKneelingPose(interpolate(79, 105, depth), 0, 15);
}

export function createKneePushUpPose(depth: number): FigurePose {
  const leanDegrees = interpolate(56, 78, depth);
  return createKneelingPose(leanDegrees, -leanDegrees, 44);
}

export function createStandingCurlPose(depth: number): FigurePose {
  return replaceArms(standingPoses.side, [0, 130 * depth, 130 * depth]);
}

/** Pushes the hands out at chest height and pulls them back, with no wall to lean on. */
export function createAirPushPose(depth: number): FigurePose {
  return replaceArms(standingPoses.side, [
    interpolate(85, 0, depth),
    interpolate(88, 125, depth),
    180,
  ]);
}

export function createArmRaisePose(depth: number): FigurePose {
  return replaceArms(standingPoses.front, getExercisePose('jumpingJack', depth).leftArm);
}

export function createWalkingPose(depth: number): FigurePose {
  const createLeg = (swing: number): LimbAngles => [
    interpolate(-15, 25, swing),
    interpolate(-70, 20, swing),
    0,
  ];
  return { ...standingPoses.side, leftLeg: createLeg(depth), rightLeg: createLeg(1 - depth) };
}

/** A lunge whose feet stay apart, so that both knees are still bent by 38° at the top. */
export function createStationaryLungePose(depth: number): FigurePose {
  return {
    ...standingPoses.side,
    rightLeg: [interpolate(42, 87, depth), interpolate(4, -7, depth), 0],
    leftLeg: [interpolate(-16, -10, depth), interpolate(-54, -95, depth), -60],
  };
}

/** Running on the spot: one knee rises while the other bends to absorb the landing. */
export function createRunningPose(depth: number): FigurePose {
  return {
    ...standingPoses.side,
    rightLeg: [90 * depth, -15 * depth, 0],
    leftLeg: [5 * depth, -35 * depth, 0],
  };
}

/** Lies straight on the floor: face down at `torsoDegrees` 90, and face up at -90. */
export function createLyingPose(torsoDegrees: 90 | -90): FigurePose {
  const limb: LimbAngles = [-torsoDegrees, -torsoDegrees, -torsoDegrees];
  const pose = { ...standingPoses.side, torsoDegrees, headDegrees: torsoDegrees };
  return replaceArms(replaceLegs({ ...pose, pelvis: { x: 0, y: -10 } }, limb), limb);
}

export const pikedPlankPose = replaceLegs(
  { ...getExercisePose('plank', 1), pelvis: { x: 0, y: -62 }, torsoDegrees: 125 },
  [-52, -52, -50],
);
