import landmarksAssetId from '@mediapipe/pose/pose_landmark_full.tflite';
import detectorAssetId from '@mediapipe/pose/pose_solution_packed_assets.data';
import { Asset } from 'expo-asset';
import { loadTensorflowModel } from 'react-native-fast-tflite';
import { NitroModules } from 'react-native-nitro-modules';

import { createFrameAnalyzer, type BoxedModel, type FrameAnalyzer } from './frameAnalyzer';

async function loadModel(assetId: number): Promise<BoxedModel> {
  // In an Android release build an asset is a resource, which fast-tflite cannot open.
  // `downloadAsync` copies it to a file, and uses no network there.
  const { localUri, name } = await Asset.fromModule(assetId).downloadAsync();
  if (localUri === null) throw new Error(`Model asset "${name}" has no localUri.`);
  // An empty delegate list selects the CPU.
  return NitroModules.box(await loadTensorflowModel({ url: localUri }, []));
}

let analyzerPromise: Promise<FrameAnalyzer> | null = null;

/**
 * Resolves with the one analyzer of the process. Neither the models nor the resize plugin free
 * their native memory reliably, so they are created once. After a failure the next call retries.
 */
export function loadFrameAnalyzer(): Promise<FrameAnalyzer> {
  analyzerPromise ??= Promise.all([loadModel(detectorAssetId), loadModel(landmarksAssetId)])
    .then(([detector, landmarks]) => createFrameAnalyzer({ detector, landmarks }))
    .catch((error: unknown) => {
      analyzerPromise = null;
      throw error;
    });
  return analyzerPromise;
}
