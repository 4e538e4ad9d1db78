import type { KalmanFilter } from '../../math/KalmanFilter';
import { computeDotProduct } from '../../math/vector3';
import {
  applyFit,
  computeCauchyWeight,
  fitMeasurements,
  type Measurement,
} from '../estimation/robustUpdate';
import { CLOCK_STATE, getStateVector, VELOCITY_STATES } from './filterStates';
import { computeRangeRateDeviationMps } from './measurementNoise';
import { removeClockTerm } from './removeClockTerm';
import type { SignalResidual } from './signalResiduals';

const DOPPLER_HALF_WEIGHT_RESIDUAL = 2;
const DOPPLER_VF = 1;

/** Updates the velocity: moving toward a satellite shortens its range. */
export function applyDopplerUpdate(filter: KalmanFilter, signals: readonly SignalResidual[]): void {
  const velocityMps = getStateVector(filter, VELOCITY_STATES);
  const measurements: Measurement[] = [];
  for (const signal of signals) {
    if (signal.rangeRateMps !== null) {
      const direction = signal.geometry.directionEnu;
      measurements.push({
        coefficients: [-direction.x, -direction.y, -direction.z, 1],
        innovation: signal.rangeRateMps + computeDotProduct(direction, velocityMps),
        standardDeviation: computeRangeRateDeviationMps(signal),
      });
    }
  }
  if (measurements.length === 0) {
    return;
  }
  const fit = fitMeasurements(filter, {
    stateIndices: [...VELOCITY_STATES, CLOCK_STATE],
    measurements: removeClockTerm(filter, measurements),
    computeWeight: (residual) => computeCauchyWeight(residual, DOPPLER_HALF_WEIGHT_RESIDUAL),
  });
  applyFit(filter, fit, DOPPLER_VF * fit.scale ** 2);
}
