import {
  computePlaneDistanceM,
  type PlaneVector,
  subtractPlaneVectors,
} from '../../math/planeVector';
import type { SlicedWork } from '../../state/SlicedWork';
import { ANCHOR_ACCURACY_LIMIT_M } from '../positionError';
import type { TrackStatus } from '../TrackEstimator';
import type { Trail } from '../Trail';
import { findFloorChanges } from './findFloorChanges';
import type { GuideState } from './GuideState';
import { findEntryIndex, planRouteToEnd, planRouteToStart } from './planRoute';
import { isLongGap, type Route } from './Route';
import { RouteFollower } from './RouteFollower';
import type { RouteGuidance } from './RouteGuidance';

// The thresholds are design choices.
/** A correction that moves the route's first point farther than this invalidates the route. */
const MAXIMUM_ROUTE_SHIFT_M = 1;
/** A new plan starts this far behind the user, so that it includes an elevator the user is in. */
const RESUME_MARGIN_M = 2;

/** Leads the user along a trail, on which a `TrackEstimator` keeps recording. */
export class TrailGuide {
  private follower: RouteFollower | null = null;
  /** The user may be anywhere, so the next fix selects the nearest point of the trail. */
  private needsEntryPoint: boolean;

  constructor(
    private readonly trail: Trail,
    private state: GuideState,
  ) {
    this.needsEntryPoint = state.isPositionUncertain;
  }

  /** Takes time in proportion to the trail's length. Run it whenever `updateGuidance` returns null. */
  *planRoute({ position, state: trackState }: TrackStatus): SlicedWork {
    const { trail } = this;
    const { direction, lastIndex } = this.state;
    this.detectLongGap();
    if (this.needsEntryPoint && position.source !== 'dr') {
      yield* this.selectEntryPoint(position);
    }
    const startIndex = this.state.trailIndex;
    const checkpointIndices = this.state.checkpointIndices.filter((index) =>
      direction === 'to_start' ? index <= startIndex : index >= startIndex,
    );
    const hasBarometricHeights = trackState.altimeter !== null;
    const route = yield* direction === 'to_start'
      ? planRouteToStart(trail, { startIndex, checkpointIndices, hasBarometricHeights })
      : planRouteToEnd(trail, startIndex, lastIndex);
    const floorChanges = hasBarometricHeights ? yield* findFloorChanges(route) : null;
    this.follower = new RouteFollower(route, floorChanges, {
      ...this.state,
      estimate: position,
      checkpointIndices,
    });
  }

  /**
   * Returns null while a route has to be planned: at first, after `skipCheckpoint`, and after a fix
   * has moved the trail or has located the user on it.
   */
  updateGuidance(status: TrackStatus): RouteGuidance | null {
    const hasNewGap = this.detectLongGap();
    const canSelectEntryPoint = this.needsEntryPoint && status.position.source !== 'dr';
    if (
      this.follower === null ||
      hasNewGap ||
      canSelectEntryPoint ||
      this.hasMoved(this.follower.route)
    ) {
      this.follower = null;
      return null;
    }
    const { route, matcher } = this.follower;
    const guidance = this.follower.updateGuidance(status);
    const vertexIndex = route.findVertexIndex(matcher.getProgressM() - RESUME_MARGIN_M);
    this.needsEntryPoint &&= guidance.isPositionUncertain;
    this.state = {
      ...this.state,
      trailIndex: route.getTrailIndex(vertexIndex),
      offset: subtractPlaneVectors(guidance.position, route.vertices.getPoint(vertexIndex)),
      heightOffsetM: this.follower.getHeightOffsetM(),
      isPositionUncertain: guidance.isPositionUncertain,
      checkpointIndices: guidance.checkpoints.map((checkpoint) => checkpoint.trailIndex),
    };
    return guidance;
  }

  /** Drops the next checkpoint, and with it any loop that only leads there. */
  skipCheckpoint(): void {
    this.state = { ...this.state, checkpointIndices: this.state.checkpointIndices.slice(1) };
    this.follower = null;
  }

  /** The user states that they stand where the recording stopped. See `isPositionUncertain`. */
  confirmPosition(): void {
    this.follower?.confirmPosition();
  }

  /** Returns the planned route and the user's progress along it, or null while there is none. */
  getRouteProgress(): { route: Route; progressM: number } | null {
    const { follower } = this;
    return follower === null
      ? null
      : { route: follower.route, progressM: follower.matcher.getProgressM() };
  }

  getState(): GuideState {
    return this.state;
  }

  private hasMoved(route: Route): boolean {
    const currentPoint = this.trail.getPoint(route.getTrailIndex(0));
    return computePlaneDistanceM(currentPoint, route.vertices.getPoint(0)) > MAXIMUM_ROUTE_SHIFT_M;
  }

  /** Examines the points that were added since the previous call. */
  private detectLongGap(): boolean {
    const points = this.trail.getPoints(this.state.seenPointCount - 1);
    const hasLongGap = points.some(
      (point, index) => index > 0 && isLongGap(points[index - 1], point),
    );
    this.needsEntryPoint ||= hasLongGap;
    this.state = {
      ...this.state,
      isPositionUncertain: this.state.isPositionUncertain || hasLongGap,
      seenPointCount: this.trail.getPointCount(),
    };
    return hasLongGap;
  }

  /** Has no effect if the trail's own coordinates are too inaccurate to be compared with a fix. */
  private *selectEntryPoint(position: PlaneVector): SlicedWork {
    const { lastIndex, direction } = this.state;
    const trailIndex = yield* findEntryIndex(this.trail, lastIndex, position, direction);
    if (this.trail.getPoint(trailIndex).accuracyM < ANCHOR_ACCURACY_LIMIT_M) {
      this.state = { ...this.state, trailIndex, heightOffsetM: null };
    }
    this.needsEntryPoint = false;
  }
}
