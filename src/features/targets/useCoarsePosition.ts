import { useState } from 'react';

import { computeSphericalDistanceM } from '../../core/geodesy/distance';
import type { LatLon } from '../../core/geodesy/LatLon';
import { usePositionState } from '../../ui/hooks/usePositionState';

const MINIMUM_MOVEMENT_M = 200;

/** The position, updated every 200 m, so that a list in distance order is not sorted on each fix. */
export function useCoarsePosition(): LatLon | null {
  const { position } = usePositionState();
  const [coarsePosition, setCoarsePosition] = useState<LatLon | null>(position);
  if (
    position &&
    (!coarsePosition || computeSphericalDistanceM(coarsePosition, position) > MINIMUM_MOVEMENT_M)
  ) {
    setCoarsePosition(position);
  }
  return coarsePosition;
}
