import { defineConfig } from '@playwright/test';
import which from 'which';

import { API_PORT, API_URL, PREVIEW_PORT, PREVIEW_URL } from './e2e/support/addresses';
import { getMorningTimeZone } from './e2e/support/timeZone';

const databaseUrl = new URL(
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432',
);
databaseUrl.pathname = '/tallyfive_browser_test';

export default defineConfig({
  forbidOnly: true,
  fullyParallel: true,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  globalSetup: './e2e/support/buildPreview.ts',
  use: {
    actionTimeout: 30_000,
    baseURL: PREVIEW_URL,
    colorScheme: 'dark',
    locale: 'en-GB',
    permissions: ['camera', 'clipboard-read', 'clipboard-write'],
    timezoneId: getMorningTimeZone(),
    viewport: { width: 390, height: 844 },
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: ['--use-fake-device-for-media-stream'],
    },
  },
  projects: [
    // One worker, because some tests move the dev server's clock.
    { name: 'acceptance', testDir: 'e2e/acceptance', workers: 1 },
    { name: 'regular', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
    {
      name: 'small',
      testDir: 'e2e/screenshots',
      use: { deviceScaleFactor: 2, viewport: { width: 320, height: 568 } },
    },
  ],
  webServer: [
    {
      command: 'npm run dev --prefix server -- --reset',
      env: { DATABASE_URL: databaseUrl.href, HOST: '127.0.0.1', PORT: String(API_PORT) },
      url: `${API_URL}/health`,
      reuseExistingServer: !process.env.CI,
      timeout: 180_000,
    },
    {
      command: `expo start dev --offline --port ${PREVIEW_PORT}`,
      env: { EXPO_PUBLIC_API_URL: API_URL },
      url: PREVIEW_URL,
      reuseExistingServer: !process.env.CI,
      timeout: 180_000,
    },
  ],
});
