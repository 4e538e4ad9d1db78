import { expect, type Page } from '@playwright/test';
import { basename, join } from 'node:path';

import { getLanguageResources } from '../../src/i18n/resources';
import { MINIMUM_TOUCH_SIZE } from '../../src/ui/theme/metrics';
import { listAxeFindings } from '../support/expectAccessible';
import { test as appTest } from '../support/fixtures';
import { listClippedText, listSmallTouchTargets, listUntranslatedKeys } from './screenAudits';
import { SCREENSHOT_ANNOTATION, SCREENSHOT_DIRECTORY } from './screenshotPaths';

/** Longer than the app's transitions (250 ms) and its text refresh interval (200 ms). */
const SETTLING_TIME_MS = 400;
/** axe is slow, and roles, labels and minimum sizes are the same in every variant. */
const ACCESSIBILITY_VARIANT = 'dark';
const FEATURE_NAMES = Object.keys(getLanguageResources('en'));

interface ScreenshotFixtures {
  /**
   * Writes `output/screenshots/FEATURE/VARIANT/NAME.png` and audits the screen with soft assertions.
   * `page` defaults to the first phone.
   */
  readonly captureScreen: (name: string, page?: Page) => Promise<void>;
}

async function auditText(page: Page, name: string): Promise<void> {
  expect.soft(await page.evaluate(listClippedText), `${name}: clipped text`).toEqual([]);
  const untranslatedKeys = await page.evaluate(listUntranslatedKeys, FEATURE_NAMES);
  expect.soft(untranslatedKeys, `${name}: untranslated keys`).toEqual([]);
}

async function auditAccessibility(page: Page, name: string): Promise<void> {
  const smallTargets = await page.evaluate(listSmallTouchTargets, MINIMUM_TOUCH_SIZE);
  expect.soft(smallTargets, `${name}: touch targets under ${MINIMUM_TOUCH_SIZE} dp`).toEqual([]);
  expect.soft(await listAxeFindings(page), `${name}: axe findings`).toEqual([]);
}

export const test = appTest.extend<ScreenshotFixtures>({
  captureScreen: async ({ page: firstPage }, use, testInfo) => {
    const featureName = basename(testInfo.file, '.spec.ts');
    await use(async (name, page = firstPage) => {
      const path = join(SCREENSHOT_DIRECTORY, featureName, testInfo.project.name, `${name}.png`);
      // A phone has no hover state.
      await page.mouse.move(0, 0);
      await page.waitForTimeout(SETTLING_TIME_MS);
      await expect.soft(page.locator('[data-is-map-drawing=true]:visible')).toHaveCount(0);
      await page.screenshot({ path });
      testInfo.annotations.push({ type: SCREENSHOT_ANNOTATION, description: path });
      await auditText(page, name);
      if (testInfo.project.name === ACCESSIBILITY_VARIANT) {
        await auditAccessibility(page, name);
      }
    });
  },
});

export { expect };
