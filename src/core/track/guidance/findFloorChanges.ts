import type { SlicedWork } from '../../state/SlicedWork';
import { simplifyPolyline } from '../drawing/simplifyPolyline';
import { MINIMUM_FLOOR_CHANGE_M } from '../elevators';
import { hasFix } from '../Trail';
import type { Route } from './Route';

/** A part of a route, such as stairs, a ramp or an elevator, by the indices of its end vertices. */
export type VertexRange = readonly [firstIndex: number, lastIndex: number];

// Thresholds without a stated source are design choices.
/** The straight parts of the height profile are within half of this, 0.6 m, of its noisy heights. */
const PROFILE_TOLERANCE_M = 1.2;
/** Bounds the time of one simplification. */
const MAXIMUM_BLOCK_VERTEX_COUNT = 512;
const MINIMUM_RISE_M = 0.3;
/** A slope of 6% is below that of a gentle ramp in a car park. */
const MINIMUM_INDOOR_SLOPE = 0.06;
/** Between fixes, a rise with a slope below 1 (45°) is terrain and not a floor change. */
const MINIMUM_OUTDOOR_SLOPE = 1;
/** Terrain has fixes 10 m before and after it as well, unlike the first stairs below a street. */
const TERRAIN_MARGIN_M = 10;
/** Flights of stairs with a landing this long between them are one floor change. */
const MAXIMUM_LANDING_LENGTH_M = 10;
// So are parts of a ramp within 25 m. They have a slope below 30%, or rise by less than a floor.
const MAXIMUM_RAMP_GAP_M = 25;
const MAXIMUM_RAMP_SLOPE = 0.3;
/** A rise of less than 1 m that a larger one undoes is noise. */
const MAXIMUM_NOISE_M = 1;
// Noise can flatten the first and last 12 m of a ramp. At least 1.5 m of its rise stays steep.
const RAMP_MARGIN_M = 12;
const MINIMUM_STEEP_RISE_M = 1.5;
/** A vertex within 0.4 m of the height at an end of a rise is still on the level. */
const LEVEL_TOLERANCE_M = 0.4;
/** A floor change that has this share of its rise at one position is an elevator. */
const MINIMUM_ELEVATOR_RISE_FRACTION = 0.7;

function computeRiseM({ vertices }: Route, [firstIndex, lastIndex]: VertexRange): number {
  return (vertices.getPoint(lastIndex).heightM ?? 0) - (vertices.getPoint(firstIndex).heightM ?? 0);
}

function computeRunM(route: Route, [firstIndex, lastIndex]: VertexRange): number {
  return route.getProgressM(lastIndex) - route.getProgressM(firstIndex);
}

function reachesOtherFloor(route: Route, range: VertexRange): boolean {
  const riseM = Math.abs(computeRiseM(route, range));
  const outerRiseM = computeRiseM(route, [
    route.findVertexIndex(route.getProgressM(range[0]) - RAMP_MARGIN_M),
    route.findVertexIndex(route.getProgressM(range[1]) + RAMP_MARGIN_M),
  ]);
  return (
    riseM >= MINIMUM_FLOOR_CHANGE_M ||
    (riseM >= MINIMUM_STEEP_RISE_M &&
      riseM < MAXIMUM_RAMP_SLOPE * computeRunM(route, range) &&
      Math.abs(outerRiseM) >= MINIMUM_FLOOR_CHANGE_M)
  );
}

/**
 * Divides a block of vertices from `firstIndex` into parts with a constant slope. The block ends
 * where the fixes start or end, so that no part is both outdoors and indoors.
 */
function listStraightParts(route: Route, firstIndex: number): VertexRange[] {
  const lastIndex = Math.min(route.getLastIndex(), firstIndex + MAXIMUM_BLOCK_VERTEX_COUNT);
  const isOutdoors = hasFix(route.vertices.getPoint(firstIndex));
  const profile = [];
  for (let index = firstIndex; index <= lastIndex; index++) {
    const vertex = route.vertices.getPoint(index);
    profile.push({ index, eastM: route.getProgressM(index), northM: vertex.heightM ?? 0 });
    if (hasFix(vertex) !== isOutdoors) {
      break;
    }
  }
  const corners = simplifyPolyline(profile, PROFILE_TOLERANCE_M);
  return corners.slice(1).map(({ index }, partIndex) => [corners[partIndex].index, index]);
}

function isSteep(route: Route, part: VertexRange): boolean {
  const runM = computeRunM(route, part);
  const middleM = route.getProgressM(part[0]) + runM / 2;
  const isOutdoors = [-TERRAIN_MARGIN_M, TERRAIN_MARGIN_M].every((offsetM) =>
    hasFix(route.getVertexAt(middleM + offsetM)),
  );
  const minimumSlope = isOutdoors ? MINIMUM_OUTDOOR_SLOPE : MINIMUM_INDOOR_SLOPE;
  return Math.abs(computeRiseM(route, part)) >= Math.max(MINIMUM_RISE_M, minimumSlope * runM);
}

function isRampPart(route: Route, part: VertexRange): boolean {
  const riseM = Math.abs(computeRiseM(route, part));
  return riseM < Math.max(MINIMUM_FLOOR_CHANGE_M, MAXIMUM_RAMP_SLOPE * computeRunM(route, part));
}

function continuesRise(route: Route, previous: VertexRange, next: VertexRange): boolean {
  const isRamp =
    isRampPart(route, previous) &&
    isRampPart(route, next) &&
    // A small rise far from a whole floor change is noise on the street or on the deck.
    reachesOtherFloor(route, previous) === reachesOtherFloor(route, next);
  return (
    computeRiseM(route, previous) * computeRiseM(route, next) > 0 &&
    computeRunM(route, [previous[1], next[0]]) <=
      (isRamp ? MAXIMUM_RAMP_GAP_M : MAXIMUM_LANDING_LENGTH_M)
  );
}

function isUndoneBy(route: Route, previous: VertexRange, next: VertexRange): boolean {
  const [previousM, nextM] = [previous, next].map((part) => computeRiseM(route, part));
  return previousM * nextM < 0 && Math.abs(previousM) < Math.min(MAXIMUM_NOISE_M, Math.abs(nextM));
}

/** Removes the level vertices that barometer noise or lag has joined to both ends of `range`. */
function trimRise(route: Route, range: VertexRange): VertexRange {
  const [firstIndex, lastIndex] = range;
  const riseM = computeRiseM(route, range);
  const isLevel = (part: VertexRange): boolean =>
    Math.sign(riseM) * computeRiseM(route, part) <= LEVEL_TOLERANCE_M;
  let startIndex = firstIndex;
  for (let index = firstIndex + 1; index <= lastIndex; index++) {
    const segment: VertexRange = [index - 1, index];
    const riseFraction = computeRiseM(route, segment) / riseM;
    if (computeRunM(route, segment) === 0 && riseFraction >= MINIMUM_ELEVATOR_RISE_FRACTION) {
      return segment;
    }
    startIndex = isLevel([firstIndex, index]) ? index : startIndex;
  }
  let endIndex = startIndex + 1;
  while (!isLevel([endIndex, lastIndex])) {
    endIndex++;
  }
  return [startIndex, endIndex];
}

function appendRise(route: Route, rises: VertexRange[], rise: VertexRange): void {
  if (rises.length > 0 && isUndoneBy(route, rises[rises.length - 1], rise)) {
    rises.pop();
  }
  const previous = rises.at(-1);
  if (previous !== undefined && continuesRise(route, previous, rise)) {
    rises[rises.length - 1] = [previous[0], rise[1]];
  } else {
    rises.push(rise);
  }
}

/** `route` must have barometric heights. The result is in the order of travel. */
export function* findFloorChanges(route: Route): SlicedWork<VertexRange[]> {
  const rises: VertexRange[] = [];
  let index = 0;
  while (index < route.getLastIndex()) {
    const parts = listStraightParts(route, index);
    parts.filter((part) => isSteep(route, part)).forEach((part) => appendRise(route, rises, part));
    index = parts[parts.length - 1][1];
    yield index / route.getLastIndex();
  }
  return rises
    .filter((rise) => reachesOtherFloor(route, rise))
    .map((rise) => trimRise(route, rise));
}
