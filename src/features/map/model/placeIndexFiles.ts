// A place index file has one `PlaceIndex` on each line, as JSON. Tiles are appended as they arrive,
// so a download never holds the whole index in memory.

import { strToU8 } from 'fflate';

import { PlaceExtractor } from '../../../core/map/places/PlaceExtractor';
import {
  concatenatePlaceIndexes,
  createPlaceIndex,
  type PlaceIndex,
} from '../../../core/map/places/PlaceIndex';
import { formatTileKey, type TileAddress } from '../../../core/map/tiles/tileGrid';
import { decodeUtf8 } from '../../../core/text/unicode';
import type { FileStorage } from '../../../services/storage/FileStorage';

export class PlaceIndexWriter {
  private readonly extractor = new PlaceExtractor();
  private readonly tileKeys = new Set<string>();

  private constructor(
    private readonly fileStorage: FileStorage,
    private readonly path: string,
  ) {}

  /** Replaces the file at `path`. */
  static async openWriter(fileStorage: FileStorage, path: string): Promise<PlaceIndexWriter> {
    await fileStorage.writeBytes(path, new Uint8Array(0));
    return new PlaceIndexWriter(fileStorage, path);
  }

  hasTile(tile: TileAddress): boolean {
    return this.tileKeys.has(formatTileKey(tile));
  }

  /** Of duplicate places it keeps the first, so add detailed tiles first. */
  async addTile(tile: TileAddress, bytes: Uint8Array): Promise<void> {
    const places = this.extractor.extractNewPlaces(tile, bytes);
    this.tileKeys.add(formatTileKey(tile));
    if (places.length > 0) {
      const line = `${JSON.stringify(createPlaceIndex(places))}\n`;
      await this.fileStorage.appendBytes(this.path, strToU8(line));
    }
  }
}

export async function readPlaceIndex(fileStorage: FileStorage, path: string): Promise<PlaceIndex> {
  const lines = decodeUtf8(await fileStorage.readBytes(path)).split('\n');
  return concatenatePlaceIndexes(
    lines.filter((line) => line !== '').map((line): PlaceIndex => JSON.parse(line)),
  );
}
