/** WGS 84 degrees: `lat` in [-90, 90], north positive; `lon` in [-180, 180], east positive. */
export interface LatLon {
  readonly lat: number;
  readonly lon: number;
}
