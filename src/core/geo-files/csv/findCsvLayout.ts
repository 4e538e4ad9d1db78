import Papa from 'papaparse';

import { HEMISPHERE_WORDS } from '../../coordinates/degrees/vocabulary';
import { normalizeSearchText } from '../../text/normalizeSearchText';
import { GeoFileError } from '../GeoFileError';

const DELIMITERS = [',', ';', '\t', '|'];
/** The header row must be within this many characters of the start, and within this many rows. */
const HEADER_SEARCH_LENGTH = 65_536;
const HEADER_SEARCH_ROW_COUNT = 50;
const MAXIMUM_HEADER_LENGTH = 60;

/** Header names, separated by `|`. Where a file has several for one field, the earliest is used. */
const HEADER_NAMES = {
  latitude: 'latitude|lat|latitud|breitengrad|breite|خط العرض|دائرة العرض|y',
  longitude: 'longitude|lon|lng|long|longitud|längengrad|länge|خط الطول|x',
  latitudeHemisphere: 'n s|ns|latitude ref|lat ref|latitude hemisphere|lat hemisphere|lat dir',
  longitudeHemisphere:
    'e w|ew|e o|longitude ref|lon ref|longitude hemisphere|lon hemisphere|lon dir',
  location:
    'coordinates|coords|lat lon|lat long|lat lng|latitude longitude|latlng|latlon|coordonnées|coordenadas|الإحداثيات|إحداثيات|geo point|geo point 2d|wkt|geometry|gps|mgrs|utm|plus code|position|location|ubicación|الموقع|url|link',
  altitude: 'altitude|elevation|alt|ele|elev|altitud|elevación|höhe|الارتفاع|z',
  name: 'name|title|nom|titre|nombre|título|الاسم|اسم|label|waypoint|place|site|lieu|lugar|المكان|point|station|city|ville|ciudad|location|id',
  note: 'note|notes|description|desc|comment|comments|cmt|remarks|commentaire|remarque|remarques|nota|notas|descripción|comentario|ملاحظة|ملاحظات|الوصف|address|adresse|dirección|العنوان',
  group:
    'collection|group|folder|category|groupe|dossier|catégorie|colección|grupo|carpeta|categoría|المجموعة|الفئة',
  time: 'time|timestamp|date time|date',
} as const;

export type CsvField = keyof typeof HEADER_NAMES;

const NORMALIZED_HEADER_NAMES = Object.entries(HEADER_NAMES).map(([field, names]) => ({
  field,
  names: names.split('|').map(normalizeSearchText),
}));

/** Words that state a unit, a datum or a source, as in "GPS Latitude (decimal degrees)". */
const QUALIFIER =
  /^(?:gps|geo|point|wgs|wgs84|84|decimal|dec|dd|dms|deg|degrees|degres|grados|in|en|m|meters|metres|metros|ft|feet|pieds|pies|م|متر|قدم)$/;
const FEET = /(?:^| )(?:ft|feet|pieds|pies|قدم)(?: |$)/;
const AXIS_WITH_SUFFIX = /^((?:lat|lon|lng)[a-z]*) ([a-z]+)$/;
/** As in "xcoord" and "Coordenada Y". */
const CARTESIAN_AXIS = /^(?:coord[a-z]* )?([xy])(?: ?coord[a-z]*)?$/;
/** A column that continues the angle on its left. The header is empty under a merged cell. */
const CONTINUATION_HEADER =
  /^(?:min|minut[eo]s|sec|seconde?s|seg|segundos|hem|hemis[a-z]+|dir|ref|)$/;
/** As in `"geometry": {`, when other text precedes a JSON document. */
const JSON_MEMBER = /":/;
const NUMBER = /^-?[\d.,]+$/;
const NAME_WORD = /(?:^| )(?:name|nom|nombre|اسم)(?: |$)/;
const ANGLE_PART = /^(?:lat|lon|lng)[a-z]* (?:min|minutes|minutos)$/;

export type CsvRow = readonly string[];

export interface CsvLayout {
  readonly delimiter: string;
  readonly headerRowIndex: number;
  readonly columnCount: number;
  /** -1 for a field that the file lacks. */
  readonly columnIndices: Readonly<Record<CsvField, number>>;
  /** The count of adjacent columns of each axis: degrees, then any minutes, seconds and hemisphere. */
  readonly columnsPerAxis: number;
  readonly isAltitudeInFeet: boolean;
  /** Whether a header such as "Latitude (°S)" makes the unsigned values of its column negative. */
  readonly isLatitudeSouth: boolean;
  readonly isLongitudeWest: boolean;
}

interface Header {
  /** Normalized words without qualifiers, such as "latitude". */
  readonly key: string;
  readonly isInFeet: boolean;
  readonly isSouthOrWest: boolean;
}

function parseHeader(cell: string): Header {
  const spacedText = cell.slice(0, MAXIMUM_HEADER_LENGTH).replace(/([a-z]|GPS)(?=[A-Z])/g, '$1 ');
  const words = normalizeSearchText(spacedText).match(/[a-z0-9\u0621-\u064a]+/g) ?? [];
  const key = words.filter((word) => !QUALIFIER.test(word)).join(' ') || words.join(' ');
  const [, axisKey = '', suffix = ''] = AXIS_WITH_SUFFIX.exec(key) ?? [];
  const hemisphere = HEMISPHERE_WORDS.get(suffix);
  return {
    key: hemisphere === undefined ? key.replace(CARTESIAN_AXIS, '$1') : axisKey,
    isInFeet: FEET.test(words.join(' ')),
    isSouthOrWest: hemisphere === 'S' || hemisphere === 'W',
  };
}

function hasAxisColumns({ latitude, longitude }: CsvLayout['columnIndices']): boolean {
  return latitude !== -1 && longitude !== -1;
}

function findColumnIndices(keys: readonly string[]): Record<CsvField, number> {
  const entries = NORMALIZED_HEADER_NAMES.map(({ field, names }) => {
    const key = names.find((name) => keys.includes(name));
    return [field, key === undefined ? -1 : keys.indexOf(key)];
  });
  const indices: Record<CsvField, number> = Object.fromEntries(entries);
  // Beside X and Y, a single "Longitud", "Länge" or "Breite" is a length.
  const hasCartesianAxis = keys[indices.latitude] === 'y' || keys[indices.longitude] === 'x';
  if (hasCartesianAxis && keys.includes('x') && keys.includes('y')) {
    indices.latitude = keys.indexOf('y');
    indices.longitude = keys.indexOf('x');
  }
  if (hasAxisColumns(indices)) {
    indices.location = -1;
  }
  if (indices.name === indices.location) {
    indices.name = -1;
  }
  // "Site name" is a better name than "City" or "ID".
  const compoundNameIndex = keys.findIndex((key) => NAME_WORD.test(key));
  if (compoundNameIndex !== -1 && !NAME_WORD.test(keys[indices.name] ?? '')) {
    indices.name = compoundNameIndex;
  }
  return indices;
}

function countAngleColumns(keys: readonly string[], startIndex: number): number {
  let endIndex = startIndex + 1;
  while (endIndex < keys.length && CONTINUATION_HEADER.test(keys[endIndex])) {
    endIndex += 1;
  }
  return endIndex - startIndex;
}

function countKnownColumns({ columnIndices }: CsvLayout): number {
  return Object.values(columnIndices).filter((index) => index !== -1).length;
}

/** Returns null unless `cells` names both axes or a column of whole locations. */
function createLayout(cells: CsvRow, delimiter: string, headerRowIndex: number): CsvLayout | null {
  if (cells.some((cell) => JSON_MEMBER.test(cell))) {
    return null;
  }
  const headers = cells.map(parseHeader);
  const keys = headers.map(({ key }) => key);
  const columnIndices = findColumnIndices(keys);
  const { latitude, longitude, location, altitude } = columnIndices;
  if (location === -1 && !hasAxisColumns(columnIndices)) {
    return null;
  }
  const axisColumnCount = keys.filter(
    (key) => key === keys[latitude] || key === keys[longitude] || ANGLE_PART.test(key),
  ).length;
  if (location === -1 && axisColumnCount > 2) {
    const message = `Expected 2 latitude and longitude columns, found ${axisColumnCount}`;
    throw new GeoFileError('duplicate_columns', message, headerRowIndex + 1);
  }
  return {
    delimiter,
    headerRowIndex,
    columnCount: cells.length,
    columnIndices,
    columnsPerAxis: Math.min(countAngleColumns(keys, latitude), countAngleColumns(keys, longitude)),
    isAltitudeInFeet: headers[altitude]?.isInFeet ?? false,
    isLatitudeSouth: headers[latitude]?.isSouthOrWest ?? false,
    isLongitudeWest: headers[longitude]?.isSouthOrWest ?? false,
  };
}

/** The layout below the header at `rowIndex` in concatenated tables, or null for a row of data. */
export function findNextLayout(
  rows: readonly CsvRow[],
  rowIndex: number,
  layout: CsvLayout,
): CsvLayout | null {
  const cells = rows[rowIndex];
  if (cells.join('').trim() === rows[layout.headerRowIndex].join('').trim()) {
    return layout;
  }
  // A number marks a row of data, and is much cheaper to find than the header names.
  if (cells.some((cell) => NUMBER.test(cell))) {
    return null;
  }
  const keys = cells.map((cell) => parseHeader(cell).key);
  const indices = findColumnIndices(keys);
  // "X" and "Y" also occur as values, so they need the header of the name column beside them.
  const lacksName = indices.name === -1 && layout.columnIndices.name !== -1;
  const isData = !hasAxisColumns(indices) || (keys[indices.latitude] === 'y' && lacksName);
  return isData ? null : createLayout(cells, layout.delimiter, rowIndex);
}

/**
 * Finds the delimiter and the header row: the first row that names both axes or, failing that, the
 * row with the most known names. A title such as "Coordinates" is therefore not taken for a header.
 */
export function findCsvLayout(text: string): CsvLayout {
  const rowsByDelimiter = DELIMITERS.map((delimiter) => {
    const options = { delimiter, newline: '\n', preview: HEADER_SEARCH_ROW_COUNT } as const;
    return {
      delimiter,
      rows: Papa.parse<string[]>(text.slice(0, HEADER_SEARCH_LENGTH), options).data,
    };
  });
  let bestLayout: CsvLayout | null = null;
  for (let rowIndex = 0; rowIndex < HEADER_SEARCH_ROW_COUNT; rowIndex++) {
    for (const { delimiter, rows } of rowsByDelimiter) {
      const layout = rows[rowIndex] && createLayout(rows[rowIndex], delimiter, rowIndex);
      if (layout?.columnIndices.location === -1) {
        return layout;
      }
      if (layout && (!bestLayout || countKnownColumns(layout) > countKnownColumns(bestLayout))) {
        bestLayout = layout;
      }
    }
  }
  if (bestLayout === null) {
    throw new GeoFileError('missing_columns', 'No header row names latitude and longitude columns');
  }
  return bestLayout;
}
