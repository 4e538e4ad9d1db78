import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { type Figure, roundValue } from '../report/figures';

/** The printed value of each of the app's figures, by the key of `indexGuardedFigures`. */
export type Baseline = Readonly<Record<string, number>>;

/**
 * Twice the largest error of `roundValue`. The rest absorbs floating-point differences between
 * processors and between equivalent orders of operations.
 */
const RELATIVE_TOLERANCE = 0.001;

/** The key includes the unit, because a suite can give one label in two units. */
function indexGuardedFigures(figures: readonly Figure[]): Map<string, Figure> {
  const figuresByKey = new Map<string, Figure>();
  for (const figure of figures.filter(({ isPeer }) => !isPeer)) {
    const key = figure.unit === undefined ? figure.label : `${figure.label} [${figure.unit}]`;
    if (figuresByKey.has(key)) {
      throw new Error(`Two figures have the key "${key}"`);
    }
    figuresByKey.set(key, figure);
  }
  return figuresByKey;
}

export function createBaseline(figures: readonly Figure[]): Baseline {
  const entries = [...indexGuardedFigures(figures)].map(([key, { value }]) => {
    if (!Number.isFinite(value)) {
      throw new Error(`The value of "${key}" must be finite, received ${value}`);
    }
    return [key, roundValue(value)];
  });
  if (entries.length === 0) {
    throw new Error('The suite returned no figure to record');
  }
  return Object.fromEntries(entries);
}

/**
 * Returns the app's figures with their values in `baseline` as limits, in place of their targets.
 * A key that only one side has gets NaN for the other side, and so misses its limit.
 */
export function applyBaseline(figures: readonly Figure[], baseline: Baseline): Figure[] {
  const figuresByKey = indexGuardedFigures(figures);
  const measuredFigures = [...figuresByKey].map(([key, figure]): Figure => {
    const { label, value, unit, isHigherBetter = figure.minimum !== undefined } = figure;
    const recordedValue = baseline[key] ?? NaN;
    const tolerance = (figure.baselineTolerance ?? RELATIVE_TOLERANCE) * Math.abs(recordedValue);
    return isHigherBetter
      ? { label, value, unit, minimum: recordedValue - tolerance }
      : { label, value, unit, maximum: recordedValue + tolerance };
  });
  const missingFigures = Object.entries(baseline)
    .filter(([key]) => !figuresByKey.has(key))
    .map(([key, maximum]) => ({ label: `${key} (missing)`, value: NaN, maximum }));
  return [...measuredFigures, ...missingFigures];
}

/** A suite has one baseline for each data directory, such as `orientation.motion-carried`. */
export function getBaselineName(suiteName: string, dataDirectory: string): string {
  const directoryName = path.basename(path.resolve(dataDirectory));
  return directoryName === suiteName ? suiteName : `${suiteName}.${directoryName}`;
}

function getBaselinePath(suiteName: string): string {
  return path.join(__dirname, 'baselines', `${suiteName}.json`);
}

export function readBaseline(suiteName: string): Baseline {
  const baselinePath = getBaselinePath(suiteName);
  if (!existsSync(baselinePath)) {
    throw new Error(`Suite ${suiteName} has no baseline; --record-baseline creates one`);
  }
  return JSON.parse(readFileSync(baselinePath, 'utf8'));
}

export function writeBaseline(suiteName: string, baseline: Baseline): void {
  writeFileSync(getBaselinePath(suiteName), `${JSON.stringify(baseline, null, 2)}\n`);
}
