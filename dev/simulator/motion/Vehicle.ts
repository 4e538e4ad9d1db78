import { toRadians } from '../../../src/core/math/angles';
import {
  addVectors,
  computeNorm,
  scaleVector,
  subtractVectors,
  ZERO_VECTOR,
} from '../../../src/core/math/vector3';
import { TICK_INTERVAL_S } from '../SimulatedClock';
import type { Translation } from './Translation';

const MAXIMUM_ACCELERATION_MPS2 = 3;

/** A car. One acceleration limit applies to starting, braking and cornering. */
export class Vehicle {
  private velocityMps = ZERO_VECTOR;

  advanceTick(speedMps: number, courseDeg: number): Translation {
    const courseRad = toRadians(courseDeg);
    const setPointMps = {
      x: speedMps * Math.sin(courseRad),
      y: speedMps * Math.cos(courseRad),
      z: 0,
    };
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
