import type { Unsubscribe } from '../Unsubscribe';

export type WatchPlatform = 'wearOs' | 'watchOs';

/** On watchOS, `outOfRange` also applies while the watch app is not on screen. */
export type WatchConnection = 'noWatch' | 'notInstalled' | 'outOfRange' | 'connected';

/** Text messages to and from the app on one watch. Delivery and order are not guaranteed. */
export interface WatchTransport {
  readonly platform: WatchPlatform;
  getConnection(): Promise<WatchConnection>;
  /** Calls `listener` when the result of `getConnection` may have changed. */
  subscribeToConnectionChanges(listener: () => void): Unsubscribe;
  subscribeToMessages(listener: (text: string) => void): Unsubscribe;
  /** Rejects unless the watch is `connected`. */
  sendMessage(text: string): Promise<void>;
  /** Replaces the messages that the watch app receives when it next runs. Only on watchOS. */
  readonly setDeferredMessages?: (texts: readonly string[]) => void;
  /** Opens the watch app or its store listing on the watch. Only on Wear OS. */
  readonly openOnWatch?: (page: 'app' | 'storeListing') => Promise<void>;
}
