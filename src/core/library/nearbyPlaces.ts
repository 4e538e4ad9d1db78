import { computeDistanceM } from '../geodesy/distance';
import type { LatLon } from '../geodesy/LatLon';
import type { Language } from '../locale/Language';
import { LIBRARY_CATEGORIES, type LibraryCategory, type LibraryPlace } from './LibraryPlace';
import { createCategoryMask, translateRow } from './libraryRows';
import { computeDistanceCost, selectRows } from './selectRows';

interface NearestLibraryPlace {
  readonly place: LibraryPlace;
  readonly distanceM: number;
}

interface MajorPlaceQuery {
  readonly center: LatLon;
  readonly radiusM: number;
  readonly categories: readonly LibraryCategory[];
  readonly language: Language;
  readonly limit: number;
}

/** The nearest place of any category, at any distance. */
export function findNearestLibraryPlace(position: LatLon, language: Language): NearestLibraryPlace {
  const [rowIndex] = selectRows({
    mask: createCategoryMask(LIBRARY_CATEGORIES),
    origin: position,
    computeCost: computeDistanceCost,
    limit: 1,
  });
  const place = translateRow(rowIndex, language);
  return { place, distanceM: computeDistanceM(position, place) };
}

/** The places of `categories` within the spherical distance `radiusM`, nearest first. */
export function listLibraryPlacesNear(
  position: LatLon,
  radiusM: number,
  categories: readonly LibraryCategory[],
  language: Language,
): LibraryPlace[] {
  return selectRows({
    mask: createCategoryMask(categories),
    origin: position,
    computeCost: (distanceM) => (distanceM <= radiusM ? distanceM : Infinity),
    limit: Infinity,
  }).map((rowIndex) => translateRow(rowIndex, language));
}

/** The most important places within the spherical distance `radiusM`, in that order. */
export function listMajorLibraryPlaces({
  center,
  radiusM,
  categories,
  language,
  limit,
}: MajorPlaceQuery): LibraryPlace[] {
  return selectRows({
    mask: createCategoryMask(categories),
    origin: center,
    computeCost: (distanceM, importance) => (distanceM <= radiusM ? -importance : Infinity),
    limit,
  }).map((rowIndex) => translateRow(rowIndex, language));
}
