import { useMemo } from 'react';

import { OUTERMOST_MARGIN } from '../../../core/terrain/terrainTiles';
import { findVisiblePeaks, type VisiblePeak } from '../../../core/terrain/visiblePeaks';
import { runInSlices, type TaskContext } from '../../../runtime/Task';
import { useTask } from '../../../ui/hooks/useTask';
import type { TerrainView } from '../../map/model/TerrainViewLoader';
import { useMapModel } from '../../map/useMapModel';
import { isViewValidAt } from '../../map/useTerrainView';

const NO_PEAKS: readonly VisiblePeak[] = [];

/** Most prominent first. Empty without a `view`. */
export function useVisiblePeaks(view: TerrainView | null): readonly VisiblePeak[] {
  const { places } = useMapModel();
  const task = useMemo(
    () =>
      view &&
      (async ({ signal }: TaskContext) => {
        const { viewpoint, horizon } = view;
        const candidates = await places.listPeaks(viewpoint.position, OUTERMOST_MARGIN.marginM);
        const work = findVisiblePeaks(viewpoint, horizon, candidates);
        return { view, peaks: await runInSlices(work, { signal }) };
      }),
    [places, view],
  );
  const { result } = useTask(task);
  return view && result && isViewValidAt(result.view, view.viewpoint.position)
    ? result.peaks
    : NO_PEAKS;
}
