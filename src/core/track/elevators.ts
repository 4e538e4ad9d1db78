import { computePlaneDistanceM } from '../math/planeVector';
import { computeDriftVarianceM2 } from './positionError';
import type { Trail, TrailPoint } from './Trail';

/** Two heights within 1.5 m, half the default floor height, are on the same floor. */
export const SAME_FLOOR_TOLERANCE_M = 1.5;
/** 2 m is below a car park's floor height, and above the pressure step at a building's door. */
export const MINIMUM_FLOOR_CHANGE_M = 2;

/** Rides within 3 m, the size of an elevator lobby, match however small the drift is. */
const MINIMUM_MATCH_RADIUS_M = 3;
const MATCH_RADIUS_DEVIATION_COUNT = 2;
/** Bounds the search time. 25,000 points are about four hours of continuous walking. */
const MAXIMUM_SEARCHED_POINT_COUNT = 25_000;

/** Returns 0 if either height is unknown. */
export function computeHeightChangeM(from: TrailPoint, to: TrailPoint): number {
  return from.heightM === null || to.heightM === null ? 0 : to.heightM - from.heightM;
}

export function isSamePosition(a: TrailPoint, b: TrailPoint): boolean {
  return a.eastM === b.eastM && a.northM === b.northM;
}

/** Returns the first index of the consecutive points that share the position of `index`. */
export function findStandstillStartIndex(trail: Trail, index: number): number {
  const point = trail.getPoint(index);
  let startIndex = index;
  while (startIndex > 0 && isSamePosition(trail.getPoint(startIndex - 1), point)) {
    startIndex--;
  }
  return startIndex;
}

/**
 * Finds an earlier ride that may have used the elevator entered at `boardingIndex`: the nearest one
 * that starts or ends on this floor within the drift since then. Returns its last index, or null.
 */
export function findEarlierRideIndex(trail: Trail, boardingIndex: number): number | null {
  const boarding = trail.getPoint(boardingIndex);
  const firstIndex = Math.max(1, boardingIndex - MAXIMUM_SEARCHED_POINT_COUNT);
  let nearest: { index: number; distanceM: number } | null = null;
  let varianceM2 = 0;
  let next = boarding;
  for (let index = boardingIndex - 1; index >= firstIndex; index--) {
    const exit = trail.getPoint(index);
    varianceM2 += computeDriftVarianceM2(exit, next);
    const distanceM = computePlaneDistanceM(exit, boarding);
    const deviationM = Math.min(Math.sqrt(varianceM2), boarding.accuracyM);
    const radiusM = Math.max(MINIMUM_MATCH_RADIUS_M, MATCH_RADIUS_DEVIATION_COUNT * deviationM);
    if (!isSamePosition(exit, next) && distanceM < (nearest?.distanceM ?? radiusM)) {
      const entry = trail.getPoint(findStandstillStartIndex(trail, index));
      const servesFloor = [entry, exit].some(
        (point) => Math.abs(computeHeightChangeM(point, boarding)) < SAME_FLOOR_TOLERANCE_M,
      );
      if (servesFloor && Math.abs(computeHeightChangeM(entry, exit)) >= MINIMUM_FLOOR_CHANGE_M) {
        nearest = { index, distanceM };
      }
    }
    next = exit;
  }
  return nearest?.index ?? null;
}
