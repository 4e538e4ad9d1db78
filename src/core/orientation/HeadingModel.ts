import { KalmanFilter } from '../math/KalmanFilter';
import {
  createAxisRotation,
  invertQuaternion,
  multiplyQuaternions,
  type Quaternion,
  rotateVector,
} from '../math/quaternion';
import { subtractVectors, type Vector3 } from '../math/vector3';

// State indices.
/** Anticlockwise rotation from the level frame to magnetic east-north-up, in rad. */
const YAW = 0;
/** Rate of YAW that the remaining gyroscope bias causes, in rad/s. */
const DRIFT = 1;
/** Relative scale error of the gyroscope. */
const SCALE = 2;
/** The hard-iron offset that the calibration leaves, in µT in the device frame. */
const OFFSET_X = 3;
const OFFSET_Y = 4;
const OFFSET_Z = 5;
/** The local field, in µT. Its east component is a disturbance with a mean of 0. */
const FIELD_EAST = 6;
const FIELD_NORTH = 7;
const FIELD_UP = 8;
const STATE_COUNT = 9;

// Standard deviations of the priors.
const INITIAL_YAW_RAD = 1;
const INITIAL_DRIFT_RAD_PER_S = 0.002;
const INITIAL_SCALE = 0.01;
const INITIAL_OFFSET_UT = 2;
const INITIAL_FIELD_UT = 4;

// Process noise densities, per √s.
const YAW_NOISE_RAD = 0.002;
const DRIFT_NOISE_RAD_PER_S = 0.00005;
const OFFSET_NOISE_UT = 0.03;
const FIELD_NOISE_UT = 0.1;

// FIELD_EAST is a first-order Gauss-Markov process.
const EAST_FIELD_UT = 1;
const EAST_FIELD_TIME_CONSTANT_S = 5;

const EAST: Vector3 = { x: 1, y: 0, z: 0 };
const NORTH: Vector3 = { x: 0, y: 1, z: 0 };
const UP: Vector3 = { x: 0, y: 0, z: 1 };

/** An extended Kalman filter for the rotation from the level frame to magnetic north. */
export class HeadingModel {
  private readonly kalmanFilter = new KalmanFilter(STATE_COUNT);

  /** `fieldEnuUt` is the prior of the local field. */
  constructor(fieldEnuUt: Vector3) {
    const filter = this.kalmanFilter;
    filter.resetState(DRIFT, 0, INITIAL_DRIFT_RAD_PER_S);
    filter.resetState(SCALE, 0, INITIAL_SCALE);
    for (const index of [OFFSET_X, OFFSET_Y, OFFSET_Z]) {
      filter.resetState(index, 0, INITIAL_OFFSET_UT);
    }
    filter.resetState(FIELD_EAST, 0, EAST_FIELD_UT);
    filter.resetState(FIELD_NORTH, fieldEnuUt.y, INITIAL_FIELD_UT);
    filter.resetState(FIELD_UP, fieldEnuUt.z, INITIAL_FIELD_UT);
  }

  getDeviceToEnu(deviceToLevel: Quaternion): Quaternion {
    return multiplyQuaternions(
      createAxisRotation(UP, this.kalmanFilter.getState(YAW)),
      deviceToLevel,
    );
  }

  getYawDeviationRad(): number {
    return this.kalmanFilter.getStandardDeviation(YAW);
  }

  getLocalFieldEnuUt(): Vector3 {
    return this.getVectorState(FIELD_EAST);
  }

  /** Rotates north towards the measured field by `gain` in [0, 1] and marks the yaw as unknown. */
  alignYaw(deviceFieldUt: Vector3, deviceToLevel: Quaternion, gain: number): void {
    const { x, y } = this.convertToEnu(deviceFieldUt, deviceToLevel);
    const yawRad = this.kalmanFilter.getState(YAW) + gain * Math.atan2(x, y);
    this.kalmanFilter.resetState(YAW, yawRad, INITIAL_YAW_RAD);
  }

  /** `turnRad` is the device's rotation about the vertical during `intervalS`. */
  predictState(intervalS: number, turnRad: number): void {
    const filter = this.kalmanFilter;
    filter.addScaledState(YAW, DRIFT, intervalS);
    filter.addScaledState(YAW, SCALE, turnRad);
    filter.addProcessNoise(YAW, YAW_NOISE_RAD, intervalS);
    filter.addProcessNoise(DRIFT, DRIFT_NOISE_RAD_PER_S, intervalS);
    for (const index of [OFFSET_X, OFFSET_Y, OFFSET_Z]) {
      filter.addProcessNoise(index, OFFSET_NOISE_UT, intervalS);
    }
    filter.addScaledState(
      FIELD_EAST,
      FIELD_EAST,
      Math.expm1(-intervalS / EAST_FIELD_TIME_CONSTANT_S),
    );
    filter.addProcessNoise(
      FIELD_EAST,
      EAST_FIELD_UT * Math.sqrt(2 / EAST_FIELD_TIME_CONSTANT_S),
      intervalS,
    );
    filter.addProcessNoise(FIELD_NORTH, FIELD_NOISE_UT, intervalS);
    filter.addProcessNoise(FIELD_UP, FIELD_NOISE_UT, intervalS);
  }

  /** Returns the measured minus the predicted field, in east-north-up coordinates. */
  computeInnovationUt(deviceFieldUt: Vector3, deviceToLevel: Quaternion): Vector3 {
    return subtractVectors(
      this.convertToEnu(deviceFieldUt, deviceToLevel),
      this.getLocalFieldEnuUt(),
    );
  }

  /** `noiseUt` is the standard deviation of each component of `deviceFieldUt`. */
  measureField(deviceFieldUt: Vector3, deviceToLevel: Quaternion, noiseUt: number): void {
    const filter = this.kalmanFilter;
    const variance = noiseUt * noiseUt;
    const enuToDevice = invertQuaternion(this.getDeviceToEnu(deviceToLevel));
    const east = rotateVector(enuToDevice, EAST);
    const north = rotateVector(enuToDevice, NORTH);
    const up = rotateVector(enuToDevice, UP);
    // Each measurement changes the state, so the next one needs a new innovation.
    filter.applyMeasurement(
      [filter.getState(FIELD_NORTH), 0, 0, east.x, east.y, east.z, 1, 0, 0],
      this.computeInnovationUt(deviceFieldUt, deviceToLevel).x,
      variance,
    );
    filter.applyMeasurement(
      [0, 0, 0, north.x, north.y, north.z, 0, 1, 0],
      this.computeInnovationUt(deviceFieldUt, deviceToLevel).y,
      variance,
    );
    filter.applyMeasurement(
      [0, 0, 0, up.x, up.y, up.z, 0, 0, 1],
      this.computeInnovationUt(deviceFieldUt, deviceToLevel).z,
      variance,
    );
  }

  private convertToEnu(deviceFieldUt: Vector3, deviceToLevel: Quaternion): Vector3 {
    const correctedFieldUt = subtractVectors(deviceFieldUt, this.getVectorState(OFFSET_X));
    return rotateVector(this.getDeviceToEnu(deviceToLevel), correctedFieldUt);
  }

  private getVectorState(firstIndex: number): Vector3 {
    const filter = this.kalmanFilter;
    return {
      x: filter.getState(firstIndex),
      y: filter.getState(firstIndex + 1),
      z: filter.getState(firstIndex + 2),
    };
  }
}
