import { MS_PER_DAY } from '../../../core/units/time';
import type { Formatter } from '../../../i18n/Localization';

const LONG_DAY_OPTIONS: Intl.DateTimeFormatOptions = {
  weekday: 'long',
  day: 'numeric',
  month: 'long',
};

/** With an initial capital, which French and Spanish dates have only at the start of a line. */
export function formatEpochDay(
  epochDay: number,
  formatter: Formatter,
  options = LONG_DAY_OPTIONS,
): string {
  const text = formatter.formatDateTime(epochDay * MS_PER_DAY, { ...options, timeZone: 'UTC' });
  return text[0].toUpperCase() + text.slice(1);
}
