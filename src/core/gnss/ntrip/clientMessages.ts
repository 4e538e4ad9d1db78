import { utf8ToBytes } from '@noble/hashes/utils.js';
import { fromByteArray } from 'base64-js';

import type { LatLon } from '../../geodesy/LatLon';
import { roundToDecimals } from '../../math/numbers';
import { replaceUnpairedSurrogates } from '../../text/unicode';
import { formatSentence } from '../nmea/SentenceSplitter';
import { isValidHost } from './address';

export interface NtripRequest {
  readonly host: string;
  readonly port: number;
  /** An empty mountpoint requests the source table. */
  readonly mountpoint: string;
  readonly user: string;
  readonly password: string;
}

/**
 * An NTRIP 2 request, which a version 1 caster answers in its own version. No value can add a
 * header: `host` is validated, `mountpoint` is percent-encoded and the credentials are Base64.
 */
export function formatRequest({ host, port, mountpoint, user, password }: NtripRequest): string {
  if (!isValidHost(host)) {
    throw new RangeError(
      `host must be a DNS name or an IP address, received ${JSON.stringify(host)}`,
    );
  }
  const lines = [
    `GET /${encodeURI(replaceUnpairedSurrogates(mountpoint))} HTTP/1.1`,
    `Host: ${host.includes(':') ? `[${host}]` : host}:${port}`,
    'Ntrip-Version: Ntrip/2.0',
    'User-Agent: NTRIP OfflineNavigation/1.0',
    'Connection: close',
  ];
  if (user !== '' || password !== '') {
    lines.push(`Authorization: Basic ${fromByteArray(utf8ToBytes(`${user}:${password}`))}`);
  }
  return `${lines.join('\r\n')}\r\n\r\n`;
}

const MINUTE_DECIMAL_COUNT = 5;
/** Fix quality, satellite count and HDOP. Casters reject zeros, and use only the position. */
const NOMINAL_QUALITY_FIELDS = '1,12,1.0';

export interface GgaPosition extends LatLon {
  /** Above mean sea level. */
  readonly altitudeM: number | null;
  readonly ellipsoidHeightM: number | null;
}

function formatDegreesAndMinutes(
  angleDeg: number,
  degreeDigitCount: number,
  decimalCount: number,
): string {
  // Rounding before the split prevents a value of 60 minutes.
  const totalMinutes = roundToDecimals(Math.abs(angleDeg) * 60, decimalCount);
  const degrees = String(Math.floor(totalMinutes / 60)).padStart(degreeDigitCount, '0');
  const minutes = (totalMinutes % 60).toFixed(decimalCount);
  return degrees + minutes.padStart(decimalCount + 3, '0');
}

/** The four NMEA fields of a position, with `decimalCount` decimals of a minute. */
export function formatPositionFields({ lat, lon }: LatLon, decimalCount: number): string {
  return [
    `${formatDegreesAndMinutes(lat, 2, decimalCount)},${lat < 0 ? 'S' : 'N'}`,
    `${formatDegreesAndMinutes(lon, 3, decimalCount)},${lon < 0 ? 'W' : 'E'}`,
  ].join(',');
}

/** `hhmmss.ss` in UTC. */
export function formatTimeField(unixTimeMs: number): string {
  return new Date(unixTimeMs).toISOString().slice(11, 22).replace(/:/g, '');
}

/** The NMEA 0183 sentence from which a caster selects or computes a nearby base station. */
export function formatGga(position: GgaPosition, unixTimeMs: number): string {
  const altitudeM = position.altitudeM ?? 0;
  const geoidHeightM = (position.ellipsoidHeightM ?? altitudeM) - altitudeM;
  const body = [
    `GPGGA,${formatTimeField(unixTimeMs)}`,
    formatPositionFields(position, MINUTE_DECIMAL_COUNT),
    NOMINAL_QUALITY_FIELDS,
    `${altitudeM.toFixed(1)},M,${geoidHeightM.toFixed(1)},M,,`,
  ].join(',');
  return formatSentence(body);
}
