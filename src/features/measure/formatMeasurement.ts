import { SURVEY_ACCURACY_M } from '../../core/guidance/arrival';
import { roundToDecimals } from '../../core/math/numbers';
import { MM_PER_INCH, MM_PER_METRE, type UnitSystem } from '../../core/units/length';
import type { Quantity } from '../../i18n/formatters/NumberFormatter';
import type { Formatter, Localization } from '../../i18n/Localization';
import { isSurveyedBoundary, type Measurement } from '../../store/measurements';
import { formatArea, getSavedArea } from './formatArea';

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

/** Shows no decimals unless `accuracyM`, that of the corners, is survey-grade or unknown. */
export function formatBoundaryLength(
  lengthM: number,
  accuracyM: number | null,
  formatter: Formatter,
): Quantity {
  const fractionDigitCount = (accuracyM ?? 0) <= SURVEY_ACCURACY_M ? 2 : 0;
  return formatter.formatLength(lengthM, { fractionDigitCount });
}

/** Formats a side or the perimeter of `measurement` as the tool that measured it does. */
export function formatSavedLength(
  lengthM: number,
  measurement: Measurement,
  localization: Localization,
): Quantity {
  return isSurveyedBoundary(measurement)
    ? formatBoundaryLength(lengthM, measurement.accuracyM ?? null, localization.formatter)
    : formatArLength(lengthM, localization);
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
export function formatMeasurement(measurement: Measurement, localization: Localization): Quantity {
  const { kind, value, points } = measurement;
  const { formatter, units } = localization;
  switch (kind) {
    case 'area':
      return formatArea(getSavedArea(measurement), localization);
    case 'level':
      return formatTilt(value, formatter);
    case 'distance':
      return points.length === 0
        ? formatRulerLength(value * MM_PER_METRE, units, formatter)
        : formatArLength(value, localization);
  }
}
