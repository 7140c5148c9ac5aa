// Models with BlazePose's tensor layout that locate the coloured dots of fakeCameraFrames.ts.
import { markAsHostValue } from './workletRuntime';

export const NOSE_INDEX = 0;
export const LEFT_WRIST_INDEX = 15;
const HIP_CENTRE_INDEX = 33;
const SCALE_POINT_INDEX = 34;

const ANCHOR_COUNT = 2254;
const FIRST_ANCHOR_PIXELS = 4;

/** Returns the centroid `[x, y]` of each colour channel of the square tensor `input`. */
function locateMarkers(input: ArrayBuffer, sizePixels: number) {
  const values = new Float32Array(input);
  // fast-tflite ignores an input of the wrong size without an error.
  expect(values.length).toBe(sizePixels * sizePixels * 3);

  const [head, hips, leftWrist] = [0, 1, 2].map((channel) => {
    const sum = { x: 0, y: 0, pixelCount: 0 };
    for (let index = 0; index < sizePixels * sizePixels; index += 1) {
      if (values[index * 3 + channel] !== 1) continue;
      sum.x += (index % sizePixels) + 0.5;
      sum.y += Math.floor(index / sizePixels) + 0.5;
      sum.pixelCount += 1;
    }
    return [sum.x / sum.pixelCount, sum.y / sum.pixelCount];
  });
  return { head, hips, leftWrist };
}

function runDetector([input]: ArrayBuffer[]) {
  const { head, hips } = locateMarkers(input, 224);
  const values = new Float32Array(ANCHOR_COUNT * 12);
  values.set(
    [...hips, ...head].map((pixels) => pixels - FIRST_ANCHOR_PIXELS),
    4,
  );
  const logits = new Float32Array(ANCHOR_COUNT).fill(-10);
  logits[0] = 10;
  return [values.buffer, logits.buffer];
}

function runLandmarkModel([input]: ArrayBuffer[]) {
  const { head, hips, leftWrist } = locateMarkers(input, 256);
  const landmarks = new Float32Array(39 * 5);
  landmarks.set(head, NOSE_INDEX * 5);
  landmarks.set(leftWrist, LEFT_WRIST_INDEX * 5);
  landmarks.set(hips, HIP_CENTRE_INDEX * 5);
  landmarks.set(head, SCALE_POINT_INDEX * 5);
  const probability = Float32Array.of(1);
  const mask = new Float32Array(256 * 256);
  const heatmap = new Float32Array(64 * 64 * 39).fill(-10);
  return [landmarks.buffer, probability.buffer, mask.buffer, heatmap.buffer];
}

function createBoxedModel(run: (inputs: ArrayBuffer[]) => ArrayBuffer[]) {
  const model = { runSync: jest.fn(run) };
  return markAsHostValue({ unbox: () => model });
}

export function createFakePoseModels() {
  return { detector: createBoxedModel(runDetector), landmarks: createBoxedModel(runLandmarkModel) };
}
