// Exports the iOS and Android release bundles, and checks their contents and sizes.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory, PROJECT_DIRECTORY, runExpo } from './runExpo';

const MAX_BUNDLE_MEGABYTES = 6;
const MAX_ASSET_MEGABYTES = 15;

/** The detector and the landmark model. */
const EXPECTED_MODEL_COUNT = 2;

/** Bytes 4 to 7 of every TensorFlow Lite model. */
const TFLITE_FILE_IDENTIFIER = 'TFL3';

const DEVELOPMENT_SOURCE_PATTERN =
  /^\/(dev|test|e2e|benchmarks|scripts|server(?!\/src\/rules))\/|\.test\.tsx?$/;

/** React Native ships no Hermes compiler for Linux on Arm, so there the JavaScript is measured. */
const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');

/** One platform's entry in the export's metadata.json. Paths are relative to that file. */
interface PlatformFiles {
  bundle: string;
  assets: { path: string }[];
}

function sumMegabytes(filePaths: string[]): number {
  return filePaths.reduce((sum, filePath) => sum + statSync(filePath).size, 0) / 1e6;
}

function isModelFile(filePath: string): boolean {
  return readFileSync(filePath).toString('latin1', 4, 8) === TFLITE_FILE_IDENTIFIER;
}

function checkSources(sourceMapPath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  assert.ok(sources.includes('/index.tsx'), 'Expected source paths relative to the project.');
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
  );
}

function checkSize(label: string, filePaths: string[], maxMegabytes: number): void {
  const megabytes = sumMegabytes(filePaths);
  const summary = `${label}: ${megabytes.toFixed(2)} MB, limit ${maxMegabytes} MB`;
  assert.ok(megabytes <= maxMegabytes, summary);
  console.log(summary);
}

// app.config.ts refuses a release without an https address. These bundles are never run.
process.env.EXPO_PUBLIC_API_URL = 'https://api.invalid';

const outputDirectory = createTemporaryDirectory();
runExpo(
  [
    'export',
    ...['--output-dir', outputDirectory, '--source-maps', '--max-workers', '2'],
    ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
  ],
  PROJECT_DIRECTORY,
);

const { fileMetadata }: { fileMetadata: Record<string, PlatformFiles> } = JSON.parse(
  readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'),
);

for (const platform of ['ios', 'android']) {
  const { bundle, assets } = fileMetadata[platform];
  const bundlePath = path.join(outputDirectory, bundle);
  const assetPaths = assets.map((asset) => path.join(outputDirectory, asset.path));

  checkSources(`${bundlePath}.map`);
  assert.equal(
    assetPaths.filter(isModelFile).length,
    EXPECTED_MODEL_COUNT,
    `Expected ${EXPECTED_MODEL_COUNT} pose models among the ${platform} assets.`,
  );
  checkSize(
    `${platform} ${HAS_HERMES_COMPILER ? 'Hermes bytecode' : 'JavaScript'}`,
    [bundlePath],
    MAX_BUNDLE_MEGABYTES,
  );
  checkSize(`${platform} assets`, assetPaths, MAX_ASSET_MEGABYTES);
}
