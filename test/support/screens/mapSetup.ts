import type { Phone } from '../browser/Phone';
import { createPmtiles } from '../data/createPmtiles';
import { createStreetTile, startTileServer } from '../servers/tileServer';

/** For `test.extend`. */
export const TILE_SERVER_FIXTURE = {
  tileServer: async ({ page }, use) => {
    const server = await startTileServer();
    await use(server);
    // A request that is still open would otherwise end in a console error.
    await page.goto('about:blank');
    server.stopServer();
  },
};

export async function openSourceTab({ page, t }: Phone, source: 'map' | 'qr') {
  await page.getByRole('tab', { name: t('common.tabs.targets') }).click();
  await page.getByRole('button', { name: t('targets.add'), exact: true }).click();
  await page.getByRole('button', { name: t(`targets.tabs.${source}`), exact: true }).click();
}

/** Presses the map at fractions of its width and height until the pin appears. */
export async function dropPin({ page, t }: Phone, xFraction: number, yFraction: number) {
  const { x, y, width, height } = await page.locator('.maplibregl-canvas').boundingBox();
  await page.mouse.move(x + width * xFraction, y + height * yFraction);
  await page.mouse.down();
  await page.getByRole('img', { name: t('map.droppedPin') }).waitFor();
  await page.mouse.up();
}

export async function openOfflineMaps({ page, t }: Phone) {
  await page.getByRole('tab', { name: t('common.tabs.tools') }).click();
  await page.getByRole('button', { name: t('tools.settings.title') }).click();
  await page.getByRole('button', { name: t('map.offlineMaps.title') }).click();
}

/** Needs the Offline maps screen. The default file covers the simulator's default position. */
export async function addMapFile(
  phone: Phone,
  bytes = createPmtiles({ tile: createStreetTile() }),
) {
  await phone.queueFileToPick({ name: 'Paris.pmtiles', bytes });
  await phone.page.getByRole('button', { name: phone.t('map.offlineMaps.add') }).click();
}
