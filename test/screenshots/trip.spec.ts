import { createTileServerFixture, startMountainDownload } from '../support/screens/mapSetup';
import { test as screenshotTest } from './fixtures';

const test = screenshotTest.extend(createTileServerFixture());

test('trip preparation', async ({ openApp, captureScreen }) => {
  const { page, simulator, t } = await openApp();
  await page.getByRole('tab', { name: t('common.tabs.tools') }).click();
  await captureScreen('tools');
  await page.getByRole('button', { name: t('trip.title') }).click();
  const downloadButton = page
    .getByRole('group', { name: t('trip.orbits.title') })
    .getByRole('button');
  await captureScreen('nothing-downloaded');
  await downloadButton.click();
  await page
    .getByRole('group', { name: t('trip.satellites.title') })
    .getByRole('button')
    .click();
  await page.getByRole('status').waitFor();
  await captureScreen('downloaded');
  await page.getByRole('status').click();
  await simulator.setState({ hasInternet: false });
  await downloadButton.click();
  await page.getByText(t('gnss.noOrbits.failed')).scrollIntoViewIfNeeded();
  await captureScreen('offline');
});

test('the states of the map', async ({ openApp, captureScreen, tileServer }) => {
  const phone = await openApp({
    simulatorState: { ...tileServer.createState(), isAirplaneMode: true },
  });
  const { page, simulator, t } = phone;
  const mapCard = page.getByRole('group', { name: t('trip.map.title'), exact: true });
  let releaseTiles;
  const tileRelease = new Promise((resolve) => (releaseTiles = resolve));
  tileServer.behavior.interceptRequest = (path) => path.startsWith('/terrain/') && tileRelease;
  await page.getByRole('tab', { name: t('common.tabs.tools') }).click();
  await page.getByRole('button', { name: t('trip.title') }).click();
  await startMountainDownload(phone);
  await mapCard.getByText(t('map.download.paused')).waitFor();
  await captureScreen('map-paused');
  await simulator.setState({ isAirplaneMode: false });
  await mapCard.getByText(t('map.download.running')).waitFor();
  await captureScreen('map-downloading');
  releaseTiles();
  await mapCard.getByRole('button', { name: t('trip.map.add') }).waitFor();
  await captureScreen('map-ready');
});
