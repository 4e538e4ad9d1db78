import lookUpTimeZone from '@photostructure/tz-lookup';

import { formatCoordinates } from '../../../core/coordinates/formatCoordinates';
import type { LatLon } from '../../../core/geodesy/LatLon';
import { findNearestLibraryPlace } from '../../../core/library/nearbyPlaces';
import type { Localization } from '../../../i18n/Localization';
import type { KnownPosition, SkyPlace } from '../../../store/storedPositions';

/** The place for which the sky is computed. A `current` observer is within 1 km of the fix. */
export interface Observer extends LatLon {
  readonly source: 'current' | 'lastKnown' | 'chosen';
  /** The name of a chosen library place. `formatObserverName` names every observer. */
  readonly name: string | null;
  /** IANA name. It is the device's for a `current` observer, and that of the place otherwise. */
  readonly timeZone: string;
  /** True for a chosen place at which the user is not. No guidance may use it. */
  readonly isPlanned?: boolean;
}

/**
 * - `chosenPlace`: a place chosen for planning applies until the user clears it.
 * - `currentFix`: where the user is, for a direction that they will face. It ignores such a place.
 *
 * With both, a place chosen as the position applies only while no fix is current or newer.
 */
export type ObserverPriority = 'chosenPlace' | 'currentFix';

interface ObserverInputs {
  readonly priority: ObserverPriority;
  readonly chosenPlace: SkyPlace | null;
  readonly knownPosition: KnownPosition | null;
  readonly hasCurrentFix: boolean;
  readonly deviceTimeZone: string;
}

export function findTimeZone({ lat, lon }: LatLon): string {
  const timeZone = lookUpTimeZone(lat, lon);
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return timeZone;
  } catch {
    // The time zone database of an old system lacks recent names, such as Europe/Kyiv.
    return 'UTC';
  }
}

/** Null when the device has never had a fix and no place is chosen. */
export function selectObserver(inputs: ObserverInputs): Observer | null {
  const { priority, chosenPlace, knownPosition, hasCurrentFix, deviceTimeZone } = inputs;
  if (chosenPlace !== null) {
    const { lat, lon, name, purpose, unixTimeMs } = chosenPlace;
    const hasNewerFix =
      knownPosition !== null && (hasCurrentFix || knownPosition.unixTimeMs > unixTimeMs);
    const isPosition = purpose !== 'planning' && !hasNewerFix;
    const isPlanned = !isPosition && purpose !== 'position' && priority === 'chosenPlace';
    if (isPosition || isPlanned) {
      return { source: 'chosen', lat, lon, name, timeZone: findTimeZone(chosenPlace), isPlanned };
    }
  }
  if (knownPosition === null) {
    return null;
  }
  const { lat, lon } = knownPosition;
  return hasCurrentFix
    ? { source: 'current', lat, lon, name: null, timeZone: deviceTimeZone }
    : { source: 'lastKnown', lat, lon, name: null, timeZone: findTimeZone(knownPosition) };
}

const MAXIMUM_NEARBY_DISTANCE_M = 50_000;

/** "Luxor", "Near Paris", or coordinates where no library place is near. */
export function formatObserverName(
  observer: Observer,
  { t, language, formatter }: Localization,
): string {
  if (observer.name !== null) {
    return observer.name;
  }
  const { place, distanceM } = findNearestLibraryPlace(observer, language);
  return distanceM <= MAXIMUM_NEARBY_DISTANCE_M
    ? t('skyObjects.observer.near', { name: place.name })
    : formatter.isolateText(formatCoordinates(observer, 'decimal'));
}
