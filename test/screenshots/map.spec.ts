import {
  addMapFile,
  dropPin,
  openOfflineMaps,
  openSourceTab,
  TILE_SERVER_FIXTURE,
} from '../support/screens/mapSetup';
import { test as screenshotTest } from './fixtures';

const test = screenshotTest.extend(TILE_SERVER_FIXTURE);

test('grid and street map', async ({ openApp, captureScreen, tileServer }) => {
  const simulatorState = { ...tileServer.createState(), isAirplaneMode: true };
  const phone = await openApp({ sampleData: ['targets'], simulatorState });
  const { page, simulator, t } = phone;
  await openSourceTab(phone, 'map');
  await page.getByText(t('map.noTiles.offline')).waitFor();
  await dropPin(phone, 0.3, 0.42);
  await captureScreen('offline-grid');
  await simulator.setState({ isAirplaneMode: false });
  await page.getByText('© Test tiles').waitFor();
  await captureScreen('online');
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

test('offline maps', async ({ openApp, captureScreen }) => {
  const phone = await openApp();
  const { page, t } = phone;
  await openOfflineMaps(phone);
  await captureScreen('files-empty');
  await addMapFile(phone, Uint8Array.of(0));
  await captureScreen('files-error');
  await addMapFile(phone);
  await page.getByText('© OpenStreetMap').waitFor();
  await captureScreen('files-list');
  await page
    .getByRole('button', { name: t('map.offlineMaps.deleteLabel', { name: 'Paris' }) })
    .click();
  await captureScreen('files-delete');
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
