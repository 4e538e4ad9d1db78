import type { Ephemeris } from '../ephemeris/Ephemeris';
import { SPEED_OF_LIGHT_MPS } from '../model/constants';
import { addSeconds, type GpsTime } from '../model/GpsTime';
import { computeGlonassState } from './glonassOrbit';
import { computeKeplerianState } from './keplerianOrbit';
import type { SatelliteState } from './SatelliteState';

export function computeSatelliteState(ephemeris: Ephemeris, time: GpsTime): SatelliteState {
  return ephemeris.kind === 'glonass'
    ? computeGlonassState(ephemeris, time)
    : computeKeplerianState(ephemeris, time);
}

/**
 * The state at the instant the signal left the satellite. The receiver clock bias has no effect,
 * because `receiveTime` and `pseudorangeM` both contain it. IS-GPS-200, section 20.3.3.3.3.1.
 */
export function computeTransmitState(
  ephemeris: Ephemeris,
  receiveTime: GpsTime,
  pseudorangeM: number,
): SatelliteState {
  // The other clock terms stay below 1 µs, in which the range changes by less than 1 mm.
  const delayS = pseudorangeM / SPEED_OF_LIGHT_MPS + ephemeris.clockBiasS;
  return computeSatelliteState(ephemeris, addSeconds(receiveTime, -delayS));
}
