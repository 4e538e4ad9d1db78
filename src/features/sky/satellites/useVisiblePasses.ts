import { useCallback } from 'react';

import { selectUsableSatellites } from '../../../core/astronomy/satellites/elementAge';
import {
  findVisiblePasses,
  type SatellitePass,
} from '../../../core/astronomy/satellites/PassPredictor';
import type { Satellite } from '../../../core/astronomy/satellites/Satellite';
import { MS_PER_DAY, MS_PER_HOUR } from '../../../core/units/time';
import { useTask } from '../../../ui/hooks/useTask';
import type { SkyViewProps } from '../ObserverGate';

/** Keeps one search to a few seconds after the import of a whole catalogue. */
export const MAXIMUM_SEARCHED_SATELLITE_COUNT = 500;

interface PassSearch {
  /** The passes that have not ended. Null until the first search completes. */
  readonly passes: SatellitePass[] | null;
  readonly progress: number | null;
}

/** Searches the next `dayCount` days, and again each hour. */
export function useVisiblePasses(
  satellites: readonly Satellite[],
  dayCount: number,
  { observer, nowMs }: SkyViewProps,
): PassSearch {
  const { lat, lon } = observer;
  // An earlier start keeps the beginning of a pass that is in progress.
  const startTimeMs = (Math.floor(nowMs / MS_PER_HOUR) - 1) * MS_PER_HOUR;
  const durationMs = dayCount * MS_PER_DAY;
  const task = useCallback(
    () =>
      findVisiblePasses(
        selectUsableSatellites(satellites, startTimeMs).slice(0, MAXIMUM_SEARCHED_SATELLITE_COUNT),
        { lat, lon },
        { startTimeMs, endTimeMs: startTimeMs + durationMs + 2 * MS_PER_HOUR },
      ),
    [satellites, lat, lon, startTimeMs, durationMs],
  );
  const { result, progress } = useTask(task);
  const passes = result?.filter(
    ({ start, end }) => end.timeMs > nowMs && start.timeMs < nowMs + durationMs,
  );
  return { passes: passes ?? null, progress };
}
