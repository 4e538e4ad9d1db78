import type { LatLon } from '../../geodesy/LatLon';
import type { SlicedWork } from '../../state/SlicedWork';
import type { TimeInterval } from '../timeSearch';
import { findLunarEclipses, findSolarEclipses } from './eclipses';
import { findConjunctions } from './findConjunctions';
import { findMeteorShowers } from './findMeteorShowers';
import { findPlanetEvents } from './findPlanetEvents';
import { getDisplayTimeMs, type SkyEvent } from './SkyEvent';

/** Every event in `interval`, in time order. The yielded fraction restarts for each kind. */
export function* findSkyEvents(location: LatLon, interval: TimeInterval): SlicedWork<SkyEvent[]> {
  const events = [
    ...(yield* findSolarEclipses(location, interval)),
    ...(yield* findLunarEclipses(location, interval)),
    ...(yield* findPlanetEvents(location, interval)),
    ...(yield* findConjunctions(location, interval)),
    ...(yield* findMeteorShowers(location, interval)),
  ];
  return events.sort((first, second) => getDisplayTimeMs(first) - getDisplayTimeMs(second));
}
