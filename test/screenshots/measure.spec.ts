import { PICTURE_CORNERS_M, RUG_CORNERS_M } from '../../dev/fakes/media/ar/room';
import { computeCentroid } from '../../src/core/math/vector3';
import {
  addPoints,
  aimCamera,
  dragMarker,
  openMeasureScreen,
  pressButton,
  selectTab,
} from '../support/screens/measureSetup';
import { test } from './fixtures';

const RUG_VIEWPOINT_M = { x: 0, y: 0, z: -2.3 };

test('distance and area', async ({ openApp, captureScreen }) => {
  const phone = await openMeasureScreen(openApp);
  const { page, t } = phone;
  await addPoints(phone, RUG_CORNERS_M);
  await aimCamera(phone, RUG_VIEWPOINT_M);
  await captureScreen('length');
  await page.getByRole('radio', { name: t('measure.kinds.area') }).click();
  await captureScreen('area');
  await pressButton(phone, t('common.actions.save'));
  await captureScreen('saved');
  await pressButton(phone, t('measure.view'));
  await page
    .getByRole('img', { name: t('measure.photo.label') })
    .first()
    .scrollIntoViewIfNeeded();
  await captureScreen('detail-with-photo');
});

test('imperial lengths', async ({ openApp, captureScreen }) => {
  const phone = await openMeasureScreen(openApp);
  const { page, t } = phone;
  await phone.evaluate(({ runtime }) => runtime.store.updateSettings({ units: 'imperial' }));
  await addPoints(phone, RUG_CORNERS_M);
  await aimCamera(phone, RUG_VIEWPOINT_M);
  await captureScreen('imperial-length');
  await page.getByRole('radio', { name: t('measure.kinds.area') }).click();
  await pressButton(phone, t('common.actions.save'));
  await pressButton(phone, t('measure.view'));
  await captureScreen('imperial-detail');
});

test('zeroed level', async ({ openApp, captureScreen }) => {
  const phone = await openMeasureScreen(openApp, {
    simulatorState: { arAvailability: 'unsupported', pitchDeg: 1.8, rollDeg: -2.4 },
  });
  await phone.evaluate(({ runtime }) =>
    runtime.store.levelOffsets.setValue({ back: { pitchDeg: 1.2, rollDeg: 0.9 } }),
  );
  await selectTab(phone, phone.t('measure.tabs.level'));
  await phone.simulator.advanceTime(1000);
  await captureScreen('bubble-zeroed');
  await pressButton(phone, phone.t('common.actions.save'));
  await captureScreen('bubble-saved');
  await pressButton(phone, phone.t('measure.view'));
  await captureScreen('tilt-detail');
});

test('tracking states', async ({ openApp, captureScreen }) => {
  const phone = await openMeasureScreen(openApp, {
    simulatorState: { arTrackingState: 'initializing', pitchDeg: 70 },
  });
  const { page, simulator, t } = phone;
  await captureScreen('searching');
  await simulator.setState({ arTrackingState: 'tracking' });
  await addPoints(
    phone,
    [0, 2, 1, 3].map((index) => PICTURE_CORNERS_M[index]),
  );
  await aimCamera(phone, computeCentroid(PICTURE_CORNERS_M));
  await page.getByRole('radio', { name: t('measure.kinds.area') }).click();
  await captureScreen('self-intersecting');
  await simulator.setState({ arTrackingState: 'excessive_motion' });
  await simulator.advanceTime(1000);
  await captureScreen('excessive-motion');
  await simulator.setState({ hasArSessionFault: true });
  await simulator.advanceTime(1000);
  await captureScreen('session-failed');
});

test('setup states', async ({ openApp, captureScreen }) => {
  const phone = await openMeasureScreen(openApp, {
    simulatorState: { usesArCore: true, arAvailability: 'unknown', permissions: {}, pitchDeg: 60 },
  });
  const { simulator, t } = phone;
  await captureScreen('availability-unknown');
  await simulator.setState({ arAvailability: 'needs_install' });
  await pressButton(phone, t('common.actions.retry'));
  await captureScreen('install');
  await pressButton(phone, t('measure.setup.install.action'));
  await captureScreen('camera-denied');
  await simulator.setPermission('camera', 'granted');
  await aimCamera(phone, RUG_VIEWPOINT_M);
  await captureScreen('arcore-ready');
});

test('ruler', async ({ openApp, captureScreen }) => {
  const phone = await openMeasureScreen(openApp, {
    simulatorState: { arAvailability: 'unsupported' },
  });
  const { page, t } = phone;
  await dragMarker(phone, -200);
  await captureScreen('ruler-uncalibrated');
  await dragMarker(phone, 285);
  await pressButton(phone, t('measure.ruler.calibrate'));
  await captureScreen('calibration-card');
  await page
    .getByRole('button', { name: t('measure.calibration.references.card') })
    .or(page.getByRole('button', { name: t('measure.calibration.useCoin') }))
    .click();
  await page.getByRole('radio', { name: t('measure.calibration.references.twoEuros') }).click();
  await captureScreen('calibration-coin');
  await pressButton(phone, t('common.actions.save'));
  await captureScreen('ruler-calibrated');
  await phone.evaluate(({ runtime }) => runtime.feedback.dismissToast());
  await captureScreen('ruler');
});

test('level', async ({ openApp, captureScreen }) => {
  const phone = await openMeasureScreen(openApp, {
    simulatorState: { pitchDeg: 1.8, rollDeg: -2.4 },
  });
  const { simulator, t } = phone;
  await selectTab(phone, t('measure.tabs.level'));
  await simulator.advanceTime(1000);
  await captureScreen('bubble');
  await simulator.rotatePhone({ pitchDeg: 0, rollDeg: 0 });
  await simulator.advanceTime(1000);
  await captureScreen('bubble-level');
  await simulator.rotatePhone({ pitchDeg: 83, rollDeg: 90 });
  await simulator.advanceTime(1000);
  await captureScreen('plumb-line');
  await pressButton(phone, t('measure.zeroing.action'));
  await captureScreen('zeroing');
});

test('history', async ({ openApp, captureScreen }) => {
  const phone = await openMeasureScreen(openApp, { sampleData: ['measurements'] });
  const { page, t } = phone;
  await pressButton(phone, t('measure.history.title'));
  await captureScreen('history');
  await page.getByRole('button', { name: 'Living room rug' }).click();
  await captureScreen('detail');
  await pressButton(phone, t('common.actions.delete'));
  await captureScreen('delete');
  await pressButton(phone, t('common.actions.delete'));
  await phone.evaluate(({ runtime: { store, feedback } }) => {
    store.measurements.getValue().forEach(({ id }) => store.measurements.deleteEntity(id));
    feedback.dismissToast();
  });
  await captureScreen('history-empty');
});
