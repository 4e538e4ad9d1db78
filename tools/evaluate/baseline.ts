import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { type Figure, roundValue } from '../report/figures';

/** The printed value of each of the app's figures, by label. */
export type Baseline = Readonly<Record<string, number>>;

function selectGuardedFigures(figures: readonly Figure[]): Figure[] {
  const guardedFigures = figures.filter((figure) => !figure.isPeer);
  const labels = guardedFigures.map(({ label }) => label);
  const repeatedLabel = labels.find((label, index) => labels.indexOf(label) !== index);
  if (repeatedLabel !== undefined) {
    throw new Error(`Two figures have the label "${repeatedLabel}"`);
  }
  return guardedFigures;
}

export function createBaseline(figures: readonly Figure[]): Baseline {
  const entries = selectGuardedFigures(figures).map(({ label, value }) => {
    if (!Number.isFinite(value)) {
      throw new Error(`The value of "${label}" must be finite, received ${value}`);
    }
    return [label, roundValue(value)];
  });
  if (entries.length === 0) {
    throw new Error('The suite returned no figure to record');
  }
  return Object.fromEntries(entries);
}

/**
 * Returns the app's figures with their values in `baseline` as limits, in place of their targets.
 * A label that only one side has gets NaN for the other side, and so misses its limit.
 */
export function applyBaseline(figures: readonly Figure[], baseline: Baseline): Figure[] {
  const measuredFigures = selectGuardedFigures(figures).map((figure): Figure => {
    const { label, value, unit, isHigherBetter = figure.minimum !== undefined } = figure;
    const limit = baseline[label] ?? NaN;
    const limits = isHigherBetter ? { minimum: limit } : { maximum: limit };
    return { label, value: roundValue(value), unit, ...limits };
  });
  const missingFigures = Object.entries(baseline)
    .filter(([label]) => !measuredFigures.some((figure) => figure.label === label))
    .map(([label, maximum]) => ({ label: `${label} (missing)`, value: NaN, maximum }));
  return [...measuredFigures, ...missingFigures];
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
