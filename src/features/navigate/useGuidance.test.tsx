import { act, renderHook } from '@testing-library/react-native';

import type { SimulatorState } from '../../../dev/simulator/SimulatorState';
import { flushPromises, startRuntime } from '../../../test/support/startRuntime';
import { computeDestination } from '../../core/geodesy/bearing';
import { RuntimeContext } from '../../ui/hooks/useRuntime';
import { useGuidance } from './useGuidance';
import { useGuidanceFeedback } from './useGuidanceFeedback';

const START = { lat: 48.853, lon: 2.3055 };
const TRUE_BEARING_DEG = 62;
const END = computeDestination(START, TRUE_BEARING_DEG, 240);
const DESTINATION = { name: 'Car', ...END };

beforeAll(() => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
});

async function startGuidance(state: Partial<SimulatorState>) {
  const { simulator, runtime } = await startRuntime({ position: START, ...state });
  const { result } = await renderHook(
    () => {
      const guidance = useGuidance(DESTINATION);
      useGuidanceFeedback(guidance);
      return guidance;
    },
    { wrapper: ({ children }) => <RuntimeContext value={runtime}>{children}</RuntimeContext> },
  );

  function simulateState(changes: Partial<SimulatorState>, durationMs = 3000) {
    return act(async () => {
      simulator.setState(changes);
      simulator.advanceTime(durationMs);
      jest.runOnlyPendingTimers();
    });
  }

  await act(flushPromises);
  await simulateState({});
  return { result, runtime, simulator, simulateState };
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
  const { result, simulateState } = await startGuidance({ trueHeadingDeg: TRUE_BEARING_DEG });

  await simulateState({ hasSatelliteSignal: false }, 50_000);

  expect(result.current.turn?.isOnCourse).toBe(false);
});

test('gives the same turn with either north reference', async () => {
  const { result, runtime } = await startGuidance({ trueHeadingDeg: 14 });
  expect(result.current.turn?.angleDeg).toBe(48);

  await act(async () => runtime.store.updateSettings({ northRef: 'magnetic' }));

  expect(result.current.turn?.angleDeg).toBe(48);
});

test('follows the direction of travel in a vehicle', async () => {
  const { result, simulateState } = await startGuidance({
    trueHeadingDeg: 0,
    travelMode: 'driving',
    drivingSpeedMps: 6,
    courseOffsetDeg: TRUE_BEARING_DEG,
  });

  await simulateState({}, 31_000);

  expect(result.current).toMatchObject({ notice: 'course', turn: { isOnCourse: true } });
});

test('has no turn while a phone without a magnetometer is still', async () => {
  const { result } = await startGuidance({ hasMagnetometer: false });

  expect(result.current).toMatchObject({ notice: 'noCompass', turn: null });
});

test('guides a walking phone without a magnetometer', async () => {
  const { result, simulateState } = await startGuidance({
    hasMagnetometer: false,
    trueHeadingDeg: TRUE_BEARING_DEG,
  });

  await simulateState({ travelMode: 'walking' }, 12_000);

  expect(result.current.turn?.isOnCourse).toBe(true);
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
