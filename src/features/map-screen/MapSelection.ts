import type { LatLon } from '../../core/geodesy/LatLon';
import type { MapPlace } from '../../core/map/places/MapPlace';
import type { Localization } from '../../i18n/Localization';
import type { DestinationAppearance, Place } from '../../runtime/destinations/Destination';
import { getPlaceName } from '../map/places/describePlace';
import { PLACE_TARGET_ICONS } from '../map/places/placeIcons';

/** What the panel describes. Every `LocatedDestination` is one. */
export interface MapSelection extends Place, DestinationAppearance {
  /** The ID of a destination. A place of the map and a dropped pin have none. */
  readonly id?: string;
  /** Without it, the panel shows the coordinates. */
  readonly caption?: string;
  /** Why the position may be outdated. */
  readonly warnings?: readonly string[];
}

export function selectMapPlace(place: MapPlace, localization: Localization): MapSelection {
  return {
    lat: place.lat,
    lon: place.lon,
    altitudeM: place.altitudeM,
    name: getPlaceName(place, localization),
    caption: localization.t(`map.kinds.${place.kind}`),
    colour: null,
    icon: PLACE_TARGET_ICONS[place.kind] ?? 'flag',
  };
}

export function selectPosition({ lat, lon }: LatLon, { t }: Localization): MapSelection {
  return { lat, lon, name: t('map.droppedPin'), colour: null, icon: 'flag' };
}
