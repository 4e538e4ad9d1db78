import { LONGYEARBYEN, LUXOR, SYDNEY } from '../support/data/skySites';
import {
  choosePlace,
  closeSheet,
  getButton,
  openSkyTab,
  selectSkyTab,
} from '../support/screens/skyScreens';
import { expect, test } from './fixtures';

const WITH_SATELLITES = {
  sampleData: ['satellites'],
  simulatorState: { satelliteElementAgeDays: 7 },
} as const;

test('tabs', async ({ openApp, captureScreen }) => {
  const phone = await openSkyTab(openApp, WITH_SATELLITES);
  const { page, t } = phone;
  await expect(getButton(phone, t('skyObjects.satellites.iss'))).toBeAttached();
  await captureScreen('01-tonight');
  await page.getByText(t('sky.tonight.catalogs.deepSky')).scrollIntoViewIfNeeded();
  await captureScreen('05-tonight-middle');
  await page.getByText(t('sky.twilight.astronomical.title')).scrollIntoViewIfNeeded();
  await captureScreen('06-tonight-end');
  await selectSkyTab(phone, 'moon');
  await captureScreen('02-moon');
  await selectSkyTab(phone, 'events');
  await expect(page.getByText(t('skyEvents.laterIn', { year: 2027 }))).toBeAttached();
  await captureScreen('03-events');
  await selectSkyTab(phone, 'orbits');
  await captureScreen('04-orbits');
  await getButton(phone, t('sky.orbits.speeds.month')).click();
  await captureScreen('07-orbits-speed');
});

test('search and detail', async ({ openApp, captureScreen }) => {
  const phone = await openSkyTab(openApp);
  const { page, t } = phone;
  await getButton(phone, t('sky.search.title')).click();
  await page.getByRole('searchbox').fill('or');
  await captureScreen('08-search');
  const queries = {
    '09-planet': 'saturn',
    '30-jupiter': 'jupiter',
    '31-venus': 'venus',
    '32-galaxy': 'M31',
    '10-nebula': 'M42',
    '11-sun': 'sun',
    '27-moon': 'moon',
    '12-satellite-expired': '25544',
  };
  for (const [name, query] of Object.entries(queries)) {
    await page.getByRole('searchbox').fill(query);
    await getButton(phone, /, /).click();
    await captureScreen(name);
    if (query === 'M31') {
      await page.getByText('CC BY 3.0').scrollIntoViewIfNeeded();
      await captureScreen('38-galaxy-end');
    }
    await getButton(phone, t('common.actions.back')).click();
  }
  await page.getByRole('searchbox').fill('zzz');
  await captureScreen('25-search-empty');
});

test('satellites', async ({ openApp, captureScreen }) => {
  const phone = await openSkyTab(openApp, {
    simulatorState: { isAirplaneMode: true, satelliteElementAgeDays: 20 },
  });
  const { t, simulator } = phone;
  await getButton(phone, t('skySatellites.open')).click();
  await phone.queueFileToPick({ name: 'notes.txt', bytes: Buffer.from('notes') });
  await getButton(phone, t('skySatellites.import')).click();
  await captureScreen('13-satellites-expired-offline-refused');
  await simulator.setState({ isAirplaneMode: false });
  await getButton(phone, t('common.actions.back')).click();
  await getButton(phone, t('skySatellites.open')).click();
  await captureScreen('37-satellites-first-use');
  await getButton(phone, t('skySatellites.update')).click();
  await expect(getButton(phone, /\d\d:\d\d, /)).toBeAttached();
  await captureScreen('14-satellites-stale');
  await phone.evaluate(({ runtime }) => runtime.feedback.dismissToast());
  await getButton(phone, /\d\d:\d\d, /).click();
  await captureScreen('15-pass');
  await closeSheet(phone);
  await getButton(phone, t('skySatellites.all')).click();
  await getButton(phone, t('skyObjects.satellites.iss')).click();
  await captureScreen('16-satellite');
});

test('next pass', async ({ openApp, captureScreen }) => {
  const phone = await openSkyTab(openApp, {
    ...WITH_SATELLITES,
    unixTimeMs: Date.parse('2027-01-15T17:30+01:00'),
  });
  await getButton(phone, phone.t('skySatellites.open')).click();
  await phone.page.getByTestId('pass-countdown').waitFor();
  await captureScreen('33-next-pass');
});

test('an August afternoon', async ({ openApp, captureScreen }) => {
  const phone = await openSkyTab(openApp, { unixTimeMs: Date.parse('2027-08-03T15:00+02:00') });
  const shower = getButton(phone, phone.t('skyEvents.meteors.names.perseids'));
  await captureScreen('34-tonight-by-day');
  await selectSkyTab(phone, 'events');
  await shower.waitFor();
  await captureScreen('35-meteors');
  await shower.click();
  await captureScreen('36-meteor-shower');
});

test('eclipses', async ({ openApp, captureScreen }) => {
  const phone = await openSkyTab(openApp, {
    simulatorState: { position: LUXOR, timeZone: 'Africa/Cairo' },
  });
  const { page, t } = phone;
  await selectSkyTab(phone, 'events');
  await getButton(phone, /°/).click();
  await captureScreen('17-conjunction');
  await closeSheet(phone);
  await page.getByRole('checkbox', { name: t('skyEvents.filters.eclipses') }).click();
  await captureScreen('18-eclipses');
  await getButton(phone, t('skyEvents.notVisible')).click();
  await getButton(phone, t('skyEvents.solarEclipse.annular')).click();
  await captureScreen('28-hidden-eclipse');
  await closeSheet(phone);
  await getButton(phone, t('skyEvents.solarEclipse.total')).click();
  await captureScreen('19-solar-eclipse');
  await closeSheet(phone);
  await getButton(phone, t('skyEvents.lunarEclipse.partial')).click();
  await captureScreen('20-lunar-eclipse');
});

test('observer', async ({ openApp, captureScreen }) => {
  const phone = await openSkyTab(openApp, {
    unixTimeMs: Date.UTC(2027, 5, 8, 22),
    simulatorState: { hasSatelliteSignal: false },
  });
  const { t, simulator } = phone;
  await captureScreen('21-searching');
  await simulator.setPermission('location', 'denied');
  await captureScreen('22-denied');
  await choosePlace(phone, { ...LONGYEARBYEN, name: 'Longyearbyen' });
  await captureScreen('23-midnight-sun');
  await choosePlace(phone, { ...SYDNEY, name: 'Sydney' });
  await selectSkyTab(phone, 'moon');
  await captureScreen('24-southern-moon');
  await getButton(phone, t('skyObjects.observer.change')).click();
  await captureScreen('26-place-chooser');
  await phone.page.getByRole('searchbox').fill('zzzz');
  await phone.page.getByText(t('skyObjects.observer.noMatch')).waitFor();
  await captureScreen('29-place-not-found');
});
