import constellationsJson from '../../../assets/sky/constellations.json';
import messierJson from '../../../assets/sky/messier.json';
import milkyWayJson from '../../../assets/sky/milky-way.json';
import namedStarsJson from '../../../assets/sky/named-stars.json';
import starsJson from '../../../assets/sky/stars.json';
import type { Satellite } from './satellites/Satellite';
import {
  type Constellation,
  type DeepSkyObject,
  type EquatorialPosition,
  type GalacticCenter,
  type SkyObject,
  SOLAR_SYSTEM_BODIES,
  type Star,
} from './SkyObject';

/** Mean angle between adjacent samples. Kernels with twice this radius sum to a smooth image. */
export const MILKY_WAY_SAMPLE_SPACING_DEG = 2.5;

export interface MilkyWaySample extends EquatorialPosition {
  /** In (0, 1], where 1 is the brightest star cloud. */
  readonly brightness: number;
}

export const GALACTIC_CENTER: GalacticCenter = {
  kind: 'deepSky',
  id: 'galacticCenter',
  designation: 'Sgr A*',
  alternateDesignation: null,
  names: {
    en: 'Milky Way centre',
    ar: 'مركز درب التبانة',
    fr: 'Centre de la Voie lactée',
    es: 'Centro de la Vía Láctea',
  },
  type: 'galaxy',
  rightAscensionDeg: 266.417,
  declinationDeg: -29.008,
};

// Only functions refer to the JSON modules, so that Metro evaluates each one on its first use.

let cachedStars: readonly Star[] | null = null;
let cachedMilkyWaySamples: readonly MilkyWaySample[] | null = null;

/** The stars that have `names`, brightest first. */
export function getNamedStars(): readonly Star[] {
  return namedStarsJson as Star[];
}

function createStars(): Star[] {
  const namesById = new Map(getNamedStars().map(({ id, names }) => [id, names]));
  const table = starsJson;
  return table.ids.map((id, rowIndex) => ({
    kind: 'star',
    id,
    designation: table.designations[rowIndex],
    names: namesById.get(id) ?? null,
    rightAscensionDeg: table.rightAscensionsDeg[rowIndex],
    declinationDeg: table.declinationsDeg[rowIndex],
    magnitude: table.magnitudes[rowIndex],
    colorIndex: table.colorIndexes[rowIndex],
  }));
}

/** Every star to magnitude 6, brightest first. */
export function getStars(): readonly Star[] {
  cachedStars ??= createStars();
  return cachedStars;
}

/** M1 to M110, in that order. */
export function getMessierObjects(): readonly DeepSkyObject[] {
  return messierJson as DeepSkyObject[];
}

export function getConstellations(): readonly Constellation[] {
  return constellationsJson as Constellation[];
}

/** Evenly spaced points of the Milky Way. Unlike outlines, they need no clipping when projected. */
export function getMilkyWaySamples(): readonly MilkyWaySample[] {
  const table = milkyWayJson;
  cachedMilkyWaySamples ??= table.brightnesses.map((brightness, rowIndex) => ({
    rightAscensionDeg: table.rightAscensionsDeg[rowIndex],
    declinationDeg: table.declinationsDeg[rowIndex],
    brightness,
  }));
  return cachedMilkyWaySamples;
}

function selectCatalog(objectId: string, satellites: readonly Satellite[]): readonly SkyObject[] {
  switch (objectId.split(':')[0]) {
    case 'star':
      return getStars();
    case 'messier':
      return getMessierObjects();
    case 'constellation':
      return getConstellations();
    case GALACTIC_CENTER.id:
      return [GALACTIC_CENTER];
    case 'satellite':
      return satellites;
    default:
      return SOLAR_SYSTEM_BODIES;
  }
}

/** Loads only the catalogue that the prefix of `objectId` names. */
export function findSkyObject(
  objectId: string,
  satellites: readonly Satellite[],
): SkyObject | null {
  return selectCatalog(objectId, satellites).find(({ id }) => id === objectId) ?? null;
}
