import type { AppSetup } from '../../../dev/AppSetup';
import { computeAimingAttitude } from '../../../dev/fakes/media/ar/room';
import type { Vector3 } from '../../../src/core/math/vector3';
import type { Phone } from '../browser/Phone';

/**
 * Opens Measure with the camera permission, unless `setup` sets permissions. Time passes only
 * through the simulator's methods, because drawing every AR frame in software is slow.
 */
export async function openMeasureScreen(
  openApp: (setup: AppSetup) => Promise<Phone>,
  setup: AppSetup = {},
) {
  const phone = await openApp({
    ...setup,
    simulatorState: { timeScale: 0, permissions: { camera: 'granted' }, ...setup.simulatorState },
  });
  await selectTab(phone, phone.t('common.tabs.tools'));
  await phone.page.getByRole('button', { name: phone.t('tools.measure.title') }).click();
  return phone;
}

export function selectTab({ page }: Phone, name: string) {
  return page.getByRole('tab', { name }).click();
}

export function pressButton({ page }: Phone, name: string) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export async function aimCamera({ page, simulator, t }: Phone, pointM: Vector3) {
  await page.getByRole('radio', { name: t('measure.kinds.area') }).waitFor();
  await simulator.rotatePhone(computeAimingAttitude(pointM));
}

export async function addPoints(phone: Phone, pointsM: readonly Vector3[]) {
  for (const pointM of pointsM) {
    await aimCamera(phone, pointM);
    await pressButton(phone, phone.t('measure.ar.addPoint'));
  }
}

/** A positive `distanceDp` drags down. */
export async function dragMarker({ page }: Phone, distanceDp: number) {
  const marker = page.getByRole('slider');
  // Waits for the end of the double tap guard, which can cover the marker.
  await marker.hover();
  const { x, y, width, height } = await marker.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + 1, y + height / 2);
  await page.mouse.move(x + width / 2, y + height / 2 + distanceDp, { steps: 4 });
  await page.mouse.up();
}
