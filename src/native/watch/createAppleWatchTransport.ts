import type * as WatchConnectivity from 'react-native-watch-connectivity';

import { combineSubscriptions } from '../../core/state/EventStream';
import type { Unsubscribe } from '../../services/Unsubscribe';
import type { WatchTransport } from '../../services/watch/WatchTransport';
import { subscribeToLibraryEvent } from '../subscribeToEvent';

/** The application context holds about 262,000 bytes, and a UTF-16 code unit takes up to two. */
const MAXIMUM_CONTEXT_LENGTH = 125_000;

type Library = Pick<
  typeof WatchConnectivity,
  | 'getIsPaired'
  | 'getIsWatchAppInstalled'
  | 'getReachability'
  | 'sendMessage'
  | 'updateApplicationContext'
  | 'watchEvents'
>;

/** Messages travel as JSON text, because a WatchConnectivity dictionary cannot contain null. */
export function createAppleWatchTransport(library: Library): WatchTransport {
  function addConnectionListener(listener: () => void): Unsubscribe {
    return combineSubscriptions(
      library.watchEvents.addListener('paired', listener),
      library.watchEvents.addListener('installed', listener),
      library.watchEvents.addListener('reachability', listener),
    );
  }

  function addMessageListener(listener: (text: string) => void): Unsubscribe {
    return library.watchEvents.addListener('message', ({ text }) => {
      if (typeof text === 'string') {
        listener(text);
      }
    });
  }

  return {
    platform: 'watchOs',

    async getConnection() {
      if (!(await library.getIsPaired())) {
        return 'noWatch';
      }
      if (!(await library.getIsWatchAppInstalled())) {
        return 'notInstalled';
      }
      return (await library.getReachability()) ? 'connected' : 'outOfRange';
    },

    subscribeToConnectionChanges: (listener) =>
      subscribeToLibraryEvent<void>(addConnectionListener, listener),

    subscribeToMessages: (listener) => subscribeToLibraryEvent(addMessageListener, listener),

    // The library always requests a reply, so the watch app answers each message with an empty one.
    sendMessage: (text) =>
      new Promise((resolve, reject) => library.sendMessage({ text }, () => resolve(), reject)),

    setDeferredMessages(texts) {
      const totalLength = texts.reduce((sum, text) => sum + text.length, 0);
      // A longer list travels only as messages. The context is still replaced, to drop the old list.
      library.updateApplicationContext({
        texts: totalLength <= MAXIMUM_CONTEXT_LENGTH ? texts : [],
      });
    },
  };
}
