import { createDetectorOutputs } from '@test/poses/modelOutputs';

import { decodeDetection } from './decodeDetection';
import { getFrameRegion } from './region';

const squareRegion = getFrameRegion({ widthPixels: 224, heightPixels: 224 });

test('finds nobody when every logit is negative', () => {
  expect(decodeDetection(createDetectorOutputs({ logit: -0.1 }), squareRegion)).toBeNull();
});

test.each([
  [0, 4, 4],
  [2, 12, 4],
  [1567, 220, 220],
  [1568, 8, 8],
  [1960, 16, 16],
  [2253, 208, 208],
])('places anchor %i at (%i, %i)', (anchorIndex, x, y) => {
  const region = decodeDetection(createDetectorOutputs({ anchorIndex }), squareRegion);

  expect(region?.center).toEqual({ x: expect.closeTo(x), y: expect.closeTo(y) });
});

test('removes the letterbox of a portrait frame', () => {
  const inputRegion = getFrameRegion({ widthPixels: 200, heightPixels: 448 });

  const region = decodeDetection(createDetectorOutputs({ hipCenter: [10, 20] }), inputRegion);

  expect(region?.center).toEqual({ x: expect.closeTo(120), y: expect.closeTo(264) });
});

test('rotates and sizes the region to a body that lies with its head to the right', () => {
  const region = decodeDetection(createDetectorOutputs({ scalePoint: [40, 0] }), squareRegion);

  expect(region).toMatchObject({
    sizePixels: expect.closeTo(100),
    rotationRadians: expect.closeTo(Math.PI / 2),
  });
});
