import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Camera } from 'react-native-vision-camera';

import { loadFrameAnalyzer } from './loadFrameAnalyzer';
import { PoseCamera } from './PoseCamera';

jest.mock('./loadFrameAnalyzer', () => ({ loadFrameAnalyzer: jest.fn() }));
jest.mock('react-native-vision-camera', () => ({
  ...jest.requireActual('react-native-vision-camera/src/hooks/useCameraFormat'),
  Camera: 'Camera',
  useCameraDevice: (facing) => mockDevices.find(({ position }) => position === facing),
}));

const formats = [
  [1920, 1080],
  [720, 480],
  [1440, 1080],
  [640, 480],
  [192, 144],
].map(([videoWidth, videoHeight]) => ({ videoWidth, videoHeight }));

let mockDevices;
let subscriber;

const analyzer = {
  frameProcessor: {},
  subscribe(options) {
    subscriber = options;
    return () => {
      subscriber = null;
    };
  },
};

beforeEach(() => {
  mockDevices = [
    { position: 'front', formats },
    { position: 'back', formats },
  ];
  jest.mocked(loadFrameAnalyzer).mockReset().mockResolvedValue(analyzer);
  jest.spyOn(console, 'warn').mockImplementation();
});

async function renderCamera() {
  const statuses: string[] = [];
  const onFrame = jest.fn();
  const createElement = (props = {}) => (
    <PoseCamera
      facing="front"
      isActive
      framesPerSecond={10}
      onFrame={onFrame}
      onStatusChange={(status) => statuses.push(status)}
      {...props}
    />
  );
  render(createElement());
  // Lets the mocked model loading settle.
  await act(async () => {});
  return { onFrame, statuses, setProps: (props) => screen.rerender(createElement(props)) };
}

function getCameraView() {
  return screen.UNSAFE_getByType(Camera);
}

test('is ready once the models have loaded', async () => {
  const { statuses } = await renderCamera();

  expect(statuses).toEqual(['modelLoading', 'ready']);
});

test('selects a small 4:3 format', async () => {
  await renderCamera();

  expect(getCameraView().props.format).toEqual({ videoWidth: 640, videoHeight: 480 });
});

test('shows the whole frame', async () => {
  await renderCamera();

  expect(getCameraView().props.resizeMode).toBe('contain');
});

test('feeds unmirrored YUV frames to the frame processor', async () => {
  await renderCamera();

  expect(getCameraView().props).toMatchObject({ isMirrored: false, pixelFormat: 'yuv' });
  expect(getCameraView().props.frameProcessor).toBe(analyzer.frameProcessor);
});

test('delivers analysed frames', async () => {
  const { onFrame } = await renderCamera();

  subscriber.onFrame({ timestampMs: 5 });

  expect(onFrame).toHaveBeenCalledWith({ timestampMs: 5 });
});

test('changes the rate without loading the models again', async () => {
  const { setProps } = await renderCamera();

  setProps({ framesPerSecond: 3 });

  expect(subscriber.framesPerSecond).toBe(3);
  expect(loadFrameAnalyzer).toHaveBeenCalledTimes(1);
});

test('switches the view and the analysis to the back camera', async () => {
  const { setProps } = await renderCamera();

  setProps({ facing: 'back' });

  expect([getCameraView().props.device.position, subscriber.facing]).toEqual(['back', 'back']);
});

test('stops the camera and the delivery of frames while inactive', async () => {
  const { setProps } = await renderCamera();

  setProps({ isActive: false });

  expect(getCameraView().props.isActive).toBe(false);
  expect(subscriber).toBeNull();
});

test('stops the delivery of frames when unmounted', async () => {
  await renderCamera();

  screen.unmount();

  expect(subscriber).toBeNull();
});

test.each([
  ['portrait', true],
  ['landscape-left', false],
  ['landscape-right', false],
  ['portrait-upside-down', false],
])('with the device in %s, isDeviceUpright is %p', async (orientation, expectedValue) => {
  await renderCamera();

  fireEvent(getCameraView(), 'outputOrientationChanged', orientation);

  expect(subscriber.isDeviceUpright).toBe(expectedValue);
});

test('reports a device without that camera', async () => {
  mockDevices = [{ position: 'back', formats }];

  const { statuses } = await renderCamera();

  expect(statuses).toEqual(['noCamera']);
});

test('reports models that fail to load', async () => {
  jest.mocked(loadFrameAnalyzer).mockRejectedValue(new Error('Out of memory.'));

  const { statuses } = await renderCamera();

  expect(statuses).toEqual(['modelLoading', 'modelFailed']);
});

test('reports a model that fails while running', async () => {
  const { statuses } = await renderCamera();

  act(() => subscriber.onError(new Error('Inference failed.')));

  expect(statuses.at(-1)).toBe('modelFailed');
});

test('reports a camera error until the camera starts again', async () => {
  const { statuses } = await renderCamera();

  fireEvent(getCameraView(), 'error', { code: 'device/camera-already-in-use' });
  fireEvent(getCameraView(), 'started');

  expect(statuses).toEqual(['modelLoading', 'ready', 'cameraFailed', 'ready']);
});
