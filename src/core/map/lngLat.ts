import type { LatLon } from '../geodesy/LatLon';
import { normalizeSignedDegrees } from '../math/angles';
import { clampToRange } from '../math/clampToRange';
import { MAXIMUM_LATITUDE_DEG } from './viewport';

type LngLat = [longitudeDeg: number, latitudeDeg: number];

/** A polar position moves to the edge of the map, because Web Mercator cannot project it. */
export function convertToLngLat({ lat, lon }: LatLon): LngLat {
  return [lon, clampToRange(lat, -MAXIMUM_LATITUDE_DEG, MAXIMUM_LATITUDE_DEG)];
}

/** MapLibre reports longitudes beyond ±180° on the repeated copies of the world. */
export function convertFromLngLat([longitudeDeg, latitudeDeg]: LngLat): LatLon {
  return { lat: latitudeDeg, lon: normalizeSignedDegrees(longitudeDeg) };
}
