import { chromium, type FullConfig } from '@playwright/test';

import { PREVIEW_URL } from './addresses';

const BUILD_TIMEOUT_MS = 600_000;

/** Loads the preview once, so that Metro's first build does not count against a test's timeout. */
export default async function buildPreview(config: FullConfig) {
  const browser = await chromium.launch(config.projects[0].use.launchOptions);
  const page = await browser.newPage();
  await page.goto(PREVIEW_URL, { timeout: BUILD_TIMEOUT_MS, waitUntil: 'networkidle' });
  await browser.close();
}
