import type { SimulatorState } from '../../../dev/simulator/SimulatorState';
import type { Phone } from '../browser/Phone';

/** The phone's attitude at which its rear camera faces the given direction. */
export function createCameraAttitude(azimuthDeg: number, altitudeDeg: number) {
  return { trueHeadingDeg: azimuthDeg, pitchDeg: 90 + altitudeDeg };
}

export const CAMERA_PERMISSIONS = { location: 'granted', camera: 'granted' } as const;

/** Mont Blanc is 10.1 km to the south and 3.8 km higher. */
export const CHAMONIX: Partial<SimulatorState> = {
  position: { lat: 45.9237, lon: 6.8694 },
  altitudeM: 1035,
};

async function openTool({ page, t }: Phone, tool: 'qibla' | 'camera'): Promise<void> {
  await page.getByRole('tab', { name: t('common.tabs.tools') }).click();
  await page.getByRole('button', { name: t(`tools.${tool}.title`) }).click();
}

export function openQibla(phone: Phone): Promise<void> {
  return openTool(phone, 'qibla');
}

export function openCameraView(phone: Phone): Promise<void> {
  return openTool(phone, 'camera');
}

export async function openSkyMap({ page, t }: Phone): Promise<void> {
  await page.getByRole('tab', { name: t('common.tabs.sky') }).click();
  await page.getByRole('button', { name: t('sky.openMap') }).click();
}

export async function searchSkyMap({ page, t }: Phone, name: string): Promise<void> {
  await page.getByRole('button', { name: t('skyMap.search.title') }).click();
  await page.getByRole('searchbox').fill(name);
  await page.getByRole('dialog').getByRole('button', { name }).first().click();
}
