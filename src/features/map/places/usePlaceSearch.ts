import { useCallback } from 'react';

import type { LatLon } from '../../../core/geodesy/LatLon';
import {
  type MapPlace,
  PLACE_CATEGORIES,
  type PlaceCategory,
} from '../../../core/map/places/MapPlace';
import { computeBoundsCenter } from '../../../core/map/viewport';
import { normalizeSearchText } from '../../../core/text/normalizeSearchText';
import { useObservable } from '../../../ui/hooks/useObservable';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { useTask } from '../../../ui/hooks/useTask';
import { useMapModel } from '../useMapModel';

interface PlaceSearch {
  readonly text: string;
  readonly category?: PlaceCategory | null;
  /** Keep its identity stable. With null, results are ordered from the first downloaded area. */
  readonly origin: LatLon | null;
  readonly limit: number;
}

/** Searches the downloaded areas, nearest first. Null until the first search has finished. */
export function usePlaceSearch({ text, category, origin, limit }: PlaceSearch): MapPlace[] | null {
  const { places } = useMapModel();
  const offlineMaps = useObservable(useRuntime().store.offlineMaps);
  const task = useCallback(async () => {
    const firstArea = offlineMaps.find(({ area }) => area);
    if (firstArea === undefined || (normalizeSearchText(text) === '' && !category)) {
      return [];
    }
    const kinds = category ? PLACE_CATEGORIES[category] : null;
    return places.searchPlaces({
      text,
      kinds,
      origin: origin ?? computeBoundsCenter(firstArea),
      limit,
    });
  }, [category, limit, offlineMaps, origin, places, text]);
  return useTask(task).result;
}
