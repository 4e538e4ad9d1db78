import { clampToRange } from '../math/clampToRange';
import { KalmanFilter } from '../math/KalmanFilter';
import {
  convertRotationVector,
  IDENTITY_QUATERNION,
  invertQuaternion,
  multiplyQuaternions,
  normalizeQuaternion,
  type Quaternion,
  rotateVector,
} from '../math/quaternion';
import {
  addVectors,
  computeDotProduct,
  interpolateVectors,
  scaleVector,
  subtractVectors,
  type Vector3,
  ZERO_VECTOR,
} from '../math/vector3';
import type { MotionSample } from './MotionSample';
import { VectorStatistics } from './VectorStatistics';

// State indices. Tilt (rad) and velocity (m/s) are in the level frame, bias (rad/s) in the device's.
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

const GRAVITY_MPS2 = 9.81;
/** A longer interval between two samples of one sensor is a gap and is not integrated. */
const MAXIMUM_SAMPLE_INTERVAL_MS = 300;
const TILT_CORRECTION_INTERVAL_S = 0.1;
/** Time constant of the accelerometer's low-pass filter while there is no gyroscope data. */
const GRAVITY_TIME_CONSTANT_S = 0.3;

// Standard deviations of the priors.
const INITIAL_TILT_RAD = 0.1;
const INITIAL_VELOCITY_MPS = 0.5;
const INITIAL_BIAS_RAD_PER_S = 0.003;

// Process noise densities, per √s.
const TILT_NOISE_RAD = 0.002;
const BIAS_NOISE_RAD_PER_S = 0.0001;

// The noise density (m/s × √s) of the zero-velocity measurement is proportional to the activity: the
// acceleration's standard deviation relative to that of a walk. Tilt therefore settles fast at rest.
const WALKING_VELOCITY_NOISE_MPS = 0.4;
const WALKING_ACCELERATION_MPS2 = 1;
const MINIMUM_ACTIVITY = 0.03;
const MAXIMUM_ACTIVITY = 1.5;
const ACTIVITY_TIME_CONSTANT_MS = 1000;

/** Returns the shortest rotation that points `vector` up, as a rotation vector. */
function computeLevellingRotationRad({ x, y, z }: Vector3): Vector3 {
  const horizontalNorm = Math.hypot(x, y);
  const angleRad = Math.atan2(horizontalNorm, z);
  return horizontalNorm === 0
    ? { x: angleRad, y: 0, z: 0 }
    : scaleVector({ x: y, y: -x, z: 0 }, angleRad / horizontalNorm);
}

/**
 * Estimates the rotation from the device to a level frame, whose z axis is up and whose heading is
 * arbitrary. It uses no magnetometer, so a magnetic disturbance cannot tilt it.
 *
 * A tilt error leaks gravity into the integrated horizontal velocity, whereas a person's velocity
 * stays small. An error-state Kalman filter therefore observes tilt and gyroscope bias through a
 * noisy measurement of zero velocity.
 */
export class TiltFilter {
  private readonly kalmanFilter = new KalmanFilter(STATE_COUNT);
  private readonly levelAcceleration = new VectorStatistics(ACTIVITY_TIME_CONSTANT_MS);
  private deviceToLevel = IDENTITY_QUATERNION;
  private biasRadPerS = ZERO_VECTOR;
  private angularRateRadPerS = ZERO_VECTOR;
  private velocityMps = ZERO_VECTOR;
  private uncorrectedDurationS = 0;
  private integrationStartTimestampMs = 0;
  private gyroscopeTimestampMs = -Infinity;
  private accelerometerTimestampMs = -Infinity;

  constructor() {
    for (const index of [BIAS_X, BIAS_Y, BIAS_Z]) {
      this.kalmanFilter.resetState(index, 0, INITIAL_BIAS_RAD_PER_S);
    }
  }

  hasTilt(): boolean {
    return this.accelerometerTimestampMs !== -Infinity;
  }

  /** Returns for how long the gyroscope has been integrated without a gap, or 0 during a gap. */
  getIntegrationDurationMs(timestampMs: number): number {
    return this.isGyroscopeActive(timestampMs) ? timestampMs - this.integrationStartTimestampMs : 0;
  }

  /** Extrapolates from the latest gyroscope sample, because the sensors are not synchronised. */
  getDeviceToLevel(timestampMs: number): Quaternion {
    return this.isGyroscopeActive(timestampMs)
      ? this.integrateAngularRate(this.angularRateRadPerS, timestampMs)
      : this.deviceToLevel;
  }

  addGyroscopeSample(sample: MotionSample): void {
    const angularRateRadPerS = subtractVectors(sample, this.computeHorizontalBias());
    if (this.isGyroscopeActive(sample.timestampMs)) {
      const meanRateRadPerS = interpolateVectors(this.angularRateRadPerS, angularRateRadPerS, 0.5);
      this.deviceToLevel = this.integrateAngularRate(meanRateRadPerS, sample.timestampMs);
    } else {
      this.restartIntegration(sample.timestampMs);
    }
    this.angularRateRadPerS = angularRateRadPerS;
    this.gyroscopeTimestampMs = sample.timestampMs;
  }

  addAccelerometerSample(sample: MotionSample): void {
    const intervalMs = Math.abs(sample.timestampMs - this.accelerometerTimestampMs);
    const intervalS = intervalMs / 1000;
    this.accelerometerTimestampMs = sample.timestampMs;
    const accelerationMps2 = rotateVector(this.getDeviceToLevel(sample.timestampMs), sample);
    this.levelAcceleration.addVector(accelerationMps2, sample.timestampMs);
    if (intervalMs > MAXIMUM_SAMPLE_INTERVAL_MS) {
      this.rotateLevelFrame(computeLevellingRotationRad(accelerationMps2));
      this.restartIntegration(sample.timestampMs);
    } else if (this.isGyroscopeActive(sample.timestampMs)) {
      this.integrateAcceleration(accelerationMps2, intervalS);
    } else {
      const gain = 1 - Math.exp(-intervalS / GRAVITY_TIME_CONSTANT_S);
      this.rotateLevelFrame(scaleVector(computeLevellingRotationRad(accelerationMps2), gain));
    }
  }

  private isGyroscopeActive(timestampMs: number): boolean {
    return Math.abs(timestampMs - this.gyroscopeTimestampMs) <= MAXIMUM_SAMPLE_INTERVAL_MS;
  }

  /** The heading filter estimates the drift about the vertical; it must not be corrected twice. */
  private computeHorizontalBias(): Vector3 {
    const up = rotateVector(invertQuaternion(this.deviceToLevel), { x: 0, y: 0, z: 1 });
    return subtractVectors(
      this.biasRadPerS,
      scaleVector(up, computeDotProduct(up, this.biasRadPerS)),
    );
  }

  private integrateAngularRate(angularRateRadPerS: Vector3, endTimestampMs: number): Quaternion {
    const intervalS = (endTimestampMs - this.gyroscopeTimestampMs) / 1000;
    const rotation = convertRotationVector(scaleVector(angularRateRadPerS, intervalS));
    return multiplyQuaternions(this.deviceToLevel, rotation);
  }

  private restartIntegration(timestampMs: number): void {
    this.integrationStartTimestampMs = timestampMs;
    this.velocityMps = ZERO_VECTOR;
    this.uncorrectedDurationS = 0;
    this.kalmanFilter.resetState(TILT_X, 0, INITIAL_TILT_RAD);
    this.kalmanFilter.resetState(TILT_Y, 0, INITIAL_TILT_RAD);
    this.kalmanFilter.resetState(VELOCITY_X, 0, INITIAL_VELOCITY_MPS);
    this.kalmanFilter.resetState(VELOCITY_Y, 0, INITIAL_VELOCITY_MPS);
  }

  private integrateAcceleration({ x, y }: Vector3, intervalS: number): void {
    this.velocityMps = addVectors(this.velocityMps, { x: x * intervalS, y: y * intervalS, z: 0 });
    this.uncorrectedDurationS += intervalS;
    if (this.uncorrectedDurationS >= TILT_CORRECTION_INTERVAL_S) {
      this.predictErrors(this.uncorrectedDurationS);
      this.measureZeroVelocity(this.uncorrectedDurationS);
      this.applyCorrections();
      this.uncorrectedDurationS = 0;
    }
  }

  private predictErrors(intervalS: number): void {
    const filter = this.kalmanFilter;
    this.predictTiltError(TILT_X, { x: 1, y: 0, z: 0 }, intervalS);
    this.predictTiltError(TILT_Y, { x: 0, y: 1, z: 0 }, intervalS);
    filter.addScaledState(VELOCITY_X, TILT_Y, GRAVITY_MPS2 * intervalS);
    filter.addScaledState(VELOCITY_Y, TILT_X, -GRAVITY_MPS2 * intervalS);
    for (const index of [BIAS_X, BIAS_Y, BIAS_Z]) {
      filter.addProcessNoise(index, BIAS_NOISE_RAD_PER_S, intervalS);
    }
  }

  private predictTiltError(tiltIndex: number, levelAxis: Vector3, intervalS: number): void {
    const filter = this.kalmanFilter;
    const deviceAxis = rotateVector(invertQuaternion(this.deviceToLevel), levelAxis);
    filter.addScaledState(tiltIndex, BIAS_X, -deviceAxis.x * intervalS);
    filter.addScaledState(tiltIndex, BIAS_Y, -deviceAxis.y * intervalS);
    filter.addScaledState(tiltIndex, BIAS_Z, -deviceAxis.z * intervalS);
    filter.addProcessNoise(tiltIndex, TILT_NOISE_RAD, intervalS);
  }

  private measureZeroVelocity(intervalS: number): void {
    const filter = this.kalmanFilter;
    const activity = this.levelAcceleration.getStandardDeviation() / WALKING_ACCELERATION_MPS2;
    const noiseDensity =
      WALKING_VELOCITY_NOISE_MPS * clampToRange(activity, MINIMUM_ACTIVITY, MAXIMUM_ACTIVITY);
    const variance = (noiseDensity * noiseDensity) / intervalS;
    const { x, y } = this.velocityMps;
    filter.applyMeasurement(VELOCITY_X_JACOBIAN, -x, variance);
    filter.applyMeasurement(VELOCITY_Y_JACOBIAN, -y - filter.getState(VELOCITY_Y), variance);
  }

  private applyCorrections(): void {
    const filter = this.kalmanFilter;
    this.rotateLevelFrame({ x: filter.consumeState(TILT_X), y: filter.consumeState(TILT_Y), z: 0 });
    this.velocityMps = addVectors(this.velocityMps, {
      x: filter.consumeState(VELOCITY_X),
      y: filter.consumeState(VELOCITY_Y),
      z: 0,
    });
    this.biasRadPerS = addVectors(this.biasRadPerS, {
      x: filter.consumeState(BIAS_X),
      y: filter.consumeState(BIAS_Y),
      z: filter.consumeState(BIAS_Z),
    });
  }

  private rotateLevelFrame(rotationRad: Vector3): void {
    this.deviceToLevel = normalizeQuaternion(
      multiplyQuaternions(convertRotationVector(rotationRad), this.deviceToLevel),
    );
  }
}
