import {
  addVectors,
  computeNorm,
  scaleVector,
  subtractVectors,
  ZERO_VECTOR,
} from '../../../src/core/math/vector3';
import { TICK_INTERVAL_S } from '../SimulatedClock';
import type { MotionState } from '../state/motionState';
import { convertBodyToEnu, NO_TRANSLATION, type Translation } from './Translation';

const MAXIMUM_ACCELERATION_MPS2 = 3;

/** A car. One acceleration limit applies to starting, braking and cornering. */
export class Vehicle {
  private velocityMps = ZERO_VECTOR;

  getSpeedMps(): number {
    return computeNorm(this.velocityMps);
  }

  advanceTick(state: MotionState, courseDeg: number): Translation {
    const speedMps = state.travelMode === 'driving' ? state.drivingSpeedMps : 0;
    if (speedMps === 0 && this.getSpeedMps() === 0) {
      return NO_TRANSLATION;
    }
    const setPointMps = convertBodyToEnu(
      { x: 0, y: speedMps, z: speedMps * state.groundSlope },
      courseDeg,
    );
    const errorMps = subtractVectors(setPointMps, this.velocityMps);
    const fraction = Math.min(
      1,
      (MAXIMUM_ACCELERATION_MPS2 * TICK_INTERVAL_S) / computeNorm(errorMps),
    );
    const changeMps = scaleVector(errorMps, fraction);
    this.velocityMps = addVectors(this.velocityMps, changeMps);
    return {
      velocityMps: this.velocityMps,
      accelerationMps2: scaleVector(changeMps, 1 / TICK_INTERVAL_S),
    };
  }
}
