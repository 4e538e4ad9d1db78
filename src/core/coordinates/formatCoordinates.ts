import type { LatLon } from '../geodesy/LatLon';
import type { FixType } from '../gnss/model/Solution';
import { roundToDecimals } from '../math/numbers';
import { replaceUnpairedSurrogates } from '../text/unicode';
import { formatMgrs } from './grids/mgrs';
import { formatPlusCode } from './grids/plusCode';
import { formatUtm } from './grids/utm';

export const COORDINATE_FORMATS = ['decimal', 'dms', 'ddm', 'utm', 'mgrs', 'plusCode'] as const;

export type CoordinateFormat = (typeof COORDINATE_FORMATS)[number];

/** A target and a fix have this shape. A null or absent field is unknown. */
export interface MeasuredPosition extends LatLon {
  readonly accuracyM?: number | null;
  readonly fixType?: FixType | null;
}

/** An accuracy below each of these limits adds one digit. */
const EXTRA_DIGIT_LIMITS_M = [3, 1, 0.11];
/** 1e-5° of latitude is 1.1 m. */
const DEGREE_DECIMAL_COUNT = 5;
const MINIMUM_LINK_DECIMAL_COUNT = 7;

/** In [0, 3]: 0 resolves about a metre, and 3 about a millimetre. */
function selectExtraDigitCount({ accuracyM, fixType }: MeasuredPosition): number {
  const errorM = accuracyM ?? (fixType === 'fixed' ? 0 : Infinity);
  return EXTRA_DIGIT_LIMITS_M.filter((limitM) => errorM < limitM).length;
}

/** The count of decimals of the degrees in a link. It resolves at least 1 cm. */
export function selectLinkDecimalCount(position: MeasuredPosition): number {
  return Math.max(
    MINIMUM_LINK_DECIMAL_COUNT,
    DEGREE_DECIMAL_COUNT + selectExtraDigitCount(position),
  );
}

function formatDecimal({ lat, lon }: LatLon, decimalCount: number): string {
  return [lat, lon]
    .map((angleDeg) => roundToDecimals(angleDeg, decimalCount).toFixed(decimalCount))
    .join(', ');
}

// Both sexagesimal formats round to their smallest unit first, so 59.99″ carries into the minutes.

/** Two digits before the decimal point. */
function formatSexagesimalPart(value: number, decimalCount: number): string {
  return value.toFixed(decimalCount).padStart(decimalCount + 3, '0');
}

function formatDmsAngle(magnitudeDeg: number, decimalCount: number): string {
  const totalSeconds = roundToDecimals(magnitudeDeg * 3600, decimalCount);
  const minutes = String(Math.floor(totalSeconds / 60) % 60).padStart(2, '0');
  const seconds = formatSexagesimalPart(totalSeconds % 60, decimalCount);
  return `${Math.floor(totalSeconds / 3600)}°${minutes}′${seconds}″`;
}

function formatDdmAngle(magnitudeDeg: number, decimalCount: number): string {
  const totalMinutes = roundToDecimals(magnitudeDeg * 60, decimalCount);
  const minutes = formatSexagesimalPart(totalMinutes % 60, decimalCount);
  return `${Math.floor(totalMinutes / 60)}°${minutes}′`;
}

function formatWithHemispheres(
  { lat, lon }: LatLon,
  formatAngle: (magnitudeDeg: number) => string,
): string {
  const latitudeText = `${formatAngle(Math.abs(lat))}${lat < 0 ? 'S' : 'N'}`;
  const longitudeText = `${formatAngle(Math.abs(lon))}${lon < 0 ? 'W' : 'E'}`;
  return `${latitudeText} ${longitudeText}`;
}

/**
 * Locale-independent text with the digits that the accuracy of `position` supports. `parseLocation`
 * reads it back to within 2.5 m, and to within 1 cm for an accuracy below 0.11 m.
 */
export function formatCoordinates(position: MeasuredPosition, format: CoordinateFormat): string {
  const extraDigitCount = selectExtraDigitCount(position);
  switch (format) {
    case 'decimal':
      return formatDecimal(position, DEGREE_DECIMAL_COUNT + extraDigitCount);
    case 'dms':
      return formatWithHemispheres(position, (angleDeg) =>
        formatDmsAngle(angleDeg, 1 + extraDigitCount),
      );
    case 'ddm':
      return formatWithHemispheres(position, (angleDeg) =>
        formatDdmAngle(angleDeg, 3 + extraDigitCount),
      );
    case 'utm':
      return formatUtm(position, extraDigitCount);
    case 'mgrs':
      return formatMgrs(position, extraDigitCount);
    case 'plusCode':
      return formatPlusCode(position, extraDigitCount);
  }
}

/** Also encodes parentheses, because they delimit the label in a geo URI. */
function encodeLabel(name: string): string {
  return encodeURIComponent(replaceUnpairedSurrogates(name))
    .replace(/\(/g, '%28')
    .replace(/\)/g, '%29');
}

/** An RFC 5870 URI with a resolution of 1 cm or better. `name` uses Android's `?q=lat,lon(label)` extension. */
export function formatGeoUri(
  position: MeasuredPosition & { readonly alt?: number | null },
  name?: string,
): string {
  const decimalCount = selectLinkDecimalCount(position);
  const pair = [position.lat, position.lon]
    .map((angleDeg) => formatUriNumber(angleDeg, decimalCount))
    .join(',');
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
