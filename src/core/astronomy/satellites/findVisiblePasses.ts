import type { LatLon } from '../../geodesy/LatLon';
import type { SlicedWork } from '../../state/SlicedWork';
import { MS_PER_SECOND } from '../../units/time';
import type { TimeInterval } from '../timeSearch';
import { PassPredictor, type SatellitePass } from './PassPredictor';
import type { Satellite } from './Satellite';

/** A shorter pass is over before anyone has found the satellite. */
const MINIMUM_DURATION_MS = 30 * MS_PER_SECOND;
/** Revolutions per day at a height of 2,000 km. */
const MINIMUM_LOW_ORBIT_MEAN_MOTION = 11.25;

/** Higher satellites are too faint for the unaided eye. */
export function isInLowOrbit({ elements }: Satellite): boolean {
  return elements.MEAN_MOTION >= MINIMUM_LOW_ORBIT_MEAN_MOTION;
}

/** The arcs in which a low satellite is sunlit and above 10° in a dark sky, in time order. */
export function* findVisiblePasses(
  satellites: readonly Satellite[],
  location: LatLon,
  interval: TimeInterval,
): SlicedWork<SatellitePass[]> {
  const predictor = new PassPredictor(location, interval.startTimeMs);
  const darkIntervals = predictor.findDarkIntervals(interval);
  const lowSatellites = satellites.filter(isInLowOrbit);
  const passes: SatellitePass[] = [];
  for (let index = 0; index < lowSatellites.length; index++) {
    for (const darkInterval of darkIntervals) {
      passes.push(...predictor.findSunlitPasses(lowSatellites[index], darkInterval));
      yield index / lowSatellites.length;
    }
  }
  return passes
    .filter(({ start, end }) => end.timeMs - start.timeMs >= MINIMUM_DURATION_MS)
    .sort((first, second) => first.start.timeMs - second.start.timeMs);
}
