import { computeNorm } from '../../math/vector3';
import {
  addSeconds,
  convertGpsTimeToUnixMs,
  convertUnixMsToGpsTime,
  type GpsTime,
  subtractTimes,
  toGpsSeconds,
} from '../model/GpsTime';
import {
  getSatelliteSystem,
  parseSatelliteId,
  type SatelliteId,
  type SatelliteSystem,
} from '../model/SatelliteId';
import type { Ephemeris } from './Ephemeris';

/** The longest time from `referenceTime` for which the orbit error stays within a few metres. */
const MAXIMUM_AGES_S: Readonly<Record<SatelliteSystem, number>> = {
  gps: 7260,
  galileo: 10_800,
  beidou: 7260,
  glonass: 1860,
  qzss: 7260,
};

/** The size of a constellation that covers the whole Earth. */
const MINIMUM_GLOBAL_SATELLITE_COUNT = 24;

/** The limits enclose all orbits, from GLONASS at 25,500 km to the QZSS apogee at 45,500 km. */
const MINIMUM_ORBIT_RADIUS_M = 2e7;
const MAXIMUM_ORBIT_RADIUS_M = 5e7;
const MAXIMUM_ECCENTRICITY = 0.5;

/** The lowest QZSS health bit describes a signal that the engine does not use. */
const QZSS_HEALTH_MASK = 0b111110;

export function getEphemerisAgeS(ephemeris: Ephemeris, time: GpsTime): number {
  return Math.abs(subtractTimes(time, ephemeris.referenceTime));
}

export function isEphemerisCurrent(ephemeris: Ephemeris, time: GpsTime): boolean {
  return (
    getEphemerisAgeS(ephemeris, time) <= MAXIMUM_AGES_S[getSatelliteSystem(ephemeris.satelliteId)]
  );
}

/**
 * The Unix time until which `ephemerides` are current for `MINIMUM_GLOBAL_SATELLITE_COUNT`
 * satellites. Null when they are current for fewer at `unixTimeMs`.
 */
export function computeValidityEndMs(
  ephemerides: readonly Ephemeris[],
  unixTimeMs: number,
): number | null {
  const time = convertUnixMsToGpsTime(unixTimeMs);
  const endTimesMs = new Map<SatelliteId, number>();
  for (const ephemeris of ephemerides) {
    if (isEphemerisCurrent(ephemeris, time)) {
      const { satelliteId, referenceTime } = ephemeris;
      const maximumAgeS = MAXIMUM_AGES_S[getSatelliteSystem(satelliteId)];
      const endTimeMs = convertGpsTimeToUnixMs(addSeconds(referenceTime, maximumAgeS));
      endTimesMs.set(satelliteId, Math.max(endTimeMs, endTimesMs.get(satelliteId) ?? 0));
    }
  }
  const latestFirst = Array.from(endTimesMs.values()).sort((first, second) => second - first);
  return latestFirst.at(MINIMUM_GLOBAL_SATELLITE_COUNT - 1) ?? null;
}

export function isEphemerisHealthy(ephemeris: Ephemeris): boolean {
  if (ephemeris.kind === 'keplerian' && ephemeris.rangeAccuracyM < 0) {
    return false;
  }
  const isQzss = getSatelliteSystem(ephemeris.satelliteId) === 'qzss';
  return (isQzss ? ephemeris.health & QZSS_HEALTH_MASK : ephemeris.health) === 0;
}

/** False for a record that cannot describe a navigation satellite, such as one of all zeros. */
export function isEphemerisPlausible(ephemeris: Ephemeris): boolean {
  const isGlonass = ephemeris.kind === 'glonass';
  const radiusM = isGlonass ? computeNorm(ephemeris.positionM) : ephemeris.sqrtSemiMajorAxis ** 2;
  return (
    parseSatelliteId(ephemeris.satelliteId) === ephemeris.satelliteId &&
    Number.isFinite(toGpsSeconds(ephemeris.referenceTime)) &&
    radiusM >= MINIMUM_ORBIT_RADIUS_M &&
    radiusM <= MAXIMUM_ORBIT_RADIUS_M &&
    (isGlonass || (ephemeris.eccentricity >= 0 && ephemeris.eccentricity <= MAXIMUM_ECCENTRICITY))
  );
}

/** Returns the records of each satellite whose reference time is nearest to `time`. */
export function selectNearestEphemerides(
  ephemerides: readonly Ephemeris[],
  time: GpsTime,
): Ephemeris[] {
  const minimumAgesS = new Map<SatelliteId, number>();
  for (const ephemeris of ephemerides) {
    const minimumAgeS = minimumAgesS.get(ephemeris.satelliteId) ?? Infinity;
    minimumAgesS.set(
      ephemeris.satelliteId,
      Math.min(minimumAgeS, getEphemerisAgeS(ephemeris, time)),
    );
  }
  return ephemerides.filter(
    (ephemeris) => getEphemerisAgeS(ephemeris, time) === minimumAgesS.get(ephemeris.satelliteId),
  );
}
