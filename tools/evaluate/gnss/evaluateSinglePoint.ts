import { computeMedian } from '../../../src/core/math/statistics';
import { formatSolutionsCsv } from '../../gnss/formatSolutionsCsv';
import { readEphemerides, readRecording, type Recording } from '../../gnss/readRecording';
import { solveRecording } from '../../gnss/solveRecording';
import type { Figure } from '../../report/figures';
import { compareEphemerides } from '../rtcm/compareDecodedData';
import type { SuiteContext } from '../SuiteContext';
import { findDataFile } from './dataFiles';
import { evaluateSourceSelection } from './evaluateSourceSelection';
import {
  computeCoveragePercent,
  computeErrorPercentileM,
  MINIMUM_COVERAGE_PERCENT,
} from './horizontalErrors';
import { findPhoneSets, type PhoneSet } from './phoneSets';
import { scoreSinglePoint, type SinglePointScore } from './scoreSinglePoint';

const ERROR_TARGETS = new Map<string, { p50M: number; p95M: number; accuracyP50M?: number }>([
  ['android-static-duty-cycled', { p50M: 1.4, p95M: 2.5, accuracyP50M: 3.5 }],
  ['android-static-carrier-phase', { p50M: 1, p95M: 2, accuracyP50M: 3.5 }],
  ['android-static-portland', { p50M: 2.7, p95M: 6 }],
  ['android-pixel7-walk', { p50M: 2, p95M: 7 }],
  ['android-unisoc-street', { p50M: 5, p95M: 11 }],
  ['android-unisoc-overpass', { p50M: 5.5, p95M: 11 }],
]);
const MINIMUM_SOLVED_PERCENT = 97;

function createSetFigures(setName: string, { errors, solvedPercent }: SinglePointScore): Figure[] {
  const targets = ERROR_TARGETS.get(setName);
  return [
    {
      label: 'error p50',
      value: computeErrorPercentileM(errors, 50),
      unit: 'm',
      maximum: targets?.p50M,
    },
    {
      label: 'error p95',
      value: computeErrorPercentileM(errors, 95),
      unit: 'm',
      maximum: targets?.p95M,
    },
    {
      label: 'epochs solved',
      value: solvedPercent,
      unit: '%',
      minimum: MINIMUM_SOLVED_PERCENT,
    },
    {
      label: 'displayed accuracy p50',
      value: computeMedian(errors.map(({ accuracyM }) => accuracyM)),
      unit: 'm',
      maximum: targets?.accuracyP50M,
    },
    {
      label: 'error within displayed accuracy',
      value: computeCoveragePercent(errors),
      unit: '%',
      minimum: MINIMUM_COVERAGE_PERCENT,
    },
  ];
}

/** Compares the ephemerides in a recording's navigation messages with another decoder's. */
function evaluateDecodedEphemerides(set: PhoneSet, { roverRecords }: Recording): Figure[] {
  const expectedPath = findDataFile(set.directory, 'expected_ephemeris.nav');
  if (expectedPath === undefined) {
    return [];
  }
  const { expectedCount, mismatches } = compareEphemerides(
    roverRecords
      .flatMap(({ navigationData }) => navigationData)
      .flatMap(({ ephemeris }) => ephemeris ?? []),
    readEphemerides(expectedPath),
  );
  const label = 'ephemerides decoded as expected';
  return [{ label, value: expectedCount - mismatches.length, minimum: expectedCount }];
}

/** Scores every phone recording in `dataDirectory` that has a truth. */
export function evaluateSinglePoint({ dataDirectory, writeOutput }: SuiteContext): Figure[] {
  return findPhoneSets(dataDirectory).flatMap((set) => {
    const recording = readRecording(set.roverPath, set.navigationPath);
    const results = solveRecording(recording);
    writeOutput(`gnss/${set.name}.csv`, formatSolutionsCsv(results));
    return [
      ...createSetFigures(set.name, scoreSinglePoint(recording, results, set.reference)),
      ...evaluateSourceSelection(set, results),
      ...evaluateDecodedEphemerides(set, recording),
    ].map((figure) => ({ ...figure, label: `${set.name}: ${figure.label}` }));
  });
}
