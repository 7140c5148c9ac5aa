import { getGlobalLiteRtPromise, loadLiteRt } from '@litertjs/core';
import landmarksAsset from '@mediapipe/pose/pose_landmark_full.tflite';
import detectorAsset from '@mediapipe/pose/pose_solution_packed_assets.data';
import { Asset } from 'expo-asset';

import { compilePoseModels, type PoseModels } from '../liteRt/createPoseEstimator';

/** dev/public/litert links to the `wasm` directory of @litertjs/core. */
const WASM_DIRECTORY_URL = '/litert/';

let modelsPromise: Promise<PoseModels> | null = null;

async function fetchAssetBytes(asset: number): Promise<Uint8Array> {
  const { uri } = Asset.fromModule(asset);
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`Fetching uri=${uri} failed with status=${response.status}.`);
  return new Uint8Array(await response.arrayBuffer());
}

function logRuntimeMessage(message: string): void {
  if (/^(INFO|WARNING):/.test(message)) console.debug(message);
  else console.error(message);
}

async function loadRuntime(): Promise<void> {
  // LiteRT takes Emscripten's options from the global `Module`. Without `printErr`, its messages of
  // every severity become console errors.
  Object.assign(globalThis, { Module: { printErr: logRuntimeMessage } });
  await loadLiteRt(WASM_DIRECTORY_URL);
}

async function fetchAndCompileModels(): Promise<PoseModels> {
  const [detector, landmarks] = await Promise.all([
    fetchAssetBytes(detectorAsset),
    fetchAssetBytes(landmarksAsset),
    getGlobalLiteRtPromise() ?? loadRuntime(),
  ]);
  return compilePoseModels({ detector, landmarks });
}

/** Loads the models once per page. After a failure, the next call tries again. */
export function loadPoseModels(): Promise<PoseModels> {
  modelsPromise ??= fetchAndCompileModels().catch((error: unknown) => {
    modelsPromise = null;
    throw error;
  });
  return modelsPromise;
}
