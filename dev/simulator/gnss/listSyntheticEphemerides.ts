import type {
  Ephemeris,
  GlonassEphemeris,
  KeplerianEphemeris,
} from '../../../src/core/gnss/ephemeris/Ephemeris';
import { EARTH_ROTATION_RATE_RAD_PER_S } from '../../../src/core/gnss/model/constants';
import { addSeconds, type GpsTime, toGpsSeconds } from '../../../src/core/gnss/model/GpsTime';
import {
  createSatelliteId,
  getSatelliteNumber,
  type SatelliteId,
} from '../../../src/core/gnss/model/SatelliteId';
import { computeSatelliteState } from '../../../src/core/gnss/orbit/computeSatelliteState';
import { normalizeSignedDegrees, toDegrees, toRadians } from '../../../src/core/math/angles';
import { ZERO_VECTOR } from '../../../src/core/math/vector3';
import { getSystemTimeS } from './gnssTime';

const EPHEMERIS_INTERVAL_S = 3600;
const GLONASS_EPHEMERIS_INTERVAL_S = 1800;

/** Circular orbits with the real radii and inclinations. BeiDou numbers below 6 are geostationary. */
const DESIGNS = [
  {
    system: 'gps',
    firstNumber: 1,
    satelliteCount: 24,
    planeCount: 6,
    sqrtSemiMajorAxis: 5153.5,
    inclinationDeg: 55,
  },
  {
    system: 'galileo',
    firstNumber: 11,
    satelliteCount: 18,
    planeCount: 3,
    sqrtSemiMajorAxis: 5440.5,
    inclinationDeg: 56,
  },
  {
    system: 'beidou',
    firstNumber: 27,
    satelliteCount: 15,
    planeCount: 3,
    sqrtSemiMajorAxis: 5282.5,
    inclinationDeg: 55,
  },
  {
    system: 'glonass',
    firstNumber: 1,
    satelliteCount: 12,
    planeCount: 3,
    sqrtSemiMajorAxis: 5050.5,
    inclinationDeg: 65,
  },
] as const;

const UNPERTURBED_ORBIT = {
  kind: 'keplerian',
  health: 0,
  rangeAccuracyM: 2,
  clockDriftSPerS: 0,
  clockDriftRateSPerS2: 0,
  groupDelayS: 0,
  secondGroupDelayS: 0,
  eccentricity: 0,
  meanMotionCorrectionRadPerS: 0,
  argumentOfPerigeeRad: 0,
  inclinationRateRadPerS: 0,
  ascendingNodeRateRadPerS: 0,
  latitudeCosineRad: 0,
  latitudeSineRad: 0,
  radiusCosineM: 0,
  radiusSineM: 0,
  inclinationCosineRad: 0,
  inclinationSineRad: 0,
} as const;

function wrapRadians(angleRad: number): number {
  return toRadians(normalizeSignedDegrees(toDegrees(angleRad)));
}

function createOrbit(
  design: (typeof DESIGNS)[number],
  satelliteId: SatelliteId,
  referenceTime: GpsTime,
): KeplerianEphemeris {
  const { system, firstNumber, satelliteCount, planeCount, sqrtSemiMajorAxis } = design;
  const index = getSatelliteNumber(satelliteId) - firstNumber;
  const gpsS = toGpsSeconds(referenceTime);
  const gravitationalParameter =
    system === 'gps' || system === 'glonass' ? 3.986005e14 : 3.986004418e14;
  const meanMotionRadPerS = Math.sqrt(gravitationalParameter) / sqrtSemiMajorAxis ** 3;
  // The node is given at the start of the week, so it follows the Earth's rotation from week to week.
  const weekStartS = gpsS - getSystemTimeS(referenceTime, system === 'beidou' ? 'beidou' : 'gps');
  const planeRad = (2 * Math.PI * index) / planeCount + satelliteCount;
  const issueOfData = Math.floor(gpsS / EPHEMERIS_INTERVAL_S) % 32;
  return {
    ...UNPERTURBED_ORBIT,
    satelliteId,
    referenceTime,
    clockReferenceTime: referenceTime,
    issueOfData,
    clockIssueOfData: issueOfData,
    galileoMessage: system === 'galileo' ? 'inav' : undefined,
    clockBiasS: (index - 8) * 2 ** -16,
    sqrtSemiMajorAxis,
    inclinationRad: toRadians(design.inclinationDeg),
    ascendingNodeRad: wrapRadians(planeRad - EARTH_ROTATION_RATE_RAD_PER_S * weekStartS),
    meanAnomalyRad: wrapRadians((2 * Math.PI * index) / satelliteCount + meanMotionRadPerS * gpsS),
  };
}

function convertToStateVector(orbit: KeplerianEphemeris): GlonassEphemeris {
  const { satelliteId, referenceTime, health } = orbit;
  return {
    ...computeSatelliteState(orbit, referenceTime),
    kind: 'glonass',
    satelliteId,
    referenceTime,
    health,
    frequencyChannel: getSatelliteNumber(satelliteId) - 7,
    lunisolarAccelerationMps2: ZERO_VECTOR,
  };
}

/** The ephemerides nearest to `time` of four synthetic satellite systems. */
export function listSyntheticEphemerides(time: GpsTime): Ephemeris[] {
  return DESIGNS.flatMap((design) => {
    const { system, firstNumber, satelliteCount } = design;
    const intervalS = system === 'glonass' ? GLONASS_EPHEMERIS_INTERVAL_S : EPHEMERIS_INTERVAL_S;
    const systemTimeS = getSystemTimeS(time, system);
    const referenceTime = addSeconds(
      time,
      Math.round(systemTimeS / intervalS) * intervalS - systemTimeS,
    );
    return Array.from({ length: satelliteCount }, (_, index) =>
      createSatelliteId(system, firstNumber + index),
    )
      .filter((satelliteId) => satelliteId !== null)
      .map((satelliteId) => createOrbit(design, satelliteId, referenceTime))
      .map((orbit) => (system === 'glonass' ? convertToStateVector(orbit) : orbit));
  });
}
