import { fromGeojsonVt } from '@maplibre/vt-pbf';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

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
export function createStreetTile() {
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
      transportation: { features: streets },
      transportation_name: { features: streets },
      landcover: { features: [createSquare(1152, 1152, 768, { class: 'grass' })] },
      water: { features: [createSquare(3200, 1408, 512, { class: 'lake' })] },
    },
    { version: 2, extent: TILE_EXTENT },
  );
}

/** A loopback tile server. It never answers `/unresponsive.json`. */
export async function startTileServer() {
  const requestedPaths: string[] = [];
  const server = createServer(({ url = '' }, response) => {
    requestedPaths.push(url);
    response.setHeader('Access-Control-Allow-Origin', '*');
    if (url === '/tiles.json') {
      response.end(JSON.stringify({ tiles: [`${origin}/{z}/{x}/{y}.pbf`], maxzoom: 14 }));
    } else if (url.endsWith('.pbf')) {
      response.end(createStreetTile());
    } else if (url !== '/unresponsive.json') {
      response.writeHead(404).end();
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    requestedPaths,
    /** The simulator state that puts the map online against this server. */
    createState: ({ tileJsonPath = '/tiles.json', stylePath = '' } = {}) => ({
      isMapOnline: true,
      onlineMapSource: {
        tileJsonUrl: origin + tileJsonPath,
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
