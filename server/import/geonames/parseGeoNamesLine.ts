import { CAPITAL_POPULATION_FACTOR, computeImportance } from '../importance';
import { EXTENTS_M, parseCountryCode, type Place } from '../Place';
import { abbreviateRegion, findRegionName } from './regions';

const COLUMN_COUNT = 19;
export const COLUMN_INDEXES = {
  name: 1,
  asciiName: 2,
  alternateNames: 3,
  latitude: 4,
  longitude: 5,
  featureClass: 6,
  featureCode: 7,
  countryCode: 8,
  admin1Code: 10,
  admin2Code: 11,
  population: 14,
} as const;

const FEATURE_CLASSES = { region: 'A', building: 'S' };
const CAPITAL_FEATURE_CODE = 'PPLC';

/** Ranks a region below the city that it is named after. */
const REGION_POPULATION_FACTOR = 0.01;
/** GeoNames writes automatic romanizations, such as "lndn", in lower case. No query uses them. */
const AUTOMATIC_ROMANIZATION = /^[^A-Z\u0080-\uffff]*$/;

type ColumnName = keyof typeof COLUMN_INDEXES;

/** A dump has no quoting, but a spreadsheet adds it to cells with a comma or a quotation mark. */
function unquoteCell(cell: string): string {
  return /^"([^"]|"")*"$/.test(cell) ? cell.slice(1, -1).replaceAll('""', '"') : cell;
}

function getCell(cells: readonly string[], column: ColumnName): string {
  return unquoteCell(cells[COLUMN_INDEXES[column]].trim());
}

function parseAngleDeg(cells: readonly string[], column: ColumnName, maximum: number): number {
  const text = getCell(cells, column);
  if (!/^[-+]?[\d.]+(e[-+]?\d+)?$/i.test(text) || !(Math.abs(Number(text)) <= maximum)) {
    throw new Error(`${column} must be a number in [-${maximum}, ${maximum}], received "${text}"`);
  }
  return Number(text);
}

/** Many names in Arabic script end with an Arabic comma and a region, which is removed. */
function parseAlternateNames(cell: string): string[] {
  const names = cell.split(',').filter((name) => !AUTOMATIC_ROMANIZATION.test(name));
  return names.map((name) => name.split('،')[0]);
}

function parseImportance(cells: readonly string[]): number {
  const populationText = getCell(cells, 'population') || '0';
  if (!/^-?\d+$/.test(populationText)) {
    throw new Error(
      `population must be an integer without separators, received "${populationText}"`,
    );
  }
  const population = Number(populationText);
  if (getCell(cells, 'featureCode') === CAPITAL_FEATURE_CODE) {
    return computeImportance(population * CAPITAL_POPULATION_FACTOR);
  }
  const isRegion = getCell(cells, 'featureClass') === FEATURE_CLASSES.region;
  return computeImportance(isRegion ? population * REGION_POPULATION_FACTOR : population);
}

/** Parses a line of the `geoname` table. Returns null for a blank, comment or header line. */
export function parseGeoNamesLine(line: string): Place | null {
  if (/^\s*(#|"?geoname_?id\b|$)/i.test(line)) {
    return null;
  }
  const cells = line.normalize('NFC').split('\t');
  if (cells.length < COLUMN_COUNT || cells.slice(COLUMN_COUNT).some((cell) => cell.trim())) {
    throw new Error(`expected ${COLUMN_COUNT} tab-separated columns, received ${cells.length}`);
  }
  const name = getCell(cells, 'name');
  if (name === '') {
    throw new Error('name (column 2) is empty');
  }
  const countryCode = getCell(cells, 'countryCode').toUpperCase();
  const regionCode = getCell(cells, 'admin1Code');
  const regionName = findRegionName(countryCode, regionCode);
  const countyName = findRegionName(countryCode, regionCode, getCell(cells, 'admin2Code'));
  return {
    lat: parseAngleDeg(cells, 'latitude', 90),
    lon: parseAngleDeg(cells, 'longitude', 180),
    primaryNames: [name, getCell(cells, 'asciiName') || name],
    alternateNames: parseAlternateNames(getCell(cells, 'alternateNames')),
    localizedNames: {},
    importance: parseImportance(cells),
    extentM:
      getCell(cells, 'featureClass') === FEATURE_CLASSES.building
        ? EXTENTS_M.feature
        : EXTENTS_M.locality,
    isAddress: false,
    labelAreas: regionName === undefined ? [] : [regionName],
    qualifiers: [abbreviateRegion(regionCode, regionName), countyName ?? ''],
    countryCode: parseCountryCode(countryCode),
    isCountryInLabel: true,
  };
}
