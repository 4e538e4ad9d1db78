import { MoonPhase as computePhaseLongitudeDeg } from 'astronomy-engine';

import type { LatLon } from '../geodesy/LatLon';
import { normalizeDegrees, toRadians } from '../math/angles';
import { MS_PER_DAY, MS_PER_MINUTE } from '../units/time';
import { computeDayInterval, computeDayStartTimeMs, computeEpochDay } from './civilTime';
import {
  computeMoonPhase,
  findMoonQuarterTimeMs,
  MOON_QUARTERS,
  type MoonPhase,
  type MoonPhaseName,
  type MoonQuarter,
  selectIntermediatePhase,
} from './moonPhase';
import { findRiseAndSetWithin, type RiseAndSet } from './riseAndSet';
import { getBody } from './SkyObject';
import { containsTime, type TimeInterval } from './timeSearch';

const MONTHS_PER_YEAR = 12;

interface NamedMoonPhase extends MoonPhase {
  /** It is constant throughout a local day. */
  readonly name: MoonPhaseName;
}

export interface MoonDay {
  readonly epochDay: number;
  /** The phase in the middle of the day. Its name is that of `quarter`, if there is one. */
  readonly phase: NamedMoonPhase;
  /** The quarter that occurs during this local day. */
  readonly quarter: MoonQuarter | null;
}

export interface MoonDetails extends RiseAndSet {
  readonly phase: NamedMoonPhase;
  /** Time since the last new moon; 0 throughout the day of one. */
  readonly ageDays: number;
}

/** Months since January 1970. */
export function computeEpochMonth(epochDay: number): number {
  const date = new Date(epochDay * MS_PER_DAY);
  return (date.getUTCFullYear() - 1970) * MONTHS_PER_YEAR + date.getUTCMonth();
}

export function computeFirstEpochDay(epochMonth: number): number {
  return Date.UTC(1970, epochMonth, 1) / MS_PER_DAY;
}

function createMoonDay(
  epochDay: number,
  startLongitudeDeg: number,
  endLongitudeDeg: number,
): MoonDay {
  const quarterIndex = Math.floor(endLongitudeDeg / 90);
  const quarter =
    quarterIndex === Math.floor(startLongitudeDeg / 90) ? null : MOON_QUARTERS[quarterIndex];
  const longitudeDeg = normalizeDegrees(
    startLongitudeDeg + normalizeDegrees(endLongitudeDeg - startLongitudeDeg) / 2,
  );
  // Ignoring the Moon's latitude and distance changes the fraction by at most 0.003.
  const illuminatedFraction = (1 - Math.cos(toRadians(longitudeDeg))) / 2;
  const name = quarter ?? selectIntermediatePhase(longitudeDeg);
  return { epochDay, quarter, phase: { name, longitudeDeg, illuminatedFraction } };
}

/** One entry for each day of the month, from the phase at each local midnight. */
export function listMoonDays(epochMonth: number, timeZone: string): MoonDay[] {
  const firstEpochDay = computeFirstEpochDay(epochMonth);
  const dayCount = computeFirstEpochDay(epochMonth + 1) - firstEpochDay;
  const longitudesDeg = Array.from({ length: dayCount + 1 }, (_, index) =>
    computePhaseLongitudeDeg(new Date(computeDayStartTimeMs(firstEpochDay + index, timeZone))),
  );
  return Array.from({ length: dayCount }, (_, index) =>
    createMoonDay(firstEpochDay + index, longitudesDeg[index], longitudesDeg[index + 1]),
  );
}

function computeMoonDay(epochDay: number, { startTimeMs, endTimeMs }: TimeInterval): MoonDay {
  return createMoonDay(
    epochDay,
    computePhaseLongitudeDeg(new Date(startTimeMs)),
    computePhaseLongitudeDeg(new Date(endTimeMs)),
  );
}

/** The name that the calendar gives to the local day of `unixTimeMs`. */
export function findMoonPhaseName(unixTimeMs: number, timeZone: string): MoonPhaseName {
  const epochDay = computeEpochDay(unixTimeMs, timeZone);
  return computeMoonDay(epochDay, computeDayInterval(epochDay, timeZone)).phase.name;
}

/**
 * The rise and set within `epochDay`; once the Moon has risen today, the set that follows that rise.
 * Phase and age are those of `nowMs`, or of another day's middle.
 */
export function computeMoonDetails(
  epochDay: number,
  location: LatLon,
  timeZone: string,
  nowMs: number,
): MoonDetails {
  const moon = getBody('moon');
  const interval = computeDayInterval(epochDay, timeZone);
  const { startTimeMs, endTimeMs } = interval;
  const isToday = containsTime(interval, nowMs);
  const timeMs = isToday ? nowMs : (startTimeMs + endTimeMs) / 2;
  const day = computeMoonDay(epochDay, interval);
  const crossings = findRiseAndSetWithin(moon, location, interval);
  const hasRisenToday = isToday && crossings.riseTimeMs !== null && crossings.riseTimeMs <= nowMs;
  return {
    ...(hasRisenToday
      ? findRiseAndSetWithin(moon, location, {
          startTimeMs: crossings.riseTimeMs - MS_PER_MINUTE,
          endTimeMs: crossings.riseTimeMs + MS_PER_DAY,
        })
      : crossings),
    phase: { ...computeMoonPhase(timeMs), name: day.phase.name },
    ageDays:
      day.quarter === 'new'
        ? 0
        : (timeMs - findMoonQuarterTimeMs('new', timeMs, 'previous')) / MS_PER_DAY,
  };
}
