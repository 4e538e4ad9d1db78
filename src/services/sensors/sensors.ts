import type { PressureSample } from '../../core/dead-reckoning/Altimeter';
import {
  FUSION_INTERVAL_MS,
  type MotionSample,
  type MotionSensorType,
} from '../../core/orientation/MotionSample';
import type { Unsubscribe } from '../Unsubscribe';

export interface MotionRequest {
  /** A sensor that the phone lacks is ignored. */
  readonly sensors: readonly MotionSensorType[];
  readonly batchIntervalMs: number;
  /** A batch ends early at an acceleration this far from its first one. Null disables that. */
  readonly flushThresholdMps2: number | null;
}

export const DEFAULT_MOTION_REQUEST: MotionRequest = {
  sensors: ['accelerometer', 'gyroscope', 'magnetometer', 'magnetometer_uncalibrated'],
  batchIntervalMs: FUSION_INTERVAL_MS,
  flushThresholdMps2: null,
};

export interface MotionSensors {
  hasSensor(sensor: MotionSensorType): boolean;
  /**
   * Applies to the current subscription and to later ones. A sensor that is in both `request` and
   * the previous one loses no sample. The initial request is `DEFAULT_MOTION_REQUEST`.
   */
  setRequest(request: MotionRequest): void;
  /**
   * Runs the requested sensors at about 50 Hz until the subscription ends. Each batch is in time
   * order and not empty. At most one subscription exists at a time.
   */
  subscribeToSamples(listener: (samples: readonly MotionSample[]) => void): Unsubscribe;
}

export interface Barometer {
  /** True on iOS, which delivers no sample without the `activity` permission. */
  readonly requiresActivityPermission: boolean;
  isAvailable(): boolean;
  /** Delivers at least about one sample a second. At most one subscription exists at a time. */
  subscribeToSamples(listener: (sample: PressureSample) => void): Unsubscribe;
}
