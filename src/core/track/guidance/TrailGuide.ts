import {
  addPlaneVectors,
  computePlaneDistanceM,
  subtractPlaneVectors,
  ZERO_PLANE_VECTOR,
} from '../../math/planeVector';
import type { SlicedWork } from '../../state/SlicedWork';
import { ANCHOR_ACCURACY_LIMIT_M, computeLoopErrorM } from '../positionError';
import type { TrackStatus } from '../TrackEstimator';
import { hasFix, type Trail } from '../Trail';
import { FloorVerifier } from './FloorVerifier';
import { getRouteKind, type GuideState } from './GuideState';
import {
  classifyOffset,
  CORRIDOR_DEVIATION_M,
  createHypothesis,
  type Hypothesis,
  isLocatable,
} from './Hypothesis';
import { planFullRoute, planShortestRoute } from './planRoute';
import { isLongGap, type Route } from './Route';
import { RouteFollower } from './RouteFollower';
import type { RouteGuidance } from './RouteGuidance';
import {
  createRouteLayout,
  findLevel,
  findLevelVertexIndex,
  getLevelHeightM,
  type RouteLayout,
} from './RouteLayout';
import { RouteMatcher } from './RouteMatcher';
import { projectOntoRoute } from './searchRoute';

// The thresholds are design choices.
/** A correction that moves an end of the route farther than this invalidates the route. */
const MAXIMUM_ROUTE_SHIFT_M = 1;
/** Nobody follows a circular route to walk less than a fifth of it and less than 300 m. */
const MINIMUM_CIRCUIT_WALK_FRACTION = 0.2;
const MINIMUM_CIRCUIT_WALK_M = 300;

/** A user who starts on the last metres of a circular route is on the way to its start. */
function computeMinimumWalkM(route: Route): number {
  const walkM = Math.min(
    MINIMUM_CIRCUIT_WALK_M,
    MINIMUM_CIRCUIT_WALK_FRACTION * route.getLengthM(),
  );
  const isCircular =
    computePlaneDistanceM(route.vertices.getPoint(0), route.vertices.getLastPoint()) < walkM;
  return isCircular ? walkM : 0;
}

/** Without a stored error, the drift of the loops that the route omits remains. */
function computeInitialErrorM(route: Route, { position, state }: TrackStatus): number {
  const loopErrorM = computeLoopErrorM(Math.max(0, state.distanceM - route.getLengthM()));
  return Math.max(CORRIDOR_DEVIATION_M, Math.min(loopErrorM, position.accuracyM));
}

function restoreHypothesis(
  layout: RouteLayout,
  state: GuideState,
  status: TrackStatus,
): Hypothesis {
  const { route } = layout;
  const vertexIndex = route.convertToVertexIndex(state.trailIndex);
  const level = layout.hasHeights
    ? findLevel(layout, vertexIndex)
    : layout.levels[state.hasChangedFloor ? layout.levels.length - 1 : 0];
  const startM = Math.min(route.getProgressM(vertexIndex), level.endM);
  const endM = route.getProgressM(Math.min(vertexIndex + 1, level.lastVertexIndex));
  const position = addPlaneVectors(route.vertices.getPosition(vertexIndex), state.offset);
  const { progressM } = projectOntoRoute(
    route,
    { startM, endM },
    {
      position,
      course: ZERO_PLANE_VECTOR,
      deviationM: 0,
    },
  );
  const heightM = layout.hasHeights ? (status.position.heightM ?? 0) : 0;
  const offset = subtractPlaneVectors(position, route.getPositionAt(progressM));
  const errorM = state.errorM ?? computeInitialErrorM(route, status);
  return createHypothesis({
    level,
    progressM,
    offset,
    status: classifyOffset(offset, hasFix(status.position) ? errorM : 0, 'on_trail'),
    heightOffsetM: state.heightOffsetM ?? heightM - getLevelHeightM(layout, level, progressM),
    errorM,
  });
}

/** Leads the user along a trail, on which a `TrackEstimator` keeps recording. */
export class TrailGuide {
  private readonly floorVerifier = new FloorVerifier(() => this.state);
  private follower: RouteFollower | null = null;
  /** The user may be anywhere, so the next fix selects the part of the trail to plan from. */
  private needsEntryPoint: boolean;
  /** The last gap ended at a fix, which may be too coarse to be the estimate's source. */
  private isLocatedAfterGap = false;
  private anchorIndex = 0;

  constructor(
    private readonly trail: Trail,
    private state: GuideState,
  ) {
    this.needsEntryPoint = state.isPositionUncertain;
  }

  /** Takes time in proportion to the trail's length. Run it whenever `updateGuidance` returns null. */
  *planRoute(status: TrackStatus): SlicedWork {
    const { trail } = this;
    const { direction, lastIndex } = this.state;
    const routeKind = getRouteKind(this.state);
    this.detectLongGap();
    const isEntering = this.canSelectEntryPoint(status);
    this.anchorIndex = status.state.anchorIndex;
    let follower: RouteFollower | null = null;
    if (routeKind === 'full' || isEntering) {
      // The entry point is searched on the full route, because it can be on a loop.
      const route = yield* direction === 'to_end'
        ? planFullRoute(trail, 0, lastIndex)
        : planFullRoute(trail, lastIndex, 0);
      follower = yield* this.createFollower(route, status);
      if (isEntering) {
        this.selectEntryPoint(follower);
        // A coarse fix does not anchor the height, so the first accurate one selects again.
        this.needsEntryPoint = !hasFix(status.position);
        this.isLocatedAfterGap = false;
      }
    }
    if (routeKind !== 'full') {
      const { trailIndex, checkpointIndices } = this.state;
      const route = yield* planShortestRoute(trail, {
        startIndex: lastIndex,
        checkpointIndices: [trailIndex, ...checkpointIndices],
        hasBarometricHeights: status.state.altimeter !== null,
      });
      const wasApproaching = follower?.matcher.getMatch().status === 'approaching';
      follower = yield* this.createFollower(route, status);
      if (wasApproaching && follower.layout.entrance !== null) {
        follower.matcher.approachPoint(follower.layout.entrance);
      }
    }
    this.follower = follower;
  }

  /**
   * Returns null while a route has to be planned: at first, after `skipCheckpoint`, and after a
   * correction has moved the trail or a fix has located the user on it.
   */
  updateGuidance(status: TrackStatus): RouteGuidance | null {
    const hasNewGap = this.detectLongGap();
    // Without a fix, only a known elevator corrects the estimate. That is no travel of the user.
    const wasCorrected = status.state.anchorIndex !== this.anchorIndex && !hasFix(status.position);
    this.anchorIndex = status.state.anchorIndex;
    if (
      this.follower === null ||
      hasNewGap ||
      wasCorrected ||
      this.canSelectEntryPoint(status) ||
      this.hasMoved(this.follower.layout.route)
    ) {
      this.follower = null;
      return null;
    }
    const guidance = this.follower.updateGuidance(status);
    this.storeMatch(this.follower);
    this.state = {
      ...this.state,
      checkpointIndices: guidance.checkpoints.map((checkpoint) => checkpoint.trailIndex),
    };
    return guidance;
  }

  /** Drops the next checkpoint, and with it any loop that only leads there. */
  skipCheckpoint(): void {
    this.state = { ...this.state, checkpointIndices: this.state.checkpointIndices.slice(1) };
    this.follower = null;
  }

  /** Leads along the recorded trail instead of straight to the entrance. */
  cancelShortcut(): void {
    if (this.follower?.matcher.getMatch().status === 'approaching') {
      this.state = { ...this.state, routeKind: 'shortest', isPositionUncertain: true };
      this.needsEntryPoint = true;
      this.follower = null;
    }
  }

  /** The user states that they stand where the recording stopped, or at the entrance. */
  confirmPosition(): void {
    const match = this.follower?.matcher.getMatch();
    if (match !== undefined && (match.isLost || match.status === 'approaching')) {
      this.follower?.matcher.moveToPoint({ level: match.level, progressM: match.progressM });
    }
  }

  /** The user states that they have completed the due floor change, whatever the barometer says. */
  confirmFloor(): void {
    const { follower } = this;
    if (follower === null) {
      return;
    }
    follower.confirmFloor();
    this.storeMatch(follower);
    if (follower.matcher.getMatch().level === follower.layout.levels.at(-1)) {
      this.state = { ...this.state, floorConfirmationIndex: this.trail.getPointCount() - 1 };
    }
  }

  /** Returns the planned route and the user's progress along it, or null while there is none. */
  getRouteProgress(): { route: Route; progressM: number } | null {
    const { follower } = this;
    return follower === null
      ? null
      : { route: follower.layout.route, progressM: follower.matcher.getMatch().progressM };
  }

  getState(): GuideState {
    return this.state;
  }

  private *createFollower(route: Route, status: TrackStatus): SlicedWork<RouteFollower> {
    const { state } = this;
    const routeKind = getRouteKind(state);
    const hasHeights = status.state.altimeter !== null;
    const layout = yield* createRouteLayout(route, {
      hasHeights,
      endsIndoors: routeKind === 'via_entrance',
    });
    const start = restoreHypothesis(layout, state, status);
    const minimumWalkM = routeKind === 'full' ? computeMinimumWalkM(route) : 0;
    const matcher = new RouteMatcher(layout, start, status, minimumWalkM);
    if (state.isPositionUncertain) {
      matcher.losePosition();
    }
    return new RouteFollower(layout, matcher, {
      vertexIndex: route.convertToVertexIndex(state.trailIndex),
      checkpointIndices: state.checkpointIndices.filter((index) =>
        state.direction === 'to_start' ? index <= state.trailIndex : index >= state.trailIndex,
      ),
      routeKind,
      floorVerifier: this.floorVerifier,
    });
  }

  private canSelectEntryPoint({ position }: TrackStatus): boolean {
    return this.needsEntryPoint && (hasFix(position) || this.isLocatedAfterGap);
  }

  /** The user stays lost if the trail's coordinates are too inaccurate to be compared with a fix. */
  private selectEntryPoint(follower: RouteFollower): void {
    const { layout, matcher } = follower;
    const entrance = getRouteKind(this.state) === 'via_entrance' ? layout.entrance : null;
    if (entrance !== null && isLocatable(layout, entrance)) {
      matcher.approachPoint(entrance);
    } else {
      matcher.losePosition();
      matcher.enterRoute();
    }
    this.storeMatch(follower);
  }

  private storeMatch({ layout: { route }, matcher }: RouteFollower): void {
    const { level, progressM, position, heightOffsetM, errorM, isLost } = matcher.getMatch();
    const vertexIndex = findLevelVertexIndex(route, level, progressM);
    this.needsEntryPoint &&= isLost || errorM >= ANCHOR_ACCURACY_LIMIT_M;
    this.state = {
      ...this.state,
      trailIndex: route.getTrailIndex(vertexIndex),
      offset: subtractPlaneVectors(position, route.vertices.getPosition(vertexIndex)),
      heightOffsetM,
      errorM,
      hasChangedFloor: level.index > 0,
      isPositionUncertain: isLost,
    };
  }

  private hasMoved(route: Route): boolean {
    return [0, route.getLastIndex()].some((vertexIndex) => {
      const position = this.trail.getPosition(route.getTrailIndex(vertexIndex));
      return (
        computePlaneDistanceM(position, route.vertices.getPosition(vertexIndex)) >
        MAXIMUM_ROUTE_SHIFT_M
      );
    });
  }

  /** Examines the points that were added since the previous call. */
  private detectLongGap(): boolean {
    const pointCount = this.trail.getPointCount();
    if (pointCount === this.state.seenPointCount) {
      return false;
    }
    const points = this.trail.getPoints(this.state.seenPointCount - 1);
    const gapEnd = points
      .filter((point, index) => index > 0 && isLongGap(points[index - 1], point))
      .at(-1);
    this.state = { ...this.state, seenPointCount: pointCount };
    if (gapEnd === undefined) {
      return false;
    }
    this.state = { ...this.state, isPositionUncertain: true };
    this.needsEntryPoint = true;
    this.isLocatedAfterGap = hasFix(gapEnd);
    return true;
  }
}
