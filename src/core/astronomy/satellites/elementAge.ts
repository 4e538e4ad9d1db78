import { computeMedian } from '../../math/statistics';
import { MS_PER_DAY } from '../../units/time';
import { FEATURED_SATELLITES, type Satellite } from './Satellite';

/** Both age limits are design decisions: drag and manoeuvres make old elements inaccurate. */
const MAXIMUM_FRESH_AGE_MS = 14 * MS_PER_DAY;
export const MAXIMUM_ELEMENT_AGE_MS = 30 * MS_PER_DAY;

/** Best first. `stale` elements give a position with a warning; `expired` elements give none. */
const FRESHNESS_LEVELS = ['fresh', 'stale', 'expired'] as const;
type ElementFreshness = (typeof FRESHNESS_LEVELS)[number];

export interface ElementSummary {
  /** The median over the usable satellites, or over all of them when none is usable. */
  readonly epochTimeMs: number;
  readonly freshness: ElementFreshness;
  readonly usableCount: number;
  readonly expiredCount: number;
  /** The first featured satellite whose elements are less fresh than `freshness`. */
  readonly outdatedSatellite: Satellite | null;
}

/** Uses the absolute age, because the error of SGP4 grows both before and after the epoch. */
export function classifyEpoch(epochTimeMs: number, unixTimeMs: number): ElementFreshness {
  const ageMs = Math.abs(unixTimeMs - epochTimeMs);
  if (ageMs > MAXIMUM_ELEMENT_AGE_MS) {
    return 'expired';
  }
  return ageMs > MAXIMUM_FRESH_AGE_MS ? 'stale' : 'fresh';
}

export function selectUsableSatellites(
  satellites: readonly Satellite[],
  unixTimeMs: number,
): Satellite[] {
  return satellites.filter(
    ({ epochTimeMs }) => classifyEpoch(epochTimeMs, unixTimeMs) !== 'expired',
  );
}

export function isFeatured({ id }: Satellite): boolean {
  return id in FEATURED_SATELLITES;
}

/** `satellites` must not be empty. */
export function summarizeElements(
  satellites: readonly Satellite[],
  unixTimeMs: number,
): ElementSummary {
  const usableSatellites = selectUsableSatellites(satellites, unixTimeMs);
  const sample = usableSatellites.length > 0 ? usableSatellites : satellites;
  const epochTimeMs = computeMedian(sample.map((satellite) => satellite.epochTimeMs));
  const freshness =
    usableSatellites.length > 0 ? classifyEpoch(epochTimeMs, unixTimeMs) : 'expired';
  const isLessFresh = (satellite: Satellite): boolean =>
    FRESHNESS_LEVELS.indexOf(classifyEpoch(satellite.epochTimeMs, unixTimeMs)) >
    FRESHNESS_LEVELS.indexOf(freshness);
  return {
    epochTimeMs,
    freshness,
    outdatedSatellite: satellites.filter(isFeatured).find(isLessFresh) ?? null,
    usableCount: usableSatellites.length,
    expiredCount: satellites.length - usableSatellites.length,
  };
}

/** Moves the featured satellites to the front, and keeps the order of the others. */
export function sortSatellites(satellites: readonly Satellite[]): Satellite[] {
  const featuredSatellites = Object.keys(FEATURED_SATELLITES).flatMap(
    (featuredId) => satellites.find(({ id }) => id === featuredId) ?? [],
  );
  return featuredSatellites.concat(satellites.filter(({ id }) => !(id in FEATURED_SATELLITES)));
}

/**
 * Adds `newSatellites` to the unexpired `oldSatellites`. Of two element sets for one satellite, the
 * one whose epoch is nearer to `unixTimeMs` stays, so an old file never replaces newer data. A
 * featured satellite also stays once expired, so that its age is reported.
 */
export function mergeSatellites(
  oldSatellites: readonly Satellite[],
  newSatellites: readonly Satellite[],
  unixTimeMs: number,
): Satellite[] {
  const computeAgeMs = ({ epochTimeMs }: Satellite): number => Math.abs(unixTimeMs - epochTimeMs);
  const satellitesById = new Map<string, Satellite>();
  const keptSatellites = oldSatellites.filter(
    (satellite) => isFeatured(satellite) || computeAgeMs(satellite) <= MAXIMUM_ELEMENT_AGE_MS,
  );
  for (const satellite of keptSatellites.concat(newSatellites)) {
    const previous = satellitesById.get(satellite.id);
    if (previous === undefined || computeAgeMs(satellite) <= computeAgeMs(previous)) {
      satellitesById.set(satellite.id, satellite);
    }
  }
  return sortSatellites(Array.from(satellitesById.values()));
}
