import { AngleFromSun, SearchMaxElongation, SearchRelativeLongitude } from 'astronomy-engine';

import type { LatLon } from '../../geodesy/LatLon';
import type { SlicedWork } from '../../state/SlicedWork';
import { MS_PER_DAY } from '../../units/time';
import { ENGINE_BODIES } from '../ephemeris';
import { computeAirlessAltitudeDeg } from '../frames';
import { getBody, PLANET_IDS, type PlanetId } from '../SkyObject';
import type { TimeInterval } from '../timeSearch';
import { createTopocentricTrajectory } from '../trajectory';
import type { PlanetEvent } from './SkyEvent';
import { listViewingTimesMs, selectBestTimeMs } from './visibility';

function searchNextEvent(
  planetId: PlanetId,
  startTimeMs: number,
): Pick<PlanetEvent, 'timeMs' | 'type' | 'elongationDeg'> {
  const body = ENGINE_BODIES[planetId];
  if (planetId === 'mercury' || planetId === 'venus') {
    const { time, visibility, elongation } = SearchMaxElongation(body, new Date(startTimeMs));
    const type = visibility === 'morning' ? 'morningElongation' : 'eveningElongation';
    return { timeMs: time.date.getTime(), type, elongationDeg: elongation };
  }
  const time = SearchRelativeLongitude(body, 0, new Date(startTimeMs));
  return {
    timeMs: time.date.getTime(),
    type: 'opposition',
    elongationDeg: AngleFromSun(body, time),
  };
}

function findViewing(
  planetId: PlanetId,
  location: LatLon,
  eventTimeMs: number,
): PlanetEvent['viewing'] {
  const computeVector = createTopocentricTrajectory(getBody(planetId), location, eventTimeMs);
  const timeMs = selectBestTimeMs(
    listViewingTimesMs([computeVector], location, eventTimeMs),
    (unixTimeMs) => -computeAirlessAltitudeDeg(computeVector(unixTimeMs)),
  );
  return timeMs === null ? null : { timeMs };
}

/** Oppositions of the outer planets and greatest elongations of the inner ones. */
export function* findPlanetEvents(
  location: LatLon,
  interval: TimeInterval,
): SlicedWork<PlanetEvent[]> {
  const events: PlanetEvent[] = [];
  for (const planetId of PLANET_IDS) {
    const progressFraction = PLANET_IDS.indexOf(planetId) / PLANET_IDS.length;
    let startTimeMs = interval.startTimeMs;
    while (startTimeMs < interval.endTimeMs) {
      const event = searchNextEvent(planetId, startTimeMs);
      yield progressFraction;
      if (event.timeMs < interval.endTimeMs) {
        events.push({
          kind: 'planet',
          planetId,
          ...event,
          viewing: findViewing(planetId, location, event.timeMs),
        });
      }
      startTimeMs = event.timeMs + MS_PER_DAY;
      yield progressFraction;
    }
  }
  return events;
}
