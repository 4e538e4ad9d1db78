import type { LatLon } from '../core/geodesy/LatLon';

/** A position that is good enough for the declination and the sky, but not for distances. */
export interface KnownPosition extends LatLon {
  readonly ellipsoidHeightM: number | null;
  readonly unixTimeMs: number;
}
