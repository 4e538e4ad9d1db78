import type { Page } from '@playwright/test';
import { basename, join } from 'node:path';

import { test as appTest } from '../support/fixtures';
import { SCREENSHOT_ANNOTATION, SCREENSHOT_DIRECTORY } from './screenshotPaths';

/** Longer than the app's transitions (250 ms) and its text refresh interval (200 ms). */
const SETTLING_TIME_MS = 400;

interface ScreenshotFixtures {
  /** Writes `output/screenshots/FEATURE/VARIANT/NAME.png`. `page` defaults to the first phone. */
  readonly captureScreen: (name: string, page?: Page) => Promise<void>;
}

export const test = appTest.extend<ScreenshotFixtures>({
  captureScreen: async ({ page: firstPage }, use, testInfo) => {
    const featureName = basename(testInfo.file, '.spec.ts');
    await use(async (name, page = firstPage) => {
      const path = join(SCREENSHOT_DIRECTORY, featureName, testInfo.project.name, `${name}.png`);
      // A phone has no hover state.
      await page.mouse.move(0, 0);
      await page.waitForTimeout(SETTLING_TIME_MS);
      await page.screenshot({ path });
      testInfo.annotations.push({ type: SCREENSHOT_ANNOTATION, description: path });
    });
  },
});

export { expect } from '@playwright/test';
