import { GATE } from '../../../../test/support/data/linkFixtures';
import {
  describePeers,
  hostWithMember,
  setPhoneStates,
  startLinkScenario,
} from '../../../../test/support/scenarios/linkScenario';
import { computeDistanceM } from '../../../core/geodesy/distance';

const getFirstPeer = ({ link }) => link.peers.getValue()[0];
const getMeetingPointName = ({ link }) => link.meetingPoint.getValue()?.name;

test('is advertising until a peer joins', async () => {
  const scenario = await startLinkScenario();
  await scenario.hostSession();
  const firstState = scenario.getSnapshot().value;
  await scenario.addMember();
  expect([firstState, scenario.getSnapshot().value]).toEqual([
    { active: 'advertising' },
    { active: 'connected' },
  ]);
});

test('sends a position every 2 s', async () => {
  const { member, simulator, advanceTime } = await hostWithMember();
  const contactTimesMs = new Set();
  member.link.peers.subscribe(([peer]) =>
    contactTimesMs.add(simulator.getMonotonicTimeMs() - peer.lastSeenAgeMs),
  );
  await advanceTime(8000);
  const [firstMs, secondMs, thirdMs] = contactTimesMs;
  expect([secondMs - firstMs, thirdMs - secondMs]).toEqual([2000, 2000]);
});

test('keeps sending the position with the screen off', async () => {
  const { member, simulator, advanceTime } = await hostWithMember();
  simulator.setState({ isForeground: false, travelMode: 'walking' });
  await advanceTime(60_000);
  expect(computeDistanceM(getFirstPeer(member).fix, simulator.getState().position)).toBeLessThan(
    12,
  );
});

test('holds the background execution while it shares', async () => {
  const { runtime } = await hostWithMember();
  expect(runtime.background.status.getValue()).toBe('active');
});

test('lists a peer that has no fix', async () => {
  const scenario = await hostWithMember({}, { hasSatelliteSignal: false });
  expect(getFirstPeer(scenario)).toMatchObject({ status: 'live', fix: null });
});

test('keeps a peer live while its fix ages', async () => {
  const scenario = await hostWithMember();
  scenario.member.simulator.setState({ hasSatelliteSignal: false });
  await scenario.advanceTime(40_000);
  expect(getFirstPeer(scenario)).toMatchObject({
    status: 'live',
    fix: { isCurrent: false, ageMs: expect.closeTo(40_000, -4) },
  });
});

test('sends the grown radius and the true age of a position that has lost its fix', async () => {
  const { member, runtime, simulator, advanceTime } = await hostWithMember();
  const fixAccuracyM = runtime.position.state.getValue().position.accuracyM;
  simulator.setState({ hasSatelliteSignal: false });
  await advanceTime(120_000);
  const { accuracyM, timestampMs } = runtime.position.state.getValue().position;
  const { fix } = getFirstPeer(member);
  expect(fix.accuracyM).toBeGreaterThan(2 * fixAccuracyM);
  expect(fix.accuracyM / accuracyM).toBeCloseTo(1, 1);
  expect(Math.abs(simulator.getMonotonicTimeMs() - timestampMs - fix.ageMs)).toBeLessThan(1500);
});

test('withdraws the position when the user turns the location off', async () => {
  const { member, simulator, advanceTime } = await hostWithMember();
  simulator.setState({ isLocationEnabled: false });
  await advanceTime(4000);
  expect(getFirstPeer(member).fix).toBeNull();
});

test('reconnects to a peer that returns after it was lost', async () => {
  const scenario = await hostWithMember();
  scenario.member.simulator.setState({ isOutOfRange: true });
  scenario.simulator.skipTime(300_000);
  await scenario.advanceTime(2000);
  const peersWhileAway = describePeers(scenario);
  scenario.member.simulator.setState({ isOutOfRange: false });
  await scenario.advanceTime(20_000);
  expect([peersWhileAway, describePeers(scenario)]).toEqual([['Lina: lost'], ['Lina: live']]);
});

test('reconnects after both phones have moved to another network', async () => {
  const scenario = await hostWithMember();
  [scenario, scenario.member].forEach(({ simulator }) =>
    simulator.setState({ accessPoint: 'cafe' }),
  );
  await scenario.advanceTime(35_000);
  expect(describePeers(scenario)).toEqual(['Lina: live']);
});

test('merges two pairs that move to another network at different times and miss its announcements', async () => {
  const scenario = await hostWithMember();
  const laterPair = [await scenario.addMember(), await scenario.addMember()];
  const firstPair = [scenario, scenario.member];
  setPhoneStates(firstPair, { accessPoint: 'cafe' });
  await scenario.advanceTime(40_000);
  setPhoneStates(firstPair, { isMulticastBlocked: true });
  setPhoneStates(laterPair, { accessPoint: 'cafe' });
  await scenario.advanceTime(20_000);
  setPhoneStates(firstPair, { isMulticastBlocked: false });
  await scenario.advanceTime(15_000);
  expect(describePeers(scenario)).toEqual(['Lina: live', 'Omar: live', 'Chloé: live']);
});

test('listens again after the system has closed the socket', async () => {
  const scenario = await startLinkScenario();
  const startListening = jest.spyOn(scenario.runtime.services.tcpServer, 'startListening');
  await scenario.hostSession();
  startListening.mock.calls[0][1].onFailure();
  await scenario.advanceTime(6000);
  await scenario.addMember();
  expect(describePeers(scenario)).toEqual(['Lina: live']);
});

test('closes a connection that comes from outside the Wi-Fi subnet', async () => {
  const scenario = await startLinkScenario();
  const startListening = jest.spyOn(scenario.runtime.services.tcpServer, 'startListening');
  await scenario.hostSession();
  const connection = { closeConnection: jest.fn() };
  startListening.mock.calls[0][1].onConnection(connection, '192.0.2.1');
  expect(connection.closeConnection).toHaveBeenCalled();
});

test.each([
  ['wifi_off', { isWifiEnabled: false }],
  ['no_wifi', { isOutOfRange: true }],
  ['reconnecting', { isClientIsolated: true }],
])('reports the problem %s for %j', async (expected, state) => {
  const scenario = await hostWithMember();
  scenario.simulator.setState(state);
  await scenario.advanceTime(8000);
  expect(scenario.getGroupState().problem).toBe(expected);
});

describe('a peer that leaves', () => {
  let scenario;

  beforeEach(async () => {
    scenario = await hostWithMember();
    scenario.member.link.endSession();
    await scenario.advanceTime(250);
  });

  test('is removed from the group', () => {
    expect(describePeers(scenario)).toEqual([]);
  });

  test('is reported in a toast', () => {
    expect(scenario.runtime.feedback.toast.getValue().message).toBe('Lina left the session');
  });
});

describe('meeting point', () => {
  test('reaches a peer that joins later', async () => {
    const scenario = await hostWithMember();
    scenario.member.link.group.getValue().sendMeetingPoint(GATE);
    const { link } = await scenario.addMember();
    expect(link.meetingPoint.getValue()).toMatchObject({ ...GATE, senderName: 'Lina' });
  });

  test('is relayed on a hosted network', async () => {
    const scenario = await hostWithMember({ hasWifiNetwork: false });
    const otherMember = await scenario.addMember();
    scenario.member.link.group.getValue().sendMeetingPoint(GATE);
    await scenario.advanceTime(1000);
    expect(getMeetingPointName(otherMember)).toBe('Gate');
  });

  describe('that is sent out of range', () => {
    let scenario;

    beforeEach(async () => {
      scenario = await hostWithMember();
      scenario.simulator.setState({ isOutOfRange: true });
      ['Stage', 'Bar'].forEach((name) =>
        scenario.member.link.group.getValue().sendMeetingPoint({ ...GATE, name }),
      );
      await scenario.advanceTime(15_000);
      scenario.link.group.getValue().sendMeetingPoint(GATE);
      await scenario.advanceTime(3000);
    });

    async function restoreContact() {
      scenario.simulator.setState({ isOutOfRange: false });
      await scenario.advanceTime(10_000);
    }

    test('is pending until a peer has it', async () => {
      const wasPending = scenario.getGroupState().isMeetingPointPending;
      await restoreContact();
      expect([wasPending, scenario.getGroupState().isMeetingPointPending]).toEqual([true, false]);
    });

    test('replaces the older ones that the group has sent meanwhile', async () => {
      await restoreContact();
      expect([scenario, scenario.member].map(getMeetingPointName)).toEqual(['Gate', 'Gate']);
    });

    test('is replaced by a newer one', async () => {
      scenario.member.link.group.getValue().sendMeetingPoint({ ...GATE, name: 'Exit' });
      await restoreContact();
      expect([scenario, scenario.member].map(getMeetingPointName)).toEqual(['Exit', 'Exit']);
    });
  });

  test('is the same for two members that send one at once', async () => {
    const scenario = await hostWithMember();
    scenario.link.group.getValue().sendMeetingPoint(GATE);
    scenario.member.link.group.getValue().sendMeetingPoint({ ...GATE, name: 'Stage' });
    await scenario.advanceTime(1000);
    expect(getMeetingPointName(scenario)).toBe(getMeetingPointName(scenario.member));
  });
});

describe('end of the session', () => {
  test('clears the peers and the meeting point at once', async () => {
    const { link } = await hostWithMember();
    link.group.getValue().sendMeetingPoint(GATE);
    link.endSession();
    expect([link.peers.getValue(), link.meetingPoint.getValue()]).toEqual([[], null]);
  });

  test('leaves nothing of the session on the disk', async () => {
    const scenario = await startLinkScenario();
    await scenario.hostSession();
    await scenario.runtime.store.flushChanges();
    const { disk } = scenario.simulator.host;
    const writeEntry = jest.spyOn(disk, 'writeEntry');
    const member = await scenario.addMember();
    member.link.group.getValue().sendMeetingPoint(GATE);
    await scenario.advanceTime(1000);
    scenario.link.endSession();
    await scenario.advanceTime(1000);
    await scenario.runtime.store.flushChanges();
    expect(new Set(writeEntry.mock.calls.map(([key]) => key))).toEqual(
      new Set(['keychain/linkSession']),
    );
    expect(await disk.readEntry('keychain/linkSession')).toBeNull();
  });

  test.each([
    ['answers', () => undefined],
    ['is switched off', (member) => member.switchOff()],
  ])('releases every resource when the peer %s', async (_description, prepareMember) => {
    const scenario = await startLinkScenario({ hasWifiNetwork: false });
    const expected = scenario.simulator.getActiveResources();
    await scenario.hostSession();
    prepareMember(await scenario.addMember());
    scenario.link.endSession();
    await scenario.advanceTime(4000);
    expect(scenario.simulator.getActiveResources()).toEqual(expected);
  });
});
