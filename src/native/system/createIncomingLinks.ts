import type { Linking } from 'react-native';

import type { IncomingLinks } from '../../services/system/lifecycle';

/**
 * `wasReloaded` resolves to true if JavaScript has restarted within this process. `getInitialURL`
 * then still returns the link that the previous JavaScript instance handled.
 */
export function createIncomingLinks(
  linking: Pick<typeof Linking, 'addEventListener' | 'getInitialURL'>,
  wasReloaded: () => Promise<boolean>,
): IncomingLinks {
  return {
    subscribeToLinks(listener) {
      let isSubscribed = true;
      // Read for each subscription: Android can start a new activity in a running process.
      Promise.all([linking.getInitialURL(), wasReloaded()]).then(([url, isHandled]) => {
        if (url && !isHandled && isSubscribed) {
          listener(url);
        }
      }, console.error);
      const subscription = linking.addEventListener('url', ({ url }) => {
        if (isSubscribed) {
          listener(url);
        }
      });
      return () => {
        isSubscribed = false;
        subscription.remove();
      };
    },
  };
}
