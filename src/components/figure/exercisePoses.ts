import type { Exercise } from '@rules/exercises';

import { easeInOut } from './geometry';
import { gluteBridge, plank, pushUp } from './movements/floorMovements';
import type { Movement } from './movements/movement';
import { highKnees, jumpingJack, lunge, squat } from './movements/standingMovements';
import { chairDip, chairSquat, wallPushUp, wallSit } from './movements/supportedMovements';
import type { FigurePose, FigureView } from './skeleton';

export const exerciseMovements: Readonly<Record<Exercise, Movement>> = {
  squat,
  pushUp,
  plank,
  highKnees,
  jumpingJack,
  chairSquat,
  lunge,
  wallSit,
  wallPushUp,
  gluteBridge,
  chairDip,
};

export const standingPoses: Readonly<Record<FigureView, FigurePose>> = {
  side: squat.createPose(0),
  front: jumpingJack.createPose(0),
};

/** Returns the pose of `exercise` at `depth`, from 0 (the start pose) to 1 (the end pose). */
export function getExercisePose(exercise: Exercise, depth: number): FigurePose {
  return exerciseMovements[exercise].createPose(depth);
}

/** Returns the pose by which `exercise` is easiest to recognise. */
export function getStillPose(exercise: Exercise): FigurePose {
  return getExercisePose(exercise, exerciseMovements[exercise].stillDepth ?? 1);
}

/** Returns `pose` with its left and right limbs exchanged. */
export function swapSides(pose: FigurePose): FigurePose {
  return {
    ...pose,
    leftArm: pose.rightArm,
    rightArm: pose.leftArm,
    leftLeg: pose.rightLeg,
    rightLeg: pose.leftLeg,
  };
}

/** Returns the pose at `elapsedMs` into endless repetitions that turn back at `maxDepth`. */
export function getRepetitionPose(exercise: Exercise, elapsedMs: number, maxDepth = 1): FigurePose {
  const { transitionMs, endPoseMs = 0, isAlternating } = exerciseMovements[exercise];
  const repetitionMs = 2 * transitionMs + endPoseMs;
  const phaseMs = elapsedMs % repetitionMs;
  const depth = maxDepth * easeInOut(Math.min(phaseMs, repetitionMs - phaseMs) / transitionMs);
  const pose = getExercisePose(exercise, depth);
  const isOddRepetition = Math.floor(elapsedMs / repetitionMs) % 2 === 1;
  return isAlternating && isOddRepetition ? swapSides(pose) : pose;
}
