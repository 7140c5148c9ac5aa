import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.join(__dirname, '..');

/** Creates an empty directory that is removed when the process exits. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'tallyfive-'));
  process.on('exit', () => rmSync(directory, { recursive: true }));
  return directory;
}

/** Runs Expo's CLI in `directory` without prompts or network calls, and throws if it fails. */
export function runExpo(args: string[], directory: string): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: directory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
