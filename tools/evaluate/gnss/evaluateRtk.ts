import { computeMedian, computePercentile } from '../../../src/core/math/statistics';
import { formatSolutionsCsv } from '../../gnss/formatSolutionsCsv';
import { solveRecording } from '../../gnss/solveRecording';
import type { Figure } from '../../report/figures';
import type { SuiteContext } from '../SuiteContext';
import { findRtkSets, readRtkRecording } from './rtkSets';
import { readRtkReference, type RtkScore, scoreRtk } from './scoreRtk';

interface RtkTargets {
  readonly correctFixPercent: number;
  readonly falseFixCount: number;
  readonly firstFixS?: number;
  readonly p95M?: number;
}

const STATIC_TARGETS: RtkTargets = {
  correctFixPercent: 99.5,
  falseFixCount: 0,
  firstFixS: 5,
  p95M: 0.01,
};
const TARGETS: Readonly<Record<string, RtkTargets>> = {
  'rtk-static-1m': STATIC_TARGETS,
  'rtk-static-5km': STATIC_TARGETS,
  'rtk-f9p-drive': { correctFixPercent: 97, falseFixCount: 0, firstFixS: 5 },
  'rtk-mosaic-urban': { correctFixPercent: 72, falseFixCount: 4 },
};

function createFigures(score: RtkScore, targets: RtkTargets): Figure[] {
  const errorsM = score.errors.map(({ horizontalErrorM }) => horizontalErrorM);
  const coveredCount = score.errors.filter(
    ({ horizontalErrorM, accuracyM }) => horizontalErrorM <= accuracyM,
  ).length;
  return [
    {
      label: 'correct fixes',
      value: score.correctFixPercent,
      unit: '%',
      minimum: targets.correctFixPercent,
    },
    { label: 'false fixes', value: score.falseFixCount, maximum: targets.falseFixCount },
    { label: 'first fix', value: score.firstFixS, unit: 's', maximum: targets.firstFixS },
    { label: 'error p50', value: computeMedian(errorsM), unit: 'm' },
    { label: 'error p95', value: computePercentile(errorsM, 95), unit: 'm', maximum: targets.p95M },
    {
      label: 'error within displayed accuracy',
      value: (100 * coveredCount) / errorsM.length,
      unit: '%',
    },
  ];
}

/** Scores every recording in `dataDirectory` that has a base station. */
export function evaluateRtk({ dataDirectory, writeOutput }: SuiteContext): Figure[] {
  return findRtkSets(dataDirectory).flatMap((set) => {
    const recording = readRtkRecording(set);
    const results = solveRecording(recording);
    writeOutput(`gnss/${set.name}.csv`, formatSolutionsCsv(results));
    const score = scoreRtk(recording, results, readRtkReference(set));
    return createFigures(score, TARGETS[set.name]).map((figure) => ({
      ...figure,
      label: `${set.name}: ${figure.label}`,
    }));
  });
}
