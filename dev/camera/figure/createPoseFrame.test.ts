import { standingPoses } from '@/components/figure/exercisePoses';

import { createPoseFrame } from './createPoseFrame';

const NOSE = 0;
const LEFT_SHOULDER = 11;
const RIGHT_SHOULDER = 12;
const LEFT_HIP = 23;

test('reports the 33 keypoints of BlazePose', () => {
  expect(createPoseFrame(standingPoses.side, { timestampMs: 0 }).keypoints).toHaveLength(33);
});

test('reports no keypoints without a pose', () => {
  expect(createPoseFrame(null, { timestampMs: 0 }).keypoints).toBeNull();
});

test.each([
  { view: 'side', shoulderWidthRatio: undefined, expectedRatio: 0.13 },
  { view: 'front', shoulderWidthRatio: undefined, expectedRatio: 0.68 },
  { view: 'side', shoulderWidthRatio: 0.4, expectedRatio: 0.4 },
])(
  'makes the shoulders $expectedRatio of the torso wide in the $view view',
  ({ view, shoulderWidthRatio, expectedRatio }) => {
    const { keypoints } = createPoseFrame(standingPoses[view], {
      timestampMs: 0,
      shoulderWidthRatio,
    });

    const shoulderWidth = keypoints[LEFT_SHOULDER].x - keypoints[RIGHT_SHOULDER].x;
    const torsoLength = keypoints[LEFT_HIP].y - keypoints[LEFT_SHOULDER].y;
    expect(shoulderWidth / torsoLength).toBeCloseTo(expectedRatio);
  },
);

test.each([
  { facing: 'right', expectedSign: 1 },
  { facing: 'left', expectedSign: -1 },
])('points the nose to the $facing', ({ facing, expectedSign }) => {
  const { keypoints } = createPoseFrame(standingPoses.side, { timestampMs: 0, facing });

  expect(Math.sign(keypoints[NOSE].x - keypoints[LEFT_SHOULDER].x)).toBe(expectedSign);
});

test.each([
  { facing: 'right', nearIndex: RIGHT_SHOULDER, farIndex: LEFT_SHOULDER },
  { facing: 'left', nearIndex: LEFT_SHOULDER, farIndex: RIGHT_SHOULDER },
])(
  'gives the near side the higher confidence when facing $facing',
  ({ facing, nearIndex, farIndex }) => {
    const { keypoints } = createPoseFrame(standingPoses.side, { timestampMs: 0, facing });

    expect(keypoints[nearIndex].confidence).toBeGreaterThan(keypoints[farIndex].confidence);
  },
);
