import { clampToRange } from '../../math/numbers';
import type { SlicedWork } from '../../state/SlicedWork';
import { CHUNK_POINT_COUNT, hasFix } from '../Trail';
import { findFloorChanges } from './findFloorChanges';
import type { Route } from './Route';
import type { RouteSection } from './searchRoute';

/** The part of a route between two floor changes. Outdoors, it follows the terrain. */
export interface Level extends RouteSection {
  readonly index: number;
  readonly firstVertexIndex: number;
  readonly lastVertexIndex: number;
  /** From the first to the last vertex with a fix. Null if the level is wholly indoors. */
  readonly outdoorSection: RouteSection | null;
}

export interface RoutePoint {
  readonly level: Level;
  readonly progressM: number;
}

/** A route, divided into levels. Only stairs, a ramp or an elevator lead from one to the next. */
export interface RouteLayout {
  readonly route: Route;
  /** In the order of travel. There is at least one. */
  readonly levels: readonly Level[];
  /** False without a barometer. All levels then have a height of 0. */
  readonly hasHeights: boolean;
  /** Where the route goes indoors for the last time. Null if it has no fix or ends outdoors. */
  readonly entrance: RoutePoint | null;
}

interface LayoutOptions {
  readonly hasHeights: boolean;
  /** True for a car that was parked without a signal. */
  readonly endsIndoors: boolean;
}

/** The last vertex of one level and the first vertex of the next. */
type LevelBoundary = readonly [lastVertexIndex: number, firstVertexIndex: number];

// The thresholds are design choices.
/** The barometer lags by up to 3 s, so the heights within 4 m of a floor change are not settled. */
const UNSETTLED_HEIGHT_DISTANCE_M = 4;
/** A walker covers up to 60 m outdoors before a receiver's first fix after a cold start. */
const COLD_START_DISTANCE_M = 60;
/** The door is anywhere within that distance, so it is in sight from the middle. */
const ASSUMED_DOOR_DISTANCE_M = COLD_START_DISTANCE_M / 2;
/** The shortest elevator ride, of one floor, interrupts a walk for more than 4.5 s. */
const MINIMUM_RIDE_DURATION_MS = 4500;
/** Rides with at most 8 m of walking between them, as on escalators, are one floor change. */
const MAXIMUM_LANDING_LENGTH_M = 8;
/** A shorter part without fixes, at the end of a route, has no entrance. */
const MINIMUM_INDOOR_LENGTH_M = 5;
/** Fixes over less than 40 m can come through the open side of a parking deck. */
const MINIMUM_STREET_LENGTH_M = 40;
/** A floor change within 25 m of the last fix is itself the entrance. */
const MAXIMUM_LOBBY_LENGTH_M = 25;

/** Whether the recording stood still between `vertexIndex` and the vertex before it. */
export function isAfterStop(route: Route, vertexIndex: number): boolean {
  const getTimeMs = (index: number): number => route.vertices.getPoint(index).unixTimeMs ?? NaN;
  return (
    vertexIndex > 0 &&
    Math.abs(getTimeMs(vertexIndex) - getTimeMs(vertexIndex - 1)) >= MINIMUM_RIDE_DURATION_MS
  );
}

/**
 * Without a barometer, a route that ends indoors may change floors at its first stop there, which
 * can be an elevator, or else at its door. `level` is the whole route.
 */
function findSuspectedBoundary(
  route: Route,
  { outdoorSection }: Level,
  endsIndoors: boolean,
): LevelBoundary | null {
  const searchEndM = route.getLengthM() - MINIMUM_INDOOR_LENGTH_M;
  if (outdoorSection === null || outdoorSection.endM > searchEndM) {
    return null;
  }
  const fixIndex = route.findVertexIndex(outdoorSection.endM);
  const stopIndices: number[] = [];
  let limitM = outdoorSection.endM + COLD_START_DISTANCE_M;
  for (let index = fixIndex; route.getProgressM(index) <= Math.min(limitM, searchEndM); index++) {
    if (isAfterStop(route, index)) {
      stopIndices.push(index);
      limitM = route.getProgressM(index) + MAXIMUM_LANDING_LENGTH_M;
    }
  }
  if (stopIndices.length > 0) {
    return [stopIndices[0], stopIndices[stopIndices.length - 1]];
  }
  const indoorLengthM = route.getLengthM() - outdoorSection.endM;
  const doorIndex = route.findVertexIndex(
    outdoorSection.endM + Math.min(ASSUMED_DOOR_DISTANCE_M, indoorLengthM / 2),
  );
  return endsIndoors || indoorLengthM > COLD_START_DISTANCE_M ? [doorIndex, doorIndex + 1] : null;
}

function* createLevels(route: Route, boundaries: readonly LevelBoundary[]): SlicedWork<Level[]> {
  const levels: Level[] = [];
  for (let index = 0; index <= boundaries.length; index++) {
    const [previousLastIndex, firstVertexIndex] = index === 0 ? [-1, 0] : boundaries[index - 1];
    const lastVertexIndex = boundaries.at(index)?.[0] ?? route.getLastIndex();
    let firstFixM: number | null = null;
    let lastFixM = 0;
    let vertexIndex = Math.max(firstVertexIndex, previousLastIndex + 1);
    for (; vertexIndex <= lastVertexIndex; vertexIndex++) {
      if (hasFix(route.vertices.getPoint(vertexIndex))) {
        lastFixM = route.getProgressM(vertexIndex);
        firstFixM ??= lastFixM;
      }
      if (vertexIndex % CHUNK_POINT_COUNT === 0) {
        yield vertexIndex / (route.getLastIndex() + 1);
      }
    }
    levels.push({
      index,
      firstVertexIndex,
      lastVertexIndex,
      startM: route.getProgressM(firstVertexIndex),
      endM: route.getProgressM(lastVertexIndex),
      outdoorSection: firstFixM === null ? null : { startM: firstFixM, endM: lastFixM },
    });
  }
  return levels;
}

function isStreet({ outdoorSection }: Level): boolean {
  return (
    outdoorSection !== null &&
    outdoorSection.endM - outdoorSection.startM >= MINIMUM_STREET_LENGTH_M
  );
}

function findEntrance(levels: readonly Level[]): RoutePoint | null {
  const level =
    levels.filter(isStreet).at(-1) ?? levels.find(({ outdoorSection }) => outdoorSection !== null);
  if (!level?.outdoorSection) {
    return null;
  }
  const lastFixM = level.outdoorSection.endM;
  const indoorLengthM = level.endM - lastFixM;
  if (level.index === levels.length - 1) {
    return indoorLengthM < MINIMUM_INDOOR_LENGTH_M ? null : { level, progressM: lastFixM };
  }
  return { level, progressM: indoorLengthM <= MAXIMUM_LOBBY_LENGTH_M ? level.endM : lastFixM };
}

function* findBoundaries(route: Route, options: LayoutOptions): SlicedWork<LevelBoundary[]> {
  if (options.hasHeights) {
    const floorChanges = yield* findFloorChanges(route);
    return floorChanges.map(({ start, end }) => [start.vertexIndex, end.vertexIndex]);
  }
  const [wholeRoute] = yield* createLevels(route, []);
  const boundary = findSuspectedBoundary(route, wholeRoute, options.endsIndoors);
  return boundary === null ? [] : [boundary];
}

export function* createRouteLayout(route: Route, options: LayoutOptions): SlicedWork<RouteLayout> {
  const levels = yield* createLevels(route, yield* findBoundaries(route, options));
  return { route, levels, hasHeights: options.hasHeights, entrance: findEntrance(levels) };
}

/** A vertex within a floor change belongs to the level before it. */
export function findLevel({ levels }: RouteLayout, vertexIndex: number): Level {
  const level = levels.find(({ lastVertexIndex }) => vertexIndex <= lastVertexIndex) ?? levels[0];
  return vertexIndex < level.firstVertexIndex ? levels[level.index - 1] : level;
}

/** An elevator's vertices share one progress, so only the level distinguishes them. */
export function findLevelVertexIndex(route: Route, level: Level, progressM: number): number {
  return clampToRange(
    route.findVertexIndex(progressM),
    level.firstVertexIndex,
    level.lastVertexIndex,
  );
}

/** Returns the height of the settled vertex of `level` that is nearest to `progressM`. */
export function getLevelHeightM(layout: RouteLayout, level: Level, progressM: number): number {
  const { route, hasHeights } = layout;
  if (!hasHeights) {
    return 0;
  }
  const marginM = Math.min(UNSETTLED_HEIGHT_DISTANCE_M, (level.endM - level.startM) / 2);
  const settledM = clampToRange(progressM, level.startM + marginM, level.endM - marginM);
  return route.vertices.getPoint(findLevelVertexIndex(route, level, settledM)).heightM ?? 0;
}
