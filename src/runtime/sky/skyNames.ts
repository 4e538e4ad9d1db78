import { FEATURED_SATELLITES } from '../../core/astronomy/satellites/Satellite';
import type { SkyObject } from '../../core/astronomy/SkyObject';
import { formatCoordinates } from '../../core/coordinates/formatCoordinates';
import { findNearestLibraryPlace } from '../../core/library/findNearestLibraryPlace';
import type { Localization } from '../../i18n/Localization';
import type { Observer } from './Observer';

const MAXIMUM_NEARBY_DISTANCE_M = 50_000;

/** The translated name, or the designation of an object that has none. */
export function formatSkyObjectName(
  object: SkyObject,
  { t, language, formatter }: Localization,
): string {
  if (object.kind === 'body') {
    return t(`skyObjects.bodies.${object.id}`);
  }
  if (object.kind === 'satellite') {
    const key = FEATURED_SATELLITES[object.id];
    return key
      ? t(`skyObjects.satellites.${key}`)
      : formatter.isolateText(object.elements.OBJECT_NAME);
  }
  return object.names?.[language] ?? formatter.isolateText(object.designation);
}

/** "Planet", "Star", "Globular cluster". */
export function formatSkyObjectType(object: SkyObject, { t }: Localization): string {
  if (object.kind === 'body') {
    return t(
      `skyObjects.types.${object.id === 'sun' || object.id === 'moon' ? object.id : 'planet'}`,
    );
  }
  return t(`skyObjects.types.${object.kind === 'deepSky' ? object.type : object.kind}`);
}

/** "Luxor", "Near Paris", or coordinates where no library place is near. */
export function formatObserverName(
  observer: Observer,
  { t, language, formatter }: Localization,
): string {
  if (observer.name !== null) {
    return observer.name;
  }
  const { place, distanceM } = findNearestLibraryPlace(observer, language);
  return distanceM <= MAXIMUM_NEARBY_DISTANCE_M
    ? t('skyObjects.observer.near', { name: place.name })
    : formatter.isolateText(formatCoordinates(observer, 'decimal'));
}
