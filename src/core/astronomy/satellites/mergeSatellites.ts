import { selectUsableSatellites } from './elementAge';
import { FEATURED_SATELLITES, type Satellite } from './Satellite';

/** Moves the featured satellites to the front, and keeps the order of the others. */
export function sortSatellites(satellites: readonly Satellite[]): Satellite[] {
  const featuredSatellites = Object.keys(FEATURED_SATELLITES).flatMap(
    (featuredId) => satellites.find(({ id }) => id === featuredId) ?? [],
  );
  return featuredSatellites.concat(satellites.filter(({ id }) => !(id in FEATURED_SATELLITES)));
}

/**
 * Adds `newSatellites` to the unexpired `oldSatellites`. Of two element sets for one satellite, the
 * one whose epoch is nearer to `unixTimeMs` stays, so an old file never replaces newer data.
 */
export function mergeSatellites(
  oldSatellites: readonly Satellite[],
  newSatellites: readonly Satellite[],
  unixTimeMs: number,
): Satellite[] {
  const computeAgeMs = ({ epochTimeMs }: Satellite): number => Math.abs(unixTimeMs - epochTimeMs);
  const satellitesById = new Map<string, Satellite>();
  for (const satellite of selectUsableSatellites(oldSatellites, unixTimeMs).concat(newSatellites)) {
    const previous = satellitesById.get(satellite.id);
    if (previous === undefined || computeAgeMs(satellite) <= computeAgeMs(previous)) {
      satellitesById.set(satellite.id, satellite);
    }
  }
  return sortSatellites(Array.from(satellitesById.values()));
}
