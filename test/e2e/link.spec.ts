import { expectAccessible } from '../support/expectAccessible';
import { expect, test } from '../support/fixtures';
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

/** 100 m north of the first phone. */
const GUEST_POSITION = { lat: 48.8539, lon: 2.3055 };
/** A phone receives its packets only while its time advances. */
const NETWORK_STEP_MS = 200;

test.use({ defaultSetup: { simulatorState: LINK_STATE } });

async function openHost(openApp, options = {}) {
  const phone = await openApp(options);
  await openLinkScreen(phone, 'host');
  return { phone, page: phone.page, digits: await hostSession(phone) };
}

/** Sam hosts in one page, and Lina has the join form open in another. */
async function openTwoPhones(openApp, simulatorState = {}) {
  const { phone: host, digits } = await openHost(openApp, { simulatorState });
  const guest = await openApp({
    phoneName: 'second',
    simulatorState: { ...simulatorState, position: GUEST_POSITION },
  });
  await openLinkScreen(guest, 'join', 'Lina');
  return { host, guest, digits };
}

test('acceptance 8: two phones that join by code see each other within 5 s', async ({
  openApp,
}) => {
  const { host, guest, digits } = await openTwoPhones(openApp);
  await host.simulator.setState({ timeScale: 0 });
  await guest.simulator.setState({ timeScale: 0 });

  await joinByCode(guest, digits);
  for (let elapsedMs = 0; elapsedMs < 5000; elapsedMs += NETWORK_STEP_MS) {
    await guest.simulator.advanceTime(NETWORK_STEP_MS);
    await host.simulator.advanceTime(NETWORK_STEP_MS);
  }

  await expect(getButton(host, /Lina.*0°.*100\sm/)).toBeVisible();
  await expect(getButton(guest, /Sam.*180°.*100\sm/)).toBeVisible();
});

test('acceptance 9: a phone that is turned off is marked stale after 30 s', async ({ openApp }) => {
  const { host, guest, digits } = await openTwoPhones(openApp);
  await joinByCode(guest, digits);
  const row = getButton(host, /Lina/);
  await expect(row).toBeVisible();
  await host.simulator.setState({ timeScale: 0 });
  await guest.page.close();
  await host.simulator.advanceTime(2000);
  const [{ lastSeenAgeMs }] = await host.evaluate(({ runtime }) => runtime.link.peers.getValue());
  await host.simulator.advanceTime(28_000 - lastSeenAgeMs);
  await expect(row).toHaveText(/· 2[789]\ss ago/);
  await host.simulator.advanceTime(3000);
  await expect(row).toHaveText(/Last seen 3[012]\ss ago/);
});

test('an NFC tap joins the network that a host without Wi-Fi has created', async ({ openApp }) => {
  const { host, guest } = await openTwoPhones(openApp, { hasWifiNetwork: false });
  await expect(host.page.getByText(/^DIRECT-/)).toBeVisible();
  await expect.poll(() => guest.simulator.getActiveResources()).toContain('nfcReader');
  await guest.evaluate(({ simulator }) => simulator.host.medium.tapPhones());
  await expect(getButton(guest, /Sam/)).toBeVisible();
});

test('joins by scanning a QR code', async ({ openApp }) => {
  const phone = await openApp();
  const { invitationText } = await addHostingCompanion(phone);
  await openLinkScreen(phone, 'join');
  await getButton(phone, 'Scan their code').click();
  await phone.simulator.setState({ cameraQrText: invitationText });
  await expect(getButton(phone, /Lina.*85\sm/)).toBeVisible();
});

test('joins after a wrong code is corrected in Arabic digits', async ({ openApp }) => {
  const phone = await openApp();
  const { digits, wrongDigits } = await addHostingCompanion(phone);
  await openLinkScreen(phone, 'join');
  await joinByCode(phone, wrongDigits);
  await phone.simulator.advanceTime(5000);
  await expect(phone.page.getByRole('alert')).toHaveText(/That code didn’t match/);
  await expectAccessible(phone.page);
  await joinByCode(
    phone,
    digits.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]),
  );
  await expect(getButton(phone, /Lina/)).toBeVisible();
});

test('prompts to turn Wi-Fi on, and keeps the typed code', async ({ openApp }) => {
  const phone = await openApp({ simulatorState: { isWifiEnabled: false } });
  await openLinkScreen(phone, 'join');
  await joinByCode(phone, '482916');
  await getButton(phone, 'Turn on Wi-Fi').click();
  expect(await phone.simulator.getEventDetails('settingsOpened')).toEqual(['wifi']);
  await getButton(phone, 'Back').click();
  await expect(phone.page.getByLabel('Six-digit session code')).toHaveValue('482916');
});

test.describe('a phone that has typed a code without Wi-Fi', () => {
  async function failToJoin(openApp) {
    const phone = await openApp({ simulatorState: { hasWifiNetwork: false } });
    const { digits, invitationText } = await addHostingCompanion(phone, { hasWifiNetwork: false });
    await openLinkScreen(phone, 'join');
    await joinByCode(phone, digits);
    await expect(phone.page.getByText('Connect to the host’s Wi-Fi first')).toBeVisible();
    return { phone, invitationText };
  }

  test('joins by scanning', async ({ openApp }) => {
    const { phone, invitationText } = await failToJoin(openApp);
    await getButton(phone, 'Scan their code').click();
    await phone.simulator.setState({ cameraQrText: invitationText });
    await expect(getButton(phone, /Lina/)).toBeVisible();
  });

  test('joins by a tap', async ({ openApp }) => {
    const { phone, invitationText } = await failToJoin(openApp);
    await expect.poll(() => phone.simulator.getActiveResources()).toContain('nfcReader');
    await phone.evaluate(
      ({ simulator }, text) => simulator.host.medium.sendPacket({ type: 'nfc-text', text }),
      invitationText,
    );
    await expect(getButton(phone, /Lina/)).toBeVisible();
  });
});

test('keeps the choice to create a network after a failed start', async ({ openApp }) => {
  const phone = await openApp({ simulatorState: { hasWifiDirectFault: true } });
  const networkSwitch = phone.page.getByRole('switch', { name: /Create a Wi-Fi network/ });
  await openLinkScreen(phone, 'host');
  await networkSwitch.click();
  await getButton(phone, 'Start session').click();
  await phone.page.getByText('Couldn’t create a network').waitFor();

  await getButton(phone, 'Back').last().click();

  await expect(networkSwitch).toBeChecked();
});

test('does not say Sharing while location is off', async ({ openApp }) => {
  const { phone, page } = await openHost(openApp);

  await phone.simulator.setState({ isLocationEnabled: false });

  await expect(page.getByText('Paused', { exact: true })).toBeVisible();
});

test('opens the invitation in view after the list was scrolled', async ({ openApp }) => {
  const { phone, page } = await openHost(openApp);
  await addJoiningCompanions(phone, {}, {}, {}, {}, {}, {});
  await getButton(phone, 'Show the radar').click();
  await getButton(phone, 'Invite').evaluate((button) => button.scrollIntoView());

  await getButton(phone, 'Invite').click();

  await expect(page.getByTestId('session-code')).toBeInViewport();
});

test('resumes after a restart and says so', async ({ openApp }) => {
  const { host, guest, digits } = await openTwoPhones(openApp);
  await joinByCode(guest, digits);
  await expect(getButton(host, /Lina/)).toBeVisible();
  await expect(getButton(guest, /Sam/)).toBeVisible();
  await guest.page.reload();
  await expect(guest.page.getByText(/^Link session resumed/)).toBeVisible();
});

test('sends a signal to one friend and shows its receipt', async ({ openApp }) => {
  const { phone, page } = await openHost(openApp);
  await addJoiningCompanions(phone, {}, {});
  await getButton(phone, 'Send a signal').click();
  await page.getByRole('checkbox', { name: 'Omar' }).click();
  await getButton(phone, 'Wait for me').click();
  await expect(page.getByTestId('signal-receipt')).toHaveText([/Omar.*Received/]);
  await expectAccessible(page);
});

test('answers a signal on the compass and is guided to its sender', async ({ openApp }) => {
  const { phone, page } = await openHost(openApp);
  await addJoiningCompanions(phone, {});
  await getButton(phone, 'See on compass').click();
  await sendCompanionSignal(phone, 'come_to_me');
  const sheet = page.getByTestId('incoming-signal');
  await sheet.getByRole('button', { name: 'On my way' }).click();
  await expect(sheet.getByText('On my way · Received')).toBeVisible();
  await sheet.getByRole('button', { name: 'Navigate' }).click();
  await expect(page.getByRole('heading', { name: 'Lina' })).toBeVisible();
  await expect(sheet).toBeHidden();
});

test('follows a peer from its pin on the radar', async ({ openApp }) => {
  const { phone, page } = await openHost(openApp);
  await addJoiningCompanions(phone, {});
  await getButton(phone, 'Show the radar').click();
  await expectAccessible(page);
  await page.getByTestId('radar-pin').click();
  await expect(page.getByRole('heading', { name: 'Lina' })).toBeVisible();
});

test('marks a meeting point as not sent while nobody is in reach', async ({ openApp }) => {
  const { phone, page } = await openHost(openApp);
  await addJoiningCompanions(phone, {});
  await phone.simulator.setState({ isOutOfRange: true });
  await getButton(phone, 'Send a meeting point').click();
  await getButton(phone, 'Where I am now').click();
  await expect(page.getByText('Not sent yet')).toBeVisible();
  await phone.simulator.setState({ isOutOfRange: false });
  await advanceNetworkTime(phone, 20);
  await expect(page.getByText('From Sam')).toBeVisible();
});

test('stops emulating the NFC tag when the invitation leaves the screen', async ({ openApp }) => {
  const { phone } = await openHost(openApp);
  await expect.poll(() => phone.simulator.getActiveResources()).toContain('nfcTag');
  await getButton(phone, 'See on compass').click();
  await expect.poll(() => phone.simulator.getActiveResources()).not.toContain('nfcTag');
});

test('stops emulating the NFC tag when the invitation is hidden', async ({ openApp }) => {
  const { phone } = await openHost(openApp);
  await addJoiningCompanions(phone, {});
  await expect.poll(() => phone.simulator.getActiveResources()).toContain('nfcTag');
  await getButton(phone, 'Show the radar').click();
  await expect.poll(() => phone.simulator.getActiveResources()).not.toContain('nfcTag');
});

test('announces a missing name once for each attempt', async ({ openApp }) => {
  const phone = await openApp();
  await openLinkScreen(phone, 'host', '');
  await phone.simulator.clearEvents();

  await getButton(phone, 'Start session').click();
  await getButton(phone, 'Start session').click();

  const errorText = phone.t('link.name.required');
  expect(await phone.simulator.getEventDetails('announcement')).toEqual([errorText, errorText]);
});

test('the Tools tab and its tile show that the position is shared', async ({ openApp }) => {
  const { phone, page } = await openHost(openApp);
  await getButton(phone, 'Back').click();
  await expect(page.getByRole('tab', { name: 'Your group can see where you are' })).toBeVisible();
  await expect(getButton(phone, 'Your group can see where you are')).toBeVisible();
});

test('follows a moving peer from its pin on the compass', async ({ openApp }) => {
  const { phone, page } = await openHost(openApp);
  await addJoiningCompanions(phone, {});
  await getButton(phone, 'See on compass').click();
  await getButton(phone, /Lina, 85 metres/)
    .first()
    .click();
  await setCompanionState(phone, 0, { position: GUEST_POSITION });
  await expect(page.getByRole('heading', { name: 'Lina' })).toBeVisible();
  await expect(page.getByText(/Turn right.*48°/)).toBeVisible();
});

test('sends a target to the group as the meeting point', async ({ openApp }) => {
  const { phone, page } = await openHost(openApp, { sampleData: ['targets'] });
  await addJoiningCompanions(phone, {});
  await expectAccessible(page);
  await getButton(phone, 'Send a meeting point').click();
  await getButton(phone, 'Parked car').click();
  await expect
    .poll(() =>
      phone.evaluate(({ companions }) =>
        companions.listCompanions()[0].link.meetingPoint.getValue(),
      ),
    )
    .toMatchObject({ name: 'Parked car', senderName: 'Sam' });
});

test('keeps only a saved meeting point on the compass after the session ends', async ({
  openApp,
}) => {
  const { phone, page } = await openHost(openApp);
  await addJoiningCompanions(phone, {});
  await sendCompanionMeetingPoint(phone);
  await getButton(phone, 'Save as a target').click();
  await getButton(phone, 'Leave').click();
  await getButton(phone, 'Leave').last().click();
  await expect(getButton(phone, 'Start session')).toBeVisible();
  await getButton(phone, 'Back').click();
  await page.getByRole('tab', { name: 'Compass' }).click();
  await expect(getButton(phone, /Main stage/).first()).toBeVisible();
  await expect(getButton(phone, /Lina/)).toHaveCount(0);
});

test('the simulator panel adds companions that join each other', async ({ page }) => {
  await page.setViewportSize({ width: 1366, height: 800 });
  await page.goto('/');
  await page.getByRole('tab', { name: 'Link' }).click();
  await page.getByRole('button', { name: 'Companion hosts', exact: true }).click();
  await page.getByRole('button', { name: 'Companion joins' }).click();
  await expect(page.getByRole('heading', { name: 'Omar: sees 1' })).toBeVisible();
});
