import type { SlicedWork } from '../../state/SlicedWork';
import { CHUNK_POINT_COUNT, type Trail } from '../Trail';
import { findShortestPath, type PathRequest } from './findShortestPath';
import { Route } from './Route';

export const ROUTE_DIRECTIONS = ['to_start', 'to_end'] as const;
export type RouteDirection = (typeof ROUTE_DIRECTIONS)[number];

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

/** Leads to the start of the trail and omits its loops. */
export function* planShortestRoute(trail: Trail, request: PathRequest): SlicedWork<Route> {
  return yield* createRoute(trail, yield* findShortestPath(trail, request));
}

/** Passes every point from `startIndex` to `endIndex`, which can be the lower of the two. */
export function planFullRoute(
  trail: Trail,
  startIndex: number,
  endIndex: number,
): SlicedWork<Route> {
  const length = Math.abs(endIndex - startIndex) + 1;
  const increment = Math.sign(endIndex - startIndex);
  return createRoute(
    trail,
    Array.from({ length }, (_, offset) => startIndex + increment * offset),
  );
}
