import { computeInitialBearingDeg } from './bearing';
import { computeDistanceM, computeSphericalDistanceM } from './distance';
import { METRES_PER_DEGREE } from './earthModel';
import type { LatLon } from './LatLon';

interface Candidate<T> {
  readonly item: T;
  readonly distanceM: number;
}

export interface NearestItem<T> extends Candidate<T> {
  /** Initial great-circle bearing from the origin, clockwise from true north. */
  readonly bearingDeg: number;
}

function compareDistances<T>(first: Candidate<T>, second: Candidate<T>): number {
  return first.distanceM - second.distanceM;
}

/** Partial selection by spherical distance, in O(items.length × log(maximumCount)). */
function selectCandidates<T extends LatLon>(
  origin: LatLon,
  items: readonly T[],
  maximumCount: number,
): Candidate<T>[] {
  let candidates: Candidate<T>[] = [];
  let cutoffDistanceM = Infinity;
  for (const item of items) {
    // The latitude difference is a lower bound of the distance and needs no trigonometry.
    if (Math.abs(item.lat - origin.lat) * METRES_PER_DEGREE >= cutoffDistanceM) {
      continue;
    }
    const distanceM = computeSphericalDistanceM(origin, item);
    if (distanceM < cutoffDistanceM) {
      candidates.push({ item, distanceM });
    }
    if (candidates.length >= 2 * maximumCount) {
      candidates = candidates.sort(compareDistances).slice(0, maximumCount);
      cutoffDistanceM = candidates[candidates.length - 1].distanceM;
    }
  }
  return candidates.length <= maximumCount
    ? candidates
    : candidates.sort(compareDistances).slice(0, maximumCount);
}

/**
 * The `maximumCount` items nearest to `origin`, nearest first. Selection uses the spherical
 * distance; `distanceM` and the order come from `computeDistanceM`.
 */
export function selectNearest<T extends LatLon>(
  origin: LatLon,
  items: readonly T[],
  maximumCount: number,
): NearestItem<T>[] {
  if (maximumCount < 1) {
    return [];
  }
  return selectCandidates(origin, items, maximumCount)
    .map(({ item }) => ({
      item,
      distanceM: computeDistanceM(origin, item),
      bearingDeg: computeInitialBearingDeg(origin, item),
    }))
    .sort(compareDistances);
}
