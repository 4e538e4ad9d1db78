import type { KalmanFilter } from '../../math/KalmanFilter';
import { interpolateVectors, scaleVector, type Vector3, ZERO_VECTOR } from '../../math/vector3';
import {
  DISPLACEMENT_STATES,
  getHorizontalDeviation,
  getStateVector,
  VELOCITY_STATES,
} from './filterStates';

// Values with no stated source were chosen on the recordings of docs/accuracy/single-point.md.

// Both speed limits are below a slow walking speed and above a stationary phone's Doppler noise.
const MAXIMUM_SPEED_MPS = 0.5;
const MAXIMUM_MEAN_SPEED_MPS = 0.2;
const SPEED_AVERAGING_TIME_S = 3;

/** Above a speed standard deviation of 1 m/s, standing is indistinguishable from walking. */
const MAXIMUM_SPEED_DEVIATION_MPS = 1;

/** A displacement above 3 standard deviations, a few centimetres with carrier phase, is movement. */
const MAXIMUM_NORMALIZED_DISPLACEMENT = 3;

/** The random walk of a phone that is held still in the hand: 0.02 m per √s. */
const STATIONARY_NOISE_DENSITY = 0.02;

/** Detects rest, in which integrating the Doppler noise would only add position drift. */
export class StationarityDetector {
  private meanVelocityMps: Vector3 = ZERO_VECTOR;

  /** Call once an epoch, after the Doppler and carrier phase updates. */
  detectStationarity(filter: KalmanFilter, intervalS: number): boolean {
    const velocityMps = scaleVector(getStateVector(filter, DISPLACEMENT_STATES), 1 / intervalS);
    const fraction = 1 - Math.exp(-intervalS / SPEED_AVERAGING_TIME_S);
    this.meanVelocityMps = interpolateVectors(this.meanVelocityMps, velocityMps, fraction);
    const speedDeviationMps = Math.min(
      getHorizontalDeviation(filter, VELOCITY_STATES),
      getHorizontalDeviation(filter, DISPLACEMENT_STATES) / intervalS,
    );
    return (
      speedDeviationMps <= MAXIMUM_SPEED_DEVIATION_MPS &&
      Math.hypot(velocityMps.x, velocityMps.y) <= MAXIMUM_SPEED_MPS &&
      Math.hypot(this.meanVelocityMps.x, this.meanVelocityMps.y) <= MAXIMUM_MEAN_SPEED_MPS &&
      DISPLACEMENT_STATES.every(
        (state) =>
          Math.abs(filter.getState(state)) <=
          MAXIMUM_NORMALIZED_DISPLACEMENT * filter.getStandardDeviation(state),
      )
    );
  }
}

/** Applies a pseudo-measurement of zero displacement over `intervalS`. */
export function applyZeroDisplacement(filter: KalmanFilter, intervalS: number): void {
  for (const state of DISPLACEMENT_STATES) {
    const jacobian = new Array<number>(filter.stateCount).fill(0);
    jacobian[state] = 1;
    filter.applyMeasurement(
      jacobian,
      -filter.getState(state),
      STATIONARY_NOISE_DENSITY ** 2 * intervalS,
    );
  }
}
