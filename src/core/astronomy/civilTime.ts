import { MS_PER_DAY, MS_PER_MINUTE } from '../units/time';
import type { TimeInterval } from './timeSearch';

// An epoch day identifies a calendar date: it counts days since 1970-01-01, in no time zone.

const cachedFormats = new Map<string, Intl.DateTimeFormat>();

function getNumericFormat(timeZone: string): Intl.DateTimeFormat {
  const format =
    cachedFormats.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      hourCycle: 'h23',
    });
  cachedFormats.set(timeZone, format);
  return format;
}

/**
 * Hermes leaves the hour cycle to the system's formatter: on Android it requests the hours 1 to 24,
 * and on iOS the user's 12-hour setting can override `hourCycle`.
 */
function normalizeHour(hour: number, formattedText: string): number {
  if (/[AP]M$/.test(formattedText)) {
    return (hour % 12) + (formattedText.endsWith('PM') ? 12 : 0);
  }
  return hour % 24;
}

/** Local time minus UTC, with daylight saving. */
function computeUtcOffsetMs(unixTimeMs: number, timeZone: string): number {
  const minuteTimeMs = Math.floor(unixTimeMs / MS_PER_MINUTE) * MS_PER_MINUTE;
  const text = getNumericFormat(timeZone).format(minuteTimeMs);
  const [month, day, year, hour, minute] = text.split(/\D+/).map(Number);
  return Date.UTC(year, month - 1, day, normalizeHour(hour, text), minute) - minuteTimeMs;
}

export function computeEpochDay(unixTimeMs: number, timeZone: string): number {
  return Math.floor((unixTimeMs + computeUtcOffsetMs(unixTimeMs, timeZone)) / MS_PER_DAY);
}

export function computeDayStartTimeMs(epochDay: number, timeZone: string): number {
  const utcMidnightMs = epochDay * MS_PER_DAY;
  // The offsets differ around a clock change, which in some zones skips or repeats midnight.
  const candidateTimesMs = [-MS_PER_DAY, MS_PER_DAY].map(
    (shiftMs) => utcMidnightMs - computeUtcOffsetMs(utcMidnightMs + shiftMs, timeZone),
  );
  const earlierTimeMs = Math.min(...candidateTimesMs);
  const laterTimeMs = Math.max(...candidateTimesMs);
  return earlierTimeMs === laterTimeMs || computeEpochDay(earlierTimeMs, timeZone) === epochDay
    ? earlierTimeMs
    : laterTimeMs;
}

/** From local midnight to local midnight: 23 or 25 hours on the day of a clock change. */
export function computeDayInterval(epochDay: number, timeZone: string): TimeInterval {
  return {
    startTimeMs: computeDayStartTimeMs(epochDay, timeZone),
    endTimeMs: computeDayStartTimeMs(epochDay + 1, timeZone),
  };
}

/** Returns text such as "UTC+2", "UTC−3:30" or "UTC". */
export function formatUtcOffset(unixTimeMs: number, timeZone: string): string {
  const offsetMinutes = computeUtcOffsetMs(unixTimeMs, timeZone) / MS_PER_MINUTE;
  if (offsetMinutes === 0) {
    return 'UTC';
  }
  const hourCount = Math.floor(Math.abs(offsetMinutes) / 60);
  const minuteCount = Math.abs(offsetMinutes) % 60;
  return `UTC${offsetMinutes > 0 ? '+' : '−'}${hourCount}${minuteCount > 0 ? `:${minuteCount}` : ''}`;
}

/**
 * Returns the time of day of `unixTimeMs` on `epochDay`. It is measured back from the end of the
 * day, so that a daylight-saving change in the early morning does not shift an evening time.
 */
export function moveToEpochDay(unixTimeMs: number, epochDay: number, timeZone: string): number {
  const sourceDay = computeDayInterval(computeEpochDay(unixTimeMs, timeZone), timeZone);
  const { startTimeMs, endTimeMs } = computeDayInterval(epochDay, timeZone);
  return Math.max(startTimeMs, endTimeMs - (sourceDay.endTimeMs - unixTimeMs));
}
