import { type GpsTime, subtractTimes } from '../model/GpsTime';
import type { SatelliteId } from '../model/SatelliteId';
import type { Ephemeris } from './Ephemeris';
import {
  getEphemerisAgeS,
  isEphemerisCurrent,
  isEphemerisHealthy,
  isEphemerisPlausible,
} from './ephemerisValidity';

const MAXIMUM_EPHEMERIDES_PER_SATELLITE = 4;

function isGalileoFnav(ephemeris: Ephemeris): boolean {
  return ephemeris.kind === 'keplerian' && ephemeris.galileoMessage === 'fnav';
}

/** Holds the four most recently added ephemerides of each satellite. */
export class EphemerisStore {
  private readonly ephemeridesBySatellite = new Map<SatelliteId, Ephemeris[]>();

  /**
   * Returns true when `ephemeris` has a new reference time or health. It replaces a record with the
   * same reference time, except that Galileo I/NAV, which has both group delays, outranks F/NAV. An
   * implausible record is ignored.
   */
  addEphemeris(ephemeris: Ephemeris): boolean {
    if (!isEphemerisPlausible(ephemeris)) {
      return false;
    }
    const stored = this.ephemeridesBySatellite.get(ephemeris.satelliteId) ?? [];
    const replaced = stored.find(
      ({ referenceTime }) => subtractTimes(referenceTime, ephemeris.referenceTime) === 0,
    );
    if (replaced !== undefined && isGalileoFnav(ephemeris) && !isGalileoFnav(replaced)) {
      return false;
    }
    const updated = [...stored.filter((candidate) => candidate !== replaced), ephemeris];
    this.ephemeridesBySatellite.set(
      ephemeris.satelliteId,
      updated.slice(-MAXIMUM_EPHEMERIDES_PER_SATELLITE),
    );
    return replaced?.health !== ephemeris.health;
  }

  /** Returns the ephemeris nearest to `time`, or null when that one is expired or unhealthy. */
  findEphemeris(satelliteId: SatelliteId, time: GpsTime): Ephemeris | null {
    let nearest: Ephemeris | null = null;
    for (const ephemeris of this.ephemeridesBySatellite.get(satelliteId) ?? []) {
      if (
        nearest === null ||
        getEphemerisAgeS(ephemeris, time) <= getEphemerisAgeS(nearest, time)
      ) {
        nearest = ephemeris;
      }
    }
    return nearest !== null && isEphemerisCurrent(nearest, time) && isEphemerisHealthy(nearest)
      ? nearest
      : null;
  }

  /** Returns the ephemerides to cache: one for each satellite that has a usable one at `time`. */
  listEphemerides(time: GpsTime): Ephemeris[] {
    return Array.from(this.ephemeridesBySatellite.keys()).flatMap(
      (satelliteId) => this.findEphemeris(satelliteId, time) ?? [],
    );
  }
}
