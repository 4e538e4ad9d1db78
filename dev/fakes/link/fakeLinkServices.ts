import { combineSubscriptions } from '../../../src/core/state/EventStream';
import type { Wifi } from '../../../src/services/link/localNetwork';
import type { Nfc } from '../../../src/services/link/Nfc';
import type { Services } from '../../../src/services/Services';
import type { Simulator } from '../../simulator/Simulator';
import { createFakeTcpClient } from '../network/fakeTcpClient';
import { createFakeTicker } from '../system/fakeTime';
import { createFakeLocalTcpClient, createFakeTcpServer } from './fakeLocalSockets';
import { createFakePeerDiscovery } from './fakePeerDiscovery';
import { WifiRadio } from './WifiRadio';

/** Wi-Fi Direct service discovery has to scan the channels before it gets an answer. */
const OWNER_DISCOVERY_DELAY_MS = 3000;

function isAndroid(simulator: Simulator): boolean {
  return simulator.getState().linkPlatform === 'android';
}

function createFakeWifi(radio: WifiRadio): Wifi {
  const { simulator } = radio;
  return {
    supportsWifiDirect: () => isAndroid(simulator),
    readState: async () => ({
      isEnabled: simulator.getNetworkState().isWifiEnabled || !isAndroid(simulator),
      addresses: radio.listInterfaces(),
    }),
    createNetwork: async (credentials) => radio.enterGroup(credentials, true),
    joinNetwork: async (credentials) => radio.enterGroup(credentials, false),
    leaveNetwork: () => radio.leaveGroup(),
    startOwnerDiscovery(owner, listener) {
      simulator.resources.assertInactive('ownerDiscovery');
      const readyTimeMs = simulator.getMonotonicTimeMs() + OWNER_DISCOVERY_DELAY_MS;
      const isReady = (): boolean =>
        radio.isOperating() && simulator.getMonotonicTimeMs() >= readyTimeMs;
      return combineSubscriptions(
        createFakeTicker(simulator).subscribeToTicks(() => {
          if (isReady()) {
            radio.sendPacket({ type: 'owner-advertisement', owner });
          }
        }),
        radio.receivePackets('ownerDiscovery', (packet) => {
          if (packet.type === 'owner-advertisement' && isReady()) {
            listener(packet.owner);
          }
        }),
      );
    },
    get openSettings() {
      return isAndroid(simulator)
        ? async () => simulator.recordEvent('settingsOpened', 'wifi')
        : null;
    },
  };
}

function createFakeNfc(radio: WifiRadio): Nfc {
  const { simulator } = radio;
  const isEnabled = (): boolean => simulator.getState().nfcStatus === 'enabled';
  return {
    canEmulateTag: () => isAndroid(simulator) && simulator.getState().nfcStatus !== 'unsupported',
    readsInSystemSheet: () => !isAndroid(simulator),
    readStatus: async () => simulator.getState().nfcStatus,
    startReading(_sheetMessage, { onText }) {
      const stopReading = radio.receivePackets('nfcReader', (packet) => {
        if (packet.type !== 'nfc-text' || !isEnabled()) {
          return;
        }
        onText(packet.text);
        // The system sheet of iOS closes after one tag.
        if (!isAndroid(simulator)) {
          stopReading();
        }
      });
      return stopReading;
    },
    startEmulating(text) {
      simulator.resources.assertInactive('nfcTag');
      return radio.receivePackets('nfcTag', (packet) => {
        if (packet.type === 'nfc-tap' && isEnabled()) {
          radio.sendPacket({ type: 'nfc-text', text });
        }
      });
    },
    openSettings: async () => simulator.recordEvent('settingsOpened', 'nfc'),
  };
}

/** The services that reach the other phones on `simulator.host.medium`. */
export function createFakeLinkServices(
  simulator: Simulator,
): Pick<Services, 'nfc' | 'peerDiscovery' | 'tcpClient' | 'tcpServer' | 'wifi'> {
  const radio = new WifiRadio(simulator);
  return {
    nfc: createFakeNfc(radio),
    peerDiscovery: createFakePeerDiscovery(radio),
    tcpClient: createFakeLocalTcpClient(radio, createFakeTcpClient(simulator)),
    tcpServer: createFakeTcpServer(radio),
    wifi: createFakeWifi(radio),
  };
}
