import { utf8ToBytes } from '@noble/hashes/utils.js';

import type { WatchPlatform, WatchTransport } from '../../../src/services/watch/WatchTransport';
import type { Simulator } from '../../simulator/Simulator';

const MAXIMUM_MESSAGE_BYTE_COUNTS = { wearOs: 100_000, watchOs: 65_536 };

/** A property list stores any text that is not ASCII as UTF-16. */
function countMessageBytes(text: string, platform: WatchPlatform): number {
  return platform === 'wearOs' ? utf8ToBytes(text).length : 2 * text.length;
}

export function createFakeWatchTransport(simulator: Simulator): WatchTransport {
  const { resources, watch } = simulator;
  const platform = simulator.getState().watchPlatform;

  const transport: WatchTransport = {
    platform,
    getConnection: async () => watch.getConnection(),
    subscribeToConnectionChanges: (listener) =>
      resources.trackResource(
        'watchConnection',
        simulator.subscribeToState(() => watch.getConnection(), listener),
      ),
    subscribeToMessages: (listener) =>
      resources.trackResource('watchMessages', watch.textsToPhone.subscribe(listener)),

    async sendMessage(text) {
      if (watch.getConnection() !== 'connected') {
        throw new Error(`The watch must be connected, but is ${watch.getConnection()}`);
      }
      const byteCount = countMessageBytes(text, platform);
      if (byteCount > MAXIMUM_MESSAGE_BYTE_COUNTS[platform]) {
        throw new Error(`A message of ${byteCount} bytes exceeds the limit of ${platform}`);
      }
      watch.sendTextToWatch(text);
    },
  };

  function setDeferredMessages(texts: readonly string[]): void {
    watch.deferredTexts = texts;
  }

  async function openOnWatch(page: 'app' | 'storeListing'): Promise<void> {
    simulator.recordEvent('watchOpened', page);
    if (page === 'app') {
      simulator.setState({ watchAppState: 'active' });
    }
  }

  return platform === 'wearOs'
    ? { ...transport, openOnWatch }
    : { ...transport, setDeferredMessages };
}
