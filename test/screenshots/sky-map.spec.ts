import { LUXOR } from '../support/data/skySites';
import { createCameraAttitude, openSkyMap, searchSkyMap } from '../support/screens/pointingScreens';
import {
  choosePlace,
  closeSheet,
  getButton,
  openSkyTab,
  selectSkyTab,
} from '../support/screens/skyScreens';
import { test } from './fixtures';

function showEventOnMap({ page, t }) {
  return page
    .getByRole('dialog')
    .getByRole('button', { name: t('sky.openMap') })
    .click();
}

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

  await closeSheet(phone);
  await page.mouse.move(100, 300);
  await page.mouse.down();
  await page.mouse.move(160, 300, { steps: 3 });
  await page.mouse.up();
  await searchSkyMap(phone, t('skyObjects.satellites.iss'));
  await getButton(phone, t('skyMap.guide')).waitFor();
  await captureScreen('11-satellite');
});

test('a close pair at its time', async ({ openApp, captureScreen }) => {
  const phone = await openSkyTab(openApp);
  const { page, t } = phone;
  await selectSkyTab(phone, 'events');
  await getButton(phone, /°/).click();
  await showEventOnMap(phone);
  await page.getByRole('img', { name: t('skyObjects.bodies.jupiter') }).waitFor();
  await captureScreen('12-close-pair');

  await getButton(phone, /2027/).click();
  await captureScreen('13-date');
});

test('an eclipse at a chosen place', async ({ openApp, captureScreen }) => {
  const phone = await openSkyTab(openApp);
  const { page, t } = phone;
  await choosePlace(phone, { ...LUXOR, name: 'Luxor', purpose: 'planning' });
  await selectSkyTab(phone, 'events');
  await page.getByRole('checkbox', { name: t('skyEvents.filters.eclipses') }).click();
  await getButton(phone, t('skyEvents.solarEclipse.total')).click();
  await showEventOnMap(phone);
  await page.getByRole('img', { name: t('skyObjects.bodies.sun') }).waitFor();
  await captureScreen('14-eclipse');
});

test('sensor states', async ({ openApp, captureScreen }) => {
  const phone = await openApp({
    unixTimeMs: Date.parse('2027-01-15T14:00:00Z'),
    simulatorState: { hasSatelliteSignal: false, ...createCameraAttitude(205, 20) },
  });
  const { page, simulator, t } = phone;
  await openSkyMap(phone);
  await captureScreen('15-searching');

  await simulator.setState({ hasSatelliteSignal: true, hasMagneticDisturbance: true });
  await page.getByRole('button', { name: t('skyMap.layers.title') }).waitFor();
  await simulator.advanceTime(10_000);
  await page.getByText(t('compass.banners.disturbed.title')).waitFor();
  // The disturbed heading would otherwise keep the map drawing.
  await simulator.setState({ timeScale: 0 });
  await captureScreen('16-poor-accuracy-by-day');
});
