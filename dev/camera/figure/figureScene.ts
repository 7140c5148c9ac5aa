import {
  getExercisePose,
  getRepetitionPose,
  standingPoses,
} from '@/components/figure/exercisePoses';
import type { FigurePose } from '@/components/figure/skeleton';
import { exerciseDefinitions } from '@/pose/exercises/exerciseDefinitions';
import type { Exercise } from '@rules/exercises';

import type { FigurePlacement } from './createPoseFrame';

export type FigureAction =
  'exercise' | 'standStill' | 'goShallow' | 'turn' | 'stepOut' | 'standTooClose';

export interface FigureScene {
  /** Null when the room is empty. */
  pose: FigurePose | null;
  placement: FigurePlacement;
}

/** Depths that the analysis sees as an attempt, but that stay short of the range threshold. */
const shallowDepths: Record<Exercise, number> = {
  squat: 0.35,
  pushUp: 0.2,
  plank: 0.1,
  highKnees: 0.35,
  jumpingJack: 0.35,
  chairSquat: 0.35,
  lunge: 0.25,
  wallSit: 0.1,
  wallPushUp: 0.25,
  gluteBridge: 0.35,
  chairDip: 0.1,
};

/** A 3:4 frame, like a phone's. */
const normalPlacement: FigurePlacement = {
  widthPixels: 960,
  heightPixels: 1280,
  originXPixels: 480,
  floorYPixels: 1060,
  pixelsPerCm: 4.3,
  // The mirrored front camera then shows the figure as the form guide does.
  facing: 'left',
};

/** The frame ends above the knees, since some exercises are judged without the ankles. */
const closePlacement: FigurePlacement = {
  ...normalPlacement,
  pixelsPerCm: 8.6,
  floorYPixels: 1800,
};

function getWorkingPose(exercise: Exercise, elapsedMs: number, depth: number): FigurePose {
  return exerciseDefinitions[exercise].mode === 'hold'
    ? getExercisePose(exercise, depth)
    : getRepetitionPose(exercise, elapsedMs, depth);
}

function getActionPose(
  exercise: Exercise,
  action: FigureAction,
  elapsedMs: number,
): FigurePose | null {
  const { view } = getExercisePose(exercise, 0);
  switch (action) {
    case 'exercise':
      return getWorkingPose(exercise, elapsedMs, 1);
    case 'goShallow':
      return getWorkingPose(exercise, elapsedMs, shallowDepths[exercise]);
    case 'standStill':
    case 'standTooClose':
      return standingPoses[view];
    case 'turn':
      return standingPoses[view === 'side' ? 'front' : 'side'];
    case 'stepOut':
      return null;
  }
}

/** Returns what the camera sees at `elapsedMs` while the figure performs `action`. */
export function getFigureScene(
  exercise: Exercise,
  action: FigureAction,
  elapsedMs: number,
): FigureScene {
  return {
    pose: getActionPose(exercise, action, elapsedMs),
    placement: action === 'standTooClose' ? closePlacement : normalPlacement,
  };
}
