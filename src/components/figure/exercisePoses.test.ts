import { exercises } from '@rules/exercises';

import { exerciseMovements, getExercisePose, getRepetitionPose, swapSides } from './exercisePoses';
import { computeSkeleton, limbNames } from './skeleton';

const DEPTHS = Array.from({ length: 21 }, (_, index) => index / 20);

function getSkeleton(exercise, depth) {
  return computeSkeleton(getExercisePose(exercise, depth));
}

function listJoints(skeleton) {
  return [skeleton.head, ...limbNames.flatMap((name) => Object.values(skeleton[name]))];
}

function measureDistance(first, second) {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

function measureLargestDisplacement(firstPose, secondPose) {
  const firstJoints = listJoints(computeSkeleton(firstPose));
  const secondJoints = listJoints(computeSkeleton(secondPose));
  return Math.max(
    ...firstJoints.map((joint, index) => measureDistance(joint, secondJoints[index])),
  );
}

test.each([
  ['squat', 'rightLeg', 'end'],
  ['squat', 'leftLeg', 'end'],
  ['chairSquat', 'leftLeg', 'end'],
  ['lunge', 'rightLeg', 'end'],
  ['highKnees', 'leftLeg', 'tip'],
  ['pushUp', 'rightArm', 'end'],
  ['pushUp', 'leftArm', 'end'],
  ['pushUp', 'leftLeg', 'tip'],
  ['plank', 'rightArm', 'middle'],
  ['plank', 'leftLeg', 'tip'],
  ['gluteBridge', 'rightLeg', 'end'],
  ['gluteBridge', 'rightArm', 'end'],
  ['wallSit', 'rightLeg', 'end'],
  ['wallPushUp', 'rightArm', 'end'],
  ['wallPushUp', 'leftLeg', 'end'],
  ['chairDip', 'rightArm', 'end'],
  ['chairDip', 'leftLeg', 'end'],
])('%s keeps %s.%s within 0.5 cm of where it is planted', (exercise, limbName, joint) => {
  const positions = DEPTHS.map((depth) => getSkeleton(exercise, depth)[limbName][joint]);

  const driftsCm = positions.map((position) => measureDistance(position, positions[0]));

  expect(Math.max(...driftsCm)).toBeLessThan(0.5);
});

test.each(exercises)('%s keeps every joint above the floor', (exercise) => {
  const joints = DEPTHS.flatMap((depth) => listJoints(getSkeleton(exercise, depth)));

  expect(Math.max(...joints.map(({ y }) => y))).toBeLessThan(-2);
});

test.each(exercises.filter((exercise) => exercise !== 'jumpingJack'))(
  '%s never bends a knee or an elbow backwards',
  (exercise) => {
    const flexionsDegrees = DEPTHS.map((depth) => getExercisePose(exercise, depth)).flatMap(
      (pose) => [
        ...[pose.leftLeg, pose.rightLeg].map(([thigh, shin]) => thigh - shin),
        ...[pose.leftArm, pose.rightArm].map(([upperArm, forearm]) => forearm - upperArm),
      ],
    );

    expect(Math.min(...flexionsDegrees)).toBeGreaterThanOrEqual(0);
  },
);

test.each(exercises)('%s repeats without a jump, also between repetitions', (exercise) => {
  const poses = Array.from({ length: 1400 }, (_, index) => getRepetitionPose(exercise, index * 5));

  const stepsCm = poses
    .slice(1)
    .map((pose, index) => measureLargestDisplacement(pose, poses[index]));

  expect(Math.max(...stepsCm)).toBeLessThan(3);
});

test('lifts the other knee on the second repetition of high knees', () => {
  const { transitionMs } = exerciseMovements.highKnees;

  const pose = getRepetitionPose('highKnees', 3 * transitionMs);

  expect(pose).toEqual(swapSides(getExercisePose('highKnees', 1)));
});

test('stays in the end pose of a hold', () => {
  const { transitionMs, endPoseMs } = exerciseMovements.plank;

  const pose = getRepetitionPose('plank', transitionMs + endPoseMs / 2);

  expect(pose).toEqual(getExercisePose('plank', 1));
});
