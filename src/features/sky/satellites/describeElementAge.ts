import { classifyEpoch } from '../../../core/astronomy/satellites/elementAge';
import { MS_PER_DAY } from '../../../core/units/time';
import type { Localization } from '../../../i18n/Localization';

const MAXIMUM_DISPLAYED_DAY_COUNT = 365;

/** "Data 7 days old", with a flag after 14 days. A future or very old epoch is given as a date. */
export function describeElementAge(
  epochTimeMs: number,
  nowMs: number,
  { t, formatter }: Localization,
): string {
  const count = Math.trunc((nowMs - epochTimeMs) / MS_PER_DAY);
  if (count < 0 || count > MAXIMUM_DISPLAYED_DAY_COUNT) {
    return t('skySatellites.age.date', { date: formatter.formatDate(epochTimeMs) });
  }
  if (count === 0) {
    return t('skySatellites.age.underOneDay');
  }
  const age = t('skySatellites.age.days', { count });
  return classifyEpoch(epochTimeMs, nowMs) === 'fresh'
    ? age
    : t('skySatellites.age.outdated', { age });
}
