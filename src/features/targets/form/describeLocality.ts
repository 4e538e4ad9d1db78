import type { TFunction } from 'i18next';

import type { LibraryPlace } from '../../../core/library/LibraryPlace';

export function describeLocality(
  { name, regionName, countryName }: LibraryPlace,
  t: TFunction,
): string {
  return t('targets.place.near', {
    name: [name, regionName, countryName].filter(Boolean).join(' · '),
  });
}
