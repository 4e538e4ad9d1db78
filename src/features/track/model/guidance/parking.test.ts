import { expectWithin } from '../../../../../test/support/data/trailFixtures';
import {
  relaunchApp,
  startTrack,
  waitUntilOpened,
  walkSteps,
} from '../../../../../test/support/scenarios/startTrack';
import {
  rideDown,
  walkOutOfGarage,
  walkToCar,
} from '../../../../../test/support/scenarios/walkThroughGarage';
import { flushPromises } from '../../../../../test/support/startRuntime';
import { describeTrailGuidance } from './describeTrailGuidance';
import { selectFloorQuestion } from './selectManeuver';

const TWO_HOURS_MS = 2 * 3_600_000;

function readInstruction({ runtime }) {
  return describeTrailGuidance(runtime.track.guidance.getValue(), runtime.localization.getValue());
}

async function startReturn({ simulator, runtime }) {
  const { store, track } = runtime;
  if (track.getPhase() === 'inactive') {
    track.followTrack(store.tracks.getValue()[0].id, 'to_start');
  } else {
    track.startReturn();
  }
  await waitUntilOpened(runtime);
  simulator.advanceTime(4000);
}

describe.each([
  ['live', () => undefined],
  ['paused', (track) => track.pauseTrack()],
  ['saved', (track) => track.stopTrack()],
])('on the street above the car, a %s track', (_name, endRecording) => {
  test('leads to the elevator and then down', async () => {
    const phone = await startTrack();
    walkOutOfGarage(phone);
    endRecording(phone.runtime.track);
    walkSteps(phone.simulator, 60, 270);
    await startReturn(phone);
    walkSteps(phone.simulator, 40, 180);
    walkSteps(phone.simulator, 20, 90);

    const guidance = phone.runtime.track.guidance.getValue();
    expect(guidance).toMatchObject({ legTarget: 'entrance', nextFloorChange: { floorCount: -3 } });
    expect(phone.simulator.getEventDetails('announcement').join()).not.toContain('You’re here');
  });
});

test('counts three floors at the elevator after 2 h at 1 hPa/h', async () => {
  const phone = await startTrack({ pressureDriftHpaPerHour: 1 });
  walkOutOfGarage(phone);
  phone.runtime.track.stopTrack();
  phone.simulator.skipTime(TWO_HOURS_MS);
  await startReturn(phone);
  expect(readInstruction(phone)).toMatch(/^Go down 3 floors\./);
});

test.each([
  ['a lasting step of 0.3 hPa', 0, 0.3],
  ['a start in a car whose fan adds 0.5 hPa', 0.5, 0],
])('arrives after %s', async (_name, initialOffsetHpa, laterOffsetHpa) => {
  const phone = await startTrack({ pressureOffsetHpa: initialOffsetHpa });
  phone.simulator.setState({ pressureOffsetHpa: laterOffsetHpa });
  walkOutOfGarage(phone);
  await startReturn(phone);
  rideDown(phone);
  walkToCar(phone);
  expect(readInstruction(phone)).toMatch(/^You’re here/);
});

describe('after a ride that the barometer measures 1.2 m too short', () => {
  async function rideBetweenFloors() {
    const phone = await startTrack();
    walkOutOfGarage(phone);
    await startReturn(phone);
    phone.simulator.setState({ hasSatelliteSignal: false });
    phone.simulator.rideElevator(-7.8);
    phone.simulator.advanceTime(12_000);
    return phone;
  }

  test('asks for the floor', async () => {
    expect(readInstruction(await rideBetweenFloors())).toMatch(/^Check your floor\./);
  });

  test('confirms no arrival without an answer', async () => {
    const phone = await rideBetweenFloors();
    walkToCar(phone);
    expect(phone.simulator.getEventDetails('announcement').join()).not.toContain('You’re here');
  });

  test('arrives once the user has confirmed the floor', async () => {
    const phone = await rideBetweenFloors();
    phone.runtime.track.confirmFloor();
    walkToCar(phone);
    expect(readInstruction(phone)).toMatch(/^You’re here/);
  });
});

describe('after a ride that the barometer misses', () => {
  async function missRide() {
    const phone = await startTrack();
    walkOutOfGarage(phone, { hasStreetSignal: false });
    await startReturn(phone);
    return phone;
  }

  test('offers to confirm the floor', async () => {
    const { runtime } = await missRide();
    expect(selectFloorQuestion(runtime.track.guidance.getValue())).toBe('dueFloor');
  });

  test('arrives once the user has confirmed the floor', async () => {
    const phone = await missRide();
    phone.runtime.track.confirmFloor();
    walkToCar(phone);
    expect(readInstruction(phone)).toMatch(/^You’re here/);
  });
});

test('does not lead along two gaps that end near their start', async () => {
  const phone = await startTrack({ hasSatelliteSignal: true, drivingSpeedMps: 20 });
  const { simulator } = phone;
  walkSteps(simulator, 20, 0);
  for (const trueHeadingDeg of [0, 175]) {
    simulator.setState({ hasSatelliteSignal: false, trueHeadingDeg, travelMode: 'driving' });
    simulator.advanceTime(50_000);
    simulator.setState({ travelMode: 'still' });
    simulator.advanceTime(12_000);
    simulator.setState({ hasSatelliteSignal: true });
    simulator.advanceTime(40_000);
  }
  await startReturn(phone);
  expect(phone.runtime.track.guidance.getValue().remainingDistanceM).toBeLessThan(200);
});

test('counts down to an elevator that lies beyond the first fix of the recording', async () => {
  const phone = await startTrack();
  const { simulator } = phone;
  walkOutOfGarage(phone, { hasStreetSignal: false });
  walkSteps(simulator, 60, 0);
  simulator.setState({ hasSatelliteSignal: true });
  walkSteps(simulator, 20, 0);
  await startReturn(phone);
  walkSteps(simulator, 60, 180);
  expectWithin(phone.runtime.track.guidance.getValue().legDistanceM, 15, 4);
});

test('repeats a due floor change after a floor that leaves its count unchanged', async () => {
  const phone = await startTrack();
  const { simulator } = phone;
  simulator.rideElevator(13.2);
  simulator.advanceTime(4000);
  await startReturn(phone);
  simulator.clearEvents();
  simulator.rideEscalator(-2.5);
  simulator.advanceTime(4000);
  expect(simulator.getEventDetails('announcement').at(-1)).toMatch(/^Go down 4 floors\./);
});

describe('without a barometer', () => {
  async function returnToElevator() {
    const phone = await startTrack({ hasBarometer: false });
    walkOutOfGarage(phone);
    walkSteps(phone.simulator, 30, 0);
    await startReturn(phone);
    walkSteps(phone.simulator, 30, 180);
    return phone;
  }

  test('says at the elevator that floors are unknown', async () => {
    expect(readInstruction(await returnToElevator())).toMatch(
      /find your floor\. Floors are unknown/,
    );
  });

  test('confirms no arrival on the street', async () => {
    const phone = await returnToElevator();
    walkToCar(phone);
    expect(phone.simulator.getEventDetails('announcement').join()).not.toContain('You’re here');
  });

  test('arrives once the user has confirmed the floor', async () => {
    const phone = await returnToElevator();
    rideDown(phone);
    phone.runtime.track.confirmFloor();
    walkToCar(phone);
    expect(readInstruction(phone)).toMatch(/^You’re here/);
  });
});

describe('after a ride of 2.7 km', () => {
  async function returnAfterRide(rideState) {
    const phone = await startTrack({ hasSatelliteSignal: true, drivingSpeedMps: 27 });
    const { simulator } = phone;
    walkSteps(simulator, 20, 0);
    simulator.setState({ ...rideState, travelMode: 'driving' });
    simulator.advanceTime(100_000);
    simulator.setState({ travelMode: 'still' });
    simulator.advanceTime(12_000);
    walkSteps(simulator, 20, 0);
    await startReturn(phone);
    walkSteps(simulator, 40, 180);
    return phone.runtime.track.guidance.getValue();
  }

  test('with no fix, the position is uncertain', async () => {
    expect((await returnAfterRide({ hasSatelliteSignal: false })).maneuver.kind).toBe('locate');
  });

  test('with fixes of ±16 m, the distance is from the coarse position', async () => {
    const { remainingDistanceM } = await returnAfterRide({ fixAccuracyM: 16 });
    expectWithin(remainingDistanceM, 2700, 150);
  });
});

test('names the checkpoint and its floor, and gives no turn, on a walk that never had a fix', async () => {
  const phone = await startTrack();
  const { track } = phone.runtime;
  walkOutOfGarage(phone, { hasStreetSignal: false });
  track.getActiveTrack().addCheckpoint();
  track.stopTrack();
  walkSteps(phone.simulator, 100, 0);
  await startReturn(phone);
  expect(readInstruction(phone)).toMatch(/^Go to Checkpoint 1, 3 floors above the start\./);
  expect(track.guidance.getValue().turnDeg).toBeNull();
});

test('resumes a return that version 1 stored below the elevator', async () => {
  const phone = await startTrack();
  const { simulator } = phone;
  const { store } = phone.runtime;
  walkOutOfGarage(phone, { hasStreetSignal: false });
  await startReturn(phone);
  rideDown(phone);
  simulator.advanceTime(5000);
  const [metadata] = store.tracks.getValue();
  const { direction, lastIndex, seenPointCount } = metadata.guideState;
  // Version 1 stored a point 2 m behind the user, which is on the floor above.
  const guideState = {
    direction,
    lastIndex,
    seenPointCount,
    trailIndex: lastIndex,
    offset: { eastM: 0, northM: 0 },
    heightOffsetM: 0,
    isPositionUncertain: false,
    checkpointIndices: [],
  };
  store.tracks.putEntity({ ...metadata, guideState });
  await store.flushChanges();

  const runtime = await relaunchApp(simulator);
  runtime.track.resumeTrack();
  await flushPromises();
  simulator.advanceTime(4000);
  expect(runtime.track.guidance.getValue().nextFloorChange).toBeNull();
  walkToCar(phone);
  expect(readInstruction({ runtime })).toMatch(/^You’re here/);
});
