import { createNativeModule } from '../../../test/support/native/createNativeEvent';
import { createWifi } from './createWifi';

test.each([
  [
    'android',
    ['wlan0', 'p2p-wlan0-0', 'swlan0', 'ap0'],
    ['lo', 'rmnet_data0', 'ccmni0', 'tun0', 'v4-wlan0'],
  ],
  ['ios', ['en0', 'bridge100'], ['lo0', 'pdp_ip0', 'utun3', 'ipsec0', 'en2']],
])('keeps only the Wi-Fi interfaces of %s', async (platform, expected, otherNames) => {
  const addresses = [...otherNames, ...expected].map((interfaceName) => ({ interfaceName }));
  const nativeModule = { readState: async () => ({ isEnabled: true, addresses }) };
  const state = await createWifi(nativeModule, null, {}, platform).readState();
  expect(state.addresses.map(({ interfaceName }) => interfaceName)).toEqual(expected);
});

test('owner discovery ignores another service', () => {
  const discoveryModule = createNativeModule('startDiscovery', 'onServiceFound');
  const owner = { peerId: '0123456789abcdef', memberCount: 12 };
  const listener = jest.fn();
  createWifi({}, discoveryModule, {}, 'android').startOwnerDiscovery(owner, listener);
  discoveryModule.onServiceFound.emitEvent({ instanceName: 'Office printer' });
  expect(listener).not.toHaveBeenCalled();
});
