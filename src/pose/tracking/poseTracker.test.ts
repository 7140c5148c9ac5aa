import { createDetectorOutputs, createLandmarkOutputs } from '@test/poses/modelOutputs';

import { createPoseTracker, isFrameDue, type PoseTracker, trackPose } from './poseTracker';

const image = {
  pixels: new Uint8Array(30 * 40 * 3).fill(80),
  widthPixels: 30,
  heightPixels: 40,
  timestampMs: 0,
  isDeviceUpright: true,
};

const person = createDetectorOutputs();
const emptyDetectorOutputs = createDetectorOutputs({ logit: -5 });
const pose = createLandmarkOutputs();
const noPose = createLandmarkOutputs({ probability: 0 });

/** Analyses one frame, answering the model runs with `outputsByRun` in order. */
function analyzeFrame(tracker: PoseTracker, ...outputsByRun: ArrayBuffer[][]) {
  const runModel = jest.fn();
  outputsByRun.forEach((outputs) => runModel.mockReturnValueOnce(outputs));
  const frame = trackPose(tracker, image, runModel);
  return { frame, modelNames: runModel.mock.calls.map(([modelName]) => modelName) };
}

function createLockedTracker() {
  const tracker = createPoseTracker();
  analyzeFrame(tracker, person, pose, pose);
  return tracker;
}

test('runs only the detector on an empty room', () => {
  expect(analyzeFrame(createPoseTracker(), emptyDetectorOutputs)).toMatchObject({
    modelNames: ['detector'],
    frame: { keypoints: null },
  });
});

test('measures the light when nobody is detected', () => {
  expect(analyzeFrame(createPoseTracker(), emptyDetectorOutputs).frame.meanLuma).toBeCloseTo(80);
});

test('skips the detector while a person is tracked', () => {
  expect(analyzeFrame(createLockedTracker(), pose).modelNames).toEqual(['landmarks']);
});

test('finds a lost person again within the same frame', () => {
  expect(analyzeFrame(createLockedTracker(), noPose, person, pose, pose)).toMatchObject({
    modelNames: ['landmarks', 'detector', 'landmarks', 'landmarks'],
    frame: { keypoints: expect.any(Array) },
  });
});

test('reports nobody when the landmark model rejects a detection', () => {
  expect(analyzeFrame(createPoseTracker(), person, noPose).frame.keypoints).toBeNull();
});

test('estimates a newly detected pose a second time', () => {
  const { modelNames } = analyzeFrame(createPoseTracker(), person, pose, pose);

  expect(modelNames).toEqual(['detector', 'landmarks', 'landmarks']);
});

test('does not detect again when the second estimate fails', () => {
  expect(analyzeFrame(createPoseTracker(), person, pose, noPose).frame.keypoints).toBeNull();
});

test('names the expected length when given RGBA pixels', () => {
  const rgbaImage = { ...image, pixels: new Uint8Array(30 * 40 * 4) };

  expect(() => trackPose(createPoseTracker(), rgbaImage, jest.fn())).toThrow(
    'Expected pixels.length=3600 for 30x40 RGB, received 4800.',
  );
});

describe('isFrameDue', () => {
  const listCameraTimesMs = (startMs: number, frameCount: number) =>
    Array.from({ length: frameCount }, (_, index) => startMs + (index * 1000) / 30);

  test.each([2, 7, 12, 30])('selects %i frames a second from a 30 fps camera', (rate) => {
    const tracker = createPoseTracker();

    const dueTimesMs = listCameraTimesMs(0, 300).filter((timeMs) =>
      isFrameDue(tracker, timeMs, rate),
    );

    expect(dueTimesMs).toHaveLength(10 * rate);
  });

  test('selects no burst of frames after a stall', () => {
    const tracker = createPoseTracker();
    isFrameDue(tracker, 0, 5);

    const dueTimesMs = listCameraTimesMs(5000, 15).filter((timeMs) =>
      isFrameDue(tracker, timeMs, 5),
    );

    expect(dueTimesMs).toEqual([5000, 5200, 5400]);
  });
});
