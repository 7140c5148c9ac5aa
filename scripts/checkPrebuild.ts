// Generates the native projects in a temporary copy of the app, and checks their configuration.
import assert from 'node:assert/strict';
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { createTemporaryDirectory, PROJECT_DIRECTORY, runExpo } from './runExpo';

const { readAndroidManifestAsync } = AndroidConfig.Manifest;

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'plugins'];

const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  // Restores the reminders after a restart.
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.VIBRATE',
];

const EXPECTED_IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  // expo-dev-client's, which a build phase removes from release builds.
  'NSLocalNetworkUsageDescription',
];

function readText(directory: string, relativePath: string): string {
  return readFileSync(path.join(directory, relativePath), 'utf8');
}

function generateNativeProjects(): string {
  const directory = createTemporaryDirectory();
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_DIRECTORY, name), path.join(directory, name), { recursive: true });
  }
  symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(directory, 'node_modules'),
    'junction',
  );
  runExpo(['prebuild', '--no-install'], directory);
  return directory;
}

function listLibraryManifestPaths(): string[] {
  const { packages } = JSON.parse(readText(PROJECT_DIRECTORY, 'package-lock.json'));
  return Object.keys(packages)
    .map((packagePath) =>
      path.join(PROJECT_DIRECTORY, packagePath, 'android/src/main/AndroidManifest.xml'),
    )
    .filter((manifestPath) => existsSync(manifestPath));
}

/** Returns the permissions that remain once Gradle has merged `manifests`. */
function mergePermissions(manifests: AndroidConfig.Manifest.AndroidManifest[]): string[] {
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const permissions = new Set(entries.map(({ $ }) => $['android:name']));
  for (const { $ } of entries) {
    if ($['tools:node'] === 'remove') permissions.delete($['android:name']);
  }
  return [...permissions].sort();
}

async function checkAndroidManifests(directory: string): Promise<void> {
  const appManifestPath = path.join(directory, 'android/app/src/main/AndroidManifest.xml');
  const manifests = await Promise.all(
    [appManifestPath, ...listLibraryManifestPaths()].map(readAndroidManifestAsync),
  );
  assert.deepEqual(mergePermissions(manifests), EXPECTED_ANDROID_PERMISSIONS);

  for (const { $: attributes } of manifests.flatMap(({ manifest }) => manifest.application ?? [])) {
    assert.notEqual(
      attributes?.['android:usesCleartextTraffic'],
      'true',
      'A release manifest sets android:usesCleartextTraffic.',
    );
    assert.equal(
      attributes?.['android:networkSecurityConfig'],
      undefined,
      'A release manifest sets android:networkSecurityConfig, which can allow cleartext traffic.',
    );
  }
}

function checkCameraXVersion(directory: string): void {
  const libraryGradle = readText(
    directory,
    'node_modules/react-native-vision-camera/android/build.gradle',
  );
  const version = /camerax_version = "(.+)"/.exec(libraryGradle)?.[1];
  const modules = libraryGradle.match(/androidx\.camera:[\w-]+/g);
  assert.ok(version && modules, "vision-camera's build.gradle names no CameraX version.");

  const forcedModules = readText(directory, 'android/build.gradle').match(
    /(?<=resolutionStrategy\.force ')[^']+/g,
  );
  assert.deepEqual(
    forcedModules,
    modules.map((name) => `${name}:${version}`),
  );
}

function checkIosProject(directory: string): void {
  const infoPlist = readText(directory, 'ios/Tallyfive/Info.plist');
  assert.deepEqual(infoPlist.match(/\w+UsageDescription/g), EXPECTED_IOS_USAGE_KEYS);
  assert.match(infoPlist, /<key>NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  assert.doesNotMatch(infoPlist, /NSExceptionDomains|UIBackgroundModes/);
  assert.doesNotMatch(readText(directory, 'ios/Tallyfive/Tallyfive.entitlements'), /<key>/);
  assert.match(readText(directory, 'ios/Podfile'), /^\$VCEnableLocation=false$/m);
  assert.doesNotMatch(readText(directory, 'ios/Podfile.properties.json'), /useFrameworks/);
}

async function checkPrebuild(): Promise<void> {
  const directory = generateNativeProjects();
  await checkAndroidManifests(directory);
  checkCameraXVersion(directory);
  checkIosProject(directory);
  console.log('Permissions, CameraX version and transport security are as expected.');
}

void checkPrebuild();
