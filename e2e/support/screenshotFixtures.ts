import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import path from 'node:path';

import { test as base, expect } from './fixtures';

interface ScreenshotFixtures {
  /** True at 320×568, where a test uses the longest names and the largest numbers. */
  isSmall: boolean;
  /** Writes a PNG of the current state in each colour scheme, and checks it with axe. */
  captureState: (stateName: string) => Promise<void>;
}

/** The longest that the rules allow: 24 and 30 characters. */
export const LONGEST_DISPLAY_NAME = 'Wilhelmina Montgomery-Wu';
export const LONGEST_TEAM_NAME = 'Wednesday Morning Workout Club';

async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .exclude('#controls')
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

export const test = base.extend<ScreenshotFixtures>({
  // Animations then end at once, so that a picture shows the final state.
  contextOptions: { reducedMotion: 'reduce' },
  isSmall: async ({ viewport }, provide) => {
    await provide(viewport?.width === 320);
  },
  captureState: async ({ phone, isSmall }, provide, testInfo) => {
    const outputDirectory = process.env.SCREENSHOT_DIRECTORY ?? testInfo.outputDir;
    const colorSchemes = isSmall ? (['dark'] as const) : (['light', 'dark'] as const);
    await provide(async (stateName) => {
      for (const colorScheme of colorSchemes) {
        await phone.page.emulateMedia({ colorScheme });
        const fileName = `${stateName}-${isSmall ? 'small' : colorScheme}.png`;
        await phone.screen.screenshot({ path: path.join(outputDirectory, fileName) });
        expect.soft(await findSeriousViolations(phone.page), fileName).toEqual([]);
      }
    });
  },
});

export { expect };
