import { Body, HourAngle, Observer } from 'astronomy-engine';

import type { LatLon } from '../geodesy/LatLon';
import { MS_PER_DAY, MS_PER_HOUR } from '../units/time';
import { computeAirlessAltitudeDeg } from './frames';
import {
  ALTITUDE_SCAN_OPTIONS,
  findIntervalsAboveHorizon,
  findRiseAndSetWithin,
  selectCrossings,
} from './riseAndSet';
import { getBody } from './SkyObject';
import { createIntervalAround, findPositiveIntervals, type TimeInterval } from './timeSearch';
import { createTopocentricTrajectory, type Trajectory } from './trajectory';

const TWILIGHT_KINDS = ['civil', 'nautical', 'astronomical'] as const;
type TwilightKind = (typeof TWILIGHT_KINDS)[number];

/** The airless altitude of the Sun's centre at which each twilight ends. */
export const TWILIGHT_ALTITUDES_DEG: Record<TwilightKind, number> = {
  civil: -6,
  nautical: -12,
  astronomical: -18,
};

export interface Twilight {
  readonly kind: TwilightKind;
  /** Whether the Sun gets below this twilight's altitude. If both times are null, it stays below. */
  readonly isLimitReached: boolean;
  readonly duskTimeMs: number | null;
  readonly dawnTimeMs: number | null;
}

/** The interval runs from sunset to sunrise; solar noon replaces an event that does not occur. */
export interface Night extends TimeInterval {
  readonly kind: 'regular' | 'polarDay' | 'polarNight';
  readonly sunsetTimeMs: number | null;
  readonly sunriseTimeMs: number | null;
  readonly twilights: readonly Twilight[];
}

/** From solar noon to solar noon, around the current night or, after sunrise, the next one. */
function findSolarDay(location: LatLon, unixTimeMs: number): TimeInterval {
  const observer = new Observer(location.lat, location.lon, 0);
  const hoursSinceNoon = HourAngle(Body.Sun, new Date(unixTimeMs), observer);
  const midnightTimeMs = unixTimeMs + (12 - hoursSinceNoon) * MS_PER_HOUR;
  const solarDay = createIntervalAround(midnightTimeMs, MS_PER_DAY / 2);
  const hasSunRisen = findIntervalsAboveHorizon(getBody('sun'), location, solarDay).some(
    ({ startTimeMs }) => startTimeMs > midnightTimeMs && startTimeMs <= unixTimeMs,
  );
  return hasSunRisen ? createIntervalAround(midnightTimeMs + MS_PER_DAY, MS_PER_DAY / 2) : solarDay;
}

/** The parts of `interval` in which the Sun is below the altitude that ends twilight `kind`. */
export function findDarkIntervals(
  computeSunKm: Trajectory,
  kind: TwilightKind,
  interval: TimeInterval,
): TimeInterval[] {
  const computeDepthDeg = (timeMs: number): number =>
    TWILIGHT_ALTITUDES_DEG[kind] - computeAirlessAltitudeDeg(computeSunKm(timeMs));
  return findPositiveIntervals(computeDepthDeg, interval, ALTITUDE_SCAN_OPTIONS);
}

function listTwilights(location: LatLon, solarDay: TimeInterval): Twilight[] {
  const computeSunKm = createTopocentricTrajectory(getBody('sun'), location, solarDay.startTimeMs);
  return TWILIGHT_KINDS.map((kind) => {
    const intervals = findDarkIntervals(computeSunKm, kind, solarDay);
    const { riseTimeMs: duskTimeMs, setTimeMs: dawnTimeMs } = selectCrossings(intervals, solarDay);
    return { kind, isLimitReached: intervals.length > 0, duskTimeMs, dawnTimeMs };
  });
}

/** The night that contains `unixTimeMs`, or the next one while the Sun is up. */
export function findNight(location: LatLon, unixTimeMs: number): Night {
  const solarDay = findSolarDay(location, unixTimeMs);
  const { isUp, riseTimeMs, setTimeMs } = findRiseAndSetWithin(getBody('sun'), location, solarDay);
  const polarKind = isUp ? 'polarDay' : 'polarNight';
  return {
    kind: riseTimeMs === null && setTimeMs === null ? polarKind : 'regular',
    startTimeMs: setTimeMs ?? solarDay.startTimeMs,
    endTimeMs: riseTimeMs ?? solarDay.endTimeMs,
    sunsetTimeMs: setTimeMs,
    sunriseTimeMs: riseTimeMs,
    twilights: listTwilights(location, solarDay),
  };
}
