import type { TFunction } from 'i18next';

import type { LocationParseError } from '../../../core/coordinates/LocationParseResult';

export function describeLocationError({ error, axis }: LocationParseError, t: TFunction): string {
  if (error === 'out_of_range') {
    return t(axis === 'lon' ? 'targets.errors.longitudeRange' : 'targets.errors.latitudeRange');
  }
  return t(`targets.errors.${error}`);
}
