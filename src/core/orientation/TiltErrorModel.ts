import { KalmanFilter } from '../math/KalmanFilter';
import { clampToRange } from '../math/numbers';
import { invertQuaternion, type Quaternion, rotateVector } from '../math/quaternion';
import type { Vector3 } from '../math/vector3';
import { GRAVITY_MPS2 } from './MotionSample';

/** The values to add to the integrated state. */
export interface TiltCorrection {
  /** A rotation vector in the level frame. */
  readonly rotationRad: Vector3;
  /** In the level frame. */
  readonly velocityMps: Vector3;
  /** In the device frame. */
  readonly biasRadPerS: Vector3;
}

// State indices.
const TILT_X = 0;
const TILT_Y = 1;
const VELOCITY_X = 2;
const VELOCITY_Y = 3;
const BIAS_X = 4;
const BIAS_Y = 5;
const BIAS_Z = 6;
const STATE_COUNT = 7;
const VELOCITY_X_JACOBIAN = [0, 0, 1, 0, 0, 0, 0];
const VELOCITY_Y_JACOBIAN = [0, 0, 0, 1, 0, 0, 0];

// Standard deviations of the priors. They and the noise densities were chosen on the evaluation
// recordings (docs/accuracy/orientation.md).
const INITIAL_TILT_RAD = 0.1;
const INITIAL_VELOCITY_MPS = 0.5;
const INITIAL_BIAS_RAD_PER_S = 0.003;

// Process noise densities, per √s.
const TILT_NOISE_RAD = 0.002;
const BIAS_NOISE_RAD_PER_S = 0.0001;

// The noise density (m/s × √s) of the zero-velocity measurement is proportional to the activity:
// the acceleration's standard deviation relative to that of a walk. Tilt therefore settles fast at
// rest.
const WALKING_VELOCITY_NOISE_MPS = 0.4;
const WALKING_ACCELERATION_MPS2 = 1;
const MINIMUM_ACTIVITY = 0.03;
const MAXIMUM_ACTIVITY = 1.5;

/**
 * A tilt error leaks gravity into the integrated horizontal velocity, whereas a person's velocity
 * stays small. This error-state Kalman filter therefore observes tilt and gyroscope bias through a
 * noisy measurement of zero velocity.
 */
export class TiltErrorModel {
  private readonly kalmanFilter = new KalmanFilter(STATE_COUNT);

  constructor() {
    for (let index = BIAS_X; index <= BIAS_Z; index++) {
      this.kalmanFilter.resetState(index, 0, INITIAL_BIAS_RAD_PER_S);
    }
  }

  /** Marks tilt and velocity as uncertain and keeps what is known of the bias. */
  resetTilt(): void {
    this.kalmanFilter.resetState(TILT_X, 0, INITIAL_TILT_RAD);
    this.kalmanFilter.resetState(TILT_Y, 0, INITIAL_TILT_RAD);
    this.kalmanFilter.resetState(VELOCITY_X, 0, INITIAL_VELOCITY_MPS);
    this.kalmanFilter.resetState(VELOCITY_Y, 0, INITIAL_VELOCITY_MPS);
  }

  predictErrors(deviceToLevel: Quaternion, intervalS: number): void {
    const filter = this.kalmanFilter;
    const levelToDevice = invertQuaternion(deviceToLevel);
    this.predictTiltError(TILT_X, rotateVector(levelToDevice, { x: 1, y: 0, z: 0 }), intervalS);
    this.predictTiltError(TILT_Y, rotateVector(levelToDevice, { x: 0, y: 1, z: 0 }), intervalS);
    filter.addScaledState(VELOCITY_X, TILT_Y, GRAVITY_MPS2 * intervalS);
    filter.addScaledState(VELOCITY_Y, TILT_X, -GRAVITY_MPS2 * intervalS);
    for (let index = BIAS_X; index <= BIAS_Z; index++) {
      filter.addProcessNoise(index, BIAS_NOISE_RAD_PER_S, intervalS);
    }
  }

  /** The caller must apply the returned correction, because the error state returns to 0. */
  measureZeroVelocity(
    velocityMps: Vector3,
    accelerationDeviationMps2: number,
    intervalS: number,
  ): TiltCorrection {
    const filter = this.kalmanFilter;
    const activity = clampToRange(
      accelerationDeviationMps2 / WALKING_ACCELERATION_MPS2,
      MINIMUM_ACTIVITY,
      MAXIMUM_ACTIVITY,
    );
    const variance = (WALKING_VELOCITY_NOISE_MPS * activity) ** 2 / intervalS;
    const { x, y } = velocityMps;
    filter.applyMeasurement(VELOCITY_X_JACOBIAN, -x, variance);
    filter.applyMeasurement(VELOCITY_Y_JACOBIAN, -y - filter.getState(VELOCITY_Y), variance);
    return {
      rotationRad: { x: filter.consumeState(TILT_X), y: filter.consumeState(TILT_Y), z: 0 },
      velocityMps: { x: filter.consumeState(VELOCITY_X), y: filter.consumeState(VELOCITY_Y), z: 0 },
      biasRadPerS: {
        x: filter.consumeState(BIAS_X),
        y: filter.consumeState(BIAS_Y),
        z: filter.consumeState(BIAS_Z),
      },
    };
  }

  /** `deviceAxis` is the level axis of `tiltIndex` in device coordinates. */
  private predictTiltError(tiltIndex: number, deviceAxis: Vector3, intervalS: number): void {
    const filter = this.kalmanFilter;
    filter.addScaledState(tiltIndex, BIAS_X, -deviceAxis.x * intervalS);
    filter.addScaledState(tiltIndex, BIAS_Y, -deviceAxis.y * intervalS);
    filter.addScaledState(tiltIndex, BIAS_Z, -deviceAxis.z * intervalS);
    filter.addProcessNoise(tiltIndex, TILT_NOISE_RAD, intervalS);
  }
}
