import { computeInitialBearingDeg } from '../../core/geodesy/bearing';
import { computeDistanceM, computeSphericalDistanceM } from '../../core/geodesy/distance';
import { METRES_PER_DEGREE } from '../../core/geodesy/earthModel';
import type { LatLon } from '../../core/geodesy/LatLon';
import { selectNearest } from '../../core/geodesy/selectNearest';
import { computeHereRadiusM, type Proximity } from '../../core/guidance/arrival';
import { isFixInaccurate } from '../../core/position/fixQuality';
import type { Quantity } from '../../i18n/formatters/NumberFormatter';
import type { Localization } from '../../i18n/Localization';
import type { PositionState } from '../position/PositionState';
import type { LocatedDestination, Place } from './Destination';

/** Covers the rounding of coordinates in a link message. */
const SAME_PLACE_RADIUS_M = 0.1;

/** The straight line from the latest fix to `destination`. */
export interface Leg<End extends Place = LocatedDestination> extends Proximity {
  readonly destination: End;
  readonly trueBearingDeg: number;
  /** Positive when `destination` is higher. Null when either altitude is unknown. */
  readonly heightDifferenceM: number | null;
  /** `destination` is within the position error, so `trueBearingDeg` is meaningless. */
  readonly isHere: boolean;
}

/** Null without a position. */
export function computeLeg<End extends Place>(
  { status, position }: PositionState,
  destination: End,
): Leg<End> | null {
  if (position === null) {
    return null;
  }
  const { altitudeM = null, accuracyM = null, isCurrent = true } = destination;
  const distanceM = computeDistanceM(position, destination);
  const currentQuality = isFixInaccurate(position) ? 'inaccurate' : 'good';
  return {
    destination,
    distanceM,
    trueBearingDeg: computeInitialBearingDeg(position, destination),
    heightDifferenceM:
      altitudeM === null || position.altitudeM === null ? null : altitudeM - position.altitudeM,
    fixAccuracyM: position.accuracyM,
    destinationAccuracyM: accuracyM,
    quality: status === 'active' && isCurrent ? currentQuality : 'stale',
    isHere: distanceM <= computeHereRadiusM(position.accuracyM),
  };
}

/** "240 m" for a `good` leg, and otherwise "~240 m", which is spoken as "about 240 metres". */
export function formatLegDistance(
  { distanceM, quality }: Leg<Place>,
  { t, formatter }: Localization,
): Quantity {
  const distance = formatter.formatDistance(distanceM);
  if (quality === 'good') {
    return distance;
  }
  return {
    ...formatter.formatDistance(distanceM, { positivePrefix: '~' }),
    spokenText: t('guidance.spokenApproximate', { distance: distance.spokenText }),
  };
}

function countPlacesWithin(places: readonly LatLon[], center: LatLon, radiusM: number): number {
  const radiusDeg = radiusM / METRES_PER_DEGREE;
  // The latitude difference rejects almost every place without trigonometry.
  return places.filter(
    (place) =>
      Math.abs(place.lat - center.lat) <= radiusDeg &&
      computeSphericalDistanceM(center, place) <= radiusM,
  ).length;
}

export function includesPlace(places: readonly LatLon[], place: LatLon): boolean {
  return countPlacesWithin(places, place, SAME_PLACE_RADIUS_M) > 0;
}

/** The legs that have `isHere` and the `maximumCount` shortest of the others, shortest first. */
export function selectNearestLegs<End extends Place>(
  positionState: PositionState,
  destinations: readonly End[],
  maximumCount = destinations.length,
): Leg<End>[] {
  const { position } = positionState;
  if (position === null) {
    return [];
  }
  const hereCount = countPlacesWithin(
    destinations,
    position,
    computeHereRadiusM(position.accuracyM),
  );
  return selectNearest(position, destinations, hereCount + maximumCount).flatMap(
    ({ item }) => computeLeg(positionState, item) ?? [],
  );
}
