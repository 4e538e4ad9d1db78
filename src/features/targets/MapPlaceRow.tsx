import type { ReactElement } from 'react';

import type { MapPlace } from '../../core/map/places/MapPlace';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { describePlace, getPlaceName } from '../map/places/describePlace';
import { PLACE_ICON_NAMES } from '../map/places/placeIcons';
import { highlightMatch } from './add/LibraryPlaceRow';
import { PlaceRow, type PlaceRowProps } from './PlaceRow';

interface MapPlaceRowProps extends Pick<PlaceRowProps, 'trueHeadingDeg' | 'onPress'> {
  readonly place: MapPlace;
  readonly query: string;
  /** Replaces the kind and the height. */
  readonly subtitle?: string;
}

/** A search result from a downloaded area. */
export function MapPlaceRow({
  place,
  query,
  subtitle,
  ...rowProps
}: MapPlaceRowProps): ReactElement {
  const localization = useLocalization();
  const name = getPlaceName(place, localization);
  return (
    <PlaceRow
      {...rowProps}
      icon={PLACE_ICON_NAMES[place.kind]}
      position={place}
      title={localization.isRightToLeft ? name : highlightMatch(name, query)}
      subtitle={subtitle ?? describePlace(place, localization)}
    />
  );
}
