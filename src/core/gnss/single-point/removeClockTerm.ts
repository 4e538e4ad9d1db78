import type { KalmanFilter } from '../../math/KalmanFilter';
import { selectMedian } from '../estimation/quantiles';
import type { ObservationEquation } from '../estimation/robustUpdate';
import { CLOCK_STATE } from './filterStates';

/** In m or m/s: far more than the median can be wrong by, so the measurements alone decide. */
const CLOCK_DEVIATION = 100;

/**
 * The receiver clock adds the same unknown amount to every measurement of a batch. Restarts the clock
 * state at the median innovation, and returns the measurements relative to it.
 */
export function removeClockTerm(
  filter: KalmanFilter,
  equations: readonly ObservationEquation[],
): ObservationEquation[] {
  const clockTerm = selectMedian(equations.map(({ innovation }) => innovation));
  filter.resetState(CLOCK_STATE, clockTerm, CLOCK_DEVIATION);
  return equations.map(({ coefficients, innovation, standardDeviation }) => ({
    coefficients,
    innovation: innovation - clockTerm,
    standardDeviation,
  }));
}
