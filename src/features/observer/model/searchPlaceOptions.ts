import { formatCoordinates } from '../../../core/coordinates/formatCoordinates';
import type { LatLon } from '../../../core/geodesy/LatLon';
import type { LibraryPlace } from '../../../core/library/LibraryPlace';
import { searchLibrary } from '../../../core/library/searchLibrary';
import type { Localization } from '../../../i18n/Localization';
import type { SkyPlace } from '../../../store/storedPositions';
import {
  type LocationTextError,
  resolveLocationText,
} from '../../targets/model/resolveLocationText';

const RESULT_LIMIT = 6;
const SUGGESTION_POOL_SIZE = 30;

interface PlaceOption {
  readonly id: string;
  readonly title: string;
  readonly subtitle?: string;
  readonly place: Omit<SkyPlace, 'unixTimeMs'>;
}

interface PlaceSearchResult {
  readonly options: readonly PlaceOption[];
  /** Present when the query has the form of coordinates and is invalid. */
  readonly coordinateError?: LocationTextError;
}

function createLibraryOption({
  id,
  name,
  lat,
  lon,
  regionName,
  countryName,
}: LibraryPlace): PlaceOption {
  const subtitle = [regionName, countryName].filter(Boolean).join(' · ') || undefined;
  return { id, title: name, subtitle, place: { lat, lon, name } };
}

function createCoordinateOption({ lat, lon }: LatLon, { t, formatter }: Localization): PlaceOption {
  const text = formatCoordinates({ lat, lon }, 'decimal');
  return {
    id: text,
    title: formatter.isolateText(text),
    subtitle: t('skyObjects.observer.useCoordinates'),
    place: { lat, lon, name: null },
  };
}

/** The city in the name of `timeZone`, then the largest city of each of a few countries. */
export function listSuggestedPlaces(
  timeZone: string,
  { language }: Localization,
): PlaceSearchResult {
  const searchCities = (query: string, limit: number): readonly LibraryPlace[] =>
    searchLibrary({ query, category: 'city', language, origin: null, limit }).places;
  const zoneCityName = timeZone.slice(timeZone.lastIndexOf('/') + 1);
  const cities = [...searchCities(zoneCityName, 1), ...searchCities('', SUGGESTION_POOL_SIZE)];
  const firstCities = cities.filter(
    (city) => city === cities.find(({ countryName }) => countryName === city.countryName),
  );
  return { options: firstCities.slice(0, RESULT_LIMIT).map(createLibraryOption) };
}

/** Reads `query` as coordinates in any supported notation, or else as the name of a library place. */
export function searchPlaceOptions(query: string, localization: Localization): PlaceSearchResult {
  const { language } = localization;
  const result = resolveLocationText(query, null, language);
  if ('location' in result) {
    return { options: [createCoordinateOption(result.location, localization)] };
  }
  if (result.candidates?.length) {
    return {
      options: result.candidates.map((position) => createCoordinateOption(position, localization)),
    };
  }
  const { places } = searchLibrary({
    query,
    language,
    origin: null,
    limit: RESULT_LIMIT,
  });
  const isName = result.error === 'no_location' || result.error === 'needs_geocoding';
  return { options: places.map(createLibraryOption), coordinateError: isName ? undefined : result };
}
