import type { Figure } from '../../report/figures';
import { DEGRADED_RTK_SOLVERS } from '../gnss/degradedSolvers';
import { findRtkSets, readRtkRecording } from '../gnss/rtkSets';
import { readRtkReference, scoreRtk } from '../gnss/scoreRtk';
import type { SuiteContext } from '../SuiteContext';

/** Worse input may cost fixes, but must not turn them into false ones. */
const MAXIMUM_FALSE_FIX_FRACTION = 0.01;

export function evaluateSuite({ dataDirectory }: SuiteContext): Figure[] {
  return findRtkSets(dataDirectory).flatMap((set) => {
    const recording = readRtkRecording(set);
    const reference = readRtkReference(set);
    const maximum = Math.floor(MAXIMUM_FALSE_FIX_FRACTION * recording.roverRecords.length);
    return Object.entries(DEGRADED_RTK_SOLVERS).flatMap(([condition, solveDegraded]) => {
      const score = scoreRtk(recording, solveDegraded(recording), reference);
      const label = `${set.name}, ${condition}`;
      return [
        { label: `${label}: correct fixes`, value: score.correctFixPercent, unit: '%' },
        { label: `${label}: false fixes`, value: score.falseFixCount, maximum },
      ];
    });
  });
}
