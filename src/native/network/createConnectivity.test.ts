import { createConnectivity } from './createConnectivity';

function convertState(platform, netInfoState) {
  const netInfo = {
    configure: jest.fn(),
    addEventListener: (handleState) => handleState(netInfoState),
  };
  const listener = jest.fn();
  createConnectivity(netInfo, platform).subscribeToState(listener);
  return listener.mock.calls[0][0];
}

test('disables the reachability request', () => {
  const configure = jest.fn();
  createConnectivity({ configure }, 'ios');
  expect(configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
});

test('reports Android Wi-Fi without internet as connected but offline', () => {
  const state = {
    type: 'wifi',
    isConnected: true,
    isInternetReachable: false,
    isWifiEnabled: true,
  };
  expect(convertState('android', state)).toEqual({
    isOnline: false,
    isWifiEnabled: true,
    isWifiConnected: true,
  });
});

test('reports a connected iPhone as online without a reachability result', () => {
  const state = { type: 'cellular', isConnected: true, isInternetReachable: false };
  expect(convertState('ios', state).isOnline).toBe(true);
});
