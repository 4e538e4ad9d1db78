import { createNoiseStream } from '../../../../dev/simulator/NoiseGenerator';
import {
  createPoint,
  createTrail,
  expectWithin,
} from '../../../../test/support/data/trailFixtures';
import { computeMean } from '../../math/statistics';
import { completeWork } from '../../state/SlicedWork';
import { createElevationProfile, getRemainingAscentM } from './ElevationProfile';
import { sampleHeights } from './sampleHeights';

/** Each row is a distance to the north, a height, and whether a gap precedes the point. */
function createProfile(rows, source = 'barometer', gapPolicy = 'skip_gaps') {
  const trail = createTrail(
    rows.map(([northM, heightM, isAfterGap = false]) =>
      createPoint({ northM, heightM, isAfterGap }),
    ),
  );
  return completeWork(
    createElevationProfile(completeWork(sampleHeights(trail, gapPolicy)), source),
  );
}

/** 10 km with a point every 5 m. The errors are a Gauss-Markov process over the distance. */
function measureMeanAscentM(getHeightM, { source, deviationM, correlationLengthM }) {
  const correlation = Math.exp(-5 / correlationLengthM);
  const ascentsM = [1, 2, 3, 4, 5].map((seed) => {
    const noise = createNoiseStream(seed, source);
    let errorM = 0;
    const rows = Array.from({ length: 2001 }, (_, index) => {
      errorM =
        correlation * errorM + noise.generateScalar(deviationM * Math.sqrt(1 - correlation ** 2));
      return [5 * index, getHeightM(5 * index) + errorM];
    });
    return createProfile(rows, source).ascentM;
  });
  return computeMean(ascentsM);
}

describe.each([
  { source: 'barometer', deviationM: 0.5, correlationLengthM: 10 },
  { source: 'terrain_model', deviationM: 1, correlationLengthM: 30 },
  { source: 'satellites', deviationM: 4, correlationLengthM: 60 },
])('with $deviationM m of noise from the source $source', (noiseModel) => {
  test('10 level kilometres have less than 30 m of ascent', () => {
    expect(measureMeanAscentM(() => 0, noiseModel)).toBeLessThan(30);
  });

  test('four hills of 150 m have 600 m of ascent, within 3%', () => {
    const getHeightM = (distanceM) => 75 - 75 * Math.cos((2 * Math.PI * distanceM) / 2500);
    expectWithin(measureMeanAscentM(getHeightM, noiseModel), 600, 18);
  });
});

const HILL = [
  [0, 0],
  [1000, 90],
  [2000, 30],
];

test('separates the ascent and the descent of a route with three points', () => {
  const { ascentM, descentM } = createProfile(HILL);
  expectWithin(ascentM, 90, 1);
  expectWithin(descentM, 60, 1);
});

test.each([
  [0, 90],
  [500, 45],
  [1500, 0],
  [2500, 0],
])('after %d m, %d m of ascent remain', (distanceM, expectedM) => {
  expectWithin(getRemainingAscentM(createProfile(HILL), distanceM), expectedM, 1);
});

test.each([0, 25, 50])('ignores a faulty height at index %d', (faultyIndex) => {
  const rows = Array.from({ length: 51 }, (_, index) => [
    20 * index,
    index === faultyIndex ? 0 : 1500,
  ]);
  expect(createProfile(rows)).toMatchObject({ ascentM: 0, descentM: 0, minimumHeightM: 1500 });
});

describe('a pause during a ride 400 m uphill', () => {
  const rows = [
    [0, 0],
    [500, 50],
    [2500, 450, true],
    [3000, 500],
  ];

  test('is no ascent of the recording', () => {
    expectWithin(createProfile(rows).ascentM, 100, 1);
  });

  test('leaves the heights after it unchanged', () => {
    expectWithin(createProfile(rows).maximumHeightM, 500, 1);
  });

  test('is ascent for someone who follows the route', () => {
    expectWithin(createProfile(rows, 'barometer', 'cross_gaps').ascentM, 500, 1);
  });
});

test('interpolates across a point without a height', () => {
  expectWithin(
    createProfile([
      [0, 0],
      [500, null],
      [1000, 80],
    ]).ascentM,
    80,
    1,
  );
});

test('returns null if most heights are unknown', () => {
  const rows = Array.from({ length: 10 }, (_, index) => [100 * index, index < 3 ? index : null]);
  expect(createProfile(rows)).toBeNull();
});

test('returns null for a trail with no length', () => {
  expect(
    createProfile([
      [0, 0],
      [0, 9],
    ]),
  ).toBeNull();
});
