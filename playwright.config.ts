import { defineConfig } from '@playwright/test';

import { findChromium } from './test/support/browser/findChromium';

// Workers inherit the variable. A directory per run lets several runs share one checkout.
process.env.TEST_RUN_ID ??= String(process.pid);

const DISABLED_CHROMIUM_FEATURES = [
  // These start a renderer for the address bar in every test, which slows each page load.
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // A streamed script bypasses V8's compilation cache, so each page load would parse it again.
  'BackgroundResourceFetch',
  'ScriptStreaming',
  // Chromium reads only the last `--disable-features`, so Playwright's own entries are repeated.
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: `${__dirname}/output/test-results/${process.env.TEST_RUN_ID}`,
  // With PREVIEW_URL set, tests use that server, such as `npm run dev`, in place of a build.
  globalSetup: process.env.PREVIEW_URL
    ? undefined
    : require.resolve('./test/support/browser/servePreviewBuild'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  // The timeouts allow for a machine that is ten times slower than an idle one.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Paris',
    actionTimeout: 45_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        `--disable-features=${DISABLED_CHROMIUM_FEATURES.join(',')}`,
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
        // Without a GPU, Chromium's own rasterizer is much faster than an emulated one.
        '--disable-gpu-compositing',
        '--disable-gpu-rasterization',
        // Text is drawn as on a phone: with grey antialiasing and no hinting.
        '--disable-lcd-text',
        '--font-render-hinting=none',
      ],
    },
  },
});
