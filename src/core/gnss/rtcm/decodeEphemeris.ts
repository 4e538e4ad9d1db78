import { METRES_PER_KILOMETRE } from '../../units/length';
import { convertSisaIndexToMetres, convertUraIndexToMetres } from '../ephemeris/Ephemeris';
import type { BitReader } from '../model/BitReader';
import {
  createGpsTime,
  type GpsTime,
  resolveGlonassTimeOfDay,
  resolveTimeOfWeek,
  resolveWeek,
  SECONDS_PER_WEEK,
  subtractTimes,
} from '../model/GpsTime';
import { createSatelliteId } from '../model/SatelliteId';
import type { FieldName, KeplerianLayout } from './keplerianLayouts';
import { decodeGlonassChannel } from './observationFields';
import type { EphemerisMessage } from './RtcmMessage';

/** 4 h exceeds the longest time for which an ephemeris counts as current, Galileo's 3 h. */
const WEEK_BOUNDARY_MARGIN_S = 4 * 3600;

/** DF110 to DF113, converted from kilometres. */
export const GLONASS_SCALES = {
  timeS: 900,
  velocityMps: 2 ** -20 * METRES_PER_KILOMETRE,
  positionM: 2 ** -11 * METRES_PER_KILOMETRE,
  accelerationMps2: 2 ** -30 * METRES_PER_KILOMETRE,
};

/**
 * `week` is that of the transmission, so near a week boundary the orbit's time can be in the
 * adjacent week. Elsewhere `week` decides, so that a week-old record does not appear current.
 */
function resolveOrbitTime(week: number, timeOfWeekS: number, referenceTime: GpsTime): GpsTime {
  const nearestTime = resolveTimeOfWeek(timeOfWeekS, referenceTime);
  const offsetS = subtractTimes(nearestTime, createGpsTime(week, 0));
  const isNearWeek =
    offsetS >= -WEEK_BOUNDARY_MARGIN_S && offsetS <= SECONDS_PER_WEEK + WEEK_BOUNDARY_MARGIN_S;
  return isNearWeek ? nearestTime : createGpsTime(week, timeOfWeekS);
}

function readFields(reader: BitReader, layout: KeplerianLayout): Record<FieldName, number> {
  const values: Record<string, number> = { health: 0, e5Health: 0, secondGroupDelayS: 0 };
  for (const [name, type, bitCount, scale = 1] of layout.fields) {
    values[name] =
      (type === 'int' ? reader.readSigned(bitCount) : reader.readUnsigned(bitCount)) * scale;
  }
  // Galileo has one issue of data for both the orbit and the clock.
  values.clockIssueOfData ??= values.issueOfData;
  return values;
}

/** Messages 1019, 1042, 1044, 1045 and 1046. Returns null for an unknown satellite. */
export function decodeKeplerianEphemeris(
  reader: BitReader,
  layout: KeplerianLayout,
  referenceTime: GpsTime,
): EphemerisMessage | null {
  const {
    satelliteNumber,
    week,
    orbitTimeOfWeekS,
    clockTimeOfWeekS,
    accuracyIndex,
    e5Health,
    unused,
    ...parameters
  } = readFields(reader, layout);
  const { system, galileoMessage } = layout;
  const satelliteId = createSatelliteId(system, satelliteNumber);
  if (satelliteId === null) {
    return null;
  }
  const { weekOffset, weekModulus, offsetS } = layout.timeScale;
  const gpsWeek = resolveWeek(week + weekOffset, weekModulus, referenceTime.week);
  const orbitTime = resolveOrbitTime(gpsWeek, orbitTimeOfWeekS + offsetS, referenceTime);
  const convertAccuracy = system === 'galileo' ? convertSisaIndexToMetres : convertUraIndexToMetres;
  return {
    kind: 'ephemeris',
    ephemeris: {
      ...parameters,
      kind: 'keplerian',
      satelliteId,
      galileoMessage,
      referenceTime: orbitTime,
      clockReferenceTime: resolveTimeOfWeek(clockTimeOfWeekS + offsetS, orbitTime),
      rangeAccuracyM: convertAccuracy(accuracyIndex),
      health: parameters.health + e5Health,
    },
  };
}

/** Message 1020. Returns null for an unknown satellite or frequency channel. */
export function decodeGlonassEphemeris(
  reader: BitReader,
  referenceTime: GpsTime,
): EphemerisMessage | null {
  const satelliteId = createSatelliteId('glonass', reader.readUnsigned(6));
  const frequencyChannel = decodeGlonassChannel(reader.readUnsigned(5));
  reader.skipBits(16); // Almanac health, P1 and the frame time.
  const health = reader.readUnsigned(1);
  reader.skipBits(1); // P2.
  const timeOfDayS = reader.readUnsigned(7) * GLONASS_SCALES.timeS;
  const [x, y, z] = Array.from({ length: 3 }, () => ({
    velocityMps: reader.readSignMagnitude(24) * GLONASS_SCALES.velocityMps,
    positionM: reader.readSignMagnitude(27) * GLONASS_SCALES.positionM,
    accelerationMps2: reader.readSignMagnitude(5) * GLONASS_SCALES.accelerationMps2,
  }));
  reader.skipBits(1); // P3.
  const clockDriftSPerS = reader.readSignMagnitude(11) * 2 ** -40;
  reader.skipBits(3); // P and ln.
  const clockBiasS = -reader.readSignMagnitude(22) * 2 ** -30;
  if (satelliteId === null || frequencyChannel === null) {
    return null;
  }
  return {
    kind: 'ephemeris',
    ephemeris: {
      kind: 'glonass',
      satelliteId,
      frequencyChannel,
      health,
      referenceTime: resolveGlonassTimeOfDay(timeOfDayS, referenceTime),
      clockBiasS,
      clockDriftSPerS,
      positionM: { x: x.positionM, y: y.positionM, z: z.positionM },
      velocityMps: { x: x.velocityMps, y: y.velocityMps, z: z.velocityMps },
      lunisolarAccelerationMps2: {
        x: x.accelerationMps2,
        y: y.accelerationMps2,
        z: z.accelerationMps2,
      },
    },
  };
}
