import type { LatLon } from '../geodesy/LatLon';
import { computePlaneDistanceM, type PlaneVector } from '../math/planeVector';
import { computeBounds, type PlaneBounds } from './drawing/PlaneBounds';
import { convertToTrailFrame } from './trailFrame';

/** A design choice: a hut or a viewpoint this far from the path is still on the way. */
const MAXIMUM_OFFSET_M = 50;

export interface WaypointMatch<Waypoint> {
  readonly waypoint: Waypoint;
  readonly trailIndex: number;
}

interface Candidate<Waypoint> {
  readonly waypoint: Waypoint;
  readonly position: PlaneVector;
  nearestIndex: number | null;
  nearestOffsetM: number;
}

function isNearBounds({ southWest, northEast }: PlaneBounds, position: PlaneVector): boolean {
  return (
    position.eastM >= southWest.eastM - MAXIMUM_OFFSET_M &&
    position.eastM <= northEast.eastM + MAXIMUM_OFFSET_M &&
    position.northM >= southWest.northM - MAXIMUM_OFFSET_M &&
    position.northM <= northEast.northM + MAXIMUM_OFFSET_M
  );
}

/** Finds the waypoints beside a trail whose points arrive in parts. */
export class WaypointMatcher<Waypoint extends LatLon> {
  private readonly candidates: Candidate<Waypoint>[];
  private firstPoint: PlaneVector | null = null;
  private lastPoint: PlaneVector | null = null;
  private pointCount = 0;

  constructor(origin: LatLon, waypoints: readonly Waypoint[]) {
    this.candidates = waypoints.map((waypoint) => ({
      waypoint,
      position: convertToTrailFrame(origin, waypoint),
      nearestIndex: null,
      nearestOffsetM: MAXIMUM_OFFSET_M,
    }));
  }

  /** `points` is not empty. */
  appendPoints(points: readonly PlaneVector[]): void {
    const bounds = computeBounds(points);
    for (const candidate of this.candidates.filter(({ position }) =>
      isNearBounds(bounds, position),
    )) {
      points.forEach((point, index) => {
        const offsetM = computePlaneDistanceM(point, candidate.position);
        if (offsetM < candidate.nearestOffsetM) {
          candidate.nearestIndex = this.pointCount + index;
          candidate.nearestOffsetM = offsetM;
        }
      });
    }
    this.firstPoint ??= points[0];
    this.lastPoint = points[points.length - 1];
    this.pointCount += points.length;
  }

  /** In the order of travel. */
  listMatches(): WaypointMatch<Waypoint>[] {
    return this.candidates
      .flatMap((candidate) => {
        const trailIndex = this.selectIndex(candidate);
        return trailIndex === null ? [] : [{ waypoint: candidate.waypoint, trailIndex }];
      })
      .sort((first, second) => first.trailIndex - second.trailIndex);
  }

  /** An end of the trail within `MAXIMUM_OFFSET_M` is preferred to any nearer point. */
  private selectIndex({ position, nearestIndex }: Candidate<Waypoint>): number | null {
    const isNear = (point: PlaneVector | null): boolean =>
      point !== null && computePlaneDistanceM(point, position) < MAXIMUM_OFFSET_M;
    if (isNear(this.firstPoint)) {
      return 0;
    }
    return isNear(this.lastPoint) ? this.pointCount - 1 : nearestIndex;
  }
}
