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

/** The local date and time of day, as milliseconds since 1970-01-01 00:00 on the same clock. */
function computeLocalTimeMs(unixTimeMs: number, timeZone: string): number {
  return unixTimeMs + computeUtcOffsetMs(unixTimeMs, timeZone);
}

/** A repeated `localTimeMs` gives its first occurrence; a skipped one moves forward by the gap. */
function resolveLocalTimeMs(localTimeMs: number, timeZone: string): number {
  const candidateTimesMs = [-MS_PER_DAY, MS_PER_DAY].map(
    (shiftMs) => localTimeMs - computeUtcOffsetMs(localTimeMs + shiftMs, timeZone),
  );
  const earlierTimeMs = Math.min(...candidateTimesMs);
  const laterTimeMs = Math.max(...candidateTimesMs);
  return earlierTimeMs === laterTimeMs ||
    computeLocalTimeMs(earlierTimeMs, timeZone) === localTimeMs
    ? earlierTimeMs
    : laterTimeMs;
}

export function computeEpochDay(unixTimeMs: number, timeZone: string): number {
  return Math.floor(computeLocalTimeMs(unixTimeMs, timeZone) / MS_PER_DAY);
}

export function computeDayStartTimeMs(epochDay: number, timeZone: string): number {
  return resolveLocalTimeMs(epochDay * MS_PER_DAY, timeZone);
}

/** The times in `interval` at which the local time of day is a multiple of `stepMs`. */
export function listClockTimesMs(
  interval: TimeInterval,
  stepMs: number,
  timeZone: string,
): number[] {
  const [firstIndex, endIndex] = [interval.startTimeMs, interval.endTimeMs].map((timeMs) =>
    Math.ceil(computeLocalTimeMs(timeMs, timeZone) / stepMs),
  );
  return Array.from({ length: endIndex - firstIndex }, (_, index) =>
    resolveLocalTimeMs((firstIndex + index) * stepMs, timeZone),
  );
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

/** The time on `epochDay` that has the local time of day of `unixTimeMs`. */
export function moveToEpochDay(unixTimeMs: number, epochDay: number, timeZone: string): number {
  const shiftMs = (epochDay - computeEpochDay(unixTimeMs, timeZone)) * MS_PER_DAY;
  return resolveLocalTimeMs(computeLocalTimeMs(unixTimeMs, timeZone) + shiftMs, timeZone);
}
