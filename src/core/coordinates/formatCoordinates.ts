import type { LatLon } from '../geodesy/LatLon';
import { roundToDecimals } from '../math/numbers';
import { replaceUnpairedSurrogates } from '../text/unicode';
import { formatMgrs } from './grids/mgrs';
import { formatPlusCode } from './grids/plusCode';
import { formatUtm } from './grids/utm';

export const COORDINATE_FORMATS = ['decimal', 'dms', 'ddm', 'utm', 'mgrs', 'plusCode'] as const;

export type CoordinateFormat = (typeof COORDINATE_FORMATS)[number];

/** The length of 1e-6° of latitude. Eight decimals resolve 1 mm. */
const SIX_DECIMAL_RESOLUTION_M = 0.11;

function formatDecimal({ lat, lon }: LatLon, decimalCount: number): string {
  return [lat, lon]
    .map((angleDeg) => roundToDecimals(angleDeg, decimalCount).toFixed(decimalCount))
    .join(', ');
}

// Both sexagesimal formats round to their smallest unit first, so 59.99″ carries into the minutes.

function formatDmsAngle(magnitudeDeg: number): string {
  const secondTenths = Math.round(magnitudeDeg * 36_000);
  const minutes = String(Math.floor(secondTenths / 600) % 60).padStart(2, '0');
  const seconds = ((secondTenths % 600) / 10).toFixed(1).padStart(4, '0');
  return `${Math.floor(secondTenths / 36_000)}°${minutes}′${seconds}″`;
}

function formatDdmAngle(magnitudeDeg: number): string {
  const minuteThousandths = Math.round(magnitudeDeg * 60_000);
  const minutes = ((minuteThousandths % 60_000) / 1000).toFixed(3).padStart(6, '0');
  return `${Math.floor(minuteThousandths / 60_000)}°${minutes}′`;
}

function formatWithHemispheres(
  { lat, lon }: LatLon,
  formatAngle: (magnitudeDeg: number) => string,
): string {
  const latitudeText = `${formatAngle(Math.abs(lat))}${lat < 0 ? 'S' : 'N'}`;
  const longitudeText = `${formatAngle(Math.abs(lon))}${lon < 0 ? 'W' : 'E'}`;
  return `${latitudeText} ${longitudeText}`;
}

/** The count of decimals in degrees that preserves an accuracy of `accuracyM`. */
export function selectPreciseDecimalCount(accuracyM: number): number {
  return accuracyM < SIX_DECIMAL_RESOLUTION_M ? 8 : 6;
}

/**
 * Locale-independent text that `parseLocation` reads back to within 2.5 m. `decimalCount` applies
 * only to the `decimal` format.
 */
export function formatCoordinates(
  position: LatLon,
  format: CoordinateFormat,
  decimalCount = 5,
): string {
  switch (format) {
    case 'decimal':
      return formatDecimal(position, decimalCount);
    case 'dms':
      return formatWithHemispheres(position, formatDmsAngle);
    case 'ddm':
      return formatWithHemispheres(position, formatDdmAngle);
    case 'utm':
      return formatUtm(position);
    case 'mgrs':
      return formatMgrs(position);
    case 'plusCode':
      return formatPlusCode(position);
  }
}

/** Also encodes parentheses, because they delimit the label in a geo URI. */
function encodeLabel(name: string): string {
  return encodeURIComponent(replaceUnpairedSurrogates(name))
    .replace(/\(/g, '%28')
    .replace(/\)/g, '%29');
}

/** An RFC 5870 URI with 1 cm resolution. `name` uses Android's `?q=lat,lon(label)` extension. */
export function formatGeoUri(
  position: LatLon & { readonly alt?: number | null },
  name?: string,
): string {
  const pair = `${formatUriNumber(position.lat, 7)},${formatUriNumber(position.lon, 7)}`;
  const altitude = typeof position.alt === 'number' ? `,${formatUriNumber(position.alt, 2)}` : '';
  const label = name?.trim();
  return `geo:${pair}${altitude}${label ? `?q=${pair}(${encodeLabel(label)})` : ''}`;
}

/** No trailing zeros, and no exponent: `String(1e-7)` is not valid in a geo URI. */
function formatUriNumber(value: number, decimalCount: number): string {
  return roundToDecimals(value, decimalCount)
    .toFixed(decimalCount)
    .replace(/\.?0+$/, '');
}
