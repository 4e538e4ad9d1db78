import { flushPromises, startRuntime } from '../../../../test/support/startRuntime';
import { computeDistanceM } from '../../../core/geodesy/distance';
import { ZERO_VECTOR } from '../../../core/math/vector3';
import { PositionMarker } from './PositionMarker';

const DRIVING_UNDERGROUND = {
  hasSatelliteSignal: false,
  travelMode: 'driving',
  drivingSpeedMps: 4,
};

/** A phone that has shown the compass for 2 s. */
async function startMarker(settings = {}) {
  const { simulator, runtime } = await startRuntime();
  const marker = new PositionMarker(runtime);
  runtime.store.updateSettings(settings);
  runtime.position.state.retainSource();

  async function simulateState(changes, durationMs: number) {
    simulator.setState(changes);
    await flushPromises();
    simulator.advanceTime(durationMs);
    await flushPromises();
  }

  await simulateState({}, 2000);
  return { marker, runtime, simulator, simulateState, getTargets: runtime.store.targets.getValue };
}

test('saves a fresh fix without waiting', async () => {
  const { marker, getTargets } = await startMarker();

  marker.markPosition();

  expect(getTargets()).toHaveLength(1);
});

test.each([
  { isForeground: true, durationMs: 15_000 },
  { isForeground: false, durationMs: 60_000 },
])(
  'asks about the last position after a $durationMs ms drive without signal, isForeground $isForeground',
  async ({ isForeground, durationMs }) => {
    const { marker, simulateState, getTargets } = await startMarker();
    await simulateState({ ...DRIVING_UNDERGROUND, isForeground }, durationMs);
    await simulateState({ travelMode: 'still', isForeground: true }, 0);

    marker.markPosition();
    await simulateState({}, 7000);

    expect(marker.state.getValue().phase).toBe('stale');
    expect(getTargets()).toEqual([]);
  },
);

test('takes a fresh fix after a walk at a fixed interval of 60 s', async () => {
  const { marker, simulator, simulateState, getTargets } = await startMarker({
    refreshMode: 'fixed',
    fixedIntervalS: 60,
  });
  await simulateState({ travelMode: 'walking' }, 38_000);
  await simulateState({ travelMode: 'still' }, 1000);

  marker.markPosition();
  await simulateState({}, 1000);

  expect(computeDistanceM(getTargets()[0], simulator.getState().position)).toBeLessThan(1);
});

test('does not save a fix that arrives after the app was suspended', async () => {
  const { marker, simulateState, getTargets } = await startMarker();
  await simulateState({}, 10_000);

  marker.markPosition();
  await simulateState({ isForeground: false, travelMode: 'walking' }, 60_000);
  await simulateState({ isForeground: true }, 2000);

  expect(getTargets()).toEqual([]);
});

test('saves one target for two taps during the wait for a fix', async () => {
  const { marker, simulateState, getTargets } = await startMarker();
  await simulateState({}, 10_000);

  marker.markPosition();
  marker.markPosition();
  await simulateState({}, 3000);

  expect(getTargets()).toHaveLength(1);
});

test('neither says "saved" nor vibrates on a full disk', async () => {
  const { marker, runtime, simulator } = await startMarker();
  simulator.setState({ isDiskFull: true });

  marker.markPosition();
  await flushPromises();

  expect(runtime.feedback.toast.getValue().message).toBe('Not saved yet. Free some space.');
  expect(simulator.getEventDetails('haptic')).toEqual([]);
});

test('waits for a receiver that is settling', async () => {
  const { marker, simulateState, getTargets } = await startMarker();
  await simulateState({ fixAccuracyM: 16 }, 500);

  marker.markPosition();
  await simulateState({ fixAccuracyM: 4 }, 2000);

  expect(getTargets()).toMatchObject([{ accuracyM: 7 }]);
});

describe('the first fixes after a minute, in a city', () => {
  async function markAfterGap(fixOffsetM) {
    const context = await startMarker({ refreshMode: 'fixed', fixedIntervalS: 300 });
    await context.simulateState({ fixAccuracyM: 7 }, 60_000);
    await context.simulateState({ fixOffsetM }, 0);
    context.marker.markPosition();
    return context;
  }

  test('are saved once they have agreed for 10 s', async () => {
    const { simulateState, getTargets } = await markAfterGap(ZERO_VECTOR);

    await simulateState({}, 11_000);

    expect(getTargets()).toMatchObject([{ accuracyM: 12.25 }]);
  });

  test('lead to a question if they end with a jump', async () => {
    const { marker, simulateState } = await markAfterGap({ x: 30, y: 0, z: 0 });
    await simulateState({}, 5000);

    await simulateState({ fixOffsetM: ZERO_VECTOR }, 12_000);

    expect(marker.state.getValue().phase).toBe('inaccurate');
  });
});

test('saves the best fix so far when the phone is locked during the wait', async () => {
  const { marker, simulateState, getTargets } = await startMarker();
  await simulateState({ fixAccuracyM: 16 }, 500);

  marker.markPosition();
  await simulateState({ isForeground: false }, 0);

  expect(getTargets()).toMatchObject([{ accuracyM: 28 }]);
});

test('saves the spot of the tap although the user walks on during the wait', async () => {
  const { marker, simulator, simulateState, getTargets } = await startMarker();
  await simulateState({ travelMode: 'walking' }, 10_000);
  await simulateState({ hasSatelliteSignal: false }, 3500);
  const expected = simulator.getState().position;

  marker.markPosition();
  await simulateState({}, 1500);
  await simulateState({ hasSatelliteSignal: true }, 1000);

  expect(computeDistanceM(getTargets()[0], expected)).toBeLessThan(0.5);
});

describe('the question whether the mark is the car', () => {
  async function markAfterRide(speedMps = 12, walkMs = 0) {
    const context = await startMarker();
    const { marker, simulateState } = context;
    await simulateState({ travelMode: 'driving', drivingSpeedMps: speedMps }, 45_000);
    await simulateState({ travelMode: 'still' }, 10_000);
    await simulateState({ travelMode: 'walking' }, walkMs);
    marker.markPosition();
    await simulateState({ travelMode: 'still' }, 3000);
    return context;
  }

  test.each([
    { activity: 'a hike', speedMps: 0, walkMs: 20_000, expected: false },
    { activity: 'a bicycle ride', speedMps: 6, walkMs: 0, expected: false },
    { activity: 'a ride in a vehicle', speedMps: 12, walkMs: 0, expected: true },
    { activity: 'a walk away from the vehicle', speedMps: 12, walkMs: 60_000, expected: false },
  ])('asksAboutCar is $expected after $activity', async ({ speedMps, walkMs, expected }) => {
    const { marker } = await markAfterRide(speedMps, walkMs);

    expect(marker.state.getValue()).toMatchObject({ phase: 'marked', asksAboutCar: expected });
  });

  test('saves a numbered mark before the answer, since the vehicle may be a bus', async () => {
    const { getTargets } = await markAfterRide();

    expect(getTargets()).toMatchObject([{ name: 'Mark 1', icon: 'flag' }]);
  });

  test.each([
    { isCar: true, expected: { name: 'Parked car', icon: 'car' } },
    { isCar: false, expected: { name: 'Mark 1', icon: 'flag' } },
  ])('the answer $isCar gives "$expected.name"', async ({ isCar, expected }) => {
    const { marker, getTargets } = await markAfterRide();

    marker.answerCarQuestion(isCar);

    expect(getTargets()).toMatchObject([expected]);
  });

  test('is asked once for a ride', async () => {
    const { marker, simulateState } = await markAfterRide();
    marker.answerCarQuestion(false);

    marker.markPosition();
    await simulateState({}, 3000);

    expect(marker.state.getValue()).toMatchObject({ phase: 'marked', asksAboutCar: false });
  });
});

describe('the name of a mark', () => {
  test('has the next number', async () => {
    const { marker, getTargets } = await startMarker();

    marker.markPosition();
    marker.markPosition();

    expect(
      getTargets()
        .map(({ name }) => name)
        .sort(),
    ).toEqual(['Mark 1', 'Mark 2']);
  });

  test('becomes "Parked car" when the user says so', async () => {
    const { marker, runtime, getTargets } = await startMarker();
    marker.markPosition();
    await flushPromises();

    runtime.feedback.toast
      .getValue()
      .actions.find(({ label }) => label === 'My car')
      .onPress();

    expect(getTargets()).toMatchObject([{ name: 'Parked car', icon: 'car' }]);
  });
});
