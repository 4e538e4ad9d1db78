import type { TranslatedName } from '../locale/Language';
import type { Satellite } from './satellites/Satellite';

export const NAKED_EYE_PLANET_IDS = ['mercury', 'venus', 'mars', 'jupiter', 'saturn'] as const;
export const PLANET_IDS = [...NAKED_EYE_PLANET_IDS, 'uranus', 'neptune'] as const;
export const BODY_IDS = ['sun', 'moon', ...PLANET_IDS] as const;

export type PlanetId = (typeof PLANET_IDS)[number];
export type BodyId = (typeof BODY_IDS)[number];

/** Equator and equinox of J2000. `rightAscensionDeg` is in [0, 360). */
export interface EquatorialPosition {
  readonly rightAscensionDeg: number;
  readonly declinationDeg: number;
}

/** The Sun, the Moon or a planet. */
export interface SolarSystemBody {
  readonly kind: 'body';
  readonly id: BodyId;
}

export interface Star extends EquatorialPosition {
  readonly kind: 'star';
  /** `star:` and the Hipparcos number. */
  readonly id: string;
  /** Bayer, Flamsteed or Hipparcos designation, such as "α CMa". */
  readonly designation: string;
  readonly names: TranslatedName | null;
  readonly magnitude: number;
  /** B−V: about -0.3 for blue and 2 for red. It is 0 for the two stars that have no measurement. */
  readonly colorIndex: number;
}

export type DeepSkyType =
  | 'galaxy'
  | 'globularCluster'
  | 'openCluster'
  | 'nebula'
  | 'planetaryNebula'
  | 'supernovaRemnant'
  | 'starCloud'
  | 'doubleStar'
  | 'asterism';

export interface DeepSkyObject extends EquatorialPosition {
  readonly kind: 'deepSky';
  /** `messier:` and the Messier number. */
  readonly id: string;
  /** Such as "M42". */
  readonly designation: string;
  /** Such as "NGC 1976". */
  readonly alternateDesignation: string | null;
  readonly names: TranslatedName | null;
  readonly type: DeepSkyType;
  readonly magnitude: number;
}

/** `rightAscensionDeg` and `declinationDeg` give the position of its label. */
export interface Constellation extends EquatorialPosition {
  readonly kind: 'constellation';
  /** `constellation:` and `designation`. */
  readonly id: string;
  /** IAU abbreviation, such as "Ori". */
  readonly designation: string;
  readonly names: TranslatedName;
  /** From 1 (prominent) to 3 (faint). */
  readonly rank: number;
  /** The polylines of its figure. */
  readonly lines: readonly (readonly EquatorialPosition[])[];
}

/** The centre of the Milky Way, which is too extended to have a magnitude. */
export type GalacticCenter = Omit<DeepSkyObject, 'magnitude'>;

export type FixedObject = Star | DeepSkyObject | GalacticCenter | Constellation;

/** `id` is unique across all kinds. */
export type SkyObject = SolarSystemBody | FixedObject | Satellite;

export const SOLAR_SYSTEM_BODIES: readonly SolarSystemBody[] = BODY_IDS.map((id) => ({
  kind: 'body',
  id,
}));

export function getBody(id: BodyId): SolarSystemBody {
  return SOLAR_SYSTEM_BODIES[BODY_IDS.indexOf(id)];
}
