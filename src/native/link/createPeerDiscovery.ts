import type Zeroconf from 'react-native-zeroconf';

import { createOperationQueue } from '../../core/state/createOperationQueue';
import { combineSubscriptions } from '../../core/state/EventStream';
import type { DiscoveredPeer, PeerDiscovery } from '../../services/link/localNetwork';
import type { Unsubscribe } from '../../services/Unsubscribe';
import { subscribeToLibraryEvent } from '../subscribeToEvent';

/** `_ontlink._tcp`, which NSBonjourServices in Info.plist must list. */
const SERVICE_TYPE = { type: 'ontlink', protocol: 'tcp' };

/** iOS reports the same error during its prompt as after a refusal, so the check has to wait. */
const ACCESS_TIMEOUT_S = 12;

function subscribeToPeers(
  zeroconf: Zeroconf,
  listener: (peer: DiscoveredPeer) => void,
): Unsubscribe {
  return zeroconf.subscribe('resolved', ({ ipv4, port, txt }) => {
    const { session: sessionId = '', peer: peerId = '' } = txt;
    ipv4.forEach((address) => listener({ sessionId, peerId, address, port }));
  });
}

/** `createZeroconf` is called at the first use. One instance runs one scan at a time. */
export function createPeerDiscovery(createZeroconf: () => Zeroconf): PeerDiscovery {
  let instance: Zeroconf | undefined;
  const getZeroconf = (): Zeroconf => (instance ??= createZeroconf());
  // A withdrawal identifies its service by name, so it must precede the next publication.
  const enqueueOperation = createOperationQueue();

  return {
    async requestAccess(timeoutS = ACCESS_TIMEOUT_S) {
      // On Android, the `Permissions` service has already shown the prompt.
      const options = { ...SERVICE_TYPE, timeout: timeoutS, request: false };
      return (await getZeroconf().checkLocalNetworkAccess(options)) !== 'denied';
    },

    startAdvertising({ sessionId, peerId, port }, onFailure) {
      const zeroconf = getZeroconf();
      const txt = { session: sessionId, peer: peerId };
      const publication = enqueueOperation(() =>
        zeroconf.publishService({ ...SERVICE_TYPE, name: peerId, port, txt }),
      );
      let isActive = true;
      publication.catch(() => isActive && onFailure());
      return () => {
        if (!isActive) {
          return;
        }
        isActive = false;
        // The system renames a service after a conflict. A failed publication needs no withdrawal.
        enqueueOperation(() =>
          publication.then(
            ({ name }) => zeroconf.unpublishService(name),
            () => undefined,
          ),
        ).catch(console.error);
      };
    },

    startBrowsing(listener) {
      const zeroconf = getZeroconf();
      const unsubscribe = subscribeToLibraryEvent(
        (onPeer) => subscribeToPeers(zeroconf, onPeer),
        listener,
      );
      zeroconf.scan(SERVICE_TYPE);
      return combineSubscriptions(unsubscribe, () => zeroconf.stop());
    },
  };
}
