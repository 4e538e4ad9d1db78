import type { KalmanFilter } from '../../math/KalmanFilter';
import { type EquationBatch, fitEquations, type RobustFit } from '../estimation/robustUpdate';
import { POSITION_STATES } from './filterStates';

/** No reception is bad enough to spread the residuals this far. */
const MAXIMUM_RESIDUAL_SCALE = 20;

/** Another position contradicts the filter's when it shrinks the residuals by this factor. */
const CONTRADICTION_SCALE_RATIO = 2.5;
const MAXIMUM_CONTRADICTION_COUNT = 3;

/** Distinguishes a diverged filter from one whose measurements are noisy. */
export class DivergenceDetector {
  private consecutiveContradictionCount = 0;

  /** Call once an epoch, with the pseudoranges and their `fit`, before they update `filter`. */
  detectDivergence(filter: KalmanFilter, batch: EquationBatch, fit: RobustFit): boolean {
    // A scale is at least 1, so the first comparison usually saves the second fit.
    const isContradicted =
      fit.scale > CONTRADICTION_SCALE_RATIO &&
      fit.scale > CONTRADICTION_SCALE_RATIO * fitEquations(filter, batch, POSITION_STATES).scale;
    this.consecutiveContradictionCount = isContradicted
      ? this.consecutiveContradictionCount + 1
      : 0;
    return (
      !(fit.scale <= MAXIMUM_RESIDUAL_SCALE) ||
      this.consecutiveContradictionCount > MAXIMUM_CONTRADICTION_COUNT
    );
  }
}
