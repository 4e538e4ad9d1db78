import {
  Body,
  Illumination,
  MoonPhase as computePhaseLongitudeDeg,
  SearchMoonPhase,
} from 'astronomy-engine';

import { normalizeSignedDegrees } from '../math/angles';

export const MOON_QUARTERS = ['new', 'firstQuarter', 'full', 'lastQuarter'] as const;
const INTERMEDIATE_PHASES = [
  'waxingCrescent',
  'waxingGibbous',
  'waningGibbous',
  'waningCrescent',
] as const;

export type MoonQuarter = (typeof MOON_QUARTERS)[number];
export type MoonPhaseName = MoonQuarter | (typeof INTERMEDIATE_PHASES)[number];

/** The mean change of `longitudeDeg` in 12 hours, at 360° per synodic month of 29.53 days. */
const QUARTER_TOLERANCE_DEG = 6.1;
const MAXIMUM_LUNATION_DAYS = 31;

export interface MoonPhase {
  /** A quarter keeps its name for about 12 hours on each side. */
  readonly name: MoonPhaseName;
  /** Ecliptic longitude east of the Sun, in [0, 360): 0 is new and 180 is full. */
  readonly longitudeDeg: number;
  readonly illuminatedFraction: number;
}

/** The name of the phase between two quarters. */
export function selectIntermediatePhase(longitudeDeg: number): MoonPhaseName {
  return INTERMEDIATE_PHASES[Math.floor(longitudeDeg / 90)];
}

function selectPhaseName(longitudeDeg: number): MoonPhaseName {
  const quarterIndex = Math.round(longitudeDeg / 90) % MOON_QUARTERS.length;
  const offsetDeg = normalizeSignedDegrees(longitudeDeg - quarterIndex * 90);
  return Math.abs(offsetDeg) <= QUARTER_TOLERANCE_DEG
    ? MOON_QUARTERS[quarterIndex]
    : selectIntermediatePhase(longitudeDeg);
}

/** The geocentric phase, which is the same for every observer. */
export function computeMoonPhase(unixTimeMs: number): MoonPhase {
  const date = new Date(unixTimeMs);
  const longitudeDeg = computePhaseLongitudeDeg(date);
  return {
    name: selectPhaseName(longitudeDeg),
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
