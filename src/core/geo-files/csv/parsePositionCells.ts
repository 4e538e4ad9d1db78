import type { ParsedLocation } from '../../coordinates/LocationParseResult';
import { parseLocation } from '../../coordinates/parseLocation';
import type { SkipReason } from '../GeoFile';
import { parseDecimal } from '../pointFields';
import { normalizeSign } from './normalizeSign';

/** A JSON array, an R vector or a KML tuple. GIS programs write these with the longitude first. */
const UNLABELLED_TUPLE = /^(?:\[|c\()[-\d., ]+[\])]$|^-?\d+\.\d+,-?\d+\.\d+,0$/;

/** Reads a cell that holds a whole location, in any notation of `parseLocation`. */
export function parseLocationCell(cell: string): ParsedLocation | SkipReason {
  if (cell === '') {
    return 'missing_coordinates';
  }
  if (UNLABELLED_TUPLE.test(cell)) {
    return 'ambiguous_coordinates';
  }
  const result = parseLocation(cell);
  if ('location' in result) {
    return result.location;
  }
  switch (result.error) {
    case 'out_of_range':
      return result.axis === 'lon' ? 'longitude_out_of_range' : 'latitude_out_of_range';
    case 'ambiguous':
      return 'ambiguous_coordinates';
    case 'needs_geocoding':
    case 'needs_network':
      return 'missing_coordinates';
    default:
      return 'invalid_coordinates';
  }
}

/** Reads one cell per axis, in decimal or sexagesimal degrees. Decimals are not range-checked. */
export function parseAxisCells(
  latitudeCell: string,
  longitudeCell: string,
): ParsedLocation | SkipReason {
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
