import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { SolutionResult } from '../../../src/core/gnss/model/Solution';
import { computeMedian, computePercentile } from '../../../src/core/math/statistics';
import { formatSolutionsCsv } from '../../gnss/formatSolutionsCsv';
import { parseRinexNavigation } from '../../gnss/parseRinexNavigation';
import { readGnssText } from '../../gnss/readGnssText';
import { readRecording, type Recording } from '../../gnss/readRecording';
import { solveRecording } from '../../gnss/solveRecording';
import type { Figure } from '../../report/figures';
import { compareEphemerides } from '../rtcm/compareDecodedData';
import type { SuiteContext } from '../SuiteContext';
import { findDataFile } from './findDataFile';
import { type PhoneReference, readPhoneReference } from './phoneReferences';

interface EpochScore {
  readonly errorM: number;
  readonly accuracyM: number;
}

const ERROR_TARGETS = new Map([
  ['android-static-duty-cycled', { p50M: 1.4, p95M: 2.5 }],
  ['android-static-carrier-phase', { p50M: 1, p95M: 2 }],
  ['android-static-portland', { p50M: 2.7, p95M: 6 }],
  ['android-pixel7-walk', { p50M: 2, p95M: 7 }],
  ['android-unisoc-street', { p50M: 5, p95M: 11 }],
  ['android-unisoc-overpass', { p50M: 5.5, p95M: 11 }],
]);
const MINIMUM_SOLVED_PERCENT = 97;
const MINIMUM_COVERAGE_PERCENT = 68;

/** Returns one element for each scored epoch: null when it has no solution. */
function scoreEpochs(
  { roverRecords }: Recording,
  results: readonly SolutionResult[],
  reference: PhoneReference,
): (EpochScore | null)[] {
  return results
    .map(({ solution }, index) => ({
      solution,
      time: solution?.time ?? roverRecords[index].epoch.time,
    }))
    .filter(({ time }, index) => reference.isScored(time, index))
    .map(
      ({ solution, time }) =>
        solution && {
          errorM: reference.computeErrorM(solution.position, time),
          accuracyM: solution.accuracyM,
        },
    );
}

function computeCoveragePercent(scores: readonly EpochScore[]): number {
  return (
    (100 * scores.filter(({ errorM, accuracyM }) => errorM <= accuracyM).length) / scores.length
  );
}

function createSetFigures(
  setName: string,
  scores: readonly EpochScore[],
  scoredCount: number,
): Figure[] {
  const targets = ERROR_TARGETS.get(setName);
  const errorsM = scores.map(({ errorM }) => errorM);
  const figures: Figure[] = [
    { label: 'error p50', value: computeMedian(errorsM), unit: 'm', maximum: targets?.p50M },
    {
      label: 'error p95',
      value: computePercentile(errorsM, 95),
      unit: 'm',
      maximum: targets?.p95M,
    },
    {
      label: 'epochs solved',
      value: (100 * scores.length) / scoredCount,
      unit: '%',
      minimum: MINIMUM_SOLVED_PERCENT,
    },
    {
      label: 'displayed accuracy p50',
      value: computeMedian(scores.map(({ accuracyM }) => accuracyM)),
      unit: 'm',
    },
    { label: 'error within displayed accuracy', value: computeCoveragePercent(scores), unit: '%' },
  ];
  return figures.map((figure) => ({ ...figure, label: `${setName}: ${figure.label}` }));
}

/** Compares the ephemerides in a recording's navigation messages with another decoder's. */
function evaluateDecodedEphemerides(setDirectory: string, { roverRecords }: Recording): Figure[] {
  const expectedPath = findDataFile(setDirectory, 'expected_ephemeris.nav');
  if (expectedPath === undefined) {
    return [];
  }
  const { expectedCount, mismatches } = compareEphemerides(
    roverRecords
      .flatMap(({ navigationData }) => navigationData)
      .flatMap(({ ephemeris }) => ephemeris ?? []),
    readGnssText(expectedPath, parseRinexNavigation).ephemerides,
  );
  const label = `${path.basename(setDirectory)}: ephemerides decoded as expected`;
  return [{ label, value: expectedCount - mismatches.length, minimum: expectedCount }];
}

/** Scores every phone recording in `dataDirectory` that has a truth. */
export function evaluateSinglePoint({ dataDirectory, writeOutput }: SuiteContext): Figure[] {
  const figures: Figure[] = [];
  const positionScores: EpochScore[] = [];
  for (const setName of readdirSync(dataDirectory).sort()) {
    const setDirectory = path.join(dataDirectory, setName);
    const roverPath =
      findDataFile(setDirectory, 'gnss_log.txt') ?? findDataFile(setDirectory, 'rover.obs');
    const reference = readPhoneReference(setDirectory);
    if (roverPath === undefined || reference === null) {
      continue;
    }
    const recording = readRecording(roverPath, findDataFile(setDirectory, 'broadcast.nav'));
    const results = solveRecording(recording);
    writeOutput(`gnss/${setName}.csv`, formatSolutionsCsv(results));
    const scoredEpochs = scoreEpochs(recording, results, reference);
    const scores = scoredEpochs.filter((score) => score !== null);
    figures.push(...createSetFigures(setName, scores, scoredEpochs.length));
    figures.push(...evaluateDecodedEphemerides(setDirectory, recording));
    if (reference.hasPositions) {
      positionScores.push(...scores);
    }
  }
  if (positionScores.length > 0) {
    figures.push({
      label: 'phone sets: error within displayed accuracy',
      value: computeCoveragePercent(positionScores),
      unit: '%',
      minimum: MINIMUM_COVERAGE_PERCENT,
    });
  }
  return figures;
}
