import type { Quantity } from '../../../i18n/formatters/NumberFormatter';
import type { Formatter } from '../../../i18n/Localization';

/** Like `formatAccuracy`, with one more digit between 1 m and 10 m: "±2.4 m". */
export function formatPreciseAccuracy(accuracyM: number, formatter: Formatter): Quantity {
  return accuracyM >= 1 && accuracyM < 10
    ? formatter.formatLength(accuracyM, { positivePrefix: '±', fractionDigitCount: 1 })
    : formatter.formatAccuracy(accuracyM);
}
