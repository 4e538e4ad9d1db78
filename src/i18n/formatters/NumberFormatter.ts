import type { TFunction } from 'i18next';

import { isRightToLeftLanguage, type Language } from '../../core/locale/Language';
import { roundToDecimals } from '../../core/math/numbers';
import { isolateLeftToRight } from '../bidi';
import type { EnglishResources } from '../resources';

export type UnitName = keyof EnglishResources['units']['symbols'];

/** A formatted measurement. Screens draw `unit` smaller than `value`. */
export interface Quantity {
  readonly value: string;
  readonly unit: string;
  /** `value` and `unit` together, such as "240 m". */
  readonly text: string;
  /** For screen readers, such as "240 metres". */
  readonly spokenText: string;
}

export interface QuantityOptions {
  readonly fractionDigitCount?: number;
  /** Precedes a value that rounds to more than zero. */
  readonly positivePrefix?: '+' | '±' | '~';
}

export interface NumberFormatter {
  /** Applies `isolateLeftToRight` in a right-to-left language only. */
  isolateText(text: string): string;
  formatNumber(value: number, fractionDigitCount?: number): string;
  formatQuantity(value: number, unitName: UnitName, options?: QuantityOptions): Quantity;
}

export function createNumberFormatter(language: Language, t: TFunction): NumberFormatter {
  // Arabic text uses the digits 0-9 and a decimal point, which Intl's `ar` does not on every OS.
  const numberLocale = language === 'ar' ? 'en' : language;
  const formatsByDigitCount: Intl.NumberFormat[] = [];

  function isolateText(text: string): string {
    return isRightToLeftLanguage(language) ? isolateLeftToRight(text) : text;
  }

  function formatNumber(value: number, fractionDigitCount = 0): string {
    formatsByDigitCount[fractionDigitCount] ??= new Intl.NumberFormat(numberLocale, {
      minimumFractionDigits: fractionDigitCount,
      maximumFractionDigits: fractionDigitCount,
    });
    const roundedValue = roundToDecimals(value, fractionDigitCount);
    const digits = formatsByDigitCount[fractionDigitCount].format(Math.abs(roundedValue));
    return roundedValue < 0 ? isolateText(`−${digits}`) : digits;
  }

  return {
    isolateText,
    formatNumber,
    formatQuantity(amount, unitName, { fractionDigitCount = 0, positivePrefix } = {}) {
      const roundedAmount = roundToDecimals(amount, fractionDigitCount);
      const digits = formatNumber(roundedAmount, fractionDigitCount);
      const value =
        positivePrefix && roundedAmount > 0 ? isolateText(positivePrefix + digits) : digits;
      const unit = t(`units.symbols.${unitName}`);
      return {
        value,
        unit,
        text: `${value}\u00A0${unit}`,
        spokenText: t(`units.spoken.${unitName}`, { count: Math.abs(roundedAmount), value }),
      };
    },
  };
}
