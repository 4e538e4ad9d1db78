import type { Ephemeris, KeplerianEphemeris } from '../ephemeris/Ephemeris';
import { getSatelliteSystem } from '../model/SatelliteId';
import { BAND_FREQUENCIES_HZ, getBand, L1_FREQUENCY_HZ, type SignalCode } from '../model/signals';

/** Galileo OS SIS ICD, section 5.1.5. `frequencyFactor` is (f(E1) / f)². */
function getGalileoGroupDelayS(
  ephemeris: KeplerianEphemeris,
  band: string,
  frequencyFactor: number,
): number {
  const e5aDelayS = ephemeris.groupDelayS;
  const e1DelayS = ephemeris.galileoMessage === 'fnav' ? e5aDelayS : ephemeris.secondGroupDelayS;
  return e1DelayS + (frequencyFactor - 1) * (band === '5' ? e5aDelayS : e1DelayS);
}

/** B1I ICD, section 5.2.4.10. The clock refers to B3I. B1C and B2a take the nearest band's value. */
function getBeidouGroupDelayS(ephemeris: KeplerianEphemeris, band: string): number {
  if (band === '6') {
    return 0;
  }
  return band === '1' || band === '2' ? ephemeris.groupDelayS : ephemeris.secondGroupDelayS;
}

/** The delay that the satellite's hardware adds to the pseudorange of this signal. */
export function getGroupDelayS(ephemeris: Ephemeris, signalCode: SignalCode): number {
  if (ephemeris.kind === 'glonass') {
    return 0;
  }
  const system = getSatelliteSystem(ephemeris.satelliteId);
  const band = getBand(signalCode);
  if (system === 'beidou') {
    return getBeidouGroupDelayS(ephemeris, band);
  }
  const frequencyFactor = (L1_FREQUENCY_HZ / BAND_FREQUENCIES_HZ[system][band]) ** 2;
  // GPS and QZSS: IS-GPS-200, section 20.3.3.3.3.2.
  return system === 'galileo'
    ? getGalileoGroupDelayS(ephemeris, band, frequencyFactor)
    : frequencyFactor * ephemeris.groupDelayS;
}
