import type { LatLon } from '../geodesy/LatLon';
import { normalizeDigits } from '../text/normalizeDigits';
import { decodeShortPlusCode } from './grids/plusCode';
import type { LocationParseResult } from './LocationParseResult';

/** Reads a decimal pair, or a short Plus Code near `reference`. */
export function parseLocation(text: string, reference?: LatLon): LocationParseResult {
  const match = /^(-?\d+(?:\.\d+)?)[, ]+(-?\d+(?:\.\d+)?)$/.exec(normalizeDigits(text).trim());
  if (match === null) {
    const location = reference && decodeShortPlusCode(text, reference);
    return location ? { location } : { error: 'no_location' };
  }
  const location = { lat: Number(match[1]), lon: Number(match[2]) };
  if (Math.abs(location.lat) > 90) {
    return { error: 'out_of_range', axis: 'lat' };
  }
  return Math.abs(location.lon) > 180 ? { error: 'out_of_range', axis: 'lon' } : { location };
}
