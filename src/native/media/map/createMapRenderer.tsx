import { OfflineManager } from '@maplibre/maplibre-react-native';

import type { OnlineMapSource } from '../../../core/map/OnlineMapSource';
import type { MapRenderer } from '../../../services/media/MapRenderer';
import { NativeMapView } from './NativeMapView';

export function createMapRenderer(onlineSource: OnlineMapSource | null): MapRenderer {
  return {
    // With Metro's inline requires, this wrapper defers loading the library until a map is shown.
    MapView: (props) => <NativeMapView {...props} />,
    onlineSource,
    // Unlike `clearAmbientCache`, this deletes the database file.
    clearTileCache: () => OfflineManager.resetDatabase(),
  };
}
