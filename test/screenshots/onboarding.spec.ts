import { openNavigateScreen } from '../support/screens/openNavigateScreen';
import { test } from './fixtures';

const DISTURBED_SETUP = {
  sampleData: ['targets'],
  simulatorState: { hasMagneticDisturbance: true },
} as const;

/** Presses the action of Navigate's banner, which a compact layout keeps in a dialog. */
async function openCalibration({ page, t }) {
  await page.getByText(t('compass.banners.poor.title')).last().click();
  await page.getByRole('button', { name: t('guidance.poorCompass.action'), exact: true }).click();
}

test('steps', async ({ openApp, captureScreen }) => {
  const phone = await openApp({ isFreshInstall: true, simulatorState: { timeScale: 0 } });
  const { page, simulator, t } = phone;
  await captureScreen('language');
  await page.getByRole('button', { name: t('common.actions.continue') }).click();
  await captureScreen('way-back');
  await page.getByRole('button', { name: t('onboarding.wayBack.next') }).click();
  await captureScreen('permissions');
  await page.getByRole('button', { name: t('onboarding.permissions.skip') }).click();
  await page.getByRole('progressbar').waitFor();
  await phone.evaluate((preview) => preview.simulator.motion.figureEight.startWave());
  await simulator.advanceTime(9000);
  await captureScreen('calibration');
  await simulator.waveFigureEight();
  await captureScreen('calibration-succeeded');
});

test('permissions on iOS', async ({ openApp, captureScreen }) => {
  const { page, t } = await openApp({
    isFreshInstall: true,
    simulatorState: { requiresNeutralRationale: true },
  });
  await page.getByRole('button', { name: t('common.actions.continue') }).click();
  await page.getByRole('button', { name: t('onboarding.wayBack.next') }).click();
  await captureScreen('permissions-ios');
});

test('calibration near metal', async ({ openApp, captureScreen }) => {
  const phone = await openApp(DISTURBED_SETUP);
  await openNavigateScreen(phone);
  await openCalibration(phone);
  await captureScreen('recalibration');
  await phone.simulator.waveFigureEight();
  await captureScreen('recalibration-rejected');
});

const AVAILABLE_SENSORS = {
  'no-magnetometer': ['accelerometer', 'gyroscope'],
  'system-calibration-only': ['accelerometer', 'gyroscope', 'magnetometer'],
};

for (const [name, availableSensors] of Object.entries(AVAILABLE_SENSORS)) {
  test(name, async ({ openApp, captureScreen }) => {
    const phone = await openApp(DISTURBED_SETUP);
    await openNavigateScreen(phone);
    // The sensors change after the banner appears, because it needs a magnetometer.
    await phone.evaluate(({ services }, sensors) => {
      services.motionSensors.hasSensor = (sensor) => sensors.includes(sensor);
    }, availableSensors);
    await openCalibration(phone);
    await captureScreen(name);
  });
}
