import type { SlicedWork } from '../../state/SlicedWork';
import { MINIMUM_FLOOR_CHANGE_M } from '../elevators';
import { CHUNK_POINT_COUNT, hasFix } from '../Trail';
import type { Route } from './Route';

interface ProfilePoint {
  readonly vertexIndex: number;
  readonly progressM: number;
  readonly heightM: number;
}

/** Stairs, a ramp or an elevator on a route. */
export interface FloorChange {
  readonly start: ProfilePoint;
  readonly end: ProfilePoint;
}

// Thresholds without a stated source are design choices.
/** The height profile is divided into rises of at least this size. */
const MINIMUM_RISE_M = 0.3;
/** A slope of 6% is below that of a gentle ramp in a car park. */
const MINIMUM_INDOOR_SLOPE = 0.06;
/** Between fixes, a rise with a slope below 1 (45°) is terrain and not a floor change. */
const MINIMUM_OUTDOOR_SLOPE = 1;
/** Terrain has fixes 10 m before and after it as well, unlike the first stairs below a street. */
const TERRAIN_MARGIN_M = 10;
/** Flights of stairs with a landing this long between them are one floor change. */
const MAXIMUM_LANDING_LENGTH_M = 5;
// Noise divides a ramp of 5–30% into parts. Those of 0.6 m or more within 25 m are joined.
const MINIMUM_RAMP_SLOPE = 0.05;
const MAXIMUM_RAMP_SLOPE = 0.3;
const MINIMUM_RAMP_PART_M = 0.6;
const MAXIMUM_RAMP_GAP_M = 25;
/** The detected ends of a ramp can be this far inside its true ones. */
const RAMP_MARGIN_M = 6;
/** A floor change that has this share of its rise at one position is an elevator. */
const MINIMUM_ELEVATOR_RISE_FRACTION = 0.7;

function computeRiseM({ start, end }: FloorChange): number {
  return end.heightM - start.heightM;
}

function isSteep(change: FloorChange, minimumSlope: number): boolean {
  const runM = change.end.progressM - change.start.progressM;
  return Math.abs(computeRiseM(change)) >= Math.max(MINIMUM_RISE_M, minimumSlope * runM);
}

/** Returns the shortest steep rise from one of `recentPoints` to `end`, or null. */
function findRise(recentPoints: readonly ProfilePoint[], end: ProfilePoint): FloorChange | null {
  for (let index = recentPoints.length - 1; index >= 0; index--) {
    const start = recentPoints[index];
    if (Math.abs(end.heightM - start.heightM) >= MINIMUM_RISE_M) {
      return isSteep({ start, end }, MINIMUM_INDOOR_SLOPE) ? { start, end } : null;
    }
  }
  return null;
}

function appendRise(changes: FloorChange[], rise: FloorChange): void {
  const last = changes.at(-1);
  if (
    last !== undefined &&
    computeRiseM(last) * computeRiseM(rise) > 0 &&
    rise.start.progressM - last.end.progressM <= MAXIMUM_LANDING_LENGTH_M
  ) {
    changes[changes.length - 1] = { start: last.start, end: rise.end };
  } else {
    changes.push(rise);
  }
}

function isRampPart(part: FloorChange): boolean {
  return (
    !isSteep(part, MAXIMUM_RAMP_SLOPE) || Math.abs(computeRiseM(part)) < MINIMUM_FLOOR_CHANGE_M
  );
}

function continuesRamp(previous: FloorChange, next: FloorChange): boolean {
  const gapM = next.start.progressM - previous.end.progressM;
  return (
    computeRiseM(previous) * computeRiseM(next) > 0 &&
    gapM <= MAXIMUM_RAMP_GAP_M &&
    isSteep({ start: previous.end, end: next.end }, MINIMUM_RAMP_SLOPE) &&
    isSteep({ start: previous.start, end: next.start }, MINIMUM_RAMP_SLOPE) &&
    [previous, next].every(isRampPart)
  );
}

function joinRampParts(parts: readonly FloorChange[]): FloorChange[] {
  const changes: FloorChange[] = [];
  for (const part of parts.filter(
    (change) => Math.abs(computeRiseM(change)) >= MINIMUM_RAMP_PART_M,
  )) {
    const previous = changes.at(-1);
    if (previous !== undefined && continuesRamp(previous, part)) {
      changes[changes.length - 1] = { start: previous.start, end: part.end };
    } else {
      changes.push(part);
    }
  }
  return changes;
}

function reachesOtherFloor(route: Route, change: FloorChange): boolean {
  const getHeightM = (progressM: number): number => route.getVertexAt(progressM).heightM ?? 0;
  const riseM = Math.abs(computeRiseM(change));
  const outerRiseM = Math.abs(
    getHeightM(change.end.progressM + RAMP_MARGIN_M) -
      getHeightM(change.start.progressM - RAMP_MARGIN_M),
  );
  return (
    riseM >= MINIMUM_FLOOR_CHANGE_M ||
    (outerRiseM >= MINIMUM_FLOOR_CHANGE_M && riseM > outerRiseM / 2)
  );
}

function isTerrain(route: Route, rise: FloorChange): boolean {
  return (
    hasFix(route.getVertexAt(rise.start.progressM - TERRAIN_MARGIN_M)) &&
    hasFix(route.getVertexAt(rise.end.progressM + TERRAIN_MARGIN_M)) &&
    !isSteep(rise, MINIMUM_OUTDOOR_SLOPE)
  );
}

/** Removes the steps beside an elevator that barometer noise or lag has joined to its rise. */
function narrowToElevator(route: Route, change: FloorChange): FloorChange {
  const { start, end } = change;
  const getHeightM = (index: number): number => route.vertices.getPoint(index).heightM ?? 0;
  let index = route.findVertexIndex(end.progressM);
  for (; index > 0 && route.getProgressM(index) >= start.progressM; index--) {
    const progressM = route.getProgressM(index);
    const riseFraction = (getHeightM(index) - getHeightM(index - 1)) / computeRiseM(change);
    if (
      progressM === route.getProgressM(index - 1) &&
      riseFraction >= MINIMUM_ELEVATOR_RISE_FRACTION
    ) {
      return {
        start: { ...start, progressM, vertexIndex: index - 1 },
        end: { ...end, progressM, vertexIndex: index },
      };
    }
  }
  return change;
}

/** `route` must have barometric heights. The result is in the order of travel. */
export function* findFloorChanges(route: Route): SlicedWork<FloorChange[]> {
  const changes: FloorChange[] = [];
  const maximumRunM = MINIMUM_RISE_M / MINIMUM_INDOOR_SLOPE;
  let recentPoints: ProfilePoint[] = [];
  for (let index = 0; index <= route.getLastIndex(); index++) {
    const point = {
      vertexIndex: index,
      progressM: route.getProgressM(index),
      heightM: route.vertices.getPoint(index).heightM ?? 0,
    };
    const rise = findRise(recentPoints, point);
    if (rise !== null) {
      if (!isTerrain(route, rise)) {
        appendRise(changes, rise);
      }
      recentPoints = [];
    }
    recentPoints.push(point);
    while (point.progressM - recentPoints[0].progressM > maximumRunM) {
      recentPoints.shift();
    }
    if (index % CHUNK_POINT_COUNT === 0) {
      yield index / (route.getLastIndex() + 1);
    }
  }
  return joinRampParts(changes)
    .map((change) => narrowToElevator(route, change))
    .filter((change) => reachesOtherFloor(route, change));
}
