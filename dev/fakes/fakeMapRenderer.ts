import type { MapRenderer, MapViewProps } from '../../src/services/MapRenderer';
import type { Simulator } from '../simulator/Simulator';
import { createBrowserView } from './createBrowserView';
import { clearTileCache } from './map/tileCache';

export function createFakeMapRenderer(simulator: Simulator): MapRenderer {
  const { isMapOnline, onlineMapSource } = simulator.getState();
  return {
    MapView: createBrowserView<MapViewProps>(
      simulator,
      async () => (await import('./map/BrowserMapView')).BrowserMapView,
    ),
    onlineSource: isMapOnline ? onlineMapSource : null,
    clearTileCache: () => clearTileCache(simulator),
  };
}
