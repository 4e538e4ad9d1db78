import type { Page } from '@playwright/test';

import type { Phone } from '../support/browser/Phone';
import { expectAccessible } from '../support/expectAccessible';
import { expect, test } from '../support/fixtures';

test.use({ defaultSetup: { isFreshInstall: true } });

async function skipToCalibration(page: Page) {
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Got it' }).click();
  await page.getByRole('button', { name: 'Not now' }).click();
}

async function performCalibration({ page, simulator }: Phone) {
  await page.getByRole('progressbar', { name: 'Calibration progress' }).waitFor();
  await expect.poll(simulator.getActiveResources).toContain('motionSensors');
  await simulator.waveFigureEight();
}

function getStoredCalibration(phone: Phone) {
  return phone.evaluate(({ runtime }) => runtime.store.magnetometerCalibration.getValue());
}

test('restarts right-to-left when Arabic is chosen', async ({ openApp, page }) => {
  const phone = await openApp();

  const restart = page.waitForEvent('load');
  await page.getByRole('radio', { name: 'العربية' }).click();
  await restart;

  await expect(page.getByRole('heading', { name: 'اعرف طريقك' })).toBeVisible();
  expect(await phone.simulator.getState()).toMatchObject({ isRightToLeft: true });
});

test('requests only the location permission', async ({ openApp, page }) => {
  const { simulator } = await openApp({
    simulatorState: { promptAnswers: { location: 'denied' } },
  });

  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Got it' }).click();
  await page.getByRole('button', { name: 'Allow location' }).click();

  await expect(page.getByText('4 of 4')).toBeVisible();
  expect(await simulator.getEventDetails('permissionPrompt')).toEqual(['location']);
});

test('on iOS, the only way on is Continue, which shows the system prompt', async ({
  openApp,
  page,
}) => {
  const { simulator } = await openApp({
    simulatorState: { requiresNeutralRationale: true, promptAnswers: { location: 'blocked' } },
  });
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Got it' }).click();
  await expect(page.getByText('3 of 4')).toBeVisible();
  await expect(page.getByRole('button', { name: /Allow|Not now/ })).toHaveCount(0);

  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByText('4 of 4')).toBeVisible();
  expect(await simulator.getEventDetails('permissionPrompt')).toEqual(['location']);
});

test('has no accessibility violation in any step', async ({ openApp, page }) => {
  await openApp();

  for (const buttonName of ['Continue', 'Got it', 'Not now', 'Skip for now']) {
    const button = page.getByRole('button', { name: buttonName });
    await button.waitFor();
    await expectAccessible(page);
    await button.click();
  }
});

test('stores the hard-iron offset that a figure eight measures', async ({ openApp, page }) => {
  const hardIronOffsetUt = { x: 20, y: -40, z: 90 };
  const phone = await openApp({ simulatorState: { hardIronOffsetUt } });
  await skipToCalibration(page);

  await performCalibration(phone);

  expect((await getStoredCalibration(phone))?.offsetUt).toEqual([
    expect.closeTo(hardIronOffsetUt.x, 0),
    expect.closeTo(hardIronOffsetUt.y, 0),
    expect.closeTo(hardIronOffsetUt.z, 0),
  ]);
});

test('offers a retry in place of storing a disturbed calibration', async ({ openApp, page }) => {
  const phone = await openApp({ simulatorState: { hasMagneticDisturbance: true } });
  await skipToCalibration(page);
  await performCalibration(phone);
  expect(await getStoredCalibration(phone)).toBeNull();

  await phone.simulator.setState({ hasMagneticDisturbance: false });
  await page.getByRole('button', { name: 'Try again' }).click();
  await performCalibration(phone);

  await expect(page.getByRole('button', { name: 'Open compass' })).toBeEnabled();
});

test('omits calibration on a phone without a magnetometer', async ({ openApp, page }) => {
  await openApp({ simulatorState: { hasMagnetometer: false } });

  await skipToCalibration(page);

  await expect(page.getByRole('tab', { name: 'Compass' })).toBeVisible();
});

test('does not return after a restart', async ({ openApp, page }) => {
  const phone = await openApp();
  await skipToCalibration(page);
  await page.getByRole('button', { name: 'Skip for now' }).click();

  await phone.restartApp();

  await expect(page.getByRole('tab', { name: 'Compass' })).toBeVisible();
});
