import { type InferType, object, string } from 'yup';

import { abbreviateRegion, findRegionName } from '../../../server/import/geonames/regions';
import { selectArabicNames } from './arabicNames';
import { createTranslatedName } from './createTranslatedName';
import { type GeoNamesCity, readGeoNamesCities } from './readGeoNamesCities';
import { readSourceTable } from './readSourceTable';
import type { Translations } from './readTranslations';
import type { SourcePlace, SourceRegion } from './SourcePlace';

const MINIMUM_POPULATION = 5000;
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

function createRegion(city: GeoNamesCity, translations: Translations): SourceRegion | null {
  const { regionCode: code } = city;
  const defaultName = findRegionName(code);
  if (defaultName === undefined || isDisputed(city)) {
    return null;
  }
  // The catalogue's English names are formal, as in "State of Maine".
  const knownNames = { ...translations.get(code), en: defaultName };
  return {
    code,
    name: createTranslatedName((language) => knownNames[language] ?? defaultName),
    aliases: [defaultName, abbreviateRegion(code.split('.')[1], defaultName)],
  };
}

function convertCity(
  city: GeoNamesCity,
  translations: Translations,
  override: CityOverride | undefined,
): SourcePlace {
  const { ar: arabicCatalogName, ...latinCatalogNames } = translations.get(city.geoNamesId) ?? {};
  const latinNames = [city.name, ...Object.values(latinCatalogNames)];
  const arabicNames = selectArabicNames(arabicCatalogName, city.alternateNames, latinNames);
  const knownNames = { ...latinCatalogNames, ar: arabicNames.displayName };
  const defaultName = override?.en ?? knownNames.en ?? city.name;
  return {
    category: 'city',
    name: createTranslatedName(
      (language) => override?.[language] ?? knownNames[language] ?? defaultName,
    ),
    aliases: [city.name, ...arabicNames.aliases, ...(override?.aliases?.split('|') ?? [])],
    lat: city.lat,
    lon: city.lon,
    altitudeM: null,
    countryKey: isDisputed(city) ? '' : city.countryCode,
    region: createRegion(city, translations),
    importance: city.population + (isCapital(city) ? CAPITAL_IMPORTANCE_BONUS : 0),
  };
}

/** Every capital, place of `MINIMUM_POPULATION` or more, and city of `city-overrides.csv`. */
export function listCities(translations: Translations): SourcePlace[] {
  const overrides = new Map(
    readSourceTable('city-overrides.csv', overrideSchema).map((row) => [row.geoNamesId, row]),
  );
  return readGeoNamesCities()
    .filter(
      (city) =>
        isCapital(city) || city.population >= MINIMUM_POPULATION || overrides.has(city.geoNamesId),
    )
    .map((city) => convertCity(city, translations, overrides.get(city.geoNamesId)));
}
