import type { Certainty } from '../../../../core/guidance/certainty';
import type { RouteDirection } from '../../../../core/track/guidance/planRoute';
import type { Route } from '../../../../core/track/guidance/Route';
import type { RouteGuidance } from '../../../../core/track/guidance/RouteGuidance';
import type { Checkpoint } from '../../../../store/tracks';

/** The user's next action. A `distanceM` of 0 means now. */
export type Maneuver =
  /** Look within `searchRadiusM`. The status is `arrived` or `nearby`. */
  | { readonly kind: 'arrive' }
  | { readonly kind: 'continue' }
  /** The direction that the user faces is unknown until they walk. */
  | { readonly kind: 'walk' }
  /** Go to where the recording stopped, which is at `checkpoint` unless that is null. */
  | { readonly kind: 'locate'; readonly checkpoint: Checkpoint | null }
  | { readonly kind: 'rejoin'; readonly distanceM: number }
  /** The user faces away from the route. `angleDeg` is positive to the right. */
  | { readonly kind: 'rotate'; readonly angleDeg: number }
  | { readonly kind: 'turn'; readonly side: TurnSide; readonly distanceM: number }
  /** `floorCount` is positive upward. */
  | { readonly kind: 'change_floor'; readonly floorCount: number; readonly distanceM: number }
  /** No barometer can count the floors, so the user finds the floor and confirms it with `confirmFloor`. */
  | { readonly kind: 'find_floor' };

export type TurnSide = 'left' | 'right' | 'around';

export interface TrailGuidance extends RouteGuidance {
  readonly direction: RouteDirection;
  /** The name of a parked car. Null for any other track; `getDestinationName` covers both. */
  readonly destinationName: string | null;
  /** The whole route, including the part behind the user. */
  readonly route: Route;
  /** The user's distance along `route`. */
  readonly progressM: number;
  /** `bearingDeg` from magnetic north, for a device that has its own compass. */
  readonly magneticBearingDeg: number;
  /** From the direction that the user faces to `bearingDeg`, in [-180, 180). Null if unknown. */
  readonly turnDeg: number | null;
  /** Of `turnDeg`, from both the position and the user's direction. */
  readonly turnCertainty: Certainty;
  /** It is confirmed, by colour or vibration, only while `turnCertainty` is `exact`. */
  readonly isOnCourse: boolean;
  readonly maneuver: Maneuver;
  /** Null if only the destination remains. */
  readonly nextCheckpoint: Checkpoint | null;
  /** The nearest of `nextCheckpoint`, `entrance` and the destination. */
  readonly legTarget: 'checkpoint' | 'entrance' | 'destination';
  readonly legDistanceM: number;
}
