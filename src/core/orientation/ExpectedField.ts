import { toDegrees, toRadians } from '../math/angles';
import { clampToRange } from '../math/numbers';
import { computeNorm, type Vector3 } from '../math/vector3';

/** The geomagnetic field at the user's position, from the World Magnetic Model. */
export interface ExpectedField {
  readonly intensityUt: number;
  /** Positive when the field points below the horizon. */
  readonly inclinationDeg: number;
}

// The range of the geomagnetic intensity over the Earth's surface.
const MINIMUM_INTENSITY_UT = 22;
const MAXIMUM_INTENSITY_UT = 67;
/** Keeps a deflection finite at the magnetic poles. */
const MINIMUM_HORIZONTAL_INTENSITY_UT = 1;

/** Returns the field in east-north-up coordinates with magnetic north, so x is 0. */
export function convertFieldToEnu({ intensityUt, inclinationDeg }: ExpectedField): Vector3 {
  const inclinationRad = toRadians(inclinationDeg);
  return {
    x: 0,
    y: intensityUt * Math.cos(inclinationRad),
    z: -intensityUt * Math.sin(inclinationRad),
  };
}

/**
 * Returns the norm of the smallest disturbance that explains `levelFieldUt` (z up, any heading).
 * When `expectedEnuUt` is null, every field that occurs on Earth has a mismatch of 0.
 */
export function computeFieldMismatchUt(
  levelFieldUt: Vector3,
  expectedEnuUt: Vector3 | null,
): number {
  if (expectedEnuUt === null) {
    const intensityUt = computeNorm(levelFieldUt);
    return Math.abs(
      intensityUt - clampToRange(intensityUt, MINIMUM_INTENSITY_UT, MAXIMUM_INTENSITY_UT),
    );
  }
  const horizontalUt = Math.hypot(levelFieldUt.x, levelFieldUt.y);
  return Math.hypot(horizontalUt - expectedEnuUt.y, levelFieldUt.z - expectedEnuUt.z);
}

/** Returns the angle that an arc of `arcUt` subtends on the circle of the horizontal field. */
export function computeDeflectionDeg(arcUt: number, horizontalIntensityUt: number): number {
  return toDegrees(arcUt / Math.max(MINIMUM_HORIZONTAL_INTENSITY_UT, horizontalIntensityUt));
}
