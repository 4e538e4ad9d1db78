import { MS_PER_SECOND } from '../../units/time';

/**
 * An instant in GPS time, which started at 1980-01-06 00:00:00 UTC and has no leap seconds. The two
 * fields resolve 0.12 ns; a single count of seconds resolves 240 ns.
 */
export interface GpsTime {
  /** Full week number, without rollover. */
  readonly week: number;
  /** In [0, 604800). */
  readonly timeOfWeekS: number;
}

export const SECONDS_PER_DAY = 86_400;
export const SECONDS_PER_WEEK = 7 * SECONDS_PER_DAY;

/** BeiDou time is GPS time minus 14 s, and its week 0 is GPS week 1356. */
export const BEIDOU_TIME_OFFSET_S = 14;
export const BEIDOU_WEEK_OFFSET = 1356;

/** Galileo has the time of week of GPS, and its week 0 is GPS week 1024. */
export const GALILEO_WEEK_OFFSET = 1024;

/** GLONASS time is UTC plus 3 h. */
export const GLONASS_UTC_OFFSET_S = 3 * 3600;

const GPS_EPOCH_UNIX_MS = Date.UTC(1980, 0, 6);

/** GPS time minus UTC, from each date on. Source: IERS Bulletin C. */
const LEAP_SECOND_STEPS = [
  { startUnixMs: Date.UTC(2017, 0, 1), leapSecondCount: 18 },
  { startUnixMs: Date.UTC(2015, 6, 1), leapSecondCount: 17 },
  { startUnixMs: Date.UTC(2012, 6, 1), leapSecondCount: 16 },
  { startUnixMs: Date.UTC(2009, 0, 1), leapSecondCount: 15 },
  { startUnixMs: Date.UTC(2006, 0, 1), leapSecondCount: 14 },
];
const LEAP_SECOND_COUNT_FROM_1999 = 13;

/** Carries a `timeOfWeekS` outside [0, 604800) into `week`. */
export function createGpsTime(week: number, timeOfWeekS: number): GpsTime {
  const carriedWeekCount = Math.floor(timeOfWeekS / SECONDS_PER_WEEK);
  return {
    week: week + carriedWeekCount,
    timeOfWeekS: timeOfWeekS - carriedWeekCount * SECONDS_PER_WEEK,
  };
}

export function addSeconds(time: GpsTime, durationS: number): GpsTime {
  return createGpsTime(time.week, time.timeOfWeekS + durationS);
}

/** Returns `time` minus `reference`, in seconds. */
export function subtractTimes(time: GpsTime, reference: GpsTime): number {
  return (
    (time.week - reference.week) * SECONDS_PER_WEEK + (time.timeOfWeekS - reference.timeOfWeekS)
  );
}

/** Seconds since the start of GPS time. */
export function toGpsSeconds(time: GpsTime): number {
  return time.week * SECONDS_PER_WEEK + time.timeOfWeekS;
}

/** Converts a date and time that are already in the GPS time scale. `month` is in [1, 12]. */
export function convertCalendarToGpsTime([
  year,
  month,
  day,
  hour,
  minute,
  second,
]: readonly number[]): GpsTime {
  const minuteStartS =
    (Date.UTC(year, month - 1, day, hour, minute) - GPS_EPOCH_UNIX_MS) / MS_PER_SECOND;
  return addSeconds(createGpsTime(0, minuteStartS), second);
}

/** GPS time minus UTC, for a `time` from 1999 on. */
export function getLeapSecondCount(time: GpsTime): number {
  const calendarMs = GPS_EPOCH_UNIX_MS + toGpsSeconds(time) * MS_PER_SECOND;
  const step = LEAP_SECOND_STEPS.find(
    ({ startUnixMs, leapSecondCount }) =>
      calendarMs - leapSecondCount * MS_PER_SECOND >= startUnixMs,
  );
  return step?.leapSecondCount ?? LEAP_SECOND_COUNT_FROM_1999;
}

export function convertUnixMsToGpsTime(unixMs: number): GpsTime {
  const step = LEAP_SECOND_STEPS.find(({ startUnixMs }) => unixMs >= startUnixMs);
  const leapSecondCount = step?.leapSecondCount ?? LEAP_SECOND_COUNT_FROM_1999;
  return createGpsTime(0, (unixMs - GPS_EPOCH_UNIX_MS) / MS_PER_SECOND + leapSecondCount);
}

export function convertGpsTimeToUnixMs(time: GpsTime): number {
  return GPS_EPOCH_UNIX_MS + (toGpsSeconds(time) - getLeapSecondCount(time)) * MS_PER_SECOND;
}

/** Returns the instant nearest to `reference` that is `offsetS` into a day or week. */
function resolvePeriodicTime(offsetS: number, periodS: number, reference: GpsTime): GpsTime {
  const periodCount = Math.round((reference.timeOfWeekS - offsetS) / periodS);
  return createGpsTime(reference.week, offsetS + periodCount * periodS);
}

/** Returns the instant nearest to `reference` with this GPS `timeOfWeekS`. */
export function resolveTimeOfWeek(timeOfWeekS: number, reference: GpsTime): GpsTime {
  return resolvePeriodicTime(timeOfWeekS, SECONDS_PER_WEEK, reference);
}

/** Returns the instant nearest to `reference` with this `timeOfDayS` in GLONASS time. */
export function resolveGlonassTimeOfDay(timeOfDayS: number, reference: GpsTime): GpsTime {
  const gpsTimeOfDayS = timeOfDayS - GLONASS_UTC_OFFSET_S + getLeapSecondCount(reference);
  return resolvePeriodicTime(gpsTimeOfDayS, SECONDS_PER_DAY, reference);
}

/** Returns the week nearest to `referenceWeek` that equals `truncatedWeek` modulo `modulus`. */
export function resolveWeek(truncatedWeek: number, modulus: number, referenceWeek: number): number {
  return truncatedWeek + Math.round((referenceWeek - truncatedWeek) / modulus) * modulus;
}
