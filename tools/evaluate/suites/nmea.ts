import path from 'node:path';

import type { FixType } from '../../../src/core/gnss/model/Solution';
import { NmeaDecoder, type NmeaEpoch } from '../../../src/core/gnss/nmea/NmeaDecoder';
import { parseSentence } from '../../../src/core/gnss/nmea/parseSentence';
import { SentenceSplitter } from '../../../src/core/gnss/nmea/SentenceSplitter';
import { createExactFigure, type Figure } from '../../report/figures';
import { listFiles, readPackets } from '../gnss/dataFiles';
import type { SuiteContext } from '../SuiteContext';

type ValuesByLabel = Readonly<Record<string, number | null | undefined>>;

interface LogSummary {
  readonly counts: Readonly<Record<string, number>>;
  readonly values: ValuesByLabel;
}

const VALUE_TOLERANCE = 1e-9;

/** From the README of the logs. A log that is not listed has its counts printed without limits. */
const EXPECTED_SUMMARIES: Readonly<Record<string, LogSummary | undefined>> = {
  trimble_10hz: {
    counts: {
      sentences: 244,
      'GST sentences': 0,
      'single epochs': 104,
      'float epochs': 0,
      'fixed epochs': 18,
    },
    values: {
      'first fixed time': 13 * 3600 + 38 * 60 + 59.8,
      'first fixed latitude': 41 + 34.50180205 / 60,
      'first fixed longitude': -(93 + 45.03586649 / 60),
      'first fixed ellipsoid height': 280.827 - 31.442,
    },
  },
  trimble_r2: {
    counts: {
      sentences: 544,
      'GST sentences': 34,
      'single epochs': 25,
      'float epochs': 9,
      'fixed epochs': 0,
    },
    values: {
      'last north deviation': 1.379,
      'last east deviation': 0.861,
      'last vertical accuracy': 3.056,
    },
  },
  ublox_f9r_mixed: {
    counts: {
      sentences: 871,
      'GST sentences': 30,
      'single epochs': 0,
      'float epochs': 30,
      'fixed epochs': 0,
    },
    values: {
      'last north deviation': 0.043,
      'last east deviation': 0.068,
      'last vertical accuracy': 0.084,
    },
  },
};

function selectEpochs(epochs: readonly NmeaEpoch[], fixType: FixType): NmeaEpoch[] {
  return epochs.filter(({ fix }) => fix?.fixType === fixType);
}

function summarizeLog(packets: readonly Uint8Array[]): LogSummary {
  const splitter = new SentenceSplitter();
  const bodies = packets.flatMap((packet) => splitter.extractBodies(packet));
  const gstSentences = bodies.map(parseSentence).filter((sentence) => sentence?.type === 'GST');
  const decoder = new NmeaDecoder();
  const epochs = packets.flatMap((packet) => decoder.decodeBytes(packet));
  const firstFixed = selectEpochs(epochs, 'fixed').at(0);
  return {
    counts: {
      sentences: bodies.length,
      'GST sentences': gstSentences.length,
      'single epochs': selectEpochs(epochs, 'single').length,
      'float epochs': selectEpochs(epochs, 'float').length,
      'fixed epochs': selectEpochs(epochs, 'fixed').length,
    },
    values: {
      'first fixed time': firstFixed?.timeOfDayS,
      'first fixed latitude': firstFixed?.fix?.lat,
      'first fixed longitude': firstFixed?.fix?.lon,
      'first fixed ellipsoid height': firstFixed?.fix?.ellipsoidHeightM,
      'last north deviation': gstSentences.at(-1)?.deviations?.northM,
      'last east deviation': gstSentences.at(-1)?.deviations?.eastM,
      'last vertical accuracy': epochs.at(-1)?.fix?.verticalAccuracyM,
    },
  };
}

function evaluateLog(filePath: string): Figure[] {
  const [name] = path.basename(filePath).split('.');
  const { counts, values } = summarizeLog(readPackets(filePath));
  const expected = EXPECTED_SUMMARIES[name];
  if (expected === undefined) {
    return Object.entries(counts).map(([label, value]) => ({ label: `${name}, ${label}`, value }));
  }
  return [
    ...Object.entries(expected.counts).map(([label, expectedCount]) =>
      createExactFigure(`${name}, ${label}`, counts[label], expectedCount),
    ),
    ...Object.entries(expected.values).map(([label, expectedValue]) => ({
      label: `${name}, error of the ${label}`,
      value: Math.abs((values[label] ?? NaN) - (expectedValue ?? NaN)),
      maximum: VALUE_TOLERANCE,
    })),
  ];
}

export function evaluateSuite({ dataDirectory }: SuiteContext): Figure[] {
  return listFiles(path.join(dataDirectory, 'nmea'))
    .filter((filePath) => /\.(nmea|bin)(\.gz)?$/.test(filePath))
    .flatMap(evaluateLog);
}
