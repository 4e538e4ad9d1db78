import {
  SIMULATED_CASTER,
  SIMULATED_CASTER_PASSWORD,
  SIMULATED_RECEIVER,
} from '../../../dev/simulator/gnss/simulatedServers';
import type { Phone } from '../browser/Phone';

export function pressButton({ page, t }: Phone, labelKey) {
  return page
    .getByRole('button', { name: t(labelKey) })
    .last()
    .click();
}

/** Advances in steps of 1 s, so that the screen and pending promises run between the epochs. */
export async function advanceSeconds({ simulator }: Phone, durationS: number) {
  for (let elapsedS = 0; elapsedS < durationS; elapsedS += 1) {
    await simulator.advanceTime(1000);
  }
}

/** Opens the screen on a phone whose time passes only through the simulator's methods. */
export async function openPrecisePosition(openApp, simulatorState = {}): Promise<Phone> {
  const phone = await openApp({ simulatorState: { timeScale: 0, ...simulatorState } });
  await phone.page.getByRole('tab', { name: phone.t('common.tabs.tools') }).click();
  await pressButton(phone, 'tools.gnss.title');
  return phone;
}

/** Opens the correction form and enters the simulated caster, with `changes`. */
export async function enterCaster(phone: Phone, changes = {}) {
  const { host, mountpoint, user } = SIMULATED_CASTER;
  const fields = { host, mountpoint, user, password: SIMULATED_CASTER_PASSWORD, ...changes };
  await pressButton(phone, 'gnss.corrections.title');
  for (const [name, text] of Object.entries(fields)) {
    await phone.page.getByLabel(phone.t(`gnss.form.${name}`), { exact: true }).fill(text);
  }
}

/** Opens the receiver form from the unsupported state and submits the simulated receiver. */
export async function connectReceiver(phone: Phone) {
  await pressButton(phone, 'gnss.receiver.enable');
  await pressButton(phone, 'gnss.receiver.enterAddress');
  const address = `${SIMULATED_RECEIVER.host}:${SIMULATED_RECEIVER.port}`;
  await phone.page.getByLabel(phone.t('gnss.receiver.host')).fill(address);
  await pressButton(phone, 'gnss.form.connect');
}
