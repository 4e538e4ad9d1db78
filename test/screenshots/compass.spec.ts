import { computeDestination } from '../../src/core/geodesy/bearing';
import type { OpenAppOptions } from '../support/fixtures';
import { createOutdatedCalibration, setShowOnCompass } from '../support/screens/compassSetup';
import { expect, test } from './fixtures';

const WITH_TARGETS = { sampleData: ['targets'] } as const;

const STATES: Record<string, OpenAppOptions> = {
  compass: {},
  'no-targets': { sampleData: [] },
  'magnetic-north-facing-south': {
    settings: { northRef: 'magnetic' },
    simulatorState: { trueHeadingDeg: 182 },
  },
  'poor-accuracy-location-denied': {
    simulatorState: {
      systemCalibrationErrorUt: { x: 0, y: 0, z: -35 },
      permissions: { location: 'denied' },
    },
  },
  'magnetic-disturbance': { simulatorState: { hasMagneticDisturbance: true } },
  driving: { simulatorState: { travelMode: 'driving' } },
  'no-magnetometer': { simulatorState: { hasMagnetometer: false } },
  'model-outdated': { unixTimeMs: Date.UTC(2031, 0, 1) },
  'location-blocked': { simulatorState: { permissions: { location: 'blocked' } } },
  'location-approximate': { simulatorState: { permissions: { location: 'approximate' } } },
  'location-switched-off': { simulatorState: { isLocationEnabled: false } },
  'no-fix': { simulatorState: { hasSatelliteSignal: false } },
  'inaccurate-fix': { simulatorState: { fixAccuracyM: 120 } },
};

for (const [name, options] of Object.entries(STATES)) {
  test(name, async ({ openApp, captureScreen }) => {
    const { page, simulator } = await openApp({ ...WITH_TARGETS, ...options });
    await expect(page.getByTestId('heading')).toBeVisible();
    await simulator.advanceTime(10_000);
    await captureScreen(name);
  });
}

test('no heading yet', async ({ openApp, captureScreen }) => {
  const { page, t } = await openApp({ simulatorState: { timeScale: 0 } });
  await expect(page.getByText(t('compass.dial.starting.title'))).toBeVisible();
  await captureScreen('starting');
});

test('outdated calibration', async ({ openApp, captureScreen }) => {
  const phone = await openApp(WITH_TARGETS);
  await phone.evaluate(
    ({ runtime }, calibration) => runtime.store.magnetometerCalibration.setValue(calibration),
    createOutdatedCalibration(await phone.simulator.getState()),
  );
  await phone.simulator.advanceTime(10_000);
  await phone.page.getByText(phone.t('compass.banners.outdated.title')).scrollIntoViewIfNeeded();
  await captureScreen('outdated-calibration');
});

test('mark here', async ({ openApp, captureScreen }) => {
  const { page, t } = await openApp(WITH_TARGETS);
  await page.getByRole('button', { name: t('compass.mark.action') }).click();
  await captureScreen('marked');
  await page.getByRole('button', { name: t('common.actions.rename') }).click();
  await captureScreen('rename');
});

test('mark after a ride', async ({ openApp, captureScreen }) => {
  const { page, simulator, t } = await openApp({ simulatorState: { travelMode: 'driving' } });
  await simulator.advanceTime(10_000);
  await simulator.setState({ travelMode: 'still' });
  await simulator.advanceTime(7000);
  await page.getByRole('button', { name: t('compass.mark.action') }).click();
  await page.getByText(t('compass.mark.carQuestion.message')).waitFor();
  await captureScreen('mark-car-question');
});

test('locating', async ({ openApp, captureScreen }) => {
  const { page, simulator, t } = await openApp({
    simulatorState: { hasSatelliteSignal: false, timeScale: 0 },
  });
  await simulator.advanceTime(2000);
  await page.getByRole('button', { name: t('compass.mark.action') }).click();
  await captureScreen('locating');
});

test('signal lost', async ({ openApp, captureScreen }) => {
  const { page, simulator, t } = await openApp(WITH_TARGETS);
  await expect(page.getByTestId('target-card')).toBeAttached();
  await simulator.setState({ hasSatelliteSignal: false });
  await simulator.skipTime(180_000);
  await page.getByText(t('common.location.lost.title')).scrollIntoViewIfNeeded();
  await captureScreen('signal-lost');
  await page.getByRole('button', { name: t('compass.mark.action') }).click();
  await page.getByText(t('compass.mark.stale.title')).waitFor();
  await captureScreen('mark-stale-position');
});

test('200% text on a small screen', async ({ openApp, captureScreen, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp({ ...WITH_TARGETS, simulatorState: { fontScale: 2 } });
  await expect(page.getByTestId('target-card')).toBeAttached();
  await captureScreen('small-large-text');
  await page.getByTestId('target-card').scrollIntoViewIfNeeded();
  await captureScreen('small-large-text-scrolled');
});

test('Arabic on a small screen', async ({ openApp, captureScreen, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp({ ...WITH_TARGETS, language: 'ar' });
  await expect(page.getByTestId('target-card')).toBeAttached();
  await captureScreen('small-arabic');
});

test('sheets', async ({ openApp, captureScreen }) => {
  const { page, t } = await openApp(WITH_TARGETS);
  await page.getByRole('button', { name: t('compass.position.title'), exact: true }).click();
  await captureScreen('position');
  await page.keyboard.press('Escape');
  await page.getByRole('button', { name: t('compass.north.true') }).click();
  await captureScreen('north-reference');
});

test('count pin', async ({ openApp, captureScreen }) => {
  const phone = await openApp(WITH_TARGETS);
  await setShowOnCompass(phone, true);
  const locatePin = (count: number) =>
    phone.page.getByRole('button', { name: phone.t('compass.pins.group', { count }) });
  // A smaller dial merges one more pin.
  const countPin = locatePin(4).or(locatePin(5));
  await expect(countPin).toBeVisible();
  await captureScreen('count-pin');
  // A retried click would scroll the clipped corners of the dial into view.
  await countPin.click({ force: true });
  await captureScreen('count-pin-list');
});

test('hidden targets', async ({ openApp, captureScreen }) => {
  const phone = await openApp(WITH_TARGETS);
  await setShowOnCompass(phone, false);
  await phone.page.getByText(phone.t('compass.card.hidden.title')).scrollIntoViewIfNeeded();
  await captureScreen('hidden-targets');
});

test('locked bearing', async ({ openApp, captureScreen }) => {
  const { page, simulator, t } = await openApp({
    settings: { refreshMode: 'fixed', fixedIntervalS: 1 },
  });
  await simulator.advanceTime(3000);
  await page.getByRole('button', { name: t('compass.bearing.lock') }).click();
  await simulator.advanceTime(3000);
  await captureScreen('bearing-on-course');
  const start = (await simulator.getState()).position;
  await simulator.setState({
    position: computeDestination(computeDestination(start, 312, 420), 42, 7.6),
  });
  await simulator.rotatePhone({ trueHeadingDeg: 336 });
  await simulator.advanceTime(3000);
  await page.getByTestId('bearing-card').scrollIntoViewIfNeeded();
  await captureScreen('bearing-off-course');
  await page.getByTestId('bearing-card').click();
  await captureScreen('bearing-options');
  await page.getByRole('button', { name: t('compass.bearing.type') }).click();
  await page.getByRole('textbox').fill('400');
  await captureScreen('bearing-typed');
});

test('bearing lock with Battery Saver', async ({ openApp, captureScreen }) => {
  const { page, simulator, t } = await openApp({ simulatorState: { isBatterySaverOn: true } });
  await simulator.advanceTime(3000);
  await page.getByRole('button', { name: t('compass.bearing.lock') }).click();
  await simulator.advanceTime(3000);
  await expect(page.getByRole('button', { name: t('compass.bearing.unlock') })).toBeInViewport({
    ratio: 1,
  });
  await captureScreen('bearing-battery-saver');
  await page.getByRole('button', { name: t('common.background.battery_saver.title') }).click();
  await captureScreen('banner-dialog');
});
