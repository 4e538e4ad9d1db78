import type { PlaneVector } from '../../math/planeVector';

export interface UpcomingCheckpoint {
  readonly trailIndex: number;
  /** Measured along the route from the user, like every `distanceM` in this file. */
  readonly distanceM: number;
}

export interface UpcomingTurn {
  readonly distanceM: number;
  /** In [-180, 180), positive to the right. Its magnitude is at least 35°. */
  readonly angleDeg: number;
}

export interface UpcomingFloorChange {
  /** 0 at the stairs or elevator, and while the user is on the wrong floor. */
  readonly distanceM: number;
  /** Positive is up. Never 0. */
  readonly floorCount: number;
  readonly heightChangeM: number;
}

export interface RouteGuidance {
  readonly status: 'on_trail' | 'off_trail' | 'arrived';
  /** Where to draw the user: the estimate without the drift that matching has revealed. */
  readonly position: PlaneVector;
  /** The direction to walk, in the trail frame. Off the trail, it leads back to it. */
  readonly bearingDeg: number;
  /** The distance to the destination. Off the trail, it includes `trailDistanceM`. */
  readonly remainingDistanceM: number;
  /** The distance from `position` to the route. */
  readonly trailDistanceM: number;
  /** The radius in which to look for the destination after arrival. */
  readonly searchRadiusM: number;
  /** The checkpoints that are neither passed nor skipped, nearest first. */
  readonly checkpoints: readonly UpcomingCheckpoint[];
  /** Null if there is no turn within 100 m. */
  readonly nextTurn: UpcomingTurn | null;
  readonly nextFloorChange: UpcomingFloorChange | null;
  /**
   * The user may have moved while nothing was recorded, so the directions hold only from where the
   * recording stopped. A fix, an elevator ride on the route or `confirmPosition` ends this state.
   */
  readonly isPositionUncertain: boolean;
}
