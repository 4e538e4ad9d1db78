import { computeInitialBearingDeg } from '../../core/geodesy/bearing';
import { computeDistanceM } from '../../core/geodesy/distance';
import type { LatLon } from '../../core/geodesy/LatLon';
import type { Proximity } from '../../core/guidance/arrival';
import type { PositionState } from './PositionState';

export interface LegEnd {
  readonly position: LatLon;
  /** Height above mean sea level. */
  readonly altitudeM: number | null;
  /** Horizontal accuracy of `position`, if it was measured. */
  readonly accuracyM: number | null;
  /** The destination may have moved since, so neither a course nor an arrival is confirmed. */
  readonly isStale?: boolean;
}

/** The straight line from the latest fix to the destination. */
export interface Leg extends Proximity {
  readonly trueBearingDeg: number;
  /** Positive when the destination is higher. Null when either altitude is unknown. */
  readonly heightDifferenceM: number | null;
}

export function computeLeg({ status, position }: PositionState, destination: LegEnd): Leg | null {
  if (position === null) {
    return null;
  }
  return {
    distanceM: computeDistanceM(position, destination.position),
    trueBearingDeg: computeInitialBearingDeg(position, destination.position),
    heightDifferenceM:
      destination.altitudeM === null || position.altitudeM === null
        ? null
        : destination.altitudeM - position.altitudeM,
    fixAccuracyM: position.accuracyM,
    destinationAccuracyM: destination.accuracyM,
    isFixStale: status !== 'active' || destination.isStale === true,
  };
}
