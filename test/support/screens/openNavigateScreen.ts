import type { Phone } from '../browser/Phone';

/** The sample target "Parked car": 240 m from the simulator's default position, at 62° true. */
export const PARKED_CAR = {
  id: 'parked-car',
  name: 'Parked car',
  position: { lat: 48.854013, lon: 2.308396 },
  trueBearingDeg: 62,
};

/** Starts guidance to `PARKED_CAR`. The phone needs the `targets` sample data. */
export async function openNavigateScreen({ page, t }: Phone): Promise<void> {
  await page.getByRole('tab', { name: t('common.tabs.targets') }).click();
  await page.getByRole('button', { name: PARKED_CAR.name }).click();
  await page.getByRole('button', { name: t('targets.detail.navigate'), exact: true }).click();
  await page.getByRole('button', { name: t('guidance.output.title') }).waitFor();
}

/** Goes from the screen of `openNavigateScreen` to Compass without stopping its guidance. */
export async function leaveNavigateScreen({ page, t }: Phone): Promise<void> {
  const backButton = page.getByRole('button', { name: t('common.actions.back'), exact: true });
  await backButton.click();
  await page.getByRole('button', { name: t('targets.detail.navigate'), exact: true }).waitFor();
  await backButton.click();
  await page.getByRole('tab', { name: t('common.tabs.compass') }).click();
}
