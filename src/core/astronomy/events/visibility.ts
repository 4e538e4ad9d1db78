import type { LatLon } from '../../geodesy/LatLon';
import { clampToRange } from '../../math/numbers';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../units/time';
import { computeAirlessAltitudeDeg } from '../frames';
import { TWILIGHT_ALTITUDES_DEG } from '../night';
import { findIntervalsAboveHorizon } from '../riseAndSet';
import { getBody, type SolarSystemBody } from '../SkyObject';
import type { TimeInterval } from '../timeSearch';
import { createTopocentricTrajectory, type Trajectory } from '../trajectory';

const VIEWING_RADIUS_MS = 12 * MS_PER_HOUR;
const VIEWING_STEP_MS = 15 * MS_PER_MINUTE;
/** Design decision: terrain and haze usually hide a body below an altitude of 5°. */
const MINIMUM_VIEWING_ALTITUDE_DEG = 5;

/** The element of `timesMs` with the lowest `computeCost`. Null when `timesMs` is empty. */
export function selectBestTimeMs(
  timesMs: readonly number[],
  computeCost: (unixTimeMs: number) => number,
): number | null {
  const costs = timesMs.map(computeCost);
  return timesMs[costs.indexOf(Math.min(...costs))] ?? null;
}

/** The time in `interval` that is nearest to `peakTimeMs` while `body` is above the horizon. */
export function findVisiblePeakTimeMs(
  body: SolarSystemBody,
  location: LatLon,
  interval: TimeInterval,
  peakTimeMs: number,
): number | null {
  const timesMs = findIntervalsAboveHorizon(body, location, interval).map(
    ({ startTimeMs, endTimeMs }) => clampToRange(peakTimeMs, startTimeMs, endTimeMs),
  );
  return selectBestTimeMs(timesMs, (timeMs) => Math.abs(timeMs - peakTimeMs));
}

/**
 * The quarter hours within 12 hours of `eventTimeMs` at which civil twilight has ended and each of
 * the topocentric `trajectories` is at least 5° high.
 */
export function listViewingTimesMs(
  trajectories: readonly Trajectory[],
  location: LatLon,
  eventTimeMs: number,
): number[] {
  const computeSunVector = createTopocentricTrajectory(getBody('sun'), location, eventTimeMs);
  const firstStepIndex = Math.ceil((eventTimeMs - VIEWING_RADIUS_MS) / VIEWING_STEP_MS);
  const stepCount = (2 * VIEWING_RADIUS_MS) / VIEWING_STEP_MS;
  return Array.from(
    { length: stepCount },
    (_, index) => (firstStepIndex + index) * VIEWING_STEP_MS,
  ).filter(
    (timeMs) =>
      computeAirlessAltitudeDeg(computeSunVector(timeMs)) < TWILIGHT_ALTITUDES_DEG.civil &&
      trajectories.every(
        (computeVector) =>
          computeAirlessAltitudeDeg(computeVector(timeMs)) >= MINIMUM_VIEWING_ALTITUDE_DEG,
      ),
  );
}
