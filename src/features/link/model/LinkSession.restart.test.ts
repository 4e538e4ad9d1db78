import { createFakeServices } from '../../../../dev/createFakeServices';
import { GATE } from '../../../../test/support/data/linkFixtures';
import {
  describePeers,
  getGroup,
  getGroupState,
  hostWithMember,
  startLinkScenario,
} from '../../../../test/support/scenarios/linkScenario';
import { flushPromises } from '../../../../test/support/startRuntime';
import { createRuntime } from '../../../app/createRuntime';
import { MS_PER_HOUR } from '../../../core/units/time';
import { getPeerAppearance } from './linkDestinations';

const getToastMessage = ({ feedback }) => feedback.toast.getValue()?.message;
const listColours = ({ link }) =>
  link.peers.getValue().map((peer) => getPeerAppearance(peer).colour);
const readSecret = ({ runtime }, name) => runtime.services.secretStorage.readSecret(name);

describe.each([
  ['an access point', {}],
  ['a hosted network', { hasWifiNetwork: false }],
])('on %s', (_description, state) => {
  test('the host is listed once after its restart', async () => {
    const { member, restartApp, advanceTime } = await hostWithMember(state, state);
    const runtime = await restartApp();
    await advanceTime(35_000);
    expect([runtime, member].map(describePeers)).toEqual([['Lina: live'], ['Sam: live']]);
  });

  test('a member is listed once after its restart', async () => {
    const scenario = await hostWithMember(state, state);
    scenario.member.restartApp();
    await scenario.advanceTime(35_000);
    expect([scenario, scenario.member].map(describePeers)).toEqual([['Lina: live'], ['Sam: live']]);
  });
});

describe('a launch without Wi-Fi, 23 hours after the last contact,', () => {
  let runtime;

  beforeAll(async () => {
    const { member, simulator, restartApp, advanceTime } = await hostWithMember();
    getGroup(member).sendMeetingPoint(GATE);
    await advanceTime(1000);
    simulator.setState({ isWifiEnabled: false });
    runtime = await restartApp(23 * MS_PER_HOUR);
  });

  test('says that the session has resumed', () => {
    expect(getToastMessage(runtime)).toMatch(/^Link session resumed/);
  });

  test('has the meeting point', () => {
    expect(runtime.link.meetingPoint.getValue()).toMatchObject(GATE);
  });

  test('has the last position of the peer, with its true age', () => {
    const [{ fix }] = runtime.link.peers.getValue();
    expect([fix.ageMs / MS_PER_HOUR, fix.isCurrent]).toEqual([expect.closeTo(23), false]);
  });

  test('reports that Wi-Fi is off', () => {
    expect(getGroupState(runtime).problem).toBe('wifi_off');
  });
});

describe('a launch that cannot read the Wi-Fi state', () => {
  async function restartWithWifiReader(readState) {
    const { simulator } = await hostWithMember();
    simulator.terminateApp();
    const services = createFakeServices(simulator);
    const runtime = createRuntime({ ...services, wifi: { ...services.wifi, readState } });
    await runtime.store.openDatabase();
    await flushPromises();
    return runtime;
  }

  test('does not say that the session has resumed', async () => {
    const runtime = await restartWithWifiReader(() => Promise.reject(new Error('No service')));
    const { failure } = runtime.link.actor.getValue().getSnapshot().context;
    expect([failure, getToastMessage(runtime)]).toEqual(['unexpected', undefined]);
  });

  test('deletes the session if the user cancels its resumption', async () => {
    const runtime = await restartWithWifiReader(() => new Promise(() => undefined));
    runtime.link.endSession();
    await flushPromises();
    expect(await readSecret({ runtime }, 'linkSession')).toBeNull();
  });
});

test('deletes the session at a launch 24 hours after the last contact', async () => {
  const runtime = await (await hostWithMember()).restartApp(24 * MS_PER_HOUR);
  expect([getGroup(runtime), await readSecret({ runtime }, 'linkSession')]).toEqual([null, null]);
  expect(getToastMessage(runtime)).toMatch(/ended after 24 hours/);
});

test('ends a running session 24 hours after the last contact', async () => {
  const scenario = await hostWithMember();
  scenario.member.switchOff();
  scenario.simulator.skipTime(24 * MS_PER_HOUR);
  await scenario.advanceTime(1000);
  expect([getGroup(scenario), await readSecret(scenario, 'linkSession')]).toEqual([null, null]);
});

test('does not resume a session that the user has left', async () => {
  const { link, restartApp, advanceTime } = await hostWithMember();
  link.endSession();
  await advanceTime(250);
  expect(getGroup(await restartApp())).toBeNull();
});

test('deletes the session that a previous installation left in the keychain', async () => {
  const scenario = await hostWithMember();
  await scenario.runtime.store.eraseContent({});
  const runtime = await scenario.restartApp();
  expect([getGroup(runtime) !== null, await readSecret({ runtime }, 'linkSession')]).toEqual([
    false,
    null,
  ]);
});

test('starts without a session if the stored one is damaged', async () => {
  const { runtime, restartApp } = await startLinkScenario();
  await runtime.services.secretStorage.writeSecret('linkSession', 'AgAA');
  expect(getGroup(await restartApp())).toBeNull();
});

test('deletes both keychain entries with the data', async () => {
  const scenario = await hostWithMember();
  await scenario.link.deleteData();
  await scenario.advanceTime(4000);
  expect([
    await readSecret(scenario, 'linkSession'),
    await readSecret(scenario, 'linkDeviceKey'),
  ]).toEqual([null, null]);
});

test('works without a keychain, and says that it will not resume', async () => {
  const scenario = await hostWithMember({ isKeychainUnavailable: true });
  expect([describePeers(scenario), getToastMessage(scenario.runtime)]).toEqual([
    ['Lina: live'],
    expect.stringContaining('won’t resume'),
  ]);
});

test.each([
  ['in range', false],
  ['out of range', true],
])(
  'keeps one entry and one colour for a member that leaves %s and joins again',
  async (_description, isOutOfRange) => {
    const scenario = await hostWithMember();
    const { member, advanceTime } = scenario;
    await scenario.addMember();
    member.simulator.setState({ isOutOfRange });
    member.link.endSession();
    await advanceTime(15_000);
    member.simulator.setState({ isOutOfRange: false });
    getGroup(scenario).setCodeOnScreen(true);
    member.startSession({ type: 'code', digits: scenario.getGroupState().code.digits });
    await advanceTime(35_000);
    expect([describePeers(scenario), listColours(scenario), describePeers(member)]).toEqual([
      ['Lina: live', 'Omar: live'],
      ['blue', 'orange'],
      ['Sam: live', 'Omar: live'],
    ]);
  },
);

test('gives a member the same colour on every phone', async () => {
  const scenario = await hostWithMember();
  const otherMember = await scenario.addMember();
  expect([scenario, scenario.member, otherMember].map(listColours)).toEqual([
    ['blue', 'orange'],
    ['pink', 'orange'],
    ['pink', 'blue'],
  ]);
});

test('uses another peer ID in each session', async () => {
  const scenario = await hostWithMember();
  const firstPeerId = getGroup(scenario).localPeerId;
  scenario.link.endSession();
  await scenario.advanceTime(4000);
  await scenario.hostSession();
  expect(getGroup(scenario).localPeerId).not.toBe(firstPeerId);
});
