import type { LatLon } from '../../../src/core/geodesy/LatLon';
import { type Vector3, ZERO_VECTOR } from '../../../src/core/math/vector3';

export interface LocationState {
  /** The true position. Travel updates it; setting it moves the phone at once. */
  readonly position: LatLon;
  /** Height above mean sea level. */
  readonly altitudeM: number;
  /** The device-wide location switch. */
  readonly isLocationEnabled: boolean;
  readonly hasSatelliteSignal: boolean;
  /** The accuracy that fixes report. With realistic sensors, their error is proportional to it. */
  readonly fixAccuracyM: number;
  /** Standard deviation of the white noise of ideal fixes, along each axis. */
  readonly fixNoiseM: number;
  /** An error to the east, north and up that is added to every satellite fix. */
  readonly fixOffsetM: Vector3;
}

export const DEFAULT_LOCATION_STATE: LocationState = {
  position: { lat: 48.853, lon: 2.3055 },
  altitudeM: 35,
  isLocationEnabled: true,
  hasSatelliteSignal: true,
  fixAccuracyM: 4,
  fixNoiseM: 0,
  fixOffsetM: ZERO_VECTOR,
};
