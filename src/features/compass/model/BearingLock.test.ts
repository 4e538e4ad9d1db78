import {
  launchRuntime,
  simulateChanges,
  startRuntime,
} from '../../../../test/support/startRuntime';
import { computeDestination } from '../../../core/geodesy/bearing';
import { MS_PER_HOUR } from '../../../core/units/time';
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
    'turn left 40 degrees. 10 metres right of the line',
  );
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
    trueBearingDeg: expect.closeTo(272, -1),
    distance: { value: '420' },
    caption: '10\u00a0m right of the line',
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
