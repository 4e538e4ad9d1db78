import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';
import type { AppOptions } from '../support/fixtures';

export default defineConfig<AppOptions>({
  ...baseConfig,
  testDir: '.',
  // A test captures and audits up to ten screens.
  timeout: 180_000,
  reporter: [['list'], ['./ContactSheetReporter.ts']],
  use: { ...baseConfig.use, deviceScaleFactor: 2 },
  projects: [
    { name: 'dark' },
    { name: 'light', use: { defaultSetup: { theme: 'light' } } },
    { name: 'night', use: { defaultSetup: { theme: 'night' } } },
    { name: 'arabic', use: { defaultSetup: { language: 'ar' } } },
    { name: 'french', use: { defaultSetup: { language: 'fr' } } },
    { name: 'small', use: { viewport: { width: 320, height: 568 } } },
    { name: 'large-text', use: { defaultSetup: { simulatorState: { fontScale: 2 } } } },
  ],
});
