import { computePercentile } from '../../../src/core/math/statistics';
import type { Figure } from '../../report/figures';
import type { Family } from './Family';
import { formatScenarioId, type ScenarioResult } from './runScenario';
import { type Confirmation, hasTrueArrival, isFalseConfirmation, isSeverelyFalse } from './Scorer';

const MAXIMUM_FALSE_CONFIRMATION_PERCENT = 0.5;
const MAXIMUM_MEDIAN_RADIUS_M = 15;

type FamilyTargets = Pick<Family, 'minimumSuccessPercent' | 'maximumDistanceRatio'>;

function hasFalseConfirmation({ confirmations }: ScenarioResult): boolean {
  return confirmations.some(isFalseConfirmation);
}

export function isFailure(result: ScenarioResult): boolean {
  return hasFalseConfirmation(result) || (result.isArrivalExpected && !hasTrueArrival(result));
}

function computePercent(
  results: readonly ScenarioResult[],
  predicate: (result: ScenarioResult) => boolean,
): number {
  return (100 * results.filter(predicate).length) / results.length;
}

/** NaN, which misses every limit, when there is no value. */
function computePercentileOrNaN(values: readonly number[], percent: number): number {
  return values.length === 0 ? NaN : computePercentile(values, percent);
}

export function createFigures(
  familyName: string,
  targets: FamilyTargets,
  results: readonly ScenarioResult[],
): Figure[] {
  const confirmations = results.flatMap((result) => result.confirmations);
  const arrivals = confirmations.filter(({ kind }) => kind === 'arrival');
  const saves = confirmations.filter(({ kind }) => kind === 'save');
  const distanceRatios = results
    .filter(hasTrueArrival)
    .flatMap(({ distanceRatio }) => distanceRatio ?? []);
  const createRadiusFigure = (label: string, group: readonly Confirmation[]): Figure => ({
    label,
    value: computePercentileOrNaN(
      group.map(({ statedRadiusM }) => statedRadiusM),
      50,
    ),
    unit: 'm',
    maximum: MAXIMUM_MEDIAN_RADIUS_M,
  });
  const figures: Figure[] = [
    {
      label: 'arrives and is told so',
      value: computePercent(
        results.filter(({ isArrivalExpected }) => isArrivalExpected),
        hasTrueArrival,
      ),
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
      value: confirmations.filter(isSeverelyFalse).length,
      maximum: 0,
    },
    createRadiusFigure('stated radius of an arrival, p50', arrivals),
    ...(saves.length > 0 ? [createRadiusFigure('stated radius of a save, p50', saves)] : []),
    ...[50, 95].map((percent) => ({
      label: `true distance at the arrival, p${percent}`,
      value: computePercentileOrNaN(
        arrivals.map(({ errorM }) => errorM),
        percent,
      ),
      unit: 'm',
    })),
    {
      label: 'walked over needed distance, p50',
      value: computePercentileOrNaN(distanceRatios, 50),
      maximum: targets.maximumDistanceRatio,
    },
    {
      label: 'scenarios with a question',
      value: computePercent(results, ({ questionCount }) => questionCount > 0),
      unit: '%',
    },
  ];
  return figures.map((figure) => ({ ...figure, label: `${familyName}: ${figure.label}` }));
}

function describeConfirmation(confirmation: Confirmation): string {
  const { kind, errorM, statedRadiusM, isOnWrongFloor } = confirmation;
  const verdict = isFalseConfirmation(confirmation) ? 'FALSE ' : '';
  const floor = isOnWrongFloor ? ' on a wrong floor' : '';
  return `${verdict}${kind}${floor} ${errorM.toFixed(1)} m off (stated ${statedRadiusM.toFixed(1)} m)`;
}

export function describeResult(result: ScenarioResult): string {
  const { id, confirmations, tags } = result;
  const outcomes = confirmations.map(describeConfirmation);
  if (!confirmations.some(({ kind }) => kind === 'arrival')) {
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
