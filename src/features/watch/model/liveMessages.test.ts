import { startWatch } from '../../../../test/support/scenarios/startWatch';
import { computeDestination } from '../../../core/geodesy/bearing';
import { createObservable } from '../../../core/state/Observable';
import { registerLinkDestinations } from '../../link/model/linkDestinations';
import { QIBLA_DESTINATION_ID } from '../../qibla/model/qiblaDestination';
import { TRAIL_DESTINATION_ID } from '../../track/model/guidance/trailDestination';
import { createGuidance } from './liveMessages';

/** The declination there is about 26° west. */
const CAPE_TOWN = { lat: -33.92, lon: 18.42 };

test('the arrow accounts for the declination', async () => {
  const { followTarget, getFace } = await startWatch({ position: CAPE_TOWN });

  await followTarget(5000);

  expect(getFace().turnDeg).toBeCloseTo(50, 0);
});

test('formats the distance in the units of the phone', async () => {
  const { runtime, followTarget, getFace } = await startWatch();
  runtime.store.updateSettings({ units: 'imperial' });

  await followTarget(8047);

  expect(getFace().distance).toMatchObject({ value: '5.0', unit: 'mi' });
});

test('sends the distance from a 120 m fix as approximate', async () => {
  const { followTarget, getFace } = await startWatch({ fixAccuracyM: 120 });

  await followTarget(240);

  expect(getFace().distance).toEqual({ value: '~240', unit: 'm', spokenText: 'about 240 metres' });
});

test('sends no distance for a target that is 16 m from a 500 m fix', async () => {
  const { followTarget, getFace } = await startWatch({ fixAccuracyM: 500 });

  await followTarget(16);

  expect(getFace().distance).toBeNull();
});

test('the distance follows the steps after the signal is lost', async () => {
  const { simulator, followTarget, advanceSeconds, getFace } = await startWatch();
  await followTarget(240);

  simulator.setState({ hasSatelliteSignal: false, travelMode: 'walking' });
  await advanceSeconds(40);

  expect(getFace().distance.value).toMatch(/^~(?!240)\d+$/);
});

test('a watch without a compass uses the direction of travel', async () => {
  const { simulator, followTarget, advanceSeconds, getFace } = await startWatch({
    watchCompass: 'none',
  });
  await followTarget(5000);

  simulator.setState({ travelMode: 'walking' });
  await advanceSeconds(10);

  expect(getFace().turnDeg).toBeCloseTo(50, -1);
});

test('obeys the haptics setting', async () => {
  const { simulator, runtime, followTarget, getFace } = await startWatch({ trueHeadingDeg: 50 });
  runtime.store.updateSettings({ haptics: false });

  await followTarget();

  expect(getFace().kind).toBe('onCourse');
  expect(simulator.getEventDetails('watchHaptic')).toEqual([]);
});

test('does not confirm the course from an outdated position', async () => {
  const { simulator, followTarget, advanceSeconds, getFace } = await startWatch({
    trueHeadingDeg: 50,
  });
  await followTarget();

  simulator.setState({ hasSatelliteSignal: false });
  await advanceSeconds(50);

  expect(getFace()).toMatchObject({ kind: 'approximate', caption: 'From last position' });
});

test('names a missing location permission', async () => {
  const { followTarget, getFace } = await startWatch({ permissions: {} });

  await followTarget();

  expect(getFace().caption).toBe('Turn on precise location on your phone');
});

test.each([
  [117, 'onCourse'],
  [115, 'offCourse'],
])('facing %i° in Paris, where the Qibla is at 119°, is %s', async (trueHeadingDeg, expected) => {
  const { runtime, advanceSeconds, getFace } = await startWatch({ trueHeadingDeg });

  await runtime.watch.openDestination(QIBLA_DESTINATION_ID);
  await advanceSeconds(3);

  expect(getFace().kind).toBe(expected);
});

test.each([true, false])(
  'points back along the trail with hasSatelliteSignal %s',
  async (hasSatelliteSignal) => {
    const { simulator, runtime, advanceSeconds, getFace } = await startWatch({
      position: CAPE_TOWN,
      hasSatelliteSignal,
    });
    runtime.track.startTrack();
    await advanceSeconds(3);
    simulator.walkSteps(80);
    runtime.track.startReturn();
    await advanceSeconds(3);

    simulator.rotatePhone({ trueHeadingDeg: 90 });
    await runtime.watch.openDestination(TRAIL_DESTINATION_ID);
    await advanceSeconds(3);

    expect(Math.abs(getFace().turnDeg - 90)).toBeLessThan(12);
  },
);

test.each([
  [true, 'guiding'],
  [false, 'approximate'],
])('a peer whose fix has isCurrent %s gives the state %s', async (isCurrent, expected) => {
  const { simulator, runtime, followTarget } = await startWatch();
  await followTarget();
  const position = computeDestination(simulator.getState().position, 200, 2000);
  const fix = { ...position, accuracyM: 5, altitudeM: null, ageMs: 48_000, isCurrent };
  const link = {
    peers: createObservable([{ id: 'a', name: 'Lina', status: 'live', lastSeenAgeMs: 0, fix }]),
    meetingPoint: createObservable(null),
  };
  registerLinkDestinations(runtime, link);

  const guidance = createGuidance(runtime, 'peer:a', false);

  expect(guidance).toMatchObject({
    name: 'Lina',
    state: expected,
    trueBearingDeg: expect.closeTo(200, 0),
  });
});

test('lists the nearest target first', async () => {
  const { simulator, sendTarget, advanceSeconds } = await startWatch({ watchAppState: 'active' });
  sendTarget('Middle', 500);
  sendTarget('Near', 100);
  sendTarget('Far', 900);

  await advanceSeconds(3);

  const names = simulator.watch.model.listRows().map(({ entry }) => entry.name);
  expect(names).toEqual(['Near', 'Middle', 'Far', 'Qibla']);
});
