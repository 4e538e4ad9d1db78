import { createObservable, type MutableObservable } from '../../../core/state/Observable';
import type {
  DestinationAppearance,
  LocatedDestination,
  Place,
} from '../../../runtime/destinations/Destination';
import type { Runtime } from '../../../runtime/Runtime';
import { OFFLINE_MAP_DIRECTORY } from '../../../store/offlineMaps';
import { MapDownloader } from './download/MapDownloader';
import { PlaceCatalog } from './PlaceCatalog';
import { TerrainModel } from './TerrainModel';

export const UNSAVED_DESTINATION_ID = 'map-place';

type UnsavedDestination = Place & DestinationAppearance;

export interface MapModel {
  readonly downloader: MapDownloader;
  readonly terrain: TerrainModel;
  readonly places: PlaceCatalog;
  /** A place that the user navigates to without saving it, as `UNSAVED_DESTINATION_ID`. */
  readonly unsavedDestination: MutableObservable<UnsavedDestination | null>;
}

export function createMapModel(runtime: Runtime): MapModel {
  const unsavedDestination = createObservable<UnsavedDestination | null>(null);
  runtime.destinations.registerSource(unsavedDestination, (place): LocatedDestination[] =>
    place === null
      ? []
      : [
          {
            ...place,
            id: UNSAVED_DESTINATION_ID,
            kind: 'landmark',
            showOnCompass: false,
            showOnWatch: false,
          },
        ],
  );
  const downloader = new MapDownloader(runtime);
  const { dataDeletion, services } = runtime;
  dataDeletion.registerHandler(() => unsavedDestination.setValue(null));
  dataDeletion.registerHandler(() => downloader.cancelDownload());
  dataDeletion.registerHandler(() => services.mapRenderer.clearTileCache());
  dataDeletion.registerDirectory(OFFLINE_MAP_DIRECTORY);
  return {
    downloader,
    terrain: new TerrainModel(runtime),
    places: new PlaceCatalog(runtime),
    unsavedDestination,
  };
}
