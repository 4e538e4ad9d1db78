import { computeFloorChange } from '../../dead-reckoning/Altimeter';
import { DEFAULT_STEP_LENGTH_M } from '../../dead-reckoning/StepLengthLearner';
import {
  classifyDistance,
  computeSearchRadiusM,
  detectArrival,
  type Proximity,
} from '../../guidance/arrival';
import { type Certainty, isRadiusExact } from '../../guidance/certainty';
import { computeLengthM } from '../../math/planeVector';
import { computeLoopErrorM } from '../positionError';
import type { TrackStatus } from '../TrackEstimator';
import { hasFix, type TrailPoint } from '../Trail';
import type { FloorVerifier } from './FloorVerifier';
import type { RouteKind } from './GuideState';
import {
  computeWalkingBearingDeg,
  findEntrancePoint,
  findNextFloorChange,
  findUpcomingEntrance,
  measureWayM,
  sumRemainingRiseM,
} from './instructions';
import type { LongGap } from './Route';
import type { RouteGuidance, UpcomingFloorChange } from './RouteGuidance';
import { findLevel, findLevelVertexIndex, type RouteLayout, type RoutePoint } from './RouteLayout';
import type { Match, RouteMatcher } from './RouteMatcher';
import { locateOnConfirmedLevel } from './successors';
import { TurnFinder } from './TurnFinder';

interface FollowerOptions {
  /** The vertex at which the user starts. */
  readonly vertexIndex: number;
  /** In the order of travel. */
  readonly checkpointIndices: readonly number[];
  readonly routeKind: RouteKind;
  /** It outlives the follower, because a new route does not correct the barometer. */
  readonly floorVerifier: FloorVerifier;
}

// The parameters are design choices.
/** A point is reached within 3 m (four steps of 0.75 m), or within a fix's accuracy. */
const MINIMUM_REACH_M = 3;
/** A point stays reached within 3 times that, so that a search nearby keeps the instruction. */
const REACH_HYSTERESIS_FACTOR = 3;
/** Without a barometer, the user may walk this far from the suspected floor change to find it. */
const UNKNOWN_FLOOR_REACH_M = 60;

/** Drift can close a loop that the user never walked, whose ends are then farther apart than usual. */
const LOOP_ERROR_FACTOR = 2;

const FLOOR_QUESTION: UpcomingFloorChange = { distanceM: 0, floorCount: null, heightChangeM: null };

/** The drift of the loops that the route omits after its last fix or floor change. */
function computeOmittedLoopErrorM({ route, levels }: RouteLayout): number {
  const { outdoorSection, firstVertexIndex } = levels[levels.length - 1];
  if (levels.length === 1 && outdoorSection === null) {
    // The initial error of the match includes it.
    return 0;
  }
  const anchorIndex =
    outdoorSection === null ? firstVertexIndex : route.findVertexIndex(outdoorSection.endM);
  const loopLengthM = DEFAULT_STEP_LENGTH_M * route.countOmittedPoints(anchorIndex);
  return LOOP_ERROR_FACTOR * computeLoopErrorM(loopLengthM);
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
  /** Those ahead of the user. */
  private gaps: LongGap[];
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
    this.gaps = route.longGaps.filter(({ vertexIndex }) => vertexIndex > options.vertexIndex);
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
    const isFloorUncertain = this.updateFloorUncertainty(match, trackStatus);
    const status = isFloorUncertain ? match.status : this.selectStatus(match, proximity, reachM);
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
      isFloorUncertain,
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
      nextFloorChange: isFloorUncertain
        ? FLOOR_QUESTION
        : findNextFloorChange(layout, match, { floorHeightM, exitDistanceM }),
      remainingFloorCount: layout.hasHeights
        ? computeFloorChange(sumRemainingRiseM(layout, match.level.index), floorHeightM)
        : null,
      entrance: findUpcomingEntrance(layout, match, this.options.routeKind),
    };
  }

  /** The user states that they are on the floor that they were told to go to. */
  confirmFloor(): void {
    const { layout, matcher } = this;
    const match = matcher.getMatch();
    const level = layout.levels.at(match.level.index + 1);
    this.options.floorVerifier.clearMeasurements();
    if (level === undefined || this.exitLevelIndex !== match.level.index) {
      matcher.confirmLevel();
    } else {
      matcher.moveToPoint(locateOnConfirmedLevel(layout, match, level));
    }
  }

  /** The user knows only the destination's floor, so the question waits for the last floor change. */
  private updateFloorUncertainty(match: Match, status: TrackStatus): boolean {
    const { layout, options } = this;
    const isUncertain = options.floorVerifier.addMatch(layout, match, status);
    const dueLevelIndex = match.level.index + (this.exitLevelIndex === null ? 0 : 1);
    const isNearRoute = isRadiusExact(computeLengthM(match.offset));
    return isUncertain && isNearRoute && dueLevelIndex >= layout.levels.length - 1;
  }

  private updateMatch(status: TrackStatus): Match {
    const { layout, matcher } = this;
    matcher.addStatus(status);
    const match = matcher.getMatch();
    const gapVertexIndex = this.passGaps(match);
    const entrance = findEntrancePoint(layout, match, this.options.routeKind);
    const gapEndM = this.findCurrentGapEndM(match);
    if (gapVertexIndex !== undefined && !match.isAnchored) {
      const progressM = layout.route.getProgressM(gapVertexIndex);
      matcher.losePosition({ level: findLevel(layout, gapVertexIndex), progressM });
    } else if (entrance !== null && this.isShortcutDue(match, entrance)) {
      matcher.approachPoint(entrance);
    } else if (gapEndM !== null && hasFix(status.position) && this.options.routeKind !== 'full') {
      // Nobody walked the line across a gap, so it is no better than the direct way.
      matcher.skipToProgress(gapEndM);
    } else {
      return match;
    }
    return matcher.getMatch();
  }

  /** Returns the end of the next long gap if the route has no more fixes before it, or else null. */
  private findCurrentGapEndM({ level, progressM }: Match): number | null {
    const { route } = this.layout;
    const userIndex = findLevelVertexIndex(route, level, progressM);
    // A jump can lead back onto a gap that was passed.
    const gap = route.longGaps.find(({ vertexIndex }) => vertexIndex > userIndex);
    return gap !== undefined && progressM >= gap.lastFixM - MINIMUM_REACH_M
      ? route.getProgressM(gap.vertexIndex)
      : null;
  }

  /** Returns the first vertex after the last gap that the user has just crossed. */
  private passGaps({ level, progressM }: Match): number | undefined {
    const userIndex = findLevelVertexIndex(this.layout.route, level, progressM);
    const passedGap = this.gaps.filter(({ vertexIndex }) => vertexIndex <= userIndex).at(-1);
    this.gaps = this.gaps.filter(({ vertexIndex }) => vertexIndex > userIndex);
    return passedGap?.vertexIndex;
  }

  private isShortcutDue(match: Match, entrance: RoutePoint): boolean {
    return (
      this.options.routeKind === 'via_entrance' &&
      match.isAnchored &&
      match.status !== 'approaching' &&
      (match.status === 'off_trail' ||
        measureWayM(match, entrance.progressM) > REACH_HYSTERESIS_FACTOR * match.errorM)
    );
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
    // With fixes, a user who has walked past the entrance is led back before it is out of sight.
    const searchRadiusM = match.isAnchored
      ? Math.max(errorM, reachM + MINIMUM_REACH_M)
      : Math.max(2 * errorM, indoorRadiusM);
    // Without a barometer, a user who loses the signal beside the route has found another way in.
    const hasEnteredBuilding =
      !this.layout.hasHeights && !match.isAnchored && match.status !== 'on_trail';
    const isSearching = this.exitLevelIndex === level.index || hasEnteredBuilding;
    const isReached = distanceM <= (isSearching ? searchRadiusM : reachM);
    this.exitLevelIndex = isReached && !isLost ? level.index : null;
    return isReached ? 0 : distanceM;
  }

  private measureProximity(match: Match, estimate: TrailPoint, reachM: number): Proximity {
    const { route } = this.layout;
    // Beyond a gap, only the absolute accuracies relate the user to the destination.
    const hasGapAhead = this.gaps.length > 0;
    return {
      distanceM: measureWayM(match, route.getLengthM()),
      positionAccuracyM: hasGapAhead ? estimate.accuracyM : match.errorM,
      fixAccuracyM: reachM,
      destinationAccuracyM: hasGapAhead
        ? route.vertices.getLastPoint().accuracyM
        : computeOmittedLoopErrorM(this.layout),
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
      this.gaps.length === 0 &&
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
