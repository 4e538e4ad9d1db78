import type { KalmanFilter } from '../../math/KalmanFilter';
import { clampToRange, interpolateNumbers } from '../../math/numbers';
import { selectMedian } from '../estimation/quantiles';
import type { Solution, SolutionSatellite } from '../model/Solution';
import { getHorizontalDeviation, POSITION_STATES } from './filterStates';
import type { SignalResidual } from './signalResiduals';
import { MINIMUM_SATELLITE_COUNT } from './solveCoarsePosition';

type Accuracy = Pick<Solution, 'accuracyM' | 'verticalAccuracyM'>;

interface EpochQuality {
  readonly signals: readonly SignalResidual[];
  /** One for each of `signals`. */
  readonly pseudorangeResidualsM: readonly number[];
  readonly isStationary: boolean;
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

function computeAccuracy(filter: KalmanFilter, residualM: number, factor: number): Accuracy {
  const persistentErrorM = Math.hypot(PERSISTENT_ERROR_M, MULTIPATH_ERROR_FACTOR * residualM);
  const verticalDeviationM = filter.getStandardDeviation(POSITION_STATES[2]);
  return {
    accuracyM:
      factor * Math.hypot(getHorizontalDeviation(filter, POSITION_STATES), persistentErrorM),
    verticalAccuracyM:
      factor * Math.hypot(verticalDeviationM, VERTICAL_ERROR_FACTOR * persistentErrorM),
  };
}

/**
 * Estimates the bounds that contain the position error with 68% confidence. In motion, any residual
 * may be a reflection. At rest, a signal's noise averages out and only its reflection remains.
 */
export class AccuracyEstimator {
  private meanResidualM: number | null = null;
  private readonly meansBySignal = new Map<string, { residualM: number; durationS: number }>();
  /** Approaches 1 at rest and 0 in motion. */
  private restWeight = 0;

  /** Call once an epoch, after every update of `filter`. */
  estimateAccuracy(filter: KalmanFilter, quality: EpochQuality): Accuracy {
    const { pseudorangeResidualsM, satellites, intervalS, isStationary } = quality;
    const residualM = selectMedian(pseudorangeResidualsM.map(Math.abs));
    const fraction = 1 - Math.exp(-intervalS / RESIDUAL_AVERAGING_TIME_S);
    this.meanResidualM = interpolateNumbers(this.meanResidualM ?? residualM, residualM, fraction);
    this.restWeight = interpolateNumbers(this.restWeight, Number(isStationary), fraction);
    return computeAccuracy(
      filter,
      interpolateNumbers(this.meanResidualM, this.averageSignalResiduals(quality), this.restWeight),
      interpolateNumbers(computeRedundancyFactor(satellites), 1, this.restWeight),
    );
  }

  /** Updates the mean residual of each signal, and returns their median magnitude, in m. */
  private averageSignalResiduals({
    signals,
    pseudorangeResidualsM,
    intervalS,
  }: EpochQuality): number {
    const magnitudesM = signals.map(({ signalId }, index) => {
      const mean = this.meansBySignal.get(signalId) ?? { residualM: 0, durationS: 0 };
      mean.durationS = Math.min(mean.durationS + intervalS, RESIDUAL_AVERAGING_TIME_S);
      const fraction = mean.durationS > intervalS ? intervalS / mean.durationS : 1;
      mean.residualM = interpolateNumbers(mean.residualM, pseudorangeResidualsM[index], fraction);
      this.meansBySignal.set(signalId, mean);
      return Math.abs(mean.residualM);
    });
    return selectMedian(magnitudesM);
  }
}
