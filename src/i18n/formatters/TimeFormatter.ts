import type { TFunction } from 'i18next';

import type { Language } from '../../core/locale/Language';
import { normalizeDigits } from '../../core/text/unicode';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from '../../core/units/time';
import type { Services } from '../../services/Services';
import type { NumberFormatter, Quantity } from './NumberFormatter';

export type TimeServices = Pick<Services, 'clock' | 'deviceLocale'>;

/** Where `timeZone` is omitted, the device's time zone applies. */
export interface TimeFormatter {
  formatDateTime(unixTimeMs: number, options: Intl.DateTimeFormatOptions): string;
  /** "18:05" or "6:05 pm", as the device's clock setting selects. */
  formatTime(unixTimeMs: number, timeZone?: string): string;
  /** "8 Jan 2027". */
  formatDate(unixTimeMs: number, timeZone?: string): string;
  /** "Today", "Yesterday" or "8 Jan 2027". */
  formatDay(unixTimeMs: number): string;
  /** "Today, 18:05", "Yesterday, 09:12" or "8 Jan 2027, 18:05". */
  formatDayAndTime(unixTimeMs: number): string;
  /** In the largest suitable unit: "48 s", "3 min", "1.5 h", "12 d". */
  formatDuration(durationMs: number): Quantity;
  /** "now" or "48 s ago". */
  formatAge(ageMs: number): string;
}

const DATE_LOCALES: Record<Language, string> = {
  en: 'en-GB',
  ar: 'ar-u-ca-gregory',
  fr: 'fr',
  es: 'es',
};

const MINIMUM_DISPLAYED_AGE_MS = 2 * MS_PER_SECOND;

export function createTimeFormatter(
  language: Language,
  t: TFunction,
  { formatQuantity }: NumberFormatter,
  { clock, deviceLocale }: TimeServices,
): TimeFormatter {
  // Constructing an Intl.DateTimeFormat costs far more than formatting with it.
  const cachedFormats = new Map<string, Intl.DateTimeFormat>();

  function formatDateTime(unixTimeMs: number, options: Intl.DateTimeFormatOptions): string {
    const zonedOptions = { ...options, timeZone: options.timeZone ?? deviceLocale.getTimeZone() };
    const cacheKey = JSON.stringify(zonedOptions);
    const format =
      cachedFormats.get(cacheKey) ?? new Intl.DateTimeFormat(DATE_LOCALES[language], zonedOptions);
    cachedFormats.set(cacheKey, format);
    return normalizeDigits(format.format(unixTimeMs));
  }

  function formatTime(unixTimeMs: number, timeZone?: string): string {
    const hourOptions: Intl.DateTimeFormatOptions = deviceLocale.is24HourClock()
      ? { hour: '2-digit', hourCycle: 'h23' }
      : { hour: 'numeric', hourCycle: 'h12' };
    return formatDateTime(unixTimeMs, { ...hourOptions, minute: '2-digit', timeZone });
  }

  function formatDate(unixTimeMs: number, timeZone?: string): string {
    return formatDateTime(unixTimeMs, {
      day: 'numeric',
      month: 'short',
      year: 'numeric',
      timeZone,
    });
  }

  function formatDay(unixTimeMs: number): string {
    const date = formatDate(unixTimeMs);
    const nowMs = clock.getUnixTimeMs();
    if (date === formatDate(nowMs)) {
      return t('units.today');
    }
    return date === formatDate(nowMs - MS_PER_DAY) ? t('units.yesterday') : date;
  }

  function formatDuration(durationMs: number): Quantity {
    if (Math.round(durationMs / MS_PER_SECOND) < 60) {
      return formatQuantity(durationMs / MS_PER_SECOND, 'second');
    }
    if (durationMs < 90 * MS_PER_MINUTE) {
      return formatQuantity(durationMs / MS_PER_MINUTE, 'minute');
    }
    if (durationMs < 2 * MS_PER_DAY) {
      const hourCount = durationMs / MS_PER_HOUR;
      return formatQuantity(hourCount, 'hour', { fractionDigitCount: hourCount < 10 ? 1 : 0 });
    }
    return formatQuantity(durationMs / MS_PER_DAY, 'day');
  }

  return {
    formatDateTime,
    formatTime,
    formatDate,
    formatDay,
    formatDuration,
    formatDayAndTime: (unixTimeMs) =>
      t('units.dayAndTime', { day: formatDay(unixTimeMs), time: formatTime(unixTimeMs) }),
    formatAge: (ageMs) =>
      ageMs < MINIMUM_DISPLAYED_AGE_MS
        ? t('units.now')
        : t('units.ago', { duration: formatDuration(ageMs).text }),
  };
}
