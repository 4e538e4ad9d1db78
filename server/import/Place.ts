import type { LatLon } from '../../src/core/geodesy/LatLon';
import type { Language } from '../../src/core/locale/Language';

/** Sources put the centre of one town kilometres apart, but two shops of a chain can be close. */
export const EXTENTS_M = { locality: 3000, street: 3000, feature: 150 };

/** A place as an importer reads it, before normalization. */
export interface Place extends LatLon {
  /** The first is the default name in labels. */
  readonly primaryNames: readonly string[];
  readonly alternateNames: readonly string[];
  readonly localizedNames: Partial<Record<Language, string>>;
  /** In [0, 1]; see `importance.ts`. */
  readonly importance: number;
  /** Two places of one name are duplicates when each is within the other's extent. */
  readonly extentM: number;
  /** An address is found only by a query with a number. */
  readonly isAddress: boolean;
  /** The enclosing areas that the label shows, smallest first. */
  readonly labelAreas: readonly string[];
  /** Other texts that can qualify the name in a query, such as a county or a postcode. */
  readonly qualifiers: readonly string[];
  /** ISO 3166-1 alpha-2, in upper case. */
  readonly countryCode: string | null;
  readonly isCountryInLabel: boolean;
}

type PlaceBatch = Iterable<Place> | AsyncIterable<Place>;

/** The source may use the database connection between batches, not within one. */
export type PlaceSource = Iterable<PlaceBatch> | AsyncIterable<PlaceBatch>;

/** Returns null unless `text` has the form of an ISO 3166-1 alpha-2 code. */
export function parseCountryCode(text = ''): string | null {
  return /^[a-z]{2}$/i.test(text) ? text.toUpperCase() : null;
}
