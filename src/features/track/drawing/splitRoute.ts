import { Route } from '../../../core/track/guidance/Route';
import type { RouteParts } from './TrailScene';
import type { TrailPoint } from '../../../core/track/TrailPoint';

/** Bounds the work per step. Beyond it, the recorded trail shows the way. */
const MAXIMUM_VERTEX_COUNT = 1000;

function sliceRoute(route: Route, startM: number, endM: number): TrailPoint[][] {
  if (endM <= startM) {
    return [];
  }
  const startIndex = route.findVertexIndex(startM);
  const parts = [[{ ...route.vertices.getPoint(startIndex), ...route.getPositionAt(startM) }]];
  for (const vertex of route.vertices.getPoints(startIndex + 1, route.findVertexIndex(endM) + 1)) {
    if (vertex.isAfterGap) {
      parts.push([]);
    }
    parts[parts.length - 1].push(vertex);
  }
  return parts;
}

/** Splits the route after `progressM` at the end of the leg that is `legDistanceM` long. */
export function splitRoute(route: Route, progressM: number, legDistanceM: number): RouteParts {
  const lastIndex = Math.min(
    route.getLastIndex(),
    route.findVertexIndex(progressM) + MAXIMUM_VERTEX_COUNT,
  );
  const endM = route.getProgressM(lastIndex);
  const legEndM = Math.min(progressM + legDistanceM, endM);
  return {
    currentLeg: sliceRoute(route, progressM, legEndM),
    laterLegs: sliceRoute(route, legEndM, endM),
  };
}
