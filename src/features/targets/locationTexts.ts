import type { TFunction } from 'i18next';

import { MAXIMUM_LOCATION_TEXT_LENGTH } from '../../core/coordinates/parseLocation';
import type { LibraryPlace } from '../../core/library/LibraryPlace';
import type { Localization } from '../../i18n/Localization';
import type { LocationTextError } from './model/resolveLocationText';

export function describeLocality(
  { name, regionName, countryName }: LibraryPlace,
  t: TFunction,
): string {
  return t('targets.place.near', {
    name: [name, regionName, countryName].filter(Boolean).join(' · '),
  });
}

export function describeLocationError(
  { error, axis }: LocationTextError,
  { t, formatter }: Localization,
): string {
  if (error === 'out_of_range') {
    return t(axis === 'lon' ? 'targets.errors.longitudeRange' : 'targets.errors.latitudeRange');
  }
  return t(`targets.errors.${error}`, {
    maximum: formatter.formatNumber(MAXIMUM_LOCATION_TEXT_LENGTH),
  });
}
