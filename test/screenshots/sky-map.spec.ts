import { createCameraAttitude, openSkyMap, searchSkyMap } from '../support/pointingScreens';
import { test } from './fixtures';

test('guidance', async ({ openApp, captureScreen }) => {
  const phone = await openApp({ simulatorState: createCameraAttitude(146, 33) });
  const { simulator, t } = phone;
  await openSkyMap(phone);
  await simulator.advanceTime(1000);
  await captureScreen('01-orion');

  await searchSkyMap(phone, t('skyObjects.bodies.jupiter'));
  await simulator.rotatePhone({ trueHeadingDeg: 100, pitchDeg: 120 });
  await captureScreen('02-guiding');

  await simulator.rotatePhone(createCameraAttitude(88, 17));
  await captureScreen('03-found');
});

test('the Sun', async ({ openApp, captureScreen }) => {
  const phone = await openApp({
    unixTimeMs: Date.parse('2027-01-11T17:05:00Z'),
    simulatorState: createCameraAttitude(228, 10),
  });
  const { page, t } = phone;
  await openSkyMap(phone);
  await searchSkyMap(phone, t('skyObjects.bodies.sun'));
  await captureScreen('04-sun-warning');

  await page.getByRole('button', { name: t('common.actions.continue') }).click();
  await captureScreen('05-below-horizon');
});

test('manual mode', async ({ openApp, captureScreen }) => {
  const phone = await openApp({
    simulatorState: { hasMagnetometer: false, position: { lat: -24.6, lon: -70.4 } },
    unixTimeMs: Date.parse('2027-07-05T03:00:00Z'),
  });
  const { page, t } = phone;
  await openSkyMap(phone);
  await page.getByRole('button', { name: t('skyMap.zoomOut') }).click();
  await captureScreen('06-no-compass');

  await page.getByRole('button', { name: t('common.actions.close'), exact: true }).click();
  await page.mouse.click(200, 260);
  await captureScreen('07-identified');
});

test('sheets', async ({ openApp, captureScreen }) => {
  const phone = await openApp({ sampleData: ['satellites'] });
  const { page, t } = phone;
  await openSkyMap(phone);
  await page.getByText(t('skyMap.raiseHint')).waitFor();
  await captureScreen('08-pointing-down');

  await page.getByRole('button', { name: t('skyMap.layers.title') }).click();
  await captureScreen('09-layers');

  await page.keyboard.press('Escape');
  await page.getByRole('button', { name: t('skyMap.search.title') }).click();
  await captureScreen('10-search');

  await page.keyboard.press('Escape');
  await page.mouse.move(100, 300);
  await page.mouse.down();
  await page.mouse.move(160, 300, { steps: 3 });
  await page.mouse.up();
  await searchSkyMap(phone, t('skyObjects.satellites.iss'));
  await page.getByText(t('skyMap.aim.found', { name: t('skyObjects.satellites.iss') })).waitFor();
  await captureScreen('11-satellite');
});
