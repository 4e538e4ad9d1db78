import type { ReactElement } from 'react';

import { TRAIL_DESTINATION_ID } from '../../../core/watch-protocol/destinationIds';
import { MapButton } from '../../../ui/map/MapControls';
import { useOpenOnWatch } from '../../../ui/watch/useOpenOnWatch';

export function WatchButton(): ReactElement | null {
  const action = useOpenOnWatch(TRAIL_DESTINATION_ID);
  return action && <MapButton {...action} />;
}
