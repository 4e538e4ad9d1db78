import { utf8ToBytes } from '@noble/hashes/utils.js';
import { strFromU8 } from 'fflate';

import type { Ephemeris } from '../../../core/gnss/ephemeris/Ephemeris';
import type { PositioningEngine } from '../../../core/gnss/PositioningEngine';
import { createOperationQueue } from '../../../core/state/createOperationQueue';
import type { FileStorage } from '../../../services/storage/FileStorage';

const CACHE_PATH = 'gnss/ephemerides.json';

/** Keeps ephemerides between sessions. Its operations run in call order. */
export class EphemerisCache {
  private readonly enqueueOperation = createOperationQueue();

  constructor(private readonly fileStorage: FileStorage) {}

  /** The engine itself ignores expired records. */
  loadEphemerides(engine: PositioningEngine): void {
    this.enqueueCacheAccess(async () => {
      const ephemerides = await this.readCacheFile();
      ephemerides.forEach((ephemeris) => engine.addEphemeris(ephemeris));
    });
  }

  /** Includes expired records. Resolves to none after a cache miss. */
  readEphemerides(): Promise<Ephemeris[]> {
    return this.enqueueOperation(() => this.readCacheFile()).catch(() => []);
  }

  /** `listEphemerides` is called after the earlier operations, so its result includes a pending load. */
  saveEphemerides(listEphemerides: () => readonly Ephemeris[]): void {
    this.enqueueCacheAccess(() =>
      this.fileStorage.writeBytes(CACHE_PATH, utf8ToBytes(JSON.stringify(listEphemerides()))),
    );
  }

  deleteCache(): Promise<void> {
    return this.enqueueOperation(() => this.fileStorage.deletePath(CACHE_PATH));
  }

  private async readCacheFile(): Promise<Ephemeris[]> {
    return JSON.parse(strFromU8(await this.fileStorage.readBytes(CACHE_PATH)));
  }

  private enqueueCacheAccess(operation: () => Promise<void>): void {
    // A missing, truncated or unwritable file is a cache miss: the satellites repeat their data.
    this.enqueueOperation(operation).catch(() => undefined);
  }
}
