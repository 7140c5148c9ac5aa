import type { TfliteModel } from 'react-native-fast-tflite';
import type { BoxedHybridObject } from 'react-native-nitro-modules';
import {
  createFrameProcessor,
  type Frame,
  type ReadonlyFrameProcessor,
} from 'react-native-vision-camera';
import { Worklets } from 'react-native-worklets-core';
import { createResizePlugin, type ResizePlugin } from 'vision-camera-resize-plugin';

import type { PoseFrame } from '@/pose/poseFrame';
import {
  createPoseTracker,
  isFrameDue,
  trackPose,
  type PoseModelName,
  type PoseTracker,
} from '@/pose/tracking/poseTracker';
import { getSourceSize, type ImageSize } from '@/pose/tracking/sourceImage';

import type { CameraFacing } from '../../camera';
import { getUprightRotation, hasReversedLandscape } from './frameRotation';

/**
 * Android queues the frames that arrive during an analysis. Dropping frames for this long empties
 * the queue, so that a slow phone analyses a current frame and not one half a second old.
 */
const QUEUE_DRAIN_MS = 8;

declare global {
  /** Exists only in the camera's worklet runtime, because a worklet cannot capture typed arrays. */
  var poseWorkletState: { tracker: PoseTracker; drainEndMs: number } | undefined;
}

export type BoxedModel = BoxedHybridObject<TfliteModel>;

interface AnalysisOptions {
  facing: CameraFacing;
  framesPerSecond: number;
  isDeviceUpright: boolean;
  onFrame: (frame: PoseFrame) => void;
  onError: (error: Error) => void;
}

export interface FrameAnalyzer {
  frameProcessor: ReadonlyFrameProcessor;
  /** Applies `options`, and delivers results until the returned function is called. */
  subscribe(options: AnalysisOptions): () => void;
}

/** Returns the whole of `frame` as upright RGB. The next call overwrites the pixels. */
function readUprightPixels(
  frame: Frame,
  resize: ResizePlugin['resize'],
  isLandscapeReversed: boolean,
): ImageSize & { pixels: Uint8Array } {
  'worklet';
  const { width, height } = frame;
  const { widthPixels, heightPixels } = getSourceSize(width, height);
  const rotation = getUprightRotation(frame.orientation, isLandscapeReversed);
  // The plugin crops, then scales, then rotates. Without `crop` it takes a centre crop.
  const pixels = resize(frame, {
    crop: { x: 0, y: 0, width, height },
    scale: { width: widthPixels, height: heightPixels },
    rotation,
    pixelFormat: 'rgb',
    dataType: 'uint8',
  });
  return rotation === '90deg' || rotation === '270deg'
    ? { pixels, widthPixels: heightPixels, heightPixels: widthPixels }
    : { pixels, widthPixels, heightPixels };
}

/** Creates the frame processor. Pixels stay on the camera's thread; only numbers leave it. */
export function createFrameAnalyzer(models: Record<PoseModelName, BoxedModel>): FrameAnalyzer {
  const { resize } = createResizePlugin();
  const framesPerSecond = Worklets.createSharedValue(1);
  const isDeviceUpright = Worklets.createSharedValue(true);
  const isLandscapeReversed = Worklets.createSharedValue(false);

  let subscriber: AnalysisOptions | null = null;
  // An object would arrive as a native proxy, on which each property read is a call into C++.
  const sendFrame = Worklets.createRunOnJS((json: string) => {
    subscriber?.onFrame(JSON.parse(json) as PoseFrame);
  });
  const sendError = Worklets.createRunOnJS((message: string) => {
    subscriber?.onError(new Error(message));
  });

  const frameProcessor = createFrameProcessor((frame) => {
    'worklet';
    const state = (globalThis.poseWorkletState ??= { tracker: createPoseTracker(), drainEndMs: 0 });
    // `frame.timestamp` is in nanoseconds on Android and in milliseconds on iOS.
    const timestampMs = performance.now();
    if (timestampMs < state.drainEndMs) return;
    if (!isFrameDue(state.tracker, timestampMs, framesPerSecond.value)) return;

    try {
      const { pixels, widthPixels, heightPixels } = readUprightPixels(
        frame,
        resize,
        isLandscapeReversed.value,
      );
      const poseFrame = trackPose(
        state.tracker,
        { pixels, widthPixels, heightPixels, timestampMs, isDeviceUpright: isDeviceUpright.value },
        (modelName, input) => models[modelName].unbox().runSync([input]),
      );
      void sendFrame(JSON.stringify(poseFrame));
    } catch (error) {
      // vision-camera reports an uncaught error as fatal, which terminates a release build.
      void sendError(String(error));
    }
    state.drainEndMs = performance.now() + QUEUE_DRAIN_MS;
  });

  return {
    frameProcessor,
    subscribe(options) {
      framesPerSecond.value = options.framesPerSecond;
      isDeviceUpright.value = options.isDeviceUpright;
      isLandscapeReversed.value = hasReversedLandscape(options.facing);
      subscriber = options;
      return () => {
        if (subscriber === options) subscriber = null;
      };
    },
  };
}
