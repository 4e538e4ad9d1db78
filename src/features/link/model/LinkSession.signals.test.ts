import {
  getGroup,
  getGroupState,
  hostWithMember,
  setPhoneStates,
} from '../../../../test/support/scenarios/linkScenario';
import { MS_PER_DAY } from '../../../core/units/time';
import { listSignalReceipts } from './signalReceipts';

let scenario;
let lina;
let omar;

beforeEach(async () => {
  scenario = await hostWithMember();
  lina = scenario.member;
  omar = await scenario.addMember();
  scenario.simulator.setState({ isForeground: false });
});

const listNotifications = () => scenario.simulator.getEventDetails('notificationShown');
const listNotificationTitles = () => listNotifications().map((text) => text.split('\n')[0]);

function describeReceipts(phone) {
  const state = getGroupState(phone);
  const signal = state.signals.find(({ senderId }) => senderId === getGroup(phone).localPeerId);
  return listSignalReceipts(signal, state).map(({ peer, status }) => `${peer.name}: ${status}`);
}

async function sendSignal(sender, kind, addressee) {
  getGroup(sender).sendSignal(kind, addressee ? getGroup(addressee).localPeerId : null);
  await scenario.advanceTime(2000);
}

async function setOutOfRange(phones, isOutOfRange, durationMs = 15_000) {
  setPhoneStates(phones, { isOutOfRange });
  await scenario.advanceTime(durationMs);
}

describe('a signal', () => {
  test('is no longer shown after 24 hours of a continuing session', async () => {
    await sendSignal(lina, 'come_to_me');
    for (let halfDayCount = 0; halfDayCount < 2; halfDayCount++) {
      [scenario, lina, omar].forEach(({ simulator }) => simulator.skipTime(MS_PER_DAY / 2));
      await scenario.advanceTime(31_000);
    }
    expect(getGroupState(scenario)).toMatchObject({ signals: [], unreadSignal: null });
  });

  test('reaches a locked phone as one notification with the position of its sender', async () => {
    await sendSignal(lina, 'come_to_me');
    expect(listNotifications()).toEqual([
      expect.stringMatching(/^Lina: Come to me\nSent at .*\nLast position: \d\d\sm SSW/),
    ]);
  });

  test('causes no notification while the app is visible', async () => {
    const showNotification = jest.spyOn(
      scenario.runtime.services.notifications,
      'showNotification',
    );
    scenario.simulator.setState({ isForeground: true });
    await sendSignal(lina, 'come_to_me');
    expect(showNotification).not.toHaveBeenCalled();
  });

  test('to one member is shown to no other', async () => {
    await sendSignal(lina, 'wait_for_me', omar);
    expect([scenario, omar].map((phone) => getGroupState(phone).unreadSignal?.kind)).toEqual([
      undefined,
      'wait_for_me',
    ]);
  });

  test('lists who has received it', async () => {
    await setOutOfRange([omar], true, 0);
    await sendSignal(scenario, 'come_to_me');
    expect(describeReceipts(scenario)).toEqual(['Lina: received', 'Omar: pending']);
  });

  test('lists the reply of a recipient', async () => {
    await sendSignal(scenario, 'come_to_me');
    await sendSignal(lina, 'on_my_way', scenario);
    expect(describeReceipts(scenario)).toEqual(['Lina: on_my_way', 'Omar: received']);
  });

  test('waits for a recipient that is out of range, across a restart of its sender', async () => {
    await setOutOfRange([scenario, omar], true);
    await sendSignal(lina, 'come_to_me');
    lina.restartApp();
    await setOutOfRange([scenario], false);
    expect(listNotificationTitles()).toEqual(['Lina: Come to me']);
  });

  test('is carried by another member after its sender has gone', async () => {
    await setOutOfRange([scenario], true);
    await sendSignal(lina, 'wait_for_me', scenario);
    lina.switchOff();
    await setOutOfRange([scenario], false);
    expect(listNotificationTitles()).toEqual(['Lina: Wait for me']);
  });

  test('stays unread after a restart, without a second notification', async () => {
    await sendSignal(lina, 'come_to_me');
    scenario.simulator.setState({ isForeground: true });
    const runtime = await scenario.restartApp();
    scenario.simulator.setState({ isForeground: false });
    await scenario.advanceTime(10_000);
    expect([getGroupState(runtime).unreadSignal.kind, listNotificationTitles()]).toEqual([
      'come_to_me',
      ['Lina: Come to me'],
    ]);
  });

  test('stays dismissed after a restart', async () => {
    await sendSignal(lina, 'come_to_me');
    scenario.simulator.setState({ isForeground: true });
    getGroup(scenario).dismissSignal(getGroupState(scenario).unreadSignal);
    await scenario.advanceTime(250);
    const runtime = await scenario.restartApp();
    await scenario.advanceTime(10_000);
    expect(getGroupState(runtime).unreadSignal).toBeNull();
  });

  test('leaves no notification after the session has ended', async () => {
    await sendSignal(lina, 'come_to_me');
    scenario.link.endSession();
    expect(scenario.simulator.getEventDetails('notificationRemoved')).toHaveLength(1);
  });
});

describe('a loss of contact', () => {
  test('gives one alert with the last position', async () => {
    await setOutOfRange([lina], true, 70_000);
    scenario.simulator.skipTime(20_000);
    await scenario.advanceTime(10_000);
    expect(listNotifications()).toEqual([
      expect.stringMatching(/^Lost contact with Lina\nLast position: .*~\d\d.*m SSW, at /),
    ]);
  });

  test('at the user’s own position gives no direction', async () => {
    lina.simulator.setState({ position: scenario.simulator.getState().position });
    await scenario.advanceTime(40_000);
    await setOutOfRange([lina], true, 70_000);
    expect(listNotifications()).toEqual([expect.stringContaining('Last position: near you, at ')]);
  });

  test('with several peers at once gives one alert', async () => {
    await setOutOfRange([scenario], true, 70_000);
    expect(listNotificationTitles()).toEqual(['Lost contact with 2 friends']);
  });

  test('that lasts 40 s gives no alert', async () => {
    await setOutOfRange([lina], true, 40_000);
    await setOutOfRange([lina], false, 30_000);
    expect(listNotifications()).toEqual([]);
  });

  test('is withdrawn when the peer returns', async () => {
    await setOutOfRange([lina], true, 70_000);
    await setOutOfRange([lina], false);
    expect(scenario.simulator.getEventDetails('notificationRemoved')).toHaveLength(1);
  });
});
