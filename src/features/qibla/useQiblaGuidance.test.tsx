import { act, renderHook } from '@testing-library/react-native';

import type { SimulatorState } from '../../../dev/simulator/SimulatorState';
import { flushPromises, startRuntime } from '../../../test/support/startRuntime';
import { computeDestination } from '../../core/geodesy/bearing';
import { KAABA_POSITION } from '../../core/geodesy/qibla';
import { mapObservable } from '../../core/state/Observable';
import { RuntimeContext } from '../../ui/hooks/useRuntime';
import type { Observer } from '../observer/model/Observer';
import { useQiblaFeedback } from './useQiblaFeedback';
import { useQiblaGuidance } from './useQiblaGuidance';

const PARIS_QIBLA_DEG = 119;
/** The Qibla is 17.6°, and the declination 15° east. */
const SEATTLE = { lat: 47.61, lon: -122.33 };

beforeAll(() => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
});

async function startQibla(
  state: Partial<SimulatorState>,
  observerChanges: Partial<Observer> = {},
  headingChanges = {},
) {
  const { simulator, runtime: appRuntime } = await startRuntime(state);
  const heading = mapObservable(
    appRuntime.heading,
    (value) => value && { ...value, ...headingChanges },
  );
  const runtime = { ...appRuntime, heading };
  const observer: Observer = {
    ...simulator.getState().position,
    source: 'current',
    name: null,
    timeZone: 'UTC',
    ...observerChanges,
  };
  const { result } = await renderHook(
    () => {
      const guidance = useQiblaGuidance(observer);
      useQiblaFeedback(guidance);
      return guidance;
    },
    { wrapper: ({ children }) => <RuntimeContext value={runtime}>{children}</RuntimeContext> },
  );

  async function advanceSeconds(secondCount: number) {
    for (let index = 0; index < secondCount; index++) {
      await act(async () => {
        simulator.advanceTime(1000);
        jest.advanceTimersByTime(1000);
      });
    }
  }

  await act(flushPromises);
  await advanceSeconds(5);
  return { result, simulator, runtime, advanceSeconds };
}

test.each([
  { offsetDeg: 2, expected: 'confirmed' },
  { offsetDeg: -2, expected: 'confirmed' },
  { offsetDeg: 5, expected: 'none' },
])('the alignment at an offset of $offsetDeg is $expected', async ({ offsetDeg, expected }) => {
  const { result } = await startQibla({ trueHeadingDeg: PARIS_QIBLA_DEG + offsetDeg });

  expect(result.current.alignment).toBe(expected);
});

test('pulses every 2 s while facing the Qibla', async () => {
  const { simulator, advanceSeconds } = await startQibla({ trueHeadingDeg: PARIS_QIBLA_DEG });
  simulator.clearEvents();

  await advanceSeconds(6);

  expect(simulator.getEventDetails('haptic')).toEqual(['pulse', 'pulse', 'pulse']);
});

test('gives no turn at a heading error of 100°', async () => {
  const { result } = await startQibla({ trueHeadingDeg: 47 }, {}, { errorDeg: 100 });

  expect(result.current.turn).toBeNull();
});

test('does not confirm the direction at a heading error of 25°', async () => {
  const { result, simulator } = await startQibla(
    { trueHeadingDeg: PARIS_QIBLA_DEG },
    {},
    { errorDeg: 25 },
  );

  expect(result.current.alignment).toBe('unconfirmed');
  expect(simulator.getEventDetails('haptic')).toEqual([]);
});

test('does not confirm the direction of travel as the direction that the user faces', async () => {
  const { result, advanceSeconds } = await startQibla({
    trueHeadingDeg: PARIS_QIBLA_DEG,
    travelMode: 'driving',
  });

  await advanceSeconds(15);

  expect(result.current).toMatchObject({ isUsingCourse: true, alignment: 'unconfirmed' });
});

test('applies the declination of a chosen place while location is denied', async () => {
  const { result } = await startQibla(
    { position: SEATTLE, trueHeadingDeg: 347.6, permissions: { location: 'denied' } },
    { source: 'chosen' },
  );

  expect(result.current.turn?.angleDeg).toBe(30);
});

test('the north reference does not change the turn', async () => {
  const { result, runtime, advanceSeconds } = await startQibla({
    position: SEATTLE,
    trueHeadingDeg: 347.6,
  });

  await act(async () => runtime.store.updateSettings({ northRef: 'magnetic' }));
  await advanceSeconds(1);

  expect(result.current.turn?.angleDeg).toBe(30);
});

test('uses the exact fix in Mecca, where the stored position is across the mosque', async () => {
  const { result } = await startQibla(
    { position: computeDestination(KAABA_POSITION, 90, 150) },
    computeDestination(KAABA_POSITION, 270, 400),
  );

  expect(result.current.qibla.trueBearingDeg).toBeCloseTo(270, 0);
});

test('does not repeat the turn while the phone is still', async () => {
  const { simulator, advanceSeconds } = await startQibla({ trueHeadingDeg: 87 });

  await advanceSeconds(10);

  expect(simulator.getEventDetails('announcement').filter((text) => text.includes('turn'))).toEqual(
    ['Qibla: turn right 32 degrees'],
  );
});

test('announces the way back after the user turns past the Qibla', async () => {
  const { simulator, advanceSeconds } = await startQibla({ trueHeadingDeg: 87 });

  await act(async () => simulator.rotatePhone({ trueHeadingDeg: PARIS_QIBLA_DEG + 15 }));
  await advanceSeconds(5);

  expect(simulator.getEventDetails('announcement').at(-1)).toBe('Qibla: turn left 15 degrees');
});
