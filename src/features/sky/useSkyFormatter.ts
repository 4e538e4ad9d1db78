import { computeEpochDay } from '../../core/astronomy/civilTime';
import { MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND, roundTime } from '../../core/units/time';
import type { Quantity } from '../../i18n/formatters/NumberFormatter';
import { useBearingFormat } from '../../ui/hooks/useBearingFormat';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useRuntime } from '../../ui/hooks/useRuntime';
import type { Observer } from '../observer/model/Observer';

const MAXIMUM_UNDATED_DELAY_MS = 18 * MS_PER_HOUR;

/** Times are in the observer's time zone, rounded to the nearest displayed unit. */
export interface SkyFormatter {
  formatTime(unixTimeMs: number): string;
  formatTimeWithSeconds(unixTimeMs: number): string;
  formatDate(unixTimeMs: number, options: Intl.DateTimeFormatOptions): string;
  /** "Fri 22 Jan". */
  formatDay(unixTimeMs: number): string;
  formatDayAndTime(unixTimeMs: number): string;
  /** The time alone within 18 hours of `nowMs`; otherwise with "tomorrow", "yesterday" or a weekday. */
  formatNearTime(unixTimeMs: number, nowMs: number): string;
  /** "today", "tomorrow" or "in 8 days". */
  formatRelativeDay(unixTimeMs: number, nowMs: number): string;
  /** "38° up" or "12° below". */
  formatAltitude(altitudeDeg: number): Quantity;
  formatAzimuth(azimuthDeg: number): Quantity;
}

export function useSkyFormatter({ source, timeZone }: Observer): SkyFormatter {
  const { deviceLocale } = useRuntime().services;
  const { t, formatter } = useLocalization();
  const formatLocalBearing = useBearingFormat();
  const formatTime = (unixTimeMs: number): string =>
    formatter.formatTime(roundTime(unixTimeMs, MS_PER_MINUTE), timeZone);
  const formatDate = (unixTimeMs: number, options: Intl.DateTimeFormatOptions): string =>
    formatter.formatDateTime(roundTime(unixTimeMs, MS_PER_MINUTE), { ...options, timeZone });
  const formatDay = (unixTimeMs: number): string =>
    formatDate(unixTimeMs, { weekday: 'short', day: 'numeric', month: 'short' });
  const countDays = (unixTimeMs: number, nowMs: number): number =>
    computeEpochDay(roundTime(unixTimeMs, MS_PER_MINUTE), timeZone) -
    computeEpochDay(nowMs, timeZone);

  return {
    formatTime,
    formatDate,
    formatDay,
    formatTimeWithSeconds: (unixTimeMs) =>
      formatter.formatDateTime(roundTime(unixTimeMs, MS_PER_SECOND), {
        hour: '2-digit',
        minute: '2-digit',
        second: '2-digit',
        hourCycle: deviceLocale.is24HourClock() ? 'h23' : 'h12',
        timeZone,
      }),
    formatDayAndTime: (unixTimeMs) =>
      t('units.dayAndTime', { day: formatDay(unixTimeMs), time: formatTime(unixTimeMs) }),
    formatNearTime(unixTimeMs, nowMs) {
      const time = formatTime(unixTimeMs);
      const isNear = Math.abs(unixTimeMs - nowMs) <= MAXIMUM_UNDATED_DELAY_MS;
      const dayCount = isNear ? 0 : countDays(unixTimeMs, nowMs);
      if (dayCount === 0) {
        return time;
      }
      return Math.abs(dayCount) === 1
        ? t(dayCount > 0 ? 'sky.days.tomorrowAt' : 'sky.days.yesterdayAt', { time })
        : `${formatDate(unixTimeMs, { weekday: 'short' })} ${time}`;
    },
    formatRelativeDay(unixTimeMs, nowMs) {
      const count = countDays(unixTimeMs, nowMs);
      return count > 1
        ? t('sky.days.future', { count })
        : t(count === 1 ? 'sky.days.tomorrow' : 'sky.days.today');
    },
    formatAltitude(altitudeDeg) {
      const side = Math.round(altitudeDeg) < 0 ? 'below' : 'above';
      const angle = formatter.formatAngle(Math.abs(altitudeDeg));
      const text = t(`skyObjects.position.${side}`, { angle: angle.text });
      // A language has either a word after the angle, or a sign before it.
      const [value, ...unitWords] = text.split(' ');
      return {
        value,
        unit: unitWords.join(' '),
        text,
        spokenText: t(`sky.spokenAltitude.${side}`, { angle: angle.spokenText }),
      };
    },
    // The magnetic declination is known only for the current position.
    formatAzimuth: source === 'current' ? formatLocalBearing : formatter.formatBearing,
  };
}
