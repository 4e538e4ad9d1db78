import { deepStrictEqual } from 'node:assert';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { BitWriter } from '../../../dev/simulator/gnss/encoding/BitWriter';
import { encodeFrame } from '../../../dev/simulator/gnss/encoding/encodeRtcm';
import { convertCalendarToGpsTime } from '../../../src/core/gnss/model/GpsTime';
import { type FieldName, KEPLERIAN_LAYOUTS } from '../../../src/core/gnss/rtcm/keplerianLayouts';
import { RtcmDecoder } from '../../../src/core/gnss/rtcm/RtcmDecoder';
import { compareEphemerides } from '../../evaluate/rtcm/compareDecodedData';
import { readEphemerides } from '../../gnss/readRecording';

const TIME = convertCalendarToGpsTime([2027, 1, 15, 12, 0, 0]);
const TIME_ARGUMENTS = ['-tr', '2027/01/15', '12:00:00'];

/** A message whose fields all differ, so that a wrong order, width, sign or scale shows. */
function encodeArbitraryEphemeris(messageType: number, satelliteNumber: number): Uint8Array {
  const { fields, timeScale } = KEPLERIAN_LAYOUTS[messageType];
  const fixedValues: Partial<Record<FieldName, number>> = {
    satelliteNumber,
    week: (TIME.week - timeScale.weekOffset) % timeScale.weekModulus,
    orbitTimeOfWeekS: TIME.timeOfWeekS,
    clockTimeOfWeekS: TIME.timeOfWeekS - 240,
    accuracyIndex: 2,
  };
  const writer = new BitWriter().writeInteger(messageType, 12);
  fields.forEach(([name, , bitCount, scale = 1], index) => {
    const fixedValue = fixedValues[name];
    const arbitraryBits = (-1) ** satelliteNumber * Math.sin(index + 1) * 2 ** (bitCount - 1);
    writer.writeInteger(fixedValue === undefined ? arbitraryBits : fixedValue / scale, bitCount);
  });
  return encodeFrame(writer.getBytes());
}

/** The app and RTKLIB's `convbin` must read the same values from each Keplerian ephemeris message. */
export function runCheck(): void {
  const frames = Object.keys(KEPLERIAN_LAYOUTS).flatMap((messageType) =>
    [1, 2].map((satelliteNumber) => encodeArbitraryEphemeris(Number(messageType), satelliteNumber)),
  );
  const bytes = Buffer.concat(frames);
  const decoded = new RtcmDecoder()
    .decodeBytes(bytes, TIME)
    .flatMap((event) => (event.kind === 'ephemeris' ? event.ephemeris : []));
  const directoryPath = mkdtempSync(path.join(tmpdir(), 'convbin-'));
  try {
    const inputPath = path.join(directoryPath, 'input.rtcm3');
    const outputPath = path.join(directoryPath, 'output.nav');
    writeFileSync(inputPath, bytes);
    execFileSync('convbin', [...TIME_ARGUMENTS, '-v', '3.04', '-n', outputPath, inputPath], {
      stdio: 'pipe',
    });
    const ephemerides = readEphemerides(outputPath);
    deepStrictEqual(compareEphemerides(decoded, ephemerides), {
      expectedCount: frames.length,
      mismatches: [],
      additionalCount: 0,
    });
  } finally {
    rmSync(directoryPath, { recursive: true });
  }
}
