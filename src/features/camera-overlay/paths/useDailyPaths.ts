import { useMemo, useState } from 'react';

import { computeDayInterval, computeEpochDay } from '../../../core/astronomy/civilTime';
import { computeDailyPath, type DailyPath, PATH_BODY_IDS } from '../../../core/terrain/DailyPath';
import { MS_PER_MINUTE } from '../../../core/units/time';
import { useUnixTimeMs } from '../../../ui/hooks/clockHooks';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useObservable } from '../../../ui/hooks/useObservable';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import type { TerrainView } from '../../map/model/TerrainViewLoader';
import type { Observer } from '../../observer/model/Observer';
import type { OverlayLayer } from '../items/overlayItems';
import { listPathLabels, type PathLabel, type PathTimeFormat } from './pathLabels';

export interface DailyPaths {
  /** Not empty. */
  readonly paths: readonly DailyPath[];
  readonly labels: readonly PathLabel[];
  readonly observer: Observer;
  readonly timeFormat: PathTimeFormat;
  readonly epochDay: number;
  readonly selectDay: (epochDay: number) => void;
}

/** The paths on the chosen date, which starts as today. Null while both are hidden. */
export function useDailyPaths(
  view: TerrainView | null,
  isPositionExact: boolean,
  hiddenLayers: readonly OverlayLayer[],
): DailyPaths | null {
  const { services, store } = useRuntime();
  const localization = useLocalization();
  const timeZone = services.deviceLocale.getTimeZone();
  const todayEpochDay = computeEpochDay(useUnixTimeMs(MS_PER_MINUTE), timeZone);
  const [chosenEpochDay, selectDay] = useState<number | null>(null);
  const epochDay = chosenEpochDay ?? todayEpochDay;
  const coarsePosition = useObservable(store.lastKnownPosition);
  const location = view?.viewpoint.position ?? coarsePosition;
  const horizon = view?.horizon ?? null;

  return useMemo(() => {
    const bodyIds = PATH_BODY_IDS.filter((bodyId) => !hiddenLayers.includes(bodyId));
    if (location === null || bodyIds.length === 0) {
      return null;
    }
    const day = computeDayInterval(epochDay, timeZone);
    const paths = bodyIds.map((bodyId) => computeDailyPath(bodyId, location, day, horizon));
    const timeFormat = { localization, timeZone, isPositionExact };
    return {
      paths,
      labels: paths.flatMap((path) => listPathLabels(path, timeFormat)),
      observer: { source: 'current', lat: location.lat, lon: location.lon, name: null, timeZone },
      timeFormat,
      epochDay,
      selectDay,
    };
  }, [epochDay, hiddenLayers, horizon, isPositionExact, localization, location, timeZone]);
}
