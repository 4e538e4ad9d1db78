import type { RouteDirection } from '../../../../core/track/guidance/planRoute';
import type { Route } from '../../../../core/track/guidance/Route';
import type { RouteGuidance } from '../../../../core/track/guidance/RouteGuidance';
import type { Checkpoint } from '../../../../store/tracks';

/** The user's next action. A `distanceM` of 0 means now. */
export type Maneuver =
  | { readonly kind: 'arrive' | 'continue' }
  | { readonly kind: 'rejoin'; readonly distanceM: number }
  /** The user faces away from the route. `angleDeg` is positive to the right. */
  | { readonly kind: 'rotate'; readonly angleDeg: number }
  | { readonly kind: 'turn'; readonly side: TurnSide; readonly distanceM: number }
  /** `floorCount` is positive upward. */
  | { readonly kind: 'change_floor'; readonly floorCount: number; readonly distanceM: number };

export type TurnSide = 'left' | 'right' | 'around';

export interface TrailGuidance extends RouteGuidance {
  readonly direction: RouteDirection;
  readonly route: Route;
  /** The user's distance along `route`. */
  readonly progressM: number;
  /** `bearingDeg` from magnetic north, for a device that has its own compass. */
  readonly magneticBearingDeg: number;
  /** From the phone's heading to `bearingDeg`, in [-180, 180). Null in the background. */
  readonly turnDeg: number | null;
  readonly isOnCourse: boolean;
  readonly maneuver: Maneuver;
  /** Null if only the destination remains. */
  readonly nextCheckpoint: Checkpoint | null;
  /** To `nextCheckpoint`, or else to the destination. */
  readonly legDistanceM: number;
}
