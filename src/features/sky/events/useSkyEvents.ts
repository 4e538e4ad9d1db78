import { useCallback, useMemo } from 'react';

import { findSkyEvents } from '../../../core/astronomy/events/findSkyEvents';
import { getDisplayTimeMs, type SkyEvent } from '../../../core/astronomy/events/SkyEvent';
import type { LatLon } from '../../../core/geodesy/LatLon';
import type { SlicedWork } from '../../../core/state/SlicedWork';
import { MS_PER_DAY, MS_PER_HOUR } from '../../../core/units/time';
import { useSlicedWork } from '../../../ui/hooks/useSlicedWork';
import type { SkyViewProps } from '../ObserverGate';

const YEAR_MS = 366 * MS_PER_DAY;
/** An eclipse is still in progress for up to this long after its maximum. */
const RETENTION_MS = 3 * MS_PER_HOUR;

/** Returns a search that computes each year once, however often it runs. */
function createEventSearch(
  location: LatLon,
  firstTimeMs: number,
): (yearCount: number) => SlicedWork<SkyEvent[]> {
  const eventsByYear: SkyEvent[][] = [];
  return function* (yearCount) {
    while (eventsByYear.length < yearCount) {
      const startTimeMs = firstTimeMs + eventsByYear.length * YEAR_MS;
      eventsByYear.push(
        yield* findSkyEvents(location, { startTimeMs, endTimeMs: startTimeMs + YEAR_MS }),
      );
    }
    return eventsByYear.flat();
  };
}

/** The Moon passes each planet every month, so only its visible conjunctions are listed. */
function isListed(event: SkyEvent, nowMs: number): boolean {
  const isLunarConjunction = event.kind === 'conjunction' && event.bodyIds[0] === 'moon';
  return (
    getDisplayTimeMs(event) + RETENTION_MS > nowMs &&
    !(isLunarConjunction && event.viewing === null)
  );
}

/** The events of the next `yearCount` years. `events` is null until the first year is complete. */
export function useSkyEvents(
  yearCount: number,
  { observer, nowMs }: SkyViewProps,
): { events: SkyEvent[] | null; isSearching: boolean } {
  const { lat, lon } = observer;
  const firstTimeMs = (Math.floor(nowMs / MS_PER_DAY) - 1) * MS_PER_DAY;
  const searchEvents = useMemo(
    () => createEventSearch({ lat, lon }, firstTimeMs),
    [lat, lon, firstTimeMs],
  );
  const { result, progress } = useSlicedWork(
    useCallback(() => searchEvents(yearCount), [searchEvents, yearCount]),
  );
  return {
    events: result?.filter((event) => isListed(event, nowMs)) ?? null,
    isSearching: progress !== null,
  };
}
