import fc from 'fast-check';

import { normalizeSignedDegrees } from '../math/angles';
import {
  computeViewAngles,
  createViewRotation,
  interpolateRotations,
  rotateAzimuth,
} from './viewRotation';

test('recovers the angles of a level view, at the zenith and nadir too', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 359 }),
      fc.integer({ min: -90, max: 90 }),
      (azimuthDeg, altitudeDeg) => {
        const angles = computeViewAngles(createViewRotation({ azimuthDeg, altitudeDeg }));
        expect(normalizeSignedDegrees(angles.azimuthDeg - azimuthDeg)).toBeCloseTo(0);
        expect(angles.altitudeDeg).toBeCloseTo(altitudeDeg);
      },
    ),
    {
      seed: 1,
      examples: [
        [70, 90],
        [70, -90],
      ],
    },
  );
});

test('an east declination increases the azimuth', () => {
  const magneticRotation = createViewRotation({ azimuthDeg: 350, altitudeDeg: 20 });

  expect(computeViewAngles(rotateAzimuth(magneticRotation, 15)).azimuthDeg).toBeCloseTo(5);
});

test('interpolates across north along the shorter arc', () => {
  const from = createViewRotation({ azimuthDeg: 350, altitudeDeg: 0 });
  const to = createViewRotation({ azimuthDeg: 20, altitudeDeg: 0 });

  expect(computeViewAngles(interpolateRotations(from, to, 0.5)).azimuthDeg).toBeCloseTo(5);
});
