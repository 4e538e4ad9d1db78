import {
  addNamedCheckpoint,
  FIX_TIMEOUT_MS,
  openTrackTab,
  pressButton,
  rideElevator,
  startGuidance,
  startRecording,
  UNDERGROUND,
  walkSteps,
} from '../support/screens/trackScreens';
import { test } from './fixtures';

const OUTDOORS = { ...UNDERGROUND, hasSatelliteSignal: true, fixAccuracyM: 2 };

test('history', async ({ openApp, captureScreen }) => {
  const phone = await openApp({
    sampleData: ['tracks'],
    simulatorState: { ...OUTDOORS, trueHeadingDeg: 312 },
  });
  await openTrackTab(phone);
  await captureScreen('ready');
  await phone.page.getByRole('button', { name: 'Market hall' }).click();
  await captureScreen('detail');
  await pressButton(phone, 'targets.detail.expandMap');
  await captureScreen('detail-expanded');
  await pressButton(phone, 'common.actions.back');
  await phone.page.getByRole('radio', { name: phone.t('track.options.map') }).click();
  await phone.page
    .getByRole('button', { name: phone.t('targets.detail.expandMap') })
    .scrollIntoViewIfNeeded();
  await captureScreen('detail-map');
  await phone.page.getByRole('button', { name: 'Flower stall' }).scrollIntoViewIfNeeded();
  await captureScreen('detail-checkpoints');
  await pressButton(phone, 'common.actions.more');
  await captureScreen('detail-menu');
  await phone.page.getByRole('menuitem', { name: phone.t('common.actions.delete') }).click();
  await captureScreen('delete');
});

test('recording and return', async ({ openApp, captureScreen }) => {
  test.slow();
  const phone = await openApp({ simulatorState: OUTDOORS });
  await startRecording(phone);
  await walkSteps(phone, 34, 0);
  await walkSteps(phone, 20, 90);
  await addNamedCheckpoint(phone, 'Entrance');
  await phone.simulator.setState({ hasSatelliteSignal: false });
  await walkSteps(phone, 14, 90);
  await walkSteps(phone, 30, 0);
  await walkSteps(phone, 12, 270);
  await rideElevator(phone, -6);
  await addNamedCheckpoint(phone, 'Stairs');
  await walkSteps(phone, 12, 270);
  await walkSteps(phone, 24, 0);
  await walkSteps(phone, 26, 90);
  await addNamedCheckpoint(phone, 'Pay machine');
  await walkSteps(phone, 26, 90);
  await walkSteps(phone, 30, 180);
  await captureScreen('recording');
  await pressButton(phone, 'track.actions.pause');
  await captureScreen('paused');
  await pressButton(phone, 'track.options.title');
  await captureScreen('options');
  await phone.page.keyboard.press('Escape');

  await startGuidance(phone);
  await captureScreen('return-start');
  await walkSteps(phone, 30, 0);
  await walkSteps(phone, 39, 270);
  await captureScreen('returning');
  await walkSteps(phone, 30, 0);
  await captureScreen('off-trail');
  await walkSteps(phone, 30, 180);
  await walkSteps(phone, 13, 270);
  await walkSteps(phone, 24, 180);
  await walkSteps(phone, 12, 90);
  await captureScreen('floor-change');
  await rideElevator(phone, 6);
  await walkSteps(phone, 12, 90);
  await walkSteps(phone, 30, 180);
  await walkSteps(phone, 34, 270);
  await walkSteps(phone, 34, 180);
  await captureScreen('arrived');
  await pressButton(phone, 'common.actions.done');
  await captureScreen('saved');
});

test('on the map', async ({ openApp, captureScreen }) => {
  const phone = await openApp({ simulatorState: OUTDOORS });
  const { page, t } = phone;
  await startRecording(phone);
  await walkSteps(phone, 34, 0);
  await pressButton(phone, 'track.checkpoint.add');
  await pressButton(phone, 'track.checkpoint.name');
  await captureScreen('checkpoint-name');
  await pressButton(phone, 'common.actions.cancel');
  await walkSteps(phone, 30, 90);
  await pressButton(phone, 'track.options.title');
  await page.getByRole('radio', { name: t('track.options.map') }).click();
  await page.keyboard.press('Escape');
  await page.getByRole('radio', { name: t('track.options.map') }).waitFor({ state: 'detached' });
  // After a key press, the browser draws a focus ring that a phone does not have.
  await page.getByRole('button', { name: t('track.options.title') }).blur();
  await captureScreen('recording-map');
  await startGuidance(phone);
  await captureScreen('returning-map');
});

test('interruption', async ({ openApp, captureScreen }) => {
  const phone = await openApp({ simulatorState: UNDERGROUND });
  await pressButton(phone, 'compass.mark.action');
  await phone.simulator.advanceTime(FIX_TIMEOUT_MS);
  await captureScreen('mark-here-offer');
  await pressButton(phone, 'track.offer.action');
  await phone.simulator.advanceTime(4000);
  await walkSteps(phone, 40, 0);
  await phone.simulator.advanceTime(2000);
  await phone.restartApp();
  await captureScreen('resume-prompt');
  await phone.page.keyboard.press('Escape');
  await phone.simulator.skipTime(3_600_000);
  await openTrackTab(phone);
  await captureScreen('interrupted');
  await startGuidance(phone);
  await captureScreen('uncertain');
});

test('without a compass, a barometer or a watch', async ({ openApp, captureScreen }) => {
  const missingHardware = {
    hasMagnetometer: false,
    hasBarometer: false,
    watchConnection: 'noWatch',
  };
  const phone = await openApp({ simulatorState: { ...UNDERGROUND, ...missingHardware } });
  const { page, simulator, t } = phone;
  await startRecording(phone);
  await walkSteps(phone, 30, 0);
  await captureScreen('no-compass');
  await pressButton(phone, 'track.actions.return');
  await captureScreen('planning');
  await simulator.advanceTime(4000);
  await walkSteps(phone, 10, 180);
  await captureScreen('straight-ahead');
  await pressButton(phone, 'map.controls.zoomIn');
  await captureScreen('returning-zoomed');
  await pressButton(phone, 'track.options.title');
  await page.getByRole('button', { name: t('track.options.stepLength') }).click();
  await page.getByRole('textbox').fill('5');
  await captureScreen('step-length-invalid');
});

test('permissions and camera', async ({ openApp, captureScreen }) => {
  const permissions = {
    location: 'blocked',
    activity: 'blocked',
    notifications: 'blocked',
    camera: 'granted',
  };
  const phone = await openApp({
    simulatorState: { ...UNDERGROUND, pitchDeg: 50, usesArCore: true, permissions },
  });
  await openTrackTab(phone);
  await captureScreen('empty');
  await startRecording(phone);
  await walkSteps(phone, 20, 30);
  await captureScreen('denied');
  await pressButton(phone, 'track.options.title');
  await phone.page.getByRole('switch', { name: phone.t('track.camera.title') }).click();
  await captureScreen('camera-notice');
  await pressButton(phone, 'common.actions.continue');
  await phone.page.getByText(phone.t('track.camera.searching')).waitFor();
  await phone.page.waitForTimeout(300);
  await phone.simulator.advanceTime(2000);
  await captureScreen('camera');
});

test('background restrictions', async ({ openApp, captureScreen }) => {
  const phone = await openApp({ simulatorState: { ...OUTDOORS, isBatterySaverOn: true } });
  await openTrackTab(phone);
  await captureScreen('battery-saver');
  await phone.simulator.setState({ isBatterySaverOn: false, isBackgroundRestricted: true });
  await startRecording(phone);
  await walkSteps(phone, 20, 0);
  await captureScreen('background-restricted');
  await phone.simulator.setState({ isForeground: false });
  await phone.simulator.advanceTime(70_000);
  await phone.simulator.setState({ isForeground: true });
  await walkSteps(phone, 10, 90);
  await captureScreen('background-interrupted');
});
