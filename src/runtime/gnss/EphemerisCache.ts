import { strFromU8, strToU8 } from 'fflate';

import type { Ephemeris } from '../../core/gnss/ephemeris/Ephemeris';
import type { GpsTime } from '../../core/gnss/model/GpsTime';
import type { PositioningEngine } from '../../core/gnss/PositioningEngine';
import type { FileStorage } from '../../services/FileStorage';

const CACHE_PATH = 'gnss/ephemerides.json';

/** Keeps ephemerides between sessions. Its operations run in call order. */
export class EphemerisCache {
  private lastOperation: Promise<void> = Promise.resolve();

  constructor(private readonly fileStorage: FileStorage) {}

  /** The engine itself ignores expired records. */
  loadEphemerides(engine: PositioningEngine): void {
    this.enqueueOperation(async () => {
      const bytes = await this.fileStorage.readBytes(CACHE_PATH);
      const ephemerides: Ephemeris[] = JSON.parse(strFromU8(bytes));
      ephemerides.forEach((ephemeris) => engine.addEphemeris(ephemeris));
    });
  }

  saveEphemerides(engine: PositioningEngine, time: GpsTime): void {
    this.enqueueOperation(() =>
      this.fileStorage.writeBytes(
        CACHE_PATH,
        strToU8(JSON.stringify(engine.listEphemerides(time))),
      ),
    );
  }

  async deleteCache(): Promise<void> {
    await this.lastOperation;
    await this.fileStorage.deletePath(CACHE_PATH);
  }

  private enqueueOperation(operation: () => Promise<void>): void {
    // A missing, truncated or unwritable file is a cache miss: the satellites repeat their data.
    this.lastOperation = this.lastOperation.then(operation).catch(() => undefined);
  }
}
