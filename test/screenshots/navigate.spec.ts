import type { SimulatorState } from '../../dev/simulator/SimulatorState';
import {
  leaveNavigateScreen,
  openNavigateScreen,
  PARKED_CAR,
} from '../support/screens/openNavigateScreen';
import { test } from './fixtures';

const SIMULATOR_STATES: Record<string, Partial<SimulatorState>> = {
  'off-course': { trueHeadingDeg: 14, altitudeM: 33 },
  'on-course': { trueHeadingDeg: PARKED_CAR.trueBearingDeg },
  driving: { travelMode: 'driving' },
  'poor-compass': { hasMagneticDisturbance: true },
  'poor-fix': { fixAccuracyM: 80 },
  'roughly-on-course': { fixAccuracyM: 80, trueHeadingDeg: PARKED_CAR.trueBearingDeg },
  'in-pocket': { rollDeg: 80 },
  nearby: { fixAccuracyM: 500 },
  'no-compass': { hasMagnetometer: false },
  'battery-saver': { isBatterySaverOn: true },
  searching: { hasSatelliteSignal: false },
  'location-denied': { permissions: { location: 'denied' } },
  'location-blocked': { permissions: { location: 'blocked' } },
  'location-switched-off': { isLocationEnabled: false },
  'location-approximate': { permissions: { location: 'approximate' } },
};

for (const [name, simulatorState] of Object.entries(SIMULATOR_STATES)) {
  test(name, async ({ openApp, captureScreen }) => {
    const phone = await openApp({ sampleData: ['targets'], simulatorState });
    await openNavigateScreen(phone);
    await phone.simulator.advanceTime(10_000);
    await captureScreen(name);
  });
}

test('approximate pin', async ({ openApp, captureScreen }) => {
  const phone = await openApp({ sampleData: ['targets'] });
  await phone.evaluate(
    ({ runtime }, id) => runtime.store.targets.updateEntity(id, { accuracyM: 90 }),
    PARKED_CAR.id,
  );
  await openNavigateScreen(phone);
  await phone.page.getByText(phone.t('guidance.poorDestination.title')).waitFor();
  await captureScreen('approximate-pin');
});

test('signal lost', async ({ openApp, captureScreen }) => {
  const phone = await openApp({ sampleData: ['targets'] });
  await openNavigateScreen(phone);
  await phone.simulator.advanceTime(3000);
  await phone.simulator.setState({ hasSatelliteSignal: false });
  await phone.simulator.advanceTime(60_000);
  await captureScreen('signal-lost');
  await phone.simulator.skipTime(600_000);
  await phone.simulator.advanceTime(2000);
  await captureScreen('no-signal');
});

test('walking without signal', async ({ openApp, captureScreen }) => {
  const phone = await openApp({ sampleData: ['targets'] });
  await openNavigateScreen(phone);
  await phone.simulator.advanceTime(3000);
  await phone.simulator.setState({ hasSatelliteSignal: false, travelMode: 'walking' });
  await phone.simulator.advanceTime(40_000);
  await captureScreen('following-steps');
});

test('arrival', async ({ openApp, captureScreen }) => {
  const phone = await openApp({
    sampleData: ['targets'],
    simulatorState: { position: PARKED_CAR.position },
  });
  await phone.evaluate(
    ({ runtime }, id) => runtime.store.targets.updateEntity(id, { note: 'Opposite the bakery' }),
    PARKED_CAR.id,
  );
  await openNavigateScreen(phone);
  await phone.simulator.advanceTime(3000);
  await captureScreen('arrived');
  await phone.page.getByRole('button', { name: phone.t('navigate.remove.action') }).click();
  await captureScreen('remove-confirmation');
});

test('deleted target', async ({ openApp, captureScreen }) => {
  const phone = await openApp({ sampleData: ['targets'] });
  await openNavigateScreen(phone);
  await phone.evaluate(({ runtime }, id) => runtime.store.targets.deleteEntity(id), PARKED_CAR.id);
  await captureScreen('target-deleted');
});

test('guidance without looking', async ({ openApp, captureScreen }) => {
  const phone = await openApp({
    sampleData: ['targets'],
    simulatorState: { hasOfflineVoices: false },
  });
  const { page, t } = phone;
  await openNavigateScreen(phone);
  await page.getByRole('button', { name: t('guidance.output.title') }).click();
  await page.getByRole('switch', { name: t('guidance.output.speech') }).click();
  await page.getByText(t('guidance.output.noVoice.title')).scrollIntoViewIfNeeded();
  await captureScreen('sound-without-voice');
  await page.keyboard.press('Escape');
  await leaveNavigateScreen(phone);
  await page.getByTestId('active-guidance-card').scrollIntoViewIfNeeded();
  await captureScreen('on-compass');
});
