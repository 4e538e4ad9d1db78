import { computeNorm } from '../math/vector3';
import { applyCalibration, fitEllipsoid } from './MagnetometerCalibration';

const POINT_COUNT = 400;

/** A spiral over a sphere of 48 µT, scaled, sheared and moved to (100, -200, 500). */
const ELLIPSOID_FIELDS_UT = Array.from({ length: POINT_COUNT }, (_, index) => {
  const z = 48 * ((2 * index + 1) / POINT_COUNT - 1);
  const x = Math.sqrt(48 * 48 - z * z) * Math.cos(2.4 * index);
  const y = Math.sqrt(48 * 48 - z * z) * Math.sin(2.4 * index);
  return { x: 1.06 * x + 0.03 * y + 100, y: 0.03 * x + 0.95 * y - 200, z: z + 500 };
});

test('finds the centre', () => {
  expect(fitEllipsoid(ELLIPSOID_FIELDS_UT).offsetUt).toEqual(
    [100, -200, 500].map((expected) => expect.closeTo(expected, 1)),
  );
});

test('maps the ellipsoid onto a sphere', () => {
  const calibration = fitEllipsoid(ELLIPSOID_FIELDS_UT);
  const intensitiesUt = ELLIPSOID_FIELDS_UT.map((fieldUt) =>
    computeNorm(applyCalibration(calibration, fieldUt)),
  );
  expect(Math.max(...intensitiesUt) - Math.min(...intensitiesUt)).toBeLessThan(0.2);
});

test('returns null for points in one plane', () => {
  expect(fitEllipsoid(ELLIPSOID_FIELDS_UT.map((fieldUt) => ({ ...fieldUt, z: 0 })))).toBeNull();
});
