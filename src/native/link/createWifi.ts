import type { Linking } from 'react-native';

import { combineSubscriptions } from '../../core/state/EventStream';
import type { Wifi } from '../../services/link/localNetwork';
import type { PhonePlatform } from '../PhonePlatform';
import type { Spec } from '../specs/NativeWifi';
import type { Spec as DiscoverySpec } from '../specs/NativeWifiDirectDiscoveryAndroid';
import { subscribeToEvent } from '../subscribeToEvent';

const OWNER_SERVICE_TYPE = '_ontowner._tcp';
/** The instance name of an owner: its peer ID and its member count. */
const OWNER_NAME_PATTERN = /^([\da-f]{16})-(\d{1,2})$/;

/** The names of the Wi-Fi, Wi-Fi Direct and hotspot interfaces. */
const WIFI_INTERFACE_PATTERNS: Record<PhonePlatform, RegExp> = {
  android: /^(wlan|p2p|swlan|softap|ap)/,
  ios: /^(en0|bridge\d+)$/,
};

export function createWifi(
  nativeModule: Spec,
  discoveryModule: DiscoverySpec | null | undefined,
  linking: Pick<typeof Linking, 'sendIntent'>,
  platform: PhonePlatform,
): Wifi {
  return {
    supportsWifiDirect: () => nativeModule.supportsWifiDirect(),
    readState: async () => {
      const { isEnabled, addresses } = await nativeModule.readState();
      const pattern = WIFI_INTERFACE_PATTERNS[platform];
      return {
        isEnabled,
        addresses: addresses.filter(({ interfaceName }) => pattern.test(interfaceName)),
      };
    },
    createNetwork: ({ networkName, passphrase }) =>
      nativeModule.createNetwork(networkName, passphrase),
    joinNetwork: ({ networkName, passphrase }) => nativeModule.joinNetwork(networkName, passphrase),
    leaveNetwork: () => nativeModule.leaveNetwork(),
    startOwnerDiscovery({ peerId, memberCount }, listener) {
      if (!discoveryModule) {
        return () => undefined;
      }
      const unsubscribe = subscribeToEvent(discoveryModule.onServiceFound, ({ instanceName }) => {
        const match = OWNER_NAME_PATTERN.exec(instanceName);
        if (match !== null) {
          listener({ peerId: match[1], memberCount: Number(match[2]) });
        }
      });
      discoveryModule.startDiscovery(`${peerId}-${memberCount}`, OWNER_SERVICE_TYPE);
      return combineSubscriptions(unsubscribe, () => discoveryModule.stopDiscovery());
    },
    openSettings:
      platform === 'android'
        ? () => linking.sendIntent('android.settings.panel.action.WIFI')
        : null,
  };
}
