import type { ReactElement, ReactNode } from 'react';

import { findMatchedRange } from '../../../core/library/findMatchedRange';
import type { LibraryPlace } from '../../../core/library/LibraryPlace';
import type { Localization } from '../../../i18n/Localization';
import { AppText } from '../../../ui/components/AppText';
import { TARGET_ICON_NAMES } from '../../../ui/components/targetIconNames';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { PlaceRow, type PlaceRowProps } from '../PlaceRow';

interface LibraryPlaceRowProps extends Pick<PlaceRowProps, 'trueHeadingDeg' | 'onPress'> {
  readonly place: LibraryPlace;
  readonly query: string;
}

export function highlightMatch(name: string, query: string): ReactNode {
  const range = findMatchedRange(name, query);
  return range === null ? (
    name
  ) : (
    <>
      {name.slice(0, range.startIndex)}
      <AppText variant="titleMedium" color="primary">
        {name.slice(range.startIndex, range.endIndex)}
      </AppText>
      {name.slice(range.endIndex)}
    </>
  );
}

/** A region identifies a town better than its category, which the icon shows, and both would wrap. */
export function describeLibraryPlace(
  { category, regionName, countryName }: LibraryPlace,
  { t }: Localization,
): string {
  return [regionName || t(`targets.icons.${category}`), countryName].filter(Boolean).join(' · ');
}

export function LibraryPlaceRow({ place, query, ...rowProps }: LibraryPlaceRowProps): ReactElement {
  const localization = useLocalization();
  return (
    <PlaceRow
      {...rowProps}
      icon={TARGET_ICON_NAMES[place.category]}
      position={place}
      // A text span inside a word can break the joining and the order of its letters.
      title={localization.isRightToLeft ? place.name : highlightMatch(place.name, query)}
      subtitle={describeLibraryPlace(place, localization)}
    />
  );
}
