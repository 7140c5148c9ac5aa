import { createLandmarkOutputs } from '@test/poses/modelOutputs';

import { decodeLandmarks } from './decodeLandmarks';
import { getFrameRegion } from './region';

const identityRegion = getFrameRegion({ widthPixels: 256, heightPixels: 256 });

test('finds nobody below a pose probability of 0.5', () => {
  expect(decodeLandmarks(createLandmarkOutputs({ probability: 0.49 }), identityRegion)).toBeNull();
});

test('returns the 33 body keypoints without the alignment points', () => {
  expect(decodeLandmarks(createLandmarkOutputs(), identityRegion)?.keypoints).toHaveLength(33);
});

test('converts the visibility logit to a probability', () => {
  const outputs = createLandmarkOutputs({ noseVisibilityLogit: Math.log(3) });

  expect(decodeLandmarks(outputs, identityRegion)?.keypoints[0].confidence).toBeCloseTo(0.75);
});

test('maps keypoints from a rotated, scaled region to the frame', () => {
  const region = { center: { x: 200, y: 100 }, sizePixels: 128, rotationRadians: Math.PI / 2 };

  const pose = decodeLandmarks(createLandmarkOutputs({ nose: [148, 28] }), region);

  expect(pose?.keypoints[0]).toMatchObject({ x: expect.closeTo(250), y: expect.closeTo(110) });
});

test.each([
  ['moves a keypoint to a strong, nearby', { column: 27, row: 24, logit: 2 }, [108, 96]],
  ['ignores a weak', { column: 27, row: 24, logit: -1 }, [100, 100]],
  ['ignores a distant', { column: 29, row: 24, logit: 2 }, [100, 100]],
])('%s heatmap peak', (_, noseHeatmapPeak, [x, y]) => {
  const outputs = createLandmarkOutputs({ nose: [100, 100], noseHeatmapPeak });

  const pose = decodeLandmarks(outputs, identityRegion);

  expect(pose?.keypoints[0]).toMatchObject({ x: expect.closeTo(x), y: expect.closeTo(y) });
});

test('derives the next region from the alignment points', () => {
  const pose = decodeLandmarks(createLandmarkOutputs({ scalePoint: [128, 64] }), identityRegion);

  expect(pose?.bodyRegion).toEqual({
    center: { x: 128, y: 128 },
    sizePixels: 160,
    rotationRadians: 0,
  });
});
