import { computeSphericalDistanceM } from '../../src/core/geodesy/distance';
import { computeMean, computeRootMeanSquare } from '../../src/core/math/statistics';
import { computeCentroid, computeNorm } from '../../src/core/math/vector3';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../src/core/units/time';
import { createFakeLocationProvider } from '../fakes/location/fakeLocationProvider';
import { createFakeMotionSensors } from '../fakes/sensors/fakeMotionSensors';
import { Simulator } from './Simulator';

function createSimulator(state = {}, seed = 1) {
  return new Simulator({
    seed,
    state: {
      hasRealisticSensors: true,
      networkFixAccuracyM: null,
      permissions: { location: 'granted' },
      ...state,
    },
  });
}

function collectFixes(simulator, durationMs) {
  const fixes = [];
  const unsubscribe = createFakeLocationProvider(simulator).subscribeToFixes(1000, (fix) =>
    fixes.push(fix),
  );
  simulator.advanceTime(durationMs);
  unsubscribe();
  return fixes;
}

function collectErrorsM(simulator, durationMs) {
  const { position } = simulator.getState();
  return collectFixes(simulator, durationMs).map((fix) => computeSphericalDistanceM(fix, position));
}

function collectSamples(simulator, sensor, durationMs) {
  const samples = [];
  const unsubscribe = createFakeMotionSensors(simulator).subscribeToSamples((batch) =>
    samples.push(...batch),
  );
  simulator.advanceTime(durationMs);
  unsubscribe();
  return samples.filter((sample) => sample.sensor === sensor);
}

function measureIntensityMps2(simulator) {
  const normsMps2 = collectSamples(simulator, 'accelerometer', 20_000).map(computeNorm);
  const meanMps2 = computeMean(normsMps2);
  return computeRootMeanSquare(normsMps2.map((normMps2) => normMps2 - meanMps2));
}

function readPressureHpa(simulator) {
  return simulator.atmosphere.readPressureHpa(simulator.getState(), simulator.getMonotonicTimeMs());
}

describe('fixes', () => {
  test('repeats the fixes of a seed', () => {
    expect(collectFixes(createSimulator(), 10_000)).toEqual(
      collectFixes(createSimulator(), 10_000),
    );
  });

  test('has an RMS error of 3.5 to 6 m at a reported accuracy of 4 m', () => {
    const errorM = computeRootMeanSquare(collectErrorsM(createSimulator(), 15 * MS_PER_MINUTE));

    expect(errorM).toBeGreaterThan(3.5);
    expect(errorM).toBeLessThan(6);
  });

  test('moves a resting fix by less than 1 m RMS in a second', () => {
    const fixes = collectFixes(createSimulator(), 2 * MS_PER_MINUTE);

    const changesM = fixes
      .slice(1)
      .map((fix, index) => computeSphericalDistanceM(fix, fixes[index]));

    expect(computeRootMeanSquare(changesM)).toBeLessThan(1);
  });

  test('jumps by 15 m or more under multipath, and reports the usual accuracy', () => {
    const fixes = collectFixes(createSimulator({ hasMultipath: true }), 10 * MS_PER_MINUTE);

    const jumpedFix = fixes.findLast(
      (fix, index) => index > 0 && computeSphericalDistanceM(fix, fixes[index - 1]) > 15,
    );

    expect(jumpedFix.accuracyM).toBeCloseTo(4, 1);
  });

  test.each([
    { hasInternet: true, minimumMs: 2000, maximumMs: 7100 },
    { hasInternet: false, minimumMs: 18_000, maximumMs: 36_100 },
  ])(
    'needs $minimumMs ms or more for the first fix when hasInternet is $hasInternet',
    ({ hasInternet, minimumMs, maximumMs }) => {
      const simulator = createSimulator({ hasInternet });
      const startTimeMs = simulator.getMonotonicTimeMs();

      const [firstFix] = collectFixes(simulator, maximumMs);

      expect(firstFix.timestampMs - startTimeMs).toBeGreaterThan(minimumMs);
    },
  );

  test('gives a new subscription the cached fix with its original timestamp', () => {
    const simulator = createSimulator();
    const lastFix = collectFixes(simulator, 10_000).at(-1);
    simulator.skipTime(MS_PER_HOUR);

    expect(collectFixes(simulator, 1000)).toEqual([lastFix]);
  });

  test.each([
    { hasInternet: true, expected: [500, 500, 500] },
    { hasInternet: false, expected: [] },
  ])(
    'gives $expected.length network fixes a minute when hasInternet is $hasInternet',
    ({ hasInternet, expected }) => {
      const simulator = createSimulator({
        hasInternet,
        hasSatelliteSignal: false,
        networkFixAccuracyM: 500,
      });

      expect(collectFixes(simulator, MS_PER_MINUTE).map((fix) => fix.accuracyM)).toEqual(expected);
    },
  );

  test('adds fixOffsetM to an ideal fix', () => {
    const simulator = createSimulator({
      hasRealisticSensors: false,
      fixOffsetM: { x: 35, y: 0, z: 0 },
    });

    expect(collectErrorsM(simulator, 1000)).toEqual([expect.closeTo(35, 2)]);
  });
});

describe('pressure', () => {
  test('drifts while the device sleeps', () => {
    const simulator = createSimulator({ hasRealisticSensors: false, pressureDriftHpaPerHour: 1 });
    const startHpa = readPressureHpa(simulator);

    simulator.skipTime(2 * MS_PER_HOUR);

    expect(readPressureHpa(simulator) - startHpa).toBeCloseTo(2, 6);
  });

  test('steps by 0.1 to 0.3 hPa with ventilation', () => {
    const calm = createSimulator();
    const ventilated = createSimulator({ hasVentilationSteps: true });

    const stepsHpa = Array.from({ length: 120 }, () => {
      calm.skipTime(MS_PER_MINUTE);
      ventilated.skipTime(MS_PER_MINUTE);
      return Math.abs(readPressureHpa(ventilated) - readPressureHpa(calm));
    });

    expect(Math.max(...stepsHpa)).toBeGreaterThan(0.1);
    expect(Math.max(...stepsHpa)).toBeLessThan(0.3);
  });
});

describe('motion', () => {
  test('biases the gyroscope of a resting phone', () => {
    const meanRadPerS = computeCentroid(collectSamples(createSimulator(), 'gyroscope', 30_000));

    expect(computeNorm(meanRadPerS)).toBeGreaterThan(0.002);
  });

  // The ranges are those of the Oxford step counter recordings in each carry position.
  describe.each([
    { carryMode: 'in_view', minimumMps2: 1.07, maximumMps2: 3.69 },
    { carryMode: 'front_pocket', minimumMps2: 4.37, maximumMps2: 6.13 },
    { carryMode: 'back_pocket', minimumMps2: 3.69, maximumMps2: 6.51 },
    { carryMode: 'bag', minimumMps2: 2.86, maximumMps2: 4.56 },
  ])('$carryMode', ({ carryMode, minimumMps2, maximumMps2 }) => {
    test.each([0, 1])('gives profile %i the intensity of a recorded walk', (gaitProfileIndex) => {
      const intensityMps2 = measureIntensityMps2(
        createSimulator({ carryMode, gaitProfileIndex, travelMode: 'walking' }),
      );

      expect(intensityMps2).toBeGreaterThan(minimumMps2);
      expect(intensityMps2).toBeLessThan(maximumMps2);
    });
  });

  test('keeps the attitude of a phone that is put down', () => {
    const simulator = createSimulator({ isPutDown: true });
    const expected = simulator.motion.getKinematics().deviceToEnu;

    simulator.advanceTime(5000);

    expect(simulator.motion.getKinematics().deviceToEnu).toEqual(expected);
  });

  test('keeps the course when the phone is put in a pocket', () => {
    const simulator = createSimulator({ travelMode: 'walking', trueHeadingDeg: 40 });

    simulator.setState({ carryMode: 'back_pocket' });
    simulator.advanceTime(3000);

    expect(simulator.motion.getKinematics().courseDeg).toBeCloseTo(40, 6);
  });

  test('holds a phone upright in a pocket', () => {
    const simulator = createSimulator({ carryMode: 'front_pocket' });

    expect(computeCentroid(collectSamples(simulator, 'accelerometer', 1000)).y).toBeGreaterThan(8);
  });

  test('vibrates more in a car than ideal sensors do', () => {
    const idealMps2 = measureIntensityMps2(
      createSimulator({ travelMode: 'driving', hasRealisticSensors: false }),
    );

    expect(measureIntensityMps2(createSimulator({ travelMode: 'driving' }))).toBeGreaterThan(
      1.3 * idealMps2,
    );
  });

  test.each([
    { methodName: 'climbStairs', heightChangeM: 3, expectedDistanceM: 18 * 0.29 },
    { methodName: 'climbStairs', heightChangeM: -3, expectedDistanceM: 18 * 0.29 },
    { methodName: 'rideEscalator', heightChangeM: -4, expectedDistanceM: 4 * Math.sqrt(3) },
  ])(
    '$methodName($heightChangeM) ends at the other landing',
    ({ methodName, heightChangeM, expectedDistanceM }) => {
      const simulator = createSimulator();
      const start = simulator.getState();

      simulator[methodName](heightChangeM);

      const end = simulator.getState();
      expect(end.altitudeM - start.altitudeM).toBeCloseTo(heightChangeM, 6);
      expect(computeSphericalDistanceM(start.position, end.position)).toBeCloseTo(
        expectedDistanceM,
        2,
      );
    },
  );

  test.each(['walking', 'driving'])('follows a ramp while %s', (travelMode) => {
    const simulator = createSimulator({ travelMode, groundSlope: -0.1 });
    const start = simulator.getState();

    simulator.advanceTime(10_000);

    const end = simulator.getState();
    const distanceM = computeSphericalDistanceM(start.position, end.position);
    expect((end.altitudeM - start.altitudeM) / distanceM).toBeCloseTo(-0.1, 3);
  });
});
