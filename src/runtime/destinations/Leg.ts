import { computeInitialBearingDeg } from '../../core/geodesy/bearing';
import { computeDistanceM, computeSphericalDistanceM } from '../../core/geodesy/distance';
import { METRES_PER_DEGREE } from '../../core/geodesy/earthModel';
import type { LatLon } from '../../core/geodesy/LatLon';
import { selectNearest } from '../../core/geodesy/selectNearest';
import {
  classifyBearing,
  classifyDistance,
  computeHereRadiusM,
  type Proximity,
} from '../../core/guidance/arrival';
import type { Certainty } from '../../core/guidance/certainty';
import { computeHeightDifferenceM } from '../../core/guidance/heightDifference';
import type { Quantity } from '../../i18n/formatters/NumberFormatter';
import type { Localization } from '../../i18n/Localization';
import type { PositionState } from '../position/PositionState';
import type { LocatedDestination, Place } from './Destination';

/** Covers the rounding of coordinates in a link message. */
const SAME_PLACE_RADIUS_M = 0.1;
/** Design value: within 50 m, the 7 m between two fixes of a walk change the bearing by up to 8°. */
const APPROACH_DISTANCE_M = 50;

/** The straight line from the position estimate to `destination`. */
export interface Leg<End extends Place = LocatedDestination> extends Proximity {
  readonly destination: End;
  readonly trueBearingDeg: number;
  readonly distanceCertainty: Exclude<Certainty, 'unknown'>;
  readonly bearingCertainty: Certainty;
  /** From `computeHeightDifferenceM`. Null without a current fix. */
  readonly heightDifferenceM: number | null;
  /** `destination` is too close for a pin or a marker. `formatHereLabel` gives its text. */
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
  const { accuracyM = null, isCurrent = true } = destination;
  const distanceM = computeDistanceM(position, destination);
  const proximity = {
    distanceM,
    positionAccuracyM: position.accuracyM,
    fixAccuracyM: position.fixAccuracyM ?? position.accuracyM,
    destinationAccuracyM: accuracyM,
    isCurrent: status === 'active' && isCurrent,
    isSettling: position.isSettling ?? false,
  };
  return {
    ...proximity,
    destination,
    trueBearingDeg: computeInitialBearingDeg(position, destination),
    distanceCertainty: classifyDistance(proximity),
    bearingCertainty: classifyBearing(proximity),
    heightDifferenceM: status === 'active' ? computeHeightDifferenceM(position, destination) : null,
    isHere: distanceM <= computeHereRadiusM(position.accuracyM),
  };
}

/** Whether guidance along `leg` needs a fix every second. */
export function isFinalApproach(leg: Leg<Place> | null): boolean {
  return leg !== null && leg.distanceM <= APPROACH_DISTANCE_M;
}

/** Whether `leg` has no bearing although fixes or steps still locate the user. */
export function isNearby(leg: Leg<Place>, { status, position }: PositionState): boolean {
  const isLocated = status === 'active' || position?.isFollowingSteps === true;
  return leg.bearingCertainty === 'unknown' && isLocated;
}

/** "240 m" for an exact distance, and otherwise "~240 m", which is spoken as "about 240 metres". */
export function formatLegDistance(
  { distanceM, distanceCertainty }: Pick<Leg<Place>, 'distanceM' | 'distanceCertainty'>,
  { t, formatter }: Localization,
): Quantity {
  const distance = formatter.formatDistance(distanceM);
  if (distanceCertainty === 'exact') {
    return distance;
  }
  return {
    ...formatter.formatDistance(distanceM, { positivePrefix: '~' }),
    spokenText: t('guidance.spokenApproximate', { distance: distance.spokenText }),
  };
}

/** For a leg that has `isHere`: "Here" if its distance is exact, and otherwise "~16 m". */
export function formatHereLabel(
  leg: Leg<Place>,
  localization: Localization,
): Pick<Quantity, 'text' | 'spokenText'> {
  if (leg.distanceCertainty !== 'exact') {
    return formatLegDistance(leg, localization);
  }
  const text = leg.destination.hereLabel ?? localization.t('compass.pins.here');
  return { text, spokenText: text.toLowerCase() };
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
