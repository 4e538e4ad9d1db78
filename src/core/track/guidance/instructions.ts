// What a matched user has to do: the direction to walk in, the entrance, and the floors to change.

import { computeFloorChange } from '../../dead-reckoning/Altimeter';
import {
  addPlaneVectors,
  computeLengthM,
  computePlaneBearingDeg,
  createPlaneVector,
  type PlaneVector,
  subtractPlaneVectors,
} from '../../math/planeVector';
import type { RouteKind } from './GuideState';
import { isLocatable } from './Hypothesis';
import type { Route } from './Route';
import type { UpcomingEntrance, UpcomingFloorChange, UpcomingTurn } from './RouteGuidance';
import { getLevelHeightM, type RouteLayout, type RoutePoint } from './RouteLayout';
import type { Match } from './RouteMatcher';
import { getTransition } from './Transition';
import { getChordLengthM } from './TurnFinder';

// The parameters are design choices.
/** The aim point is far enough ahead that the position error turns the arrow by less than 20°. */
const MINIMUM_LOOKAHEAD_M = 6;
const LOOKAHEAD_ERROR_FACTOR = 3;
/**
 * A user on the wrong floor was probably told too many floors, because they are higher than the
 * setting. With 4 m, one floor of 2.5 to 5 m counts as one, so the corrections converge.
 */
const MINIMUM_CORRECTION_FLOOR_HEIGHT_M = 4;

function computeRouteBearingDeg(
  route: Route,
  progressM: number,
  nextTurn: UpcomingTurn | null,
): number {
  if (nextTurn?.distanceM === 0) {
    return nextTurn.exitBearingDeg;
  }
  const chordM = Math.min(getChordLengthM(route, progressM), nextTurn?.distanceM ?? Infinity);
  return computePlaneBearingDeg(
    subtractPlaneVectors(route.getPositionAt(progressM + chordM), route.getPositionAt(progressM)),
  );
}

function findAimPoint(route: Route, match: Match, nextTurn: UpcomingTurn | null): PlaneVector {
  const { level, progressM, status, errorM, isAnchored } = match;
  if (status !== 'on_trail') {
    return route.getPositionAt(progressM);
  }
  const lookaheadM = Math.max(
    MINIMUM_LOOKAHEAD_M,
    isAnchored ? LOOKAHEAD_ERROR_FACTOR * errorM : 0,
  );
  const levelDistanceM = level.endM - progressM;
  if (levelDistanceM >= 0 && levelDistanceM <= lookaheadM && nextTurn === null) {
    return route.getPositionAt(level.endM);
  }
  const lookahead = createPlaneVector(
    computeRouteBearingDeg(route, progressM, nextTurn),
    lookaheadM,
  );
  return addPlaneVectors(route.getPositionAt(progressM), lookahead);
}

/** The result does not anticipate `nextTurn` before it is due. */
export function computeWalkingBearingDeg(
  route: Route,
  match: Match,
  nextTurn: UpcomingTurn | null,
): number {
  return computePlaneBearingDeg(
    subtractPlaneVectors(findAimPoint(route, match, nextTurn), match.position),
  );
}

/** Returns the length of the way from the user to `progressM`. */
export function measureWayM(
  { progressM: userProgressM, offset, status }: Match,
  progressM: number,
): number {
  const routeDistanceM = Math.max(0, progressM - userProgressM);
  const offsetM = computeLengthM(offset);
  return status === 'on_trail' ? Math.hypot(routeDistanceM, offsetM) : routeDistanceM + offsetM;
}

/** Returns null once the user has gone indoors. */
export function findEntrancePoint(
  layout: RouteLayout,
  match: Match,
  routeKind: RouteKind,
): RoutePoint | null {
  const { entrance, levels } = layout;
  const hasFloorChange = entrance?.level !== levels.at(-1);
  // On another walk, only a floor change shows that the part without fixes is indoors.
  const leadsIndoors = routeKind === 'via_entrance' || (routeKind === 'shortest' && hasFloorChange);
  if (entrance === null || !leadsIndoors || match.level.index > entrance.level.index) {
    return null;
  }
  if (match.progressM <= entrance.progressM) {
    return entrance;
  }
  // Fixes beyond the recording's first one show that its receiver was still starting there.
  const floorChange = { level: entrance.level, progressM: entrance.level.endM };
  const isAhead = hasFloorChange && match.progressM <= floorChange.progressM;
  return isAhead && match.isAnchored && isLocatable(layout, floorChange) ? floorChange : null;
}

export function findUpcomingEntrance(
  layout: RouteLayout,
  match: Match,
  routeKind: RouteKind,
): UpcomingEntrance | null {
  const point = findEntrancePoint(layout, match, routeKind);
  return (
    point && {
      position: layout.route.getPositionAt(point.progressM),
      distanceM: measureWayM(match, point.progressM),
    }
  );
}

function countFloors(heightChangeM: number, floorHeightM: number): number {
  return computeFloorChange(heightChangeM, floorHeightM) || (heightChangeM > 0 ? 1 : -1);
}

/** `exitDistanceM` is the distance to the end of the user's level, and 0 once it is reached. */
export function findNextFloorChange(
  layout: RouteLayout,
  { level, progressM, heightErrorM, isOnWrongFloor, isLost, status }: Match,
  { floorHeightM, exitDistanceM }: { floorHeightM: number; exitDistanceM: number },
): UpcomingFloorChange | null {
  const exit = getTransition(layout, level.index);
  const isAtExit = exit !== null && exitDistanceM === 0 && !isLost;
  // Off an outdoor trail, another height can be terrain.
  const isHeightComparable = status === 'on_trail' || level.outdoorSection === null;
  if (isOnWrongFloor && isHeightComparable && !isAtExit) {
    const correctionFloorHeightM = Math.max(floorHeightM, MINIMUM_CORRECTION_FLOOR_HEIGHT_M);
    const floorCount = countFloors(-heightErrorM, correctionFloorHeightM);
    return { distanceM: 0, floorCount, heightChangeM: -heightErrorM };
  }
  if (exit === null) {
    return null;
  }
  if (!layout.hasHeights) {
    return { distanceM: exitDistanceM, floorCount: null, heightChangeM: null };
  }
  const userHeightM = getLevelHeightM(layout, level, progressM) + heightErrorM;
  const heightChangeM = exit.riseM - (isAtExit ? userHeightM - exit.startHeightM : 0);
  return {
    distanceM: exitDistanceM,
    floorCount: countFloors(heightChangeM, floorHeightM),
    heightChangeM,
  };
}

/** Returns the height of all floor changes after the level with `levelIndex`. Positive is up. */
export function sumRemainingRiseM(layout: RouteLayout, levelIndex: number): number {
  return layout.levels
    .slice(levelIndex)
    .reduce((sumM, { index }) => sumM + (getTransition(layout, index)?.riseM ?? 0), 0);
}
