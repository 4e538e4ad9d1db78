import {
  createPathPoints,
  createTrail,
  getGuidance,
} from '../../../../test/support/data/trailFixtures';
import { SimulatedTrack } from '../../../../test/support/scenarios/SimulatedTrack';
import { createTrackState } from '../TrackState';
import { createGuideState } from './GuideState';
import { TrailGuide } from './TrailGuide';

const FLOOR_HEIGHT_M = 2.6;

/** The barometer of a `SimulatedTrack` measures `altitudeM`, so this is a step of the pressure. */
function addPressureStep({ simulator }, heightChangeM) {
  simulator.setState({ altitudeM: simulator.getState().altitudeM + heightChangeM });
}

function rideElevator(track, floorCount, { pressureStepM = 0 } = {}) {
  track.simulator.advanceTime(4000);
  track.simulator.motion.elevator.startRide(floorCount * FLOOR_HEIGHT_M);
  track.simulator.advanceTime(2500);
  addPressureStep(track, pressureStepM);
  track.simulator.advanceTime(12_000);
}

/** Records 15 m from a car to an elevator and `rideUp`, and starts the return there. */
function startReturn(rideUp = (track) => rideElevator(track, 3)) {
  const track = new SimulatedTrack();
  track.walkSteps(20);
  rideUp(track);
  const guide = new TrailGuide(track.trail, createGuideState(track.trail));
  const readGuidance = () => getGuidance(guide, track.getStatus());
  track.simulator.subscribeToTicks(() => {
    if (track.simulator.getMonotonicTimeMs() % 200 === 0) {
      readGuidance();
    }
  });
  return { track, guide, readGuidance };
}

function walkToCar({ track, readGuidance }) {
  track.walkSteps(20, 180);
  return readGuidance();
}

test('a smooth ride leads to an arrival', () => {
  const journey = startReturn();
  rideElevator(journey.track, -3);
  expect(walkToCar(journey).status).toBe('arrived');
});

describe('a pressure step of one floor during the ride back', () => {
  function rideToWrongFloor() {
    const journey = startReturn();
    rideElevator(journey.track, -2, { pressureStepM: -FLOOR_HEIGHT_M });
    return journey;
  }

  test('prevents an arrival', () => {
    expect(walkToCar(rideToWrongFloor())).toMatchObject({
      status: 'on_trail',
      isFloorUncertain: true,
    });
  });

  test('is remembered after a restart', () => {
    const { track, guide } = rideToWrongFloor();
    track.interruptRecording(() => undefined);
    const restoredGuide = new TrailGuide(track.trail, guide.getState());
    expect(getGuidance(restoredGuide, track.getStatus()).isFloorUncertain).toBe(true);
  });

  test('is settled by the user’s confirmation', () => {
    const journey = rideToWrongFloor();
    rideElevator(journey.track, -1);
    journey.guide.confirmFloor();
    expect(walkToCar(journey).status).toBe('arrived');
  });
});

describe('a pressure step of one floor during the recorded ride', () => {
  const rideUp = (track) => rideElevator(track, 2, { pressureStepM: FLOOR_HEIGHT_M });

  test('leaves the recorded floor count as the instruction', () => {
    expect(startReturn(rideUp).readGuidance().nextFloorChange.floorCount).toBe(-3);
  });

  test('prevents an arrival', () => {
    const journey = startReturn(rideUp);
    rideElevator(journey.track, -3);
    expect(walkToCar(journey)).toMatchObject({ status: 'on_trail', isFloorUncertain: true });
  });
});

test('a ride that the barometer shows as one abrupt step makes the floor uncertain', () => {
  const { track, readGuidance } = startReturn();
  const { simulator } = track;
  const { altitudeM } = simulator.getState();
  const startTimeMs = simulator.getMonotonicTimeMs();
  simulator.subscribeToTicks(() => {
    const isLate = simulator.getMonotonicTimeMs() - startTimeMs > 6500;
    simulator.setState({ altitudeM: altitudeM - (isLate ? FLOOR_HEIGHT_M : 0) });
  });
  rideElevator(track, -1);
  expect(readGuidance().isFloorUncertain).toBe(true);
});

test('a pressure step while the accelerometer shows no ride is ignored', () => {
  const journey = startReturn();
  rideElevator(journey.track, -3);
  addPressureStep(journey.track, FLOOR_HEIGHT_M);
  journey.track.simulator.advanceTime(8000);
  expect(walkToCar(journey).status).toBe('arrived');
});

test('a change of one floor during a short gap prevents an arrival', () => {
  const journey = startReturn();
  const { track } = journey;
  rideElevator(track, -3);
  track.interruptRecording(() => track.simulator.rideElevator(2.4));
  const guide = new TrailGuide(track.trail, journey.guide.getState());
  expect(getGuidance(guide, track.getStatus()).isFloorUncertain).toBe(true);
});

test('a fix above a car at the end of a gentle ramp confirms no arrival', () => {
  const SATELLITE = { source: 'gnss', accuracyM: 4 };
  const trail = createTrail([
    ...createPathPoints(
      [
        [0, 0, 0],
        [0, 60, 2.6],
      ],
      { accuracyM: 8 },
    ),
    ...createPathPoints(
      [
        [0, 61, 2.6],
        [0, 120, 2.6],
      ],
      SATELLITE,
    ),
  ]);
  const guide = new TrailGuide(trail, { ...createGuideState(trail), routeKind: 'via_entrance' });
  const state = { ...createTrackState(), altimeter: { heightM: 0, pressureAltitudeM: 0 } };
  const statuses = createPathPoints(
    [
      [0, 120, 2.6],
      [0, 0, 2.6],
    ],
    SATELLITE,
  ).map((position) => getGuidance(guide, { position, state, hasFreshFix: true }).status);
  expect(statuses).not.toContain('arrived');
});
