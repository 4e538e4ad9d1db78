import type { LatLon } from '../geodesy/LatLon';

export const LIBRARY_CATEGORIES = ['landmark', 'city', 'mountain', 'holySite'] as const;
export type LibraryCategory = (typeof LIBRARY_CATEGORIES)[number];

/** A built-in place, with its names in one language. */
export interface LibraryPlace extends LatLon {
  /** Changes when the library is regenerated, so it must not be stored. */
  readonly id: string;
  readonly name: string;
  readonly category: LibraryCategory;
  /** Height of a summit above mean sea level. Null for other places. */
  readonly altitudeM: number | null;
  /** Of the region, or else the country, in `LibraryTable.areas`. */
  readonly areaIndex: number;
  /** Null in a disputed territory. A place on a border has both countries. */
  readonly countryName: string | null;
  /** State or province. Null unless the place is a city with another name than its region. */
  readonly regionName: string | null;
}
