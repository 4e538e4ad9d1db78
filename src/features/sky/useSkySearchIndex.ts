import { useCallback, useMemo } from 'react';

import type { Satellite } from '../../core/astronomy/satellites/Satellite';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useTask } from '../../ui/hooks/useTask';
import {
  addSatellitesToIndex,
  createSkySearchIndex,
  type SkySearchIndex,
} from './model/searchSkyObjects';

/** Covers a download. The thousands that a file can add are indexed between frames. */
const INITIAL_SATELLITE_COUNT = 250;

export function useSkySearchIndex(satellites: readonly Satellite[] | null): SkySearchIndex {
  const localization = useLocalization();
  const initialIndex = useMemo(
    () => createSkySearchIndex(satellites?.slice(0, INITIAL_SATELLITE_COUNT) ?? [], localization),
    [satellites, localization],
  );
  const task = useCallback(
    () =>
      addSatellitesToIndex(
        initialIndex,
        satellites?.slice(INITIAL_SATELLITE_COUNT) ?? [],
        localization,
      ),
    [initialIndex, satellites, localization],
  );
  return useTask(task).result ?? initialIndex;
}
