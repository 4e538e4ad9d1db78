import type { WatchList } from '../../../src/core/watch-protocol/messages';
import type { WatchConnection, WatchPlatform } from '../../../src/services/watch/WatchTransport';

export interface WatchHardwareState {
  readonly watchPlatform: WatchPlatform;
  readonly watchConnection: WatchConnection;
  readonly watchAppState: 'closed' | 'active' | 'ambient';
  readonly watchCompass: 'reliable' | 'unreliable' | 'none';
  /** Messages in both directions are accepted and never delivered. */
  readonly dropsWatchMessages: boolean;
  readonly hasOtherWatchVersion: boolean;
  /** The watch's disk. */
  readonly watchList: WatchList | null;
}

export const DEFAULT_WATCH_STATE: WatchHardwareState = {
  watchPlatform: 'wearOs',
  watchConnection: 'connected',
  watchAppState: 'closed',
  watchCompass: 'reliable',
  dropsWatchMessages: false,
  hasOtherWatchVersion: false,
  watchList: null,
};
