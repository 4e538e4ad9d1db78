import { createCoarseFix } from '../../../dev/simulator/location/LocationReceiver';
import { displacePosition } from '../../../dev/simulator/location/SatelliteFixModel';
import { NoiseGenerator } from '../../../dev/simulator/NoiseGenerator';
import { expectWithin } from '../../../test/support/data/trailFixtures';
import { SimulatedTrack } from '../../../test/support/scenarios/SimulatedTrack';
import { computeDestination } from '../geodesy/bearing';
import { computeDistanceM } from '../geodesy/distance';
import { TrackEstimator } from './TrackEstimator';
import { createTrackState } from './TrackState';
import { Trail } from './Trail';

/** Waits for a second, then delivers a fix `eastErrorM` east of the true position. */
function addFix(track, { eastErrorM = 0, ageMs = 0, ...values } = {}) {
  track.simulator.advanceTime(1000);
  track.estimator.addFix({
    ...computeDestination(track.simulator.getState().position, 90, eastErrorM),
    timestampMs: track.simulator.getMonotonicTimeMs() - ageMs,
    accuracyM: 3,
    ellipsoidHeightM: null,
    verticalAccuracyM: null,
    speedMps: 0,
    ...values,
  });
}

function walkFromFix(stepCount) {
  const track = new SimulatedTrack();
  addFix(track);
  addFix(track);
  track.walkSteps(stepCount);
  return track;
}

function countGaps(track) {
  return track.trail.getPoints().filter((point) => point.isAfterGap).length;
}

describe('source mode', () => {
  test('is gnss while the user stands under open sky', () => {
    expect(new SimulatedTrack({ hasSatelliteSignal: true }).getStatus().position.source).toBe(
      'gnss',
    );
  });

  test('is fused while the user walks under open sky', () => {
    const track = new SimulatedTrack({ hasSatelliteSignal: true });
    track.walkSteps(10);
    expect(track.getStatus().position.source).toBe('fused');
  });

  test('is dr 20 steps after the last fix', () => {
    expect(walkFromFix(20).getStatus().position.source).toBe('dr');
  });
});

describe('re-anchoring', () => {
  test('spreads the correction over the unanchored part', () => {
    const track = walkFromFix(60);
    addFix(track, { eastErrorM: 10 });
    const eastsM = [0, 30, 60].map((index) => track.trail.getPoint(index).eastM);
    expect(eastsM).toEqual([expect.closeTo(0), expect.closeTo(5, 0), expect.closeTo(10, 0)]);
  });

  test('reports the first point that it changed', () => {
    const track = walkFromFix(10);
    addFix(track);
    track.walkSteps(30);
    track.trail.takeFirstChangedIndex();
    addFix(track, { eastErrorM: 4 });
    expect(track.trail.takeFirstChangedIndex()).toBe(11);
  });

  test.each([
    ['an accuracy of 15 m', { eastErrorM: 5, accuracyM: 15 }],
    ['an age of 10 s', { eastErrorM: 5, ageMs: 10_000 }],
    ['an error of 60 m', { eastErrorM: 60 }],
    ['a NaN latitude', { lat: NaN }],
  ])('ignores one fix with %s', (_, values) => {
    const track = walkFromFix(30);
    track.trail.takeFirstChangedIndex();
    addFix(track, values);
    expect(track.trail.takeFirstChangedIndex()).toBeNull();
  });

  test('accepts a distant position that a second fix confirms', () => {
    const track = walkFromFix(30);
    addFix(track, { eastErrorM: 25 });
    addFix(track, { eastErrorM: 25 });
    expectWithin(track.getStatus().position.eastM, 25, 1);
  });

  test('records a gap for a jump that the steps cannot explain', () => {
    const track = walkFromFix(10);
    addFix(track, { eastErrorM: 2000 });
    addFix(track, { eastErrorM: 2000 });
    expect(countGaps(track)).toBe(1);
    expectWithin(track.getStatus().state.distanceM, 7.5, 0.5);
  });

  test.each([20, 5000])(
    'assigns a displacement of %i m during a pause to the gap',
    (eastErrorM) => {
      const track = walkFromFix(20);
      track.interruptRecording(() => track.simulator.skipTime(600_000));
      addFix(track, { eastErrorM });
      addFix(track, { eastErrorM });
      expectWithin(track.trail.getPoint(20).eastM, 0, 0.5);
      expectWithin(track.getStatus().position.eastM, eastErrorM, 1);
    },
  );
});

describe('a track that starts with no fix', () => {
  test('gets the coordinates of its start, with the declination unknown until then', () => {
    const anchorage = { lat: 61.2, lon: -149.9 };
    const track = new SimulatedTrack({ position: anchorage }, { magneticNorthDeg: 0 });
    track.walkSteps(40);
    addFix(track);
    expect(computeDistanceM(track.getStatus().state.origin, anchorage)).toBeLessThan(1.5);
  });

  test('recovers from an outlier as its first fix', () => {
    const track = new SimulatedTrack();
    addFix(track, { eastErrorM: 300 });
    addFix(track);
    addFix(track);
    expect(computeDistanceM(track.getStatus().state.origin, track.startPosition)).toBeLessThan(1);
  });
});

describe('under open sky', () => {
  const OPEN_SKY = { hasSatelliteSignal: true, fixAccuracyM: 5, fixNoiseM: 3 };

  test('standing still adds no distance', () => {
    const track = new SimulatedTrack(OPEN_SKY);
    track.simulator.advanceTime(90_000);
    expect(track.getStatus().state.distanceM).toBe(0);
  });

  test('fix noise does not inflate the distance of a walk', () => {
    const track = new SimulatedTrack(OPEN_SKY);
    track.walkSteps(120);
    expectWithin(track.getStatus().state.distanceM, 90, 5);
  });

  test.each([
    { learnsStepLength: true, expectedM: 0.74 },
    { learnsStepLength: false, expectedM: 0.6 },
  ])(
    'a step length of 0.6 m becomes $expectedM m if learnsStepLength is $learnsStepLength',
    ({ learnsStepLength, expectedM }) => {
      const track = new SimulatedTrack(
        { hasSatelliteSignal: true },
        { stepLengthM: 0.6, learnsStepLength },
      );
      track.walkSteps(160);
      expectWithin(track.getStatus().state.stepLengthM, expectedM, 0.02);
    },
  );

  test.each([1.5, 14])(
    'travel at %d m/s without steps is recorded from the fixes',
    (drivingSpeedMps) => {
      const track = new SimulatedTrack({
        hasSatelliteSignal: true,
        travelMode: 'driving',
        drivingSpeedMps,
      });
      track.simulator.advanceTime(30_040);
      const expectedM = computeDistanceM(track.startPosition, track.simulator.getState().position);
      expectWithin(track.getStatus().state.distanceM, expectedM, 5);
      expect(countGaps(track)).toBe(0);
    },
  );

  test('driving is recorded from fixes that have no speed', () => {
    const track = walkFromFix(0);
    for (let second = 1; second <= 10; second++) {
      addFix(track, { eastErrorM: 20 * second, speedMps: null });
    }
    expectWithin(track.getStatus().state.distanceM, 200, 1);
  });
});

test('a walk after a drive into a car park starts after a gap', () => {
  const track = new SimulatedTrack({ hasSatelliteSignal: true, travelMode: 'driving' });
  track.simulator.advanceTime(5000);
  track.simulator.setState({ hasSatelliteSignal: false, travelMode: 'still' });
  track.simulator.advanceTime(12_000);
  track.walkSteps(10);
  expect(countGaps(track)).toBe(1);
  expect(track.getStatus().state.stepCount).toBe(10);
});

test('a multipath jump of 35 m for 10 s does not bend the trail', () => {
  const track = new SimulatedTrack({ hasSatelliteSignal: true });
  track.walkSteps(40);
  track.simulator.setState({ fixOffsetM: { x: 35, y: 0, z: 0 } });
  track.walkSteps(18);
  track.simulator.setState({ fixOffsetM: { x: 0, y: 0, z: 0 } });
  track.walkSteps(20);
  expect(Math.max(...track.trail.getPoints().map(({ eastM }) => Math.abs(eastM)))).toBeLessThan(1);
});

test.each([
  ['no speed', () => null],
  ['a noisy speed', (index) => (index % 3 === 0 ? 0.9 : 0.2)],
])('an hour of fixes at rest with 9 m of error and %s adds no point', (_name, getSpeedMps) => {
  const noise = new NoiseGenerator(1);
  const trail = new Trail();
  const estimator = new TrackEstimator(trail, createTrackState(), {
    timestampMs: 0,
    unixTimeMs: 0,
  });
  for (let index = 0; index < 120; index++) {
    estimator.addFix({
      ...createCoarseFix(
        displacePosition({ lat: 48, lon: 2 }, noise.generateVector(9)),
        6,
        30_000 * index,
      ),
      speedMps: getSpeedMps(index),
    });
  }
  expect([trail.getPointCount(), estimator.getStatus().state.distanceM]).toEqual([1, 0]);
});

test('a converging receiver relocates the walk before its first fix', () => {
  const track = new SimulatedTrack();
  track.walkSteps(20);
  addFix(track, { eastErrorM: 12, accuracyM: 12 });
  track.walkSteps(6);
  addFix(track);
  expect(computeDistanceM(track.getStatus().state.origin, track.startPosition)).toBeLessThan(1.5);
});

test('two reflected first fixes do not displace the walk before them', () => {
  const track = new SimulatedTrack();
  for (const eastErrorM of [25, 25, 0, 0, 0]) {
    track.walkSteps(9);
    addFix(track, { eastErrorM });
  }
  expect(computeDistanceM(track.getStatus().state.origin, track.startPosition)).toBeLessThan(2);
});

test('the errors of the first fixes are averaged', () => {
  const track = new SimulatedTrack();
  for (const eastErrorM of [7, 3, -3, -7]) {
    track.walkSteps(9);
    addFix(track, { eastErrorM, accuracyM: 8 });
  }
  expect(computeDistanceM(track.getStatus().state.origin, track.startPosition)).toBeLessThan(2);
});
