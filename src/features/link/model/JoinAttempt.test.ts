import { describePeers, startLinkScenario } from '../../../../test/support/scenarios/linkScenario';

const FAILURE_DURATION_MS = 11_000;

async function startWithHost(state, hostState) {
  const scenario = await startLinkScenario(state);
  const host = await scenario.addHost(hostState);
  const { code, invitationText } = host.getGroupState();
  const wrongDigits = code.digits === '000000' ? '000001' : '000000';
  return { ...scenario, host, digits: code.digits, wrongDigits, invitationText };
}

test('joins by code within one second', async () => {
  const scenario = await startWithHost();
  await scenario.joinByCode(scenario.digits, 1000);
  expect([describePeers(scenario), describePeers(scenario.host)]).toEqual([
    ['Lina: live'],
    ['Sam: live'],
  ]);
});

test('joins the session of the code when another is on the network', async () => {
  const scenario = await startWithHost();
  const otherHost = await scenario.addHost();
  await scenario.joinByCode(otherHost.getGroupState().code.digits);
  expect(describePeers(scenario)).toEqual(['Omar: live']);
});

test('joins by invitation where discovery is blocked', async () => {
  const scenario = await startWithHost({ isMulticastBlocked: true });
  await scenario.joinByInvitation(scenario.invitationText);
  expect(describePeers(scenario)).toEqual(['Lina: live']);
});

test.each([
  ['not_found', { isMulticastBlocked: true }],
  ['unreachable', { isClientIsolated: true }],
  ['other_version', { sendsOtherLinkVersion: true }],
])('reports %s for %j', async (expected, state) => {
  const scenario = await startWithHost(state);
  await scenario.joinByCode(scenario.digits, FAILURE_DURATION_MS);
  expect(scenario.getFailure()).toBe(expected);
});

test('reports a wrong code within 5 s', async () => {
  const scenario = await startWithHost();
  await scenario.joinByCode(scenario.wrongDigits, 5000);
  expect(scenario.getFailure()).toBe('wrong_code');
});

test('reports a code that is no longer on screen', async () => {
  const scenario = await startWithHost();
  scenario.host.link.group.getValue().setCodeOnScreen(false);
  await scenario.joinByCode(scenario.digits, 5000);
  expect(scenario.getFailure()).toBe('not_inviting');
});

test('reports the invitation of an earlier session as expired', async () => {
  const scenario = await startWithHost();
  scenario.host.link.endSession();
  await scenario.advanceTime(1000);
  scenario.host.startSession({ type: 'host', createsNetwork: false });
  await scenario.advanceTime(1000);
  await scenario.joinByInvitation(scenario.invitationText);
  expect(scenario.getFailure()).toBe('expired_invitation');
});

test('tries a code on at most five advertisers', async () => {
  const scenario = await startLinkScenario();
  const hosts = Array.from({ length: 7 }, () => scenario.companions.addHost());
  await scenario.advanceTime(1000);
  await scenario.joinByCode(hosts[5].getGroupState().code.digits, 5000);
  expect(scenario.getFailure()).toBe('wrong_code');
});

test('admits eight phones that join concurrently, despite the rate limit', async () => {
  const scenario = await startLinkScenario({ hasWifiNetwork: false });
  await scenario.hostSession();
  Array.from({ length: 8 }, () => scenario.companions.addMember());
  await scenario.advanceTime(6000);
  expect(describePeers(scenario)).toHaveLength(8);
});

describe('after ten wrong codes', () => {
  async function lockCode() {
    const scenario = await startWithHost();
    for (let index = 0; index < 10; index++) {
      await scenario.joinByCode(scenario.wrongDigits, 1000);
      scenario.link.endSession();
    }
    return scenario;
  }

  test('the correct code is refused', async () => {
    const scenario = await lockCode();
    await scenario.joinByCode(scenario.digits, 5000);
    expect(scenario.getFailure()).toBe('not_inviting');
  });

  test('the invitation is accepted', async () => {
    const scenario = await lockCode();
    await scenario.joinByInvitation(scenario.invitationText);
    expect(describePeers(scenario)).toEqual(['Lina: live']);
  });

  test('a new code is accepted', async () => {
    const scenario = await lockCode();
    scenario.host.link.group.getValue().renewCode();
    await scenario.joinByCode(scenario.host.getGroupState().code.digits);
    expect(describePeers(scenario)).toEqual(['Lina: live']);
  });
});
