import type { ParsedLocation } from '../../coordinates/LocationParseResult';
import { parseLocation } from '../../coordinates/parseLocation';
import { normalizeDigits } from '../../text/unicode';
import { METRES_PER_FOOT } from '../../units/length';
import type { SkipReason } from '../GeoFile';
import { parseDecimal } from '../pointFields';

/** Spreadsheet formats also write a negative number as "(3.5)" or "3.5-". */
const FORMATTED_NEGATIVE = /^\(([\d.,]+)\)$|^([\d.,]+)-$/;

/** A JSON array, an R vector or a KML tuple. GIS programs write these with the longitude first. */
const UNLABELLED_TUPLE = /^(?:\[|c\()[-\d., ]+[\])]$|^-?\d+\.\d+,-?\d+\.\d+,0$/;

export type PositionResult = ParsedLocation | SkipReason;

/** The decimal mark of a file's coordinates; null when neither they nor the delimiter show it. */
export type DecimalMark = '.' | ',' | null;

interface AltitudeConventions {
  readonly isInFeet: boolean;
  readonly decimalMark: DecimalMark;
}

const METRE_SUFFIX = /(?:m|met(?:er|re|ro)s?|mètres?|م|متر)$/i;
const FOOT_SUFFIX = /(?:ft|feet|'|′|pi|pieds?|pies?|قدم)$/i;
/** Either 1234 or 1.234, depending on the locale. */
const AMBIGUOUS_NUMBER = /^[+-]?[1-9]\d?([.,])\d{3}$/;
const GROUPED_FRACTION = /^([+-]?\d{1,3})(?:,(\d{3}\.\d+)|\.(\d{3},\d+))$/;

/** Gives a negative number a leading ASCII minus sign. */
function normalizeSign(cell: string): string {
  return cell.replace('−', '-').replace(FORMATTED_NEGATIVE, '-$1$2');
}

/** Reads a cell that holds a whole location, in any notation of `parseLocation`. */
export function parseLocationCell(cell: string): PositionResult {
  if (cell === '') {
    return 'missing_coordinates';
  }
  if (UNLABELLED_TUPLE.test(cell)) {
    return 'ambiguous_coordinates';
  }
  const result = parseLocation(cell);
  if ('location' in result) {
    return result.location.isMapCenter ? 'viewport_only' : result.location;
  }
  switch (result.error) {
    case 'out_of_range':
      return result.axis === 'lon' ? 'longitude_out_of_range' : 'latitude_out_of_range';
    case 'ambiguous':
    case 'unconfirmed':
      return 'ambiguous_coordinates';
    case 'needs_geocoding':
    case 'needs_network':
      return 'missing_coordinates';
    default:
      return 'invalid_coordinates';
  }
}

/** Reads one cell per axis, in decimal or sexagesimal degrees. Decimals are not range-checked. */
export function parseAxisCells(latitudeCell: string, longitudeCell: string): PositionResult {
  if (latitudeCell === '' || longitudeCell === '') {
    return 'missing_coordinates';
  }
  const latitudeText = normalizeSign(latitudeCell);
  const longitudeText = normalizeSign(longitudeCell);
  const lat = parseDecimal(latitudeText);
  const lon = parseDecimal(longitudeText);
  return Number.isNaN(lat) || Number.isNaN(lon)
    ? parseLocationCell(`lat: ${latitudeText}; lon: ${longitudeText}`)
    : { lat, lon };
}

/** A grid value has six or seven digits, so a mark after the first one or three only groups them. */
function removeDigitGrouping(gridCell: string): string {
  return gridCell
    .replace(/[\s'’]/g, '')
    .replace(/^(\d)([.,])(\d{3})\2(?=\d{3})/, '$1$3')
    .replace(/^(\d{3})[.,](?=\d{3}(?!\d))/, '$1');
}

/** `zoneText` is a zone number with its latitude band or hemisphere. */
export function parseUtmCells(
  zoneText: string,
  eastingCell: string,
  northingCell: string,
): PositionResult {
  if (zoneText === '' || eastingCell === '' || northingCell === '') {
    return 'missing_coordinates';
  }
  if (/^\d+$/.test(zoneText)) {
    return 'missing_hemisphere';
  }
  const [eastingM, northingM] = [eastingCell, northingCell].map((cell) =>
    parseDecimal(removeDigitGrouping(normalizeDigits(cell))),
  );
  return parseLocationCell(`${zoneText} ${eastingM} ${northingM}`);
}

function parseGroupedDecimal(text: string, decimalMark: DecimalMark): number {
  const ambiguousMark = AMBIGUOUS_NUMBER.exec(text)?.[1];
  if (ambiguousMark !== undefined && ambiguousMark !== decimalMark) {
    return decimalMark === null ? NaN : Number(text.replace(ambiguousMark, ''));
  }
  return parseDecimal(text.replace(GROUPED_FRACTION, '$1$2$3'));
}

/** Reads cells such as "4 808,7", "4,808 m" and "15774 ft" as metres. NaN when it cannot. */
export function parseAltitudeCell(cell: string, conventions: AltitudeConventions): number {
  const text = normalizeDigits(cell)
    .replace(/[\s٬]|['’](?=\d)/g, '')
    .replace('٫', conventions.decimalMark ?? '.');
  const isInFeet = FOOT_SUFFIX.test(text) || (conventions.isInFeet && !METRE_SUFFIX.test(text));
  const numberText = normalizeSign(text.replace(isInFeet ? FOOT_SUFFIX : METRE_SUFFIX, ''));
  const altitude = parseGroupedDecimal(numberText, conventions.decimalMark);
  return isInFeet ? altitude * METRES_PER_FOOT : altitude;
}
