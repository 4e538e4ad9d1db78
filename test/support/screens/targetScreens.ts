import type { Phone } from '../browser/Phone';

/** `key` is the translation key of the button's whole label. */
export async function pressButton({ page, t }: Phone, key: string) {
  await page.getByRole('button', { name: t(key), exact: true }).click();
}

export async function openTargetList({ page, t }: Phone) {
  await page.getByRole('tab', { name: t('common.tabs.targets') }).click();
}

export async function selectSourceTab({ page, t }: Phone, tab: string) {
  await page.getByRole('tab', { name: t(`targets.tabs.${tab}`) }).click();
}

export async function openAddTarget(phone: Phone, tab: string) {
  await openTargetList(phone);
  await pressButton(phone, 'targets.add');
  await pressButton(phone, `targets.tabs.${tab}`);
}

/** Goes from the target list to the preview of a file that contains `text`. */
export async function previewImport(phone: Phone, name: string, text: string) {
  await pressButton(phone, 'common.actions.more');
  await phone.page.getByRole('menuitem', { name: phone.t('targetImport.title') }).click();
  await phone.queueFileToPick({ name, bytes: Buffer.from(text) });
  await pressButton(phone, 'targetImport.choose');
}
