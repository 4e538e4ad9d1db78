import { computeDestination } from '../../src/core/geodesy/bearing';
import {
  addJoiningCompanions,
  hostSession,
  LINK_STATE,
  openLinkScreen,
  sendCompanionMeetingPoint,
  setCompanionState,
} from '../support/screens/linkScreens';
import {
  createTileServerFixture,
  discardMissingTileErrors,
  MOUNTAIN_STATE,
  storeMountainArea,
} from '../support/screens/mapSetup';
import {
  CAMERA_PERMISSIONS,
  CHAMONIX,
  createCameraAttitude,
  openCameraView,
  openSkyMap,
} from '../support/screens/pointingScreens';
import { test as screenshotTest } from './fixtures';

// With `MAP_ARCHIVE_DIRECTORY`, the pictures show real terrain, which must cover Innsbruck.
const test = screenshotTest.extend(createTileServerFixture(process.env.MAP_ARCHIVE_DIRECTORY));

test('terrain', async ({ openApp, captureScreen, tileServer, browserErrors }) => {
  test.slow();
  const phone = await openApp({
    simulatorState: {
      ...tileServer.createState(),
      ...MOUNTAIN_STATE,
      ...createCameraAttitude(35, 15),
      permissions: CAMERA_PERMISSIONS,
    },
  });
  const { page, simulator, t } = phone;
  const toggleLayer = (layer) =>
    page.getByRole('checkbox', { name: t(`cameraOverlay.layers.${layer}`) }).click();
  await openCameraView(phone);
  await page.getByText(t('cameraOverlay.terrain.no_terrain')).waitFor();
  await captureScreen('19-no-terrain');

  await page.getByRole('button', { name: t('common.actions.close') }).click();
  await storeMountainArea(phone);
  await openCameraView(phone);
  await page.getByText(t('cameraOverlay.alignment.hint')).waitFor();
  await page.getByRole('button', { name: t('common.actions.save') }).waitFor();
  await phone.evaluate(({ runtime }) => runtime.feedback.dismissToast());
  await captureScreen('13-peaks');

  await toggleLayer('sun');
  await simulator.rotatePhone(createCameraAttitude(226, 7));
  await captureScreen('14-sun-path');

  await toggleLayer('sun');
  await toggleLayer('moon');
  await page.getByRole('button', { name: t('cameraOverlay.alignment.left') }).click();
  await simulator.rotatePhone(createCameraAttitude(85, 7));
  await captureScreen('15-moon-path-corrected');

  await page.getByRole('button', { name: t('cameraOverlay.alignment.reset') }).click();
  await toggleLayer('moon');
  await simulator.rotatePhone({ trueHeadingDeg: 80, pitchDeg: 0, rollDeg: -94 });
  await captureScreen('16-landscape');

  await toggleLayer('sun');
  await simulator.rotatePhone({ ...createCameraAttitude(135, 7), rollDeg: 0 });
  await simulator.setState({ fixAccuracyM: 80 });
  await simulator.advanceTime(60_000);
  await captureScreen('17-inexact-position');

  await simulator.setState({ fixAccuracyM: 4 });
  await simulator.advanceTime(5000);
  await page.getByRole('button', { name: t('common.actions.close') }).click();
  await openSkyMap(phone);
  await simulator.rotatePhone(createCameraAttitude(235, 10));
  await simulator.advanceTime(3000);
  await captureScreen('18-sky-map');
  discardMissingTileErrors(browserErrors);
});

test('labels', async ({ openApp, captureScreen }) => {
  const phone = await openApp({
    sampleData: ['targets'],
    simulatorState: { permissions: CAMERA_PERMISSIONS, ...createCameraAttitude(74, 4) },
  });
  const { simulator } = phone;
  await openCameraView(phone);
  await simulator.advanceTime(3000);
  await captureScreen('1-targets');

  await phone.page.getByRole('button', { name: /^Parked car/ }).click();
  await simulator.rotatePhone(createCameraAttitude(150, 4));
  await captureScreen('12-selected-out-of-view');
  await phone.page.getByRole('button', { name: /^Parked car/ }).click();

  await simulator.setState(CHAMONIX);
  await simulator.advanceTime(31_000);
  await simulator.rotatePhone(createCameraAttitude(178, 16));
  await captureScreen('2-mountains');

  await simulator.setState({ hasMagneticDisturbance: true });
  await simulator.advanceTime(60_000);
  await captureScreen('3-poor-accuracy');
});

test('friends', async ({ openApp, captureScreen }) => {
  const phone = await openApp({
    simulatorState: { ...LINK_STATE, ...createCameraAttitude(270, 2) },
  });
  const { page, simulator, t } = phone;
  const { position } = await simulator.getState();
  await openLinkScreen(phone, 'host');
  await hostSession(phone);
  await addJoiningCompanions(
    phone,
    { position: computeDestination(position, 20, 85) },
    { position: computeDestination(position, 275, 140) },
  );
  await setCompanionState(phone, 1, { isOutOfRange: true });
  await simulator.advanceTime(47_000);
  await page.getByRole('button', { name: t('common.actions.back') }).click();
  await openCameraView(phone);
  await captureScreen('8-friends');

  await sendCompanionMeetingPoint(phone);
  await captureScreen('9-meeting-point');
});

test('states', async ({ openApp, captureScreen }) => {
  const phone = await openApp({
    simulatorState: {
      permissions: { location: 'denied', camera: 'denied' },
      isCameraBusy: true,
      reportsCameraOptics: false,
      pitchDeg: 90,
    },
  });
  const { page, simulator, t } = phone;
  await openCameraView(phone);
  await captureScreen('4-denied');

  await simulator.setPromptAnswer('camera', 'granted');
  await page.getByRole('button', { name: t('camera.denied.allow') }).click();
  await captureScreen('5-camera-failed');

  await simulator.setState({ isCameraBusy: false });
  await page.getByRole('button', { name: t('common.actions.retry') }).click();
  await captureScreen('6-no-position');

  await simulator.setPermission('location', 'granted');
  await page.getByText(t('cameraOverlay.unknownOptics.title')).waitFor();
  await captureScreen('10-unknown-optics');

  for (const layer of ['landmark', 'sky']) {
    await page.getByRole('checkbox', { name: t(`cameraOverlay.layers.${layer}`) }).click();
  }
  await captureScreen('11-empty');
});

test('without a magnetometer', async ({ openApp, captureScreen }) => {
  await openCameraView(await openApp({ simulatorState: { hasMagnetometer: false } }));
  await captureScreen('7-no-compass');
});
