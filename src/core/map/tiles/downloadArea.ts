import type { LatLon } from '../../geodesy/LatLon';
import { samplePolyline } from '../../geodesy/samplePolyline';
import { listHorizonMargins, TERRAIN_ZOOM, type TileMargin } from '../../terrain/terrainTiles';
import { computeBounds, type MapBounds, unwrapLongitudeDeg } from '../viewport';
import {
  computeBoundsAround,
  computeRangeBounds,
  computeTileRange,
  countTiles,
  expandBounds,
  formatTileKey,
  listTiles,
  type TileAddress,
  wrapTile,
} from './tileGrid';

/** The highest zoom of OpenMapTiles. */
export const STREET_ZOOM = 14;
/** OpenFreeMap's terms of 2026-12-19 for one offline download. Bytes are counted decompressed. */
export const DOWNLOAD_LIMITS = { tileCount: 3000, byteCount: 50e6, parallelRequestCount: 4 };
/** The tiles that the size estimate requests. They count towards `DOWNLOAD_LIMITS.tileCount`. */
export const SAMPLE_TILE_COUNT = 12;

export const ROUTE_MARGIN_M = 1000;
const ROUTE_SPACING_M = 500;
/** Vector tiles that name the peaks on the horizon. */
const PEAK_MARGINS: readonly TileMargin[] = [
  { zoom: 10, marginM: 30_000 },
  { zoom: 8, marginM: 120_000 },
];

export interface DownloadArea {
  readonly bounds: MapBounds;
  /** With a route, the area is only the corridor within `ROUTE_MARGIN_M` of these points. */
  readonly route: readonly LatLon[] | null;
}

/** `points` is not empty. */
export function createRouteArea(points: readonly LatLon[]): DownloadArea {
  const route = samplePolyline(points, ROUTE_SPACING_M).map(({ lat, lon }) => ({ lat, lon }));
  return { bounds: expandBounds(computeBounds(route), ROUTE_MARGIN_M), route };
}

function listAreaTiles(
  { bounds, route }: DownloadArea,
  margins: readonly TileMargin[],
): TileAddress[] {
  const rectangles = route?.map((point) => computeBoundsAround(point, ROUTE_MARGIN_M)) ?? [bounds];
  const tilesByKey = new Map<string, TileAddress>();
  for (const { zoom, marginM } of margins) {
    for (const rectangle of rectangles) {
      const range = computeTileRange(expandBounds(rectangle, marginM), zoom);
      for (const tile of listTiles(range).map(wrapTile)) {
        tilesByKey.set(formatTileKey(tile), tile);
      }
    }
  }
  return Array.from(tilesByKey.values());
}

export function listTilesAtZoom(area: DownloadArea, zoom: number): TileAddress[] {
  return listAreaTiles(area, [{ zoom, marginM: 0 }]);
}

export function listPeakTiles(area: DownloadArea): TileAddress[] {
  return listAreaTiles(area, PEAK_MARGINS);
}

export function listStreetTiles(area: DownloadArea): TileAddress[] {
  const pyramid = Array.from({ length: STREET_ZOOM + 1 }, (_, zoom) => ({ zoom, marginM: 0 }));
  return listAreaTiles(area, [...pyramid, ...PEAK_MARGINS]);
}

export function listTerrainTiles(area: DownloadArea): TileAddress[] {
  const { south, north } = area.bounds;
  return listAreaTiles(area, [
    { zoom: TERRAIN_ZOOM, marginM: 0 },
    ...listHorizonMargins((south + north) / 2),
  ]);
}

/** The parts of `bounds` that those of `tiles` that have `zoom` cover. */
export function clipTilesToBounds(
  tiles: readonly TileAddress[],
  zoom: number,
  bounds: MapBounds,
): MapBounds[] {
  return tiles
    .filter((tile) => tile.zoom === zoom)
    .map(({ x, y }) => {
      const { west, south, east, north } = computeRangeBounds({
        zoom,
        left: x,
        top: y,
        right: x,
        bottom: y,
      });
      return {
        west: Math.max(bounds.west, unwrapLongitudeDeg(west, bounds.west)),
        south: Math.max(bounds.south, south),
        east: Math.min(bounds.east, unwrapLongitudeDeg(east, bounds.west)),
        north: Math.min(bounds.north, north),
      };
    });
}

export function exceedsTileLimit(area: DownloadArea): boolean {
  const maximumCount = DOWNLOAD_LIMITS.tileCount - SAMPLE_TILE_COUNT;
  // A continent has millions of tiles, so a rectangle is counted before it is listed.
  if (
    area.route === null &&
    countTiles(computeTileRange(area.bounds, STREET_ZOOM)) > maximumCount
  ) {
    return true;
  }
  return listStreetTiles(area).length > maximumCount;
}
