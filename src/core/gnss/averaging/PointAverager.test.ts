import { PointAverager } from './PointAverager';

const EQUATOR_METRES_PER_DEGREE = (6_378_137 * Math.PI) / 180;

/** The samples are on the equator, one second apart. */
function averageSamples(...samples) {
  const averager = new PointAverager();
  const outcomes = samples.map(({ eastM = 0, ...fields }, index) =>
    averager.addSample({
      lat: 0,
      lon: eastM / EQUATOR_METRES_PER_DEGREE,
      ellipsoidHeightM: null,
      accuracyM: 1,
      fixType: 'single',
      speedMps: null,
      timestampMs: index * 1000,
      ...fields,
    }),
  );
  const point = averager.getPoint();
  return (
    point && { ...point, outcome: outcomes.at(-1), eastM: point.lon * EQUATOR_METRES_PER_DEGREE }
  );
}

test('has no point before the first sample', () => {
  expect(averageSamples()).toBeNull();
});

test('weights by inverse variance', () => {
  expect(averageSamples({ eastM: 0 }, { eastM: 5, accuracyM: 2 }).eastM).toBeCloseTo(1, 4);
});

test('claims no better accuracy than that of its samples', () => {
  expect(averageSamples(...Array(100).fill({ eastM: 0 })).accuracyM).toBe(1);
});

test('reports the scatter of samples that disagree', () => {
  expect(averageSamples({ eastM: -1.4 }, { eastM: 1.4 }).accuracyM).toBeCloseTo(1.4, 4);
});

test('uses only the samples of the best fix type', () => {
  const point = averageSamples(
    { eastM: 9 },
    { eastM: 2, fixType: 'fixed' },
    { eastM: 7, fixType: 'float' },
  );
  expect(point).toMatchObject({ fixType: 'fixed', sampleCount: 1, eastM: expect.closeTo(2, 4) });
});

test('averages across the antimeridian', () => {
  expect(Math.abs(averageSamples({ lon: 179.99999 }, { lon: -179.99999 }).lon)).toBeCloseTo(180, 8);
});

test('averages the heights of the samples that have one', () => {
  expect(
    averageSamples({ ellipsoidHeightM: 10 }, {}, { ellipsoidHeightM: 12 }).ellipsoidHeightM,
  ).toBe(11);
});

test('ignores one outlier and continues', () => {
  expect(averageSamples({}, { eastM: 20 }, {})).toMatchObject({
    outcome: 'averaging',
    sampleCount: 2,
    eastM: 0,
  });
});

test('stops permanently after 2 s away from the point', () => {
  const point = averageSamples({}, { eastM: 9 }, { eastM: 9 }, { eastM: 9 }, { fixType: 'fixed' });
  expect(point).toMatchObject({ outcome: 'departed', sampleCount: 1, fixType: 'single' });
});

test('keeps the point when a better fix follows a gap somewhere else', () => {
  const laterSamples = [60, 61, 62].map((timeS) => ({
    eastM: 50,
    fixType: 'fixed',
    timestampMs: timeS * 1000,
  }));
  expect(averageSamples({}, ...laterSamples)).toMatchObject({ outcome: 'departed', eastM: 0 });
});

test('restarts for a better fix that follows a gap at the same point', () => {
  expect(averageSamples({}, { eastM: 1, fixType: 'fixed', timestampMs: 60_000 })).toMatchObject({
    outcome: 'averaging',
    fixType: 'fixed',
  });
});

test('stops for a walk that stays within the accuracy', () => {
  const walk = [1, 2, 3].map((eastM) => ({ eastM, accuracyM: 5, speedMps: 1 }));
  expect(averageSamples({ accuracyM: 5 }, ...walk)).toMatchObject({
    outcome: 'departed',
    eastM: 0,
  });
});

test('starts only when the walk to the point has ended', () => {
  const walk = [-4, -3, -2, -1].map((eastM) => ({ eastM, speedMps: 1 }));
  expect(averageSamples(...walk, {})).toMatchObject({ outcome: 'averaging', eastM: 0 });
});

test('marks an accuracy that rests on assumed values', () => {
  expect(averageSamples({ isAccuracyAssumed: true }).isAccuracyAssumed).toBe(true);
});
