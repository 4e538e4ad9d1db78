import { test as baseTest, expect } from '@playwright/test';

import type { AppSetup } from '../../dev/AppSetup';
import { createPhoneUrl, DEFAULT_PHONE_NAME } from '../../dev/browser/launchParameters';
import { DEFAULT_UNIX_TIME_MS } from '../../dev/simulator/SimulatedClock';
import { monitorBrowser } from './monitorBrowser';
import { Phone } from './Phone';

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

export const test = baseTest.extend<AppOptions & AppFixtures>({
  defaultSetup: [{}, { option: true }],

  // The global setup sets the variable before it starts the workers.
  baseURL: process.env.PREVIEW_URL,

  browserErrors: [
    async ({ context }, use) => {
      const errors = monitorBrowser(context);
      await use(errors);
      expect(errors, 'page errors, console errors and non-loopback requests').toEqual([]);
    },
    { auto: true },
  ],

  openApp: async ({ context, page, defaultSetup }, use) => {
    await use(async ({ phoneName = DEFAULT_PHONE_NAME, ...options } = {}) => {
      const setup: AppSetup = {
        unixTimeMs: DEFAULT_UNIX_TIME_MS,
        ...defaultSetup,
        ...options,
        simulatorState: { ...defaultSetup.simulatorState, ...options.simulatorState },
      };
      const phonePage = phoneName === DEFAULT_PHONE_NAME ? page : await context.newPage();
      await phonePage.goto(createPhoneUrl({ phoneName, setup }));
      const phone = new Phone(phonePage, setup.language ?? 'en');
      await phone.waitForApp();
      return phone;
    });
  },
});

export { expect };
