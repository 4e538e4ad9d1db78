import { expect } from '@playwright/test';

import type { SimulatorState } from '../../../dev/simulator/SimulatorState';
import { extractCodeDigits } from '../../../src/core/link-protocol/JoinCode';
import type { Phone } from '../browser/Phone';

/** Mobile data is off, and the permissions of a link session are granted. */
export const LINK_STATE: Partial<SimulatorState> = {
  hasInternet: false,
  permissions: {
    camera: 'granted',
    localNetwork: 'granted',
    nearbyDevices: 'granted',
    notifications: 'granted',
  },
};

export function getButton({ page }: Phone, name: string | RegExp) {
  return page.getByRole('button', { name });
}

export async function openLinkScreen(phone: Phone, tab: 'host' | 'join', name = 'Sam') {
  const { page, t } = phone;
  await page.getByRole('tab', { name: t('common.tabs.tools') }).click();
  await getButton(phone, t('tools.link.title')).click();
  await page.getByLabel(t('link.name.label')).fill(name);
  await page.getByRole('radio', { name: t(`link.tabs.${tab}`) }).click();
}

/** Returns the code that the screen shows. */
export async function hostSession(phone: Phone) {
  await getButton(phone, phone.t('link.host.action')).click();
  return extractCodeDigits(await phone.page.getByTestId('session-code').innerText());
}

export async function joinByCode({ page, t }: Phone, digits: string) {
  await page.getByLabel(t('link.join.codeLabel')).fill(digits);
  await page.getByRole('button', { name: t('link.join.action'), exact: true }).click();
}

/** Starts the session of a companion and returns its code and invitation. */
export async function addHostingCompanion(phone: Phone, state: Partial<SimulatorState> = {}) {
  await phone.evaluate(({ companions }, hostState) => void companions.addHost(hostState), state);
  await advanceNetworkTime(phone, 2);
  // A host without Wi-Fi has no invitation until its own network is up.
  await expect
    .poll(() =>
      phone.evaluate(
        ({ companions }) => companions.listCompanions()[0].getGroupState()?.invitationText,
      ),
    )
    .toBeTruthy();
  return phone.evaluate(({ companions }) => {
    const { code, invitationText } = companions.listCompanions()[0].getGroupState();
    return {
      digits: code.digits,
      wrongDigits: code.digits === '482916' ? '482917' : '482916',
      invitationText,
    };
  });
}

/** Lina, Omar, Chloé, Diego and then guests join the app's session, one for each of `states`. */
export async function addJoiningCompanions(phone: Phone, ...states: Partial<SimulatorState>[]) {
  const countPeers = () => phone.evaluate(({ runtime }) => runtime.link.peers.getValue().length);
  const expected = (await countPeers()) + states.length;
  await phone.evaluate(
    ({ companions }, companionStates) =>
      companionStates.forEach((state) => companions.addMember(state)),
    states,
  );
  await expect.poll(countPeers).toBe(expected);
}

export async function setCompanionState(
  phone: Phone,
  index: number,
  state: Partial<SimulatorState>,
) {
  await phone.evaluate(
    ({ companions }, change) =>
      companions.listCompanions()[change.index].simulator.setState(change.state),
    { index, state },
  );
}

export async function sendCompanionMeetingPoint(phone: Phone) {
  await phone.evaluate(({ companions }) => {
    const group = companions.listCompanions()[0].link.group.getValue();
    group.sendMeetingPoint({ name: 'Main stage', lat: 48.853, lon: 2.3039, altitudeM: null });
  });
}

/** Lina sends it to all. */
export async function sendCompanionSignal(phone: Phone, kind: string) {
  await phone.evaluate(
    ({ companions }, signalKind) =>
      companions.listCompanions()[0].link.group.getValue().sendSignal(signalKind, null),
    kind,
  );
}

/** Advances in steps of 1 s, because the Wi-Fi state is polled through a promise. */
export async function advanceNetworkTime({ simulator }: Phone, durationS: number) {
  for (let elapsedS = 0; elapsedS < durationS; elapsedS++) {
    await simulator.advanceTime(1000);
  }
}
