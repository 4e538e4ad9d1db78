import fc from 'fast-check';

import { positionArbitrary } from '../../../test/support/data/positionArbitrary';
import { normalizeSignedDegrees } from '../math/angles';
import { computeDestination, computeInitialBearingDeg } from './bearing';
import { computeSphericalDistanceM } from './distance';
import { METRES_PER_DEGREE } from './earthModel';
import { computeQiblaBearingDeg } from './qibla';

test.each([
  [{ lat: 1, lon: 0 }, 0],
  [{ lat: 0, lon: 1 }, 90],
  [{ lat: -1, lon: 0 }, 180],
  [{ lat: 0, lon: -1 }, 270],
])('measures the bearing to %j clockwise from north', (to, expectedDeg) => {
  expect(computeInitialBearingDeg({ lat: 0, lon: 0 }, to)).toBeCloseTo(expectedDeg, 9);
});

test('points east across the antimeridian', () => {
  expect(computeInitialBearingDeg({ lat: 0, lon: 179 }, { lat: 0, lon: -179 })).toBeCloseTo(90, 9);
});

test('gives the Qibla of London that GeodSolve computes on a sphere', () => {
  expect(computeQiblaBearingDeg({ lat: 51.50853, lon: -0.12574 })).toBeCloseTo(118.99055, 4);
});

test('continues on the opposite meridian beyond the pole', () => {
  expect(computeDestination({ lat: 89, lon: 10 }, 0, 2 * METRES_PER_DEGREE)).toEqual({
    lat: expect.closeTo(89, 9),
    lon: expect.closeTo(-170, 9),
  });
});

test('computes a destination at the given bearing and distance', () => {
  const origins = positionArbitrary.filter(({ lat }) => Math.abs(lat) < 89.9);
  const distancesM = fc.integer({ min: 1, max: 19_000_000 });
  fc.assert(
    fc.property(origins, fc.nat(359), distancesM, (from, bearingDeg, distanceM) => {
      const to = computeDestination(from, bearingDeg, distanceM);
      const bearingErrorDeg = normalizeSignedDegrees(
        computeInitialBearingDeg(from, to) - bearingDeg,
      );
      expect(bearingErrorDeg).toBeCloseTo(0, 4);
      expect(computeSphericalDistanceM(from, to)).toBeCloseTo(distanceM, 3);
    }),
    { seed: 1, numRuns: 500 },
  );
});
