import { type CompiledModel, loadAndCompile, Tensor } from '@litertjs/core';

import type { PoseFrame } from '@/pose/poseFrame';
import {
  continueTracking,
  createPoseTracker,
  type PoseModelName,
  type PoseTracker,
  startTracking,
} from '@/pose/tracking/poseTracker';
import type { SourceImage } from '@/pose/tracking/sourceImage';

/** For each model, a function that resolves with its outputs in order. */
export type PoseModels = Record<PoseModelName, (input: ArrayBuffer) => Promise<ArrayBuffer[]>>;

/** Analyses consecutive frames of one camera. A call must settle before the next one starts. */
type PoseEstimator = (image: SourceImage) => Promise<PoseFrame>;

async function runModel(model: CompiledModel, input: ArrayBuffer): Promise<ArrayBuffer[]> {
  const inputTensor = new Tensor(new Float32Array(input), model.getInputDetails()[0].shape);
  const outputTensors = await model.run([inputTensor]).finally(() => inputTensor.delete());
  // toTypedArray copies each tensor out of the WebAssembly heap into a buffer of its own.
  const outputs = outputTensors.map((tensor) => tensor.toTypedArray().buffer as ArrayBuffer);
  outputTensors.forEach((tensor) => tensor.delete());
  return outputs;
}

/** Compiles both models for the CPU. `loadLiteRt` must have been called. */
export async function compilePoseModels(
  modelBytes: Record<PoseModelName, Uint8Array>,
): Promise<PoseModels> {
  const detector = await loadAndCompile(modelBytes.detector, { accelerator: 'wasm' });
  const landmarks = await loadAndCompile(modelBytes.landmarks, { accelerator: 'wasm' });
  return {
    detector: (input) => runModel(detector, input),
    landmarks: (input) => runModel(landmarks, input),
  };
}

/** Returns the asynchronous counterpart of `trackPose`. */
export function createPoseEstimator(
  models: PoseModels,
  tracker: PoseTracker = createPoseTracker(),
): PoseEstimator {
  return async (image) => {
    let step = startTracking(tracker, image);
    while (!step.isDone) {
      step = continueTracking(tracker, image, step, await models[step.modelName](step.input));
    }
    return step.frame;
  };
}
