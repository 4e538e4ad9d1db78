import { STREET_ZOOM } from '../../../../core/map/tiles/downloadArea';
import { limitBoundsToWorld } from '../../../../core/map/tiles/encodePmtiles';
import { createOperationQueue } from '../../../../core/state/createOperationQueue';
import { createObservable, subscribeWhile } from '../../../../core/state/Observable';
import type { Runtime } from '../../../../runtime/Runtime';
import { throwIfAborted } from '../../../../runtime/Task';
import { TileError, type TileFailure } from '../../../../services/network/TileDownloader';
import type { DownloadSize, MapDownload } from '../../../../store/offlineMaps';
import { JOURNAL_SUFFIX } from '../archiveFiles';
import { deleteMapFiles, listMapFiles } from '../offlineMapFiles';
import { AreaError } from './requestTiles';
import { type DownloadProgress, writeMapFiles } from './writeMapFiles';

const NO_PROGRESS: DownloadProgress = {
  stage: 'streets',
  fraction: 0,
  streetTileCount: 0,
  terrainTileCount: 0,
  streetByteCount: 0,
  terrainByteCount: 0,
};
/** A failed write with less free space than this is reported as a full disk. */
export const RESERVED_BYTE_COUNT = 10e6;

export type DownloadFailure = TileFailure | AreaError['code'] | 'disk_full' | 'failed';

type Dependencies = Pick<Runtime, 'feedback' | 'localization' | 'network' | 'services' | 'store'>;

export function sumByteCounts({ streetByteCount, terrainByteCount }: DownloadSize): number {
  return streetByteCount + terrainByteCount;
}

/**
 * Runs `store.mapDownload`. There is one download at a time and no queue, because OpenFreeMap's
 * terms require the user to start each. The map is listed only once all of its files are complete.
 */
export class MapDownloader {
  readonly progress = createObservable(NO_PROGRESS);
  /** Why the download is paused. Null while it runs, and without a download. */
  readonly failure = createObservable<DownloadFailure | null>(null);
  private readonly enqueueOperation = createOperationQueue();
  /** Null unless an attempt is running. */
  private controller: AbortController | null = null;

  constructor(private readonly runtime: Dependencies) {
    const { network, store } = runtime;
    // This also covers a download that the store loads at launch.
    subscribeWhile(
      store.mapDownload,
      (download) => download !== null,
      () => {
        this.resumeDownload();
        return network.subscribe((state) => {
          if (state?.isOnline && this.failure.getValue() === 'unreachable') {
            this.resumeDownload();
          }
        });
      },
    );
  }

  /** Has no effect while another download is unfinished. */
  startDownload(request: Omit<MapDownload, 'mapId'>): void {
    const { store } = this.runtime;
    if (store.mapDownload.getValue() === null) {
      this.progress.setValue(NO_PROGRESS);
      store.mapDownload.setValue({ ...request, mapId: store.createId() });
    }
  }

  resumeDownload(): void {
    const download = this.runtime.store.mapDownload.getValue();
    if (download !== null && this.controller === null) {
      this.controller = new AbortController();
      const { signal } = this.controller;
      this.failure.setValue(null);
      void this.enqueueOperation(() => this.runAttempt(download, signal));
    }
  }

  /** Stops the download and deletes its files. */
  async cancelDownload(): Promise<void> {
    const { services, store } = this.runtime;
    const download = store.mapDownload.getValue();
    this.controller?.abort();
    this.controller = null;
    this.failure.setValue(null);
    if (download !== null) {
      store.mapDownload.setValue(null);
      await this.enqueueOperation(() => deleteMapFiles(services.fileStorage, download.mapId));
    }
  }

  private async runAttempt(download: MapDownload, signal: AbortSignal): Promise<void> {
    try {
      await this.downloadMap(download, signal);
    } catch (error) {
      const code = await this.classifyError(error);
      if (!signal.aborted) {
        this.controller = null;
        this.failure.setValue(code);
      }
      return;
    }
    await this.deleteObsoleteFiles(download).catch(console.error);
  }

  private async downloadMap(download: MapDownload, signal: AbortSignal): Promise<void> {
    const { feedback, localization, services, store } = this.runtime;
    const { mapId, area, replacedMapId } = download;
    const source = services.mapRenderer.onlineSource;
    if (source === null) {
      throw new Error('onlineSource is null: this build has no tile server');
    }
    const onProgress = (progress: DownloadProgress): void => {
      if (!signal.aborted) {
        this.progress.setValue(progress);
      }
    };
    const { hasTerrain } = await writeMapFiles(download, { services, source, signal, onProgress });
    const byteCount = await this.measureMapFiles(mapId);
    throwIfAborted(signal);

    this.controller = null;
    const replacedMap =
      replacedMapId === null ? undefined : store.offlineMaps.getEntity(replacedMapId);
    const { name } = replacedMap ?? download;
    store.runTransaction(() => {
      store.offlineMaps.putEntity({
        ...limitBoundsToWorld(area.bounds),
        id: mapId,
        name,
        area,
        hasTerrain,
        byteCount,
        schema: 'openmaptiles',
        maximumZoom: STREET_ZOOM,
        attribution: source.attribution,
        createdAt: store.createTimestamp(),
      });
      if (replacedMap) {
        store.offlineMaps.deleteEntity(replacedMap.id);
      }
      store.mapDownload.setValue(null);
    });
    feedback.confirmSave({ message: localization.getValue().t('map.download.finished', { name }) });
  }

  private async measureMapFiles(mapId: string): Promise<number> {
    const { fileStorage } = this.runtime.services;
    let byteCount = 0;
    for (const path of await listMapFiles(fileStorage, mapId)) {
      byteCount += path.endsWith(JOURNAL_SUFFIX)
        ? 0
        : ((await fileStorage.getByteCount(path)) ?? 0);
    }
    return byteCount;
  }

  /** Waits for the store, because until its write a restart needs the journals and the replaced map. */
  private async deleteObsoleteFiles({ mapId, replacedMapId }: MapDownload): Promise<void> {
    const {
      services: { fileStorage },
      store,
    } = this.runtime;
    if (!(await store.flushChanges())) {
      // `deleteUnreferencedMapFiles` deletes them at a later launch.
      return;
    }
    const paths = await listMapFiles(fileStorage, mapId);
    for (const journalPath of paths.filter((path) => path.endsWith(JOURNAL_SUFFIX))) {
      await fileStorage.deletePath(journalPath);
    }
    if (replacedMapId !== null) {
      await deleteMapFiles(fileStorage, replacedMapId);
    }
  }

  private async classifyError(error: unknown): Promise<DownloadFailure> {
    if (error instanceof TileError || error instanceof AreaError) {
      return error.code;
    }
    // The platforms word the error of a full disk differently, so the free space decides.
    const freeByteCount = await this.runtime.services.fileStorage
      .getFreeByteCount()
      .catch(() => Infinity);
    return freeByteCount < RESERVED_BYTE_COUNT ? 'disk_full' : 'failed';
  }
}
