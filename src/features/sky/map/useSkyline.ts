import { useMemo } from 'react';

import { removeRefraction } from '../../../core/astronomy/frames';
import { isPositionExact } from '../../../runtime/position/PositionState';
import { usePositionState } from '../../../ui/hooks/usePositionState';
import { useTerrainView } from '../../map/useTerrainView';
import type { Observer } from '../../observer/model/Observer';

/**
 * The skyline for `SkyFrameInputs`, at an exact fix or at a place chosen for planning. Undefined
 * for any other observer, and without terrain.
 */
export function useSkyline(observer: Observer): Float32Array | undefined {
  const positionState = usePositionState();
  // A `current` observer can be 1 km from the fix, which is too far for a skyline.
  const exactPosition = isPositionExact(positionState) ? positionState.position : null;
  const plannedPlace = observer.isPlanned ? observer : null;
  const { view } = useTerrainView(observer.source === 'current' ? exactPosition : plannedPlace);
  return useMemo(() => view?.horizon.altitudesDeg.map(removeRefraction), [view]);
}
