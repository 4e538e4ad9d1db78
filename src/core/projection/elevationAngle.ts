import { MEAN_EARTH_RADIUS_M } from '../geodesy/earthModel';
import { toDegrees } from '../math/angles';

/** The curvature of a light ray near the ground as a fraction of the Earth's (Gauss's value). */
export const REFRACTION_COEFFICIENT = 0.13;
/** The Earth's curvature blocks almost every line of sight longer than 400 km. */
const MAXIMUM_SIGHT_DISTANCE_M = 400_000;

export interface Sightline {
  /** Along the surface of the Earth. */
  readonly distanceM: number;
  /** Both altitudes are above mean sea level. */
  readonly observerAltitudeM: number | null;
  readonly targetAltitudeM: number | null;
  /** An altitude difference up to this value is treated as 0. */
  readonly verticalAccuracyM: number | null;
}

/**
 * The apparent angle of a place above the horizontal plane, with the Earth's curvature and standard
 * refraction. Null when an altitude is unknown or `distanceM` exceeds 400 km.
 */
export function computeElevationAngleDeg(sightline: Sightline): number | null {
  const { distanceM, observerAltitudeM, targetAltitudeM, verticalAccuracyM } = sightline;
  if (
    observerAltitudeM === null ||
    targetAltitudeM === null ||
    distanceM > MAXIMUM_SIGHT_DISTANCE_M
  ) {
    return null;
  }
  const isLevel = Math.abs(targetAltitudeM - observerAltitudeM) <= (verticalAccuracyM ?? 0);
  const observerRadiusM = MEAN_EARTH_RADIUS_M + observerAltitudeM;
  const targetRadiusM = isLevel ? observerRadiusM : MEAN_EARTH_RADIUS_M + targetAltitudeM;
  const arcRad = distanceM / MEAN_EARTH_RADIUS_M;
  const geometricAngleRad = Math.atan2(
    targetRadiusM * Math.cos(arcRad) - observerRadiusM,
    targetRadiusM * Math.sin(arcRad),
  );
  return toDegrees(geometricAngleRad + (REFRACTION_COEFFICIENT * arcRad) / 2);
}
