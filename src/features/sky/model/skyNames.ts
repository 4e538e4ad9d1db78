import { FEATURED_SATELLITES } from '../../../core/astronomy/satellites/Satellite';
import type { SkyObject } from '../../../core/astronomy/SkyObject';
import type { Localization } from '../../../i18n/Localization';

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
