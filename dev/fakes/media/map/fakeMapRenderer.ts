import type { MapRenderer, MapViewProps } from '../../../../src/services/media/MapRenderer';
import type { Simulator } from '../../../simulator/Simulator';
import { createBrowserView } from '../createBrowserView';
import { clearTileCache } from './tileCache';

export function createFakeMapRenderer(simulator: Simulator): MapRenderer {
  const { isMapOnline, onlineMapSource } = simulator.getState();
  return {
    MapView: createBrowserView<MapViewProps>(
      simulator,
      async () => (await import('./BrowserMapView')).BrowserMapView,
    ),
    onlineSource: isMapOnline ? onlineMapSource : null,
    clearTileCache: () => clearTileCache(simulator),
  };
}
