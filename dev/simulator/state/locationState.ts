import type { LatLon } from '../../../src/core/geodesy/LatLon';

export interface LocationState {
  /** The true position. Travel updates it; setting it moves the phone at once. */
  readonly position: LatLon;
  /** Height above mean sea level. */
  readonly altitudeM: number;
  /** The device-wide location switch. */
  readonly isLocationEnabled: boolean;
  readonly hasSatelliteSignal: boolean;
  /** The accuracy that fixes report. */
  readonly fixAccuracyM: number;
  /** Standard deviation of the error that fixes have, along each horizontal axis. */
  readonly fixNoiseM: number;
}

export const DEFAULT_LOCATION_STATE: LocationState = {
  position: { lat: 48.853, lon: 2.3055 },
  altitudeM: 35,
  isLocationEnabled: true,
  hasSatelliteSignal: true,
  fixAccuracyM: 4,
  fixNoiseM: 0,
};
