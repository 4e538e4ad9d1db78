import { METRES_PER_DEGREE } from '../../geodesy/earthModel';
import type { LatLon } from '../../geodesy/LatLon';
import { toRadians } from '../../math/angles';
import { clampToRange } from '../../math/numbers';
import {
  type MapBounds,
  MAXIMUM_LATITUDE_DEG,
  projectLatitudeDeg,
  unprojectLatitudeDeg,
} from '../viewport';

/** A Web Mercator tile in the XYZ scheme: `x` grows eastwards and `y` southwards. */
export interface TileAddress {
  readonly zoom: number;
  readonly x: number;
  readonly y: number;
}

/** Inclusive. `left` and `right` are not wrapped at the antimeridian. */
export interface TileRange {
  readonly zoom: number;
  readonly left: number;
  readonly top: number;
  readonly right: number;
  readonly bottom: number;
}

/** The fractional tile coordinates of a position. */
export function projectToTile({ lat, lon }: LatLon, zoom: number): TileAddress {
  const tilesPerDegree = 2 ** zoom / 360;
  return {
    zoom,
    x: (lon + 180) * tilesPerDegree,
    y: (180 - projectLatitudeDeg(lat)) * tilesPerDegree,
  };
}

export function unprojectFromTile({ zoom, x, y }: TileAddress): LatLon {
  const degreesPerTile = 360 / 2 ** zoom;
  return { lat: unprojectLatitudeDeg(180 - y * degreesPerTile), lon: x * degreesPerTile - 180 };
}

export function wrapTile({ zoom, x, y }: TileAddress): TileAddress {
  const columnCount = 2 ** zoom;
  return { zoom, x: ((x % columnCount) + columnCount) % columnCount, y };
}

export function formatTileKey({ zoom, x, y }: TileAddress): string {
  return `${zoom}/${x}/${y}`;
}

/** Replaces `{z}`, `{x}` and `{y}` in `urlTemplate`. */
export function formatTileUrl(urlTemplate: string, { zoom, x, y }: TileAddress): string {
  return urlTemplate.replace('{z}', `${zoom}`).replace('{x}', `${x}`).replace('{y}', `${y}`);
}

export function computeTileRange({ west, south, east, north }: MapBounds, zoom: number): TileRange {
  const northWest = projectToTile({ lat: north, lon: west }, zoom);
  const southEast = projectToTile({ lat: south, lon: east }, zoom);
  const left = Math.floor(northWest.x);
  return {
    zoom,
    left,
    top: Math.floor(northWest.y),
    right: Math.min(Math.floor(southEast.x), left + 2 ** zoom - 1),
    bottom: Math.floor(southEast.y),
  };
}

export function countTiles({ left, top, right, bottom }: TileRange): number {
  return (right - left + 1) * (bottom - top + 1);
}

/** Row by row. The addresses are not wrapped. */
export function listTiles({ zoom, left, top, right, bottom }: TileRange): TileAddress[] {
  const tiles: TileAddress[] = [];
  for (let y = top; y <= bottom; y++) {
    for (let x = left; x <= right; x++) {
      tiles.push({ zoom, x, y });
    }
  }
  return tiles;
}

export function computeRangeBounds({ zoom, left, top, right, bottom }: TileRange): MapBounds {
  const northWest = unprojectFromTile({ zoom, x: left, y: top });
  const southEast = unprojectFromTile({ zoom, x: right + 1, y: bottom + 1 });
  return { west: northWest.lon, south: southEast.lat, east: southEast.lon, north: northWest.lat };
}

export function expandBounds({ west, south, east, north }: MapBounds, marginM: number): MapBounds {
  const latitudeDeg = clampToRange(
    (south + north) / 2,
    -MAXIMUM_LATITUDE_DEG,
    MAXIMUM_LATITUDE_DEG,
  );
  const latitudeMarginDeg = marginM / METRES_PER_DEGREE;
  const longitudeMarginDeg = latitudeMarginDeg / Math.cos(toRadians(latitudeDeg));
  return {
    west: west - longitudeMarginDeg,
    south: south - latitudeMarginDeg,
    east: east + longitudeMarginDeg,
    north: north + latitudeMarginDeg,
  };
}

export function computeBoundsAround({ lat, lon }: LatLon, marginM: number): MapBounds {
  return expandBounds({ west: lon, south: lat, east: lon, north: lat }, marginM);
}
