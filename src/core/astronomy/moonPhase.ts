import {
  Body,
  Illumination,
  MoonPhase as computePhaseLongitudeDeg,
  SearchMoonPhase,
} from 'astronomy-engine';

export const MOON_QUARTERS = ['new', 'firstQuarter', 'full', 'lastQuarter'] as const;
const INTERMEDIATE_PHASES = [
  'waxingCrescent',
  'waxingGibbous',
  'waningGibbous',
  'waningCrescent',
] as const;

export type MoonQuarter = (typeof MOON_QUARTERS)[number];
export type MoonPhaseName = MoonQuarter | (typeof INTERMEDIATE_PHASES)[number];

const MAXIMUM_LUNATION_DAYS = 31;

export interface MoonPhase {
  /** Ecliptic longitude east of the Sun, in [0, 360): 0 is new and 180 is full. */
  readonly longitudeDeg: number;
  readonly illuminatedFraction: number;
}

/** The name of the phase between two quarters. */
export function selectIntermediatePhase(longitudeDeg: number): MoonPhaseName {
  return INTERMEDIATE_PHASES[Math.floor(longitudeDeg / 90)];
}

/** The geocentric phase, which is the same for every observer. */
export function computeMoonPhase(unixTimeMs: number): MoonPhase {
  const date = new Date(unixTimeMs);
  const longitudeDeg = computePhaseLongitudeDeg(date);
  return {
    longitudeDeg,
    illuminatedFraction: Illumination(Body.Moon, date).phase_fraction,
  };
}

export function findMoonQuarterTimeMs(
  quarter: MoonQuarter,
  unixTimeMs: number,
  direction: 'next' | 'previous',
): number {
  const limitDays = direction === 'next' ? MAXIMUM_LUNATION_DAYS : -MAXIMUM_LUNATION_DAYS;
  const time = SearchMoonPhase(
    MOON_QUARTERS.indexOf(quarter) * 90,
    new Date(unixTimeMs),
    limitDays,
  );
  if (time === null) {
    throw new Error(`No quarter "${quarter}" within ${limitDays} days of unixTimeMs ${unixTimeMs}`);
  }
  return time.date.getTime();
}
