import type { SkyPlace } from '../../../src/store/storedPositions';
import type { Phone } from '../browser/Phone';
import type { OpenAppOptions } from '../fixtures';

export async function openSkyTab(openApp, options: OpenAppOptions = {}): Promise<Phone> {
  const phone = await openApp(options);
  await phone.page.getByRole('tab', { name: phone.t('common.tabs.sky') }).click();
  return phone;
}

export function selectSkyTab({ page, t }: Phone, tab) {
  return page.getByRole('tab', { name: t(`sky.tabs.${tab}`), exact: true }).click();
}

/** The first button of the top screen whose name contains `name`. */
export function getButton({ page }: Phone, name: string | RegExp) {
  return page.getByRole('button', { name }).first();
}

export async function closeSheet({ page }: Phone) {
  await page.keyboard.press('Escape');
  await page.getByRole('dialog').first().waitFor({ state: 'hidden' });
}

export function choosePlace(phone: Phone, place: Omit<SkyPlace, 'unixTimeMs'>) {
  return phone.evaluate(
    ({ runtime: { services, store } }, value) =>
      store.skyPlace.setValue({
        ...value,
        unixTimeMs: services.clock.getUnixTimeMs(),
        deviceTimeZone: services.deviceLocale.getTimeZone(),
      }),
    place,
  );
}
