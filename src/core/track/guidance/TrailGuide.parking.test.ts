import {
  convertToPressureHpa,
  expectWithin,
  getGuidance,
} from '../../../../test/support/data/trailFixtures';
import { SimulatedTrack } from '../../../../test/support/scenarios/SimulatedTrack';
import { createGuideState, guideStateSchema } from './GuideState';
import { TrailGuide } from './TrailGuide';

const THREE_HOURS_MS = 3 * 3_600_000;

/** Updates the guide five times a second. Returns every guidance so far. */
function startReturn(track, guide = new TrailGuide(track.trail, createGuideState(track.trail))) {
  const guidances = [getGuidance(guide, track.getStatus())];
  track.simulator.subscribeToTicks(() => {
    if (track.simulator.getMonotonicTimeMs() % 200 === 0) {
      guidances.push(getGuidance(guide, track.getStatus()));
    }
  });
  return guidances;
}

function walkFromCarToElevator() {
  const track = new SimulatedTrack();
  track.walkSteps(20);
  track.walkSteps(20, 90);
  return track;
}

function walkFromElevatorToCar(track) {
  track.walkSteps(20, 270);
  track.walkSteps(20, 180);
}

function listStatuses(guidances) {
  return [...new Set(guidances.map((guidance) => guidance.status))];
}

test('points back about 15 m after 20 steps and a checkpoint', () => {
  const track = new SimulatedTrack();
  track.walkSteps(20);
  const [guidance] = startReturn(
    track,
    new TrailGuide(track.trail, createGuideState(track.trail, [20])),
  );
  expectWithin(guidance.remainingDistanceM, 15, 0.5);
  expectWithin(guidance.bearingDeg, 180, 3);
});

test('leads back through turns and an elevator', () => {
  const track = walkFromCarToElevator();
  track.rideElevator(6);
  track.walkSteps(20, 0);
  const guidances = startReturn(track);
  track.walkSteps(20, 180);
  track.rideElevator(-3);
  track.rideElevator(-3);
  walkFromElevatorToCar(track);
  expect(listStatuses(guidances)).toEqual(['on_trail', 'arrived']);
  expect([...new Set(guidances.map((guidance) => guidance.nextFloorChange?.floorCount))]).toEqual([
    -2,
    -1,
    undefined,
  ]);
});

test('omits the upper floor once the user has come down again', () => {
  const track = walkFromCarToElevator();
  track.rideElevator(6);
  track.walkSteps(20, 0);
  track.interruptRecording(() => {
    track.walkSteps(10, 180);
    track.simulator.skipTime(THREE_HOURS_MS);
  });
  track.walkSteps(10, 180);
  track.rideElevator(-6);
  const [guidance] = startReturn(track);
  expect(guidance).toMatchObject({ nextFloorChange: null, isPositionUncertain: false });
  expectWithin(guidance.remainingDistanceM, 30, 1.5);
});

test('announces an elevator ride that took place during a pause', () => {
  const track = walkFromCarToElevator();
  track.interruptRecording(() => track.rideElevator(9));
  expect(startReturn(track)[0].nextFloorChange).toMatchObject({ distanceM: 0, floorCount: -3 });
});

test('does not mistake the weather during a three-hour pause for floors', () => {
  const track = walkFromCarToElevator();
  track.interruptRecording(() => {
    track.simulator.skipTime(THREE_HOURS_MS);
    // Equals a pressure drop of 1 hPa.
    track.simulator.setState({ altitudeM: track.simulator.getState().altitudeM + 8.3 });
  });
  expect(startReturn(track)[0]).toMatchObject({ nextFloorChange: null, isPositionUncertain: true });
});

test('continues the way back after the process was killed', () => {
  const track = walkFromCarToElevator();
  const guide = new TrailGuide(track.trail, createGuideState(track.trail, [10]));
  startReturn(track, guide);
  track.walkSteps(12, 270);
  track.simulator.advanceTime(1000);
  const savedState = guideStateSchema.validateSync(JSON.parse(JSON.stringify(guide.getState())), {
    strict: true,
  });
  track.interruptRecording(() => track.simulator.skipTime(5000));
  const [guidance] = startReturn(track, new TrailGuide(track.trail, savedState));
  expectWithin(guidance.remainingDistanceM, 21, 1.5);
  expect(guidance.checkpoints).toMatchObject([{ trailIndex: 10 }]);
});

test('stays on the trail when the first fix arrives on the way back', () => {
  const track = new SimulatedTrack(
    { position: { lat: 61.2, lon: -149.9 } },
    { magneticNorthDeg: 0 },
  );
  track.walkSteps(60);
  const guidances = startReturn(track);
  track.walkSteps(10, 180);
  track.simulator.setState({ hasSatelliteSignal: true });
  track.walkSteps(50);
  expect(listStatuses(guidances)).toEqual(['on_trail', 'arrived']);
});

test('widens the search radius by a deviation that matching has taken for drift', () => {
  const track = new SimulatedTrack();
  track.walkSteps(100);
  const guidances = startReturn(track);
  track.walkSteps(100, 193);
  expect(guidances.at(-1).searchRadiusM).toBeGreaterThan(15);
});

test('announces no turn on a straight walk with noisy fixes', () => {
  const track = new SimulatedTrack({ hasSatelliteSignal: true, fixAccuracyM: 5, fixNoiseM: 3 });
  track.walkSteps(100);
  expect(startReturn(track)[0].nextTurn).toBeNull();
});

test('does not lengthen the way back by the noise of fixes', () => {
  const track = new SimulatedTrack({ hasSatelliteSignal: true, fixAccuracyM: 5, fixNoiseM: 3 });
  track.walkSteps(100);
  expectWithin(startReturn(track)[0].remainingDistanceM, 75, 7.5);
});

test('leads to the start after 240 m without a fix and 8 h of rest while recording', () => {
  const restDurationMs = 8 * 3_600_000;
  const track = new SimulatedTrack();
  const { simulator } = track;
  track.walkSteps(320);
  const groundPressureHpa = convertToPressureHpa(simulator.getState().altitudeM);
  for (let elapsedMs = 2000; elapsedMs <= restDurationMs; elapsedMs += 2000) {
    track.estimator.addPressureSample({
      timestampMs: simulator.getMonotonicTimeMs() + elapsedMs,
      pressureHpa: groundPressureHpa + 3 * Math.sin((Math.PI * elapsedMs) / restDurationMs),
    });
  }
  simulator.skipTime(restDurationMs);
  const guidances = startReturn(track);
  track.walkSteps(320, 180);
  expect(listStatuses(guidances)).toEqual(['on_trail', 'arrived']);
});
