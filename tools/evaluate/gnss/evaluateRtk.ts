import { formatSolutionsCsv } from '../../gnss/formatSolutionsCsv';
import { solveRecording } from '../../gnss/solveRecording';
import type { Figure } from '../../report/figures';
import type { SuiteContext } from '../SuiteContext';
import {
  computeCoveragePercent,
  computeErrorPercentileM,
  MINIMUM_COVERAGE_PERCENT,
} from './horizontalErrors';
import { findRtkSets, readRtkRecording, type RtkSet } from './rtkSets';
import { type EpochError, readRtkReference, type RtkScore, scoreRtk } from './scoreRtk';

interface RtkTargets {
  readonly correctFixPercent?: number;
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
  'rtk-mosaic-urban': { correctFixPercent: 92, falseFixCount: 1 },
  'rtk-netr9-odaiba': { correctFixPercent: 78, falseFixCount: 0 },
  'rtk-f9p-whampoa': { correctFixPercent: 60, falseFixCount: 0 },
  'rtk-f9p-tsim-sha-tsui': { falseFixCount: 0, p95M: 3.6 },
};

/** Fewer epochs give no meaningful percentile. */
const MINIMUM_FLOAT_EPOCH_COUNT = 20;
/** The `float` error divided by the single-point error. */
const MAXIMUM_FLOAT_ERROR_RATIO = 1.25;
/** In accuracy radii. */
const MAXIMUM_NORMALIZED_FLOAT_ERROR = 4;

function createFigures(score: RtkScore, targets: RtkTargets): Figure[] {
  return [
    {
      label: 'correct fixes',
      value: score.correctFixPercent,
      unit: '%',
      minimum: targets.correctFixPercent,
      isHigherBetter: true,
    },
    { label: 'false fixes', value: score.falseFixCount, maximum: targets.falseFixCount },
    { label: 'first fix', value: score.firstFixS, unit: 's', maximum: targets.firstFixS },
    { label: 'error p50', value: computeErrorPercentileM(score.errors, 50), unit: 'm' },
    {
      label: 'error p95',
      value: computeErrorPercentileM(score.errors, 95),
      unit: 'm',
      maximum: targets.p95M,
    },
    {
      label: 'error within displayed accuracy',
      value: computeCoveragePercent(score.errors),
      unit: '%',
      isHigherBetter: true,
    },
  ];
}

/** Compares the `float` epochs with the single-point solutions of the same epochs. */
function createFloatFigures(
  errors: readonly EpochError[],
  singlePointErrors: readonly EpochError[],
): Figure[] {
  const floatErrors = errors.filter(({ fixType }) => fixType === 'float');
  if (floatErrors.length < MINIMUM_FLOAT_EPOCH_COUNT) {
    return [];
  }
  const floatEpochIndices = new Set(floatErrors.map(({ epochIndex }) => epochIndex));
  const comparedErrors = singlePointErrors.filter(({ epochIndex }) =>
    floatEpochIndices.has(epochIndex),
  );
  return [
    ...[50, 95, 100].map((percent) => ({
      label: `float error p${percent}`,
      value: computeErrorPercentileM(floatErrors, percent),
      unit: 'm',
      maximum: MAXIMUM_FLOAT_ERROR_RATIO * computeErrorPercentileM(comparedErrors, percent),
    })),
    {
      label: 'float error within displayed accuracy',
      value: computeCoveragePercent(floatErrors),
      unit: '%',
      minimum: MINIMUM_COVERAGE_PERCENT,
    },
    {
      label: 'largest float error / displayed accuracy',
      value: Math.max(
        ...floatErrors.map(({ horizontalErrorM, accuracyM }) => horizontalErrorM / accuracyM),
      ),
      maximum: MAXIMUM_NORMALIZED_FLOAT_ERROR,
    },
  ];
}

function evaluateSet(set: RtkSet, { writeOutput }: SuiteContext): Figure[] {
  const recording = readRtkRecording(set);
  const reference = readRtkReference(set);
  const results = solveRecording(recording);
  writeOutput(`gnss/${set.name}.csv`, formatSolutionsCsv(results));
  const score = scoreRtk(recording, results, reference);
  const singlePointResults = solveRecording({ ...recording, base: undefined });
  const singlePointErrors = scoreRtk(recording, singlePointResults, reference).errors;
  return [
    ...createFigures(score, TARGETS[set.name]),
    ...createFloatFigures(score.errors, singlePointErrors),
    ...[50, 95].map((percent) => ({
      label: `error p${percent} without the base`,
      value: computeErrorPercentileM(singlePointErrors, percent),
      unit: 'm',
    })),
  ];
}

/** Scores every recording in `context.dataDirectory` that has a base station. */
export function evaluateRtk(context: SuiteContext): Figure[] {
  return findRtkSets(context.dataDirectory).flatMap((set) =>
    evaluateSet(set, context).map((figure) => ({
      ...figure,
      label: `${set.name}: ${figure.label}`,
    })),
  );
}
