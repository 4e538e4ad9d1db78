import { toRadians } from '../../../src/core/math/angles';
import { scaleVector, ZERO_VECTOR } from '../../../src/core/math/vector3';
import { TICK_INTERVAL_S } from '../SimulatedClock';
import { convertBodyToEnu, NO_TRANSLATION, type Translation } from './Translation';

const SPEED_MPS = 0.5;
const INCLINATION_RAD = toRadians(30);
/** Stepping on and stepping off take 0.5 s each. */
const RAMP_TICK_COUNT = 25;

/** Carries a standing user forward and up or down, with a trapezoidal velocity profile. */
export class Escalator {
  /** To the right, forward and up. */
  private cruiseVelocityMps = ZERO_VECTOR;
  private tickCount = 0;
  private tickIndex = 0;

  /** A negative `heightChangeM` descends. Replaces a ride in progress. */
  startRide(heightChangeM: number): void {
    const lengthM = Math.abs(heightChangeM) / Math.sin(INCLINATION_RAD);
    const cruiseTickCount = Math.max(
      RAMP_TICK_COUNT,
      Math.round(lengthM / SPEED_MPS / TICK_INTERVAL_S),
    );
    this.cruiseVelocityMps = scaleVector(
      { x: 0, y: lengthM * Math.cos(INCLINATION_RAD), z: heightChangeM },
      1 / (cruiseTickCount * TICK_INTERVAL_S),
    );
    // The two ramps together cover the distance of `RAMP_TICK_COUNT` ticks at cruise velocity.
    this.tickCount = cruiseTickCount + RAMP_TICK_COUNT;
    this.tickIndex = 0;
  }

  isMoving(): boolean {
    return this.tickIndex < this.tickCount;
  }

  advanceTick(courseDeg: number): Translation {
    if (!this.isMoving()) {
      return NO_TRANSLATION;
    }
    const previousFraction = this.getSpeedFraction();
    this.tickIndex += 1;
    const fraction = this.getSpeedFraction();
    const velocityMps = convertBodyToEnu(this.cruiseVelocityMps, courseDeg);
    return {
      velocityMps: scaleVector(velocityMps, fraction),
      accelerationMps2: scaleVector(velocityMps, (fraction - previousFraction) / TICK_INTERVAL_S),
    };
  }

  private getSpeedFraction(): number {
    return (
      Math.min(this.tickIndex, this.tickCount - this.tickIndex, RAMP_TICK_COUNT) / RAMP_TICK_COUNT
    );
  }
}
