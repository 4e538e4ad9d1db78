import { KalmanFilter } from '../../math/KalmanFilter';
import {
  CLOCK_STATE,
  DISPLACEMENT_STATES,
  POSITION_STATES,
  predictAxisMotion,
  VELOCITY_STATES,
} from '../single-point/filterStates';

// The float filter has the motion and clock states of the single-point filter, then these, then the
// states of a `StateRegistry`.

/** The movement since the latest fixed solution, east, north and up, in m. */
export const DISPLACEMENT_SINCE_FIX_STATES = [CLOCK_STATE + 1, CLOCK_STATE + 2, CLOCK_STATE + 3];
const PERMANENT_STATE_COUNT = CLOCK_STATE + 4;

/** In m and m/s. */
const INITIAL_DEVIATION = 100;
/** In m/s per √s. */
const ACCELERATION_NOISE_DENSITIES = [1.5, 1.5, 0.3];

export function createFloatStates(): KalmanFilter {
  const filter = new KalmanFilter(PERMANENT_STATE_COUNT);
  for (const state of [...POSITION_STATES, ...VELOCITY_STATES]) {
    filter.resetState(state, 0, INITIAL_DEVIATION);
  }
  return filter;
}

/** The position has no process noise of its own, which keeps it correlated with the ambiguities. */
export function predictFloatStates(filter: KalmanFilter, intervalS: number): void {
  ACCELERATION_NOISE_DENSITIES.forEach((noiseDensity, axis) => {
    predictAxisMotion(filter, axis, noiseDensity, intervalS);
    filter.addScaledState(DISPLACEMENT_SINCE_FIX_STATES[axis], DISPLACEMENT_STATES[axis], 1);
  });
}
