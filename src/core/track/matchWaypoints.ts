import type { LatLon } from '../geodesy/LatLon';
import { computePlaneDistanceM, type PlaneVector } from '../math/planeVector';
import type { SlicedWork } from '../state/SlicedWork';
import { computeBounds, type PlaneBounds } from './drawing/PlaneBounds';
import { CHUNK_POINT_COUNT, type Trail } from './Trail';
import { convertToTrailFrame } from './trailFrame';

/** A design choice: a hut or a viewpoint this far from the path is still on the way. */
const MAXIMUM_OFFSET_M = 50;

export interface WaypointMatch<Waypoint> {
  readonly waypoint: Waypoint;
  readonly trailIndex: number;
}

function isNearBounds({ southWest, northEast }: PlaneBounds, position: PlaneVector): boolean {
  return (
    position.eastM >= southWest.eastM - MAXIMUM_OFFSET_M &&
    position.eastM <= northEast.eastM + MAXIMUM_OFFSET_M &&
    position.northM >= southWest.northM - MAXIMUM_OFFSET_M &&
    position.northM <= northEast.northM + MAXIMUM_OFFSET_M
  );
}

/** An end of the trail within `MAXIMUM_OFFSET_M` is preferred to any nearer point. */
function findNearestIndex(
  trail: Trail,
  chunkBounds: readonly PlaneBounds[],
  position: PlaneVector,
): number | null {
  const measureOffsetM = (index: number): number =>
    computePlaneDistanceM(trail.getPosition(index), position);
  const pointCount = trail.getPointCount();
  const endpointIndex = [0, pointCount - 1].find(
    (index) => measureOffsetM(index) < MAXIMUM_OFFSET_M,
  );
  if (endpointIndex !== undefined) {
    return endpointIndex;
  }
  let nearestIndex: number | null = null;
  let nearestOffsetM = MAXIMUM_OFFSET_M;
  for (let chunkIndex = 0; chunkIndex < chunkBounds.length; chunkIndex++) {
    if (!isNearBounds(chunkBounds[chunkIndex], position)) {
      continue;
    }
    const endIndex = Math.min(pointCount, (chunkIndex + 1) * CHUNK_POINT_COUNT);
    for (let index = chunkIndex * CHUNK_POINT_COUNT; index < endIndex; index++) {
      const offsetM = measureOffsetM(index);
      if (offsetM < nearestOffsetM) {
        nearestIndex = index;
        nearestOffsetM = offsetM;
      }
    }
  }
  return nearestIndex;
}

/** Returns those of `waypoints` that are beside a point of `trail`, in the order of travel. */
export function* matchWaypoints<Waypoint extends LatLon>(
  trail: Trail,
  origin: LatLon,
  waypoints: readonly Waypoint[],
): SlicedWork<WaypointMatch<Waypoint>[]> {
  if (waypoints.length === 0) {
    return [];
  }
  const chunkBounds: PlaneBounds[] = [];
  for (let index = 0; index < trail.getPointCount(); index += CHUNK_POINT_COUNT) {
    chunkBounds.push(computeBounds(trail.getPoints(index, index + CHUNK_POINT_COUNT)));
    yield 1;
  }
  const matches: WaypointMatch<Waypoint>[] = [];
  for (const waypoint of waypoints) {
    const trailIndex = findNearestIndex(trail, chunkBounds, convertToTrailFrame(origin, waypoint));
    if (trailIndex !== null) {
      matches.push({ waypoint, trailIndex });
    }
    yield 1;
  }
  return matches.sort((first, second) => first.trailIndex - second.trailIndex);
}
