import type { PeerDiscovery } from '../../../src/services/link/localNetwork';
import type { Unsubscribe } from '../../../src/services/Unsubscribe';
import type { SimulatedInterface, WifiRadio } from './WifiRadio';

export function createFakePeerDiscovery(radio: WifiRadio): PeerDiscovery {
  function listMulticastInterfaces(): SimulatedInterface[] {
    return radio.listInterfaces().filter(({ carriesMulticast }) => carriesMulticast);
  }

  /** Calls `send` for each interface now, and again after each change of the network. */
  function sendOnEachNetwork(send: (source: SimulatedInterface) => void): Unsubscribe {
    listMulticastInterfaces().forEach(send);
    return radio.simulator.subscribeToState(
      () => JSON.stringify(listMulticastInterfaces()),
      () => listMulticastInterfaces().forEach(send),
    );
  }

  return {
    requestAccess: async () => radio.simulator.getPermission('localNetwork') === 'granted',

    startAdvertising(advertisement) {
      const sendAnnouncement = ({ networkId, address }: SimulatedInterface): void =>
        radio.sendPacket({ type: 'announcement', networkId, peer: { ...advertisement, address } });
      return radio.receivePackets(
        'advertisement',
        (packet) => {
          if (packet.type === 'query') {
            listMulticastInterfaces().forEach(sendAnnouncement);
          }
        },
        sendOnEachNetwork(sendAnnouncement),
      );
    },

    startBrowsing(listener) {
      radio.simulator.resources.assertInactive('peerBrowser');
      return radio.receivePackets(
        'peerBrowser',
        (packet) => {
          if (
            packet.type === 'announcement' &&
            radio.findInterface(packet.networkId)?.carriesMulticast
          ) {
            listener(packet.peer);
          }
        },
        sendOnEachNetwork(({ networkId }) => radio.sendPacket({ type: 'query', networkId })),
      );
    },
  };
}
