import { createPoseFrame, WELL_LIT_LUMA } from '@dev/camera/figure/createPoseFrame';
import { getFigureScene, type FigureAction } from '@dev/camera/figure/figureScene';
import type { Exercise } from '@rules/exercises';

const DIM_LUMA = 20;

export type Activity = FigureAction | 'exerciseInDimLight';

export function createActivityFrame(exercise: Exercise, activity: Activity, timestampMs: number) {
  const isDim = activity === 'exerciseInDimLight';
  const { pose, placement } = getFigureScene(exercise, isDim ? 'exercise' : activity, timestampMs);
  const meanLuma = isDim ? DIM_LUMA : WELL_LIT_LUMA;
  return createPoseFrame(pose, { ...placement, timestampMs, meanLuma });
}
