import { WGS84_SEMI_MAJOR_AXIS_M } from '../geodesy/earthModel';
import type { LatLon } from '../geodesy/LatLon';
import { normalizeSignedDegrees, toDegrees, toRadians } from '../math/angles';
import { clampToRange } from '../math/numbers';
import type { ScreenSize } from '../projection/screenGeometry';

type LngLat = [longitudeDeg: number, latitudeDeg: number];

export const MINIMUM_ZOOM = 0;
export const MAXIMUM_ZOOM = 20;
/** The side of the Web Mercator square at zoom 0. Each zoom level doubles it. */
const WORLD_SIZE_DP = 512;
/** The latitude at which the Web Mercator square ends: atan(sinh π). */
export const MAXIMUM_LATITUDE_DEG = 85.051;

export interface MapCamera {
  readonly center: LatLon;
  readonly zoom: number;
  /** The true bearing of the top of the view. The default is 0. */
  readonly bearingDeg?: number;
}

/** In degrees, with `west` ≤ `east`. A view across the antimeridian extends beyond ±180. */
export interface MapBounds {
  readonly west: number;
  readonly south: number;
  readonly east: number;
  readonly north: number;
}

/** A polar position moves to the edge of the map, because Web Mercator cannot project it. */
export function convertToLngLat({ lat, lon }: LatLon): LngLat {
  return [lon, clampToRange(lat, -MAXIMUM_LATITUDE_DEG, MAXIMUM_LATITUDE_DEG)];
}

/** MapLibre reports longitudes beyond ±180° on the repeated copies of the world. */
export function convertFromLngLat([longitudeDeg, latitudeDeg]: LngLat): LatLon {
  return { lat: latitudeDeg, lon: normalizeSignedDegrees(longitudeDeg) };
}

/** The Mercator ordinate, scaled like longitude. */
export function projectLatitudeDeg(latitudeDeg: number): number {
  const limitedDeg = clampToRange(latitudeDeg, -MAXIMUM_LATITUDE_DEG, MAXIMUM_LATITUDE_DEG);
  return toDegrees(Math.asinh(Math.tan(toRadians(limitedDeg))));
}

export function unprojectLatitudeDeg(ordinateDeg: number): number {
  return toDegrees(Math.atan(Math.sinh(toRadians(ordinateDeg))));
}

/** The width of one degree of longitude. */
export function computeDpPerDegree(zoom: number): number {
  return (WORLD_SIZE_DP * 2 ** zoom) / 360;
}

export function computeMetresPerDp({ center, zoom }: MapCamera): number {
  const parallelRadiusM = WGS84_SEMI_MAJOR_AXIS_M * Math.cos(toRadians(center.lat));
  return (parallelRadiusM * toRadians(1)) / computeDpPerDegree(zoom);
}

/** The offset in dp from the top left corner of a north-up view. `position.lon` is not wrapped. */
export function projectPosition(
  position: LatLon,
  { center, zoom }: MapCamera,
  size: ScreenSize,
): { readonly x: number; readonly y: number } {
  const northwardDeg = projectLatitudeDeg(position.lat) - projectLatitudeDeg(center.lat);
  return {
    x: size.width / 2 + (position.lon - center.lon) * computeDpPerDegree(zoom),
    y: size.height / 2 - northwardDeg * computeDpPerDegree(zoom),
  };
}

export function computeCenterDistanceDp(position: LatLon, camera: MapCamera): number {
  const { x, y } = projectPosition(position, camera, { width: 0, height: 0 });
  return Math.hypot(x, y);
}

/** The smallest bounds that contain the view, which may be rotated. */
export function computeVisibleBounds(
  { center, zoom, bearingDeg = 0 }: MapCamera,
  { width, height }: ScreenSize,
): MapBounds {
  const cosine = Math.abs(Math.cos(toRadians(bearingDeg)));
  const sine = Math.abs(Math.sin(toRadians(bearingDeg)));
  const halfWidthDeg = (width * cosine + height * sine) / 2 / computeDpPerDegree(zoom);
  const halfHeightDeg = (height * cosine + width * sine) / 2 / computeDpPerDegree(zoom);
  return {
    west: center.lon - halfWidthDeg,
    south: unprojectLatitudeDeg(projectLatitudeDeg(center.lat) - halfHeightDeg),
    east: center.lon + halfWidthDeg,
    north: unprojectLatitudeDeg(projectLatitudeDeg(center.lat) + halfHeightDeg),
  };
}

/** The equivalent of `longitudeDeg` that is within 180° of `referenceDeg`. */
export function unwrapLongitudeDeg(longitudeDeg: number, referenceDeg: number): number {
  return referenceDeg + normalizeSignedDegrees(longitudeDeg - referenceDeg);
}

/** `points` is not empty. Longitudes are unwrapped around the first point. */
export function computeBounds(points: readonly LatLon[]): MapBounds {
  const bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const { lat, lon } of points) {
    const longitudeDeg = unwrapLongitudeDeg(lon, points[0].lon);
    bounds.west = Math.min(bounds.west, longitudeDeg);
    bounds.east = Math.max(bounds.east, longitudeDeg);
    bounds.south = Math.min(bounds.south, lat);
    bounds.north = Math.max(bounds.north, lat);
  }
  return bounds;
}

/** The highest-zoom camera that shows all `points` (at least one) in a centred area of `size`. */
export function fitCamera(
  points: readonly LatLon[],
  size: ScreenSize,
  maximumZoom: number,
): MapCamera {
  const { west, south, east, north } = computeBounds(points);
  const bottomDeg = projectLatitudeDeg(south);
  const topDeg = projectLatitudeDeg(north);
  const dpPerDegree = Math.min(size.width / (east - west), size.height / (topDeg - bottomDeg));
  return {
    center: {
      lat: unprojectLatitudeDeg((bottomDeg + topDeg) / 2),
      lon: normalizeSignedDegrees((west + east) / 2),
    },
    zoom: clampToRange(Math.log2(dpPerDegree / computeDpPerDegree(0)), MINIMUM_ZOOM, maximumZoom),
  };
}

export function computeBoundsCenter({ west, south, east, north }: MapBounds): LatLon {
  return { lat: (south + north) / 2, lon: normalizeSignedDegrees((west + east) / 2) };
}

/** For `fitCamera`. The centre is first, so that more than 180° are not fitted across the antimeridian. */
export function listExtentPoints(bounds: MapBounds): LatLon[] {
  const { west, south, east, north } = bounds;
  return [computeBoundsCenter(bounds), { lat: south, lon: west }, { lat: north, lon: east }];
}

export function containsPosition(
  { west, south, east, north }: MapBounds,
  { lat, lon }: LatLon,
): boolean {
  const longitudeDeg = unwrapLongitudeDeg(lon, (west + east) / 2);
  return lat >= south && lat <= north && longitudeDeg >= west && longitudeDeg <= east;
}
