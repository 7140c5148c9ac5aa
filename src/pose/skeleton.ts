import type { Exercise } from '@rules/exercises';

import { getBody, isConfident, type JointName } from './body';
import { exerciseDefinitions } from './exercises/exerciseDefinitions';
import type { Point } from './geometry';
import type { PoseFrame } from './poseFrame';

export interface Bone {
  start: Point;
  end: Point;
}

const SIDE_BONES: [JointName, JointName][] = [
  ['shoulder', 'elbow'],
  ['elbow', 'wrist'],
  ['shoulder', 'hip'],
  ['hip', 'knee'],
  ['knee', 'ankle'],
  ['ankle', 'toe'],
];

/** Returns the confidently seen bones of the sides that `exercise` judges, in frame pixels. */
export function getSkeletonBones(frame: PoseFrame, exercise: Exercise): Bone[] {
  if (frame.keypoints === null) return [];
  const definition = exerciseDefinitions[exercise];
  const body = getBody(frame.keypoints, definition.measuredJoints);
  const hasBothSides = definition.cameraView === 'front' || definition.usesBothLegs;
  const sides = hasBothSides ? [body.near, body.far] : [body.near];
  const bones = sides.flatMap((side) =>
    SIDE_BONES.map(([start, end]) => ({ start: side[start], end: side[end] })),
  );
  if (hasBothSides) {
    bones.push(
      { start: body.near.shoulder, end: body.far.shoulder },
      { start: body.near.hip, end: body.far.hip },
    );
  }
  return bones.filter(({ start, end }) => isConfident(start) && isConfident(end));
}
