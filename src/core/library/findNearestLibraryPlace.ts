import type { LatLon } from '../geodesy/LatLon';
import { selectNearest } from '../geodesy/selectNearest';
import type { Language } from '../locale/Language';
import { getLibraryEntries, translateEntry } from './libraryEntries';
import type { LibraryPlace } from './LibraryPlace';

export interface NearestLibraryPlace {
  readonly place: LibraryPlace;
  readonly distanceM: number;
}

/** The nearest place of any category, at any distance. */
export function findNearestLibraryPlace(position: LatLon, language: Language): NearestLibraryPlace {
  const [{ item, distanceM }] = selectNearest(position, getLibraryEntries(), 1);
  return { place: translateEntry(item, language), distanceM };
}
