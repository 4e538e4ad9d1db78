import { computeSphericalDistanceM } from '../../../../core/geodesy/distance';
import {
  findNearestLibraryPlace,
  listMajorLibraryPlaces,
} from '../../../../core/library/nearbyPlaces';
import type { Language } from '../../../../core/locale/Language';
import { computeBoundsCenter, type MapBounds } from '../../../../core/map/viewport';
import { truncateText } from '../../../../core/text/unicode';
import { MAXIMUM_MAP_NAME_LENGTH } from '../../../../store/offlineMaps';

/** More than half the diagonal of the largest download. */
const MAXIMUM_RADIUS_M = 100_000;

/** The largest city of `bounds`, or else the nearest library place. It needs no network. */
export function suggestAreaName(bounds: MapBounds, language: Language): string {
  const center = computeBoundsCenter(bounds);
  const cornerDistanceM = computeSphericalDistanceM(center, {
    lat: bounds.north,
    lon: bounds.east,
  });
  const radiusM = Math.min(cornerDistanceM, MAXIMUM_RADIUS_M);
  const cities = listMajorLibraryPlaces({
    center,
    radiusM,
    categories: ['city'],
    language,
    limit: 1,
  });
  const { name } = cities.at(0) ?? findNearestLibraryPlace(center, language).place;
  return truncateText(name, MAXIMUM_MAP_NAME_LENGTH);
}
