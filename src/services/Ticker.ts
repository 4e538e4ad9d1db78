import type { Unsubscribe } from './Unsubscribe';

/**
 * A native 1 Hz event that drives the runtime's timeouts. JavaScript timers cannot do that,
 * because Android stops them while the app is in the background.
 */
export interface Ticker {
  /** Any number of subscriptions may exist. The native timer runs only while there is one. */
  subscribeToTicks(listener: () => void): Unsubscribe;
}
