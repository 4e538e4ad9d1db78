import { formatCoordinates } from '../../core/coordinates/formatCoordinates';
import { MAXIMUM_LOCATION_TEXT_LENGTH } from '../../core/coordinates/parseLocation';
import type { LatLon } from '../../core/geodesy/LatLon';
import type { LibraryPlace } from '../../core/library/LibraryPlace';
import { findNearestLibraryPlace } from '../../core/library/nearbyPlaces';
import type { Localization } from '../../i18n/Localization';
import type { LocationTextError, ResolvedLocation } from './model/resolveLocationText';

/** Beyond this distance, a description states the distance instead of "Near". */
const NEAR_DISTANCE_M = 25_000;

function formatFullName({ name, regionName, countryName }: LibraryPlace): string {
  return [name, regionName, countryName].filter(Boolean).join(' · ');
}

export function describeNearestPlace(
  position: LatLon,
  { t, formatter, language }: Localization,
  formatName = formatFullName,
): string {
  const { place, distanceM } = findNearestLibraryPlace(position, language);
  const name = formatName(place);
  return distanceM <= NEAR_DISTANCE_M
    ? t('targets.place.near', { name })
    : t('targets.place.far', { name, distance: formatter.formatDistance(distanceM).text });
}

/** One sentence for each step between the text and `location`. */
export function listDerivationTexts(
  { locality, isCompletedByReference, offset }: Omit<ResolvedLocation, 'alt'>,
  { t, formatter }: Localization,
): string[] {
  const texts: string[] = [];
  if (locality) {
    texts.push(t('targets.coordinates.completedByLocality', { name: formatFullName(locality) }));
  }
  if (isCompletedByReference) {
    texts.push(t('targets.coordinates.completedByPosition'));
  }
  if (offset) {
    const { origin, distanceM, trueBearingDeg } = offset;
    texts.push(
      t('targets.coordinates.offset', {
        distance: formatter.formatDistance(distanceM).text,
        bearing: formatter.formatAngle(trueBearingDeg, Number.isInteger(trueBearingDeg) ? 0 : 1)
          .text,
        origin: formatter.isolateText(formatCoordinates(origin, 'decimal')),
      }),
    );
  }
  return texts;
}

export function describeLocationError(
  { error, axis, shortPlusCode }: LocationTextError,
  { t, formatter }: Localization,
): string {
  if (error === 'out_of_range') {
    return t(axis === 'lon' ? 'targets.errors.longitudeRange' : 'targets.errors.latitudeRange');
  }
  if (error === 'needs_geocoding' && shortPlusCode !== undefined) {
    return t('targets.errors.uncertainLocality');
  }
  return t(`targets.errors.${error}`, {
    maximum: formatter.formatNumber(MAXIMUM_LOCATION_TEXT_LENGTH),
  });
}
