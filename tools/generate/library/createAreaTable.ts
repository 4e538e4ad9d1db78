import { listCountryNames } from '../../../server/text/countries';
import { type AreaTable, encodeName } from '../../../src/core/library/LibraryTable';
import type { Language, TranslatedName } from '../../../src/core/locale/Language';
import { createTermIndex } from './createTermIndex';
import { createTranslatedName } from './createTranslatedName';
import type { SourcePlace } from './SourcePlace';

/** CLDR's long names for these codes state a political status, as in "Hong Kong SAR China". */
const SHORT_NAME_COUNTRY_CODES = ['HK', 'MO'];

interface Area {
  readonly name: TranslatedName;
  readonly aliases: readonly string[];
  readonly countryKey: string;
}

function getCountryName(countryCode: string, language: Language): string {
  const style = SHORT_NAME_COUNTRY_CODES.includes(countryCode) ? 'short' : 'long';
  const displayNames = new Intl.DisplayNames(language, { type: 'region', style, fallback: 'none' });
  const countryName = displayNames.of(countryCode);
  if (countryName === undefined) {
    throw new Error(`countryCode must be an ISO 3166-1 code, received ${countryCode}`);
  }
  return countryName;
}

function createCountry(countryKey: string): Area {
  const countryCodes = countryKey.split(' ').filter(Boolean);
  const name = createTranslatedName((language) =>
    countryCodes.map((countryCode) => getCountryName(countryCode, language)).join(' / '),
  );
  return { name, aliases: countryCodes.flatMap(listCountryNames), countryKey };
}

/** Also returns the index of each place's smallest area. */
export function createAreaTable(places: readonly SourcePlace[]): {
  readonly areas: AreaTable;
  readonly areaIndexes: number[];
} {
  const countryKeys = new Set(['', ...places.map(({ countryKey }) => countryKey)]);
  const areasByKey = new Map(Array.from(countryKeys, (key) => [key, createCountry(key)]));
  for (const { region, countryKey } of places) {
    if (region !== null) {
      areasByKey.set(region.code, { ...region, countryKey });
    }
  }
  const keys = [...areasByKey.keys()];
  const areas = [...areasByKey.values()];
  return {
    areaIndexes: places.map(({ region, countryKey }) => keys.indexOf(region?.code ?? countryKey)),
    areas: {
      names: areas.map(({ name }) => encodeName(name)),
      countryIndexes: areas.map(({ countryKey }) => keys.indexOf(countryKey)),
      terms: createTermIndex(
        areas.map(({ name, aliases }) => [...Object.values(name), ...aliases]),
      ),
    },
  };
}
