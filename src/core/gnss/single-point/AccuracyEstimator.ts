import type { KalmanFilter } from '../../math/KalmanFilter';
import { selectMedian } from '../estimation/selectMedian';
import type { Solution } from '../model/Solution';
import { getHorizontalDeviation, POSITION_STATES } from './filterStates';

// The filter's covariance covers only the errors that average out. Two terms add those that persist.

/** Orbit, satellite clock and atmosphere errors that look like a position shift. */
const PERSISTENT_ERROR_M = 1.5;
/** Position error per metre of median pseudorange residual, which measures the reflections. */
const MULTIPATH_ERROR_FACTOR = 1.2;
const RESIDUAL_AVERAGING_TIME_S = 30;

/** All satellites are above the horizon, so the height is less certain. */
const VERTICAL_ERROR_FACTOR = 1.5;

/** Estimates the bounds that contain the position error with 68% confidence. */
export class AccuracyEstimator {
  private meanResidualM: number | null = null;

  /** Call once an epoch, after every update of `filter`. */
  estimateAccuracy(
    filter: KalmanFilter,
    pseudorangeResidualsM: readonly number[],
    intervalS: number,
  ): Pick<Solution, 'accuracyM' | 'verticalAccuracyM'> {
    const residualM = selectMedian(pseudorangeResidualsM.map(Math.abs));
    const previousMeanM = this.meanResidualM ?? residualM;
    const fraction = 1 - Math.exp(-intervalS / RESIDUAL_AVERAGING_TIME_S);
    this.meanResidualM = previousMeanM + fraction * (residualM - previousMeanM);
    const persistentErrorM = Math.hypot(
      PERSISTENT_ERROR_M,
      MULTIPATH_ERROR_FACTOR * this.meanResidualM,
    );
    return {
      accuracyM: Math.hypot(getHorizontalDeviation(filter, POSITION_STATES), persistentErrorM),
      verticalAccuracyM: Math.hypot(
        filter.getStandardDeviation(POSITION_STATES[2]),
        VERTICAL_ERROR_FACTOR * persistentErrorM,
      ),
    };
  }
}
