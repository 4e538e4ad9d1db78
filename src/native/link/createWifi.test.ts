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

describe('owner discovery', () => {
  const OWNER = { peerId: '0123456789abcdef', memberCount: 12 };

  function startDiscovery() {
    const discoveryModule = { startDiscovery: jest.fn(), onServiceFound: jest.fn() };
    const listener = jest.fn();
    createWifi({}, discoveryModule, {}, 'android').startOwnerDiscovery(OWNER, listener);
    const [[advertisedName]] = discoveryModule.startDiscovery.mock.calls;
    const [[emitService]] = discoveryModule.onServiceFound.mock.calls;
    return { advertisedName, emitService, listener };
  }

  test('parses the name that it advertises', () => {
    const { advertisedName, emitService, listener } = startDiscovery();
    emitService({ instanceName: advertisedName });
    expect(listener.mock.calls).toEqual([[OWNER]]);
  });

  test('ignores another service', () => {
    const { emitService, listener } = startDiscovery();
    emitService({ instanceName: 'Office printer' });
    expect(listener).not.toHaveBeenCalled();
  });
});
