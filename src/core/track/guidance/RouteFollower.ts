import {
  computeLengthM,
  computePlaneBearingDeg,
  type PlaneVector,
  subtractPlaneVectors,
} from '../../math/planeVector';
import { computeLoopErrorM } from '../positionError';
import type { TrackStatus } from '../TrackEstimator';
import type { TrailPoint } from '../Trail';
import type { FloorChange } from './findFloorChanges';
import { FloorGuide } from './FloorGuide';
import type { Route } from './Route';
import type { RouteGuidance } from './RouteGuidance';
import { RouteMatcher } from './RouteMatcher';
import { TurnFinder } from './TurnFinder';

export interface RouteStart {
  readonly estimate: TrailPoint;
  /** From the first vertex to the user. Used only without a fix. */
  readonly offset: PlaneVector;
  readonly isPositionUncertain: boolean;
  /** The estimated height minus the route's. Null puts the user at the first vertex's height. */
  readonly heightOffsetM: number | null;
  /** In the order of travel. */
  readonly checkpointIndices: readonly number[];
}

/** The arrival radius is 3 m (four steps of 0.75 m), or a fix's accuracy if that is larger. */
const MINIMUM_ARRIVAL_RADIUS_M = 3;
/** After arrival the radius is 3 times as large, so that a search nearby keeps the status. */
const ARRIVAL_HYSTERESIS_FACTOR = 3;

/** Produces the guidance along one planned route, in bounded time per update. */
export class RouteFollower {
  readonly matcher: RouteMatcher;
  private readonly turnFinder: TurnFinder;
  private readonly floorGuide: FloorGuide | null;
  private checkpoints: { trailIndex: number; progressM: number }[];
  /** The vertex at which the user is assumed to be after a long gap. Null when the position is known. */
  private assumedVertexIndex: number | null;
  private passedGapCount = 0;
  private hasArrived = false;

  /** `floorChanges` is null without a barometer. */
  constructor(
    readonly route: Route,
    floorChanges: readonly FloorChange[] | null,
    start: RouteStart,
  ) {
    this.matcher = new RouteMatcher(route, start.estimate, start.offset);
    this.turnFinder = new TurnFinder(route);
    this.floorGuide =
      floorChanges === null
        ? null
        : new FloorGuide(route, this.matcher, floorChanges, start.heightOffsetM ?? 0);
    if (start.heightOffsetM === null) {
      this.floorGuide?.moveToVertex(0);
    }
    this.assumedVertexIndex = start.isPositionUncertain ? 0 : null;
    this.checkpoints = start.checkpointIndices.map((trailIndex) => ({
      trailIndex,
      progressM: route.findProgressM(trailIndex),
    }));
  }

  updateGuidance({ position, state }: TrackStatus): RouteGuidance {
    const { matcher, route, floorGuide } = this;
    const hasFix = position.source !== 'dr';
    matcher.updateEstimate(
      position,
      (vertex) => hasFix || (floorGuide?.isOnUsersFloor(vertex) ?? true),
    );
    this.passGaps();
    const hasLeftElevator = floorGuide?.updateProgress() ?? false;
    if (hasLeftElevator || matcher.isAnchored()) {
      this.passGaps();
      this.assumedVertexIndex = null;
    }

    const progressM = matcher.getProgressM();
    const isOffTrail = matcher.isOffTrail();
    const isPositionUncertain = this.assumedVertexIndex !== null;
    const radiusM = Math.max(MINIMUM_ARRIVAL_RADIUS_M, hasFix ? position.accuracyM : 0);
    const trailDistanceM = computeLengthM(matcher.getOffset());
    const routeDistanceM = route.getLengthM() - progressM;
    const nextFloorChange =
      floorGuide?.getNextFloorChange(state.floorHeightM, isPositionUncertain) ?? null;
    // Nothing beyond a pending floor change has been reached, however near it is on the plan.
    const reachM = Math.min(radiusM - trailDistanceM / 2, nextFloorChange?.distanceM ?? Infinity);
    this.checkpoints = this.checkpoints.filter(
      (checkpoint) => checkpoint.progressM - progressM >= reachM,
    );
    const arrivalRadiusM = this.hasArrived ? ARRIVAL_HYSTERESIS_FACTOR * radiusM : radiusM;
    this.hasArrived = !isOffTrail && nextFloorChange === null && routeDistanceM <= arrivalRadiusM;

    const aimPoint = route.getPositionAt(progressM + (isOffTrail ? 0 : radiusM + trailDistanceM));
    const travelStatus = isOffTrail ? 'off_trail' : 'on_trail';
    return {
      status: this.hasArrived ? 'arrived' : travelStatus,
      position: matcher.getPosition(),
      bearingDeg: computePlaneBearingDeg(subtractPlaneVectors(aimPoint, matcher.getPosition())),
      remainingDistanceM: routeDistanceM + (isOffTrail ? trailDistanceM : 0),
      trailDistanceM,
      searchRadiusM: Math.max(radiusM, this.computeDestinationErrorM(position, state.distanceM)),
      checkpoints: this.checkpoints.map((checkpoint) => ({
        trailIndex: checkpoint.trailIndex,
        distanceM: Math.max(0, checkpoint.progressM - progressM),
      })),
      nextTurn: this.turnFinder.findNextTurn(progressM),
      nextFloorChange,
      isPositionUncertain,
    };
  }

  getHeightOffsetM(): number | null {
    return this.floorGuide?.getHeightOffsetM() ?? null;
  }

  confirmPosition(): void {
    if (this.assumedVertexIndex !== null) {
      this.matcher.moveToProgress(this.route.getProgressM(this.assumedVertexIndex));
      this.floorGuide?.moveToVertex(this.assumedVertexIndex);
      this.assumedVertexIndex = null;
    }
  }

  private computeDestinationErrorM(position: TrailPoint, travelledDistanceM: number): number {
    const combinedErrorM = Math.hypot(
      position.accuracyM,
      this.route.vertices.getLastPoint().accuracyM,
    );
    return this.assumedVertexIndex === null
      ? Math.min(combinedErrorM, computeLoopErrorM(travelledDistanceM))
      : combinedErrorM;
  }

  private passGaps(): void {
    const { route } = this;
    const currentIndex = route.findVertexIndex(this.matcher.getProgressM());
    while ((route.longGapVertexIndices.at(this.passedGapCount) ?? Infinity) <= currentIndex) {
      this.assumedVertexIndex = route.longGapVertexIndices[this.passedGapCount];
      this.passedGapCount++;
    }
  }
}
