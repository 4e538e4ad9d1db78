import { computeSphericalDistanceM } from '../geodesy/distance';
import { METRES_PER_DEGREE } from '../geodesy/earthModel';
import type { LatLon } from '../geodesy/LatLon';
import { selectNearest } from '../geodesy/selectNearest';
import type { Language } from '../locale/Language';
import { getLibraryEntries, translateEntry } from './libraryEntries';
import type { LibraryCategory, LibraryPlace } from './LibraryPlace';

interface NearestLibraryPlace {
  readonly place: LibraryPlace;
  readonly distanceM: number;
}

/** The nearest place of any category, at any distance. */
export function findNearestLibraryPlace(position: LatLon, language: Language): NearestLibraryPlace {
  const [{ item, distanceM }] = selectNearest(position, getLibraryEntries(), 1);
  return { place: translateEntry(item, language), distanceM };
}

/** The places of `categories` within the spherical distance `radiusM`, nearest first. */
export function listLibraryPlacesNear(
  position: LatLon,
  radiusM: number,
  categories: readonly LibraryCategory[],
  language: Language,
): LibraryPlace[] {
  const radiusDeg = radiusM / METRES_PER_DEGREE;
  const entries = getLibraryEntries().filter(
    (entry) =>
      Math.abs(entry.lat - position.lat) <= radiusDeg &&
      categories.includes(entry.category) &&
      computeSphericalDistanceM(position, entry) <= radiusM,
  );
  return selectNearest(position, entries, entries.length).map(({ item }) =>
    translateEntry(item, language),
  );
}
