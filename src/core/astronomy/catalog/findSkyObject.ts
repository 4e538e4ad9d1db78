import type { Satellite } from '../satellites/Satellite';
import { type SkyObject, SOLAR_SYSTEM_BODIES } from '../SkyObject';
import { getConstellations, getMessierObjects, getStars } from './catalogs';

function selectCatalog(objectId: string, satellites: readonly Satellite[]): readonly SkyObject[] {
  switch (objectId.split(':')[0]) {
    case 'star':
      return getStars();
    case 'messier':
      return getMessierObjects();
    case 'constellation':
      return getConstellations();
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
