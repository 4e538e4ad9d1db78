import { roundToDecimals } from '../../core/math/numbers';
import {
  METRES_PER_FOOT,
  MM_PER_INCH,
  MM_PER_METRE,
  type UnitSystem,
} from '../../core/units/length';
import type { Quantity } from '../../i18n/formatters/NumberFormatter';
import type { Formatter, Localization } from '../../i18n/Localization';
import type { Measurement } from '../../store/measurements';

const MM_PER_CM = 10;
const INCHES_PER_FOOT = 12;

/** "5.9 in" below one foot, and otherwise "6 ft 6.7 in", as on a tape measure. */
function formatFeetAndInches(lengthM: number, formatter: Formatter): Quantity {
  const lengthIn = roundToDecimals((lengthM * MM_PER_METRE) / MM_PER_INCH, 1);
  const inches = formatter.formatQuantity(lengthIn % INCHES_PER_FOOT, 'inch', {
    fractionDigitCount: 1,
  });
  if (lengthIn < INCHES_PER_FOOT) {
    return inches;
  }
  const feet = formatter.formatQuantity(Math.floor(lengthIn / INCHES_PER_FOOT), 'foot');
  const text = `${feet.text}\u00A0${inches.text}`;
  return { value: text, unit: '', text, spokenText: `${feet.spokenText} ${inches.spokenText}` };
}

export function formatArLength(lengthM: number, { formatter, units }: Localization): Quantity {
  return units === 'metric'
    ? formatter.formatLength(lengthM, { fractionDigitCount: 2 })
    : formatFeetAndInches(lengthM, formatter);
}

export function formatArea(areaM2: number, { formatter, units }: Localization): Quantity {
  return units === 'metric'
    ? formatter.formatQuantity(areaM2, 'squareMetre', { fractionDigitCount: 2 })
    : formatter.formatQuantity(areaM2 / METRES_PER_FOOT ** 2, 'squareFoot', {
        fractionDigitCount: 1,
      });
}

export function formatRulerLength(
  lengthMm: number,
  units: UnitSystem,
  formatter: Formatter,
): Quantity {
  return units === 'metric'
    ? formatter.formatQuantity(lengthMm / MM_PER_CM, 'centimetre', { fractionDigitCount: 1 })
    : formatter.formatQuantity(lengthMm / MM_PER_INCH, 'inch', { fractionDigitCount: 2 });
}

/** Keeps the sign of a pitch or roll; see `TiltAngles`. */
export function formatTilt(angleDeg: number, formatter: Formatter): Quantity {
  return formatter.formatAngle(angleDeg, 1);
}

/** Formats `value` as the tool that measured it does. */
export function formatMeasurement(
  { kind, value, points }: Measurement,
  localization: Localization,
): Quantity {
  const { formatter, units } = localization;
  switch (kind) {
    case 'area':
      return formatArea(value, localization);
    case 'level':
      return formatTilt(value, formatter);
    case 'distance':
      return points.length === 0
        ? formatRulerLength(value * MM_PER_METRE, units, formatter)
        : formatArLength(value, localization);
  }
}
