import type { LatLon } from '../../../core/geodesy/LatLon';
import type { LibraryPlace } from '../../../core/library/LibraryPlace';
import type { MapPlace } from '../../../core/map/places/MapPlace';
import { truncateText } from '../../../core/text/unicode';
import type { Localization } from '../../../i18n/Localization';
import type { PickedPhoto } from '../../../runtime/pickPhoto';
import { MAXIMUM_TARGET_NAME_LENGTH, type TargetIcon } from '../../../store/targets';
import { getPlaceName } from '../../map/places/describePlace';
import { PLACE_TARGET_ICONS } from '../../map/places/placeIcons';
import type { TargetFormValues } from '../form/TargetFields';
import { describeNearestPlace } from '../locationTexts';

/** A position that a source has found, with its suggestions for the form. */
export interface ChosenPlace extends LatLon {
  readonly alt?: number | null;
  readonly accuracyM?: number | null;
  readonly name?: string;
  readonly note?: string;
  readonly icon?: TargetIcon;
  /** For a tab that is not a source itself. */
  readonly source?: 'coords' | 'note' | 'library' | 'map';
}

export function convertLibraryPlace({
  lat,
  lon,
  altitudeM,
  name,
  category,
}: LibraryPlace): ChosenPlace {
  return { lat, lon, alt: altitudeM, name, icon: category };
}

export function convertMapPlace(place: MapPlace, localization: Localization): ChosenPlace {
  const { lat, lon, altitudeM, kind } = place;
  const name = getPlaceName(place, localization);
  return { lat, lon, alt: altitudeM, name, icon: PLACE_TARGET_ICONS[kind], source: 'map' };
}

/** Names `position` after the nearest library place, with no network. */
export function suggestPlaceName(position: LatLon, localization: Localization): string {
  return describeNearestPlace(position, localization, ({ name }) => name);
}

export function convertPhoto(
  { location }: PickedPhoto,
  localization: Localization,
): ChosenPlace | undefined {
  return location ? { ...location, name: suggestPlaceName(location, localization) } : undefined;
}

/** A name that is too long is shortened, and its whole text goes into the note. */
export function suggestFormValues(
  place: ChosenPlace | null,
): Pick<TargetFormValues, 'name' | 'note' | 'icon'> {
  const fullName = place?.name ?? '';
  const name = truncateText(fullName, MAXIMUM_TARGET_NAME_LENGTH);
  const noteLines = [name === fullName ? '' : fullName, place?.note];
  return { name, note: noteLines.filter(Boolean).join('\n'), icon: place?.icon ?? null };
}
