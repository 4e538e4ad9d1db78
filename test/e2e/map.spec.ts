import { encodeQrPng } from '../../src/core/qr/encodeQrCode';
import { expectAccessible } from '../support/expectAccessible';
import { expect, test as appTest } from '../support/fixtures';
import {
  addMapFile,
  downloadArea,
  dropPin,
  MOUNTAIN_STATE,
  getDownloadButton,
  openDownload,
  openMap,
  openOfflineMaps,
  openSourceTab,
  searchMap,
  storeMountainArea,
  TILE_SERVER_FIXTURE,
} from '../support/screens/mapSetup';
import { CAMERA_PERMISSIONS, createCameraAttitude } from '../support/screens/pointingScreens';
import { TEST_PEAK } from '../support/servers/tileServer';

const test = appTest.extend(TILE_SERVER_FIXTURE);

test('a downloaded area leads to a hut and names a peak in airplane mode after a restart', async ({
  openApp,
  tileServer,
}) => {
  test.slow();
  const phone = await openApp({
    simulatorState: {
      ...tileServer.createState(),
      ...MOUNTAIN_STATE,
      permissions: CAMERA_PERMISSIONS,
    },
  });
  const { page } = phone;
  await openMap(phone);
  await downloadArea(phone);
  await phone.simulator.setState({ isAirplaneMode: true });
  await phone.restartApp();
  await openMap(phone);

  await searchMap(phone, 'hottinger');
  await page.getByRole('button', { name: 'Höttinger Alm' }).click();
  await expect(page.getByRole('group', { name: /^Height, [\d,]+ metres/ })).toBeVisible();
  await expect(page.getByText('© Test tiles')).toBeVisible();
  await page.getByRole('button', { name: 'Navigate' }).click();

  await expect(page.getByRole('button', { name: 'Search the map' })).toBeHidden();
  await expect(page.getByText('Höttinger Alm').filter({ visible: true }).first()).toBeVisible();

  await page.getByRole('button', { name: 'Camera view' }).click();
  await phone.simulator.rotatePhone(createCameraAttitude(35, 15));
  await expect(page.getByRole('button', { name: 'Gleirschspitze, 2,317 metres' })).toBeVisible();
});

async function startPinGuidanceAndCloseMap(phone) {
  const { page } = phone;
  const backButton = page.getByRole('button', { name: 'Back', exact: true });
  await openMap(phone);
  await page.getByRole('img', { name: 'Scale: 200 metres' }).waitFor();
  await dropPin(phone, 0.25, 0.5);
  await page.getByRole('button', { name: 'Navigate' }).click();
  await page.getByRole('button', { name: 'Camera view' }).waitFor();

  await backButton.click();
  await page.getByRole('button', { name: 'Search the map' }).waitFor();
  await backButton.click();
}

test('a search moves the download’s frame to a distant town', async ({ openApp, tileServer }) => {
  const phone = await openApp({ simulatorState: tileServer.createState() });
  const { page } = phone;
  await openMap(phone);
  await openDownload(phone);

  await page.getByRole('button', { name: 'Find a place' }).click();
  await page.getByRole('searchbox').fill('Innsbruck');
  await page
    .getByRole('button', { name: /Innsbruck.*Austria/ })
    .first()
    .click();
  // Until the map has moved, the panel offers the previous area.
  await expect(page.getByRole('searchbox')).toBeHidden();
  await page.getByText('Innsbruck', { exact: true }).waitFor();
  await getDownloadButton(phone).click();

  await expect
    .poll(() =>
      phone.evaluate(
        ({ runtime: { store } }) =>
          (store.mapDownload.getValue() ?? store.offlineMaps.getValue()[0])?.name,
      ),
    )
    .toBe('Innsbruck');
});

test('guidance to a dropped pin continues after the map is closed', async ({ openApp }) => {
  const phone = await openApp();

  await startPinGuidanceAndCloseMap(phone);

  await expect(phone.page.getByTestId('active-guidance-card')).toBeVisible();
});

test('the reopened map has the dropped pin that guidance leads to', async ({ openApp }) => {
  const phone = await openApp();
  const { page } = phone;
  await startPinGuidanceAndCloseMap(phone);

  await openMap(phone);

  await expect(page.getByRole('button', { name: 'Dropped pin', exact: true })).toBeVisible();
});

test('Add target finds a peak of a downloaded area', async ({ openApp, tileServer }) => {
  const phone = await openApp({
    simulatorState: { ...tileServer.createState(), ...MOUNTAIN_STATE },
  });
  const { page } = phone;
  await storeMountainArea(phone);

  await page.getByRole('button', { name: 'Add target' }).click();
  await page.getByRole('searchbox').fill('gleirsch');
  await page.getByRole('button', { name: TEST_PEAK.name }).click();

  await expect(page.getByLabel('Name', { exact: true })).toHaveValue(TEST_PEAK.name);
});

test('the map of a distant target can centre on it', async ({ openApp }) => {
  const { page, t } = await openApp({ sampleData: ['targets'], simulatorState: MOUNTAIN_STATE });
  await page.getByRole('tab', { name: 'Targets' }).click();
  await page.getByRole('button', { name: 'Eiffel Tower' }).click();
  await page.getByRole('button', { name: t('targets.detail.expandMap') }).click();

  await page.getByRole('button', { name: 'Centre on Eiffel Tower' }).click();

  await expect(page.getByRole('img', { name: 'Scale: 100 metres' })).toBeVisible();
});

test('a tapped peak is saved as a target with its height', async ({ openApp, tileServer }) => {
  // At zoom 14, the peak is 60 dp north of this position.
  const position = { lat: TEST_PEAK.lat - 0.00175, lon: TEST_PEAK.lon };
  const phone = await openApp({ simulatorState: { ...tileServer.createState(), position } });
  const { page } = phone;
  await openMap(phone);
  await page.getByText('© Test tiles').waitFor();

  await expect(async () => {
    const { x, y, width, height } = await page.locator('.maplibregl-canvas').boundingBox();
    await page.mouse.click(x + width / 2, y + height / 2 - 60);
    await expect(page.getByRole('heading', { name: TEST_PEAK.name })).toBeVisible({
      timeout: 1500,
    });
  }).toPass();
  await page.getByRole('button', { name: 'Save' }).click();

  await page.getByRole('button', { name: 'Open target' }).waitFor();
  const targets = await phone.evaluate(({ runtime }) => runtime.store.targets.getValue());
  expect(targets).toMatchObject([{ name: TEST_PEAK.name, alt: TEST_PEAK.ele, icon: 'mountain' }]);
});

test('a held spot shows its distance without any tiles', async ({ openApp }) => {
  const phone = await openApp();
  await openMap(phone);
  await phone.page.getByRole('img', { name: 'Scale: 200 metres' }).waitFor();

  await dropPin(phone, 0.25, 0.5);

  // A quarter of 390 dp at zoom 14 in Paris is 306 m.
  await expect(phone.page.getByRole('group', { name: /^Distance, 3[01]\d metres/ })).toBeVisible();
  await expectAccessible(phone.page);
});

test('the locate button turns the map heading-up, and the north button back', async ({
  openApp,
}) => {
  const phone = await openApp();
  const northButton = phone.page.getByRole('button', { name: 'Turn north up' });
  await openMap(phone);

  await phone.page.getByRole('button', { name: 'Turn the map with me' }).click();
  await northButton.click();

  await expect(northButton).toBeHidden();
});

test('the map shows the start of the walk that is being recorded', async ({ openApp }) => {
  const phone = await openApp();
  await openMap(phone);
  await phone.page.getByRole('img', { name: 'Your position' }).waitFor();

  await phone.evaluate(({ runtime }) => runtime.track.startTrack());
  await phone.simulator.walkSteps(40);

  await expect(phone.page.getByRole('img', { name: 'Start' })).toBeVisible();
});

test('a long press on the offline grid drops a pin there', async ({ openApp }) => {
  const phone = await openApp({ simulatorState: { isAirplaneMode: true } });
  await openSourceTab(phone, 'map');
  await phone.page.getByText('No map while you’re offline').waitFor();
  await phone.page.getByRole('img', { name: 'Scale: 100 metres' }).waitFor();

  await dropPin(phone, 0.25, 0.5);

  // A quarter of 390 dp at zoom 15 is 0.00209° of longitude, west of 48.8530, 2.3055.
  await expect(phone.page.getByText(/48\.85(29|30)\d, 2\.303[34]\d/)).toBeVisible();
  await expectAccessible(phone.page);
});

test('a button drops the pin at the centre of the map', async ({ openApp }) => {
  const phone = await openApp();
  await openSourceTab(phone, 'map');
  await phone.page.getByRole('img', { name: 'Scale: 100 metres' }).waitFor();

  await phone.page.getByRole('button', { name: 'Drop a pin at the centre' }).click();

  await expect(phone.page.getByText(/48\.85(29|30)\d, 2\.305[45]\d/)).toBeVisible();
});

test('a target’s detail requests only the tiles around it', async ({ openApp, tileServer }) => {
  const { page } = await openApp({
    sampleData: ['targets'],
    simulatorState: tileServer.createState(),
  });
  await page.getByRole('tab', { name: 'Targets' }).click();

  await page.getByRole('button', { name: 'Parked car' }).click();

  await page.getByText('© Test tiles').waitFor();
  const expectedPath = /^\/streets\/14\/829[67]\/563[67]$/;
  expect(tileServer.requestedPaths.filter((path) => !expectedPath.test(path))).toEqual([]);
});

test('viewed tiles are drawn offline after a restart', async ({ openApp, tileServer }) => {
  const phone = await openApp({ simulatorState: tileServer.createState() });
  await openSourceTab(phone, 'map');
  await phone.page.getByText('© Test tiles').waitFor();

  await phone.simulator.setState({ isAirplaneMode: true });
  await phone.restartApp();
  await openSourceTab(phone, 'map');

  await expect(phone.page.getByText('© Test tiles')).toBeVisible();
});

test('an unresponsive tile server is reported', async ({ openApp, tileServer }) => {
  const simulatorState = tileServer.createState({ tilePath: '/unresponsive' });
  const phone = await openApp({ simulatorState });

  await openSourceTab(phone, 'map');

  await expect(phone.page.getByText('The street map hasn’t loaded')).toBeVisible();
});

test('the app’s own style replaces a hosted style that times out', async ({
  openApp,
  tileServer,
}) => {
  const simulatorState = tileServer.createState({ stylePath: '/unresponsive.json' });
  const phone = await openApp({ simulatorState });

  await openSourceTab(phone, 'map');

  await expect
    .poll(() => tileServer.requestedPaths.slice(0, 2))
    .toEqual(['/unresponsive.json', expect.stringMatching(/^\/streets\//)]);
});

test('a failed map loads on retry', async ({ openApp }) => {
  const phone = await openApp({ simulatorState: { isMapLoadFailing: true } });
  await openSourceTab(phone, 'map');
  await phone.page.getByText('Map unavailable').waitFor();

  await phone.simulator.setState({ isMapLoadFailing: false });
  await phone.page.getByRole('button', { name: 'Try again' }).click();

  await expect(phone.page.getByRole('img', { name: 'Your position' })).toBeVisible();
});

test('an added map file is drawn without a request', async ({ openApp, tileServer }) => {
  const phone = await openApp({ simulatorState: tileServer.createState() });
  await openOfflineMaps(phone);
  await addMapFile(phone);
  await phone.page.getByText('Added “Paris”').waitFor();

  await phone.restartApp();
  await openSourceTab(phone, 'map');

  await expect(phone.page.getByText('© OpenStreetMap')).toBeVisible();
  expect(tileServer.requestedPaths).toEqual([]);
});

test('a shared QR picture is read without the camera permission', async ({ openApp }) => {
  const phone = await openApp();
  await openSourceTab(phone, 'qr');
  await phone.queueFileToPick({ name: 'code.png', bytes: encodeQrPng('geo:0,0?q=40,-3(Peñón)') });

  await phone.page.getByRole('button', { name: 'Scan from a picture' }).click();

  await expect(phone.page.getByLabel('Name', { exact: true })).toHaveValue('Peñón');
});

test('a picture without a QR code is reported', async ({ openApp }) => {
  const phone = await openApp();
  await openSourceTab(phone, 'qr');
  await phone.queueFileToPick({ name: 'screen.png', bytes: await phone.page.screenshot() });

  await phone.page.getByRole('button', { name: 'Scan from a picture' }).click();

  await expect(phone.page.getByText('No QR code found in that picture')).toBeVisible();
});

test('the camera and the torch stop in the background', async ({ openApp }) => {
  const phone = await openApp({ simulatorState: { permissions: { camera: 'granted' } } });
  const listCameraResources = async () =>
    (await phone.simulator.getActiveResources()).filter((name) => /camera|torch/.test(name));
  await openSourceTab(phone, 'qr');
  await phone.page.getByRole('button', { name: 'Turn on the torch' }).click();
  await expect.poll(listCameraResources).toEqual(['camera', 'torch']);

  await phone.simulator.setState({ isForeground: false });

  await expect.poll(listCameraResources).toEqual([]);
});
