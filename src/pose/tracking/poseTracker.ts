// The phone runs this directory in a worklets-core runtime. There a function must be defined
// before its first use, and typed arrays must be arguments, never captured variables.
import type { Keypoint, PoseFrame } from '../poseFrame';
import { decodeDetection, DETECTOR_INPUT_SIZE_PIXELS } from './decodeDetection';
import { decodeLandmarks, LANDMARK_INPUT_SIZE_PIXELS } from './decodeLandmarks';
import { createInputTensor, fillInputTensor, type InputTensor } from './inputTensor';
import { getFrameRegion, type Region } from './region';
import { assertPixelLayout, computeMeanLuma, type SourceImage } from './sourceImage';

export type PoseModelName = 'detector' | 'landmarks';

/** Mutable state that is kept between the frames of one camera. */
export interface PoseTracker {
  tensors: Record<PoseModelName, InputTensor>;
  /** Where the body was in the previous frame, or null when the detector must find it. */
  bodyRegion: Region | null;
  /** When the last analysed frame was due. */
  lastDueMs: number;
}

/** A model run that the caller must perform before the frame's analysis can continue. */
interface InferenceStep {
  isDone: false;
  modelName: PoseModelName;
  input: ArrayBuffer;
  inputRegion: Region;
  /** The detector runs at most once for a frame. */
  hasDetectorRun: boolean;
}

type TrackingStep = InferenceStep | { isDone: true; frame: PoseFrame };

export function createPoseTracker(): PoseTracker {
  'worklet';
  return {
    tensors: {
      detector: createInputTensor(DETECTOR_INPUT_SIZE_PIXELS, -1),
      landmarks: createInputTensor(LANDMARK_INPUT_SIZE_PIXELS, 0),
    },
    bodyRegion: null,
    lastDueMs: Number.NEGATIVE_INFINITY,
  };
}

/**
 * Returns whether to analyse the camera frame at `timestampMs`, and advances the schedule if so.
 * The mean rate is `framesPerSecond` even where the camera's rate is no multiple of it.
 */
export function isFrameDue(
  tracker: PoseTracker,
  timestampMs: number,
  framesPerSecond: number,
): boolean {
  'worklet';
  const intervalMs = 1000 / framesPerSecond;
  const delayMs = timestampMs - tracker.lastDueMs - intervalMs;
  if (Math.round(delayMs) < 0) return false;
  // After a stall the schedule restarts, so that no burst of frames follows.
  tracker.lastDueMs = delayMs < intervalMs ? timestampMs - delayMs : timestampMs;
  return true;
}

function requestInference(
  tracker: PoseTracker,
  image: SourceImage,
  modelName: PoseModelName,
  inputRegion: Region,
  hasDetectorRun: boolean,
): TrackingStep {
  'worklet';
  const tensor = tracker.tensors[modelName];
  fillInputTensor(tensor, image, inputRegion);
  return { isDone: false, modelName, input: tensor.values.buffer, inputRegion, hasDetectorRun };
}

function completeFrame(image: SourceImage, keypoints: Keypoint[] | null): TrackingStep {
  'worklet';
  const { timestampMs, widthPixels, heightPixels, isDeviceUpright } = image;
  const meanLuma = computeMeanLuma(image.pixels);
  return {
    isDone: true,
    frame: { timestampMs, widthPixels, heightPixels, meanLuma, isDeviceUpright, keypoints },
  };
}

/** Returns the first step of analysing `image`. The detector runs only while nobody is tracked. */
export function startTracking(tracker: PoseTracker, image: SourceImage): TrackingStep {
  'worklet';
  assertPixelLayout(image);
  return tracker.bodyRegion === null
    ? requestInference(tracker, image, 'detector', getFrameRegion(image), false)
    : requestInference(tracker, image, 'landmarks', tracker.bodyRegion, false);
}

/** Consumes the model `outputs` of `step` and returns the next step. */
export function continueTracking(
  tracker: PoseTracker,
  image: SourceImage,
  step: InferenceStep,
  outputs: ArrayBuffer[],
): TrackingStep {
  'worklet';
  if (step.modelName === 'detector') {
    const detectedRegion = decodeDetection(outputs, step.inputRegion);
    return detectedRegion === null
      ? completeFrame(image, null)
      : requestInference(tracker, image, 'landmarks', detectedRegion, true);
  }

  const wasTracking = tracker.bodyRegion !== null;
  const pose = decodeLandmarks(outputs, step.inputRegion);
  tracker.bodyRegion = pose === null ? null : pose.bodyRegion;
  if (pose === null) {
    return step.hasDetectorRun ? completeFrame(image, null) : startTracking(tracker, image);
  }
  // The detector's region is rough, so a new pose is estimated again from its own region.
  return wasTracking
    ? completeFrame(image, pose.keypoints)
    : requestInference(tracker, image, 'landmarks', pose.bodyRegion, true);
}

/** Analyses `image` with a synchronous `runModel`, which returns the model's outputs in order. */
export function trackPose(
  tracker: PoseTracker,
  image: SourceImage,
  runModel: (modelName: PoseModelName, input: ArrayBuffer) => ArrayBuffer[],
): PoseFrame {
  'worklet';
  let step = startTracking(tracker, image);
  while (!step.isDone) {
    step = continueTracking(tracker, image, step, runModel(step.modelName, step.input));
  }
  return step.frame;
}
