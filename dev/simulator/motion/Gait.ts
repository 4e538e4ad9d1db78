import { toRadians } from '../../../src/core/math/angles';
import { createAxisRotation, rotateVector } from '../../../src/core/math/quaternion';
import { TICK_INTERVAL_S } from '../SimulatedClock';
import { NO_TRANSLATION, type Translation } from './Translation';

const STEP_LENGTH_M = 0.75;
/** 560 ms, a cadence of 1.79 Hz. */
const TICKS_PER_STEP = 28;
const SPEED_MPS = STEP_LENGTH_M / (TICKS_PER_STEP * TICK_INTERVAL_S);

const VERTICAL_AMPLITUDE_MPS2 = 2.6;
const HEEL_STRIKE_AMPLITUDE_MPS2 = 0.4;
const FORWARD_AMPLITUDE_MPS2 = 0.9;
const LATERAL_AMPLITUDE_MPS2 = 0.4;

/** A pedestrian who holds the phone. A step that has started is always completed. */
export class Gait {
  private queuedStepCount = 0;
  /** Position in the stride, which is two steps. */
  private tickIndex = 0;

  queueSteps(stepCount: number): void {
    if (!Number.isInteger(stepCount) || stepCount < 0) {
      throw new RangeError(`stepCount must be an integer of at least 0, received ${stepCount}`);
    }
    this.queuedStepCount += stepCount;
  }

  hasQueuedSteps(): boolean {
    return this.queuedStepCount > 0;
  }

  advanceTick(isWalking: boolean, courseDeg: number): Translation {
    if (this.isBetweenSteps() && !isWalking && !this.hasQueuedSteps()) {
      return NO_TRANSLATION;
    }
    const phaseRad = (2 * Math.PI * (this.tickIndex + 0.5)) / TICKS_PER_STEP;
    this.tickIndex = (this.tickIndex + 1) % (2 * TICKS_PER_STEP);
    if (this.isBetweenSteps() && this.hasQueuedSteps()) {
      this.queuedStepCount -= 1;
    }

    // Inverted pendulum: the forward acceleration leads the vertical one by a quarter of a step,
    // and the lateral one has the period of a stride.
    const bodyAccelerationMps2 = {
      x: LATERAL_AMPLITUDE_MPS2 * Math.cos(phaseRad / 2),
      y: FORWARD_AMPLITUDE_MPS2 * Math.cos(phaseRad),
      z:
        VERTICAL_AMPLITUDE_MPS2 * Math.sin(phaseRad) -
        HEEL_STRIKE_AMPLITUDE_MPS2 * Math.cos(2 * phaseRad),
    };
    const bodyToEnu = createAxisRotation({ x: 0, y: 0, z: -1 }, toRadians(courseDeg));
    return {
      velocityMps: rotateVector(bodyToEnu, { x: 0, y: SPEED_MPS, z: 0 }),
      accelerationMps2: rotateVector(bodyToEnu, bodyAccelerationMps2),
    };
  }

  private isBetweenSteps(): boolean {
    return this.tickIndex % TICKS_PER_STEP === 0;
  }
}
