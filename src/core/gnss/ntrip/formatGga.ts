import type { LatLon } from '../../geodesy/LatLon';
import { roundToDecimals } from '../../math/numbers';

const MINUTE_DECIMAL_COUNT = 5;
/** Fix quality, satellite count and HDOP. Casters reject zeros, and use only the position. */
const NOMINAL_QUALITY_FIELDS = '1,12,1.0';

export interface GgaPosition extends LatLon {
  /** Above mean sea level. */
  readonly altitudeM: number | null;
  readonly ellipsoidHeightM: number | null;
}

function formatDegreesAndMinutes(angleDeg: number, degreeDigitCount: number): string {
  // Rounding before the split prevents a value of 60 minutes.
  const totalMinutes = roundToDecimals(Math.abs(angleDeg) * 60, MINUTE_DECIMAL_COUNT);
  const degrees = String(Math.floor(totalMinutes / 60)).padStart(degreeDigitCount, '0');
  const minutes = (totalMinutes % 60).toFixed(MINUTE_DECIMAL_COUNT);
  return degrees + minutes.padStart(MINUTE_DECIMAL_COUNT + 3, '0');
}

/** The NMEA 0183 sentence from which a caster selects or computes a nearby base station. */
export function formatGga(position: GgaPosition, unixTimeMs: number): string {
  const { lat, lon } = position;
  const altitudeM = position.altitudeM ?? 0;
  const geoidHeightM = (position.ellipsoidHeightM ?? altitudeM) - altitudeM;
  const utcTime = new Date(unixTimeMs).toISOString().slice(11, 22).replace(/:/g, '');
  const body = [
    `GPGGA,${utcTime}`,
    `${formatDegreesAndMinutes(lat, 2)},${lat < 0 ? 'S' : 'N'}`,
    `${formatDegreesAndMinutes(lon, 3)},${lon < 0 ? 'W' : 'E'}`,
    NOMINAL_QUALITY_FIELDS,
    `${altitudeM.toFixed(1)},M,${geoidHeightM.toFixed(1)},M,,`,
  ].join(',');
  const checksum = Array.from(body).reduce((sum, character) => sum ^ character.charCodeAt(0), 0);
  return `$${body}*${checksum.toString(16).toUpperCase().padStart(2, '0')}\r\n`;
}
