// Metro does not inline a default import, so the JSON loads with this module and not at app start.
import { utf8ToBytes } from '@noble/hashes/utils.js';

import bundledRecords from '../../../../assets/sky/satellites.json';
import {
  isFeatured,
  mergeSatellites,
  sortSatellites,
} from '../../../core/astronomy/satellites/elementAge';
import {
  ElementFileError,
  MAXIMUM_ELEMENT_FILE_MEGABYTES,
  MAXIMUM_SATELLITE_COUNT,
} from '../../../core/astronomy/satellites/formats/ElementFileError';
import {
  decodeElementFile,
  formatElementFile,
  parseElementFile,
} from '../../../core/astronomy/satellites/formats/parseElementFile';
import { createSatellite, type Satellite } from '../../../core/astronomy/satellites/Satellite';
import { createOperationQueue } from '../../../core/state/createOperationQueue';
import { createObservable, type Observable } from '../../../core/state/Observable';
import { BYTES_PER_MEGABYTE } from '../../../core/units/dataSize';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../../core/units/time';
import type { Runtime } from '../../../runtime/Runtime';
import { runInSlices } from '../../../runtime/Task';
import type {
  DownloadFailure,
  DownloadResult,
} from '../../../services/network/SatelliteDownloader';
import { TEMPORARY_DIRECTORY } from '../../../services/storage/FileStorage';

const ELEMENTS_PATH = 'satellites/elements.json';
const PENDING_PATH = `${TEMPORARY_DIRECTORY}/satellite-elements.json`;

/** CelesTrak renews its data every two hours, and blocks addresses that poll more often. */
const REQUEST_INTERVAL_MS = 2 * MS_PER_HOUR;
/** Shorter intervals, after a request that got no response. */
const RETRY_INTERVALS_MS: Partial<Record<DownloadResult['status'], number>> = {
  unreachable: 0,
  timeout: 10 * MS_PER_MINUTE,
};

/** `satellites` are those of the download or file. */
interface Success {
  readonly status: 'stored';
  readonly satellites: readonly Satellite[];
}

export type UpdateResult =
  | Success
  | {
      readonly status: DownloadFailure | 'too_soon' | 'invalid_response';
      readonly retryTimeMs: number;
    };

export type ImportResult =
  | Success
  | { readonly status: 'cancelled' }
  | { readonly status: 'refused'; readonly error: ElementFileError };

function listBundledSatellites(): Satellite[] {
  return sortSatellites(bundledRecords.map(createSatellite));
}

/**
 * The stored orbital elements, or the bundled ones until others are stored. A failed update or
 * import leaves them unchanged. The methods reject only when the storage fails.
 */
export class SatelliteCatalog {
  private readonly mutableSatellites = createObservable<readonly Satellite[] | null>(null, () => {
    void this.enqueueOperation(() => this.loadSatellites());
    return () => undefined;
  });
  /** Featured satellites first. Null until the first subscription has loaded it; never empty. */
  readonly satellites: Observable<readonly Satellite[] | null> = this.mutableSatellites;
  /** Serializes access to the stored file. */
  private readonly enqueueOperation = createOperationQueue();
  /** A download that could not be written. A retry stores it without another request. */
  private unsavedText: string | null = null;

  constructor(private readonly runtime: Pick<Runtime, 'dataDeletion' | 'services' | 'store'>) {
    runtime.dataDeletion.registerHandler(() => this.deleteStoredElements());
  }

  async downloadUpdate(): Promise<UpdateResult> {
    const { services, store } = this.runtime;
    const nowMs = services.clock.getUnixTimeMs();
    const remainingMs = store.nextSatelliteRequestTimeMs.getValue() - nowMs;
    // A longer remainder means that the clock has been set back.
    if (remainingMs > 0 && remainingMs <= REQUEST_INTERVAL_MS) {
      const retryTimeMs = nowMs + remainingMs;
      return this.unsavedText === null
        ? { status: 'too_soon', retryTimeMs }
        : this.storeDownload(this.unsavedText, retryTimeMs);
    }
    // Stored first, so that neither a second tap nor a restart repeats the request.
    store.nextSatelliteRequestTimeMs.setValue(nowMs + REQUEST_INTERVAL_MS);
    const download = await services.satelliteDownloader.downloadElements();
    const retryTimeMs = nowMs + (RETRY_INTERVALS_MS[download.status] ?? REQUEST_INTERVAL_MS);
    store.nextSatelliteRequestTimeMs.setValue(retryTimeMs);
    if (download.status !== 'downloaded') {
      return { status: download.status, retryTimeMs };
    }
    return this.storeDownload(download.text, retryTimeMs);
  }

  async importPickedFile(): Promise<ImportResult> {
    const { filePicker, fileStorage } = this.runtime.services;
    const pick = await filePicker.pickFile(MAXIMUM_ELEMENT_FILE_MEGABYTES * BYTES_PER_MEGABYTE);
    if (pick.status === 'cancelled') {
      return pick;
    }
    if (pick.status === 'too_large') {
      return { status: 'refused', error: new ElementFileError('too_large') };
    }
    const bytes = await fileStorage.readBytes(pick.file.path);
    await fileStorage.deletePath(pick.file.path);
    return this.addElements(() => decodeElementFile(bytes));
  }

  /** Returns to the bundled elements. */
  deleteStoredElements(): Promise<void> {
    return this.enqueueOperation(async () => {
      await this.runtime.services.fileStorage.deletePath(ELEMENTS_PATH);
      this.mutableSatellites.setValue(listBundledSatellites());
    });
  }

  private async storeDownload(text: string, retryTimeMs: number): Promise<UpdateResult> {
    this.unsavedText = text;
    const result = await this.addElements(() => text);
    this.unsavedText = null;
    return result.status === 'stored' ? result : { status: 'invalid_response', retryTimeMs };
  }

  private async addElements(readText: () => string): Promise<ImportResult> {
    try {
      const satellites = await runInSlices(parseElementFile(readText()));
      await this.enqueueOperation(() => this.storeSatellites(satellites));
      return { status: 'stored', satellites };
    } catch (error) {
      if (error instanceof ElementFileError) {
        return { status: 'refused', error };
      }
      throw error;
    }
  }

  private async storeSatellites(newSatellites: readonly Satellite[]): Promise<void> {
    const { clock, fileStorage } = this.runtime.services;
    const satellites = mergeSatellites(
      await this.loadSatellites(),
      newSatellites,
      clock.getUnixTimeMs(),
    );
    if (satellites.length > MAXIMUM_SATELLITE_COUNT) {
      throw new ElementFileError('too_many_satellites');
    }
    await fileStorage.writeBytes(PENDING_PATH, utf8ToBytes(formatElementFile(satellites)));
    await fileStorage.moveFile(PENDING_PATH, ELEMENTS_PATH);
    this.mutableSatellites.setValue(satellites);
  }

  private async loadSatellites(): Promise<readonly Satellite[]> {
    const satellites = this.satellites.getValue() ?? (await this.readStoredSatellites());
    this.mutableSatellites.setValue(satellites);
    return satellites;
  }

  private async readStoredSatellites(): Promise<Satellite[]> {
    const { clock, fileStorage } = this.runtime.services;
    try {
      const bytes = await fileStorage.readBytes(ELEMENTS_PATH);
      const satellites = await runInSlices(parseElementFile(decodeElementFile(bytes)));
      return mergeSatellites(
        listBundledSatellites().filter(isFeatured),
        satellites,
        clock.getUnixTimeMs(),
      );
    } catch {
      // The file is missing or damaged. The screens show the age of what replaces it.
      return listBundledSatellites();
    }
  }
}
