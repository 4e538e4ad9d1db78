import { computeMedian } from '../../math/statistics';
import { MS_PER_DAY } from '../../units/time';
import type { Satellite } from './Satellite';

const MAXIMUM_FRESH_AGE_MS = 14 * MS_PER_DAY;
export const MAXIMUM_ELEMENT_AGE_MS = 30 * MS_PER_DAY;

/** `stale` elements give a position with a warning; `expired` elements give none. */
export type ElementFreshness = 'fresh' | 'stale' | 'expired';

export interface ElementSummary {
  /** The median over the usable satellites, or over all of them when none is usable. */
  readonly epochTimeMs: number;
  readonly freshness: ElementFreshness;
  readonly usableCount: number;
  readonly expiredCount: number;
}

/** The error of SGP4 grows in both directions from the epoch. */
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

/** `satellites` must not be empty. */
export function summarizeElements(
  satellites: readonly Satellite[],
  unixTimeMs: number,
): ElementSummary {
  const usableSatellites = selectUsableSatellites(satellites, unixTimeMs);
  const sample = usableSatellites.length > 0 ? usableSatellites : satellites;
  const epochTimeMs = computeMedian(sample.map((satellite) => satellite.epochTimeMs));
  return {
    epochTimeMs,
    freshness: usableSatellites.length > 0 ? classifyEpoch(epochTimeMs, unixTimeMs) : 'expired',
    usableCount: usableSatellites.length,
    expiredCount: satellites.length - usableSatellites.length,
  };
}
