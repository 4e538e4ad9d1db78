import fc from 'fast-check';
import { Geodesic } from 'geographiclib-geodesic';

import { positionArbitrary } from '../../../test/support/data/positionArbitrary';
import { computeDistanceM, computeSphericalDistanceM } from './distance';

const ORIGIN = { lat: 0, lon: 0 };

// One degree of the equator is 111,195.080 m on the sphere and 111,319.491 m on the ellipsoid.

test('uses the sphere below 1 km', () => {
  expect(computeDistanceM(ORIGIN, { lat: 0, lon: 0.008 })).toBeCloseTo(889.5606, 3);
});

test('uses the ellipsoid, unrounded, from 1 km', () => {
  expect(computeDistanceM(ORIGIN, { lat: 0, lon: 0.01 })).toBeCloseTo(1113.1949, 3);
});

test('returns the length of a meridian for antipodal points', () => {
  expect(computeDistanceM(ORIGIN, { lat: 0, lon: 180 })).toBeCloseTo(20_003_931.4586, 3);
});

test('returns 0 for coincident points', () => {
  expect(computeDistanceM({ lat: 48.85, lon: 2.29 }, { lat: 48.85, lon: 2.29 })).toBe(0);
});

test('measures the shorter arc across the antimeridian', () => {
  const distanceM = computeSphericalDistanceM({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 });
  expect(distanceM).toBeCloseTo(111_195.08, 2);
});

test('agrees with GeographicLib within 1 mm from 1 km', () => {
  fc.assert(
    fc.property(positionArbitrary, positionArbitrary, (from, to) => {
      fc.pre(computeSphericalDistanceM(from, to) >= 1000);
      const expectedM = Geodesic.WGS84.Inverse(from.lat, from.lon, to.lat, to.lon).s12;
      expect(Math.abs(computeDistanceM(from, to) - expectedM)).toBeLessThan(0.001);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
