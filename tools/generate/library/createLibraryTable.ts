import { LIBRARY_CATEGORIES } from '../../../src/core/library/LibraryPlace';
import { createSearchKey, type LibraryTable } from '../../../src/core/library/LibraryTable';
import type { Language, TranslatedName } from '../../../src/core/locale/Language';
import { normalizeSearchText } from '../../../src/core/text/normalizeSearchText';
import { createTranslatedName } from './createTranslatedName';
import { listSearchNames } from './listSearchNames';
import type { SourcePlace } from './SourcePlace';

/** CLDR's long names for these codes state a political status, as in "Hong Kong SAR China". */
const SHORT_NAME_COUNTRY_CODES = ['HK', 'MO'];

function getCountryName(countryCode: string, language: Language): string {
  const style = SHORT_NAME_COUNTRY_CODES.includes(countryCode) ? 'short' : 'long';
  const displayNames = new Intl.DisplayNames(language, { type: 'region', style, fallback: 'none' });
  const countryName = displayNames.of(countryCode);
  if (countryName === undefined) {
    throw new Error(`countryCode must be an ISO 3166-1 code, received ${countryCode}`);
  }
  return countryName;
}

function translateCountryKey(countryKey: string): TranslatedName {
  const countryCodes = countryKey.split(' ');
  return createTranslatedName((language) =>
    countryCodes.map((countryCode) => getCountryName(countryCode, language)).join(' / '),
  );
}

/** The places that share their English name, category and country with another place. */
function listHomonyms(places: readonly SourcePlace[]): SourcePlace[] {
  const keys = places.map(({ name, category, countryKey }) =>
    [normalizeSearchText(name.en), category, countryKey].join('|'),
  );
  return places.filter((_, index) => keys.indexOf(keys[index]) !== keys.lastIndexOf(keys[index]));
}

function listTranslations(places: readonly SourcePlace[], language: Language): string[] {
  return places.map(({ name }) => (name[language] === name.en ? '' : name[language]));
}

export function createLibraryTable(sourcePlaces: readonly SourcePlace[]): LibraryTable {
  const places = [...sourcePlaces].sort((first, second) => second.importance - first.importance);
  const countryKeys = places.map((place) => place.countryKey);
  const distinctCountryKeys = [...new Set(countryKeys)].filter((key) => key !== '').sort();
  return {
    ids: places.map((place) => place.id),
    categoryIndexes: places.map((place) => LIBRARY_CATEGORIES.indexOf(place.category)),
    latitudesDeg: places.map((place) => place.lat),
    longitudesDeg: places.map((place) => place.lon),
    searchKeys: places.map(({ name, aliases }) =>
      createSearchKey(listSearchNames([...Object.values(name), ...aliases])),
    ),
    names: {
      en: places.map((place) => place.name.en),
      ar: listTranslations(places, 'ar'),
      fr: listTranslations(places, 'fr'),
      es: listTranslations(places, 'es'),
    },
    countryKeys,
    countryNamesByKey: Object.fromEntries(
      distinctCountryKeys.map((key) => [key, translateCountryKey(key)]),
    ),
    regionNamesById: Object.fromEntries(
      listHomonyms(places).flatMap(({ id, regionName }) => (regionName ? [[id, regionName]] : [])),
    ),
    altitudesMById: Object.fromEntries(
      places.flatMap(({ id, altitudeM }) => (altitudeM === null ? [] : [[id, altitudeM]])),
    ),
  };
}
