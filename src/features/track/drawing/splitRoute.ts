import type { Route } from '../../../core/track/guidance/Route';
import type { TrailPoint } from '../../../core/track/TrailPoint';
import type { TrailGuidance } from '../model/guidance/TrailGuidance';
import type { RouteParts } from './TrailScene';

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

/** Splits the remaining route at the next checkpoint. */
export function splitRoute(guidance: TrailGuidance): RouteParts {
  const { route, progressM, checkpoints, status, searchRadiusM } = guidance;
  const lastIndex = Math.min(
    route.getLastIndex(),
    route.findVertexIndex(progressM) + MAXIMUM_VERTEX_COUNT,
  );
  const endM = route.getProgressM(lastIndex);
  const legEndM = Math.min(progressM + (checkpoints.at(0)?.distanceM ?? Infinity), endM);
  return {
    currentLeg: sliceRoute(route, progressM, legEndM),
    laterLegs: sliceRoute(route, legEndM, endM),
    searchArea:
      status === 'arrived' ? { ...route.vertices.getLastPoint(), accuracyM: searchRadiusM } : null,
  };
}
