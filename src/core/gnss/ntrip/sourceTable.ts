import { computeSphericalDistanceM } from '../../geodesy/distance';
import type { LatLon } from '../../geodesy/LatLon';

/** One `STR` record of a caster's source table. */
export interface Mountpoint {
  readonly name: string;
  /** Usually the nearest town. */
  readonly identifier: string;
  readonly format: string;
  /** False for a format that is declared and is not RTCM 3. */
  readonly isSupported: boolean;
  readonly position: LatLon | null;
  /** The caster sends data only after it has received a GGA sentence. */
  readonly requiresPosition: boolean;
}

export interface RankedMountpoint extends Mountpoint {
  readonly distanceM: number | null;
}

function parsePosition(latitudeText = '', longitudeText = ''): LatLon | null {
  const lat = parseFloat(latitudeText);
  const lon = parseFloat(longitudeText);
  // Casters write 0, 0 for "unknown", and some give longitudes in [0, 360).
  const isKnown = Math.abs(lat) <= 90 && lon >= -180 && lon <= 360 && (lat !== 0 || lon !== 0);
  return isKnown ? { lat, lon: lon > 180 ? lon - 360 : lon } : null;
}

/** Skips every other kind of line. Of records with the same name, the last is kept. */
export function parseSourceTable(text: string): Mountpoint[] {
  const mountpoints = new Map<string, Mountpoint>();
  for (const line of text.split('\n')) {
    const fields = line.trim().split(';');
    const [recordType, name = '', identifier = '', format = ''] = fields;
    if (recordType === 'STR' && name !== '') {
      mountpoints.set(name, {
        name,
        identifier,
        format,
        isSupported: /^$|^RTCM$|RTCM[\s_v-]*3/i.test(format.trim()),
        position: parsePosition(fields[9], fields[10]),
        requiresPosition: fields[11] === '1',
      });
    }
  }
  return Array.from(mountpoints.values());
}

/** Supported formats first, then nearest first. Those without a distance follow in table order. */
export function rankMountpoints(
  mountpoints: readonly Mountpoint[],
  origin: LatLon | null,
): RankedMountpoint[] {
  return mountpoints
    .map((mountpoint) => ({
      ...mountpoint,
      distanceM:
        origin && mountpoint.position && computeSphericalDistanceM(origin, mountpoint.position),
    }))
    .sort(
      (first, second) =>
        Number(second.isSupported) - Number(first.isSupported) ||
        (first.distanceM ?? Number.MAX_VALUE) - (second.distanceM ?? Number.MAX_VALUE),
    );
}
