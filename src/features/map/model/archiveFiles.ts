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
/** Tiles are written in batches of up to this size, which is the most that a terminated app loses. */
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
  /** Starts with the bytes of `pendingEntries`. Every batch reuses it. */
  private batchBuffer = new Uint8Array(0);
  private readonly pendingEntries: TileEntry[] = [];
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
  addTile({ zoom, x, y }: TileAddress, bytes: Uint8Array): Promise<void> {
    return this.enqueueOperation(async () => {
      if (this.pendingByteCount + bytes.length > this.batchBuffer.length) {
        await this.writePendingTiles();
      }
      if (bytes.length > this.batchBuffer.length) {
        this.batchBuffer = new Uint8Array(Math.max(BATCH_BYTE_COUNT, bytes.length));
      }
      const tileId = zxyToTileId(zoom, x, y);
      this.tileIds.add(tileId);
      this.pendingEntries.push({ tileId, offset: this.getTileByteCount(), length: bytes.length });
      this.batchBuffer.set(bytes, this.pendingByteCount);
      this.pendingByteCount += bytes.length;
    });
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
    const { fileStorage, path, entries, pendingEntries } = this;
    if (pendingEntries.length === 0) {
      return;
    }
    const records = Float64Array.from(
      pendingEntries.flatMap(({ tileId, offset, length }) => [tileId, offset, length]),
    );
    await fileStorage.writeBytesAt(
      path,
      TILE_DATA_OFFSET + this.writtenByteCount,
      this.batchBuffer.subarray(0, this.pendingByteCount),
    );
    await fileStorage.writeBytesAt(
      path + JOURNAL_SUFFIX,
      entries.length * RECORD_BYTE_COUNT,
      new Uint8Array(records.buffer),
    );
    entries.push(...pendingEntries.splice(0));
    this.writtenByteCount += this.pendingByteCount;
    this.pendingByteCount = 0;
  }
}
