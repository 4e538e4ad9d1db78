import { expect, test } from '../support/fixtures';
import { dragMarker, openMeasureScreen, pressButton } from '../support/screens/measureSetup';
import { openSettings, openSettingsRow } from '../support/screens/settingsScreens';

const RULER_SETUP = { simulatorState: { arAvailability: 'unsupported' } } as const;

/** Returns the toast of a saved measurement, once it has finished sliding in. */
async function saveMeasurement(phone) {
  await pressButton(phone, 'Save');
  const toast = phone.page.getByRole('status');
  await expect(toast).toBeInViewport({ ratio: 1 });
  // A hover waits until the element has stopped moving.
  await toast.hover();
  return toast;
}

test('a toast is above the footer', async ({ openApp, page }) => {
  const phone = await openMeasureScreen(openApp, RULER_SETUP);

  const toastBox = await (await saveMeasurement(phone)).boundingBox();

  const buttonBox = await page.getByRole('button', { name: 'Save' }).boundingBox();
  expect(buttonBox.y - (toastBox.y + toastBox.height)).toBeCloseTo(8, 0);
});

test('a toast does not move the footer at 200% text', async ({ openApp, page }) => {
  const phone = await openMeasureScreen(openApp, {
    simulatorState: { ...RULER_SETUP.simulatorState, fontScale: 2 },
  });
  const button = page.getByRole('button', { name: 'Save' });
  await button.hover();
  const expectedBox = await button.boundingBox();

  await saveMeasurement(phone);

  expect(await button.boundingBox()).toEqual(expectedBox);
});

test('a toast does not change the length on the ruler', async ({ openApp, page }) => {
  const phone = await openMeasureScreen(openApp, RULER_SETUP);
  await dragMarker(phone, 600);
  const expectedLength = await page.getByRole('slider').getAttribute('aria-valuetext');

  await saveMeasurement(phone);

  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', expectedLength);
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

test('a toast is scrolled into view with the action of a full-screen state', async ({
  openApp,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const phone = await openApp({ simulatorState: { fontScale: 2 } });
  await openSettings(phone);
  await openSettingsRow(phone, 'backup.restore.title');
  const button = page.getByRole('button', { name: 'Choose a file' });
  await button.waitFor();

  await phone.evaluate(({ runtime }) =>
    runtime.feedback.showToast({ tone: 'error', message: 'The file picker did not open' }),
  );

  await expect(page.getByRole('status')).toBeInViewport({ ratio: 1 });
  await expect(button).toBeInViewport({ ratio: 1 });
});
