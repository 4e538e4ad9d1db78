import type {
  LocationErrorCode,
  LocationParseError,
  ParsedLocation,
} from '../../../core/coordinates/LocationParseResult';
import {
  MAXIMUM_LOCATION_TEXT_LENGTH,
  parseLocation,
} from '../../../core/coordinates/parseLocation';
import type { LatLon } from '../../../core/geodesy/LatLon';
import {
  getLibraryEntries,
  type LibraryEntry,
  translateEntry,
} from '../../../core/library/libraryEntries';
import type { LibraryPlace } from '../../../core/library/LibraryPlace';
import { createExactPattern } from '../../../core/library/LibraryTable';
import { type Language, LANGUAGES } from '../../../core/locale/Language';
import { normalizeSearchText } from '../../../core/text/normalizeSearchText';

const MAXIMUM_CANDIDATE_COUNT = 5;
const ADDRESS_SEPARATOR = /[,،\n]| - /;

export interface ResolvedLocation extends ParsedLocation {
  /** The library city that completed a short Plus Code. */
  readonly locality?: LibraryPlace;
}

export interface LocationTextError extends Omit<LocationParseError, 'error' | 'candidates'> {
  readonly error: LocationErrorCode | 'too_long';
  /** Positions that the user can choose from. */
  readonly candidates?: readonly ResolvedLocation[];
}

export type LocationTextResult = { readonly location: ResolvedLocation } | LocationTextError;

function findCities(normalizedName: string): LibraryEntry[] {
  const pattern = createExactPattern(normalizedName);
  return getLibraryEntries().filter(
    ({ category, searchKey }) => category === 'city' && searchKey.includes(pattern),
  );
}

function isInArea(city: LibraryEntry, normalizedAreaName: string): boolean {
  return LANGUAGES.map((language) => translateEntry(city, language))
    .flatMap(({ countryName, regionName }) => [countryName, regionName])
    .some((name) => name !== null && normalizeSearchText(name) === normalizedAreaName);
}

/**
 * A short code repeats every degree, so a namesake of the locality gives a wrong position. The
 * result is therefore a location only when one city agrees with every part of the address.
 */
function resolveShortPlusCode(error: LocationParseError, language: Language): LocationTextResult {
  const { query = '', shortPlusCode = '' } = error;
  const decodeNear = (city: LibraryEntry): ResolvedLocation[] => {
    const result = parseLocation(shortPlusCode, city);
    return 'location' in result
      ? [{ ...result.location, locality: translateEntry(city, language) }]
      : [];
  };
  const [cityName = '', ...areaNames] = query
    .split(ADDRESS_SEPARATOR)
    .map((part) => normalizeSearchText(part.replace(/\d+/g, '')))
    .filter((name) => name !== '');
  const matches = findCities(cityName)
    .filter((city) => areaNames.every((areaName) => isInArea(city, areaName)))
    .flatMap(decodeNear);
  if (matches.length === 1) {
    return { location: matches[0] };
  }
  const cities = new Set([cityName, ...areaNames].flatMap(findCities));
  return {
    ...error,
    candidates: [...cities].slice(0, MAXIMUM_CANDIDATE_COUNT).flatMap(decodeNear),
  };
}

/** `parseLocation`, with the library as the source of localities. `reference` is the user's position. */
export function resolveLocationText(
  text: string,
  reference: LatLon | null,
  language: Language,
): LocationTextResult {
  if (text.length > MAXIMUM_LOCATION_TEXT_LENGTH) {
    return { error: 'too_long' };
  }
  const result = parseLocation(text, reference ?? undefined);
  const hasLocality =
    'error' in result && result.error === 'needs_geocoding' && result.shortPlusCode !== undefined;
  return hasLocality ? resolveShortPlusCode(result, language) : result;
}
