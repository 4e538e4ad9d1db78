import type { WatchTransport } from '../../services/watch/WatchTransport';
import type { Spec } from '../specs/NativeWearDataLayerAndroid';
import { subscribeToEvent } from '../subscribeToEvent';

interface Nodes {
  readonly hasAppNode: boolean;
  readonly nearbyNodeId?: string;
  /** The lowest ID, so that the choice among several watches is stable. */
  readonly nearbyAppNodeId?: string;
}

function requireNodeId(nodeId: string | undefined): string {
  if (nodeId === undefined) {
    throw new Error('No Wear OS node is nearby');
  }
  return nodeId;
}

/** Checks `isNearby` before every message, because Google's servers relay to any other node. */
export function createWearTransport(dataLayer: Spec): WatchTransport {
  let selectedNodeId: string | undefined;

  async function queryNodes(): Promise<Nodes> {
    // Without Play services, a call would post a notification that asks the user to install them.
    if (!dataLayer.hasPlayServices()) {
      return { hasAppNode: false };
    }
    // These three calls fail until the user has installed a watch's companion app.
    dataLayer.startListening();
    const [connectedNodes, appNodes] = await Promise.all([
      dataLayer.listConnectedNodes().catch(() => []),
      dataLayer.listAppNodes().catch(() => []),
    ]);
    const nearbyIds = connectedNodes
      .filter(({ isNearby }) => isNearby)
      .map(({ id }) => id)
      .sort();
    selectedNodeId = nearbyIds.find((id) => appNodes.some((node) => node.id === id));
    return {
      hasAppNode: appNodes.length > 0,
      nearbyNodeId: nearbyIds[0],
      nearbyAppNodeId: selectedNodeId,
    };
  }

  return {
    platform: 'wearOs',

    async getConnection() {
      const { hasAppNode, nearbyNodeId, nearbyAppNodeId } = await queryNodes();
      if (nearbyAppNodeId !== undefined) {
        return 'connected';
      }
      if (nearbyNodeId !== undefined) {
        return 'notInstalled';
      }
      return hasAppNode ? 'outOfRange' : 'noWatch';
    },

    subscribeToConnectionChanges(listener) {
      return subscribeToEvent(dataLayer.onCapabilityChange, () => listener());
    },

    subscribeToMessages(listener) {
      return subscribeToEvent(dataLayer.onMessage, ({ nodeId, text }) => {
        if (selectedNodeId === undefined || nodeId === selectedNodeId) {
          listener(text);
        }
      });
    },

    async sendMessage(text) {
      const { nearbyAppNodeId } = await queryNodes();
      await dataLayer.sendMessage(requireNodeId(nearbyAppNodeId), text);
    },

    async openOnWatch(page) {
      const { nearbyNodeId, nearbyAppNodeId } = await queryNodes();
      await (page === 'app'
        ? dataLayer.openApp(requireNodeId(nearbyAppNodeId))
        : dataLayer.openStoreListing(requireNodeId(nearbyNodeId)));
    },
  };
}
