import type { Runtime } from '../../../runtime/Runtime';
import { MapDownloader } from './download/MapDownloader';
import { deleteOfflineMap, deleteUnreferencedMapFiles } from './offlineMapFiles';
import { PlaceCatalog } from './PlaceCatalog';
import { TerrainModel } from './TerrainModel';
import { registerUnsavedDestination } from './unsavedDestination';

export interface MapModel {
  readonly downloader: MapDownloader;
  readonly terrain: TerrainModel;
  readonly places: PlaceCatalog;
  /** Also cancels an unfinished update of the map, which would otherwise add it again. */
  readonly deleteMap: (mapId: string) => Promise<void>;
}

export function createMapModel(runtime: Runtime): MapModel {
  const { dataDeletion, services, store } = runtime;
  const downloader = new MapDownloader(runtime);
  registerUnsavedDestination(runtime);
  dataDeletion.registerHandler(() => downloader.cancelDownload());
  dataDeletion.registerHandler(() => services.mapRenderer.clearTileCache());
  // A store that failed to load looks empty, so nothing is deleted before `ready`.
  store.status.subscribe(({ state }) => {
    if (state === 'ready') {
      deleteUnreferencedMapFiles(runtime).catch(console.error);
    }
  });
  return {
    downloader,
    terrain: new TerrainModel(runtime),
    places: new PlaceCatalog(runtime),
    async deleteMap(mapId) {
      if (store.mapDownload.getValue()?.replacedMapId === mapId) {
        await downloader.cancelDownload();
      }
      await deleteOfflineMap(runtime, mapId);
    },
  };
}
