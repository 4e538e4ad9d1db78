import type { Linking } from 'react-native';

import type { Wifi } from '../../services/link/localNetwork';
import type { PhonePlatform } from '../PhonePlatform';
import type { Spec } from '../specs/NativeWifi';

/** The names of the Wi-Fi, Wi-Fi Direct and hotspot interfaces. */
const WIFI_INTERFACE_PATTERNS: Record<PhonePlatform, RegExp> = {
  android: /^(wlan|p2p|swlan|softap|ap)/,
  ios: /^(en0|bridge\d+)$/,
};

export function createWifi(
  nativeModule: Spec,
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
    openSettings:
      platform === 'android'
        ? () => linking.sendIntent('android.settings.panel.action.WIFI')
        : null,
  };
}
