import type { LatLon } from '../../src/core/geodesy/LatLon';
import type { Observable } from '../../src/core/state/Observable';
import type { PositionState } from '../../src/runtime/position/PositionState';
import type { Clock } from '../../src/services/system/time';

/** Each reading is a fix at `position` that has just been taken. */
export function observeFixedPosition(position: LatLon, clock: Clock): Observable<PositionState> {
  return {
    subscribe: () => () => undefined,
    retainSource: () => () => undefined,
    getValue: () => ({
      status: 'active',
      position: {
        lat: position.lat,
        lon: position.lon,
        timestampMs: clock.getMonotonicTimeMs(),
        accuracyM: 4,
        altitudeM: 35,
        ellipsoidHeightM: null,
        verticalAccuracyM: null,
        speedMps: null,
        courseDeg: null,
        courseAccuracyDeg: null,
      },
    }),
  };
}
