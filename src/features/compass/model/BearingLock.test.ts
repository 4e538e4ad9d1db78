import {
  launchRuntime,
  simulateChanges,
  startRuntime,
} from '../../../../test/support/startRuntime';
import { computeDestination } from '../../../core/geodesy/bearing';
import { computeDistanceM } from '../../../core/geodesy/distance';
import { ZERO_VECTOR } from '../../../core/math/vector3';
import { MS_PER_HOUR } from '../../../core/units/time';
import { formatTargetDestinationId } from '../../../runtime/destinations/Destination';
import { addTarget } from '../../../store/targets';
import { createGuidance } from '../../watch/model/liveMessages';
import { BEARING_DESTINATION_ID } from './BearingLock';

const START = { lat: 48.853, lon: 2.3055 };

/** Locks a true heading of 312°. */
async function lockHeading(state = {}) {
  const { simulator, runtime } = await startRuntime({
    position: START,
    trueHeadingDeg: 312,
    ...state,
  });
  const { bearingLock } = runtime;
  runtime.store.updateSettings({ refreshMode: 'fixed', fixedIntervalS: 1, speaksDirections: true });
  const releaseHeading = runtime.heading.retainSource();
  await simulateChanges(simulator, {}, 2000);
  bearingLock.lockBearing(runtime.heading.getValue().magneticHeadingDeg);
  releaseHeading();
  await simulateChanges(simulator, {}, 2000);

  function moveUser(progressM, offsetM) {
    const position = computeDestination(computeDestination(START, 312, progressM), 42, offsetM);
    return simulateChanges(simulator, { position }, 4000);
  }

  return { simulator, runtime, bearingLock, moveUser, getGuidance: bearingLock.guidance.getValue };
}

test('gives the turn back to the bearing', async () => {
  const { simulator, getGuidance } = await lockHeading();

  await simulateChanges(simulator, { trueHeadingDeg: 336 }, 3000);

  expect(getGuidance().steering).toEqual({ alignment: 'turn', turnDeg: expect.closeTo(-24, 0) });
});

test('works by the compass alone while the location is off', async () => {
  const { getGuidance } = await lockHeading({ isLocationEnabled: false });

  expect(getGuidance()).toMatchObject({ progress: null, steering: { alignment: 'onCourse' } });
});

test('measures the distance walked and the offset', async () => {
  const { moveUser, getGuidance } = await lockHeading();

  await moveUser(420, 6);

  expect(getGuidance().progress).toMatchObject({
    progressM: expect.closeTo(420, 0),
    offsetM: expect.closeTo(6, 0),
  });
});

test('leads a user who walks parallel to the line back to it', async () => {
  const { simulator, moveUser } = await lockHeading();

  await moveUser(420, 10);

  expect(simulator.getEventDetails('speech').at(-1)).toBe(
    'turn left 10 degrees. 10 metres right of the line',
  );
});

test.each([0, 1])(
  'does not confirm the course at each stride of gait %i',
  async (gaitProfileIndex) => {
    const { simulator } = await lockHeading({ hasRealisticSensors: true, gaitProfileIndex });
    simulator.clearEvents();

    await simulateChanges(simulator, { travelMode: 'walking' }, 56_000);

    expect(simulator.getEventDetails('haptic').length).toBeLessThanOrEqual(5);
  },
);

test('makes up for a walk that drifts from where the phone points', async () => {
  const { simulator, getGuidance } = await lockHeading();

  await simulateChanges(simulator, { travelMode: 'walking', courseOffsetDeg: 15 }, 10_000);

  expect(getGuidance().steering).toEqual({ alignment: 'turn', turnDeg: expect.closeTo(-15, -1) });
});

test('does not steer after a multipath jump', async () => {
  const { simulator, getGuidance } = await lockHeading();
  await simulateChanges(simulator, { travelMode: 'walking' }, 30_000);

  await simulateChanges(simulator, { fixOffsetM: { x: 20, y: 20, z: 0 } }, 25_000);

  expect(getGuidance().progress.offsetM).toBeCloseTo(0, 0);
});

test('moves the line to the true start after a lock during a multipath jump', async () => {
  const { simulator, runtime } = await lockHeading({ fixOffsetM: { x: 20, y: 20, z: 0 } });

  await simulateChanges(simulator, { travelMode: 'walking', fixOffsetM: ZERO_VECTOR }, 40_000);

  const { origin } = runtime.store.lockedBearing.getValue().line;
  expect(computeDistanceM(origin, START)).toBeLessThan(2);
});

test('the reverse bearing follows the same line', async () => {
  const { bearingLock, moveUser, getGuidance } = await lockHeading();
  await moveUser(420, 6);

  bearingLock.reverseBearing();
  await moveUser(320, 6);

  expect(getGuidance().progress).toMatchObject({
    progressM: expect.closeTo(100, 0),
    offsetM: expect.closeTo(-6, 0),
  });
});

test('starts no line at a coarse position', async () => {
  const { getGuidance } = await lockHeading({ fixAccuracyM: 100 });

  expect(getGuidance().progress).toBeNull();
});

test('vibrates for a drifting walk with a locked phone', async () => {
  const { simulator } = await lockHeading();

  await simulateChanges(
    simulator,
    { isForeground: false, travelMode: 'walking', courseOffsetDeg: -40 },
    6000,
  );

  expect(simulator.getEventDetails('haptic').at(-1)).toBe('turnRight');
});

test('sends the corrected bearing to the watch', async () => {
  const { runtime, moveUser } = await lockHeading();

  await moveUser(420, 10);

  expect(createGuidance(runtime, BEARING_DESTINATION_ID, false)).toMatchObject({
    state: 'guiding',
    trueBearingDeg: expect.closeTo(302, -1),
    distance: { value: '420' },
    caption: '10\u00a0m right of the line',
  });
});

describe('Navigate during a lock', () => {
  /** Starts the guidance to a target 100 m to the right of the line. */
  async function startNavigate() {
    const context = await lockHeading();
    const { guidanceSession, store } = context.runtime;
    const position = computeDestination(START, 42, 100);
    const target = addTarget(store, { name: 'Hut', source: 'coords', ...position });
    guidanceSession.startGuidance(guidanceSession.getGuide(formatTargetDestinationId(target.id)));
    await simulateChanges(context.simulator, {}, 2000);
    return context;
  }

  test('the arrival is the last sentence', async () => {
    const { simulator, moveUser } = await startNavigate();

    await moveUser(0, 100);
    await simulateChanges(simulator, {}, 20_000);

    expect(simulator.getEventDetails('speech').at(-1)).toMatch(/^You’re here/);
  });

  test('the arrival unlocks the bearing', async () => {
    const { moveUser, getGuidance } = await startNavigate();

    await moveUser(0, 100);

    expect(getGuidance()).toBeNull();
  });

  test('Stop returns to the bearing', async () => {
    const { runtime, simulator, moveUser } = await startNavigate();

    runtime.guidanceSession.stopGuidance();
    await moveUser(420, 20);

    expect(simulator.getEventDetails('speech').at(-1)).toMatch(/right of the line$/);
  });
});

test('Stop in the notification unlocks the bearing', async () => {
  const { simulator, getGuidance } = await lockHeading();

  simulator.ongoingNotification.pressButton();

  expect(getGuidance()).toBeNull();
});

test.each([
  { absenceHours: 1, expected: expect.closeTo(420, 0) },
  { absenceHours: 13, expected: undefined },
])('the progress after a restart $absenceHours h later', async ({ absenceHours, expected }) => {
  const { simulator, runtime, moveUser } = await lockHeading();
  await moveUser(420, 0);
  await runtime.store.flushChanges();
  simulator.skipTime(absenceHours * MS_PER_HOUR);

  const { bearingLock } = await launchRuntime(simulator);
  await simulateChanges(simulator, {}, 2000);

  expect(bearingLock.guidance.getValue()?.progress.progressM).toEqual(expected);
});

test('a lock releases the sensors after 3 h at rest in the background', async () => {
  const { simulator } = await lockHeading();
  await simulateChanges(simulator, { isForeground: false }, 1000);

  simulator.skipTime(3 * MS_PER_HOUR);
  await simulateChanges(simulator, {}, 2000);

  expect(simulator.getActiveResources().join()).not.toMatch(
    /backgroundExecution|locationFixes|motionSensors|ticker/,
  );
});
