import { computePercentile } from '../../../src/core/math/statistics';
import type { Figure } from '../../report/figures';
import type { Family } from './Family';
import { formatScenarioId, type ScenarioResult } from './runScenario';
import { type Confirmation, hasTrueArrival, isFalseConfirmation, isSeverelyFalse } from './Scorer';

const MAXIMUM_FALSE_CONFIRMATION_PERCENT = 0.5;
const MAXIMUM_MEDIAN_RADIUS_M = 15;
const MAXIMUM_LINE_OFFSET_M = 20;
/** Any change of an estimate changes the user's path, and so the percentiles of a small run. */
const PERCENTILE_BASELINE_TOLERANCE = 0.15;

type FamilyTargets = Pick<Family, 'minimumSuccessPercent' | 'maximumDistanceRatio'>;

function hasFalseConfirmation({ confirmations }: ScenarioResult): boolean {
  return confirmations.some(isFalseConfirmation);
}

export function isFailure(result: ScenarioResult): boolean {
  if (result.lineOffsetM !== undefined) {
    return result.lineOffsetM > MAXIMUM_LINE_OFFSET_M;
  }
  return hasFalseConfirmation(result) || (result.isArrivalExpected && !hasTrueArrival(result));
}

function computePercent(
  results: readonly ScenarioResult[],
  predicate: (result: ScenarioResult) => boolean,
): number {
  return (100 * results.filter(predicate).length) / results.length;
}

/** Without `values` the figure is NaN, which misses every limit. */
function createPercentileFigure(label: string, values: readonly number[], percent: number): Figure {
  return {
    label: `${label}, p${percent}`,
    value: values.length === 0 ? NaN : computePercentile(values, percent),
    baselineTolerance: PERCENTILE_BASELINE_TOLERANCE,
  };
}

function createRadiusFigure(label: string, confirmations: readonly Confirmation[]): Figure {
  const radiiM = confirmations.map(({ statedRadiusM }) => statedRadiusM);
  return {
    ...createPercentileFigure(label, radiiM, 50),
    unit: 'm',
    maximum: MAXIMUM_MEDIAN_RADIUS_M,
  };
}

function createOutcomeFigures(
  targets: FamilyTargets,
  results: readonly ScenarioResult[],
): Figure[] {
  const reachableResults = results.filter(({ isArrivalExpected }) => isArrivalExpected);
  return [
    {
      label: 'arrives and is told so',
      value: computePercent(reachableResults, hasTrueArrival),
      unit: '%',
      minimum: targets.minimumSuccessPercent,
    },
    {
      label: 'scenarios with a false confirmation',
      value: computePercent(results, hasFalseConfirmation),
      unit: '%',
      maximum: MAXIMUM_FALSE_CONFIRMATION_PERCENT,
    },
    {
      label: 'on a wrong floor or beyond 5 radii',
      value: results.flatMap(({ confirmations }) => confirmations).filter(isSeverelyFalse).length,
      maximum: 0,
    },
    {
      label: 'scenarios with a question',
      value: computePercent(results, ({ questionCount }) => questionCount > 0),
      unit: '%',
    },
  ];
}

function createDistanceFigures(
  targets: FamilyTargets,
  results: readonly ScenarioResult[],
): Figure[] {
  const confirmations = results.flatMap((result) => result.confirmations);
  const arrivals = confirmations.filter(({ kind }) => kind === 'arrival');
  const saves = confirmations.filter(({ kind }) => kind === 'save');
  const arrivalErrorsM = arrivals.map(({ errorM }) => errorM);
  const distanceRatios = results
    .filter(hasTrueArrival)
    .flatMap(({ distanceRatio }) => distanceRatio ?? []);
  return [
    createRadiusFigure('stated radius of an arrival', arrivals),
    ...(saves.length > 0 ? [createRadiusFigure('stated radius of a save', saves)] : []),
    { ...createPercentileFigure('true distance at the arrival', arrivalErrorsM, 50), unit: 'm' },
    { ...createPercentileFigure('true distance at the arrival', arrivalErrorsM, 95), unit: 'm' },
    {
      ...createPercentileFigure('walked over needed distance', distanceRatios, 50),
      maximum: targets.maximumDistanceRatio,
    },
  ];
}

function createLineFigures(targets: FamilyTargets, results: readonly ScenarioResult[]): Figure[] {
  const offsetsM = results.flatMap(({ lineOffsetM }) => lineOffsetM ?? []);
  return [
    {
      label: `ends within ${MAXIMUM_LINE_OFFSET_M} m of the line`,
      value: computePercent(results, (result) => !isFailure(result)),
      unit: '%',
      minimum: targets.minimumSuccessPercent,
    },
    ...[50, 95].map((percent) => ({
      ...createPercentileFigure('true distance from the line', offsetsM, percent),
      unit: 'm',
    })),
  ];
}

export function createFigures(
  familyName: string,
  targets: FamilyTargets,
  results: readonly ScenarioResult[],
): Figure[] {
  const isAlongLine = results.some(({ lineOffsetM }) => lineOffsetM !== undefined);
  const figures = isAlongLine
    ? createLineFigures(targets, results)
    : [...createOutcomeFigures(targets, results), ...createDistanceFigures(targets, results)];
  return figures.map((figure) => ({ ...figure, label: `${familyName}: ${figure.label}` }));
}

function describeConfirmation(confirmation: Confirmation): string {
  const { kind, errorM, statedRadiusM, isOnWrongFloor } = confirmation;
  const verdict = isFalseConfirmation(confirmation) ? 'FALSE ' : '';
  const floor = isOnWrongFloor ? ' on a wrong floor' : '';
  return `${verdict}${kind}${floor} ${errorM.toFixed(1)} m off (stated ${statedRadiusM.toFixed(1)} m)`;
}

export function describeResult(result: ScenarioResult): string {
  const { id, confirmations, lineOffsetM, tags } = result;
  const outcomes = confirmations.map(describeConfirmation);
  if (lineOffsetM !== undefined) {
    outcomes.push(`${lineOffsetM.toFixed(1)} m from the line`);
  } else if (!confirmations.some(({ kind }) => kind === 'arrival')) {
    outcomes.push(result.isArrivalExpected ? 'NO ARRIVAL' : 'no arrival expected');
  }
  return `${formatScenarioId(id)}: ${outcomes.join(', ')} [${tags.join(' ')}]`;
}

/** One line per failure, and then one with the failures per condition. */
export function describeFailures(results: readonly ScenarioResult[]): string[] {
  const failures = results.filter(isFailure);
  if (failures.length === 0) {
    return [];
  }
  const countTag = (group: readonly ScenarioResult[], tag: string): number =>
    group.filter(({ tags }) => tags.includes(tag)).length;
  const tagCounts = [...new Set(failures.flatMap(({ tags }) => tags))]
    .sort()
    .map((tag) => `${tag} ${countTag(failures, tag)}/${countTag(results, tag)}`);
  return [...failures.map(describeResult), `Failures by condition: ${tagCounts.join(', ')}`];
}
