import type { LatLon } from '../../geodesy/LatLon';
import type { SlicedWork } from '../../state/SlicedWork';
import { MS_PER_DAY, MS_PER_MINUTE } from '../../units/time';
import { computeSeparationDeg } from '../frames';
import { getBody, NAKED_EYE_PLANET_IDS } from '../SkyObject';
import {
  computeIntervalFraction,
  containsTime,
  createIntervalAround,
  findMinimumTimeMs,
  type TimeInterval,
} from '../timeSearch';
import {
  createGeocentricTrajectory,
  createTopocentricTrajectory,
  type Trajectory,
} from '../trajectory';
import type { Approach, Conjunction } from './SkyEvent';
import { listViewingTimesMs, selectBestTimeMs } from './visibility';

type BodyPair = Conjunction['bodyIds'];

/** Design decision: two bodies within 3° fit in the field of common binoculars. */
const MAXIMUM_SEPARATION_DEG = 3;
const SCAN_STEP_MS = 2 * MS_PER_DAY;
const COARSE_TOLERANCE_MS = 30 * MS_PER_MINUTE;
/** Exceeds the error in separation that interpolating at `NODE_SPACINGS_DAYS` causes. */
const COARSE_MARGIN_DEG = 0.5;
const SCANNED_BODY_IDS = ['moon', ...NAKED_EYE_PLANET_IDS] as const;
const NODE_SPACINGS_DAYS = { moon: 4, mercury: 6, venus: 16, mars: 24, jupiter: 32, saturn: 32 };

interface PairScan {
  readonly bodyIds: BodyPair;
  /** Indexes into `SCANNED_BODY_IDS`. */
  readonly firstIndex: number;
  readonly secondIndex: number;
  lastSeparationDeg: number;
  isApproaching: boolean;
}

function createPairScans(): PairScan[] {
  return NAKED_EYE_PLANET_IDS.flatMap((planetId) => {
    const secondIndex = SCANNED_BODY_IDS.indexOf(planetId);
    return SCANNED_BODY_IDS.slice(0, secondIndex).map((bodyId, firstIndex): PairScan => ({
      bodyIds: [bodyId, planetId],
      firstIndex,
      secondIndex,
      lastSeparationDeg: 0,
      isApproaching: false,
    }));
  });
}

function findApproach(
  [first, second]: Trajectory[],
  interval: TimeInterval,
  toleranceMs: number,
): Approach {
  const computePairSeparationDeg = (timeMs: number): number =>
    computeSeparationDeg(first(timeMs), second(timeMs));
  const timeMs = findMinimumTimeMs(computePairSeparationDeg, interval, toleranceMs);
  return { timeMs, separationDeg: computePairSeparationDeg(timeMs) };
}

function findViewing(bodyIds: BodyPair, location: LatLon, eventTimeMs: number): Approach | null {
  const [first, second] = bodyIds.map((id) =>
    createTopocentricTrajectory(getBody(id), location, eventTimeMs),
  );
  const computePairSeparationDeg = (timeMs: number): number =>
    computeSeparationDeg(first(timeMs), second(timeMs));
  const timeMs = selectBestTimeMs(
    listViewingTimesMs([first, second], location, eventTimeMs),
    computePairSeparationDeg,
  );
  return timeMs === null ? null : { timeMs, separationDeg: computePairSeparationDeg(timeMs) };
}

/** Null when the least separation in `bracket` is `MAXIMUM_SEPARATION_DEG` or more. */
function refineConjunction(
  bodyIds: BodyPair,
  coarseTrajectories: Trajectory[],
  bracket: TimeInterval,
  location: LatLon,
): Conjunction | null {
  const estimate = findApproach(coarseTrajectories, bracket, COARSE_TOLERANCE_MS);
  if (estimate.separationDeg > MAXIMUM_SEPARATION_DEG + COARSE_MARGIN_DEG) {
    return null;
  }
  // The error of `estimate.timeMs` is up to 2 hours with the Moon, and a day for two planets.
  const radiusMs = bodyIds[0] === 'moon' ? MS_PER_DAY / 8 : SCAN_STEP_MS;
  const approach = findApproach(
    bodyIds.map((id) => createGeocentricTrajectory(getBody(id))),
    createIntervalAround(estimate.timeMs, radiusMs),
    MS_PER_MINUTE,
  );
  return approach.separationDeg < MAXIMUM_SEPARATION_DEG
    ? {
        kind: 'conjunction',
        bodyIds,
        ...approach,
        viewing: findViewing(bodyIds, location, approach.timeMs),
      }
    : null;
}

/** Approaches within 3° among the Moon and the five naked-eye planets. */
export function* findConjunctions(
  location: LatLon,
  interval: TimeInterval,
): SlicedWork<Conjunction[]> {
  const trajectories = SCANNED_BODY_IDS.map((id) =>
    createGeocentricTrajectory(getBody(id), NODE_SPACINGS_DAYS[id] * MS_PER_DAY),
  );
  const scans = createPairScans();
  const conjunctions: Conjunction[] = [];
  const firstStepIndex = Math.floor(interval.startTimeMs / SCAN_STEP_MS) - 1;
  const lastStepIndex = Math.ceil(interval.endTimeMs / SCAN_STEP_MS) + 1;

  for (let stepIndex = firstStepIndex; stepIndex <= lastStepIndex; stepIndex++) {
    const timeMs = stepIndex * SCAN_STEP_MS;
    const positionsKm = trajectories.map((computePositionKm) => computePositionKm(timeMs));
    for (const scan of scans) {
      const { bodyIds, firstIndex, secondIndex } = scan;
      const separationDeg = computeSeparationDeg(positionsKm[firstIndex], positionsKm[secondIndex]);
      const isApproaching = separationDeg < scan.lastSeparationDeg;
      if (scan.isApproaching && !isApproaching) {
        const bracket = createIntervalAround(timeMs - SCAN_STEP_MS, SCAN_STEP_MS);
        const pair = [trajectories[firstIndex], trajectories[secondIndex]];
        const conjunction = refineConjunction(bodyIds, pair, bracket, location);
        if (conjunction !== null && containsTime(interval, conjunction.timeMs)) {
          conjunctions.push(conjunction);
        }
      }
      scan.lastSeparationDeg = separationDeg;
      scan.isApproaching = isApproaching;
    }
    yield computeIntervalFraction(interval, timeMs);
  }
  return conjunctions;
}
