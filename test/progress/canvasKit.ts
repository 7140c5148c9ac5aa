import initializeCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';
import { readFileSync } from 'node:fs';
import { TextDecoder } from 'node:util';

// Skia's Jest mock keeps the global that it finds when it is imported, so import this module first.
const canvasKit = {};
// Expo's TextDecoder lacks the UTF-16 that CanvasKit needs.
Object.assign(globalThis, { CanvasKit: canvasKit, TextDecoder });

/** Makes `Skia` draw for real, through its WebAssembly build. */
export async function loadCanvasKit() {
  await initializeCanvasKit(canvasKit);
}

export function readInterBold() {
  return readFileSync(require.resolve('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf'));
}
