import { describePeers, startLinkScenario } from '../../../../test/support/scenarios/linkScenario';

const NO_ACCESS_POINT = { hasWifiNetwork: false };

async function joinHostedNetwork(linkPlatform = 'android') {
  const scenario = await startLinkScenario({ ...NO_ACCESS_POINT, linkPlatform });
  const owner = await scenario.addHost(NO_ACCESS_POINT);
  await scenario.joinByInvitation(owner.getGroupState().invitationText);
  return { ...scenario, owner };
}

test.each([
  ['wifi_off', { isWifiEnabled: false }],
  ['local_network_denied', { promptAnswers: { localNetwork: 'denied' } }],
  ['nearby_devices_denied', { ...NO_ACCESS_POINT, promptAnswers: { nearbyDevices: 'blocked' } }],
  ['no_wifi_to_host', { ...NO_ACCESS_POINT, linkPlatform: 'ios' }],
  ['create_network_failed', { ...NO_ACCESS_POINT, hasWifiDirectFault: true }],
])('hosting fails with %s for %j', async (expected, state) => {
  const scenario = await startLinkScenario(state);
  await scenario.hostSession();
  expect(scenario.getFailure()).toBe(expected);
});

test('does not ask for nearby devices on an existing network', async () => {
  const { simulator, hostSession } = await startLinkScenario();
  await hostSession();
  expect(simulator.getEventDetails('permissionPrompt')).toEqual(['localNetwork', 'notifications']);
});

test('tells a peer that has a code and no Wi-Fi to connect first', async () => {
  const scenario = await startLinkScenario(NO_ACCESS_POINT);
  await scenario.joinByCode('123456');
  expect(scenario.getFailure()).toBe('no_wifi_to_join');
});

test('opens no connection for an invitation whose address is outside the subnet', async () => {
  const scenario = await startLinkScenario();
  const host = await scenario.addHost({ accessPoint: 'cafe' });
  const openConnection = jest.spyOn(scenario.runtime.services.tcpClient, 'openConnection');
  await scenario.joinByInvitation(host.getGroupState().invitationText);
  expect([scenario.getFailure(), openConnection.mock.calls]).toEqual(['other_network', []]);
});

test('bypasses client isolation on a network that the host creates', async () => {
  const scenario = await startLinkScenario({ isClientIsolated: true });
  await scenario.hostSession(true);
  await scenario.addMember({ isClientIsolated: true });
  await scenario.advanceTime(35_000);
  expect(describePeers(scenario)).toEqual(['Lina: live']);
});

test('joins by code, without discovery, after the user has connected to the hosted network', async () => {
  const scenario = await startLinkScenario(NO_ACCESS_POINT);
  const { code, hostedNetwork } = (await scenario.addHost(NO_ACCESS_POINT)).getGroupState();
  await scenario.runtime.services.wifi.joinNetwork(hostedNetwork);
  await scenario.advanceTime(2000);
  await scenario.joinByCode(code.digits);
  expect(describePeers(scenario)).toEqual(['Lina: live']);
});

test('joins a hosted network while a stale group of this phone exists', async () => {
  const scenario = await startLinkScenario(NO_ACCESS_POINT);
  const owner = await scenario.addHost(NO_ACCESS_POINT);
  await scenario.runtime.services.wifi.createNetwork({
    networkName: 'DIRECT-old',
    passphrase: '12345678',
  });
  await scenario.joinByInvitation(owner.getGroupState().invitationText);
  expect(describePeers(scenario)).toEqual(['Lina: live']);
});

test('reports a hosted network that does not appear', async () => {
  const scenario = await startLinkScenario(NO_ACCESS_POINT);
  const owner = await scenario.addHost(NO_ACCESS_POINT);
  const { invitationText } = owner.getGroupState();
  owner.switchOff();
  await scenario.joinByInvitation(invitationText, 22_000);
  expect(scenario.getFailure()).toBe('join_network_failed');
});

test('receives the other clients of a hosted network over its one connection', async () => {
  const scenario = await joinHostedNetwork();
  await scenario.addMember(NO_ACCESS_POINT);
  await scenario.advanceTime(35_000);
  expect(describePeers(scenario)).toEqual(['Lina: live', 'Omar: live']);
  expect(
    scenario.simulator.getActiveResources().filter((name) => name === 'tcpConnection'),
  ).toHaveLength(1);
});

test.each(['android', 'ios'])(
  '%s returns to the hosted network after a minute out of range',
  async (platform) => {
    const scenario = await joinHostedNetwork(platform);
    scenario.simulator.setState({ isOutOfRange: true });
    await scenario.advanceTime(60_000);
    scenario.simulator.setState({ isOutOfRange: false });
    await scenario.advanceTime(12_000);
    expect(describePeers(scenario)).toEqual(['Lina: live']);
  },
);

test('tells an iPhone that the hosted network has ended when the last Android phone leaves', async () => {
  const scenario = await joinHostedNetwork('ios');
  scenario.owner.link.endSession();
  await scenario.advanceTime(10_000);
  expect(scenario.getGroupState().problem).toBe('network_ended');
});

test('continues on an access point after the owner of the hosted network has left', async () => {
  const scenario = await joinHostedNetwork('ios');
  const member = await scenario.addMember({ ...NO_ACCESS_POINT, linkPlatform: 'ios' });
  scenario.owner.link.endSession();
  await scenario.advanceTime(35_000);
  [scenario, member].forEach(({ simulator }) => simulator.setState({ hasWifiNetwork: true }));
  await scenario.advanceTime(10_000);
  expect(describePeers(scenario)).toEqual(['Omar: live']);
});

test('creates no network after the user has cancelled during the permission prompt', async () => {
  const { simulator, link, advanceTime } = await startLinkScenario(NO_ACCESS_POINT);
  link.startSession({ name: 'Sam', method: { type: 'host', createsNetwork: true } });
  link.endSession();
  await advanceTime(2000);
  expect(simulator.getActiveResources()).not.toContain('wifiDirectGroup');
});

describe('after the failure wifi_off', () => {
  let scenario;

  beforeEach(async () => {
    scenario = await startLinkScenario({ isWifiEnabled: false });
  });

  async function enableWifi(state) {
    scenario.simulator.setState({ isWifiEnabled: true, ...state });
    await scenario.advanceTime(8000);
  }

  test('joining continues when Wi-Fi is turned on', async () => {
    await scenario.joinByCode((await scenario.addHost()).getGroupState().code.digits);
    await enableWifi();
    expect(describePeers(scenario)).toEqual(['Lina: live']);
  });

  test('hosting continues where there is no access point', async () => {
    await scenario.hostSession();
    await enableWifi(NO_ACCESS_POINT);
    expect(scenario.getGroupState().ownsNetwork).toBe(true);
  });

  test('nothing starts once the user has dismissed it', async () => {
    await scenario.hostSession();
    scenario.link.dismissFailure();
    await enableWifi();
    expect(scenario.getSnapshot()).toBeUndefined();
  });
});
