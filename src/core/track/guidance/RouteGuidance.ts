import type { Certainty } from '../../guidance/certainty';
import type { PlaneVector } from '../../math/planeVector';

export interface UpcomingCheckpoint {
  readonly trailIndex: number;
  /** Measured along the route from the user, like every `distanceM` in this file. */
  readonly distanceM: number;
}

export interface UpcomingTurn {
  /** 0 while the turn is due. */
  readonly distanceM: number;
  /** In [-180, 180), positive to the right. Its magnitude is at least 35°. */
  readonly angleDeg: number;
  /** The direction after the turn, in the trail frame. */
  readonly exitBearingDeg: number;
}

export interface UpcomingFloorChange {
  /** 0 at the stairs or elevator, and while the user is on the wrong floor. */
  readonly distanceM: number;
  /** Positive is up, and never 0. Null if no barometer can count it; then `confirmFloor` completes the change. */
  readonly floorCount: number | null;
  readonly heightChangeM: number | null;
}

export interface UpcomingEntrance {
  readonly position: PlaneVector;
  readonly distanceM: number;
}

export interface RouteGuidance {
  /**
   * - `approaching`: the way leads in a straight line to `entrance`.
   * - `nearby`: the route has ended, but the position is too inaccurate to confirm an arrival.
   */
  readonly status: 'on_trail' | 'off_trail' | 'approaching' | 'nearby' | 'arrived';
  /** Of the position on the route, and so of every distance. It is `exact` at an arrival. */
  readonly certainty: Certainty;
  /** Another part of the route fits almost as well, so a change of the instruction may not last. */
  readonly isAmbiguous: boolean;
  /**
   * The user may have moved while nothing was recorded, so there is no instruction, and the other
   * fields describe where the recording stopped. A fix, an elevator ride on the route or
   * `confirmPosition` ends this state.
   */
  readonly isPositionUncertain: boolean;
  /** The barometer can be wrong by a floor. There is no arrival until `confirmFloor`. */
  readonly isFloorUncertain: boolean;
  /** Where to draw the user: the estimate without the drift that matching has revealed. */
  readonly position: PlaneVector;
  /** The direction to walk, in the trail frame. Off the trail, it leads back to it. */
  readonly bearingDeg: number;
  /** The distance to the destination. Like every `distanceM`, it includes the way to the trail. */
  readonly remainingDistanceM: number;
  /** The distance from `position` to the route. */
  readonly trailDistanceM: number;
  /** The radius in which to look for the destination after arrival. */
  readonly searchRadiusM: number;
  /** The checkpoints that are neither passed nor skipped, nearest first. */
  readonly checkpoints: readonly UpcomingCheckpoint[];
  /** Null if there is no turn within 100 m on this floor. */
  readonly nextTurn: UpcomingTurn | null;
  readonly nextFloorChange: UpcomingFloorChange | null;
  /** The sum of the route's remaining floor changes, without terrain. Null without a barometer. */
  readonly remainingFloorCount: number | null;
  /** The way into the building in which a return ends, until it is passed. */
  readonly entrance: UpcomingEntrance | null;
}
