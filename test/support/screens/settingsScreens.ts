import type { NamedFile } from '../../../dev/simulator/SimulatorHost';
import type { Phone } from '../browser/Phone';
import { pressButton } from './targetScreens';

const PASSPHRASE = 'four unrelated words here';

export async function openSettings(phone: Phone) {
  await phone.page.getByRole('tab', { name: phone.t('common.tabs.tools') }).click();
  await openSettingsRow(phone, 'settings.title');
}

/** For a row whose name also contains its value. */
export function openSettingsRow({ page, t }: Phone, titleKey: string) {
  return page.getByRole('button', { name: t(titleKey) }).click();
}

export function reduceKeyDerivationCost(phone: Phone) {
  return phone.evaluate(({ services: { cryptography } }) => {
    const { deriveKey } = cryptography;
    cryptography.deriveKey = (password, salt, byteCount, parameters) =>
      deriveKey(password, salt, byteCount, { ...parameters, cost: 2 });
  });
}

function fillField({ page, t }: Phone, labelKey: string, text: string) {
  return page.getByLabel(t(labelKey), { exact: true }).fill(text);
}

export async function submitExportForm(
  phone: Phone,
  passphrase = PASSPHRASE,
  confirmation = passphrase,
) {
  await fillField(phone, 'backup.passphrase.label', passphrase);
  await fillField(phone, 'backup.passphrase.repeatLabel', confirmation);
  await pressButton(phone, 'backup.save.confirm');
}

export async function chooseBackupFile(phone: Phone, file: NamedFile) {
  await phone.queueFileToPick(file);
  await pressButton(phone, 'backup.restore.choose');
}

export async function enterPassphrase(phone: Phone, passphrase = PASSPHRASE) {
  await fillField(phone, 'backup.passphrase.label', passphrase);
  await pressButton(phone, 'backup.restore.unlock');
}

/** Goes from any tab through an export, and ends on Settings. */
export async function saveBackup(phone: Phone) {
  await openSettings(phone);
  await openSettingsRow(phone, 'backup.save.title');
  await submitExportForm(phone);
  const file = await phone.shareExport();
  await pressButton(phone, 'common.actions.done');
  return file;
}
