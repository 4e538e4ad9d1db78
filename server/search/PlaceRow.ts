import type { LatLon } from '../../src/core/geodesy/LatLon';
import type { Language } from '../../src/core/locale/Language';

/** A row of the `places` table, as `PLACE_COLUMNS` selects it. */
export interface PlaceRow extends LatLon {
  readonly importance: number;
  readonly primaryNameCount: number;
  readonly extentM: number;
  readonly countryCode: string | null;
  readonly isCountryInLabel: boolean;
  readonly labelAreas: readonly string[];
  /** Normalized words, separated by spaces. */
  readonly areaWords: string;
  readonly names: readonly string[];
  readonly searchNames: readonly string[];
  readonly localizedNames: Partial<Record<Language, string>> | null;
}

// Queries convert the row to one JSON value, which the driver parses faster than separate columns.
export const PLACE_COLUMNS = `
  lat, lon, importance,
  primary_name_count AS "primaryNameCount",
  extent_m AS "extentM",
  country_code AS "countryCode",
  is_country_in_label AS "isCountryInLabel",
  label_areas AS "labelAreas",
  area_words AS "areaWords",
  names,
  search_names AS "searchNames",
  localized_names AS "localizedNames"`;
