import { array, boolean, number, object, type ObjectSchema, string } from 'yup';

import { type PlaneVector, ZERO_PLANE_VECTOR } from '../../math/planeVector';
import type { Trail } from '../Trail';
import { ROUTE_DIRECTIONS, type RouteDirection } from './planRoute';

/**
 * - `full`: every point of the trail, loops included.
 * - `shortest`: the trail to its start, without the loops.
 * - `via_entrance`: as `shortest`, but outdoors in a straight line to the entrance of a car park.
 */
const ROUTE_KINDS = ['full', 'shortest', 'via_entrance'] as const;
export type RouteKind = (typeof ROUTE_KINDS)[number];

/** What is needed to resume guidance after the process has ended. It is JSON. */
export interface GuideState {
  readonly direction: RouteDirection;
  /** Read it with `getRouteKind`. */
  readonly routeKind?: RouteKind;
  /** The last point of the track to follow. Later points record the way back. */
  readonly lastIndex: number;
  /** A point that the user has just passed. */
  readonly trailIndex: number;
  /** The vector from the point at `trailIndex` to the user. */
  readonly offset: PlaneVector;
  /** The estimated height minus the trail's height at the same position. Null while unknown. */
  readonly heightOffsetM: number | null;
  /** The error of the user's position relative to the trail. Absent until the first update. */
  readonly errorM?: number;
  /** Without a barometer, only the user's confirmation leads past a floor change. */
  readonly hasChangedFloor?: boolean;
  /** The trail's last point when the user last confirmed that they are on the destination's floor. */
  readonly floorConfirmationIndex?: number;
  readonly isPositionUncertain: boolean;
  /** The trail's length at the last update. A long gap after it makes the position uncertain. */
  readonly seenPointCount: number;
  /** The trail indices of the remaining checkpoints, in the order of travel. */
  readonly checkpointIndices: number[];
}

const indexSchema = number().required().integer().min(0);

export const guideStateSchema: ObjectSchema<GuideState> = object({
  direction: string().required().oneOf(ROUTE_DIRECTIONS),
  routeKind: string().oneOf(ROUTE_KINDS).optional(),
  lastIndex: indexSchema,
  trailIndex: indexSchema,
  offset: object({ eastM: number().required(), northM: number().required() }).required(),
  heightOffsetM: number().nullable().defined(),
  errorM: number().min(0).optional(),
  hasChangedFloor: boolean().optional(),
  floorConfirmationIndex: indexSchema.optional(),
  isPositionUncertain: boolean().required(),
  seenPointCount: indexSchema.min(1),
  checkpointIndices: array(indexSchema).required(),
});

export function getRouteKind({ routeKind, direction }: GuideState): RouteKind {
  return direction === 'to_end' ? 'full' : (routeKind ?? 'shortest');
}

/** For a paused, saved or imported track, call this before creating its `TrackEstimator`. */
export function createGuideState(
  trail: Trail,
  checkpointIndices: readonly number[] = [],
  direction: RouteDirection = 'to_start',
): GuideState {
  const lastIndex = trail.getPointCount() - 1;
  const isReturn = direction === 'to_start';
  return {
    direction,
    lastIndex,
    trailIndex: isReturn ? lastIndex : 0,
    offset: ZERO_PLANE_VECTOR,
    heightOffsetM: isReturn ? 0 : null,
    isPositionUncertain: false,
    seenPointCount: trail.getPointCount(),
    checkpointIndices: [...checkpointIndices].sort((a, b) => (isReturn ? b - a : a - b)),
  };
}
