import { clampToRange } from '../../math/numbers';
import type { SlicedWork } from '../../state/SlicedWork';
import { CHUNK_POINT_COUNT, hasFix } from '../Trail';
import { findFloorChanges, type VertexRange } from './findFloorChanges';
import { findSuspectedFloorChange, MINIMUM_INDOOR_LENGTH_M } from './findSuspectedFloorChange';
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

interface LayoutOptions {
  /** False without a barometer. All levels then have a height of 0. */
  readonly hasHeights: boolean;
  /** True for a car that was parked without a signal. */
  readonly endsIndoors: boolean;
}

/** A route, divided into levels. Only stairs, a ramp or an elevator lead from one to the next. */
export interface RouteLayout extends LayoutOptions {
  readonly route: Route;
  /** In the order of travel. There is at least one. */
  readonly levels: readonly Level[];
  /** Where the route goes indoors for the last time. Null if it has no fix or ends outdoors. */
  readonly entrance: RoutePoint | null;
}

// The thresholds are design choices.
/** The barometer lags by up to 3 s, so the heights within 4 m of a floor change are not settled. */
const UNSETTLED_HEIGHT_DISTANCE_M = 4;
/** Fixes over less than 40 m can come through the open side of a parking deck. */
const MINIMUM_STREET_LENGTH_M = 40;
/** A floor change within 25 m of the last fix is itself the entrance. */
const MAXIMUM_LOBBY_LENGTH_M = 25;

function* createLevels(route: Route, boundaries: readonly VertexRange[]): SlicedWork<Level[]> {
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

/** Returns the last vertex of each level with the first vertex of the next. */
function* findBoundaries(route: Route, options: LayoutOptions): SlicedWork<VertexRange[]> {
  if (options.hasHeights) {
    return yield* findFloorChanges(route);
  }
  const [{ outdoorSection }] = yield* createLevels(route, []);
  const boundary =
    outdoorSection && findSuspectedFloorChange(route, outdoorSection.endM, options.endsIndoors);
  return boundary === null ? [] : [boundary];
}

export function* createRouteLayout(route: Route, options: LayoutOptions): SlicedWork<RouteLayout> {
  const levels = yield* createLevels(route, yield* findBoundaries(route, options));
  return { ...options, route, levels, entrance: findEntrance(levels) };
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
