import type { LatLon } from '../geodesy/LatLon';
import { createPlaneVector, type PlaneVector, ZERO_PLANE_VECTOR } from '../math/planeVector';

export interface LocationFix extends LatLon {
  /** Time of the measurement on the monotonic clock that sensor samples use. */
  readonly timestampMs: number;
  /** Horizontal radius of 68% confidence. */
  readonly accuracyM: number;
  /** Height above the WGS 84 ellipsoid. */
  readonly ellipsoidHeightM: number | null;
  readonly verticalAccuracyM: number | null;
  readonly speedMps: number | null;
  /** Direction of travel, clockwise from true north. */
  readonly courseDeg: number | null;
  readonly courseAccuracyDeg: number | null;
}

/** A fix from Wi-Fi or cell towers has no speed. */
export function isSatelliteFix(fix: LocationFix): boolean {
  return fix.speedMps !== null;
}

/** The displacement in one second. */
export function computeVelocity({ speedMps, courseDeg }: LocationFix): PlaneVector {
  return courseDeg === null ? ZERO_PLANE_VECTOR : createPlaneVector(courseDeg, speedMps ?? 0);
}
