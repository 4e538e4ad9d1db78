import { toDegrees } from '../math/angles';
import {
  IDENTITY_QUATERNION,
  invertQuaternion,
  multiplyQuaternions,
  type Quaternion,
  rotateVector,
} from '../math/quaternion';
import { computeNorm, type Vector3 } from '../math/vector3';
import { computeFieldMismatchUt } from './ExpectedField';
import { HeadingModel } from './HeadingModel';
import { VectorStatistics } from './VectorStatistics';

export interface FieldObservation {
  readonly timestampMs: number;
  /** The calibrated field in the device frame. */
  readonly fieldUt: Vector3;
  readonly deviceToLevel: Quaternion;
  readonly isGyroscopeActive: boolean;
  readonly expectedEnuUt: Vector3 | null;
}

const CORRECTION_INTERVAL_S = 0.09;
const COMPASS_TIME_CONSTANT_S = 0.15;
const VARIATION_TIME_CONSTANT_MS = 500;
const BASE_NOISE_UT = 2;
const VARIATION_NOISE_FACTOR = 3;
const INNOVATION_NOISE_FACTOR = 1;
const INNOVATION_SCALE_UT = 3;
const DISTURBANCE_THRESHOLD_UT = 10;

/** Finds magnetic north in the level frame, rejects disturbed fields and estimates its error. */
export class HeadingFilter {
  private readonly levelField = new VectorStatistics(VARIATION_TIME_CONSTANT_MS);
  private model: HeadingModel;
  private correctionTimestampMs: number;
  private correctionDeviceToLevel = IDENTITY_QUATERNION;
  private innovationUt = 0;

  constructor(observation: FieldObservation) {
    const { x, y, z } = rotateVector(observation.deviceToLevel, observation.fieldUt);
    this.model = new HeadingModel(observation.expectedEnuUt ?? { x: 0, y: Math.hypot(x, y), z });
    this.model.alignYaw(observation.fieldUt, observation.deviceToLevel, 1);
    this.correctionTimestampMs = observation.timestampMs;
    this.correctionDeviceToLevel = observation.deviceToLevel;
    this.innovationUt = computeFieldMismatchUt({ x, y, z }, observation.expectedEnuUt);
  }

  addObservation(observation: FieldObservation): void {
    const { timestampMs, fieldUt, deviceToLevel } = observation;
    this.levelField.addVector(rotateVector(deviceToLevel, fieldUt), timestampMs);
    const intervalS = Math.abs(timestampMs - this.correctionTimestampMs) / 1000;
    if (!observation.isGyroscopeActive || intervalS > 1) {
      this.model.alignYaw(
        fieldUt,
        deviceToLevel,
        1 - Math.exp(-intervalS / COMPASS_TIME_CONSTANT_S),
      );
    } else if (intervalS >= CORRECTION_INTERVAL_S) {
      const turn = multiplyQuaternions(
        deviceToLevel,
        invertQuaternion(this.correctionDeviceToLevel),
      );
      this.model.predictState(intervalS, 2 * Math.atan2(turn.z, turn.w));
      this.innovationUt = computeNorm(this.model.computeInnovationUt(fieldUt, deviceToLevel));
      const noiseUt = Math.hypot(
        BASE_NOISE_UT,
        VARIATION_NOISE_FACTOR * this.levelField.getStandardDeviation(),
        INNOVATION_NOISE_FACTOR * this.innovationUt,
        this.innovationUt ** 2 / INNOVATION_SCALE_UT,
      );
      this.model.measureField(fieldUt, deviceToLevel, noiseUt);
    } else {
      return;
    }
    this.correctionTimestampMs = timestampMs;
    this.correctionDeviceToLevel = deviceToLevel;
  }

  getDeviceToEnu(deviceToLevel: Quaternion): Quaternion {
    return this.model.getDeviceToEnu(deviceToLevel);
  }

  getErrorDeg(): number {
    return Math.hypot(3, toDegrees(this.model.getYawDeviationRad()));
  }

  isFieldDisturbed(): boolean {
    return this.innovationUt > DISTURBANCE_THRESHOLD_UT;
  }
}
