import type { LatLon } from '../../src/core/geodesy/LatLon';
import { listLibraryPlacesNear, listMajorLibraryPlaces } from '../../src/core/library/nearbyPlaces';
import { type Language, LANGUAGES } from '../../src/core/locale/Language';
import { listCuratedPlaces } from '../../tools/generate/library/listCuratedPlaces';
import { listCountryNames } from '../text/countries';
import { computeImportance } from './importance';
import { EXTENTS_M, parseCountryCode, type Place } from './Place';

// Design values: a query can qualify a landmark by one of the largest cities around it.
const CITY_RADIUS_M = 25_000;
const CITY_COUNT = 3;
const REGION_RADIUS_M = 150_000;

/** A remote landmark has only the region of the nearest town. */
function listCityAndRegionNames(center: LatLon, language: Language): string[] {
  const cities = listMajorLibraryPlaces({
    center,
    radiusM: CITY_RADIUS_M,
    categories: ['city'],
    language,
    limit: CITY_COUNT,
  });
  if (cities.length > 0) {
    return cities.flatMap(({ name, regionName }) => [name, regionName ?? '']);
  }
  const nearestTown = listLibraryPlacesNear(center, REGION_RADIUS_M, ['city'], language).at(0);
  return [nearestTown?.regionName ?? ''];
}

/** The landmarks, mountains and holy sites of the app's library. */
export function listLandmarks(): Place[] {
  return listCuratedPlaces().map(({ lat, lon, name, aliases, importance, countryKey }) => {
    // A place on a border has two countries, so its label names neither.
    const borderCountryCodes = countryKey.includes(' ') ? countryKey.split(' ') : [];
    return {
      lat,
      lon,
      primaryNames: [name.en, name.en.replace(/^Mount /, '')],
      alternateNames: aliases,
      localizedNames: name,
      importance: computeImportance(importance),
      extentM: EXTENTS_M.feature,
      isAddress: false,
      labelAreas: [],
      qualifiers: [
        ...LANGUAGES.flatMap((language) => listCityAndRegionNames({ lat, lon }, language)),
        ...borderCountryCodes.flatMap(listCountryNames),
      ],
      countryCode: parseCountryCode(countryKey),
      isCountryInLabel: true,
    };
  });
}
