import type { OnlineMapSource } from '../core/map/style/createMapStyle';

interface BuildConfiguration {
  /** A gzipped RINEX 3 navigation file that grows during the UTC `{day}` (001 to 366) of `{year}`. */
  readonly ephemerisUrl: string;
  /** HTTPS base URL of the geocoder in `server/`. With null, the app offers no online search. */
  readonly geocoderUrl: string | null;
  /** With null, the map makes no request. */
  readonly onlineMap: OnlineMapSource | null;
}

/** The servers that a phone build contacts. The values ship in the bundle, so none is a secret. */
export const BUILD_CONFIGURATION: BuildConfiguration = {
  ephemerisUrl:
    'https://igs.bkg.bund.de/root_ftp/IGS/BRDC/{year}/{day}/BRDC00WRD_S_{year}{day}0000_01D_MN.rnx.gz',
  geocoderUrl: null,
  onlineMap: {
    // The TileJSON names a version that changes weekly, which would empty MapLibre's cache.
    tileUrl: 'https://tiles.openfreemap.org/planet/latest/{z}/{x}/{y}.pbf',
    terrainTileUrl: 'https://tiles.mapterhorn.com/{z}/{x}/{y}.webp',
    styleUrls: {},
    attribution: '© OpenMapTiles © OpenStreetMap',
  },
};
