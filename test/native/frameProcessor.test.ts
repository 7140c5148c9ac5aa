// Runs the frame processor as a release build does: transformed by Metro, then rebuilt from its
// serialized form in a runtime of its own.
import { createReps } from '@test/poses/scenes';
import { startSession } from '@test/poses/SessionDriver';

import { getSourceSize } from '@/pose/tracking/sourceImage';

import { createFrame, fakeResizePlugin } from './fakeCameraFrames';
import { createFakePoseModels } from './fakePoseModels';
import { createModuleLoader, transformForRelease, type ReleaseModules } from './releaseModules';
import { fakeWorklets, rebuildInNewRuntime } from './workletRuntime';

const ANALYZER_FILE = 'src/services/native/camera/frameAnalyzer.ts';
const FRAME_PROCESSOR_FILE =
  'node_modules/react-native-vision-camera/src/hooks/useFrameProcessor.ts';
const RESIZE_PLUGIN_FILE = 'node_modules/vision-camera-resize-plugin/src/index.ts';

const CAMERA_FRAMES_PER_SECOND = 30;

/** Any rotation or mirroring moves this point. */
const OFF_CENTER_POINT = { x: 0.8, y: 0.3 };

const modulesByPlatform: Record<string, ReleaseModules> = {};

beforeAll(() => {
  for (const platform of ['ios', 'android']) {
    modulesByPlatform[platform] = transformForRelease(platform, [
      ANALYZER_FILE,
      FRAME_PROCESSOR_FILE,
      RESIZE_PLUGIN_FILE,
    ]);
  }
});

function startCamera({ platform = 'android', ...initialOptions } = {}) {
  const loadModule = createModuleLoader(modulesByPlatform[platform], {
    // The transform has inlined `Platform.OS`.
    'react-native': () => ({}),
    'react-native-worklets-core': () => ({ Worklets: fakeWorklets }),
    'react-native-vision-camera': () => ({
      createFrameProcessor: loadModule(FRAME_PROCESSOR_FILE).createFrameProcessor,
      VisionCameraProxy: { initFrameProcessorPlugin: () => fakeResizePlugin },
    }),
    'vision-camera-resize-plugin': () => loadModule(RESIZE_PLUGIN_FILE),
    react: () => ({}),
  });
  const scene = { bodyPoints: Array(33).fill(OFF_CENTER_POINT) };
  const models = createFakePoseModels(scene);
  const analyzer = loadModule(ANALYZER_FILE).createFrameAnalyzer(models);
  const clock = { timeMs: 1000 };
  const processFrame = rebuildInNewRuntime(analyzer.frameProcessor.frameProcessor, {
    performance: { now: () => clock.timeMs },
  });

  const frames = [];
  const errorMessages = [];
  function subscribe(options) {
    return analyzer.subscribe({
      facing: 'front',
      framesPerSecond: 10,
      isDeviceUpright: true,
      onFrame: (frame) => frames.push(frame),
      onError: (error) => errorMessages.push(error.message),
      ...options,
    });
  }

  function streamOneSecond() {
    const frame = createFrame();
    for (let index = 0; index < CAMERA_FRAMES_PER_SECOND; index += 1) {
      processFrame(frame);
      clock.timeMs += 1000 / CAMERA_FRAMES_PER_SECOND;
    }
  }

  subscribe(initialOptions);
  return { clock, errorMessages, frames, models, processFrame, scene, streamOneSecond, subscribe };
}

function getKeypointErrorPixels({ keypoints: [{ x, y }], widthPixels, heightPixels }) {
  return Math.hypot(x - OFF_CENTER_POINT.x * widthPixels, y - OFF_CENTER_POINT.y * heightPixels);
}

// Android: Frame.java and Orientation.kt. iOS: the meaning of AVCaptureVideoOrientation. An
// iPhone's buffers need 90° from both cameras; the back one reports right, the front one left.
test.each([
  ['android', 'back', 'portrait', 0],
  ['android', 'back', 'landscape-right', 90],
  ['android', 'back', 'portrait-upside-down', 180],
  ['android', 'back', 'landscape-left', 270],
  ['android', 'front', 'portrait', 0],
  ['android', 'front', 'landscape-right', 90],
  ['android', 'front', 'portrait-upside-down', 180],
  ['android', 'front', 'landscape-left', 270],
  ['ios', 'back', 'portrait', 0],
  ['ios', 'back', 'landscape-right', 90],
  ['ios', 'back', 'portrait-upside-down', 180],
  ['ios', 'back', 'landscape-left', 270],
  ['ios', 'front', 'portrait', 0],
  ['ios', 'front', 'landscape-left', 90],
  ['ios', 'front', 'portrait-upside-down', 180],
  ['ios', 'front', 'landscape-right', 270],
])(
  'gives upright, unmirrored keypoints on %s from the %s camera with a %s sensor',
  (platform, facing, orientation, clockwiseDegrees) => {
    const camera = startCamera({ platform, facing });

    camera.processFrame(createFrame({ orientation, clockwiseDegrees }));

    expect(camera.errorMessages).toEqual([]);
    expect(camera.frames).toMatchObject([getSourceSize(480, 640)]);
    expect(getKeypointErrorPixels(camera.frames[0])).toBeLessThan(2);
  },
);

describe.each(['left', 'right'])('with the person facing %s', (facing) => {
  test.each([
    ['portrait', 0],
    ['landscape-right', 90],
    ['portrait-upside-down', 180],
    ['landscape-left', 270],
  ])('five squats count as five reps with a %s sensor', (orientation, clockwiseDegrees) => {
    const session = startSession('squat');
    const camera = startCamera({ onFrame: (frame) => session.dispatch({ type: 'frame', frame }) });
    const squats = createReps('squat', 5, { facing });
    const { widthPixels, heightPixels } = squats.createFrame(0);
    const frame = createFrame({
      orientation,
      clockwiseDegrees,
      uprightWidth: widthPixels,
      uprightHeight: heightPixels,
    });

    for (let timeMs = 0; timeMs <= squats.durationMs; timeMs += 100) {
      const { keypoints } = squats.createFrame(timeMs);
      camera.scene.bodyPoints = keypoints.map(({ x, y }) => ({
        x: x / widthPixels,
        y: y / heightPixels,
      }));
      camera.clock.timeMs = timeMs;
      camera.processFrame(frame);
    }

    expect(session.result.reps).toBe(5);
  });
});

test('analyses the whole frame of a 16:9 camera', () => {
  const camera = startCamera();

  camera.processFrame(createFrame({ uprightWidth: 720, uprightHeight: 1280 }));

  expect(camera.frames).toMatchObject([getSourceSize(720, 1280)]);
  expect(getKeypointErrorPixels(camera.frames[0])).toBeLessThan(2);
});

test('sends only numeric results, timed by the monotonic clock', () => {
  const camera = startCamera({ isDeviceUpright: false });
  camera.clock.timeMs = 4321;

  camera.processFrame(createFrame());

  expect(camera.frames).toEqual([
    {
      timestampMs: 4321,
      ...getSourceSize(480, 640),
      isDeviceUpright: false,
      meanLuma: expect.any(Number),
      keypoints: Array(33).fill({
        x: expect.any(Number),
        y: expect.any(Number),
        confidence: expect.any(Number),
      }),
    },
  ]);
});

test.each([2, 12])('analyses %i of 30 frames a second', (framesPerSecond) => {
  const camera = startCamera({ framesPerSecond });

  camera.streamOneSecond();

  expect(camera.frames).toHaveLength(framesPerSecond);
});

test('applies a new rate without losing the tracked person', () => {
  const camera = startCamera({ framesPerSecond: 2 });
  camera.streamOneSecond();

  camera.subscribe({ framesPerSecond: 5 });
  camera.streamOneSecond();

  expect(camera.frames).toHaveLength(2 + 5);
  expect(camera.models.detector.unbox().runSync).toHaveBeenCalledTimes(1);
});

test('drops the frames that were queued during a slow analysis', () => {
  const camera = startCamera({ framesPerSecond: 10 });
  const { runSync } = camera.models.landmarks.unbox();
  const runModel = runSync.getMockImplementation();
  runSync.mockImplementation((inputs) => {
    camera.clock.timeMs += 150;
    return runModel(inputs);
  });

  camera.processFrame(createFrame());
  camera.processFrame(createFrame());

  expect(camera.frames).toHaveLength(1);
});

test('reuses one input buffer for every frame', () => {
  const camera = startCamera({ framesPerSecond: 2 });

  camera.streamOneSecond();

  const [[[firstInput]], [[secondInput]]] = camera.models.landmarks.unbox().runSync.mock.calls;
  expect(secondInput === firstInput).toBe(true);
});

test('reports an inference error to the subscriber', () => {
  const camera = startCamera();
  camera.models.detector.unbox().runSync.mockImplementation(() => {
    throw new Error('TFLite: Failed to run TFLite Model!');
  });

  camera.processFrame(createFrame());

  expect(camera.errorMessages).toEqual(['Error: TFLite: Failed to run TFLite Model!']);
});
