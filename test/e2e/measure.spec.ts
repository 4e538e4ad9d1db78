import { PICTURE_CORNERS_M, RUG_CORNERS_M } from '../../dev/fakes/media/ar/room';
import { expectAccessible } from '../support/expectAccessible';
import { expect, test } from '../support/fixtures';
import {
  addPoints,
  aimCamera,
  dragMarker,
  openMeasureScreen,
  pressButton,
  selectTab,
} from '../support/screens/measureSetup';

/** The simulated display has 460 px per inch and 3 px per dp. */
const DP_PER_MM = 460 / 25.4 / 3;
const WITHOUT_AR = { arAvailability: 'unsupported' } as const;

test('acceptance 10: Area stays disabled with 2 points', async ({ openApp }) => {
  const phone = await openMeasureScreen(openApp);

  await addPoints(phone, RUG_CORNERS_M.slice(0, 2));

  await expect(phone.page.getByText('Floor found · 2 points')).toBeVisible();
  await expect(phone.page.getByRole('radio', { name: 'Area' })).toBeDisabled();
  await expectAccessible(phone.page);
});

test('a 2 m × 1.4 m rectangle on the floor measures 2.80 m²', async ({ openApp }) => {
  const phone = await openMeasureScreen(openApp);

  await addPoints(phone, RUG_CORNERS_M);
  await phone.page.getByRole('radio', { name: 'Area' }).click();

  await expect(phone.page.getByLabel('2.80 square metres')).toBeVisible();
});

test('a 2 m × 1.4 m rectangle on the wall measures 2.80 m²', async ({ openApp }) => {
  const phone = await openMeasureScreen(openApp);

  await addPoints(phone, PICTURE_CORNERS_M);
  await aimCamera(phone, PICTURE_CORNERS_M[0]);
  await pressButton(phone, 'Close shape');

  await expect(phone.page.getByLabel('2.80 square metres')).toBeVisible();
});

test('a saved length and its photo survive a restart', async ({ openApp }) => {
  const phone = await openMeasureScreen(openApp);
  const { page } = phone;
  const photo = page.getByRole('img', { name: 'Photo of the measurement' });
  await addPoints(phone, RUG_CORNERS_M.slice(0, 2));
  await pressButton(phone, 'Save');
  await pressButton(phone, 'View');
  await expect(photo).toBeVisible();

  await phone.restartApp();
  await selectTab(phone, 'Tools');
  await page.getByRole('button', { name: 'Measure' }).click();
  await pressButton(phone, 'Measurements');
  await page.getByRole('button', { name: '2.00 metres' }).click();

  await expect.poll(() => photo.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
});

test('shares a length with its photo', async ({ openApp }) => {
  const phone = await openMeasureScreen(openApp);
  await addPoints(phone, RUG_CORNERS_M.slice(0, 2));
  await pressButton(phone, 'Save');
  await pressButton(phone, 'View');
  await phone.page.getByRole('img', { name: 'Photo of the measurement' }).waitFor();

  await pressButton(phone, 'Share');

  expect((await phone.shareExport()).name).toMatch(/\.jpeg$/);
  expect(await phone.simulator.getEventDetails('sharedText')).toEqual([
    expect.stringContaining('2.00'),
  ]);
});

test('dragging the ruler marker by 14 mm adds 1.4 cm', async ({ openApp }) => {
  const phone = await openMeasureScreen(openApp, { simulatorState: WITHOUT_AR });

  await dragMarker(phone, 14 * DP_PER_MM);

  await expect(phone.page.getByLabel('6.4 centimetres')).toBeVisible();
  await expectAccessible(phone.page);
});

test('calibration rescales the ruler', async ({ openApp }) => {
  const phone = await openMeasureScreen(openApp, { simulatorState: WITHOUT_AR });
  const marker = phone.page.getByRole('slider', { name: 'Ruler marker' });
  const uncalibratedY = (await marker.boundingBox()).y;

  await pressButton(phone, 'Calibrate');
  await dragMarker(phone, 0.1 * 53.98 * DP_PER_MM);
  await pressButton(phone, 'Save');

  await expect(phone.page.getByText('Not calibrated')).toBeHidden();
  expect((await marker.boundingBox()).y - uncalibratedY).toBeCloseTo(0.1 * 50 * DP_PER_MM, 0);
});

test('the centimetre scale stays on the left in Arabic', async ({ openApp }) => {
  const { page, t } = await openMeasureScreen(openApp, {
    language: 'ar',
    simulatorState: WITHOUT_AR,
  });

  const unitLabel = page.locator('svg + div').getByText(t('units.symbols.centimetre'));

  expect((await unitLabel.boundingBox()).x).toBeLessThan(page.viewportSize().width / 4);
});

test('the level shows the slope and the corner to lower', async ({ openApp }) => {
  const phone = await openMeasureScreen(openApp, { simulatorState: WITHOUT_AR });
  await selectTab(phone, 'Level');

  await phone.simulator.rotatePhone({ pitchDeg: 1.8, rollDeg: -2.4 });
  await phone.simulator.advanceTime(1000);

  await expect(phone.page.getByLabel('3.0 degrees')).toBeVisible();
  await expect(phone.page.getByText('Lower the top right corner')).toBeVisible();
  await expectAccessible(phone.page);
});

test('the CSV export has the new name of a renamed measurement', async ({ openApp }) => {
  const phone = await openMeasureScreen(openApp, {
    sampleData: ['measurements'],
    simulatorState: WITHOUT_AR,
  });
  await pressButton(phone, 'Measurements');
  await phone.page.getByRole('button', { name: 'Living room rug' }).click();
  await pressButton(phone, 'Rename');
  await phone.page.getByRole('textbox').fill('Hall, north');
  await pressButton(phone, 'Save');
  await pressButton(phone, 'Back');

  await pressButton(phone, 'Export all as CSV');

  const csvText = new TextDecoder().decode((await phone.shareExport()).bytes);
  expect(csvText).toContain('"Hall, north",area,2.8,m2,6.8,2 1.4 2 1.4');
});
