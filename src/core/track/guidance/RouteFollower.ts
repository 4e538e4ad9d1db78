import { computeFloorChange } from '../../dead-reckoning/Altimeter';
import {
  classifyDistance,
  computeSearchRadiusM,
  detectArrival,
  type Proximity,
} from '../../guidance/arrival';
import { type Certainty, isRadiusExact } from '../../guidance/certainty';
import { computeLengthM, ZERO_PLANE_VECTOR } from '../../math/planeVector';
import type { TrackStatus } from '../TrackEstimator';
import type { TrailPoint } from '../Trail';
import type { RouteKind } from './GuideState';
import { computeWalkingBearingDeg, findNextFloorChange, sumRemainingRiseM } from './instructions';
import type { RouteGuidance, UpcomingEntrance } from './RouteGuidance';
import { findLevel, findLevelVertexIndex, isAfterStop, type RouteLayout } from './RouteLayout';
import type { Match, RouteMatcher } from './RouteMatcher';
import { listPasses } from './successors';
import { TurnFinder } from './TurnFinder';

interface FollowerOptions {
  /** The vertex at which the user starts. */
  readonly vertexIndex: number;
  /** In the order of travel. */
  readonly checkpointIndices: readonly number[];
  readonly routeKind: RouteKind;
}

// The parameters are design choices.
/** A point is reached within 3 m (four steps of 0.75 m), or within a fix's accuracy. */
const MINIMUM_REACH_M = 3;
/** A point stays reached within 3 times that, so that a search nearby keeps the instruction. */
const REACH_HYSTERESIS_FACTOR = 3;
/** Without a barometer, the user may walk this far from the suspected floor change to find it. */
const UNKNOWN_FLOOR_REACH_M = 60;
/** The error of a position that rests on a stop which is only probably the elevator. */
const SUSPECTED_ELEVATOR_ERROR_M = 5;

/** Returns the length of the way from the user to `progressM`. */
function measureWayM(
  { progressM: userProgressM, offset, status }: Match,
  progressM: number,
): number {
  const routeDistanceM = Math.max(0, progressM - userProgressM);
  const offsetM = computeLengthM(offset);
  return status === 'on_trail' ? Math.hypot(routeDistanceM, offsetM) : routeDistanceM + offsetM;
}

function classifyMatch({ isLost, isAmbiguous }: Match, proximity: Proximity): Certainty {
  if (isLost) {
    return 'unknown';
  }
  return isAmbiguous ? 'approximate' : classifyDistance(proximity);
}

/** Produces the guidance along one planned route from the matcher's likeliest hypothesis. */
export class RouteFollower {
  private readonly turnFinder: TurnFinder;
  private checkpoints: { trailIndex: number; vertexIndex: number }[];
  /** The first vertex after each long gap ahead. */
  private gapVertexIndices: number[];
  /** The level whose end the user has reached. */
  private exitLevelIndex: number | null = null;
  private previousStatus: RouteGuidance['status'] = 'on_trail';

  constructor(
    readonly layout: RouteLayout,
    readonly matcher: RouteMatcher,
    private readonly options: FollowerOptions,
  ) {
    const { route } = layout;
    this.turnFinder = new TurnFinder(route);
    this.gapVertexIndices = route.longGapVertexIndices.filter(
      (index) => index > options.vertexIndex,
    );
    this.checkpoints = options.checkpointIndices.map((trailIndex) => ({
      trailIndex,
      vertexIndex: route.convertToVertexIndex(trailIndex),
    }));
  }

  updateGuidance(trackStatus: TrackStatus): RouteGuidance {
    const estimate = trackStatus.position;
    const { floorHeightM } = trackStatus.state;
    const { layout } = this;
    const { route } = layout;
    const match = this.updateMatch(trackStatus);
    const reachM = Math.max(MINIMUM_REACH_M, match.isAnchored ? estimate.accuracyM : 0);
    this.passCheckpoints(match, reachM);
    const exitDistanceM = this.updateExitDistanceM(match, reachM);
    const proximity = this.measureProximity(match, estimate, reachM);
    const status = this.selectStatus(match, proximity, reachM);
    this.previousStatus = status;

    const turn =
      match.status === 'approaching' ? null : this.turnFinder.findNextTurn(match.progressM);
    const isTurnOnLevel =
      turn !== null && turn.distanceM + MINIMUM_REACH_M < match.level.endM - match.progressM;
    const nextTurn = isTurnOnLevel ? turn : null;
    return {
      status,
      certainty: status === 'arrived' ? 'exact' : classifyMatch(match, proximity),
      isAmbiguous: match.isAmbiguous,
      isPositionUncertain: match.isLost,
      position: match.position,
      bearingDeg: computeWalkingBearingDeg(route, match, nextTurn),
      remainingDistanceM: proximity.distanceM,
      trailDistanceM: computeLengthM(match.offset),
      searchRadiusM: computeSearchRadiusM({
        ...proximity,
        distanceM: status === 'arrived' || status === 'nearby' ? proximity.distanceM : 0,
      }),
      checkpoints: this.checkpoints.map(({ trailIndex, vertexIndex }) => ({
        trailIndex,
        distanceM: measureWayM(match, route.getProgressM(vertexIndex)),
      })),
      nextTurn,
      nextFloorChange: findNextFloorChange(layout, match, { floorHeightM, exitDistanceM }),
      remainingFloorCount: layout.hasHeights
        ? computeFloorChange(sumRemainingRiseM(layout, match.level.index), floorHeightM)
        : null,
      entrance: this.findUpcomingEntrance(match),
    };
  }

  /** The user states that they are on the floor that they were told to go to. */
  confirmFloor(): void {
    const { layout, matcher } = this;
    const match = matcher.getMatch();
    const level = layout.levels.at(match.level.index + 1);
    if (level === undefined || this.exitLevelIndex !== match.level.index) {
      if (match.isOnWrongFloor) {
        matcher.moveToPoint(
          { level: match.level, progressM: match.progressM, offset: match.offset },
          match.errorM,
        );
      }
      return;
    }
    if (layout.hasHeights || isAfterStop(layout.route, level.firstVertexIndex)) {
      matcher.moveToPoint({ level, progressM: level.startM }, SUSPECTED_ELEVATOR_ERROR_M);
      return;
    }
    // The flights of a stairwell overlap, and the user has passed all of them.
    const request = {
      position: match.position,
      course: ZERO_PLANE_VECTOR,
      deviationM: match.errorM,
    };
    const passes = listPasses(layout, level, match, request);
    const nearestM = Math.min(...passes.map(({ offset }) => computeLengthM(offset)));
    const nearPasses = passes.filter(
      ({ offset }) => computeLengthM(offset) <= nearestM + match.errorM,
    );
    matcher.moveToPoint(nearPasses[nearPasses.length - 1], match.errorM);
  }

  private updateMatch(status: TrackStatus): Match {
    const { layout, matcher } = this;
    matcher.addStatus(status);
    const match = matcher.getMatch();
    const gapVertexIndex = this.passGaps(match);
    if (gapVertexIndex !== undefined && !match.isAnchored) {
      const progressM = layout.route.getProgressM(gapVertexIndex);
      matcher.losePosition({ level: findLevel(layout, gapVertexIndex), progressM });
    } else if (layout.entrance !== null && this.isShortcutDue(match)) {
      matcher.approachPoint(layout.entrance);
    } else {
      return match;
    }
    return matcher.getMatch();
  }

  /** Returns the last gap that the user has just crossed. */
  private passGaps({ level, progressM }: Match): number | undefined {
    const vertexIndex = findLevelVertexIndex(this.layout.route, level, progressM);
    const passedIndex = this.gapVertexIndices.filter((index) => index <= vertexIndex).at(-1);
    this.gapVertexIndices = this.gapVertexIndices.filter((index) => index > vertexIndex);
    return passedIndex;
  }

  private isShortcutDue(match: Match): boolean {
    const entrance = this.findUpcomingEntrance(match);
    return (
      this.options.routeKind === 'via_entrance' &&
      entrance !== null &&
      match.isAnchored &&
      match.status !== 'approaching' &&
      (match.status === 'off_trail' || entrance.distanceM > REACH_HYSTERESIS_FACTOR * match.errorM)
    );
  }

  private findUpcomingEntrance(match: Match): UpcomingEntrance | null {
    const { entrance, levels, route } = this.layout;
    const { routeKind } = this.options;
    // On another walk, only a floor change shows that the part without fixes is indoors.
    const leadsIndoors =
      routeKind === 'via_entrance' ||
      (routeKind === 'shortest' && entrance?.level !== levels.at(-1));
    if (entrance === null || !leadsIndoors) {
      return null;
    }
    const { level, progressM } = entrance;
    return match.level.index <= level.index && match.progressM <= progressM
      ? { position: route.getPositionAt(progressM), distanceM: measureWayM(match, progressM) }
      : null;
  }

  /** A checkpoint on a later level is not reached, however near it is on the plan. */
  private passCheckpoints(match: Match, reachM: number): void {
    if (match.isLost) {
      return;
    }
    this.checkpoints = this.checkpoints.filter(({ vertexIndex }) => {
      const progressM = this.layout.route.getProgressM(vertexIndex);
      const isAhead = progressM >= match.progressM && measureWayM(match, progressM) >= reachM;
      return isAhead || vertexIndex > match.level.lastVertexIndex;
    });
  }

  /** Returns the distance to the end of the user's level, and 0 once it is reached. */
  private updateExitDistanceM(match: Match, reachM: number): number {
    const { level, errorM, isLost } = match;
    const distanceM = measureWayM(match, level.endM);
    const indoorRadiusM = this.layout.hasHeights
      ? REACH_HYSTERESIS_FACTOR * reachM
      : UNKNOWN_FLOOR_REACH_M;
    const searchRadiusM = Math.max(2 * errorM, match.isAnchored ? reachM : indoorRadiusM);
    const isReached = distanceM <= (this.exitLevelIndex === level.index ? searchRadiusM : reachM);
    this.exitLevelIndex = isReached && !isLost ? level.index : null;
    return isReached ? 0 : distanceM;
  }

  private measureProximity(match: Match, estimate: TrailPoint, reachM: number): Proximity {
    const { route } = this.layout;
    // Beyond a gap, only the absolute accuracies relate the user to the destination.
    const hasGapAhead = this.gapVertexIndices.length > 0;
    return {
      distanceM: measureWayM(match, route.getLengthM()),
      positionAccuracyM: hasGapAhead ? estimate.accuracyM : match.errorM,
      fixAccuracyM: reachM,
      destinationAccuracyM: hasGapAhead ? route.vertices.getLastPoint().accuracyM : null,
      isCurrent: !match.isLost,
      isSettling: match.isAmbiguous,
    };
  }

  private selectStatus(
    match: Match,
    proximity: Proximity,
    reachM: number,
  ): RouteGuidance['status'] {
    if (match.isLost) {
      return 'on_trail';
    }
    const hadArrived = this.previousStatus === 'arrived';
    const wasAtEnd = hadArrived || this.previousStatus === 'nearby';
    const isAtEnd =
      match.level.index === this.layout.levels.length - 1 &&
      this.gapVertexIndices.length === 0 &&
      !match.isOnWrongFloor &&
      proximity.distanceM <=
        (wasAtEnd ? Math.max(REACH_HYSTERESIS_FACTOR * reachM, match.errorM) : reachM);
    if (!isAtEnd) {
      return match.status;
    }
    if (detectArrival(proximity, hadArrived)) {
      return 'arrived';
    }
    return isRadiusExact(match.errorM) ? match.status : 'nearby';
  }
}
