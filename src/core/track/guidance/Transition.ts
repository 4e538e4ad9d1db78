import { clampToRange } from '../../math/numbers';
import { computePlaneDistanceM, type PlaneVector } from '../../math/planeVector';
import { getLevelHeightM, type Level, type RouteLayout, type RoutePoint } from './RouteLayout';

/** The stairs, ramp, escalator or elevator between two consecutive levels. */
export interface Transition {
  readonly from: Level;
  readonly to: Level;
  readonly startHeightM: number;
  /** Positive is up. */
  readonly riseM: number;
  /** The magnitude of rise over run. It is `Infinity` for an elevator. */
  readonly slope: number;
}

/** A design choice: a climb within 20 m plus twice the position error of a transition is on it. */
const NEARBY_DISTANCE_M = 20;
const NEARBY_ERROR_FACTOR = 2;
const MAXIMUM_NEARBY_DISTANCE_M = 80;

/** Returns the transition at the end of the level with `levelIndex`, or null if there is none. */
export function getTransition(layout: RouteLayout, levelIndex: number): Transition | null {
  if (levelIndex < 0 || levelIndex >= layout.levels.length - 1) {
    return null;
  }
  const from = layout.levels[levelIndex];
  const to = layout.levels[levelIndex + 1];
  const startHeightM = getLevelHeightM(layout, from, from.endM);
  const riseM = getLevelHeightM(layout, to, to.startM) - startHeightM;
  const runM = to.startM - from.endM;
  return { from, to, startHeightM, riseM, slope: runM === 0 ? Infinity : Math.abs(riseM) / runM };
}

/** Returns the transitions to and from `level` that a user at `position` may be on. */
export function listNearbyTransitions(
  layout: RouteLayout,
  { level, progressM, errorM }: RoutePoint & { readonly errorM: number },
  position: PlaneVector,
): Transition[] {
  const radiusM = Math.min(
    MAXIMUM_NEARBY_DISTANCE_M,
    NEARBY_DISTANCE_M + NEARBY_ERROR_FACTOR * errorM,
  );
  return [getTransition(layout, level.index - 1), getTransition(layout, level.index)]
    .filter((transition) => transition !== null)
    .filter(({ from, to }) => {
      // The user of a long ramp can be near its middle before their progress shows that.
      return [clampToRange(progressM, from.endM, to.startM), (from.endM + to.startM) / 2].some(
        (pointM) => computePlaneDistanceM(position, layout.route.getPositionAt(pointM)) <= radiusM,
      );
    });
}
