import type { GeocoderFailure } from '../../../src/services/network/Geocoder';

export interface TargetSourceState {
  /** How every request to the fake geocoder ends while the phone is online. */
  readonly geocoderOutcome: 'success' | GeocoderFailure;
  /** A link that another app has opened. It becomes null once the app has received it. */
  readonly incomingLink: string | null;
}

export const DEFAULT_TARGET_SOURCE_STATE: TargetSourceState = {
  geocoderOutcome: 'success',
  incomingLink: null,
};
