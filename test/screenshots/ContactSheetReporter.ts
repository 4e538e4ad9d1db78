import { chromium, type Page } from '@playwright/test';
import type { Reporter, Suite } from '@playwright/test/reporter';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { basename, dirname, join, relative } from 'node:path';

import baseConfig from '../../playwright.config';
import { SCREENSHOT_ANNOTATION } from './screenshotPaths';

const SCREENS_PER_SHEET = 4;

const SHEET_CSS = `
  body { display: inline-flex; gap: 20px; margin: 0; padding: 14px 20px 20px; background: #24282b; }
  figure { margin: 0; color: #dfe4e6; font: 14px/28px sans-serif; }
  img { display: block; zoom: 0.5; border-radius: 56px; outline: 2px solid #4a5257; }`;

function createFigureHtml(path: string): string {
  const caption = `${basename(path, '.png')} · ${basename(dirname(path))}`;
  const source = `data:image/png;base64,${readFileSync(path, 'base64')}`;
  return `<figure><figcaption>${caption}</figcaption><img src="${source}"></figure>`;
}

function deleteSheets(variantDirectory: string): void {
  const featureDirectory = dirname(variantDirectory);
  readdirSync(featureDirectory)
    .filter((name) => name.startsWith(`${basename(variantDirectory)}-sheet-`))
    .forEach((name) => rmSync(join(featureDirectory, name)));
}

async function writeSheets(page: Page, variantDirectory: string, paths: string[]): Promise<void> {
  deleteSheets(variantDirectory);
  for (let index = 0; index < paths.length; index += SCREENS_PER_SHEET) {
    const figures = paths.slice(index, index + SCREENS_PER_SHEET).map(createFigureHtml);
    const sheetPath = `${variantDirectory}-sheet-${index / SCREENS_PER_SHEET + 1}.png`;
    await page.setContent(`<!doctype html><style>${SHEET_CSS}</style>${figures.join('')}`);
    await page.locator('body').screenshot({ path: sheetPath });
    console.log(`Contact sheet: ${relative(process.cwd(), sheetPath)}`);
  }
}

/** Puts the run's screenshots side by side, in source order, in `FEATURE/VARIANT-sheet-N.png`. */
export default class ContactSheetReporter implements Reporter {
  private rootSuite: Suite | null = null;

  onBegin(_config: unknown, rootSuite: Suite): void {
    this.rootSuite = rootSuite;
  }

  async onEnd(): Promise<void> {
    const paths = (this.rootSuite?.allTests() ?? [])
      .flatMap((test) => test.results.at(-1)?.annotations ?? [])
      .filter(({ type }) => type === SCREENSHOT_ANNOTATION)
      .flatMap(({ description }) => description ?? []);
    if (paths.length === 0) {
      return;
    }
    const browser = await chromium.launch(baseConfig.use?.launchOptions);
    try {
      const page = await browser.newPage({
        viewport: { width: 1700, height: 920 },
        deviceScaleFactor: 1.2,
      });
      for (const directory of new Set(paths.map(dirname))) {
        await writeSheets(
          page,
          directory,
          paths.filter((path) => dirname(path) === directory),
        );
      }
    } finally {
      await browser.close();
    }
  }
}
