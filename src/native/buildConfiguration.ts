import type { OnlineMapSource } from '../core/map/style/createMapStyle';

interface BuildConfiguration {
  /** HTTPS base URL of the geocoder in `server/`. With null, the app offers no online search. */
  readonly geocoderUrl: string | null;
  /** With null, the map makes no request. */
  readonly onlineMap: OnlineMapSource | null;
}

/** The servers that a phone build contacts. The values ship in the bundle, so none is a secret. */
export const BUILD_CONFIGURATION: BuildConfiguration = {
  geocoderUrl: null,
  onlineMap: {
    // The TileJSON names a version that changes weekly, which would empty MapLibre's cache.
    tileUrl: 'https://tiles.openfreemap.org/planet/latest/{z}/{x}/{y}.pbf',
    terrainTileUrl: 'https://tiles.mapterhorn.com/{z}/{x}/{y}.webp',
    styleUrls: {},
    attribution: '© OpenMapTiles © OpenStreetMap',
  },
};
