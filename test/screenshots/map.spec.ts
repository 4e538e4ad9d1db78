import { createPmtiles } from '../support/data/createPmtiles';
import {
  addMapFile,
  createTileServerFixture,
  discardMissingTileErrors,
  dropPin,
  getDownloadButton,
  MOUNTAIN_STATE,
  openDownload,
  openMap,
  openOfflineMaps,
  openSourceTab,
  searchMap,
  waitForMissingTiles,
} from '../support/screens/mapSetup';
import { createStreetTile } from '../support/servers/tileServer';
import { expect, test as screenshotTest } from './fixtures';

// With `MAP_ARCHIVE_DIRECTORY`, the pictures show real tiles, which must cover Innsbruck.
const test = screenshotTest.extend(createTileServerFixture(process.env.MAP_ARCHIVE_DIRECTORY));

/** Moves the first sample targets to the mountain. */
async function moveTargets(phone) {
  await phone.evaluate(({ runtime: { store } }) => {
    store.targets.updateEntity('parked-car', { lat: 47.2945, lon: 11.3905 });
    store.targets.updateEntity('hotel', { lat: 47.3012, lon: 11.3835 });
  });
}

test('download, search and selection', async ({
  openApp,
  captureScreen,
  tileServer,
  browserErrors,
}) => {
  test.slow();
  const simulatorState = { ...tileServer.createState(), ...MOUNTAIN_STATE };
  const phone = await openApp({ sampleData: ['targets'], simulatorState });
  const { page, simulator, t } = phone;
  const pressButton = (name) => page.getByRole('button', { name }).first().click();
  await moveTargets(phone);
  await openMap(phone);
  await openDownload(phone);
  await getDownloadButton(phone).waitFor();
  await captureScreen('download-area');

  let releaseTerrain;
  const terrainRelease = new Promise((resolve) => (releaseTerrain = resolve));
  const countTerrainRequests = () =>
    tileServer.requestedPaths.filter((path) => path.startsWith('/terrain/12/')).length;
  tileServer.behavior.interceptRequest = (path) =>
    path.startsWith('/terrain/12/') && countTerrainRequests() > 4 && terrainRelease;
  await getDownloadButton(phone).click();
  await expect.poll(countTerrainRequests, { timeout: 60_000 }).toBeGreaterThan(4);
  await captureScreen('download-progress');
  releaseTerrain();
  await page.getByRole('button', { name: t('map.search.prompt') }).waitFor({ timeout: 60_000 });

  await simulator.setState({ isAirplaneMode: true });
  await phone.restartApp();
  await openMap(phone);
  await page.getByText('© Test tiles').waitFor();
  await captureScreen('map');
  await searchMap(phone, 'spitze');
  await page.getByRole('button', { name: 'Gleirschspitze' }).waitFor();
  await captureScreen('search');
  await pressButton('Gleirschspitze');
  await captureScreen('selection');
  await pressButton(t('common.actions.close'));
  await pressButton(t('map.controls.recenter'));
  await pressButton(t('map.controls.headingUp'));
  await page.getByRole('button', { name: t('map.controls.northUp') }).waitFor();
  await captureScreen('heading-up');
  await pressButton(t('compass.mark.action'));
  await page.getByRole('status').waitFor();
  await captureScreen('marked');
  await pressButton(t('common.actions.back'));
  await openOfflineMaps(phone);
  await captureScreen('areas');
  discardMissingTileErrors(browserErrors);
});

test('no tiles and failed downloads', async ({ openApp, captureScreen, tileServer }) => {
  const simulatorState = { ...tileServer.createState(), ...MOUNTAIN_STATE, isAirplaneMode: true };
  const phone = await openApp({ sampleData: ['targets'], simulatorState });
  const { page, simulator, t } = phone;
  await moveTargets(phone);
  await openMap(phone);
  await page.getByText(t('map.noTiles.offline')).waitFor();
  await captureScreen('rings');
  await openDownload(phone);
  await page.getByText(t('map.download.noConnection')).waitFor();
  await captureScreen('download-offline');
  await simulator.setState({ isAirplaneMode: false });
  await getDownloadButton(phone).waitFor();
  await simulator.setState({ isDiskFull: true });
  await getDownloadButton(phone).click();
  await page.getByText(t('map.download.failures.disk_full.title')).waitFor();
  await captureScreen('download-disk-full');
  await simulator.setState({ isDiskFull: false, isAirplaneMode: true });
  await phone.restartApp();
  await openOfflineMaps(phone);
  await page.getByText(t('map.download.failures.unreachable.title')).waitFor();
  await captureScreen('download-paused');
});

test('grid and street map', async ({ openApp, captureScreen, tileServer }) => {
  const simulatorState = { ...tileServer.createState(), ...MOUNTAIN_STATE, isAirplaneMode: true };
  const phone = await openApp({ sampleData: ['targets'], simulatorState });
  const { page, simulator } = phone;
  await moveTargets(phone);
  await openSourceTab(phone, 'map');
  await waitForMissingTiles(phone, 'offline');
  await dropPin(phone, 0.3, 0.42);
  await captureScreen('offline-grid');
  await simulator.setState({ isAirplaneMode: false });
  await page.getByText('© Test tiles').waitFor();
  await captureScreen('online');
});

test('Add target in French at 150% text', async ({ openApp, captureScreen }) => {
  const phone = await openApp({ language: 'fr', simulatorState: { fontScale: 1.5 } });
  await openSourceTab(phone, 'map');
  await waitForMissingTiles(phone, 'uncovered');
  await dropPin(phone, 0.75, 0.6);
  await captureScreen('add-target-large-text');
});

test('trail and route download', async ({ openApp, captureScreen, tileServer }) => {
  const townState = {
    permissions: { location: 'granted', activity: 'granted', notifications: 'granted' },
    position: { lat: 47.26682, lon: 11.39371 },
    altitudeM: 584,
  };
  const phone = await openApp({ simulatorState: { ...tileServer.createState(), ...townState } });
  const { page, simulator, t } = phone;
  await phone.evaluate(({ runtime }) => {
    runtime.store.hasRequestedTrackPermissions.setValue(true);
    runtime.track.startTrack('Altstadt');
  });
  await simulator.walkSteps(200);
  await simulator.rotatePhone({ trueHeadingDeg: 30 });
  await simulator.walkSteps(300);
  await openMap(phone);
  await page.getByText('© Test tiles').waitFor();
  await captureScreen('trail');
  await page.getByRole('button', { name: t('common.actions.back') }).click();
  await phone.evaluate(({ runtime }) => runtime.track.stopTrack());
  await page.getByRole('tab', { name: t('common.tabs.track') }).click();
  await page.getByRole('button', { name: 'Altstadt' }).first().click();
  await page.getByRole('button', { name: t('map.download.forRoute') }).click();
  await getDownloadButton(phone).waitFor();
  await captureScreen('download-route');
});

test('failed map and world outline', async ({ openApp, captureScreen }) => {
  const phone = await openApp({
    simulatorState: { isMapLoadFailing: true, permissions: { location: 'denied' } },
  });
  const { page, simulator, t } = phone;
  await openSourceTab(phone, 'map');
  await page.getByText(t('map.unavailable.title')).waitFor();
  await captureScreen('unavailable');
  await simulator.setState({ isMapLoadFailing: false });
  const outlineResponse = page.waitForResponse(/world.*\.json/);
  await page.getByRole('button', { name: t('common.actions.retry') }).click();
  await outlineResponse;
  await captureScreen('world');
});

test('offline maps', async ({ openApp, captureScreen, tileServer }) => {
  const phone = await openApp({ simulatorState: tileServer.createState() });
  const { page, t } = phone;
  await openOfflineMaps(phone);
  await captureScreen('files-empty');
  await addMapFile(phone, Uint8Array.of(0));
  await captureScreen('files-error');
  await addMapFile(phone);
  await captureScreen('files-list');
  await page.getByRole('button', { name: t('map.offlineMaps.menu', { name: 'Paris' }) }).click();
  await page.getByRole('menuitem', { name: t('common.actions.delete') }).click();
  await captureScreen('files-delete');
});

test('edge of a detailed map above an overview', async ({ openApp, captureScreen }) => {
  const phone = await openApp();
  const overview = createPmtiles({
    tile: createStreetTile(),
    bounds: [0, 45, 5, 50],
    maximumZoom: 9,
  });
  await openOfflineMaps(phone);
  await addMapFile(phone, overview);
  await phone.page.getByText(phone.t('map.offlineMaps.detail.roads')).waitFor();
  await addMapFile(
    phone,
    createPmtiles({ tile: createStreetTile(), bounds: [2.2, 48.8, 2.304, 48.9] }),
  );
  await phone.page.getByText(phone.t('map.offlineMaps.detail.streets')).waitFor();
  await phone.restartApp();
  await openMap(phone);
  await phone.page.getByText('© OpenStreetMap').waitFor();
  await captureScreen('overlapping-files');
});

test('QR scanner', async ({ openApp, captureScreen }) => {
  const phone = await openApp({ simulatorState: { pitchDeg: 88, isCameraBusy: true } });
  const { page, simulator, t } = phone;
  await openSourceTab(phone, 'qr');
  await captureScreen('camera-denied');
  await simulator.setPermission('camera', 'granted');
  await page.getByText(t('camera.failed.title')).waitFor();
  await captureScreen('camera-failed');
  await simulator.setState({ isCameraBusy: false });
  await page.getByRole('button', { name: t('common.actions.retry') }).click();
  await captureScreen('scanner');
  await simulator.setState({ cameraQrText: 'Table 12' });
  await page.getByRole('alert').waitFor();
  await captureScreen('scanner-rejected');
});
