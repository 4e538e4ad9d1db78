import type { GeodeticPosition } from '../../geodesy/ecef';
import type { Vector3 } from '../../math/vector3';
import type { GpsTime } from './GpsTime';
import type { SatelliteId } from './SatelliteId';

/**
 * `single` uses one receiver and is accurate to metres. `float` is relative to a base station and
 * accurate to decimetres. `fixed` also has integer ambiguities and is accurate to centimetres.
 */
export const FIX_TYPES = ['single', 'float', 'fixed'] as const;
export type FixType = (typeof FIX_TYPES)[number];

/** A better fix type has a higher rank. The system's fix, which has no type, ranks as `single`. */
export function getFixRank(fixType: FixType = 'single'): number {
  return FIX_TYPES.indexOf(fixType);
}

/** An observed satellite that has an ephemeris. */
export interface SolutionSatellite {
  readonly satelliteId: SatelliteId;
  /** Clockwise from true north, in [0, 360). */
  readonly azimuthDeg: number;
  readonly elevationDeg: number;
  /** The carrier-to-noise density ratio of the satellite's strongest signal. */
  readonly cn0DbHz: number | null;
  readonly isUsed: boolean;
}

export interface Solution {
  /** The epoch's time minus the receiver clock bias. */
  readonly time: GpsTime;
  readonly fixType: FixType;
  readonly position: GeodeticPosition;
  readonly positionEcefM: Vector3;
  /** Horizontal radius of 68% confidence. */
  readonly accuracyM: number;
  /** Vertical error bound of 68% confidence. */
  readonly verticalAccuracyM: number;
  /** x is east, y is north and z is up. */
  readonly velocityEnuMps: Vector3;
  readonly satellites: readonly SolutionSatellite[];
  /** Present when the corrections are unused because the base's stated position is this far off. */
  readonly basePositionErrorM?: number;
}

/**
 * `too_few_satellites`: not enough usable signals. `no_ephemeris`: enough signals, but too few of
 * their satellites have a valid orbit. `inconsistent_measurements`: the ranges agree on no position.
 */
export type NoSolutionReason = 'too_few_satellites' | 'no_ephemeris' | 'inconsistent_measurements';

export type SolutionResult =
  { readonly solution: Solution } | { readonly solution: null; readonly reason: NoSolutionReason };
