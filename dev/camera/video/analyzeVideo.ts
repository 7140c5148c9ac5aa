import type { PoseCameraProps, PoseCameraStatus } from '@/services/camera';

import { createPoseEstimator } from '../liteRt/createPoseEstimator';
import { captureImage } from './captureImage';
import { loadPoseModels } from './loadPoseModels';
import { playVideoInput, type VideoInput } from './playVideoInput';

interface AnalysisOptions extends Pick<PoseCameraProps, 'onFrame' | 'onStatusChange'> {
  input: VideoInput;
  signal: AbortSignal;
  getFramesPerSecond: () => number;
}

/** The browser's media APIs reject with a DOMException, and LiteRT and `fetch` do not. */
function getFailureStatus(error: unknown): PoseCameraStatus {
  if (!(error instanceof DOMException)) return 'modelFailed';
  return error.name === 'NotFoundError' ? 'noCamera' : 'cameraFailed';
}

/** Plays `input` in `video` and runs the real pose models on its frames until `signal` aborts. */
export async function analyzeVideo(
  video: HTMLVideoElement,
  options: AnalysisOptions,
): Promise<void> {
  const { input, signal, getFramesPerSecond, onFrame, onStatusChange } = options;
  try {
    onStatusChange('modelLoading');
    const estimatePose = createPoseEstimator(await loadPoseModels());
    signal.throwIfAborted();
    await playVideoInput(video, input, signal);
    signal.throwIfAborted();
    onStatusChange('ready');

    while (!signal.aborted) {
      const frame = await estimatePose(captureImage(video));
      signal.throwIfAborted();
      onFrame(frame);
      const delayMs = frame.timestampMs + 1000 / getFramesPerSecond() - performance.now();
      await new Promise((resolve) => setTimeout(resolve, delayMs));
    }
  } catch (error) {
    if (signal.aborted) return;
    console.warn('The preview camera stopped.', error);
    onStatusChange(getFailureStatus(error));
  }
}
