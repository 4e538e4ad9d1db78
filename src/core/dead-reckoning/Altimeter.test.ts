import { NoiseGenerator } from '../../../dev/simulator/NoiseGenerator';
import { convertToPressureHpa, expectWithin } from '../../../test/support/data/trailFixtures';
import { clampToRange } from '../math/numbers';
import { Altimeter, computeFloorChange } from './Altimeter';

const THREE_HOURS_S = 3 * 3600;
const NOISE_HPA = 0.015;

function readAltimeter(
  durationS,
  getPressureHpa,
  { altimeter = new Altimeter(), isTravelling = true, noiseHpa = NOISE_HPA } = {},
) {
  const noise = new NoiseGenerator(1);
  let reading = null;
  for (let timeS = 0; timeS <= durationS; timeS++) {
    const pressureHpa = getPressureHpa(timeS) + noise.generateScalar(noiseHpa);
    reading = altimeter.addSample({ timestampMs: timeS * 1000, pressureHpa }, isTravelling);
  }
  return reading;
}

test('rejects a weather drift of 1 hPa in three hours', () => {
  expectWithin(readAltimeter(THREE_HOURS_S, (timeS) => 1000 - timeS / THREE_HOURS_S).heightM, 0, 1);
});

test('measures a climb during a weather drift', () => {
  const reading = readAltimeter(
    THREE_HOURS_S,
    (timeS) => convertToPressureHpa(clampToRange(timeS - 5000, 0, 6)) + timeS / THREE_HOURS_S,
  );
  expectWithin(reading.heightM, 6, 1);
});

test('measures a walk up a 3% slope', () => {
  expectWithin(readAltimeter(600, (timeS) => convertToPressureHpa(0.04 * timeS)).heightM, 24, 1);
});

test('keeps the height during 2 h of rest with 0.028 hPa of noise and 0.5 hPa/h', () => {
  const options = { isTravelling: false, noiseHpa: 0.028 };
  expect(readAltimeter(7200, (timeS) => 1000 + timeS / 7200, options).heightM).toBe(0);
});

describe.each([true, false])('with isTravelling %s', (isTravelling) => {
  test.each([0.1, -0.3, 0.5])('ignores a lasting step of %d hPa', (stepHpa) => {
    const reading = readAltimeter(25, (timeS) => 1000 + (timeS > 10 ? stepHpa : 0), {
      isTravelling,
    });
    expectWithin(reading.heightM, 0, 1);
  });

  test('ignores a step that spans two samples', () => {
    const reading = readAltimeter(25, (timeS) => 1000 + 0.2 * clampToRange(timeS - 10, 0, 2), {
      isTravelling,
    });
    expectWithin(reading.heightM, 0, 0.5);
  });

  test.each([0.25, 0.6, 2.5])('measures a ride of 10 m at %d m/s', (speedMps) => {
    const getPressureHpa = (timeS) =>
      convertToPressureHpa(clampToRange(speedMps * (timeS - 10), 0, 10));
    expectWithin(readAltimeter(60, getPressureHpa, { isTravelling }).heightM, 10, 0.5);
  });
});

test.each([
  ['a ramp', 0.15],
  ['an escalator', 0.25],
])('ignores a step of 0.3 hPa halfway up %s', (_name, speedMps) => {
  const reading = readAltimeter(150, (timeS) => {
    const heightM = clampToRange(speedMps * (timeS - 60), 0, 10);
    return convertToPressureHpa(heightM) + (heightM > 5 ? 0.3 : 0);
  });
  expectWithin(reading.heightM, 10, 0.8);
});

test('measures an escalator ride whose height a pressure step cancels', () => {
  const altimeter = new Altimeter();
  let reading = null;
  for (let timeS = 0; timeS <= 40; timeS++) {
    const heightM = clampToRange(0.25 * (timeS - 20), 0, 2.6) - (timeS > 22 ? 2 : 0);
    const sample = { timestampMs: timeS * 1000, pressureHpa: convertToPressureHpa(heightM) };
    reading = altimeter.addSample(sample, false, false);
  }
  expectWithin(reading.heightM, 2.6, 0.6);
});

test('ignores a single outlier', () => {
  expectWithin(readAltimeter(25, (timeS) => (timeS === 12 ? 1001 : 1000)).heightM, 0, 0.5);
});

test('ignores a stale first sample', () => {
  expectWithin(readAltimeter(10, (timeS) => (timeS === 0 ? 997 : 1000)).heightM, 0, 0.5);
});

test.each([0, NaN, 101_325])('ignores a pressure of %d hPa', (pressureHpa) => {
  expect(readAltimeter(10, () => pressureHpa)).toBeNull();
});

test.each([
  { gapS: 60, changeM: 6, expectedHeightM: 6 },
  { gapS: 60, changeM: 2.5, expectedHeightM: 0 },
  { gapS: THREE_HOURS_S, changeM: 25, expectedHeightM: 0 },
  { gapS: THREE_HOURS_S, changeM: 8, expectedHeightM: 0 },
  { gapS: THREE_HOURS_S, changeM: 60, expectedHeightM: 60 },
])(
  'reads $changeM m across a gap of $gapS s as $expectedHeightM m',
  ({ gapS, changeM, expectedHeightM }) => {
    const altimeter = new Altimeter({ heightM: 0, pressureAltitudeM: 0 }, gapS * 1000);
    expectWithin(
      readAltimeter(5, () => convertToPressureHpa(changeM), { altimeter }).heightM,
      expectedHeightM,
      0.5,
    );
  },
);

test.each([
  [-1.4, 3, 0],
  [-4.5, 3, -2],
  [4.5, 3, 2],
  [9, 4.5, 2],
])('converts %d m at %d m a floor to %i floors', (heightChangeM, floorHeightM, expected) => {
  expect(computeFloorChange(heightChangeM, floorHeightM)).toBe(expected);
});
