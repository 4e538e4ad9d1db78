import { array, boolean, number, object, type ObjectSchema, string } from 'yup';

import { type PlaneVector, ZERO_PLANE_VECTOR } from '../../math/planeVector';
import type { Trail } from '../Trail';
import { ROUTE_DIRECTIONS, type RouteDirection } from './planRoute';

/** What is needed to resume guidance after the process has ended. It is JSON. */
export interface GuideState {
  readonly direction: RouteDirection;
  /** The last point of the track to follow. Later points record the way back. */
  readonly lastIndex: number;
  /** A point that the user has just passed. */
  readonly trailIndex: number;
  /** The vector from the point at `trailIndex` to the user. */
  readonly offset: PlaneVector;
  /** The estimated height minus the trail's height at the same position. Null while unknown. */
  readonly heightOffsetM: number | null;
  readonly isPositionUncertain: boolean;
  /** The trail's length at the last update. A long gap after it makes the position uncertain. */
  readonly seenPointCount: number;
  /** The trail indices of the remaining checkpoints, in the order of travel. */
  readonly checkpointIndices: number[];
}

const indexSchema = number().required().integer().min(0);

export const guideStateSchema: ObjectSchema<GuideState> = object({
  direction: string().required().oneOf(ROUTE_DIRECTIONS),
  lastIndex: indexSchema,
  trailIndex: indexSchema,
  offset: object({ eastM: number().required(), northM: number().required() }).required(),
  heightOffsetM: number().nullable().defined(),
  isPositionUncertain: boolean().required(),
  seenPointCount: indexSchema.min(1),
  checkpointIndices: array(indexSchema).required(),
});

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
