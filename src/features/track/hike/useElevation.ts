import { useMemo } from 'react';

import type { TaskContext } from '../../../runtime/Task';
import { useObservable } from '../../../ui/hooks/useObservable';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { useTask } from '../../../ui/hooks/useTask';
import { useMapModel } from '../../map/useMapModel';
import { type Elevation, type ElevationRequest, loadElevation } from '../model/loadElevation';

/**
 * Null until the first result. It loads again when the memoized `request` changes, and when a map is
 * downloaded or removed.
 */
export function useElevation(request: ElevationRequest | null): Elevation | null {
  const { terrain } = useMapModel();
  const offlineMaps = useObservable(useRuntime().store.offlineMaps);
  const task = useMemo(() => {
    const storedTerrain = offlineMaps.some(({ hasTerrain }) => hasTerrain) ? terrain : null;
    return request && (({ signal }: TaskContext) => loadElevation(storedTerrain, request, signal));
  }, [offlineMaps, request, terrain]);
  return useTask(task).result;
}
