import { expect, test as baseTest } from '@playwright/test';

import type { AppSetup } from '../../dev/AppSetup';
import { createPhoneUrl, DEFAULT_PHONE_NAME } from '../../dev/browser/launchParameters';
import { DEFAULT_UNIX_TIME_MS } from '../../dev/simulator/SimulatedClock';
import { monitorBrowser } from './browser/monitorBrowser';
import { Phone } from './browser/Phone';
import { resetContext, ReusableContext } from './browser/ReusableContext';

export interface OpenAppOptions extends AppSetup {
  /** Any name but the default opens another phone in a new page of the same browser context. */
  readonly phoneName?: string;
}

export interface AppOptions {
  /** Defaults for `openApp`. A screenshot variant sets them. */
  readonly defaultSetup: AppSetup;
}

interface AppFixtures {
  /** Erases the phone, sets it up and starts the app. */
  readonly openApp: (options?: OpenAppOptions) => Promise<Phone>;
  /** The test fails unless this is empty at its end. A test removes the errors that it expects. */
  readonly browserErrors: string[];
}

interface WorkerFixtures {
  readonly reusableContext: ReusableContext;
}

export const test = baseTest.extend<AppOptions & AppFixtures, WorkerFixtures>({
  defaultSetup: [{}, { option: true }],

  // The global setup sets the variable before it starts the workers.
  baseURL: process.env.PREVIEW_URL,

  reusableContext: [({ browser }, use) => use(new ReusableContext(browser)), { scope: 'worker' }],

  context: async (
    { reusableContext, baseURL, deviceScaleFactor, hasTouch, locale, timezoneId },
    use,
  ) => {
    const context = await reusableContext.acquireContext({
      deviceScaleFactor,
      hasTouch,
      locale,
      timezoneId,
    });
    await use(context);
    await resetContext(context, new URL(baseURL).origin);
  },

  page: async ({ context, viewport }, use) => {
    const [page] = context.pages();
    await page.setViewportSize(viewport);
    await use(page);
  },

  browserErrors: [
    async ({ context }, use) => {
      const { errors, stopMonitoring } = monitorBrowser(context);
      await use(errors);
      stopMonitoring();
      expect(errors, 'page errors, console errors and non-loopback requests').toEqual([]);
    },
    { auto: true },
  ],

  openApp: async ({ context, page, viewport, defaultSetup }, use) => {
    await use(async ({ phoneName = DEFAULT_PHONE_NAME, ...options } = {}) => {
      const setup: AppSetup = {
        unixTimeMs: DEFAULT_UNIX_TIME_MS,
        ...defaultSetup,
        ...options,
        simulatorState: { ...defaultSetup.simulatorState, ...options.simulatorState },
      };
      let phonePage = page;
      if (phoneName !== DEFAULT_PHONE_NAME) {
        phonePage = await context.newPage();
        await phonePage.setViewportSize(viewport);
      }
      await phonePage.goto(createPhoneUrl({ phoneName, setup }));
      const phone = new Phone(phonePage, setup.language ?? 'en');
      await phone.waitForApp();
      return phone;
    });
  },
});

export { expect };
