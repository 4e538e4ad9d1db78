import type { Unsubscribe } from '../Unsubscribe';

export interface Clock {
  /** Wall-clock time since 1970-01-01 UTC. It jumps when the user or the network sets the time. */
  getUnixTimeMs(): number;
  /** The clock of every `timestampMs`. It never jumps, and it advances while the device sleeps. */
  getMonotonicTimeMs(): number;
}

/**
 * A native 1 Hz event that drives the runtime's timeouts. JavaScript timers cannot do that,
 * because Android stops them while the app is in the background.
 */
export interface Ticker {
  /** Any number of subscriptions may exist. The native timer runs only while there is one. */
  subscribeToTicks(listener: () => void): Unsubscribe;
}
