import { type InferType, object, string } from 'yup';

import { findRegionName } from '../../../server/import/geonames/regions';
import type { TranslatedName } from '../../../src/core/locale/Language';
import { normalizeSearchText } from '../../../src/core/text/normalizeSearchText';
import { createTranslatedName } from './createTranslatedName';
import { type GeoNamesCity, readGeoNamesCities } from './readGeoNamesCities';
import { readSourceTable } from './readSourceTable';
import type { Translations } from './readTranslations';
import type { SourcePlace } from './SourcePlace';

const POPULATION_THRESHOLD = 100_000;
const CAPITAL_FEATURE_CODE = 'PPLC';
const CAPITAL_IMPORTANCE_BONUS = 2_000_000;

/** Western Sahara, the Falkland Islands, South Georgia, Kosovo, Taiwan and Palestine. */
const DISPUTED_COUNTRY_CODES = ['EH', 'FK', 'GS', 'XK', 'TW', 'PS'];
/** Crimea, Sevastopol, Kashmir (four divisions), Transnistria and Bender. */
const DISPUTED_REGION_CODES = [
  'UA.11',
  'UA.20',
  'IN.12',
  'IN.41',
  'PK.06',
  'PK.07',
  'MD.58',
  'MD.62',
];
/** Jerusalem, West Jerusalem and East Jerusalem. */
const DISPUTED_CITY_IDS = ['281184', '7498240', '7303419'];

/** Excludes the letters that only Persian, Urdu and other languages of this script use. */
const ARABIC_NAME = /^[\u0621-\u063a\u0641-\u0652 ]+$/;
const ARABIC_LETTER = /[\u0621-\u064a]/;
/** An Arabic comma and the region or country after it. */
const ARABIC_REGION_SUFFIX = /\u060c.*/;

const overrideSchema = object({
  geoNamesId: string().required(),
  en: string(),
  fr: string(),
  es: string(),
  ar: string(),
  aliases: string(),
});
type CityOverride = InferType<typeof overrideSchema>;

function isCapital(city: GeoNamesCity): boolean {
  return city.featureCode === CAPITAL_FEATURE_CODE;
}

function isDisputed(city: GeoNamesCity): boolean {
  return (
    DISPUTED_COUNTRY_CODES.includes(city.countryCode) ||
    DISPUTED_REGION_CODES.includes(city.regionCode) ||
    DISPUTED_CITY_IDS.includes(city.geoNamesId)
  );
}

function getRegionName(city: GeoNamesCity, translations: Translations): TranslatedName | null {
  const defaultName = findRegionName(city.regionCode);
  if (defaultName === undefined || isDisputed(city)) {
    return null;
  }
  return createTranslatedName(
    (language) => translations.get(city.regionCode)?.[language] ?? defaultName,
  );
}

/**
 * Where the catalogue has no Arabic name, it may hold a Latin one. The untagged `alternateNames` are
 * then used, provided that they agree.
 */
function selectArabicName(
  catalogName: string | undefined,
  alternateNames: readonly string[],
): string | undefined {
  if (catalogName !== undefined && ARABIC_LETTER.test(catalogName)) {
    return catalogName.replace(ARABIC_REGION_SUFFIX, '');
  }
  const spellingCount = new Set(alternateNames.map(normalizeSearchText)).size;
  return spellingCount === 1 ? alternateNames[0] : undefined;
}

function convertCity(
  city: GeoNamesCity,
  translations: Translations,
  override: CityOverride | undefined,
): SourcePlace {
  const arabicNames = city.alternateNames.filter((name) => ARABIC_NAME.test(name));
  const catalogNames = translations.get(city.geoNamesId);
  const knownNames = { ...catalogNames, ar: selectArabicName(catalogNames?.ar, arabicNames) };
  const defaultName = override?.en ?? knownNames.en ?? city.name;
  return {
    id: city.geoNamesId,
    category: 'city',
    name: createTranslatedName(
      (language) => override?.[language] ?? knownNames[language] ?? defaultName,
    ),
    aliases: [city.name, ...arabicNames, ...(override?.aliases?.split('|') ?? [])],
    lat: city.lat,
    lon: city.lon,
    altitudeM: null,
    countryKey: isDisputed(city) ? '' : city.countryCode,
    regionName: getRegionName(city, translations),
    importance: city.population + (isCapital(city) ? CAPITAL_IMPORTANCE_BONUS : 0),
  };
}

/** Every capital, city above `POPULATION_THRESHOLD` and city of `city-overrides.csv`. */
export function listCities(translations: Translations): SourcePlace[] {
  const overrides = new Map(
    readSourceTable('city-overrides.csv', overrideSchema).map((row) => [row.geoNamesId, row]),
  );
  return readGeoNamesCities()
    .filter(
      (city) =>
        isCapital(city) || city.population > POPULATION_THRESHOLD || overrides.has(city.geoNamesId),
    )
    .map((city) => convertCity(city, translations, overrides.get(city.geoNamesId)));
}
