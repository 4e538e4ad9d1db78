import { expect, test } from '../support/fixtures';
import { openMeasureScreen, pressButton } from '../support/screens/measureSetup';

const RULER_SETUP = { simulatorState: { arAvailability: 'unsupported' } } as const;

/** Returns the toast of a saved measurement, once it has finished sliding in. */
async function saveMeasurement(phone) {
  await pressButton(phone, 'Save');
  const toast = phone.page.getByRole('status');
  await expect(toast.locator('..')).toHaveCSS('opacity', '1');
  return toast;
}

test('a toast is above the footer', async ({ openApp, page }) => {
  const phone = await openMeasureScreen(openApp, RULER_SETUP);

  const toastBox = await (await saveMeasurement(phone)).boundingBox();

  const buttonBox = await page.getByRole('button', { name: 'Save' }).boundingBox();
  // The gap of 8 and the footer's top padding of 12.
  expect(buttonBox.y - (toastBox.y + toastBox.height)).toBeCloseTo(20, 0);
});

test('a toast ends when its screen closes', async ({ openApp, page }) => {
  const phone = await openMeasureScreen(openApp, RULER_SETUP);
  await saveMeasurement(phone);
  // A toast younger than 250 ms moves to the next screen. The page's timers fire in order.
  await page.evaluate(() => new Promise((resolve) => setTimeout(resolve, 500)));

  await pressButton(phone, 'Back');
  await page.getByRole('heading', { name: 'Tools' }).waitFor();

  const readToast = () => phone.evaluate(({ runtime }) => runtime.feedback.toast.getValue());
  // The timeout is half of the 10 s after which the toast ends by itself.
  await expect.poll(readToast, { timeout: 5000 }).toBeNull();
});

test('the toast of an action that closes its screen is on the next', async ({ openApp, page }) => {
  const phone = await openMeasureScreen(openApp, RULER_SETUP);
  await pressButton(phone, 'Calibrate');

  await pressButton(phone, 'Save');

  await expect(page.getByRole('status')).toContainText(phone.t('measure.calibration.saved'));
});

test('a technical cause is behind Details', async ({ openApp, page }) => {
  const phone = await openApp();
  await phone.evaluate(({ runtime }) =>
    runtime.feedback.showToast({ tone: 'error', message: 'Not saved', details: 'ENOSPC' }),
  );
  await expect(page.getByRole('status')).not.toContainText('ENOSPC');

  await pressButton(phone, 'Details');

  await expect(page.getByRole('dialog')).toContainText('ENOSPC');
});
