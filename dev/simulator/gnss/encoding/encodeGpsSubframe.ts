import type { KeplerianEphemeris } from '../../../../src/core/gnss/ephemeris/Ephemeris';
import { BitReader } from '../../../../src/core/gnss/model/BitReader';
import type { GpsTime } from '../../../../src/core/gnss/model/GpsTime';
import { computeGpsParity } from '../../../../src/core/gnss/navigation-message/gpsParity';
import { type FieldName, KEPLERIAN_LAYOUTS } from '../../../../src/core/gnss/rtcm/keplerianLayouts';
import { BitWriter } from './BitWriter';
import { getKeplerianFields } from './encodeRtcm';

const PREAMBLE = 0x8b;
const SUBFRAME_DURATION_S = 6;

/** IS-GPS-200, figure 20-1. A number is a count of zero bits. Fields are as in RTCM message 1019. */
const SUBFRAME_FIELDS: readonly (readonly (FieldName | number)[])[] = [
  [
    'week',
    2,
    'accuracyIndex',
    'health',
    90,
    'groupDelayS',
    'issueOfData',
    'clockTimeOfWeekS',
    'clockDriftRateSPerS2',
    'clockDriftSPerS',
    'clockBiasS',
    2,
  ],
  [
    'issueOfData',
    32,
    'meanAnomalyRad',
    16,
    'eccentricity',
    16,
    'sqrtSemiMajorAxis',
    'orbitTimeOfWeekS',
    8,
  ],
  [16, 'ascendingNodeRad', 16, 'inclinationRad', 16, 'argumentOfPerigeeRad', 24, 'issueOfData', 16],
];

/** Subframe 1, 2 or 3 of an unperturbed orbit, as Android delivers it: ten words of four bytes. */
export function encodeGpsSubframe(
  ephemeris: KeplerianEphemeris,
  subframeId: number,
  time: GpsTime,
): number[] {
  const layout = KEPLERIAN_LAYOUTS[1019];
  const values = getKeplerianFields(ephemeris, layout);
  const data = new BitWriter().writeInteger(PREAMBLE, 8).writeZeros(16);
  data.writeInteger(Math.floor(time.timeOfWeekS / SUBFRAME_DURATION_S), 17).writeZeros(2);
  data.writeInteger(subframeId, 3).writeZeros(2);
  for (const entry of SUBFRAME_FIELDS[subframeId - 1]) {
    const field = layout.fields.find(([name]) => name === entry);
    const [name, , bitCount, scale = 1] = field ?? ['unused', 'uint', Number(entry)];
    data.writeInteger(values[name] / scale, bitCount);
  }

  const reader = new BitReader(data.getBytes());
  const words = new BitWriter();
  let word = 0;
  while (reader.remainingBitCount > 0) {
    const dataBits = reader.readUnsigned(24);
    word = (dataBits << 6) | computeGpsParity(dataBits, word);
    words.writeInteger(word, 32);
  }
  return Array.from(words.getBytes());
}
