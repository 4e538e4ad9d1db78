import type { SharedValue } from 'react-native-reanimated';

import type { LocatedDestination, Place } from '../../runtime/destinations/Destination';
import type { Leg } from '../../runtime/destinations/Leg';
import type { PositionState } from '../../runtime/position/PositionState';
import type { ColorToken } from '../theme/colors';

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
  readonly destination: LocatedDestination;
  readonly positionState: PositionState;
  /** Null without a position. */
  readonly leg: Leg | null;
  /** Null without a position or a heading, and after arrival. */
  readonly turn: Turn | null;
  readonly hasArrived: boolean;
  readonly notice: GuidanceNotice | null;
}

/** The colour of a leg's distance and bearing, which are muted unless its `quality` is `good`. */
export function getLegColor(leg: Leg<Place> | null): ColorToken {
  return leg?.quality === 'good' ? 'onSurface' : 'onSurfaceVariant';
}
