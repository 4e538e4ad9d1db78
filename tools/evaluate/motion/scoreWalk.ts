import { toDegrees } from '../../../src/core/math/angles';
import {
  addPlaneVectors,
  computeLengthM,
  computePlaneDistanceM,
  type PlaneVector,
  rotatePlaneVector,
  subtractPlaneVectors,
} from '../../../src/core/math/planeVector';
import type { Site } from './replayMotion';

export interface WalkTruth extends Site {
  readonly waypoints: readonly { timestamp_s: number; east_m: number; north_m: number }[];
}

export interface TimedPosition extends PlaneVector {
  readonly timestampS: number;
}

export interface PositionEstimate extends TimedPosition {
  readonly accuracyM: number;
}

export interface WaypointError {
  readonly errorM: number;
  readonly errorPercent: number;
  readonly alignedErrorPercent: number;
  readonly isWithinAccuracy: boolean;
}

const MINIMUM_SCORED_DISTANCE_M = 20;
/** Motion capture gives about one waypoint a second. */
const SEGMENT_WAYPOINT_COUNT = 5;
const MINIMUM_SEGMENT_LENGTH_M = 2;

export function getWaypoints(truth: WalkTruth): TimedPosition[] {
  return truth.waypoints.map((row) => ({
    timestampS: row.timestamp_s,
    eastM: row.east_m,
    northM: row.north_m,
  }));
}

/** A `timestampS` outside `waypoints` gives the nearer end. */
export function interpolatePosition(
  waypoints: readonly TimedPosition[],
  timestampS: number,
): PlaneVector {
  const nextIndex = waypoints.findIndex((waypoint) => waypoint.timestampS > timestampS);
  if (nextIndex <= 0) {
    return waypoints[nextIndex === 0 ? 0 : waypoints.length - 1];
  }
  const [start, end] = waypoints.slice(nextIndex - 1, nextIndex + 1);
  const fraction = (timestampS - start.timestampS) / (end.timestampS - start.timestampS);
  return addPlaneVectors(start, subtractPlaneVectors(end, start), fraction);
}

/** Returns the clockwise rotation about (0, 0) that fits the estimates to the truth best. */
function computeAlignmentDeg(
  pairs: readonly { estimate: PlaneVector; truth: PlaneVector }[],
): number {
  let sineSum = 0;
  let cosineSum = 0;
  for (const { estimate, truth } of pairs) {
    sineSum += estimate.northM * truth.eastM - estimate.eastM * truth.northM;
    cosineSum += estimate.eastM * truth.eastM + estimate.northM * truth.northM;
  }
  return toDegrees(Math.atan2(sineSum, cosineSum));
}

function findLatestEstimate(
  estimates: readonly PositionEstimate[],
  timestampS: number,
): PositionEstimate {
  return estimates.findLast((estimate) => estimate.timestampS <= timestampS) ?? estimates[0];
}

/**
 * Returns the error of the displacement over each segment, in percent of the true displacement.
 * Unlike the position error, it does not cancel around a loop.
 */
export function computeSegmentErrorsPercent(
  estimates: readonly PositionEstimate[],
  waypoints: readonly TimedPosition[],
): number[] {
  return waypoints.slice(SEGMENT_WAYPOINT_COUNT).flatMap((end, startIndex) => {
    const start = waypoints[startIndex];
    const trueDisplacement = subtractPlaneVectors(end, start);
    const displacement = subtractPlaneVectors(
      findLatestEstimate(estimates, end.timestampS),
      findLatestEstimate(estimates, start.timestampS),
    );
    const lengthM = computeLengthM(trueDisplacement);
    return lengthM < MINIMUM_SEGMENT_LENGTH_M
      ? []
      : (100 * computePlaneDistanceM(displacement, trueDisplacement)) / lengthM;
  });
}

/** Scores each waypoint from 20 m on. `estimates` begin with the start, (0, 0). */
export function scoreWalk(
  estimates: readonly PositionEstimate[],
  waypoints: readonly TimedPosition[],
): WaypointError[] {
  let distanceM = 0;
  const pairs = waypoints.map((waypoint, index) => {
    distanceM += computePlaneDistanceM(waypoints[Math.max(0, index - 1)], waypoint);
    return {
      estimate: findLatestEstimate(estimates, waypoint.timestampS),
      truth: subtractPlaneVectors(waypoint, waypoints[0]),
      distanceM,
    };
  });
  const alignmentDeg = computeAlignmentDeg(pairs);
  return pairs
    .filter((pair) => pair.distanceM >= MINIMUM_SCORED_DISTANCE_M)
    .map((pair) => {
      const errorM = computePlaneDistanceM(pair.estimate, pair.truth);
      const alignedErrorM = computePlaneDistanceM(
        rotatePlaneVector(pair.estimate, alignmentDeg),
        pair.truth,
      );
      return {
        errorM,
        errorPercent: (100 * errorM) / pair.distanceM,
        alignedErrorPercent: (100 * alignedErrorM) / pair.distanceM,
        isWithinAccuracy: errorM <= pair.estimate.accuracyM,
      };
    });
}
