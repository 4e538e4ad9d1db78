import type { Phone } from '../browser/Phone';
import { createPmtiles } from '../data/createPmtiles';
import { createStreetTile, startTileServer } from '../servers/tileServer';

/** Above Innsbruck, near the places of the generated tiles. */
export const MOUNTAIN_STATE = { position: { lat: 47.29771, lon: 11.38766 }, altitudeM: 1299 };

/** For `test.extend`. Without `archiveDirectory`, the server generates its tiles. */
export function createTileServerFixture(archiveDirectory?: string) {
  return {
    tileServer: async ({ page }, use) => {
      const server = await startTileServer(archiveDirectory);
      await use(server);
      // A request that is still open would otherwise end in a console error.
      await page.goto('about:blank');
      server.stopServer();
    },
  };
}

export const TILE_SERVER_FIXTURE = createTileServerFixture();

export async function openMap({ page, t }: Phone) {
  await page.getByRole('button', { name: t('map.title'), exact: true }).click();
}

/** Needs the Map screen or the Offline maps screen. */
export async function openDownload({ page, t }: Phone) {
  await page.getByRole('button', { name: t('map.download.title') }).click();
}

export function getDownloadButton({ page, t }: Phone) {
  return page.getByRole('button', { name: t('map.download.start'), exact: true, disabled: false });
}

/** Needs the Map screen, and returns to it. */
export async function downloadArea(phone: Phone) {
  await openDownload(phone);
  await getDownloadButton(phone).click();
  await phone.page
    .getByRole('button', { name: phone.t('map.search.prompt') })
    .waitFor({ timeout: 60_000 });
}

/** Starts to download the area around `MOUNTAIN_STATE` without its screens. */
export async function startMountainDownload(phone: Phone) {
  await phone.evaluate(({ runtime }) =>
    runtime.map.downloader.startDownload({
      name: 'Nordkette',
      area: { bounds: { west: 11.38, south: 47.29, east: 11.4, north: 47.31 }, route: null },
      estimate: { streetByteCount: 0, terrainByteCount: 0 },
      replacedMapId: null,
    }),
  );
}

export async function storeMountainArea(phone: Phone) {
  await startMountainDownload(phone);
  await phone.page.getByText(phone.t('map.download.finished', { name: 'Nordkette' })).waitFor();
}

/** Real archives end before the horizon does, and Chromium logs each HTTP 404. */
export function discardMissingTileErrors(browserErrors: string[]) {
  browserErrors.splice(0, Infinity, ...browserErrors.filter((text) => !text.includes('404')));
}

export async function searchMap({ page, t }: Phone, text: string) {
  await page.getByRole('button', { name: t('map.search.prompt') }).click();
  await page.getByRole('searchbox').fill(text);
}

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
  await page.getByRole('button', { name: t('settings.title') }).click();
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

/** A low map reports the cause with a button instead of a banner. */
export async function waitForMissingTiles({ page, t }: Phone, cause: 'offline' | 'uncovered') {
  const name = t(`map.noTiles.${cause}`);
  await page.getByText(name).or(page.getByRole('button', { name })).first().waitFor();
}
