import path from 'node:path';

import { ChunkedDecoder } from '../../../src/core/gnss/ntrip/ChunkedDecoder';
import { parseSourceTable } from '../../../src/core/gnss/ntrip/sourceTable';
import { FrameSplitter } from '../../../src/core/gnss/rtcm/FrameSplitter';
import { RtcmDecoder } from '../../../src/core/gnss/rtcm/RtcmDecoder';
import { parseRinexObservations } from '../../gnss/parseRinexObservations';
import { readGnssText } from '../../gnss/readGnssText';
import { readEphemerides } from '../../gnss/readRecording';
import { createExactFigure, type Figure } from '../../report/figures';
import { findDataFile, listFiles, readPackets } from '../gnss/dataFiles';
import {
  addSlipsAfterGaps,
  compareEphemerides,
  compareEpochs,
  reportComparison,
} from '../rtcm/compareDecodedData';
import type { SuiteContext } from '../SuiteContext';

const FRAME_OVERHEAD_BYTE_COUNT = 6;

interface FrameCounts {
  readonly frame_count: number;
  readonly unframed_byte_count: number;
  readonly frame_count_by_type: Readonly<Record<string, number>>;
}

function countFrames(packets: readonly Uint8Array[]): FrameCounts {
  const splitter = new FrameSplitter();
  const payloads = packets.flatMap((packet) => splitter.extractPayloads(packet));
  const countsByType: Record<string, number> = {};
  for (const payload of payloads) {
    const messageType = (payload[0] << 4) | (payload[1] >> 4);
    countsByType[messageType] = (countsByType[messageType] ?? 0) + 1;
  }
  const framedByteCount =
    Buffer.concat(payloads).length + payloads.length * FRAME_OVERHEAD_BYTE_COUNT;
  return {
    frame_count: payloads.length,
    unframed_byte_count: Buffer.concat(packets).length - framedByteCount,
    frame_count_by_type: countsByType,
  };
}

function evaluateFrames(name: string, actual: FrameCounts, expected: FrameCounts): Figure[] {
  const expectedTypes = Object.entries(expected.frame_count_by_type);
  const equalTypes = expectedTypes.filter(
    ([type, count]) => actual.frame_count_by_type[type] === count,
  );
  return [
    createExactFigure(`${name}, frames`, actual.frame_count, expected.frame_count),
    createExactFigure(`${name}, types with equal counts`, equalTypes.length, expectedTypes.length),
    createExactFigure(
      `${name}, unframed bytes`,
      actual.unframed_byte_count,
      expected.unframed_byte_count,
    ),
  ];
}

function evaluateContent(streamPath: string, packets: readonly Uint8Array[]): Figure[] {
  const { dir: directoryPath, base: name } = path.parse(streamPath);
  const observationPath = findDataFile(directoryPath, name.replace(/rtcm3$/, 'expected.obs'));
  const navigationPath = findDataFile(directoryPath, name.replace(/rtcm3$/, 'expected.nav'));
  const expectedEpochs = observationPath
    ? readGnssText(observationPath, parseRinexObservations)
    : [];
  const expectedEphemerides = navigationPath ? readEphemerides(navigationPath) : [];
  const referenceTime = expectedEpochs.at(0)?.time ?? expectedEphemerides.at(0)?.referenceTime;
  if (referenceTime === undefined) {
    return [];
  }
  const decoder = new RtcmDecoder();
  const events = packets.flatMap((packet) => decoder.decodeBytes(packet, referenceTime));
  const epochs = events.flatMap((event) => (event.kind === 'epoch' ? event.epoch : []));
  const ephemerides = events.flatMap((event) =>
    event.kind === 'ephemeris' ? event.ephemeris : [],
  );
  const expected = addSlipsAfterGaps(epochs, expectedEpochs);
  return [
    ...reportComparison(`${name}, observations`, compareEpochs(epochs, expected.epochs)),
    { label: `${name}, slips after gaps that convbin omits`, value: expected.addedSlipCount },
    ...reportComparison(
      `${name}, ephemerides`,
      compareEphemerides(ephemerides, expectedEphemerides),
    ),
  ];
}

function evaluateStreams(directoryPath: string): Figure[] {
  const countsPath = findDataFile(directoryPath, 'expected_frame_counts.json');
  const expectedCounts: Record<string, FrameCounts> = countsPath
    ? readGnssText(countsPath, JSON.parse)
    : {};
  return Object.entries(expectedCounts).flatMap(([name, expected]) => {
    const streamPath = path.join(directoryPath, name);
    const packets = readPackets(findDataFile(directoryPath, name) ?? streamPath);
    return [
      ...evaluateFrames(name, countFrames(packets), expected),
      ...evaluateContent(streamPath, packets),
    ];
  });
}

function evaluateChunkedBody(filePath: string): Figure[] {
  const decoder = new ChunkedDecoder();
  const counts = countFrames(readPackets(filePath).map((packet) => decoder.decodeBytes(packet)));
  const name = path.basename(filePath);
  return [
    { label: `${name}, frames`, value: counts.frame_count },
    { label: `${name}, chunk errors`, value: Number(decoder.status === 'malformed'), maximum: 0 },
  ];
}

function evaluateSourceTable(filePath: string): Figure {
  const text = readGnssText(filePath, String);
  const expectedCount = new Set(text.match(/^STR;[^;]+/gm)).size;
  return createExactFigure(
    `${path.basename(filePath)}, mountpoints`,
    parseSourceTable(text).length,
    expectedCount,
  );
}

export function evaluateSuite({ dataDirectory }: SuiteContext): Figure[] {
  return [
    ...evaluateStreams(path.join(dataDirectory, 'rtcm3-streams')),
    ...listFiles(path.join(dataDirectory, 'ntrip-chunked-bodies')).flatMap(evaluateChunkedBody),
    ...listFiles(path.join(dataDirectory, 'ntrip-source-tables')).map(evaluateSourceTable),
  ];
}
