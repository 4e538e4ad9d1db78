import type {
  Ephemeris,
  GlonassEphemeris,
  KeplerianEphemeris,
} from '../../../../src/core/gnss/ephemeris/Ephemeris';
import { computeCrc24q } from '../../../../src/core/gnss/model/crc24q';
import {
  addSeconds,
  getLeapSecondCount,
  GLONASS_UTC_OFFSET_S,
  SECONDS_PER_DAY,
} from '../../../../src/core/gnss/model/GpsTime';
import {
  getSatelliteNumber,
  getSatelliteSystem,
} from '../../../../src/core/gnss/model/SatelliteId';
import { GLONASS_SCALES } from '../../../../src/core/gnss/rtcm/decodeEphemeris';
import { COORDINATE_SCALE_M } from '../../../../src/core/gnss/rtcm/decodeMessage';
import { FRAME_PREAMBLE } from '../../../../src/core/gnss/rtcm/FrameSplitter';
import {
  type FieldName,
  KEPLERIAN_LAYOUTS,
  type KeplerianLayout,
} from '../../../../src/core/gnss/rtcm/keplerianLayouts';
import type { Vector3 } from '../../../../src/core/math/vector3';
import { BitWriter } from './BitWriter';

const EPHEMERIS_TYPES = { gps: 1019, glonass: 1020, beidou: 1042, qzss: 1044, galileo: 1046 };
/** URA index 0 and this SISA index both mean 2 m. */
const GALILEO_ACCURACY_INDEX = 100;

export function encodeFrame(payload: Uint8Array): Uint8Array {
  const frame = new Uint8Array(payload.length + 6);
  frame.set([FRAME_PREAMBLE, payload.length >> 8, payload.length]);
  frame.set(payload, 3);
  const crc = computeCrc24q(frame.subarray(0, -3));
  frame.set([crc >> 16, crc >> 8, crc], frame.length - 3);
  return frame;
}

/** The payload of message 1005. */
export function encodeStation(stationId: number, { x, y, z }: Vector3): Uint8Array {
  const writer = new BitWriter().writeInteger(1005, 12).writeInteger(stationId, 12).writeZeros(8);
  for (const coordinateM of [x, y, z]) {
    writer.writeZeros(2).writeInteger(coordinateM / COORDINATE_SCALE_M, 38);
  }
  return writer.getBytes();
}

/** The unscaled value of each field of `layout`. */
export function getKeplerianFields(
  ephemeris: KeplerianEphemeris,
  { system, timeScale }: KeplerianLayout,
): Record<FieldName, number> {
  const orbitTime = addSeconds(ephemeris.referenceTime, -timeScale.offsetS);
  return {
    ...ephemeris,
    satelliteNumber: getSatelliteNumber(ephemeris.satelliteId),
    week: (orbitTime.week - timeScale.weekOffset) % timeScale.weekModulus,
    orbitTimeOfWeekS: orbitTime.timeOfWeekS,
    clockTimeOfWeekS: addSeconds(ephemeris.clockReferenceTime, -timeScale.offsetS).timeOfWeekS,
    accuracyIndex: system === 'galileo' ? GALILEO_ACCURACY_INDEX : 0,
    e5Health: 0,
    unused: 0,
  };
}

function writeGlonassEphemeris(writer: BitWriter, ephemeris: GlonassEphemeris): void {
  const { referenceTime, positionM, velocityMps } = ephemeris;
  const offsetS = GLONASS_UTC_OFFSET_S - getLeapSecondCount(referenceTime);
  const timeOfDayS = (referenceTime.timeOfWeekS + offsetS) % SECONDS_PER_DAY;
  writer.writeInteger(getSatelliteNumber(ephemeris.satelliteId), 6);
  writer.writeInteger(ephemeris.frequencyChannel + 7, 5).writeZeros(18);
  writer.writeInteger(timeOfDayS / GLONASS_SCALES.timeS, 7);
  for (const axis of ['x', 'y', 'z'] as const) {
    writer.writeSignMagnitude(velocityMps[axis] / GLONASS_SCALES.velocityMps, 24);
    writer.writeSignMagnitude(positionM[axis] / GLONASS_SCALES.positionM, 27).writeZeros(5);
  }
  writer.writeZeros(15).writeSignMagnitude(-ephemeris.clockBiasS * 2 ** 30, 22);
  writer.writeZeros(107);
}

/** The payload of the ephemeris message of the satellite's system. */
export function encodeEphemeris(ephemeris: Ephemeris): Uint8Array {
  const messageType = EPHEMERIS_TYPES[getSatelliteSystem(ephemeris.satelliteId)];
  const writer = new BitWriter().writeInteger(messageType, 12);
  if (ephemeris.kind === 'glonass') {
    writeGlonassEphemeris(writer, ephemeris);
  } else {
    const layout = KEPLERIAN_LAYOUTS[messageType];
    const values = getKeplerianFields(ephemeris, layout);
    for (const [name, , bitCount, scale = 1] of layout.fields) {
      writer.writeInteger(values[name] / scale, bitCount);
    }
  }
  return writer.getBytes();
}
