import type { KalmanFilter } from '../../math/KalmanFilter';
import { clampToRange } from '../../math/numbers';
import { selectMedian } from '../estimation/quantiles';
import type { Solution, SolutionSatellite } from '../model/Solution';
import { getHorizontalDeviation, POSITION_STATES } from './filterStates';
import { MINIMUM_SATELLITE_COUNT } from './solveCoarsePosition';

interface EpochQuality {
  readonly pseudorangeResidualsM: readonly number[];
  readonly satellites: readonly SolutionSatellite[];
  readonly intervalS: number;
}

// The filter's covariance covers only the errors that average out. Two terms add those that persist.

// Values with no stated source were chosen on the recordings of docs/accuracy/single-point.md.

/** The position error, 1.5 m, from orbit, clock and atmosphere errors that leave no residual. */
const PERSISTENT_ERROR_M = 1.5;
/** Position error per metre of median pseudorange residual, which measures the reflections. */
const MULTIPATH_ERROR_FACTOR = 1.2;
const RESIDUAL_AVERAGING_TIME_S = 30;

/** The vertical error is 1.5 times the horizontal, because all satellites are above the horizon. */
const VERTICAL_ERROR_FACTOR = 1.5;

/** With fewer than 12 satellites, multipath shifts the position instead of raising the residuals. */
const REDUNDANT_SATELLITE_COUNT = 12;

/** Returns the multiplier of an accuracy radius: 1 from 12 used satellites, and more with fewer. */
export function computeRedundancyFactor(satellites: readonly SolutionSatellite[]): number {
  const satelliteCount = clampToRange(
    satellites.filter(({ isUsed }) => isUsed).length,
    MINIMUM_SATELLITE_COUNT,
    REDUNDANT_SATELLITE_COUNT,
  );
  return Math.sqrt(REDUNDANT_SATELLITE_COUNT / satelliteCount);
}

/** Estimates the bounds that contain the position error with 68% confidence. */
export class AccuracyEstimator {
  private meanResidualM: number | null = null;

  /** Call once an epoch, after every update of `filter`. */
  estimateAccuracy(
    filter: KalmanFilter,
    { pseudorangeResidualsM, satellites, intervalS }: EpochQuality,
  ): Pick<Solution, 'accuracyM' | 'verticalAccuracyM'> {
    const residualM = selectMedian(pseudorangeResidualsM.map(Math.abs));
    const previousMeanM = this.meanResidualM ?? residualM;
    const fraction = 1 - Math.exp(-intervalS / RESIDUAL_AVERAGING_TIME_S);
    this.meanResidualM = previousMeanM + fraction * (residualM - previousMeanM);
    const persistentErrorM = Math.hypot(
      PERSISTENT_ERROR_M,
      MULTIPATH_ERROR_FACTOR * this.meanResidualM,
    );
    const redundancyFactor = computeRedundancyFactor(satellites);
    return {
      accuracyM:
        redundancyFactor *
        Math.hypot(getHorizontalDeviation(filter, POSITION_STATES), persistentErrorM),
      verticalAccuracyM:
        redundancyFactor *
        Math.hypot(
          filter.getStandardDeviation(POSITION_STATES[2]),
          VERTICAL_ERROR_FACTOR * persistentErrorM,
        ),
    };
  }
}
