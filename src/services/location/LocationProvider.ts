import type { LocationFix } from '../../core/position/LocationFix';
import type { Unsubscribe } from '../Unsubscribe';

export interface LocationProvider {
  /** Whether the device-wide location switch is on, whatever the app's permission is. */
  isEnabled(): Promise<boolean>;
  subscribeToEnabled(listener: (isEnabled: boolean) => void): Unsubscribe;
  /**
   * Delivers about one fix per `intervalMs`, the first as soon as one is available. Requires the
   * location permission. At most one subscription exists at a time, and `listener` is never
   * called before this method returns.
   */
  subscribeToFixes(intervalMs: number, listener: (fix: LocationFix) => void): Unsubscribe;
  /** Opens the system screen that has the location switch. */
  openSettings(): Promise<void>;
}
