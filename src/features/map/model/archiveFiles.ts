import { PMTiles, zxyToTileId } from 'pmtiles';

import {
  type ArchiveDescription,
  encodePmtilesIndex,
  TILE_DATA_OFFSET,
  type TileEntry,
} from '../../../core/map/tiles/encodePmtiles';
import type { TileAddress } from '../../../core/map/tiles/tileGrid';
import { createOperationQueue } from '../../../core/state/createOperationQueue';
import type { FileStorage } from '../../../services/storage/FileStorage';

export const JOURNAL_SUFFIX = '.journal';
/** A journal record is three 64-bit floats: `tileId`, `offset` and `length`. */
const RECORD_FIELD_COUNT = 3;
const RECORD_BYTE_COUNT = RECORD_FIELD_COUNT * Float64Array.BYTES_PER_ELEMENT;
/** Tiles are written in batches of this size, which is the most that a terminated app loses. */
const BATCH_BYTE_COUNT = 1e6;

/** Resolves to null when the archive lacks the tile. */
export type TileReader = (tile: TileAddress) => Promise<Uint8Array | null>;

/** Copies `bytes` only when they are part of a larger buffer. */
function extractBuffer(bytes: Uint8Array): ArrayBuffer {
  const { buffer } = bytes;
  const isWholeBuffer = buffer instanceof ArrayBuffer && buffer.byteLength === bytes.length;
  return isWholeBuffer ? buffer : new Uint8Array(bytes).buffer;
}

export function openArchive(fileStorage: Pick<FileStorage, 'readBytes'>, path: string): TileReader {
  const archive = new PMTiles({
    getKey: () => path,
    getBytes: async (offset, length) => ({
      data: extractBuffer(await fileStorage.readBytes(path, { offset, length })),
    }),
  });
  return async ({ zoom, x, y }) => {
    const response = await archive.getZxy(zoom, x, y);
    return response === undefined ? null : new Uint8Array(response.data);
  };
}

/** Ignores an incomplete last record. */
function decodeJournal(bytes: Uint8Array): TileEntry[] {
  const recordCount = Math.floor(bytes.length / RECORD_BYTE_COUNT);
  const fields = new Float64Array(extractBuffer(bytes), 0, recordCount * RECORD_FIELD_COUNT);
  return Array.from({ length: recordCount }, (_, index) => {
    const start = index * RECORD_FIELD_COUNT;
    return { tileId: fields[start], offset: fields[start + 1], length: fields[start + 2] };
  });
}

/**
 * Writes a PMTiles archive in any tile order, across app restarts. A journal beside the archive
 * lists the tiles that are on disk. Both files are written at the offsets that the journal
 * implies, so the next write replaces the remains of an interrupted one.
 */
export class ArchiveWriter {
  private readonly enqueueOperation = createOperationQueue();
  private readonly tileIds: Set<number>;
  private readonly pendingTiles: { tileId: number; bytes: Uint8Array }[] = [];
  private writtenByteCount: number;
  private pendingByteCount = 0;

  private constructor(
    private readonly fileStorage: FileStorage,
    private readonly path: string,
    private readonly entries: TileEntry[],
  ) {
    this.tileIds = new Set(entries.map(({ tileId }) => tileId));
    this.writtenByteCount = entries.reduce((sum, { length }) => sum + length, 0);
  }

  /** Continues the archive at `path` if it has a journal, and otherwise starts it. */
  static async openWriter(fileStorage: FileStorage, path: string): Promise<ArchiveWriter> {
    const journalPath = path + JOURNAL_SUFFIX;
    if ((await fileStorage.getByteCount(journalPath)) !== null) {
      return new ArchiveWriter(
        fileStorage,
        path,
        decodeJournal(await fileStorage.readBytes(journalPath)),
      );
    }
    await fileStorage.writeBytes(path, new Uint8Array(TILE_DATA_OFFSET));
    await fileStorage.writeBytes(journalPath, new Uint8Array(0));
    return new ArchiveWriter(fileStorage, path, []);
  }

  hasTile({ zoom, x, y }: TileAddress): boolean {
    return this.tileIds.has(zxyToTileId(zoom, x, y));
  }

  getTileCount(): number {
    return this.tileIds.size;
  }

  getTileByteCount(): number {
    return this.writtenByteCount + this.pendingByteCount;
  }

  /** Empty `bytes` record that the tile does not exist. */
  async addTile({ zoom, x, y }: TileAddress, bytes: Uint8Array): Promise<void> {
    const tileId = zxyToTileId(zoom, x, y);
    this.tileIds.add(tileId);
    this.pendingTiles.push({ tileId, bytes });
    this.pendingByteCount += bytes.length;
    if (this.pendingByteCount >= BATCH_BYTE_COUNT) {
      await this.flushTiles();
    }
  }

  flushTiles(): Promise<void> {
    return this.enqueueOperation(() => this.writePendingTiles());
  }

  /** Makes the archive readable. The journal stays, so that a restart can repeat this call. */
  async finishArchive(description: ArchiveDescription): Promise<void> {
    await this.flushTiles();
    const { prefix, suffix } = encodePmtilesIndex(this.entries, description);
    await this.fileStorage.writeBytesAt(
      this.path,
      TILE_DATA_OFFSET + this.writtenByteCount,
      suffix,
    );
    await this.fileStorage.writeBytesAt(this.path, 0, prefix);
  }

  private async writePendingTiles(): Promise<void> {
    const { fileStorage, path, entries, pendingTiles, writtenByteCount } = this;
    if (pendingTiles.length === 0) {
      return;
    }
    const batch = new Uint8Array(this.pendingByteCount);
    const newEntries: TileEntry[] = [];
    let batchOffset = 0;
    for (const { tileId, bytes } of pendingTiles) {
      batch.set(bytes, batchOffset);
      newEntries.push({ tileId, offset: writtenByteCount + batchOffset, length: bytes.length });
      batchOffset += bytes.length;
    }
    const records = Float64Array.from(
      newEntries.flatMap(({ tileId, offset, length }) => [tileId, offset, length]),
    );
    await fileStorage.writeBytesAt(path, TILE_DATA_OFFSET + writtenByteCount, batch);
    await fileStorage.writeBytesAt(
      path + JOURNAL_SUFFIX,
      entries.length * RECORD_BYTE_COUNT,
      new Uint8Array(records.buffer),
    );
    // Tiles that were added during the writes stay pending.
    pendingTiles.splice(0, newEntries.length);
    entries.push(...newEntries);
    this.pendingByteCount -= batch.length;
    this.writtenByteCount += batch.length;
  }
}
