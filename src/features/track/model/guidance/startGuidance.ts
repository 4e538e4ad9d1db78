import { combineCertainties } from '../../../../core/guidance/certainty';
import { type CourseTolerance, isWithinCourseTolerance } from '../../../../core/guidance/onCourse';
import { normalizeDegrees, normalizeSignedDegrees } from '../../../../core/math/angles';
import { FAST_INTERVAL_MS } from '../../../../core/position/refreshInterval';
import { combineSubscriptions } from '../../../../core/state/EventStream';
import { type MutableObservable, subscribeWhile } from '../../../../core/state/Observable';
import type { SlicedWork } from '../../../../core/state/SlicedWork';
import type { RouteGuidance } from '../../../../core/track/guidance/RouteGuidance';
import type { TrailGuide } from '../../../../core/track/guidance/TrailGuide';
import type { Runtime } from '../../../../runtime/Runtime';
import { runSlice } from '../../../../runtime/Task';
import type { Unsubscribe } from '../../../../services/Unsubscribe';
import type { ActiveTrack } from '../ActiveTrack';
import { getCarName } from '../parkedCar';
import { GuidanceFeedback } from './GuidanceFeedback';
import { type Facing, readFacing } from './readFacing';
import { selectManeuver } from './selectManeuver';
import type { TrailGuidance } from './TrailGuidance';

const UPDATE_INTERVAL_MS = 200;
/** Wider than for a distant target, because the aim point is only a few steps ahead. */
const TRAIL_TOLERANCE: CourseTolerance = { enterDeg: 20, exitDeg: 35 };
/** A checkpoint within 10 m of the entrance, or of where the recording stopped, names that place. */
export const SAME_PLACE_DISTANCE_M = 10;

function computeTurn(
  { bearingDeg, certainty }: RouteGuidance,
  facing: Facing | null,
  previous: TrailGuidance | null,
): Pick<TrailGuidance, 'turnDeg' | 'turnCertainty' | 'isOnCourse'> {
  if (facing === null || certainty === 'unknown') {
    return { turnDeg: null, turnCertainty: 'unknown', isOnCourse: false };
  }
  const turnDeg = normalizeSignedDegrees(bearingDeg - facing.bearingDeg);
  return {
    turnDeg,
    turnCertainty: combineCertainties(certainty, facing.certainty),
    isOnCourse: isWithinCourseTolerance(turnDeg, previous?.isOnCourse ?? false, TRAIL_TOLERANCE),
  };
}

function selectLeg({
  checkpoints,
  entrance,
  remainingDistanceM,
}: RouteGuidance): Pick<TrailGuidance, 'legTarget' | 'legDistanceM'> {
  const checkpointDistanceM = checkpoints.at(0)?.distanceM ?? Infinity;
  if (entrance !== null && entrance.distanceM + SAME_PLACE_DISTANCE_M < checkpointDistanceM) {
    return { legTarget: 'entrance', legDistanceM: entrance.distanceM };
  }
  return checkpoints.length > 0
    ? { legTarget: 'checkpoint', legDistanceM: checkpointDistanceM }
    : { legTarget: 'destination', legDistanceM: remainingDistanceM };
}

/** Publishes the guidance of `track`. Sensor batches drive it, since timers stop in the background. */
export function startGuidance(
  runtime: Runtime,
  track: ActiveTrack,
  output: MutableObservable<TrailGuidance | null>,
): Unsubscribe {
  const channel = runtime.guidanceOutput.openChannel();
  const feedback = new GuidanceFeedback(runtime, channel);
  let planningWork: SlicedWork | null = null;
  let updateTimestampMs = -Infinity;

  function createTrailGuidance(
    guide: TrailGuide,
    guidance: RouteGuidance & Pick<TrailGuidance, 'route' | 'progressM'>,
  ): TrailGuidance {
    const { magneticNorthDeg } = track.status.getValue().state;
    const turn = computeTurn(guidance, readFacing(runtime, track), output.getValue());
    const upcoming = guidance.checkpoints.at(0);
    const nextCheckpoint =
      track.getCheckpoints().find(({ pointRef }) => pointRef === upcoming?.trailIndex) ?? null;
    const isAtCheckpoint = (upcoming?.distanceM ?? Infinity) <= SAME_PLACE_DISTANCE_M;
    return {
      ...guidance,
      ...turn,
      ...selectLeg(guidance),
      direction: guide.getState().direction,
      destinationName: getCarName(track.getMetadata()),
      magneticBearingDeg: normalizeDegrees(guidance.bearingDeg - magneticNorthDeg),
      maneuver: selectManeuver(guidance, {
        ...turn,
        localCheckpoint: isAtCheckpoint ? nextCheckpoint : null,
      }),
      nextCheckpoint,
    };
  }

  /** Reads the status at its first slice, so that it matches the trail. */
  function* planRoute(guide: TrailGuide): SlicedWork {
    yield* guide.planRoute(track.status.getValue());
  }

  function updateGuidance(): void {
    const guide = track.getGuide();
    const { clock } = runtime.services;
    const timestampMs = clock.getMonotonicTimeMs();
    if (guide === null || timestampMs - updateTimestampMs < UPDATE_INTERVAL_MS) {
      return;
    }
    if (planningWork !== null && !runSlice(planningWork, () => clock.getMonotonicTimeMs()).done) {
      return;
    }
    const guidance = guide.updateGuidance(track.status.getValue());
    planningWork = guidance === null ? planRoute(guide) : null;
    const routeProgress = guide.getRouteProgress();
    if (guidance !== null && routeProgress !== null) {
      const trailGuidance = createTrailGuidance(guide, { ...guidance, ...routeProgress });
      updateTimestampMs = timestampMs;
      output.setValue(trailGuidance);
      feedback.handleGuidance(trailGuidance);
    }
  }

  return combineSubscriptions(
    track.headingDeg.retainSource(),
    track.status.subscribe(updateGuidance),
    // A distant fix locates the user only when the next one agrees with it, and the course of a
    // carried phone must follow a turn within seconds.
    subscribeWhile(
      output,
      (guidance) =>
        guidance?.isPositionUncertain === true || track.status.getValue().lastStep !== null,
      () => runtime.position.requireAdaptiveRefresh(FAST_INTERVAL_MS),
    ),
    () => channel.closeChannel(),
    () => output.setValue(null),
  );
}
