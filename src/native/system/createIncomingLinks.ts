import type { Linking } from 'react-native';

import type { IncomingLinks } from '../../services/system/lifecycle';

export function createIncomingLinks(
  linking: Pick<typeof Linking, 'addEventListener' | 'getInitialURL'>,
): IncomingLinks {
  return {
    subscribeToLinks(listener) {
      let isSubscribed = true;
      // Read for each subscription: Android can start a new activity in a running process.
      linking.getInitialURL().then((url) => {
        if (url && isSubscribed) {
          listener(url);
        }
      }, console.error);
      const subscription = linking.addEventListener('url', ({ url }) => listener(url));
      return () => {
        isSubscribed = false;
        subscription.remove();
      };
    },
  };
}
