import {
  describePeers,
  getGroupState,
  hostWithMember,
  setPhoneStates,
} from '../../../../../test/support/scenarios/linkScenario';

const ANDROID = { hasWifiNetwork: false };
const IPHONE = { ...ANDROID, linkPlatform: 'ios' };

let scenario;
let members;

beforeEach(async () => {
  scenario = await hostWithMember(ANDROID, ANDROID);
  members = [scenario.member, await scenario.addMember(ANDROID), await scenario.addMember(IPHONE)];
});

const countOwners = (phones) => phones.filter((phone) => getGroupState(phone).ownsNetwork).length;
const countContacts = (phone) =>
  getGroupState(phone).peers.filter(({ lastSeenAgeMs }) => lastSeenAgeMs < 6000).length;

test.each([
  ['leaves', () => scenario.link.endSession()],
  ['loses power', () => scenario.simulator.setState({ isOutOfRange: true })],
])('the members reconnect within 30 s after the owner %s', async (_description, removeOwner) => {
  removeOwner();
  await scenario.advanceTime(30_000);
  expect([members.map(countContacts), countOwners(members)]).toEqual([[2, 2, 2], 1]);
});

test('two copies of the network merge', async () => {
  scenario.simulator.setState({ isOutOfRange: true });
  await scenario.advanceTime(30_000);
  scenario.simulator.setState({ isOutOfRange: false });
  await scenario.advanceTime(30_000);
  const phones = [scenario, ...members];
  expect([phones.map(countContacts), countOwners(phones)]).toEqual([[3, 3, 3, 3], 1]);
});

test('an owner without clients finds the group although owner discovery fails', async () => {
  jest.spyOn(scenario.runtime.services.wifi, 'startOwnerDiscovery').mockReturnValue(() => {});
  scenario.simulator.setState({ isOutOfRange: true });
  await scenario.advanceTime(21_000);
  scenario.simulator.setState({ isOutOfRange: false });
  await scenario.advanceTime(3000);
  const ownerCount = countOwners([scenario, ...members]);
  await scenario.advanceTime(65_000);
  expect([ownerCount, countContacts(scenario)]).toEqual([2, 3]);
});

test('the owner keeps its network while its members are out of range', async () => {
  setPhoneStates(members, { isOutOfRange: true });
  await scenario.advanceTime(35_000);
  setPhoneStates([members[2]], { isOutOfRange: false });
  await scenario.advanceTime(4000);
  expect(describePeers(scenario)).toEqual(['Lina: stale', 'Omar: stale', 'Chloé: live']);
});
