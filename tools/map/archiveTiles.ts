import { readdirSync } from 'node:fs';
import type { ServerResponse } from 'node:http';

import { inspectPmtiles } from '../../src/core/map/inspectPmtiles';
import type { TileAddress } from '../../src/core/map/tiles/tileGrid';
import { openArchive, type TileReader } from '../../src/features/map/model/archiveFiles';
import { createNodeFileStorage } from '../benchmark/backup/createNodeFileStorage';

const TILE_PATH_PATTERN = /\/(streets|terrain)\/(\d+)\/(\d+)\/(\d+)$/;

export type TileReaders = Record<'streets' | 'terrain', TileReader>;

/**
 * Reads the `.pmtiles` files in `directory`: OpenMapTiles archives as streets, and image archives
 * as terrain. Of several archives that have a tile, the first by name supplies it.
 */
export async function openArchiveDirectory(directory: string): Promise<TileReaders> {
  const fileStorage = createNodeFileStorage(directory);
  const archives: { schema: string; readTile: TileReader }[] = [];
  for (const name of readdirSync(directory).filter((fileName) => fileName.endsWith('.pmtiles'))) {
    const inspection = await inspectPmtiles(
      (offset, length) => fileStorage.readBytes(name, { offset, length }),
      (await fileStorage.getByteCount(name)) ?? 0,
    );
    if ('error' in inspection) {
      throw new Error(`${name} in ${directory} is not a usable archive: ${inspection.error}`);
    }
    archives.push({ schema: inspection.summary.schema, readTile: openArchive(fileStorage, name) });
  }

  async function readFirstTile(schema: string, tile: TileAddress): Promise<Uint8Array | null> {
    const tiles = await Promise.all(
      archives.filter((archive) => archive.schema === schema).map(({ readTile }) => readTile(tile)),
    );
    return tiles.find((bytes) => bytes !== null) ?? null;
  }

  return {
    streets: (tile) => readFirstTile('openmaptiles', tile),
    terrain: (tile) => readFirstTile('raster', tile),
  };
}

/**
 * Answers `/streets/Z/X/Y` and `/terrain/Z/X/Y` as the default providers do: an absent street tile
 * is empty, and an absent terrain tile is HTTP 404.
 */
export async function serveTile(
  readers: TileReaders,
  path: string,
  response: ServerResponse,
): Promise<void> {
  const [, content, zoom, x, y] = TILE_PATH_PATTERN.exec(path) ?? [];
  if (content !== 'streets' && content !== 'terrain') {
    response.writeHead(404).end();
    return;
  }
  const bytes = await readers[content]({ zoom: Number(zoom), x: Number(x), y: Number(y) });
  response.writeHead(bytes === null && content === 'terrain' ? 404 : 200).end(bytes);
}
