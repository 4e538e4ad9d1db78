import { toRadians } from '../math/angles';
import { KalmanFilter } from '../math/KalmanFilter';
import {
  computeRotationAngleRad,
  createAxisRotation,
  invertQuaternion,
  multiplyQuaternions,
  type Quaternion,
  rotateVector,
} from '../math/quaternion';
import { EAST, NORTH, subtractVectors, UP, type Vector3 } from '../math/vector3';

// State indices.
/** Anticlockwise rotation from the level frame to magnetic east-north-up, in rad. */
const YAW_STATE = 0;
/** Rate of YAW_STATE that the remaining gyroscope bias causes, in rad/s. */
const DRIFT_STATE = 1;
/** Relative scale error of the gyroscope. */
const SCALE_STATE = 2;
/** The hard-iron offset that the calibration leaves, in µT in the device frame. */
const OFFSET_X_STATE = 3;
const OFFSET_Y_STATE = 4;
const OFFSET_Z_STATE = 5;
/** The local field in µT, which differs from the geomagnetic field inside a building. */
const FIELD_NORTH_STATE = 6;
const FIELD_UP_STATE = 7;
const STATE_COUNT = 8;

// Standard deviations of the priors. They and the noise densities were chosen on the evaluation
// recordings (docs/accuracy/orientation.md).
const INITIAL_YAW_RAD = 1;
const INITIAL_DRIFT_RAD_PER_S = 0.005;
const INITIAL_SCALE = 0.02;
const INITIAL_FIELD_UT = 4;

// Process noise densities, per √s.
const YAW_NOISE_RAD = 0.005;
const DRIFT_NOISE_RAD_PER_S = 0.0003;
const OFFSET_NOISE_UT = 0.03;
const FIELD_NOISE_UT = 0.1;
/** At rest the offset is unobservable. Its random walk stops at a standard deviation of 1 µT. */
const MAXIMUM_OFFSET_WALK_UT = 1;

/** A rotation below 2° may be noise of the orientation estimate. */
const MINIMUM_ROTATION_RAD = toRadians(2);

/** An extended Kalman filter for the rotation from the level frame to magnetic north. */
export class HeadingModel {
  private readonly kalmanFilter = new KalmanFilter(STATE_COUNT);
  /** The orientation at which the measurement is linearised. */
  private jacobianDeviceToEnu: Quaternion | null = null;

  /** The arguments are the prior mean of the local field and the prior deviation of the offset. */
  constructor(levelFieldUt: Vector3, offsetDeviationUt: number) {
    const filter = this.kalmanFilter;
    filter.resetState(DRIFT_STATE, 0, INITIAL_DRIFT_RAD_PER_S);
    filter.resetState(SCALE_STATE, 0, INITIAL_SCALE);
    for (let index = OFFSET_X_STATE; index <= OFFSET_Z_STATE; index++) {
      filter.resetState(index, 0, offsetDeviationUt);
    }
    filter.resetState(
      FIELD_NORTH_STATE,
      Math.hypot(levelFieldUt.x, levelFieldUt.y),
      INITIAL_FIELD_UT,
    );
    filter.resetState(FIELD_UP_STATE, levelFieldUt.z, INITIAL_FIELD_UT);
  }

  getDeviceToEnu(deviceToLevel: Quaternion): Quaternion {
    const levelToEnu = createAxisRotation(UP, this.getYawRad());
    return multiplyQuaternions(levelToEnu, deviceToLevel);
  }

  getYawRad(): number {
    return this.kalmanFilter.getState(YAW_STATE);
  }

  getYawDeviationRad(): number {
    return this.kalmanFilter.getStandardDeviation(YAW_STATE);
  }

  getOffsetUt(): Vector3 {
    const filter = this.kalmanFilter;
    return {
      x: filter.getState(OFFSET_X_STATE),
      y: filter.getState(OFFSET_Y_STATE),
      z: filter.getState(OFFSET_Z_STATE),
    };
  }

  getLocalFieldEnuUt(): Vector3 {
    const filter = this.kalmanFilter;
    return { x: 0, y: filter.getState(FIELD_NORTH_STATE), z: filter.getState(FIELD_UP_STATE) };
  }

  /** Rotates north towards the measured field by `gain` in [0, 1] and marks the yaw as unknown. */
  alignYaw(deviceFieldUt: Vector3, deviceToLevel: Quaternion, gain: number): void {
    const { x, y } = this.convertToEnu(deviceFieldUt, deviceToLevel);
    const yawRad = this.getYawRad() + gain * Math.atan2(x, y);
    this.kalmanFilter.resetState(YAW_STATE, yawRad, INITIAL_YAW_RAD);
  }

  /** `turnRad` is the device's anticlockwise rotation about the vertical during `intervalS`. */
  predictState(intervalS: number, turnRad: number): void {
    const filter = this.kalmanFilter;
    filter.addScaledState(YAW_STATE, DRIFT_STATE, intervalS);
    filter.addScaledState(YAW_STATE, SCALE_STATE, turnRad);
    filter.addProcessNoise(YAW_STATE, YAW_NOISE_RAD, intervalS);
    filter.addProcessNoise(DRIFT_STATE, DRIFT_NOISE_RAD_PER_S, intervalS);
    for (let index = OFFSET_X_STATE; index <= OFFSET_Z_STATE; index++) {
      if (filter.getStandardDeviation(index) < MAXIMUM_OFFSET_WALK_UT) {
        filter.addProcessNoise(index, OFFSET_NOISE_UT, intervalS);
      }
    }
    filter.addProcessNoise(FIELD_NORTH_STATE, FIELD_NOISE_UT, intervalS);
    filter.addProcessNoise(FIELD_UP_STATE, FIELD_NOISE_UT, intervalS);
  }

  /**
   * Returns the measured minus the predicted field in cylindrical coordinates, which are linear in
   * the yaw error: x is the clockwise arc from north, y the horizontal intensity and z is up.
   */
  computeInnovationUt(deviceFieldUt: Vector3, deviceToLevel: Quaternion): Vector3 {
    const { x, y, z } = this.convertToEnu(deviceFieldUt, deviceToLevel);
    const localFieldUt = this.getLocalFieldEnuUt();
    return {
      x: Math.atan2(x, y) * localFieldUt.y,
      y: Math.hypot(x, y) - localFieldUt.y,
      z: z - localFieldUt.z,
    };
  }

  /** `noiseUt` is the standard deviation of each component of `deviceFieldUt`. */
  measureField(deviceFieldUt: Vector3, deviceToLevel: Quaternion, noiseUt: number): void {
    const filter = this.kalmanFilter;
    const variance = noiseUt * noiseUt;
    const enuToDevice = invertQuaternion(
      this.updateJacobianOrientation(this.getDeviceToEnu(deviceToLevel)),
    );
    const east = rotateVector(enuToDevice, EAST);
    const north = rotateVector(enuToDevice, NORTH);
    const up = rotateVector(enuToDevice, UP);
    // Each measurement changes the state, so the next one needs a new innovation.
    filter.applyMeasurement(
      [filter.getState(FIELD_NORTH_STATE), 0, 0, east.x, east.y, east.z, 0, 0],
      this.computeInnovationUt(deviceFieldUt, deviceToLevel).x,
      variance,
    );
    filter.applyMeasurement(
      [0, 0, 0, north.x, north.y, north.z, 1, 0],
      this.computeInnovationUt(deviceFieldUt, deviceToLevel).y,
      variance,
    );
    filter.applyMeasurement(
      [0, 0, 0, up.x, up.y, up.z, 0, 1],
      this.computeInnovationUt(deviceFieldUt, deviceToLevel).z,
      variance,
    );
  }

  /**
   * Only a rotation separates the offset from the local field. If the Jacobian followed the noise
   * of a resting device, the whole field would be attributed to the offset within hours.
   */
  private updateJacobianOrientation(deviceToEnu: Quaternion): Quaternion {
    const previous = this.jacobianDeviceToEnu;
    const isStill =
      previous !== null && computeRotationAngleRad(previous, deviceToEnu) < MINIMUM_ROTATION_RAD;
    this.jacobianDeviceToEnu = isStill ? previous : deviceToEnu;
    return this.jacobianDeviceToEnu;
  }

  private convertToEnu(deviceFieldUt: Vector3, deviceToLevel: Quaternion): Vector3 {
    const correctedFieldUt = subtractVectors(deviceFieldUt, this.getOffsetUt());
    return rotateVector(this.getDeviceToEnu(deviceToLevel), correctedFieldUt);
  }
}
