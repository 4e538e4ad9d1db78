import type { Unsubscribe } from '../Unsubscribe';

/** What the operating system reports. Determining it sends no request. */
export interface NetworkState {
  readonly isOnline: boolean;
  readonly isWifiEnabled: boolean;
  readonly isWifiConnected: boolean;
}

export interface Connectivity {
  /** Calls `listener` with the current state as soon as it is known, and after each change. */
  subscribeToState(listener: (state: NetworkState) => void): Unsubscribe;
}
