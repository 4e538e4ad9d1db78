import { VectorStatistics } from '../math/MovingStatistics';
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
  computeNorm,
  interpolateVectors,
  scaleVector,
  subtractVectors,
  UP,
  type Vector3,
  ZERO_VECTOR,
} from '../math/vector3';
import { MS_PER_SECOND } from '../units/time';
import type { MotionSample } from './MotionSample';
import { TiltErrorModel } from './TiltErrorModel';

// Parameters were chosen on the evaluation recordings (docs/accuracy/orientation.md).
/** A longer interval between two samples of one sensor is a gap and is not integrated. */
const MAXIMUM_SAMPLE_INTERVAL_MS = 300;
const TILT_CORRECTION_INTERVAL_S = 0.1;
/** Time constant of the accelerometer's low-pass filter while there is no gyroscope data. */
const GRAVITY_TIME_CONSTANT_S = 0.3;
const LEVEL_ACCELERATION_TIME_CONSTANT_MS = 1000;
/**
 * A mean acceleration farther than this from the vertical (0.5 g sideways) indicates a rotation
 * that the gyroscope missed, as it does when it saturates.
 */
const MAXIMUM_TILT_ERROR_RAD = 0.45;
/** The mean acceleration is valid after 2 s, which is two of its time constants. */
const SETTLING_DURATION_MS = 2000;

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
 */
export class TiltFilter {
  private readonly errorModel = new TiltErrorModel();
  private levelAcceleration = new VectorStatistics(LEVEL_ACCELERATION_TIME_CONSTANT_MS);
  private deviceToLevel = IDENTITY_QUATERNION;
  private biasRadPerS = ZERO_VECTOR;
  private angularRateRadPerS = ZERO_VECTOR;
  private velocityMps = ZERO_VECTOR;
  private uncorrectedDurationS = 0;
  private integrationStartTimestampMs = 0;
  private gyroscopeTimestampMs = -Infinity;
  private accelerometerTimestampMs = -Infinity;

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
    const intervalS = intervalMs / MS_PER_SECOND;
    this.accelerometerTimestampMs = sample.timestampMs;
    const accelerationMps2 = rotateVector(this.getDeviceToLevel(sample.timestampMs), sample);
    if (intervalMs > MAXIMUM_SAMPLE_INTERVAL_MS) {
      this.rotateLevelFrame(computeLevellingRotationRad(accelerationMps2));
      this.restartIntegration(sample.timestampMs);
    } else if (this.isGyroscopeActive(sample.timestampMs)) {
      this.levelAcceleration.addVector(accelerationMps2, sample.timestampMs);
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
    const up = rotateVector(invertQuaternion(this.deviceToLevel), UP);
    return subtractVectors(
      this.biasRadPerS,
      scaleVector(up, computeDotProduct(up, this.biasRadPerS)),
    );
  }

  private integrateAngularRate(angularRateRadPerS: Vector3, endTimestampMs: number): Quaternion {
    const intervalS = (endTimestampMs - this.gyroscopeTimestampMs) / MS_PER_SECOND;
    const rotation = convertRotationVector(scaleVector(angularRateRadPerS, intervalS));
    return multiplyQuaternions(this.deviceToLevel, rotation);
  }

  private restartIntegration(timestampMs: number): void {
    this.integrationStartTimestampMs = timestampMs;
    this.velocityMps = ZERO_VECTOR;
    this.uncorrectedDurationS = 0;
    this.levelAcceleration = new VectorStatistics(LEVEL_ACCELERATION_TIME_CONSTANT_MS);
    this.errorModel.resetTilt();
  }

  private integrateAcceleration({ x, y }: Vector3, intervalS: number): void {
    this.velocityMps = addVectors(this.velocityMps, { x: x * intervalS, y: y * intervalS, z: 0 });
    this.uncorrectedDurationS += intervalS;
    if (this.uncorrectedDurationS >= TILT_CORRECTION_INTERVAL_S) {
      this.correctTilt(this.uncorrectedDurationS);
      this.uncorrectedDurationS = 0;
      this.restartIfDiverged(this.accelerometerTimestampMs);
    }
  }

  private correctTilt(intervalS: number): void {
    this.errorModel.predictErrors(this.deviceToLevel, intervalS);
    const correction = this.errorModel.measureZeroVelocity(
      this.velocityMps,
      this.levelAcceleration.getStandardDeviation(),
      intervalS,
    );
    this.rotateLevelFrame(correction.rotationRad);
    this.velocityMps = addVectors(this.velocityMps, correction.velocityMps);
    this.biasRadPerS = addVectors(this.biasRadPerS, correction.biasRadPerS);
  }

  private restartIfDiverged(timestampMs: number): void {
    const tiltErrorRad = computeLevellingRotationRad(this.levelAcceleration.getMean());
    const isSettled = this.getIntegrationDurationMs(timestampMs) > SETTLING_DURATION_MS;
    if (isSettled && computeNorm(tiltErrorRad) > MAXIMUM_TILT_ERROR_RAD) {
      this.rotateLevelFrame(tiltErrorRad);
      this.restartIntegration(timestampMs);
    }
  }

  private rotateLevelFrame(rotationRad: Vector3): void {
    this.deviceToLevel = normalizeQuaternion(
      multiplyQuaternions(convertRotationVector(rotationRad), this.deviceToLevel),
    );
  }
}
