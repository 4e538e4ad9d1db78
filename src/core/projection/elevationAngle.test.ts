import { computeElevationAngleDeg } from './elevationAngle';

const LEVEL_SIGHTLINE = {
  distanceM: 100,
  observerAltitudeM: 0,
  targetAltitudeM: 0,
  verticalAccuracyM: null,
};

test('a point 100 m away and 100 m higher is 45° up', () => {
  expect(computeElevationAngleDeg({ ...LEVEL_SIGHTLINE, targetAltitudeM: 100 })).toBeCloseTo(45, 2);
});

// The surveyors' correction for curvature and refraction is about 0.068 m × (distance in km)².
test('a summit of 680 m at 100 km lies on the horizontal', () => {
  expect(
    computeElevationAngleDeg({ ...LEVEL_SIGHTLINE, distanceM: 100_000, targetAltitudeM: 680 }),
  ).toBeCloseTo(0, 2);
});

test('ignores a height difference within the vertical accuracy', () => {
  expect(
    computeElevationAngleDeg({
      distanceM: 20,
      observerAltitudeM: 43,
      targetAltitudeM: 35,
      verticalAccuracyM: 10,
    }),
  ).toBeCloseTo(0, 2);
});

test.each([{ observerAltitudeM: null }, { targetAltitudeM: null }, { distanceM: 4_500_000 }])(
  'returns null for %j',
  (change) => {
    expect(computeElevationAngleDeg({ ...LEVEL_SIGHTLINE, ...change })).toBeNull();
  },
);
