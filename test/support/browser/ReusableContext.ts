import type { Browser, BrowserContext, BrowserContextOptions } from '@playwright/test';

/**
 * One browser context for consecutive tests of a worker. Its first page keeps the downloaded and
 * compiled scripts, so the app starts in a third of the CPU time that a new context needs.
 */
export class ReusableContext {
  private readonly browser: Browser;
  private context: BrowserContext | null = null;
  private optionsJson = '';

  constructor(browser: Browser) {
    this.browser = browser;
  }

  /** Returns the previous context if `options` are unchanged, and a new one otherwise. */
  async acquireContext(options: BrowserContextOptions): Promise<BrowserContext> {
    const optionsJson = JSON.stringify(options);
    if (this.context === null || optionsJson !== this.optionsJson) {
      await this.context?.close();
      this.context = await this.browser.newContext(options);
      this.optionsJson = optionsJson;
      await this.context.newPage();
    }
    return this.context;
  }
}

/**
 * Leaves `context` with one blank page and no stored data of `origin`. Routes, init scripts,
 * emulated media and event listeners persist, so a test must remove those that it adds.
 */
export async function resetContext(context: BrowserContext, origin: string): Promise<void> {
  const [page = await context.newPage(), ...otherPages] = context.pages();
  await Promise.all(otherPages.map((otherPage) => otherPage.close()));
  // The app writes to `localStorage` when it unloads, so the storage is cleared afterwards.
  await page.goto('about:blank');
  await page.mouse.move(0, 0);
  await page.mouse.up();
  const session = await context.newCDPSession(page);
  await session.send('Storage.clearDataForOrigin', {
    origin,
    storageTypes: 'indexeddb,local_storage',
  });
  await session.send('Page.resetNavigationHistory');
  await session.detach();
}
