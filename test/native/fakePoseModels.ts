// Models that see a body attached to the coloured dots of fakeCameraFrames.ts. The body is turned
// or mirrored whenever the dots in the model's input are.
import { createDetectorOutputs, createLandmarkOutputs } from '@test/poses/modelOutputs';

import type { Point } from '@/pose/geometry';

import { markerPositions } from './fakeCameraFrames';
import { markAsHostValue } from './workletRuntime';

const FIRST_ANCHOR_PIXELS = 4;
const VISIBILITY_LOGIT = 5;

/** Returns the centroid `[x, y]` of each colour channel of the square tensor `input`. */
function locateMarkers(input: ArrayBuffer, sizePixels: number) {
  const values = new Float32Array(input);
  // fast-tflite ignores an input of the wrong size without an error.
  expect(values.length).toBe(sizePixels * sizePixels * 3);

  const [top, center, right] = [0, 1, 2].map((channel) => {
    const sum = { x: 0, y: 0, pixelCount: 0 };
    for (let index = 0; index < sizePixels * sizePixels; index += 1) {
      if (values[index * 3 + channel] !== 1) continue;
      sum.x += (index % sizePixels) + 0.5;
      sum.y += Math.floor(index / sizePixels) + 0.5;
      sum.pixelCount += 1;
    }
    return [sum.x / sum.pixelCount, sum.y / sum.pixelCount];
  });
  return { top, center, right };
}

function runDetector(input: ArrayBuffer) {
  const { top, center } = locateMarkers(input, 224);
  const [hipCenter, scalePoint] = [center, top].map((point) =>
    point.map((pixels) => pixels - FIRST_ANCHOR_PIXELS),
  );
  return createDetectorOutputs({ anchorIndex: 0, hipCenter, scalePoint });
}

function runLandmarkModel(input: ArrayBuffer, bodyPoints: Point[]) {
  const { top, center, right } = locateMarkers(input, 256);
  const { top: sceneTop, center: sceneCenter, right: sceneRight } = markerPositions;

  const outputs = createLandmarkOutputs();
  const landmarks = new Float32Array(outputs[0]);
  [...bodyPoints, sceneCenter, sceneTop].forEach(({ x, y }, index) => {
    const rightRatio = (x - sceneCenter.x) / (sceneRight.x - sceneCenter.x);
    const topRatio = (y - sceneCenter.y) / (sceneTop.y - sceneCenter.y);
    const position = center.map(
      (origin, axis) =>
        origin + rightRatio * (right[axis] - origin) + topRatio * (top[axis] - origin),
    );
    landmarks.set([...position, 0, VISIBILITY_LOGIT], index * 5);
  });
  return outputs;
}

function createBoxedModel(run: (input: ArrayBuffer) => ArrayBuffer[]) {
  const model = { runSync: jest.fn(([input]) => run(input)) };
  return markAsHostValue({ unbox: () => model });
}

/** `scene.bodyPoints` holds the 33 keypoints, as fractions of the upright frame's size. */
export function createFakePoseModels(scene: { bodyPoints: Point[] }) {
  return {
    detector: createBoxedModel(runDetector),
    landmarks: createBoxedModel((input) => runLandmarkModel(input, scene.bodyPoints)),
  };
}
