import type { ReactElement } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import type { LatLon } from '../../core/geodesy/LatLon';
import type { Proximity } from '../../core/guidance/arrival';
import type { PositionState } from '../../runtime/position/PositionState';

export const DESTINATION_BADGE_SIZE = 36;

export interface Destination {
  readonly name: string;
  readonly position: LatLon;
  /** Drawn on the ring, `DESTINATION_BADGE_SIZE` wide. */
  readonly badge: ReactElement;
  /** Height above mean sea level. */
  readonly altitudeM: number | null;
  /** Horizontal accuracy of `position`, if it was measured. */
  readonly accuracyM: number | null;
}

/** The straight line from the latest fix to the destination. */
export interface Leg extends Proximity {
  readonly trueBearingDeg: number;
  /** Positive when the destination is higher. Null when either altitude is unknown. */
  readonly heightDifferenceM: number | null;
}

export interface Turn {
  /** Whole degrees, positive to the right. Changes at most five times a second. */
  readonly angleDeg: number;
  /** Follows every sensor batch, and is not wrapped. */
  readonly animatedAngleDeg: SharedValue<number>;
  readonly isOnCourse: boolean;
}

/** A condition that limits the arrow. `course`: it is relative to the direction of travel. */
export type GuidanceNotice = 'noCompass' | 'poorCompass' | 'poorFix' | 'course';

export interface Guidance {
  readonly destination: Destination;
  readonly positionState: PositionState;
  /** Null without a position. */
  readonly leg: Leg | null;
  /** Null without a position or a heading, and after arrival. */
  readonly turn: Turn | null;
  readonly hasArrived: boolean;
  readonly notice: GuidanceNotice | null;
}
