import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { resetContext } from '../support/browser/ReusableContext';
import { expectAccessible } from '../support/expectAccessible';
import { expect, test } from '../support/fixtures';

const LAPTOP_VIEWPORT = { width: 1366, height: 700 };

async function openPreview(page: Page, path = '/') {
  await page.goto(path);
  await expect(page.getByRole('tab', { name: 'Motion' })).toBeVisible();
  return page.mainFrame().childFrames()[0];
}

function countTargets() {
  return window.preview?.runtime.store.targets.getValue().length;
}

function subscribeToHeading() {
  window.preview.runtime.heading.subscribe(() => {});
}

function getHeading() {
  return window.preview.runtime.heading.getValue();
}

/** A flat phone in Paris that points at magnetic east for 20 s. */
function createEastwardLog() {
  const rows = Array.from({ length: 1000 }, (_, index) => [
    `${index / 50},accelerometer,0,0,9.81,`,
    `${index / 50},gyroscope,0,0,0,`,
    `${index / 50},magnetometer,-21,0,-43.6,`,
  ]);
  return Buffer.from(['timestamp_s,sensor,x,y,z,w', ...rows.flat()].join('\n'));
}

test.describe('frame and panel', () => {
  test.use({ viewport: LAPTOP_VIEWPORT });

  test('fits a 390 × 844 phone into a laptop window', async ({ page }) => {
    const frame = await openPreview(page);

    expect(await frame.evaluate(() => [innerWidth, innerHeight])).toEqual([390, 844]);
    await expect(page.getByTitle('Phone')).toBeInViewport({ ratio: 0.999 });
    await expectAccessible(page);
  });

  test('fits the phone into a narrow window', async ({ page }) => {
    await page.setViewportSize({ width: 360, height: 900 });

    await openPreview(page);

    await expect(page.getByTitle('Phone')).toBeInViewport({ ratio: 0.999 });
  });

  test('shows the calibration control without scrolling at 1280 × 720', async ({ page }) => {
    await page.setViewportSize({ width: 1280, height: 720 });

    await openPreview(page);

    await expect(page.getByRole('button', { name: 'Wave a figure-eight' })).toBeInViewport();
  });

  test('starts with realistic sensors', async ({ page }) => {
    await openPreview(page);

    await expect(page.getByRole('switch', { name: 'Realistic sensors' })).toBeChecked();
  });

  test('turns the app’s heading with the slider', async ({ page }) => {
    const frame = await openPreview(page);
    await page.getByRole('switch', { name: 'Realistic sensors' }).click();
    await frame.evaluate(subscribeToHeading);

    await page.getByRole('slider', { name: 'Heading' }).fill('40');
    await page.getByRole('tab', { name: 'Permissions' }).click();
    await page
      .getByRole('combobox', { name: /^Location/ })
      .first()
      .selectOption('granted');

    await expect
      .poll(() => frame.evaluate(getHeading))
      .toEqual(expect.objectContaining({ trueHeadingDeg: expect.closeTo(40, 0) }));
  });

  test('makes the app’s heading follow a replayed log', async ({ page }) => {
    const frame = await openPreview(page);
    await frame.evaluate(subscribeToHeading);

    await page
      .getByLabel('Replay a sensor log')
      .setInputFiles({ name: 'east.csv', mimeType: 'text/csv', buffer: createEastwardLog() });

    await expect
      .poll(() => frame.evaluate(getHeading))
      .toEqual(expect.objectContaining({ magneticHeadingDeg: expect.closeTo(90, 0) }));
  });

  test('names a file that is not a sensor log', async ({ page }) => {
    await openPreview(page);

    await page
      .getByLabel('Replay a sensor log')
      .setInputFiles({ name: 'places.csv', mimeType: 'text/csv', buffer: Buffer.from('lat\n1') });

    await expect(page.getByRole('alert')).toContainText('places.csv is not a sensor log');
  });

  test('keeps the position when the latitude is out of range', async ({ page }) => {
    const frame = await openPreview(page);
    await page.getByRole('tab', { name: 'Position and time' }).click();

    await page.getByLabel('Latitude').fill('91');
    await page.keyboard.press('Enter');

    await expect(page.getByRole('alert')).toContainText('90');
    expect(await frame.evaluate(() => window.preview.simulator.getState().position.lat)).toBe(
      48.853,
    );
  });

  test('erases the sample data on a reset', async ({ page }) => {
    const frame = await openPreview(page);
    await page.getByRole('button', { name: 'Load sample data' }).click();
    await expect.poll(() => frame.evaluate(countTargets)).toBeGreaterThan(0);

    page.once('dialog', (dialog) => dialog.accept());
    await page.getByRole('button', { name: 'Reset to fresh install' }).click();

    await expect(async () => expect(await frame.evaluate(countTargets)).toBe(0)).toPass();
  });
});

test.describe('phone page', () => {
  test('keeps the database, files and simulator state across a reload', async ({ openApp }) => {
    const phone = await openApp({ sampleData: ['targets'] });
    await phone.simulator.setState({ isAirplaneMode: true });
    await phone.evaluate(({ services }) => services.fileStorage.writeBytes('a', Uint8Array.of(7)));

    await phone.page.reload();

    const restoredData = await phone.evaluate(async ({ runtime, services, simulator }) => {
      await runtime.store.openDatabase();
      return {
        targetName: runtime.store.targets.getEntity('hotel')?.name,
        byteCount: await services.fileStorage.getByteCount('a'),
        isAirplaneMode: simulator.getState().isAirplaneMode,
      };
    });
    expect(restoredData).toEqual({ targetName: 'Hotel', byteCount: 1, isAirplaneMode: true });
  });

  test('has no data after the reset between two tests', async ({ openApp, context, page }) => {
    const phone = await openApp({
      sampleData: ['targets'],
      simulatorState: { isAirplaneMode: true },
    });

    await resetContext(context, new URL(page.url()).origin);
    await page.goto('/phone.html');

    await phone.evaluate(({ runtime }) => runtime.store.openDatabase());
    expect(await page.evaluate(countTargets)).toBe(0);
    expect(await phone.simulator.getState()).toMatchObject({ isAirplaneMode: false });
  });

  test('gives a second phone its own disk', async ({ openApp }) => {
    const firstPhone = await openApp({ sampleData: ['targets'] });
    const secondPhone = await openApp({ phoneName: 'second' });

    await firstPhone.restartApp();

    await expect.poll(() => firstPhone.page.evaluate(countTargets)).toBe(6);
    expect(await secondPhone.page.evaluate(countTargets)).toBe(0);
  });

  test('answers a permission request with the choice in the prompt', async ({ openApp, page }) => {
    const phone = await openApp();

    const status = phone.evaluate(({ services }) =>
      services.permissions.requestPermission('camera'),
    );
    await page.getByRole('button', { name: 'Don’t ask again' }).click();

    expect(await status).toBe('blocked');
  });

  test('copies the file that the user chooses in the picker', async ({ openApp, page }) => {
    page.once('filechooser', (chooser) =>
      chooser.setFiles({ name: 'walk.gpx', mimeType: 'text/xml', buffer: Buffer.from('<gpx/>') }),
    );
    const phone = await openApp();

    const result = await phone.evaluate(({ services }) => services.filePicker.pickFile(100));

    expect(result).toMatchObject({ status: 'picked', file: { name: 'walk.gpx', byteCount: 6 } });
  });

  test('downloads a shared file', async ({ openApp, page }) => {
    const phone = await openApp();
    const bytes = Uint8Array.of(1, 2, 255);
    await phone.queueFileToPick({ name: 'a.bin', bytes });
    const download = page.waitForEvent('download');

    await phone.evaluate(async ({ services }) => {
      const { file } = await services.filePicker.pickFile(100);
      await services.shareSheet.shareFile(file.path, 'application/octet-stream');
    });

    expect(readFileSync(await (await download).path())).toEqual(Buffer.from(bytes));
    expect((await phone.takeSharedFile()).bytes).toEqual(bytes);
  });

  test('keeps the tab bar above the home bar', async ({ openApp }) => {
    const { page } = await openApp();

    const { y, height } = await page.getByRole('tab', { name: 'Tools' }).boundingBox();

    expect(844 - y - height).toBe(34);
  });

  test('puts the first tab on the right in Arabic', async ({ openApp }) => {
    const { page, t } = await openApp({ language: 'ar' });

    const { x } = await page.getByRole('tab', { name: t('common.tabs.compass') }).boundingBox();

    expect(x).toBeGreaterThan(390 / 2);
  });

  test('scales a 12 dp tab label only up to its multiplier of 1.2', async ({ openApp }) => {
    const { page } = await openApp({ simulatorState: { fontScale: 2 } });

    await expect(page.getByRole('tab').getByText('Tools')).toHaveCSS('font-size', '14.4px');
  });

  test('reports a console error to the fixture', async ({ page, browserErrors }) => {
    await page.evaluate(() => console.error('Expected'));

    await expect.poll(() => browserErrors.splice(0)).toEqual(['Console error: Expected']);
  });
});
