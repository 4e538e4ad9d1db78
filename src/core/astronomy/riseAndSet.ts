import type { LatLon } from '../geodesy/LatLon';
import type { Vector3 } from '../math/vector3';
import { MS_PER_HOUR } from '../units/time';
import {
  computeAngularRadiusDeg,
  MOON_RADIUS_KM,
  type NaturalObject,
  SUN_RADIUS_KM,
} from './ephemeris';
import { computeAirlessAltitudeDeg, convertEnuToHorizontal } from './frames';
import { computeTopocentricVectorKm } from './horizontalPosition';
import { findPositiveIntervals, type TimeInterval } from './timeSearch';
import { createTopocentricTrajectory } from './trajectory';

/** The conventional refraction at the horizon, 34′. */
const HORIZON_REFRACTION_DEG = 34 / 60;
const RADII_KM: Partial<Record<string, number>> = { sun: SUN_RADIUS_KM, moon: MOON_RADIUS_KM };
/** Exceeds the time between two meridian transits of the Moon, about 24 h 50 min. */
const SEARCH_RADIUS_MS = 26 * MS_PER_HOUR;

/** Near the horizon, an altitude changes by at most 2° within an hour of its extremum. */
export const ALTITUDE_SCAN_OPTIONS = { stepMs: 2 * MS_PER_HOUR, grazingMargin: 2 };

/** A time is null when the object does not cross the horizon within the searched interval. */
export interface HorizonCrossings {
  readonly riseTimeMs: number | null;
  readonly setTimeMs: number | null;
}

export interface RiseAndSet extends HorizonCrossings {
  readonly isUp: boolean;
}

/** 0 for every object but the Sun and the Moon. */
export function computeDiscRadiusDeg(object: NaturalObject, lineOfSightKm: Vector3): number {
  return computeAngularRadiusDeg(RADII_KM[object.id] ?? 0, lineOfSightKm);
}

function computeLimbAltitudeDeg(object: NaturalObject, lineOfSightKm: Vector3): number {
  const radiusDeg = computeDiscRadiusDeg(object, lineOfSightKm);
  return computeAirlessAltitudeDeg(lineOfSightKm) + radiusDeg + HORIZON_REFRACTION_DEG;
}

export function isAboveHorizon(
  object: NaturalObject,
  location: LatLon,
  unixTimeMs: number,
): boolean {
  const lineOfSightKm = computeTopocentricVectorKm(object, location, unixTimeMs);
  return lineOfSightKm !== null && computeLimbAltitudeDeg(object, lineOfSightKm) > 0;
}

/** The parts of `interval` in which the upper limb is above a sea-level horizon. */
export function findIntervalsAboveHorizon(
  object: NaturalObject,
  location: LatLon,
  interval: TimeInterval,
): TimeInterval[] {
  const computeVectorKm = createTopocentricTrajectory(object, location, interval.startTimeMs);
  return findPositiveIntervals(
    (timeMs) => computeLimbAltitudeDeg(object, computeVectorKm(timeMs)),
    interval,
    ALTITUDE_SCAN_OPTIONS,
  );
}

/** The first rise and the first set of `upIntervals`. An end of `searchInterval` is neither. */
export function selectCrossings(
  upIntervals: readonly TimeInterval[],
  searchInterval: TimeInterval,
): HorizonCrossings {
  const rising = upIntervals.find(({ startTimeMs }) => startTimeMs > searchInterval.startTimeMs);
  const setting = upIntervals.find(({ endTimeMs }) => endTimeMs < searchInterval.endTimeMs);
  return { riseTimeMs: rising?.startTimeMs ?? null, setTimeMs: setting?.endTimeMs ?? null };
}

/** The first rise and the first set in `interval`, in either order. `isUp` holds at its start. */
export function findRiseAndSetWithin(
  object: NaturalObject,
  location: LatLon,
  interval: TimeInterval,
): RiseAndSet {
  const upIntervals = findIntervalsAboveHorizon(object, location, interval);
  const isUp = upIntervals[0]?.startTimeMs === interval.startTimeMs;
  return { isUp, ...selectCrossings(upIntervals, interval) };
}

/**
 * For an object that is up, its last rise and its next set; otherwise its next rise and the set that
 * follows. Each is searched for 26 hours.
 */
export function findRiseAndSet(
  object: NaturalObject,
  location: LatLon,
  unixTimeMs: number,
): RiseAndSet {
  const startTimeMs = unixTimeMs - SEARCH_RADIUS_MS;
  const upInterval = findIntervalsAboveHorizon(object, location, {
    startTimeMs,
    endTimeMs: unixTimeMs + 2 * SEARCH_RADIUS_MS,
  }).find(({ endTimeMs }) => endTimeMs > unixTimeMs);
  if (upInterval === undefined || upInterval.startTimeMs > unixTimeMs + SEARCH_RADIUS_MS) {
    return { isUp: false, riseTimeMs: null, setTimeMs: null };
  }
  const endTimeMs = Math.max(unixTimeMs, upInterval.startTimeMs) + SEARCH_RADIUS_MS;
  return {
    isUp: upInterval.startTimeMs <= unixTimeMs,
    ...selectCrossings([upInterval], { startTimeMs, endTimeMs }),
  };
}

/** The first upper meridian transit after `startTimeMs`, and the altitude at that time. */
export function findCulmination(
  object: NaturalObject,
  location: LatLon,
  startTimeMs: number,
): { timeMs: number; altitudeDeg: number } {
  const computeVectorKm = createTopocentricTrajectory(object, location, startTimeMs);
  const interval = { startTimeMs, endTimeMs: startTimeMs + SEARCH_RADIUS_MS };
  // The transit ends the interval in which the object is east of the meridian.
  const [{ endTimeMs: timeMs }] = findPositiveIntervals(
    (unixTimeMs) => computeVectorKm(unixTimeMs).x,
    interval,
    ALTITUDE_SCAN_OPTIONS,
  );
  return { timeMs, altitudeDeg: convertEnuToHorizontal(computeVectorKm(timeMs)).altitudeDeg };
}
