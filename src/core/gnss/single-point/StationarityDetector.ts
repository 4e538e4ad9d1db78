import type { KalmanFilter } from '../../math/KalmanFilter';
import { interpolateVectors, scaleVector, type Vector3, ZERO_VECTOR } from '../../math/vector3';
import { DISPLACEMENT_STATES, getStateVector } from './filterStates';

const MAXIMUM_SPEED_MPS = 0.5;
const MAXIMUM_MEAN_SPEED_MPS = 0.2;
const AVERAGING_TIME_S = 3;
const MAXIMUM_NORMALIZED_DISPLACEMENT = 3;
const STATIONARY_DISPLACEMENT_DEVIATION_M = 0.02;

export class StationarityDetector {
  private meanVelocityMps: Vector3 = ZERO_VECTOR;

  detectStationarity(filter: KalmanFilter, intervalS: number): boolean {
    const velocityMps = scaleVector(getStateVector(filter, DISPLACEMENT_STATES), 1 / intervalS);
    const fraction = 1 - Math.exp(-intervalS / AVERAGING_TIME_S);
    this.meanVelocityMps = interpolateVectors(this.meanVelocityMps, velocityMps, fraction);
    return (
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

export function applyZeroDisplacement(filter: KalmanFilter): void {
  for (const state of DISPLACEMENT_STATES) {
    const jacobian = new Array<number>(filter.stateCount).fill(0);
    jacobian[state] = 1;
    filter.applyMeasurement(
      jacobian,
      -filter.getState(state),
      STATIONARY_DISPLACEMENT_DEVIATION_M ** 2,
    );
  }
}
