import { RUG_CORNERS_M } from '../../dev/fakes/media/ar/room';
import type { Phone } from '../support/browser/Phone';
import { expect, test } from '../support/fixtures';
import { LINK_STATE, openLinkScreen } from '../support/screens/linkScreens';
import { dropPin, openSourceTab } from '../support/screens/mapSetup';
import {
  addPoints,
  aimCamera,
  openMeasureScreen,
  pressButton,
} from '../support/screens/measureSetup';
import { startRecording, UNDERGROUND, walkSteps } from '../support/screens/trackScreens';

const TAP_INTERVAL_MS = 120;

/** The second tap goes to the same position, whatever has replaced the button. */
async function doubleTapButton({ page }: Phone, name: string) {
  await page.getByRole('button', { name, exact: true }).last().hover();
  await page.mouse.down();
  await page.mouse.up();
  await page.waitForTimeout(TAP_INTERVAL_MS);
  await page.mouse.down();
  await page.mouse.up();
}

async function openRulerCalibration(openApp) {
  const simulatorState = { arAvailability: 'unsupported' } as const;
  const phone = await openMeasureScreen(openApp, { simulatorState });
  await pressButton(phone, 'Calibrate');
  return phone;
}

test('Start session does not end the session', async ({ openApp, page }) => {
  const phone = await openApp({ simulatorState: LINK_STATE });
  await openLinkScreen(phone, 'host');

  await doubleTapButton(phone, phone.t('link.host.action'));

  await expect(page.getByTestId('session-code')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('Return does not cancel the return', async ({ openApp, page }) => {
  const phone = await openApp({ simulatorState: UNDERGROUND });
  await startRecording(phone);
  await walkSteps(phone, 20, 0);

  await doubleTapButton(phone, phone.t('track.actions.return'));
  await phone.simulator.advanceTime(4000);

  await expect(page.getByTestId('trail-guidance')).toBeVisible();
});

test('Use this spot does not save the target', async ({ openApp }) => {
  const phone = await openApp({ simulatorState: { isAirplaneMode: true } });
  await openSourceTab(phone, 'map');
  await phone.page.getByRole('img', { name: 'Scale' }).waitFor();
  await dropPin(phone, 0.25, 0.5);

  await doubleTapButton(phone, 'Use this spot');

  expect(await phone.evaluate(({ runtime }) => runtime.store.targets.getValue())).toEqual([]);
});

test('Close shape does not add a point', async ({ openApp, page }) => {
  const phone = await openMeasureScreen(openApp);
  await addPoints(phone, RUG_CORNERS_M);
  const [firstCornerM] = RUG_CORNERS_M;
  // With no offset, a further point would be rejected as a duplicate of the first.
  await aimCamera(phone, { ...firstCornerM, x: firstCornerM.x + 0.025 });

  await doubleTapButton(phone, 'Close shape');

  await expect(page.getByRole('radio', { name: 'Area' })).toBeChecked();
  await expect(page.getByText('Floor found · 4 points')).toBeVisible();
});

test('saving a calibration does not save a measurement', async ({ openApp }) => {
  const phone = await openRulerCalibration(openApp);

  await doubleTapButton(phone, 'Save');

  expect(await phone.evaluate(({ runtime }) => runtime.store.measurements.getValue())).toEqual([]);
});

test('Got it does not skip the location step', async ({ openApp, page }) => {
  const phone = await openApp({ isFreshInstall: true });
  await page.getByRole('button', { name: 'Continue' }).click();

  await doubleTapButton(phone, 'Got it');

  await expect(page.getByRole('button', { name: 'Allow location' })).toBeVisible();
});

test('a stepper counts both taps', async ({ openApp, page }) => {
  const phone = await openRulerCalibration(openApp);
  const getMarkerY = async () => (await page.getByRole('slider').boundingBox()).y;
  const initialY = await getMarkerY();
  await pressButton(phone, phone.t('measure.calibration.smaller'));
  await pressButton(phone, phone.t('measure.calibration.smaller'));

  await doubleTapButton(phone, phone.t('measure.calibration.larger'));

  await expect.poll(getMarkerY).toBeCloseTo(initialY, 1);
});
