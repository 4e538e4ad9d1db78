import {
  CM_PER_METRE,
  METRES_PER_FOOT,
  METRES_PER_INCH,
  METRES_PER_MILE,
  type UnitSystem,
} from '../../core/units/length';
import type { NumberFormatter, Quantity, QuantityOptions } from './NumberFormatter';

export interface LengthFormatter {
  /** "85 m", "1.0 km", "282 km"; "279 ft", "0.6 mi". */
  formatDistance(distanceM: number, options?: Pick<QuantityOptions, 'positivePrefix'>): Quantity;
  /** Always in metres or feet, as for an altitude or a height difference. */
  formatLength(lengthM: number, options?: QuantityOptions): Quantity;
  /** "±0.32 m", "±5 m", "±2.0 km". */
  formatAccuracy(accuracyM: number): Quantity;
  /** Always in centimetres or inches. */
  formatShortLength(lengthM: number, options?: QuantityOptions): Quantity;
  /** For survey work: "±1.4 cm", "±32 cm", "±2.4 m", "±12 m". `~` marks an assumed value. */
  formatPreciseAccuracy(accuracyM: number, positivePrefix?: '±' | '~'): Quantity;
}

export const LENGTH_UNITS = {
  metric: { small: 'metre', metresPerSmall: 1, large: 'kilometre', metresPerLarge: 1000 },
  imperial: {
    small: 'foot',
    metresPerSmall: METRES_PER_FOOT,
    large: 'mile',
    metresPerLarge: METRES_PER_MILE,
  },
} as const;

const SMALL_UNIT_LIMIT = 1000;
/** From this value, one fraction digit would round to "100.0". */
const FRACTION_DIGIT_LIMIT = 99.95;
export const MINIMUM_ACCURACY_M = 0.01;

export function createLengthFormatter(
  unitSystem: UnitSystem,
  { formatQuantity }: NumberFormatter,
): LengthFormatter {
  const units = LENGTH_UNITS[unitSystem];

  function formatLength(lengthM: number, options?: QuantityOptions): Quantity {
    return formatQuantity(lengthM / units.metresPerSmall, units.small, options);
  }

  function formatDistance(distanceM: number, options?: QuantityOptions): Quantity {
    if (Math.round(distanceM / units.metresPerSmall) < SMALL_UNIT_LIMIT) {
      return formatLength(distanceM, options);
    }
    const value = distanceM / units.metresPerLarge;
    const fractionDigitCount = value < FRACTION_DIGIT_LIMIT ? 1 : 0;
    return formatQuantity(value, units.large, { ...options, fractionDigitCount });
  }

  function formatShortLength(lengthM: number, options?: QuantityOptions): Quantity {
    return unitSystem === 'metric'
      ? formatQuantity(lengthM * CM_PER_METRE, 'centimetre', options)
      : formatQuantity(lengthM / METRES_PER_INCH, 'inch', options);
  }

  function formatPreciseAccuracy(accuracyM: number, positivePrefix: '±' | '~' = '±'): Quantity {
    if (accuracyM >= 1) {
      return formatDistance(accuracyM, {
        positivePrefix,
        fractionDigitCount: accuracyM < 10 ? 1 : 0,
      });
    }
    return formatShortLength(Math.max(accuracyM, MINIMUM_ACCURACY_M), {
      positivePrefix,
      fractionDigitCount: accuracyM < 0.1 ? 1 : 0,
    });
  }

  return {
    formatShortLength,
    formatPreciseAccuracy,
    formatDistance,
    formatLength,
    formatAccuracy: (accuracyM) =>
      formatDistance(Math.max(accuracyM, MINIMUM_ACCURACY_M), {
        positivePrefix: '±',
        fractionDigitCount: accuracyM < 1 ? 2 : 0,
      }),
  };
}
