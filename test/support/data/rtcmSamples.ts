import { concatBytes } from '@noble/hashes/utils.js';

import { BitWriter } from '../../../dev/simulator/gnss/encoding/BitWriter';
import { encodeFrame } from '../../../dev/simulator/gnss/encoding/encodeRtcm';
import { ANTENNAS, SyntheticReceiver } from '../../../dev/simulator/gnss/SyntheticReceiver';
import { ZERO_VECTOR } from '../../../src/core/math/vector3';

export const SAMPLE_TIME = { week: 2453, timeOfWeekS: 506_478 };
export const SAMPLE_POSITION_ECEF_M = { x: 4_201_000, y: 169_000, z: 4_780_000 };

export const SAMPLE_SATELLITES = new SyntheticReceiver(ANTENNAS.survey, 1).measureSatellites(
  SAMPLE_TIME,
  {
    positionEcefM: SAMPLE_POSITION_ECEF_M,
    velocityEnuMps: ZERO_VECTOR,
  },
);

export function encodeFrames(payloads: Uint8Array[]) {
  return concatBytes(...payloads.map(encodeFrame));
}

/** Message 1004 with G05 at 70 light milliseconds plus 100 m, and no L2 signal. */
export function encodeLegacyMessage({
  timeOfWeekS = SAMPLE_TIME.timeOfWeekS,
  lockIndicator = 10,
  phaseOffsetM = 0,
  stationId = 1,
} = {}) {
  const writer = new BitWriter().writeInteger(1004, 12).writeInteger(stationId, 12);
  writer
    .writeInteger(timeOfWeekS * 1000, 30)
    .writeInteger(1, 6)
    .writeZeros(4);
  writer
    .writeInteger(5, 6)
    .writeInteger(5000, 25)
    .writeInteger(phaseOffsetM / 0.0005, 20);
  writer.writeInteger(lockIndicator, 7).writeInteger(70, 8).writeInteger(180, 8).writeZeros(2);
  return writer.writeInteger(0x2000, 14).writeInteger(0x80000, 20).writeZeros(15).getBytes();
}

/** Calls `handleMutation` with seeded variants of `samples`: changed bytes, and often truncated. */
export function generateMutations(samples: Uint8Array[], mutationCount: number, handleMutation) {
  let state = 1;
  function generateInteger(limit: number) {
    state = (state * 48_271) % 2_147_483_647;
    return state % limit;
  }
  for (let index = 0; index < mutationCount; index += 1) {
    const bytes = samples[index % samples.length].slice();
    for (let changeCount = 1 + generateInteger(4); changeCount > 0; changeCount -= 1) {
      bytes[generateInteger(bytes.length)] = generateInteger(256);
    }
    handleMutation(bytes.subarray(0, generateInteger(10 * bytes.length)));
  }
}
