import type { KalmanFilter } from '../../math/KalmanFilter';
import { computeCauchyWeight } from '../../math/statistics';
import { computeDotProduct, type Vector3 } from '../../math/vector3';
import { applyFit, fitEquations, type ObservationEquation } from '../estimation/robustUpdate';
import {
  CLOCK_STATE,
  DISPLACEMENT_STATES,
  DOPPLER_LATENCY_STATE,
  DOPPLER_SCALE_STATE,
  getStateVector,
  POSITION_STATES,
  removeClockTerm,
  VELOCITY_STATES,
} from './filterStates';
import { computeRangeRateDeviationMps } from './measurementNoise';
import type { SignalHistory } from './SignalHistory';
import type { SignalResidual } from './signalResiduals';

// Values with no stated source were chosen on the recordings of docs/accuracy/single-point.md.
const DOPPLER_HALF_WEIGHT_RESIDUAL = 2;
/** Reflections repeat in consecutive epochs, so each epoch counts as half an independent one. */
const DOPPLER_VARIANCE_FACTOR = 2;

/**
 * Updates the velocity: moving toward a satellite shortens its range. With `history`, signals that
 * were reflected in the previous epoch get less weight.
 */
export function applyDopplerUpdate(
  filter: KalmanFilter,
  signals: readonly SignalResidual[],
  history?: SignalHistory,
): void {
  const velocityMps = getStateVector(filter, VELOCITY_STATES);
  const equations: ObservationEquation[] = [];
  for (const signal of signals) {
    if (signal.rangeRateMps !== null) {
      const direction = signal.geometry.directionEnu;
      const pseudorangeResidualM = history?.findPreviousSignal(signal)?.pseudorangeResidualM ?? 0;
      equations.push({
        coefficients: [-direction.x, -direction.y, -direction.z, 1],
        innovation: signal.rangeRateMps + computeDotProduct(direction, velocityMps),
        standardDeviation: computeRangeRateDeviationMps(signal, pseudorangeResidualM),
      });
    }
  }
  if (equations.length === 0) {
    return;
  }
  const fit = fitEquations(filter, {
    stateIndices: [...VELOCITY_STATES, CLOCK_STATE],
    equations: removeClockTerm(filter, equations),
    computeWeight: (residual) => computeCauchyWeight(residual, DOPPLER_HALF_WEIGHT_RESIDUAL),
  });
  applyFit(filter, fit, DOPPLER_VARIANCE_FACTOR * fit.scale ** 2);
}

/**
 * Adds to the horizontal position what the Doppler scale error and latency omit from the epoch's
 * displacement. The pseudoranges then determine both, because they measure the position directly.
 */
export function correctDopplerDisplacement(
  filter: KalmanFilter,
  previousVelocityMps: Vector3,
): void {
  [previousVelocityMps.x, previousVelocityMps.y].forEach((previousMps, axis) => {
    const displacementM = filter.getState(DISPLACEMENT_STATES[axis]);
    const velocityChangeMps = filter.getState(VELOCITY_STATES[axis]) - previousMps;
    filter.addScaledState(POSITION_STATES[axis], DOPPLER_SCALE_STATE, displacementM);
    filter.addScaledState(POSITION_STATES[axis], DOPPLER_LATENCY_STATE, velocityChangeMps);
  });
}
