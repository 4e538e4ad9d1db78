import { computeFloorChange } from '../../dead-reckoning/Altimeter';
import { computePlaneDistanceM } from '../../math/planeVector';
import { MINIMUM_FLOOR_CHANGE_M, SAME_FLOOR_TOLERANCE_M } from '../elevators';
import type { TrailPoint } from '../Trail';
import type { FloorChange } from './findFloorChanges';
import type { Route } from './Route';
import type { UpcomingFloorChange } from './RouteGuidance';
import type { RouteMatcher } from './RouteMatcher';

// The thresholds are design choices.
/** A floor change counts as missed once the user is this far beyond it. */
const MISSED_DISTANCE_M = 10;
/** A climb that ends within this radius, or the position error, of a floor change completes it. */
const MINIMUM_COMPLETION_RADIUS_M = 20;
/** A floor change with at most 3 m of horizontal travel is an elevator. */
const MAXIMUM_ELEVATOR_RUN_M = 3;

/** Compares the user's barometric height with the route's. */
export class FloorGuide {
  private nextChangeIndex = 0;
  private previousProgressM: number | null = null;

  /** `heightOffsetM` is the estimated height minus the route's height at the same position. */
  constructor(
    private readonly route: Route,
    private readonly matcher: RouteMatcher,
    private readonly changes: readonly FloorChange[],
    private heightOffsetM: number,
  ) {}

  getHeightOffsetM(): number {
    return this.heightOffsetM;
  }

  /** Returns true when the user has just left an elevator of the route, which fixes the position. */
  updateProgress(): boolean {
    const { matcher, route } = this;
    this.followProgress(matcher.getProgressM());
    const change = this.changes.at(this.nextChangeIndex);
    if (change === undefined || !this.hasReachedEndHeight(change)) {
      return false;
    }
    const { start, end } = change;
    const distanceM = computePlaneDistanceM(
      matcher.getPosition(),
      route.getPositionAt(end.progressM),
    );
    if (distanceM > Math.max(MINIMUM_COMPLETION_RADIUS_M, matcher.getEstimate().accuracyM)) {
      return false;
    }
    this.nextChangeIndex++;
    const isElevator = end.progressM - start.progressM <= MAXIMUM_ELEVATOR_RUN_M;
    if (isElevator) {
      matcher.moveToProgress(end.progressM);
    }
    return isElevator;
  }

  /** Declares that the user is at the height of the vertex at `vertexIndex`. */
  moveToVertex(vertexIndex: number): void {
    this.heightOffsetM =
      this.getEstimatedHeightM() - (this.route.vertices.getPoint(vertexIndex).heightM ?? 0);
  }

  isOnUsersFloor(vertex: TrailPoint): boolean {
    return Math.abs((vertex.heightM ?? 0) - this.getHeightM()) < MINIMUM_FLOOR_CHANGE_M;
  }

  /** With `isHeightUncertain`, only the route's own floor changes are reported. */
  getNextFloorChange(floorHeightM: number, isHeightUncertain: boolean): UpcomingFloorChange | null {
    const progressM = this.matcher.getProgressM();
    const change = this.changes.at(this.nextChangeIndex);
    const distanceM = Math.max(0, (change?.start.progressM ?? Infinity) - progressM);
    const describeChange = (
      heightChangeM: number,
      changeDistanceM: number,
    ): UpcomingFloorChange => ({
      distanceM: changeDistanceM,
      floorCount: computeFloorChange(heightChangeM, floorHeightM) || Math.sign(heightChangeM),
      heightChangeM,
    });
    if (change !== undefined && distanceM <= MISSED_DISTANCE_M) {
      return describeChange(change.end.heightM - this.getHeightM(), distanceM);
    }
    const errorM = this.getRouteHeightM(progressM) - this.getHeightM();
    if (
      !isHeightUncertain &&
      Math.abs(errorM) >= Math.max(MINIMUM_FLOOR_CHANGE_M, floorHeightM / 2)
    ) {
      return describeChange(errorM, 0);
    }
    return change === undefined
      ? null
      : describeChange(change.end.heightM - change.start.heightM, distanceM);
  }

  private getEstimatedHeightM(): number {
    return this.matcher.getEstimate().heightM ?? 0;
  }

  private getHeightM(): number {
    return this.getEstimatedHeightM() - this.heightOffsetM;
  }

  private hasReachedEndHeight({ start, end }: FloorChange): boolean {
    const toleranceM = Math.min(SAME_FLOOR_TOLERANCE_M, Math.abs(end.heightM - start.heightM) / 2);
    return Math.abs(this.getHeightM() - end.heightM) < toleranceM;
  }

  /** An elevator's vertices share one `progressM`. After the ride, its end height applies. */
  private getRouteHeightM(progressM: number): number {
    const completedEnd =
      this.nextChangeIndex === 0 ? null : this.changes[this.nextChangeIndex - 1].end;
    return completedEnd !== null && progressM <= completedEnd.progressM
      ? completedEnd.heightM
      : (this.route.getVertexAt(progressM).heightM ?? 0);
  }

  private followProgress(progressM: number): void {
    const { changes } = this;
    while (
      progressM >
      (changes.at(this.nextChangeIndex)?.end.progressM ?? Infinity) + MISSED_DISTANCE_M
    ) {
      this.nextChangeIndex++;
    }
    while (
      this.nextChangeIndex > 0 &&
      progressM < changes[this.nextChangeIndex - 1].start.progressM - MISSED_DISTANCE_M
    ) {
      this.nextChangeIndex--;
    }
    const nextStartM = changes.at(this.nextChangeIndex)?.start.progressM ?? Infinity;
    const isWalkingOutdoors =
      progressM !== this.previousProgressM &&
      nextStartM - progressM > MISSED_DISTANCE_M &&
      this.matcher.isAnchored();
    if (isWalkingOutdoors) {
      // There is one ground level, so any difference is weather or terrain.
      this.heightOffsetM = this.getEstimatedHeightM() - this.getRouteHeightM(progressM);
    }
    this.previousProgressM = progressM;
  }
}
