import type { PointResult } from './GeoFileBuilder';

const DECIMAL = /^[+-]?(?:\d+(?:[.,]\d*)?|[.,]\d+)(?:e[+-]?\d+)?$/i;
const ISO_TIME = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?)(?:Z|([+-]\d\d):?(\d\d))?$/;

/** NaN unless `text` is one number. The decimal mark is a point or a comma; digits are ungrouped. */
export function parseDecimal(text: string): number {
  const trimmedText = text.trim();
  return DECIMAL.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : NaN;
}

/** Reads ISO 8601. A time without an offset is UTC, as GPX defines. NaN for any other `text`. */
export function parseUnixTimeMs(text: string): number {
  const match = ISO_TIME.exec(text);
  if (match === null) {
    return NaN;
  }
  const offset = match[3] === undefined ? 'Z' : `${match[3]}:${match[4]}`;
  return Date.parse(`${match[1]}T${match[2]}${offset}`);
}

/** Coordinates are never wrapped or swapped. An `alt` or `unixTimeMs` of NaN means unknown. */
export function createPoint(
  lat: number,
  lon: number,
  alt: number,
  unixTimeMs: number,
): PointResult {
  if (Number.isNaN(lat) || Number.isNaN(lon)) {
    return 'invalid_coordinates';
  }
  // Receivers without a fix, and apps without a position, write 0, 0.
  if (lat === 0 && lon === 0) {
    return 'missing_coordinates';
  }
  if (Math.abs(lat) > 90) {
    return 'latitude_out_of_range';
  }
  if (Math.abs(lon) > 180) {
    return 'longitude_out_of_range';
  }
  return {
    // Adding 0 turns -0 into 0.
    lat: lat + 0,
    lon: lon + 0,
    alt: Number.isFinite(alt) ? alt : null,
    unixTimeMs: Number.isFinite(unixTimeMs) ? unixTimeMs : null,
  };
}

/** Reads the texts of a GPX or TCX point. A text that the point lacks is empty. */
export function parsePoint(
  latitudeText: string,
  longitudeText: string,
  altitudeText: string,
  timeText: string,
): PointResult {
  if (latitudeText === '' || longitudeText === '') {
    return 'missing_coordinates';
  }
  return createPoint(
    parseDecimal(latitudeText),
    parseDecimal(longitudeText),
    parseDecimal(altitudeText),
    parseUnixTimeMs(timeText),
  );
}
