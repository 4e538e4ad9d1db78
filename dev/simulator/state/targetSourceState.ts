import type { ShareOutcome } from '../../../src/services/media/fileExchange';
import type { GeocoderFailure } from '../../../src/services/network/Geocoder';

export interface TargetSourceState {
  /** How every request to the fake geocoder ends while the phone is online. */
  readonly geocoderOutcome: 'success' | GeocoderFailure;
  /** A link that another app has opened. It becomes null once the app has received it. */
  readonly incomingLink: string | null;
  /** What the system reports when the share sheet closes. */
  readonly shareOutcome: ShareOutcome;
  /** Whether the user dismisses the system's save dialog. */
  readonly cancelsSaving: boolean;
}

export const DEFAULT_TARGET_SOURCE_STATE: TargetSourceState = {
  geocoderOutcome: 'success',
  incomingLink: null,
  shareOutcome: 'sent',
  cancelsSaving: false,
};
