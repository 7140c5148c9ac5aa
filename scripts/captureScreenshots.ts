import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { parseArgs } from 'node:util';

const { values, positionals: fileFilters } = parseArgs({
  allowPositionals: true,
  options: { 'output-directory': { type: 'string' } },
});
const outputDirectory = values['output-directory'];

if (outputDirectory === undefined) {
  console.error('Usage: npm run capture:screenshots -- --output-directory DIR [FILE_FILTER...]');
  process.exit(2);
}

const { status } = spawnSync(
  process.execPath,
  [
    require.resolve('@playwright/test/cli'),
    'test',
    ...fileFilters,
    '--project=regular',
    '--project=small',
  ],
  {
    env: { ...process.env, SCREENSHOT_DIRECTORY: path.resolve(outputDirectory) },
    stdio: 'inherit',
  },
);
process.exit(status ?? 1);
