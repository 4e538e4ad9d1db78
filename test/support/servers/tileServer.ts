import { fromGeojsonVt } from '@maplibre/vt-pbf';
import CanvasKitInit from 'canvaskit-wasm/bin/full/canvaskit';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { projectToTile } from '../../../src/core/map/tiles/tileGrid';
import { openArchiveDirectory, serveTile } from '../../../tools/map/archiveTiles';

export const TEST_HUT = { name: 'Höttinger Alm', lat: 47.302, lon: 11.381 };
export const TEST_PEAK = { name: 'Gleirschspitze', lat: 47.3, lon: 11.39, ele: 2317 };
/** 22 km north of the others. */
export const DISTANT_PEAK = { name: 'Soiernspitze', lat: 47.5, lon: 11.36, ele: 2257 };
const TERRAIN_SIZE_PX = 512;
const TILE_EXTENT = 4096;
const BLOCK_SIZE = 256;

function createLine(points: number[][], tags: object) {
  return { type: 2, geometry: [points], tags };
}

function createSquare(left: number, top: number, size: number, tags: object) {
  const ring = [
    [left, top],
    [left + size, top],
    [left + size, top + size],
    [left, top + size],
    [left, top],
  ];
  return { type: 3, geometry: [ring], tags };
}

/** A vector tile in the OpenMapTiles schema: a street grid with a park and a lake. */
export function createStreetTile(otherLayers = {}) {
  const streets = Array.from({ length: TILE_EXTENT / BLOCK_SIZE }, (_, index) => {
    const offset = (index + 0.5) * BLOCK_SIZE;
    const tags = { class: index % 4 === 0 ? 'primary' : 'minor', name: `Street ${index}` };
    return [
      createLine(
        [
          [offset, 0],
          [offset, TILE_EXTENT],
        ],
        tags,
      ),
      createLine(
        [
          [0, offset],
          [TILE_EXTENT, offset],
        ],
        tags,
      ),
    ];
  }).flat();
  return fromGeojsonVt(
    {
      ...otherLayers,
      transportation: { features: streets },
      transportation_name: { features: streets },
      landcover: { features: [createSquare(1152, 1152, 768, { class: 'grass' })] },
      water: { features: [createSquare(3200, 1408, 512, { class: 'lake' })] },
    },
    { version: 2, extent: TILE_EXTENT },
  );
}

function createPointLayer(tile, places, tags) {
  const features = places.flatMap(({ lat, lon, ...placeTags }) => {
    const { x, y } = projectToTile({ lat, lon }, tile.zoom);
    const point = [x - tile.x, y - tile.y].map((fraction) => Math.floor(fraction * TILE_EXTENT));
    const isInside = Math.floor(x) === tile.x && Math.floor(y) === tile.y;
    return isInside ? [{ type: 1, geometry: [point], tags: { ...tags, ...placeTags } }] : [];
  });
  return { features };
}

/** Every generated terrain tile is one hill, from 800 m at its corners to 1,600 m at its centre. */
export function computeTestHeightM({ x, y }) {
  return 1200 - 200 * (Math.cos(2 * Math.PI * x) + Math.cos(2 * Math.PI * y));
}

/** Lossless WebP in Terrarium encoding. */
async function createTerrainTile() {
  const canvasKit = await CanvasKitInit();
  const pixels = Buffer.alloc(4 * TERRAIN_SIZE_PX ** 2);
  for (let index = 0; index < TERRAIN_SIZE_PX ** 2; index++) {
    const x = ((index % TERRAIN_SIZE_PX) + 0.5) / TERRAIN_SIZE_PX;
    const y = (Math.floor(index / TERRAIN_SIZE_PX) + 0.5) / TERRAIN_SIZE_PX;
    pixels.writeUInt32BE(
      Math.round((computeTestHeightM({ x, y }) + 32_768) * 256) * 256 + 255,
      4 * index,
    );
  }
  const format = {
    width: TERRAIN_SIZE_PX,
    height: TERRAIN_SIZE_PX,
    colorType: canvasKit.ColorType.RGBA_8888,
    alphaType: canvasKit.AlphaType.Unpremul,
    colorSpace: canvasKit.ColorSpace.SRGB,
  };
  return canvasKit
    .MakeImage(format, pixels, 4 * TERRAIN_SIZE_PX)
    .encodeToBytes(canvasKit.ImageFormat.WEBP, 100);
}

let terrainTile;
const GENERATED_TILES = {
  streets: async (tile) =>
    createStreetTile({
      poi: createPointLayer(tile, [TEST_HUT], { class: 'lodging', subclass: 'alpine_hut' }),
      mountain_peak: createPointLayer(tile, [TEST_PEAK, DISTANT_PEAK], { class: 'peak' }),
    }),
  terrain: () => (terrainTile ??= createTerrainTile()),
};

/**
 * A loopback server of generated tiles, or of the archives in `archiveDirectory`. It never answers
 * a path below `/unresponsive`.
 */
export async function startTileServer(archiveDirectory?: string) {
  const readers = archiveDirectory ? await openArchiveDirectory(archiveDirectory) : GENERATED_TILES;
  const requestedPaths: string[] = [];
  const statistics = { openRequestCount: 0, maximumOpenRequestCount: 0, userAgent: '' };
  /** `interceptRequest` can delay a request, or answer it in place of the tile. */
  const behavior: { interceptRequest?: (path: string, response) => unknown } = {};
  const server = createServer(async ({ url = '', headers }, response) => {
    requestedPaths.push(url);
    statistics.userAgent = headers['user-agent'] ?? '';
    statistics.openRequestCount += 1;
    statistics.maximumOpenRequestCount = Math.max(
      statistics.maximumOpenRequestCount,
      statistics.openRequestCount,
    );
    response.setHeader('Access-Control-Allow-Origin', '*');
    await behavior.interceptRequest?.(url, response);
    statistics.openRequestCount -= 1;
    if (!response.writableEnded && !url.startsWith('/unresponsive')) {
      await serveTile(readers, url, response);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    origin,
    requestedPaths,
    statistics,
    behavior,
    /** The simulator state that puts the map online against this server. */
    createState: ({ tilePath = '/streets', stylePath = '' } = {}) => ({
      isMapOnline: true,
      onlineMapSource: {
        tileUrl: `${origin}${tilePath}/{z}/{x}/{y}`,
        terrainTileUrl: `${origin}/terrain/{z}/{x}/{y}`,
        styleUrls: stylePath === '' ? {} : { dark: origin + stylePath },
        attribution: '© Test tiles',
      },
    }),
    stopServer() {
      server.closeAllConnections();
      server.close();
    },
  };
}
