import { METRES_PER_FOOT } from '../../core/units/length';
import type { Quantity } from '../../i18n/formatters/NumberFormatter';
import type { Localization } from '../../i18n/Localization';
import type { Measurement } from '../../store/measurements';

/** From this area, even centimetre corners leave no significant decimal. */
const WHOLE_NUMBER_AREA_M2 = 100;
/** `landUnitM2` is a hectare or an acre. */
const AREA_UNITS = {
  metric: { name: 'squareMetre', unitM2: 1, fractionDigitCount: 2, landUnitM2: 10_000 },
  imperial: {
    name: 'squareFoot',
    unitM2: METRES_PER_FOOT ** 2,
    fractionDigitCount: 1,
    landUnitM2: 43_560 * METRES_PER_FOOT ** 2,
  },
} as const;
const MINIMUM_LAND_AREA_M2 = 1000;
const LAND_AREA_FRACTION_DIGIT_COUNT = 2;

export interface Area {
  readonly areaM2: number;
  /** Absent when the accuracy of the corners is unknown. */
  readonly errorM2?: number;
}

/** The error of a square whose corners each have `accuracyM`: one side times `accuracyM`. */
export function estimateAreaErrorM2(
  perimeterM: number,
  accuracyM: number | null,
): number | undefined {
  return accuracyM === null ? undefined : (accuracyM * perimeterM) / 4;
}

/** Converts to units of `unitM2`, and keeps no digit below the first one of `errorM2`. */
function roundArea(
  { areaM2, errorM2 = 0 }: Area,
  unitM2: number,
  maximumFractionDigitCount: number,
): { value: number; fractionDigitCount: number } {
  const errorExponent = Math.floor(Math.log10(Math.min(errorM2, areaM2) / unitM2));
  const exponent = Math.max(errorExponent, -maximumFractionDigitCount);
  const step = 10 ** exponent;
  return {
    value: step * Math.round(areaM2 / unitM2 / step),
    fractionDigitCount: Math.max(0, -exponent),
  };
}

export function formatArea(area: Area, { formatter, units }: Localization): Quantity {
  const unit = AREA_UNITS[units];
  const maximumDigitCount = area.areaM2 < WHOLE_NUMBER_AREA_M2 ? unit.fractionDigitCount : 0;
  const { value, fractionDigitCount } = roundArea(area, unit.unitM2, maximumDigitCount);
  return formatter.formatQuantity(value, unit.name, { fractionDigitCount });
}

/** In hectares or acres. Null for an area that is too small for them. */
export function formatLandArea(area: Area, { t, formatter, units }: Localization): string | null {
  if (area.areaM2 < MINIMUM_LAND_AREA_M2) {
    return null;
  }
  const { landUnitM2 } = AREA_UNITS[units];
  const { value, fractionDigitCount } = roundArea(area, landUnitM2, LAND_AREA_FRACTION_DIGIT_COUNT);
  return t(`survey.boundary.landArea.${units}`, {
    value: formatter.formatNumber(value, fractionDigitCount),
  });
}

/** `measurement` must be an area. */
export function getSavedArea({ value, perimeterM = 0, accuracyM }: Measurement): Area {
  return { areaM2: value, errorM2: estimateAreaErrorM2(perimeterM, accuracyM ?? null) };
}
