import type { SharedValue } from 'react-native-reanimated';

import type { Place } from '../../runtime/destinations/Destination';
import type { Leg } from '../../runtime/destinations/Leg';
import type { ColorToken } from '../theme/colors';

export interface Turn {
  /** Whole degrees, positive to the right. Changes at most five times a second. */
  readonly angleDeg: number;
  /** Follows every sensor batch, and is not wrapped. */
  readonly animatedAngleDeg: SharedValue<number>;
  readonly isOnCourse: boolean;
}

/** The colour of a leg's distance and bearing, which are muted unless the distance is exact. */
export function getLegColor(leg: Leg<Place> | null): ColorToken {
  return leg?.distanceCertainty === 'exact' ? 'onSurface' : 'onSurfaceVariant';
}
