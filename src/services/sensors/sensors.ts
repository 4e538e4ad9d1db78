import type { PressureSample } from '../../core/dead-reckoning/Altimeter';
import type { MotionSample, MotionSensorType } from '../../core/orientation/MotionSample';
import type { Unsubscribe } from '../Unsubscribe';

export interface MotionSensors {
  hasSensor(sensor: MotionSensorType): boolean;
  /**
   * Runs every available sensor at about 50 Hz until the subscription ends. `listener` receives
   * about 25 batches a second, each in time order. At most one subscription exists at a time.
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
