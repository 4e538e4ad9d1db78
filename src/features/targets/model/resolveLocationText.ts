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
import type { LibraryPlace } from '../../../core/library/LibraryPlace';
import { findCitiesByName, isPlaceInArea } from '../../../core/library/namedPlaces';
import { findNearestLibraryPlace } from '../../../core/library/nearbyPlaces';
import type { Language } from '../../../core/locale/Language';
import { normalizeSearchText } from '../../../core/text/normalizeSearchText';

const MAXIMUM_CANDIDATE_COUNT = 5;
const ADDRESS_SEPARATOR = /[,،\n]| - /;

export interface ResolvedLocation extends ParsedLocation {
  /** The library city that completed a short Plus Code. */
  readonly locality?: LibraryPlace;
  /** The reference position completed a short Plus Code. */
  readonly isCompletedByReference?: boolean;
}

export interface LocationTextError extends Omit<
  LocationParseError,
  'error' | 'candidates' | 'suggestion'
> {
  readonly error: LocationErrorCode | 'too_long';
  /** Positions that the user can choose from. */
  readonly candidates?: readonly ResolvedLocation[];
}

export type LocationTextResult = { readonly location: ResolvedLocation } | LocationTextError;

/** The results for ordinary text, which has no coordinates. */
const PLAIN_TEXT_ERRORS: readonly LocationTextError['error'][] = [
  'no_location',
  'incomplete',
  'needs_geocoding',
];

export function isPlainText({ error }: LocationTextError): boolean {
  return PLAIN_TEXT_ERRORS.includes(error);
}

function decodeShortPlusCode(shortPlusCode: string, reference: LatLon): ParsedLocation[] {
  const result = parseLocation(shortPlusCode, reference);
  return 'location' in result ? [result.location] : (result.candidates ?? []);
}

/**
 * A short code repeats every degree, so a namesake of the locality gives a wrong position, and the
 * library lacks the villages. A matching city is therefore certain only if the user's position
 * gives the same result, or if it is the only one in a named area that the user is not in.
 */
function resolveShortPlusCode(
  error: LocationParseError,
  reference: LatLon | null,
  language: Language,
): LocationTextResult {
  const { query = '', shortPlusCode = '' } = error;
  const decodeNearCity = (city: LibraryPlace): ResolvedLocation[] =>
    decodeShortPlusCode(shortPlusCode, city).map((location) => ({ ...location, locality: city }));
  const findCities = (name: string): LibraryPlace[] => findCitiesByName(name, language);
  const [cityName = '', ...areaNames] = query
    .split(ADDRESS_SEPARATOR)
    .map((part) => normalizeSearchText(part.replace(/\d+/g, '')))
    .filter((name) => name !== '');
  const isInAreas = (place: LibraryPlace): boolean =>
    areaNames.every((areaName) => isPlaceInArea(place, areaName));
  const matchingCities = findCities(cityName).filter(isInAreas);
  const matches = matchingCities.flatMap(decodeNearCity);
  const nearbyLocations =
    reference !== null &&
    (matches.length === 0 || isInAreas(findNearestLibraryPlace(reference, language).place))
      ? decodeShortPlusCode(shortPlusCode, reference)
      : [];
  const isNearby = (location: LatLon): boolean =>
    nearbyLocations.some(({ lat, lon }) => lat === location.lat && lon === location.lon);
  const isInOtherArea = areaNames.length > 0 && nearbyLocations.length === 0;
  const certainMatch = matches.length === 1 && isInOtherArea ? matches[0] : matches.find(isNearby);
  if (certainMatch !== undefined && nearbyLocations.length <= 1) {
    return { location: certainMatch };
  }

  const cities =
    matchingCities.length > 0 ? matchingCities : [cityName, ...areaNames].flatMap(findCities);
  const distinctCities = new Map(cities.map((city) => [city.id, city])).values();
  const cityCandidates = [...distinctCities]
    .slice(0, MAXIMUM_CANDIDATE_COUNT)
    .flatMap(decodeNearCity);
  return {
    ...error,
    candidates: [
      ...nearbyLocations.map((location) => ({ ...location, isCompletedByReference: true })),
      ...cityCandidates.filter((candidate) => !isNearby(candidate)),
    ],
  };
}

function needsReference(text: string): boolean {
  const result = parseLocation(text);
  return 'error' in result && result.error === 'needs_reference';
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
  if ('location' in result) {
    return needsReference(text)
      ? { location: { ...result.location, isCompletedByReference: true } }
      : result;
  }
  const { suggestion, ...error } = result;
  if (error.error === 'needs_geocoding' && error.shortPlusCode !== undefined) {
    return resolveShortPlusCode(error, reference, language);
  }
  return suggestion === undefined ? error : { ...error, candidates: [suggestion] };
}
