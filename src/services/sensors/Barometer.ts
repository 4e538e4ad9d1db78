import type { PressureSample } from '../../core/dead-reckoning/Altimeter';
import type { Unsubscribe } from '../Unsubscribe';

export interface Barometer {
  /** True on iOS, which delivers no sample without the `activity` permission. */
  readonly requiresActivityPermission: boolean;
  isAvailable(): boolean;
  /** Delivers at least about one sample a second. At most one subscription exists at a time. */
  subscribeToSamples(listener: (sample: PressureSample) => void): Unsubscribe;
}
