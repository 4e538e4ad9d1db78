import { readRecording } from '../../gnss/readRecording';
import type { Figure } from '../../report/figures';
import { DEGRADED_SINGLE_POINT_SOLVERS } from '../gnss/degradedSolvers';
import {
  computeCoveragePercent,
  computeErrorPercentileM,
  MINIMUM_COVERAGE_PERCENT,
} from '../gnss/horizontalErrors';
import { findPhoneSets } from '../gnss/phoneSets';
import { scoreSinglePoint } from '../gnss/scoreSinglePoint';
import type { SuiteContext } from '../SuiteContext';

/** Less input may increase the error, but the displayed accuracy must still cover it. */
export function evaluateSuite({ dataDirectory }: SuiteContext): Figure[] {
  return findPhoneSets(dataDirectory).flatMap((set) => {
    const recording = readRecording(set.roverPath, set.navigationPath);
    return Object.entries(DEGRADED_SINGLE_POINT_SOLVERS).flatMap(([condition, solveDegraded]) => {
      const { errors } = scoreSinglePoint(recording, solveDegraded(recording), set.reference);
      const label = `${set.name}, ${condition}`;
      return [
        { label: `${label}: error p50`, value: computeErrorPercentileM(errors, 50), unit: 'm' },
        { label: `${label}: error p95`, value: computeErrorPercentileM(errors, 95), unit: 'm' },
        {
          label: `${label}: error within displayed accuracy`,
          value: computeCoveragePercent(errors),
          unit: '%',
          minimum: MINIMUM_COVERAGE_PERCENT,
        },
      ];
    });
  });
}
