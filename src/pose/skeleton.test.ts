import { hideKeypoints, leaveFrame, standSideOn } from '@test/poses/scenes';

import { getSkeletonBones } from './skeleton';

const standing = standSideOn(0);

test('draws nothing when nobody is detected', () => {
  expect(getSkeletonBones(leaveFrame(0).createFrame(0), 'squat')).toEqual([]);
});

test('draws only the near side in a side view', () => {
  const frame = standing.createFrame(0);

  const joints = getSkeletonBones(frame, 'squat').flatMap(({ start, end }) => [start, end]);

  const rightJoints = [12, 14, 16, 24, 26, 28, 32].map((index) => frame.keypoints?.[index]);
  expect(new Set(joints)).toEqual(new Set(rightJoints));
});

test.each(['jumpingJack', 'lunge'] as const)('draws and joins both sides for %s', (exercise) => {
  expect(getSkeletonBones(standing.createFrame(0), exercise)).toHaveLength(14);
});

test('leaves out a bone whose joint is hidden', () => {
  const frame = hideKeypoints(standing, [15, 16]).createFrame(0);

  expect(getSkeletonBones(frame, 'squat')).toHaveLength(5);
});
