import { computePlaneDistanceM, type PlaneVector } from '../../math/planeVector';
import type { SlicedWork } from '../../state/SlicedWork';
import { projectOntoSegment } from '../projectOntoSegment';
import { CHUNK_POINT_COUNT, type Trail } from '../Trail';
import { findShortestPath, type PathRequest } from './findShortestPath';
import { Route } from './Route';

export const ROUTE_DIRECTIONS = ['to_start', 'to_end'] as const;
export type RouteDirection = (typeof ROUTE_DIRECTIONS)[number];

/** By design choice, a later pass of the trail replaces an earlier one only if 10 m nearer. */
const LATER_PASS_MARGIN_M = 10;

/**
 * Finds the segment up to `lastIndex` that is nearest to `position`, and returns the end of it at
 * which a route in `direction` enters it. A circular track is thus entered at its start.
 */
export function* findEntryIndex(
  trail: Trail,
  lastIndex: number,
  position: PlaneVector,
  direction: RouteDirection,
): SlicedWork<number> {
  let nearestIndex = 0;
  let nearestDistanceM = Infinity;
  let marginM = 0;
  let previous = trail.getPoint(0);
  for (let index = 1; index <= lastIndex; index++) {
    const point = trail.getPoint(index);
    const { distanceM } = projectOntoSegment(position, point.isAfterGap ? point : previous, point);
    if (distanceM <= nearestDistanceM - marginM) {
      nearestIndex = direction === 'to_start' ? index : index - 1;
      nearestDistanceM = distanceM;
      marginM = 0;
    }
    if (computePlaneDistanceM(position, point) > nearestDistanceM + LATER_PASS_MARGIN_M) {
      marginM = LATER_PASS_MARGIN_M;
    }
    previous = point;
    if (index % CHUNK_POINT_COUNT === 0) {
      yield index / lastIndex;
    }
  }
  return nearestIndex;
}

function* createRoute(trail: Trail, trailIndices: readonly number[]): SlicedWork<Route> {
  const route = new Route();
  let previousIndex = trailIndices[0];
  for (let pathIndex = 0; pathIndex < trailIndices.length; pathIndex++) {
    const trailIndex = trailIndices[pathIndex];
    const point = trail.getPoint(trailIndex);
    // In reverse, the gap flag belongs to the other end of the gap.
    const isAfterGap =
      Math.abs(trailIndex - previousIndex) === 1 &&
      trail.isAfterGap(Math.max(trailIndex, previousIndex));
    route.appendVertex(
      isAfterGap === point.isAfterGap ? point : { ...point, isAfterGap },
      trailIndex,
    );
    previousIndex = trailIndex;
    if (pathIndex % CHUNK_POINT_COUNT === 0) {
      yield pathIndex / trailIndices.length;
    }
  }
  return route;
}

/** A route to the start omits the trail's loops. */
export function* planRouteToStart(trail: Trail, request: PathRequest): SlicedWork<Route> {
  return yield* createRoute(trail, yield* findShortestPath(trail, request));
}

/** A route to the end keeps the trail's loops, because the user intends to repeat the track. */
export function planRouteToEnd(
  trail: Trail,
  startIndex: number,
  endIndex: number,
): SlicedWork<Route> {
  return createRoute(
    trail,
    Array.from({ length: endIndex - startIndex + 1 }, (_, offset) => startIndex + offset),
  );
}
