import { KalmanFilter } from '../../math/KalmanFilter';
import type { Vector3 } from '../../math/vector3';
import { selectMedian } from '../estimation/quantiles';
import type { ObservationEquation } from '../estimation/robustUpdate';
import { SIGNAL_BIAS_COUNT } from './signalBands';

// The state indices of the single-point filter. Vectors are east, north, up. Clock terms are
// multiplied by the speed of light.

/** The true minus the assumed position, in m. */
export const POSITION_STATES = [0, 1, 2];
/** The receiver's velocity, in m/s. */
export const VELOCITY_STATES = [3, 4, 5];
/** The movement since the previous epoch, in m. */
export const DISPLACEMENT_STATES = [6, 7, 8];
/**
 * The receiver clock's share of the current batch of measurements: its drift for Doppler, its change
 * for carrier phase and its bias for pseudoranges. Phone clocks jump, so it is never predicted.
 */
export const CLOCK_STATE = 9;
/**
 * The error of the modelled vertical ionosphere delay at L1, in m: its east and north gradients over
 * `IONOSPHERE_GRADIENT_DISTANCE_M`, and its value overhead. A second band makes them observable.
 */
export const IONOSPHERE_STATES = [10, 11, 12];
/**
 * The fraction by which the Doppler speed is too low. Reflections arrive from all directions, so on
 * average they reduce it, by up to 2% in a city.
 */
export const DOPPLER_SCALE_STATE = 13;
/** The age of the Doppler velocity, in s. It is positive for a receiver that averages Doppler. */
export const DOPPLER_LATENCY_STATE = 14;
/** The receiver's delay of each signal band, in m, by `SignalBand.biasIndex`. */
export const SIGNAL_BIAS_STATES = Array.from(
  { length: SIGNAL_BIAS_COUNT },
  (_value, index) => 15 + index,
);
const STATE_COUNT = 15 + SIGNAL_BIAS_COUNT;

// Values with no stated source were chosen on the recordings of docs/accuracy/single-point.md.
const INITIAL_POSITION_DEVIATION_M = 1000;
const INITIAL_VELOCITY_DEVIATION_MPS = 100;
const INITIAL_DOPPLER_SCALE_DEVIATION = 0.01;
const INITIAL_DOPPLER_LATENCY_DEVIATION_S = 0.1;
const INITIAL_SIGNAL_BIAS_DEVIATION_M = 30;

export const IONOSPHERE_GRADIENT_DISTANCE_M = 1_000_000;
const IONOSPHERE_DEVIATIONS_M = [0.5, 0.5, 1.5];
const IONOSPHERE_CORRELATION_TIME_S = 3600;

/** Velocity process noise, in m/s per √s. Pedestrians and cars accelerate little vertically. */
const ACCELERATION_NOISE_DENSITIES = [1.5, 1.5, 0.2];
/** Position process noise, in m per √s. It limits the averaging time, because range errors drift. */
const POSITION_NOISE_DENSITY = 0.03;
/** The process noise of `SIGNAL_BIAS_STATES`, in m per √s. */
const SIGNAL_BIAS_NOISE_DENSITY = 0.01;
/** The process noise of the dimensionless `DOPPLER_SCALE_STATE`, per √s. */
const DOPPLER_SCALE_NOISE_DENSITY = 0.0002;

export function createFilter(): KalmanFilter {
  const filter = new KalmanFilter(STATE_COUNT);
  POSITION_STATES.forEach((state) => filter.resetState(state, 0, INITIAL_POSITION_DEVIATION_M));
  VELOCITY_STATES.forEach((state) => filter.resetState(state, 0, INITIAL_VELOCITY_DEVIATION_MPS));
  IONOSPHERE_STATES.forEach((state, index) =>
    filter.resetState(state, 0, IONOSPHERE_DEVIATIONS_M[index]),
  );
  SIGNAL_BIAS_STATES.forEach((state) =>
    filter.resetState(state, 0, INITIAL_SIGNAL_BIAS_DEVIATION_M),
  );
  filter.resetState(DOPPLER_SCALE_STATE, 0, INITIAL_DOPPLER_SCALE_DEVIATION);
  filter.resetState(DOPPLER_LATENCY_STATE, 0, INITIAL_DOPPLER_LATENCY_DEVIATION_S);
  return filter;
}

/** The white-noise acceleration model. Bar-Shalom, Li and Kirubarajan (2001), section 6.2.2. */
export function predictAxisMotion(
  filter: KalmanFilter,
  axis: number,
  accelerationNoiseDensity: number,
  intervalS: number,
): void {
  const velocityState = VELOCITY_STATES[axis];
  const displacementState = DISPLACEMENT_STATES[axis];
  // The displacement is the mean of the old and new velocities, times the interval.
  filter.resetState(
    displacementState,
    0,
    accelerationNoiseDensity * Math.sqrt(intervalS ** 3 / 12),
  );
  filter.addScaledState(displacementState, velocityState, intervalS / 2);
  filter.addProcessNoise(velocityState, accelerationNoiseDensity, intervalS);
  filter.addScaledState(displacementState, velocityState, intervalS / 2);
  filter.addScaledState(POSITION_STATES[axis], displacementState, 1);
}

export function predictStates(filter: KalmanFilter, intervalS: number): void {
  ACCELERATION_NOISE_DENSITIES.forEach((noiseDensity, axis) => {
    predictAxisMotion(filter, axis, noiseDensity, intervalS);
    filter.addProcessNoise(POSITION_STATES[axis], POSITION_NOISE_DENSITY, intervalS);
  });
  filter.addProcessNoise(DOPPLER_SCALE_STATE, DOPPLER_SCALE_NOISE_DENSITY, intervalS);
  // A first-order Gauss-Markov process.
  IONOSPHERE_STATES.forEach((state, index) => {
    const noiseDensity =
      IONOSPHERE_DEVIATIONS_M[index] * Math.sqrt(2 / IONOSPHERE_CORRELATION_TIME_S);
    filter.addScaledState(state, state, -intervalS / IONOSPHERE_CORRELATION_TIME_S);
    filter.addProcessNoise(state, noiseDensity, intervalS);
  });
  SIGNAL_BIAS_STATES.forEach((state) =>
    filter.addProcessNoise(state, SIGNAL_BIAS_NOISE_DENSITY, intervalS),
  );
}

export function getStateVector(filter: KalmanFilter, states: readonly number[]): Vector3 {
  return {
    x: filter.getState(states[0]),
    y: filter.getState(states[1]),
    z: filter.getState(states[2]),
  };
}

/** The root sum of squares of the east and north standard deviations. */
export function getHorizontalDeviation(filter: KalmanFilter, states: readonly number[]): number {
  return Math.hypot(filter.getStandardDeviation(states[0]), filter.getStandardDeviation(states[1]));
}

/** The clock prior, 100 m or m/s, far exceeds the error of the median and so has no weight. */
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
