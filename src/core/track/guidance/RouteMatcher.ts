import {
  addPlaneVectors,
  computeComponentM,
  computeLengthM,
  computePlaneDistanceM,
  type PlaneVector,
  subtractPlaneVectors,
  ZERO_PLANE_VECTOR,
} from '../../math/planeVector';
import { ANCHOR_ACCURACY_LIMIT_M } from '../positionError';
import { projectOntoSegment } from '../projectOntoSegment';
import type { TrailPoint } from '../Trail';
import type { Route } from './Route';

// Parameters without a stated source are design choices.
const SEARCH_DISTANCE_M = 12;
/** Bounds the work per update where vertices are dense. */
const MAXIMUM_SEARCHED_SEGMENT_COUNT = 100;

// Terms of a match's cost, in addition to its squared distance from the route.
const PROGRESS_JUMP_COST_FACTOR = 0.05;
const CROSSING_COST_M2 = 4;

/** Matching removes up to 0.25 m of drift per metre, which equals a course error of 14°. */
const MAXIMUM_DRIFT_FRACTION = 0.25;
/** The user follows the route while the course is within 45° of it. */
const MINIMUM_FOLLOWING_COSINE = Math.SQRT1_2;
/** A walker covers 0.75 m in an estimate's mean age of 0.6 s: detection delay plus half a step. */
const LATENCY_DISTANCE_M = 0.75;

/** 8 m exceeds the width of a corridor or of an aisle in a car park. */
const MINIMUM_OFF_TRAIL_DISTANCE_M = 8;
const OFF_TRAIL_ACCURACY_FACTOR = 2;
/** The share of the off-trail distance within which the user is back on the trail. */
const REJOIN_FRACTION = 0.5;
const REJOIN_PROBES_PER_UPDATE = 50;

interface Match {
  readonly progressM: number;
  /** The cosine of the angle between the user's course and the route. 1 without travel. */
  readonly courseCosine: number;
}

/**
 * Tracks the user's progress along a route. Dead reckoning drifts on the way out and again on the
 * way back, so the slowly growing offset of a user who follows the route is removed as drift.
 */
export class RouteMatcher {
  private progressM = 0;
  private drift = ZERO_PLANE_VECTOR;
  private isOffRoute = false;
  private isFollowing = false;
  private rejoinProbeM = 0;

  /** Without a fix, `estimate` is taken to be at `offset` from the first vertex. */
  constructor(
    private readonly route: Route,
    private estimate: TrailPoint,
    offset: PlaneVector,
  ) {
    this.moveToProgress(0);
    this.drift =
      estimate.source === 'dr' ? subtractPlaneVectors(this.drift, offset) : ZERO_PLANE_VECTOR;
  }

  /** `isOnUsersFloor` keeps a user who is off the trail from rejoining it on another floor. */
  updateEstimate(estimate: TrailPoint, isOnUsersFloor: (vertex: TrailPoint) => boolean): void {
    const travel = subtractPlaneVectors(estimate, this.estimate);
    const hasGainedFix = this.estimate.source === 'dr' && estimate.source !== 'dr';
    this.estimate = estimate;
    if (hasGainedFix || this.isAnchored()) {
      this.drift = ZERO_PLANE_VECTOR;
    }
    const match = this.findMatch(travel);
    this.progressM = match.progressM;
    if (computeLengthM(travel) > 0) {
      this.isFollowing = !this.isOffRoute && match.courseCosine >= MINIMUM_FOLLOWING_COSINE;
    }
    if (this.isFollowing && !this.isAnchored()) {
      this.compensateDrift(MAXIMUM_DRIFT_FRACTION * computeLengthM(travel));
    }
    const limitM = this.computeOffTrailDistanceM();
    this.isOffRoute =
      computeLengthM(this.getOffset()) > (this.isOffRoute ? REJOIN_FRACTION * limitM : limitM);
    if (this.isOffRoute) {
      this.searchForRejoin(REJOIN_FRACTION * limitM, isOnUsersFloor);
    }
  }

  /** Declares that the user is exactly at `progressM`. */
  moveToProgress(progressM: number): void {
    this.progressM = progressM;
    this.drift = subtractPlaneVectors(this.estimate, this.route.getPositionAt(progressM));
    this.isOffRoute = false;
    this.isFollowing = false;
  }

  /** Includes the distance by which a user who follows the route is ahead of the estimate. */
  getProgressM(): number {
    const leadM = this.isFollowing ? LATENCY_DISTANCE_M : 0;
    return Math.min(this.progressM + leadM, this.route.getLengthM());
  }

  getEstimate(): TrailPoint {
    return this.estimate;
  }

  getPosition(): PlaneVector {
    return subtractPlaneVectors(this.estimate, this.drift);
  }

  /** Returns the vector from the matched point of the route to the user. */
  getOffset(): PlaneVector {
    return subtractPlaneVectors(this.getPosition(), this.route.getPositionAt(this.progressM));
  }

  isOffTrail(): boolean {
    return this.isOffRoute;
  }

  /** Whether fixes locate both the user and this part of the route. */
  isAnchored(): boolean {
    return (
      this.estimate.source !== 'dr' &&
      this.route.getVertexAt(this.progressM).accuracyM < ANCHOR_ACCURACY_LIMIT_M
    );
  }

  private computeOffTrailDistanceM(): number {
    const errorM = this.isAnchored()
      ? Math.hypot(this.estimate.accuracyM, this.route.getVertexAt(this.progressM).accuracyM)
      : 0;
    return Math.max(MINIMUM_OFF_TRAIL_DISTANCE_M, OFF_TRAIL_ACCURACY_FACTOR * errorM);
  }

  private findMatch(travel: PlaneVector): Match {
    const { route, progressM } = this;
    const position = this.getPosition();
    const travelM = computeLengthM(travel);
    const rangeM = SEARCH_DISTANCE_M + 2 * travelM;
    const currentIndex = route.findVertexIndex(progressM);
    const firstIndex = Math.max(
      route.findVertexIndex(progressM - rangeM),
      currentIndex - MAXIMUM_SEARCHED_SEGMENT_COUNT,
    );
    const lastIndex = Math.min(
      route.findVertexIndex(progressM + rangeM),
      currentIndex + MAXIMUM_SEARCHED_SEGMENT_COUNT,
      route.getLastIndex() - 1,
    );
    let bestMatch: Match = { progressM, courseCosine: 1 };
    let bestCostM2 = Infinity;
    let start = route.vertices.getPoint(firstIndex);
    for (let index = firstIndex; index <= lastIndex; index++) {
      const end = route.vertices.getPoint(index + 1);
      const segment = subtractPlaneVectors(end, start);
      const { fraction, distanceM } = projectOntoSegment(position, start, end);
      const candidateM = route.getProgressM(index) + fraction * computeLengthM(segment);
      const courseCosine = travelM === 0 ? 1 : computeComponentM(travel, segment) / travelM;
      const jumpM = candidateM - (progressM + courseCosine * travelM);
      const costM2 =
        distanceM * distanceM +
        PROGRESS_JUMP_COST_FACTOR * jumpM * jumpM +
        CROSSING_COST_M2 * (1 - courseCosine);
      if (costM2 < bestCostM2) {
        bestCostM2 = costM2;
        bestMatch = { progressM: candidateM, courseCosine };
      }
      start = end;
    }
    return bestMatch;
  }

  private compensateDrift(maximumM: number): void {
    const offset = this.getOffset();
    const offsetM = computeLengthM(offset);
    this.drift = addPlaneVectors(this.drift, offset, offsetM <= maximumM ? 1 : maximumM / offsetM);
  }

  /** Continues a cyclic scan of the whole route, for a user who has taken a shortcut. */
  private searchForRejoin(radiusM: number, isOnUsersFloor: (vertex: TrailPoint) => boolean): void {
    const { route } = this;
    const position = this.getPosition();
    for (let probeCount = 0; probeCount < REJOIN_PROBES_PER_UPDATE; probeCount++) {
      const probeM = Math.min(this.rejoinProbeM, route.getLengthM());
      const distanceM = computePlaneDistanceM(position, route.getPositionAt(probeM));
      if (distanceM <= radiusM && isOnUsersFloor(route.getVertexAt(probeM))) {
        this.progressM = probeM;
        this.isOffRoute = false;
        return;
      }
      if (probeM === route.getLengthM()) {
        this.rejoinProbeM = 0;
        return;
      }
      // The route cannot come within `radiusM` in less than `distanceM - radiusM`.
      this.rejoinProbeM += Math.max(distanceM - radiusM, radiusM / 2);
    }
  }
}
