import { isRadiusExact } from '../../guidance/certainty';
import { clampToRange } from '../../math/numbers';
import {
  addPlaneVectors,
  computeLengthM,
  type PlaneVector,
  subtractPlaneVectors,
  ZERO_PLANE_VECTOR,
} from '../../math/planeVector';
import { SAME_FLOOR_TOLERANCE_M } from '../elevators';
import { computeGrownErrorM } from '../positionError';
import { hasFix, type TrailPoint } from '../Trail';
import {
  findLevelVertexIndex,
  getLevelHeightM,
  type RouteLayout,
  type RoutePoint,
} from './RouteLayout';
import { projectOntoRoute } from './searchRoute';
import { listNearbyTransitions } from './Transition';

/** One explanation of the sensors: where on the route the user is, and which way they walk. */
export interface Hypothesis extends RoutePoint {
  /** The cosine of the angle between the course and the route: 1 forward, -1 backward. */
  readonly courseCosine: number;
  /** The vector from the route at `progressM` to the user. */
  readonly offset: PlaneVector;
  /** The sum of what matching has removed from `offset` since the last fix or floor change. */
  readonly removedDrift: PlaneVector;
  /** The estimated height minus the user's height on the route's scale. */
  readonly heightOffsetM: number;
  /** The error of `offset`, as a radius of 68% confidence. */
  readonly errorM: number;
  /** `approaching` keeps `progressM` until the user is there. */
  readonly status: 'on_trail' | 'off_trail' | 'approaching';
  /** The negative log-likelihood. One unit is the evidence of one metre walked backward. */
  readonly cost: number;
}

export interface Observation {
  readonly estimate: TrailPoint;
  /** The displacement of `estimate` since the previous observation. */
  readonly travel: PlaneVector;
  /** A vector of any length in the direction of the recent travel. */
  readonly course: PlaneVector;
  /** The barometric height, and 0 without a barometer. */
  readonly heightM: number;
  readonly hasFreshFix: boolean;
  /** The error per metre without a fix, of the way out and the way back together. */
  readonly errorFraction: number;
}

// Parameters without a stated source are design choices.
/** A user who follows a corridor or an aisle is about 2 m from the recorded line. */
export const CORRIDOR_DEVIATION_M = 2;
/** Each corner of the route removes some of the error, so it is correlated over only about 60 m. */
const MATCHED_CORRELATION_LENGTH_M = 60;
const SEARCH_DISTANCE_M = 12;
/** Matching removes up to 0.25 m of drift per metre, which equals a course error of 14°. */
const MAXIMUM_DRIFT_FRACTION = 0.25;
/** What matching takes for drift can be the user's own deviation, so a part of it counts as an error. */
const DRIFT_ERROR_FRACTION = 0.65;
/** The user follows the route while the course is within 45° of it. */
const MINIMUM_FOLLOWING_COSINE = Math.SQRT1_2;

/** 8 m exceeds the width of a corridor or of an aisle in a car park. */
const MINIMUM_OFF_TRAIL_DISTANCE_M = 8;
const OFF_TRAIL_DEVIATION_FACTOR = 2;
/** The share of the off-trail distance within which the user is back on the trail. */
const REJOIN_FRACTION = 0.5;

// The unexplained change of height per metre of travel that counts as terrain or weather.
const INDOOR_TOLERATED_SLOPE = 0.02;
const OUTDOOR_TOLERATED_SLOPE = 0.1;
const FIX_TOLERATED_SLOPE = 1;
/** Near a floor change, only this share of its slope is tolerated, so that its climb is noticed. */
const TRANSITION_SLOPE_FRACTION = 0.4;

// Costs per metre of travel.
const POSITION_COST_FACTOR = 0.5;
export const WRONG_FLOOR_COST = 5;

/** By default, the user stands exactly on the route. */
export function createHypothesis(values: RoutePoint & Partial<Hypothesis>): Hypothesis {
  return {
    courseCosine: 0,
    offset: ZERO_PLANE_VECTOR,
    removedDrift: ZERO_PLANE_VECTOR,
    heightOffsetM: 0,
    errorM: CORRIDOR_DEVIATION_M,
    status: 'on_trail',
    cost: 0,
    ...values,
  };
}

export function getUserPosition({ route }: RouteLayout, hypothesis: Hypothesis): PlaneVector {
  return addPlaneVectors(route.getPositionAt(hypothesis.progressM), hypothesis.offset);
}

export function getMatchedVertex(
  { route }: RouteLayout,
  { level, progressM }: RoutePoint,
): TrailPoint {
  return route.vertices.getPoint(findLevelVertexIndex(route, level, progressM));
}

/** The error of an offset that is the difference of two independently located positions. */
export function computeAbsoluteErrorM(
  layout: RouteLayout,
  point: RoutePoint,
  { estimate, errorFraction }: Observation,
): number {
  const unanchoredM = Math.max(0, point.progressM - (point.level.outdoorSection?.endM ?? Infinity));
  const routeErrorM = Math.max(
    getMatchedVertex(layout, point).accuracyM,
    errorFraction * unanchoredM,
  );
  return Math.max(CORRIDOR_DEVIATION_M, Math.hypot(estimate.accuracyM, routeErrorM));
}

/** Whether a fix can be compared with this part of the route: it is outdoors and well located. */
export function isLocatable(layout: RouteLayout, point: RoutePoint): boolean {
  const { route } = layout;
  const { outdoorSection } = point.level;
  if (outdoorSection === null) {
    return false;
  }
  const isCutOffFromFixes = route.longGaps.some(({ vertexIndex }) => {
    const gapEndM = route.getProgressM(vertexIndex);
    return gapEndM > outdoorSection.endM && gapEndM <= point.progressM;
  });
  return !isCutOffFromFixes && isRadiusExact(getMatchedVertex(layout, point).accuracyM);
}

/** The error of the user's position relative to the route. */
export function computeTotalErrorM({ errorM, removedDrift }: Hypothesis): number {
  return Math.hypot(errorM, DRIFT_ERROR_FRACTION * computeLengthM(removedDrift));
}

export function isFollowing({ status, courseCosine }: Hypothesis): boolean {
  return status === 'on_trail' && courseCosine >= MINIMUM_FOLLOWING_COSINE;
}

/** Returns how far the user is above the level of `hypothesis`. */
export function computeHeightErrorM(
  layout: RouteLayout,
  { level, progressM, heightOffsetM }: Hypothesis,
  observation: Observation,
): number {
  return observation.heightM - heightOffsetM - getLevelHeightM(layout, level, progressM);
}

export function isOnWrongFloor(
  layout: RouteLayout,
  hypothesis: Hypothesis,
  observation: Observation,
): boolean {
  return Math.abs(computeHeightErrorM(layout, hypothesis, observation)) >= SAME_FLOOR_TOLERANCE_M;
}

/** Declares that the user is on the level of `hypothesis`, by a correction of up to `maximumM`. */
export function anchorHeight(
  layout: RouteLayout,
  hypothesis: Hypothesis,
  observation: Observation,
  maximumM = Infinity,
): Hypothesis {
  const errorM = computeHeightErrorM(layout, hypothesis, observation);
  const heightOffsetM = hypothesis.heightOffsetM + clampToRange(errorM, -maximumM, maximumM);
  return { ...hypothesis, heightOffsetM };
}

/** Whether fixes locate both the user and this part of the route. */
export function isAnchored(
  layout: RouteLayout,
  hypothesis: Hypothesis,
  { estimate }: Observation,
): boolean {
  return hasFix(estimate) && isLocatable(layout, hypothesis);
}

/** A user who was off the trail must come nearer than one who was on it may stray. */
export function classifyOffset(
  offset: PlaneVector,
  deviationM: number,
  previousStatus: Hypothesis['status'],
): Hypothesis['status'] {
  const limitM = Math.max(MINIMUM_OFF_TRAIL_DISTANCE_M, OFF_TRAIL_DEVIATION_FACTOR * deviationM);
  if (previousStatus === 'on_trail') {
    return computeLengthM(offset) > limitM ? 'off_trail' : 'on_trail';
  }
  return computeLengthM(offset) > REJOIN_FRACTION * limitM ? previousStatus : 'on_trail';
}

/** The cost of a Cauchy distribution, whose heavy tails tolerate a detour. */
export function computeDistanceCost(distanceM: number, deviationM: number): number {
  return POSITION_COST_FACTOR * Math.log(1 + (distanceM / deviationM) ** 2);
}

/** Returns the cost per metre of travel, from the position, the course and the height. */
export function computeMisfit(
  layout: RouteLayout,
  hypothesis: Hypothesis,
  observation: Observation,
): number {
  const { offset, errorM, status, courseCosine } = hypothesis;
  // The course of a user who is not on the trail says nothing about their direction along it.
  const courseCost = (1 - (status === 'on_trail' ? courseCosine : -1)) / 2;
  return (
    computeDistanceCost(computeLengthM(offset), errorM) +
    courseCost +
    (isOnWrongFloor(layout, hypothesis, observation) ? WRONG_FLOOR_COST : 0)
  );
}

function computeToleratedSlope(
  layout: RouteLayout,
  hypothesis: Hypothesis,
  observation: Observation,
): number {
  const { level, progressM } = hypothesis;
  if (progressM < level.startM || progressM > level.endM) {
    return 0;
  }
  const transitions = listNearbyTransitions(
    layout,
    hypothesis,
    getUserPosition(layout, hypothesis),
  );
  if (observation.hasFreshFix && level.outdoorSection !== null) {
    return Math.min(
      FIX_TOLERATED_SLOPE,
      ...transitions.map(({ slope }) => TRANSITION_SLOPE_FRACTION * slope),
    );
  }
  if (transitions.some(({ from }) => from === level)) {
    return 0;
  }
  if (hasFix(getMatchedVertex(layout, hypothesis))) {
    return OUTDOOR_TOLERATED_SLOPE;
  }
  return isOnWrongFloor(layout, hypothesis, observation) ? 0 : INDOOR_TOLERATED_SLOPE;
}

/** Shortens `offset` by up to `maximumM`. */
function removeDrift(offset: PlaneVector, maximumM: number): PlaneVector {
  const offsetM = computeLengthM(offset);
  return addPlaneVectors(offset, offset, offsetM <= maximumM ? -1 : -maximumM / offsetM);
}

/**
 * Applies a horizontal travel, which never leaves the level. Dead reckoning drifts on the way out
 * and again on the way back, so the slowly growing offset of a user who follows the route is removed.
 */
export function advanceOnLevel(
  layout: RouteLayout,
  hypothesis: Hypothesis,
  observation: Observation,
): Hypothesis {
  const { route } = layout;
  const { level, progressM, status } = hypothesis;
  const { estimate, travel, course } = observation;
  const travelM = computeLengthM(travel);
  const usesFix = isAnchored(layout, hypothesis, observation);
  const position = usesFix
    ? estimate
    : addPlaneVectors(getUserPosition(layout, hypothesis), travel);
  const errorM = usesFix
    ? computeAbsoluteErrorM(layout, hypothesis, observation)
    : computeGrownErrorM(
        hypothesis.errorM,
        travelM,
        observation.errorFraction,
        MATCHED_CORRELATION_LENGTH_M,
      );
  const deviationM = usesFix ? errorM : CORRIDOR_DEVIATION_M;

  const rangeM = status === 'approaching' ? 0 : SEARCH_DISTANCE_M + 2 * (travelM + deviationM);
  const section = {
    startM: clampToRange(level.startM, progressM - rangeM, progressM),
    endM: clampToRange(level.endM, progressM, progressM + rangeM),
  };
  const moved = {
    ...hypothesis,
    ...projectOntoRoute(route, section, {
      position,
      course,
      deviationM,
      history: { progressM, travelM },
    }),
  };
  const measuredOffset = subtractPlaneVectors(position, route.getPositionAt(moved.progressM));
  const offset = removeDrift(
    measuredOffset,
    isFollowing(moved) && !usesFix ? MAXIMUM_DRIFT_FRACTION * travelM : 0,
  );
  const removedDrift = usesFix
    ? ZERO_PLANE_VECTOR
    : addPlaneVectors(hypothesis.removedDrift, subtractPlaneVectors(measuredOffset, offset));
  const matched = {
    ...moved,
    offset,
    removedDrift,
    errorM,
    status: classifyOffset(offset, deviationM, status),
  };

  const slope = computeToleratedSlope(layout, matched, observation);
  return anchorHeight(layout, matched, observation, slope * travelM);
}
