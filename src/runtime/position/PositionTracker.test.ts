import { flushPromises, startRuntime } from '../../../test/support/startRuntime';
import { computeDistanceM } from '../../core/geodesy/distance';

async function startTracking(state) {
  const { simulator, runtime } = await startRuntime(state);
  const subscribeToFixes = jest.spyOn(runtime.services.locationProvider, 'subscribeToFixes');
  runtime.position.state.retainSource();
  await flushPromises();
  simulator.advanceTime(10_000);
  return {
    simulator,
    runtime,
    getState: runtime.position.state.getValue,
    getIntervalMs: () => subscribeToFixes.mock.lastCall[0],
  };
}

test.each([
  ['denied', { permissions: { location: 'denied' } }],
  ['blocked', { permissions: { location: 'blocked' } }],
  ['approximate', { permissions: { location: 'approximate' } }],
  ['disabled', { isLocationEnabled: false }],
  ['searching', { hasSatelliteSignal: false }],
])('has no position while the status is %s', async (status, state) => {
  const { getState } = await startTracking(state);

  expect(getState()).toEqual({ status, position: null });
});

test('converts the ellipsoid height of a fix to the altitude above sea level', async () => {
  const { getState } = await startTracking({ altitudeM: 35 });

  expect(getState().position.altitudeM).toBeCloseTo(35, 1);
});

test('starts once the permission is granted in the system settings', async () => {
  const { simulator, getState } = await startTracking({ permissions: { location: 'blocked' } });

  simulator.setPermission('location', 'granted');
  await flushPromises();
  simulator.advanceTime(2000);

  expect(getState().status).toBe('active');
});

test('keeps the last position after the signal is lost', async () => {
  const { simulator, getState } = await startTracking();
  const { lat, lon } = getState().position;

  simulator.setState({ hasSatelliteSignal: false });
  simulator.advanceTime(50_000);

  expect(getState()).toMatchObject({ status: 'searching', position: { lat, lon } });
});

test('keeps the accuracy of the fix while the user rests between two fixes', async () => {
  const { simulator, getState } = await startTracking();

  simulator.advanceTime(15_000);

  expect(getState().position.accuracyM).toBe(4);
});

test('steps keep the estimate within its radius during a minute without signal', async () => {
  const { simulator, getState } = await startTracking({ travelMode: 'walking' });

  simulator.setState({ hasSatelliteSignal: false });
  simulator.advanceTime(60_000);

  const { position } = getState();
  expect(computeDistanceM(position, simulator.getState().position)).toBeLessThan(
    position.accuracyM,
  );
  expect(position.accuracyM).toBeLessThan(35);
});

test('the radius covers a drive without signal while the app is suspended', async () => {
  const { simulator, getState } = await startTracking();

  simulator.setState({
    isForeground: false,
    hasSatelliteSignal: false,
    travelMode: 'driving',
    drivingSpeedMps: 4,
  });
  simulator.advanceTime(60_000);
  simulator.setState({ isForeground: true });

  const { position } = getState();
  expect(computeDistanceM(position, simulator.getState().position)).toBeLessThan(
    position.accuracyM,
  );
});

test('currentFix emits each fix once, and no estimate between two fixes', async () => {
  const { simulator, runtime } = await startTracking({ travelMode: 'walking' });
  const listener = jest.fn();
  runtime.position.currentFix.subscribe(listener);

  simulator.advanceTime(10_000);

  expect(listener).toHaveBeenCalledTimes(2);
});

test('a fix expires sooner when the user walks away without signal', async () => {
  const { simulator, getState } = await startTracking();

  simulator.setState({ hasSatelliteSignal: false, travelMode: 'walking' });
  simulator.advanceTime(23_000);

  expect(getState().status).toBe('searching');
});

test.each([
  ['still', 30_000],
  ['walking', 5000],
  ['driving', 1000],
])('while %s, requests a fix every %d ms', async (travelMode, expectedIntervalMs) => {
  const { getIntervalMs } = await startTracking({ travelMode });

  expect(getIntervalMs()).toBe(expectedIntervalMs);
});

test('leaves the 30 s interval within 2 s of the first step', async () => {
  const { simulator, getIntervalMs } = await startTracking();

  simulator.setState({ travelMode: 'walking' });
  simulator.advanceTime(2000);

  expect(getIntervalMs()).toBe(5000);
});

test('uses the fixed interval of the settings', async () => {
  const { runtime, getIntervalMs } = await startTracking();

  runtime.store.updateSettings({ refreshMode: 'fixed', fixedIntervalS: 120 });

  expect(getIntervalMs()).toBe(120_000);
});

test('stops the receiver, the sensors and the ticker after the last listener leaves', async () => {
  const { simulator, runtime } = await startRuntime();
  const idleResources = simulator.getActiveResources();
  const releaseSource = runtime.position.state.retainSource();
  await flushPromises();
  expect(simulator.getActiveResources()).not.toEqual(idleResources);

  releaseSource();
  await flushPromises();

  expect(simulator.getActiveResources()).toEqual(idleResources);
});

test('a 500 m network fix does not replace the estimate of a short walk', async () => {
  const { simulator, getState } = await startTracking({
    hasRealisticSensors: true,
    hasInternet: true,
    networkFixAccuracyM: 500,
    travelMode: 'walking',
  });

  simulator.setState({ hasSatelliteSignal: false });
  simulator.advanceTime(30_000);

  expect(getState().position.accuracyM).toBeLessThan(50);
});
