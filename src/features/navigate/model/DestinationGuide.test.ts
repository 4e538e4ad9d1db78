import type { SimulatorState } from '../../../../dev/simulator/SimulatorState';
import { flushPromises, startRuntime } from '../../../../test/support/startRuntime';
import { computeDestination } from '../../../core/geodesy/bearing';
import { formatTargetDestinationId } from '../../../runtime/destinations/Destination';
import { addTarget } from '../../../store/targets';
import { DestinationGuide } from './DestinationGuide';

const START = { lat: 48.853, lon: 2.3055 };
const TRUE_BEARING_DEG = 62;
const END = computeDestination(START, TRUE_BEARING_DEG, 240);

async function startGuidance(state: Partial<SimulatorState>, place = END) {
  const { simulator, runtime } = await startRuntime({ position: START, ...state });
  const target = addTarget(runtime.store, { name: 'Car', source: 'coords', ...place });
  const { guidance } = new DestinationGuide(runtime, formatTargetDestinationId(target.id));
  const stopGuidance = guidance.retainSource();

  async function simulateState(changes: Partial<SimulatorState>, durationMs = 3000) {
    simulator.setState(changes);
    await flushPromises();
    simulator.advanceTime(durationMs);
  }

  await simulateState({});
  return { guidance, runtime, simulator, simulateState, stopGuidance };
}

test('pulses once while the heading varies within the exit angle', async () => {
  const { simulator, simulateState } = await startGuidance({ trueHeadingDeg: TRUE_BEARING_DEG });

  await simulateState({ trueHeadingDeg: TRUE_BEARING_DEG + 6.5 });
  await simulateState({ trueHeadingDeg: TRUE_BEARING_DEG });

  expect(simulator.getEventDetails('haptic')).toEqual(['doublePulse']);
});

test('pulses again after leaving the course and returning', async () => {
  const { simulator, simulateState } = await startGuidance({ trueHeadingDeg: TRUE_BEARING_DEG });

  await simulateState({ trueHeadingDeg: TRUE_BEARING_DEG + 12 });
  await simulateState({ trueHeadingDeg: TRUE_BEARING_DEG });

  expect(simulator.getEventDetails('haptic')).toEqual(['doublePulse', 'doublePulse']);
});

test('plays one long pulse on arrival', async () => {
  const { simulator, simulateState } = await startGuidance({ position: END });

  await simulateState({ position: computeDestination(END, 0, 8) }, 31_000);
  await simulateState({ position: END }, 31_000);

  expect(simulator.getEventDetails('haptic')).toEqual(['longPulse']);
});

test('does not confirm the course from a stale fix', async () => {
  const { guidance, simulateState } = await startGuidance({ trueHeadingDeg: TRUE_BEARING_DEG });

  await simulateState({ hasSatelliteSignal: false }, 50_000);

  expect(guidance.getValue().phase).toBe('roughlyOnCourse');
});

test('gives the same turn with either north reference', async () => {
  const { guidance, runtime, simulateState } = await startGuidance({ trueHeadingDeg: 14 });
  expect(guidance.getValue().turnDeg).toBeCloseTo(48, 0);

  runtime.store.updateSettings({ northRef: 'magnetic' });
  await simulateState({});

  expect(guidance.getValue().turnDeg).toBeCloseTo(48, 0);
});

test('follows the direction of travel in a vehicle', async () => {
  const { guidance, simulateState } = await startGuidance({
    trueHeadingDeg: 0,
    travelMode: 'driving',
    drivingSpeedMps: 6,
    courseOffsetDeg: TRUE_BEARING_DEG,
  });

  await simulateState({}, 31_000);

  expect(guidance.getValue()).toMatchObject({ notice: 'course', phase: 'onCourse' });
});

test('has no turn while a phone without a magnetometer is still', async () => {
  const { guidance } = await startGuidance({ hasMagnetometer: false });

  expect(guidance.getValue()).toMatchObject({ notice: 'noCompass', turnDeg: null });
});

test('guides a walking phone without a magnetometer', async () => {
  const { guidance, simulateState } = await startGuidance({
    hasMagnetometer: false,
    trueHeadingDeg: TRUE_BEARING_DEG,
  });

  await simulateState({ travelMode: 'walking' }, 12_000);

  expect(guidance.getValue().phase).toBe('onCourse');
});

test.each([
  ['flat', { rollDeg: 0 }],
  ['on its edge', { rollDeg: 80 }],
])('a walk toward the target with the phone sideways and %s is on course', async (_, attitude) => {
  const { guidance, simulateState } = await startGuidance({
    ...attitude,
    trueHeadingDeg: TRUE_BEARING_DEG + 90,
    courseOffsetDeg: -90,
  });

  await simulateState({ travelMode: 'walking' }, 15_000);

  expect(guidance.getValue()).toMatchObject({ phase: 'onCourse', notice: 'course' });
});

test('gives no turn while the user stands with the phone sideways in a pocket', async () => {
  const { guidance } = await startGuidance({ rollDeg: 80 });

  expect(guidance.getValue()).toMatchObject({ turnDeg: null, notice: 'carried' });
});

test('announces "on course" within 3 s of another announcement', async () => {
  const { runtime, simulator, simulateState } = await startGuidance({ trueHeadingDeg: 30 });
  runtime.feedback.announceEvent('Copied');

  await simulateState({ trueHeadingDeg: TRUE_BEARING_DEG }, 2000);

  expect(simulator.getEventDetails('announcement').at(-1)).toBe('Car, 240 metres, on course');
});

test('announces why there is no position', async () => {
  const { simulator } = await startGuidance({ isLocationEnabled: false });

  expect(simulator.getEventDetails('announcement')).toContain(
    'No position yet. Phone location is off',
  );
});

describe('with an uncertain position', () => {
  const NEAR_END = computeDestination(START, TRUE_BEARING_DEG, 16);
  const FACING_END = { trueHeadingDeg: TRUE_BEARING_DEG };

  test('reports no signal after a 45 m walk away from the target in the background', async () => {
    const { guidance, simulator, simulateState, stopGuidance } = await startGuidance({}, START);
    stopGuidance();
    await simulateState({ isForeground: false, travelMode: 'walking' }, 33_000);
    simulator.clearEvents();
    simulator.setState({ hasSatelliteSignal: false, travelMode: 'still', isForeground: true });

    guidance.retainSource();
    await simulateState({});

    expect(guidance.getValue().phase).toBe('noSignal');
    expect(simulator.getEventDetails('haptic')).toEqual([]);
  });

  test('the distance falls when the signal is lost in the last 16 m', async () => {
    const { guidance, simulateState } = await startGuidance(FACING_END, NEAR_END);

    await simulateState({ hasSatelliteSignal: false, travelMode: 'walking' }, 7000);

    expect(guidance.getValue().leg.distanceM).toBeLessThan(10);
  });

  test('points back at a target that the user has passed without signal', async () => {
    const { guidance, simulateState } = await startGuidance(FACING_END, NEAR_END);

    await simulateState({ hasSatelliteSignal: false, travelMode: 'walking' }, 30_000);

    expect(Math.abs(guidance.getValue().turnDeg)).toBeGreaterThan(150);
  });

  test.each([
    { distanceM: 16, expected: 'nearby' },
    { distanceM: 2000, expected: 'roughlyOnCourse' },
  ])('a target $distanceM m ahead of a 500 m fix is $expected', async ({ distanceM, expected }) => {
    const place = computeDestination(START, TRUE_BEARING_DEG, distanceM);
    const { guidance, simulator } = await startGuidance(
      { ...FACING_END, fixAccuracyM: 500 },
      place,
    );

    expect(guidance.getValue().phase).toBe(expected);
    expect(simulator.getEventDetails('haptic')).toEqual([]);
  });

  test('warns of a 500 m fix on a phone without a magnetometer', async () => {
    const { guidance } = await startGuidance({ fixAccuracyM: 500, hasMagnetometer: false });

    expect(guidance.getValue().notice).toBe('poorFix');
  });

  test('confirms no arrival at a target that was saved with an error of 200 m', async () => {
    const { guidance } = await startGuidance({}, { ...START, accuracyM: 200 });

    expect(guidance.getValue()).toMatchObject({ phase: 'nearby', notice: 'poorDestination' });
  });

  test('confirms the arrival of a walk through the target at a fixed interval of 60 s', async () => {
    const place = computeDestination(START, TRUE_BEARING_DEG, 110);
    const { runtime, simulator, simulateState } = await startGuidance(FACING_END, place);
    runtime.store.updateSettings({ refreshMode: 'fixed', fixedIntervalS: 60 });

    await simulateState({ travelMode: 'walking' }, 100_000);

    expect(simulator.getEventDetails('haptic')).toContain('longPulse');
  });
});
