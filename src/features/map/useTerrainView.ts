import { useEffect, useMemo, useState } from 'react';

import { computeSphericalDistanceM } from '../../core/geodesy/distance';
import type { LatLon } from '../../core/geodesy/LatLon';
import type { ViewerPosition } from '../../core/terrain/surroundings';
import type { TaskContext } from '../../runtime/Task';
import { useObservable } from '../../ui/hooks/useObservable';
import { useRuntime } from '../../ui/hooks/useRuntime';
import { useTask } from '../../ui/hooks/useTask';
import { type TerrainView, TerrainViewLoader } from './model/TerrainViewLoader';
import { useMapModel } from './useMapModel';

/** About the resolution of the terrain. */
const UPDATE_DISTANCE_M = 25;
/** This offset moves a ridge that is 2 km away by 6°. */
const MAXIMUM_POSITION_ERROR_M = 200;

interface Viewer extends ViewerPosition {
  readonly accuracyM?: number;
}

export type TerrainViewState =
  | { readonly status: 'ready'; readonly view: TerrainView }
  | { readonly status: 'no_position' | 'no_terrain' | 'loading' | 'failed'; readonly view: null };

function hasMoved(from: Viewer, to: Viewer): boolean {
  const climbM = (to.altitudeM ?? 0) - (from.altitudeM ?? 0);
  return Math.hypot(computeSphericalDistanceM(from, to), climbM) > UPDATE_DISTANCE_M;
}

/** Whether `view` may stand in while the one at `position` is computed. */
export function isViewValidAt(view: TerrainView, position: LatLon): boolean {
  return computeSphericalDistanceM(view.viewpoint.position, position) <= MAXIMUM_POSITION_ERROR_M;
}

/** The horizon around `viewer`, from the downloaded areas. */
export function useTerrainView(viewer: Viewer | null): TerrainViewState {
  const { terrain } = useMapModel();
  const maps = useObservable(useRuntime().store.offlineMaps);
  const [loader] = useState(() => new TerrainViewLoader(terrain));
  useEffect(() => loader.discardGrids(), [loader, maps]);

  const isLocated = viewer !== null && (viewer.accuracyM ?? 0) <= MAXIMUM_POSITION_ERROR_M;
  const [origin, setOrigin] = useState<Viewer | null>(null);
  if (isLocated && (origin === null || hasMoved(origin, viewer))) {
    setOrigin(viewer);
  }
  const task = useMemo(
    () =>
      origin !== null && maps.some(({ hasTerrain }) => hasTerrain)
        ? async ({ signal }: TaskContext) => ({ view: await loader.loadView(origin, signal) })
        : null,
    [loader, maps, origin],
  );
  const [failedOrigin, setFailedOrigin] = useState<Viewer | null>(null);
  const { result } = useTask(task, () => setFailedOrigin(origin));

  if (!isLocated) {
    return { status: 'no_position', view: null };
  }
  if (task === null || result?.view === null) {
    return { status: 'no_terrain', view: null };
  }
  const view = result?.view;
  if (view && isViewValidAt(view, viewer)) {
    return { status: 'ready', view };
  }
  return { status: failedOrigin === origin ? 'failed' : 'loading', view: null };
}
