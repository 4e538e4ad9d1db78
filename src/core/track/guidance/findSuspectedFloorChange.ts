// Where a route probably changes floors if it has no heights.

import { clampToRange } from '../../math/numbers';
import { computePlaneDistanceM } from '../../math/planeVector';
import type { VertexRange } from './findFloorChanges';
import type { Route } from './Route';

// The thresholds are design choices.
/** A walker covers up to 60 m outdoors before a receiver's first fix after a cold start. */
export const COLD_START_DISTANCE_M = 60;
/** The door is anywhere within that distance, so it is in sight from the middle. */
const ASSUMED_DOOR_DISTANCE_M = COLD_START_DISTANCE_M / 2;
/** The walk through the lobby adds to that distance. */
const MAXIMUM_RIDE_DISTANCE_M = COLD_START_DISTANCE_M + 15;
/** The shortest elevator ride, of one floor, interrupts a walk for more than 4.5 s. */
const MINIMUM_RIDE_DURATION_MS = 4500;
/** Rides with at most 8 m of walking between them, as on escalators, are one floor change. */
const MAXIMUM_LANDING_LENGTH_M = 8;
/** A shorter part without fixes, at the end of a route, has no entrance. */
export const MINIMUM_INDOOR_LENGTH_M = 5;
// Stairs and ramps reverse: the points 7 m before and after that turn are within 6 m of each other.
const REVERSAL_LEG_M = 7;
const MAXIMUM_REVERSAL_WIDTH_M = 6;
/** A flight of stairs counts as about 10 m of steps, and a ramp is 20–40 m long. */
const ASSUMED_FLIGHT_LENGTH_M = 15;
const MAXIMUM_RAMP_LENGTH_M = 40;

/** Whether the recording stood still between `vertexIndex` and the vertex before it. */
export function isAfterStop(route: Route, vertexIndex: number): boolean {
  const getTimeMs = (index: number): number => route.vertices.getPoint(index).unixTimeMs ?? NaN;
  return (
    vertexIndex > 0 &&
    Math.abs(getTimeMs(vertexIndex) - getTimeMs(vertexIndex - 1)) >= MINIMUM_RIDE_DURATION_MS
  );
}

function findFirstRide(route: Route, lastFixM: number, endM: number): VertexRange | null {
  const stopIndices: number[] = [];
  let limitM = lastFixM + MAXIMUM_RIDE_DISTANCE_M;
  let index = route.findVertexIndex(lastFixM);
  for (; route.getProgressM(index) <= Math.min(limitM, endM); index++) {
    if (isAfterStop(route, index)) {
      stopIndices.push(index);
      limitM = route.getProgressM(index) + MAXIMUM_LANDING_LENGTH_M;
    }
  }
  return stopIndices.length === 0 ? null : [stopIndices[0], stopIndices[stopIndices.length - 1]];
}

/** Returns the progress at which the first flight of stairs or the first ramp starts, or null. */
function findFirstFlightM(route: Route, lastFixM: number, endM: number): number | null {
  const limitM = Math.min(
    lastFixM + COLD_START_DISTANCE_M + MAXIMUM_RAMP_LENGTH_M,
    endM - REVERSAL_LEG_M,
  );
  for (let turnM = lastFixM + REVERSAL_LEG_M; turnM <= limitM; turnM++) {
    const widthM = computePlaneDistanceM(
      route.getPositionAt(turnM - REVERSAL_LEG_M),
      route.getPositionAt(turnM + REVERSAL_LEG_M),
    );
    if (widthM <= MAXIMUM_REVERSAL_WIDTH_M) {
      return clampToRange(
        turnM - ASSUMED_FLIGHT_LENGTH_M,
        lastFixM,
        lastFixM + COLD_START_DISTANCE_M,
      );
    }
  }
  return null;
}

/**
 * A route that goes on after its last fix may change floors at its first stop there, which can be an
 * elevator, before its first reversal, or else at its door. `endsIndoors` is true if that is known.
 */
export function findSuspectedFloorChange(
  route: Route,
  lastFixM: number,
  endsIndoors: boolean,
): VertexRange | null {
  const indoorLengthM = route.getLengthM() - lastFixM;
  if (indoorLengthM < MINIMUM_INDOOR_LENGTH_M) {
    return null;
  }
  const endM = route.getLengthM() - MINIMUM_INDOOR_LENGTH_M;
  const ride = findFirstRide(route, lastFixM, endM);
  if (ride !== null) {
    return ride;
  }
  const flightM = findFirstFlightM(route, lastFixM, endM);
  if (flightM === null && !endsIndoors && indoorLengthM <= COLD_START_DISTANCE_M) {
    return null;
  }
  const doorIndex = route.findVertexIndex(
    flightM ?? lastFixM + Math.min(ASSUMED_DOOR_DISTANCE_M, indoorLengthM / 2),
  );
  return [doorIndex, doorIndex + 1];
}
