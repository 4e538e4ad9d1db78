import { KAABA_POSITION } from '../../src/core/geodesy/qibla';
import { MS_PER_DAY } from '../../src/core/units/time';
import { createTileServerFixture } from '../support/screens/mapSetup';
import { openQibla } from '../support/screens/pointingScreens';
import { choosePlace } from '../support/screens/skyScreens';
import { test as screenshotTest } from './fixtures';

// With `MAP_ARCHIVE_DIRECTORY`, the map shows real tiles, which must cover Innsbruck.
const test = screenshotTest.extend(createTileServerFixture(process.env.MAP_ARCHIVE_DIRECTORY));
const INNSBRUCK = { lat: 47.2665, lon: 11.3935 };

test('guidance', async ({ openApp, captureScreen }) => {
  const { page, simulator, t } = await openApp({ simulatorState: { trueHeadingDeg: 87 } });
  await page.getByRole('tab', { name: t('common.tabs.sky') }).click();
  await page.getByRole('tab', { name: t('sky.tabs.qibla') }).click();
  await simulator.advanceTime(3000);
  await captureScreen('1-turning');

  await simulator.rotatePhone({ trueHeadingDeg: 119 });
  await captureScreen('2-facing');

  await simulator.setState({ hasMagneticDisturbance: true });
  await simulator.advanceTime(60_000);
  await captureScreen('3-poor-accuracy');

  await simulator.setState({ position: KAABA_POSITION, hasMagneticDisturbance: false });
  await simulator.advanceTime(31_000);
  await captureScreen('4-at-the-kaaba');
});

test('on the map', async ({ openApp, captureScreen, tileServer }) => {
  const phone = await openApp({
    simulatorState: { ...tileServer.createState(), position: INNSBRUCK },
  });
  await openQibla(phone);
  await phone.page.getByRole('button', { name: phone.t('qibla.map.open') }).click();
  await captureScreen('14-map');
});

test('without location', async ({ openApp, captureScreen }) => {
  const phone = await openApp({ simulatorState: { permissions: { location: 'denied' } } });
  await openQibla(phone);
  await captureScreen('5-no-location');

  await choosePlace(phone, { name: 'Seattle', lat: 47.61, lon: -122.33 });
  await captureScreen('6-chosen-place');

  await choosePlace(phone, { name: 'Mecca', lat: 21.43, lon: 39.83 });
  await captureScreen('7-near-the-kaaba');

  // The uncertainty of a chosen place is too large to confirm the Qibla from 7 km.
  await choosePlace(phone, { name: 'Mina', lat: KAABA_POSITION.lat, lon: 39.893 });
  await phone.simulator.rotatePhone({ trueHeadingDeg: 268.5 });
  await phone.page.getByText(phone.t('qibla.unconfirmed.title')).waitFor();
  await captureScreen('9-unconfirmed');
});

test('before the first fix', async ({ openApp, captureScreen }) => {
  await openQibla(await openApp({ simulatorState: { hasSatelliteSignal: false } }));
  await captureScreen('10-searching');
});

test('without a magnetometer', async ({ openApp, captureScreen }) => {
  await openQibla(await openApp({ simulatorState: { hasMagnetometer: false } }));
  await captureScreen('8-no-compass');
});

test('after a journey without signal', async ({ openApp, captureScreen }) => {
  const phone = await openApp();
  await phone.simulator.advanceTime(3000);
  await phone.simulator.setState({ hasSatelliteSignal: false, timeZone: 'America/New_York' });
  await phone.simulator.skipTime(3 * MS_PER_DAY);
  await phone.simulator.advanceTime(2000);
  await openQibla(phone);
  await captureScreen('11-place-question');

  await phone.page.getByRole('button', { name: phone.t('qibla.place.confirm') }).click();
  await captureScreen('12-last-position');

  await phone.page.getByRole('button', { name: phone.t('qibla.map.open') }).click();
  await captureScreen('15-map-from-last-position');
});

test('under strong interference', async ({ openApp, captureScreen }) => {
  const phone = await openApp({ simulatorState: { hasMagneticDisturbance: true } });
  await phone.page.getByRole('tab', { name: phone.t('common.tabs.sky') }).click();
  await phone.page.getByRole('tab', { name: phone.t('sky.tabs.qibla') }).click();
  await phone.simulator.advanceTime(5000);
  await captureScreen('13-interference');
});
