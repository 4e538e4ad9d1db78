import type { Place } from '../../runtime/destinations/Destination';
import type { Leg } from '../../runtime/destinations/Leg';
import type { ColorToken } from '../theme/colors';

/** The colour of a leg's distance and bearing, which are muted unless the distance is exact. */
export function getLegColor(leg: Leg<Place> | null): ColorToken {
  return leg?.distanceCertainty === 'exact' ? 'onSurface' : 'onSurfaceVariant';
}
