import {
  addHostingCompanion,
  addJoiningCompanions,
  advanceNetworkTime,
  getButton,
  hostSession,
  joinByCode,
  LINK_STATE,
  openLinkScreen,
  sendCompanionMeetingPoint,
  sendCompanionSignal,
  setCompanionState,
} from '../support/screens/linkScreens';
import { expect, test } from './fixtures';

async function scrollToEnd({ page }) {
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, 4000);
}

test('host', async ({ openApp, captureScreen }) => {
  const phone = await openApp({ sampleData: ['targets'], simulatorState: LINK_STATE });
  const { page, simulator, t } = phone;
  await openLinkScreen(phone, 'host', '');
  await captureScreen('host-form');
  await getButton(phone, t('link.host.action')).click();
  await captureScreen('host-name-required');
  await page.getByLabel(t('link.name.label')).fill('Sam');
  await hostSession(phone);
  await captureScreen('host-waiting');
  await addJoiningCompanions(phone, {}, {}, {}, {});
  await setCompanionState(phone, 3, { isOutOfRange: true });
  await simulator.advanceTime(47_000);
  await captureScreen('host-peers');
  for (const [name, label] of [
    ['host-qr-code', t('link.invitation.enlarge')],
    ['host-meeting-point-sheet', t('link.meetingPoint.send')],
    ['host-end-confirmation', t('link.end.action')],
  ]) {
    await getButton(phone, label).click();
    await captureScreen(name);
    await page.keyboard.press('Escape');
  }
  for (const [name, peerName] of [
    ['follow-peer', /Lina/],
    ['follow-stale-peer', /Diego/],
  ]) {
    await getButton(phone, peerName).click();
    await captureScreen(name);
    await getButton(phone, t('navigate.stop')).click();
  }
  await getButton(phone, t('link.showCompass')).click();
  await captureScreen('compass');
});

test('group', async ({ openApp, captureScreen }) => {
  const phone = await openApp({ simulatorState: LINK_STATE });
  const { page, simulator, t } = phone;
  const dismissToast = () => phone.evaluate(({ runtime }) => runtime.feedback.dismissToast());
  await openLinkScreen(phone, 'host');
  await hostSession(phone);
  await addJoiningCompanions(phone, {}, {}, {}, {});
  await getButton(phone, t('link.invitation.showRadar')).click();
  await sendCompanionMeetingPoint(phone);
  await setCompanionState(phone, 3, { isOutOfRange: true });
  await simulator.advanceTime(40_000);
  await dismissToast();
  await captureScreen('group-radar');

  await getButton(phone, t('link.signals.sendShort')).click();
  await captureScreen('group-signal-choice');
  await getButton(phone, t('link.signals.kinds.come_to_me')).click();
  await simulator.advanceTime(3000);
  await phone.evaluate(({ companions, runtime }) => {
    const { localPeerId } = runtime.link.group.getValue();
    companions.listCompanions()[0].link.group.getValue().sendSignal('on_my_way', localPeerId);
  });
  await simulator.advanceTime(2000);
  await captureScreen('group-signal-sent');
  await page.keyboard.press('Escape');
  await sendCompanionSignal(phone, 'come_to_me');
  await simulator.advanceTime(1000);
  await captureScreen('group-signal-received');
  await getButton(phone, t('link.signals.kinds.on_my_way')).click();
  await simulator.advanceTime(2000);
  await captureScreen('group-signal-answered');
  await phone.evaluate(({ runtime }) => {
    const group = runtime.link.group.getValue();
    group.state.getValue().signals.forEach((signal) => group.dismissSignal(signal));
  });

  await simulator.advanceTime(14_000);
  await captureScreen('group-contact-lost');
  await simulator.setState({ isClientIsolated: true });
  await phone.evaluate(({ runtime }) => {
    const group = runtime.link.group.getValue();
    group.sendMeetingPoint({ ...group.state.getValue().meetingPoint, name: 'North gate' });
  });
  await simulator.advanceTime(125_000);
  await dismissToast();
  await captureScreen('group-reconnecting');

  await simulator.setState({ isClientIsolated: false });
  await simulator.setPermission('notifications', 'blocked');
  await advanceNetworkTime(phone, 12);
  await addJoiningCompanions(phone, ...Array(6).fill({}));
  await captureScreen('group-crowded');
});

test('member', async ({ openApp, captureScreen }) => {
  const phone = await openApp({ simulatorState: LINK_STATE });
  const { page, simulator, t } = phone;
  const { digits, wrongDigits } = await addHostingCompanion(phone);
  await openLinkScreen(phone, 'join');
  await page.getByLabel(t('link.join.codeLabel')).fill('4829');
  await captureScreen('join-form');
  await simulator.setState({ nfcStatus: 'unsupported', cameraQrText: 'geo:1,2' });
  await simulator.advanceTime(1000);
  await captureScreen('join-no-nfc');
  await getButton(phone, t('link.join.scan')).click();
  await expect(page.getByText(t('link.join.notAnInvitation'))).toBeVisible();
  await captureScreen('join-scanner');
  await getButton(phone, t('common.actions.close')).click();
  await simulator.setState({ nfcStatus: 'disabled' });
  await joinByCode(phone, wrongDigits);
  await captureScreen('join-searching');
  await simulator.advanceTime(5000);
  await captureScreen('join-wrong-code');

  await joinByCode(phone, digits);
  await expect(getButton(phone, t('link.invitation.show'))).toBeVisible();
  await addJoiningCompanions(phone, { hasSatelliteSignal: false }, {}, {});
  await setCompanionState(phone, 2, { hasSatelliteSignal: false });
  await setCompanionState(phone, 3, { isOutOfRange: true });
  await sendCompanionMeetingPoint(phone);
  await simulator.advanceTime(310_000);
  await phone.evaluate(({ runtime }) => runtime.feedback.dismissToast());
  await captureScreen('member-peers');
  await scrollToEnd(phone);
  await captureScreen('member-lost-peer');
  await getButton(phone, /Omar/).click();
  await captureScreen('member-follow-without-fix');
  await getButton(phone, t('navigate.stop')).click();
  await getButton(phone, t('link.invitation.show')).click();
  await captureScreen('member-invitation');
});

test('hosted network', async ({ openApp, captureScreen }) => {
  const phone = await openApp({ simulatorState: { ...LINK_STATE, hasWifiNetwork: false } });
  const { simulator } = phone;
  await openLinkScreen(phone, 'host');
  await hostSession(phone);
  await addJoiningCompanions(phone, {});
  await captureScreen('own-network');
  await simulator.setState({ isWifiEnabled: false, isLocationEnabled: false });
  await simulator.advanceTime(1000);
  await simulator.advanceTime(8000);
  await captureScreen('own-network-interrupted');
});

test('locked code', async ({ openApp, captureScreen }) => {
  const phone = await openApp({ simulatorState: { ...LINK_STATE, nfcStatus: 'disabled' } });
  await openLinkScreen(phone, 'host');
  const digits = await hostSession(phone);
  await addJoiningCompanions(phone, {});
  await phone.evaluate(({ companions }) => companions.listCompanions()[0].link.endSession());
  for (let index = 0; index <= 10; index++) {
    await phone.simulator.advanceTime(5000);
    await phone.evaluate(
      ({ companions }, wrongDigits) =>
        companions.listCompanions()[0].startSession({ type: 'code', digits: wrongDigits }),
      digits === '000000' ? '000001' : '000000',
    );
  }
  await phone.evaluate(({ runtime }) => runtime.feedback.dismissToast());
  await captureScreen('locked-code');
});

const JOIN_FAILURE_STATES = {
  wifi_off: { isWifiEnabled: false },
  no_wifi_to_join: { hasWifiNetwork: false },
  local_network_denied: { permissions: { localNetwork: 'blocked' } },
  not_found: { isMulticastBlocked: true },
  unreachable: { isClientIsolated: true },
  other_version: { sendsOtherLinkVersion: true },
  full: {},
};

const HOST_FAILURE_STATES = {
  nearby_devices_denied: { permissions: { localNetwork: 'granted', nearbyDevices: 'blocked' } },
  create_network_failed: { hasWifiDirectFault: true },
  no_wifi_to_host: { linkPlatform: 'ios' },
};

/** Longer than every timeout of a session's start. */
const FAILURE_DELAY_MS = 22_000;

/** Returns to the form afterwards. */
async function captureFailure(phone, captureScreen, failure) {
  const { page, simulator, t } = phone;
  await simulator.advanceTime(FAILURE_DELAY_MS);
  await expect(
    page.getByRole('heading', { name: t(`link.failures.${failure}.title`) }),
  ).toBeVisible();
  await captureScreen(`failure-${failure}`);
  await getButton(phone, t('common.actions.back')).first().click();
}

async function scanInvitation(phone, invitationText) {
  await phone.simulator.setState({ cameraQrText: invitationText });
  await getButton(phone, phone.t('link.join.scan')).click();
  await expect
    .poll(() => phone.evaluate(({ runtime }) => runtime.link.actor.getValue() !== undefined))
    .toBe(true);
}

test('invitation failures', async ({ openApp, captureScreen }) => {
  const phone = await openApp({ simulatorState: LINK_STATE });
  const { simulator } = phone;
  const { digits, invitationText } = await addHostingCompanion(phone);

  async function restartHostSession(createsNetwork) {
    await phone.evaluate(({ companions }) => companions.listCompanions()[0].link.endSession());
    await simulator.advanceTime(1000);
    await phone.evaluate(
      ({ companions }, method) => companions.listCompanions()[0].startSession(method),
      { type: 'host', createsNetwork },
    );
    await simulator.advanceTime(5000);
  }

  await openLinkScreen(phone, 'join');
  await phone.evaluate(({ companions }) =>
    companions.listCompanions()[0].link.group.getValue().setCodeOnScreen(false),
  );
  await joinByCode(phone, digits);
  await captureFailure(phone, captureScreen, 'not_inviting');

  await restartHostSession(false);
  await scanInvitation(phone, invitationText);
  await captureFailure(phone, captureScreen, 'expired_invitation');

  await simulator.setState({ accessPoint: 'cafe' });
  await scanInvitation(phone, invitationText);
  await captureFailure(phone, captureScreen, 'other_network');

  await restartHostSession(true);
  const getInvitationText = () =>
    phone.evaluate(({ companions }) => companions.findInvitationText());
  await expect.poll(getInvitationText).toBeDefined();
  const networkInvitationText = await getInvitationText();
  await setCompanionState(phone, 0, { isOutOfRange: true });
  await scanInvitation(phone, networkInvitationText);
  await captureFailure(phone, captureScreen, 'join_network_failed');

  await phone.evaluate(({ services }) => {
    services.wifi.readState = () => Promise.reject(new Error('The Wi-Fi service is unavailable'));
  });
  await joinByCode(phone, digits);
  await captureFailure(phone, captureScreen, 'unexpected');
});

test('network failures', async ({ openApp, captureScreen }) => {
  const phone = await openApp({ simulatorState: LINK_STATE });
  const { page, simulator, t } = phone;
  const { digits } = await addHostingCompanion(phone);
  const initialState = await simulator.getState();

  await openLinkScreen(phone, 'host');
  for (const [failure, state] of Object.entries(HOST_FAILURE_STATES)) {
    await simulator.setState({ ...initialState, hasWifiNetwork: false, ...state });
    await getButton(phone, t('link.host.action')).click();
    await captureFailure(phone, captureScreen, failure);
  }
  await page.getByRole('radio', { name: t('link.tabs.join') }).click();
  for (const [failure, state] of Object.entries(JOIN_FAILURE_STATES)) {
    await simulator.setState({ ...initialState, ...state });
    for (let index = 0; failure === 'full' && index < 20; index++) {
      await phone.evaluate(({ companions }) => void companions.addMember());
      await simulator.advanceTime(500);
    }
    await joinByCode(phone, digits);
    await captureFailure(phone, captureScreen, failure);
  }
});
