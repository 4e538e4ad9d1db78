import { CAPITAL_POPULATION_FACTOR, computeImportance } from '../importance';
import { parseCountryCode, type Place } from '../Place';
import { abbreviateRegion, findRegionName } from './regions';

const COLUMN_COUNT = 19;
const COLUMN_INDEXES = {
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

const MAXIMUM_POPULATION = 1e11;
/** Ranks a region below the city that it is named after. */
const REGION_POPULATION_FACTOR = 0.01;
/** GeoNames writes automatic romanizations, such as "lndn", in lower case. Nobody types them. */
const AUTOMATIC_ROMANIZATION = /^[^A-Z\u0080-\uffff]*$/;

type ColumnName = keyof typeof COLUMN_INDEXES;

/** A dump has no quoting, but a spreadsheet adds it to cells with a comma or a quotation mark. */
function unquoteCell(cell: string): string {
  return /^"([^"]|"")*"$/.test(cell) ? cell.slice(1, -1).replaceAll('""', '"') : cell;
}

function getCell(cells: readonly string[], column: ColumnName): string {
  return unquoteCell(cells[COLUMN_INDEXES[column]].trim());
}

function parseNumber(column: ColumnName, text: string, maximum: number): number {
  if (!/^[-+]?[\d.]+(e[-+]?\d+)?$/i.test(text) || !(Math.abs(Number(text)) <= maximum)) {
    throw new Error(`${column} must be a number in [-${maximum}, ${maximum}], received "${text}"`);
  }
  return Number(text);
}

function parseImportance(cells: readonly string[]): number {
  const populationText = getCell(cells, 'population') || '0';
  const population = parseNumber('population', populationText, MAXIMUM_POPULATION);
  if (getCell(cells, 'featureCode') === 'PPLC') {
    return computeImportance(population * CAPITAL_POPULATION_FACTOR);
  }
  const isRegion = getCell(cells, 'featureClass') === 'A';
  return computeImportance(isRegion ? population * REGION_POPULATION_FACTOR : population);
}

/** Parses a line of the GeoNames `geoname` table. Returns null for a blank, comment or header line. */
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
    throw new Error('name is empty');
  }
  const countryCode = getCell(cells, 'countryCode').toUpperCase();
  const regionCode = getCell(cells, 'admin1Code');
  const regionName = findRegionName(countryCode, regionCode);
  const countyName = findRegionName(countryCode, regionCode, getCell(cells, 'admin2Code'));
  return {
    lat: parseNumber('latitude', getCell(cells, 'latitude'), 90),
    lon: parseNumber('longitude', getCell(cells, 'longitude'), 180),
    primaryNames: [name, getCell(cells, 'asciiName') || name],
    alternateNames: getCell(cells, 'alternateNames')
      .split(',')
      .filter((alternateName) => !AUTOMATIC_ROMANIZATION.test(alternateName)),
    localizedNames: {},
    importance: parseImportance(cells),
    isAddress: false,
    labelAreas: regionName === undefined ? [] : [regionName],
    qualifiers: [abbreviateRegion(regionCode, regionName), countyName ?? ''],
    countryCode: parseCountryCode(countryCode),
    isCountryInLabel: true,
  };
}
