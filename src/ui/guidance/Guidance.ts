import type { ReactElement } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import type { Leg, LegEnd } from '../../runtime/position/computeLeg';
import type { PositionState } from '../../runtime/position/PositionState';

export const DESTINATION_BADGE_SIZE = 36;

export interface Destination extends LegEnd {
  readonly name: string;
  /** Drawn on the ring, `DESTINATION_BADGE_SIZE` wide. */
  readonly badge: ReactElement;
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
