import type { MapPlace } from '../../../core/map/places/MapPlace';
import type { Localization } from '../../../i18n/Localization';

/** An unnamed place, such as a fountain, is called by its kind. */
export function getPlaceName({ name, kind }: MapPlace, { t }: Localization): string {
  return name === '' ? t(`map.kinds.${kind}`) : name;
}

/** "Peak · 2,454 m". */
export function describePlace(
  { kind, altitudeM }: MapPlace,
  { t, formatter }: Localization,
): string {
  const kindText = t(`map.kinds.${kind}`);
  return altitudeM === null ? kindText : `${kindText} · ${formatter.formatLength(altitudeM).text}`;
}
