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
import { GuidanceFeedback } from './GuidanceFeedback';
import { selectManeuver } from './selectManeuver';
import type { TrailGuidance } from './TrailGuidance';

const UPDATE_INTERVAL_MS = 200;
/** Wider than for a distant target, because the aim point is only a few steps ahead. */
const TRAIL_TOLERANCE: CourseTolerance = { enterDeg: 20, exitDeg: 35 };

/** Publishes the guidance of `track`. Sensor batches drive it, since timers stop in the background. */
export function startGuidance(
  runtime: Runtime,
  track: ActiveTrack,
  output: MutableObservable<TrailGuidance | null>,
): Unsubscribe {
  const feedback = new GuidanceFeedback(runtime);
  let planningWork: SlicedWork | null = null;
  let updateTimestampMs = -Infinity;

  function createTrailGuidance(
    guide: TrailGuide,
    guidance: RouteGuidance & Pick<TrailGuidance, 'route' | 'progressM'>,
  ): TrailGuidance {
    const { bearingDeg, checkpoints, remainingDistanceM, status, trailDistanceM } = guidance;
    // A phone that is not visible is probably in a pocket, where its heading is not the user's.
    const headingDeg = runtime.isForeground.getValue() ? track.headingDeg.getValue() : null;
    const turnDeg = headingDeg === null ? null : normalizeSignedDegrees(bearingDeg - headingDeg);
    const wasOnCourse = output.getValue()?.isOnCourse ?? false;
    const isOnCourse =
      turnDeg !== null && isWithinCourseTolerance(turnDeg, wasOnCourse, TRAIL_TOLERANCE);
    const upcoming = checkpoints.at(0);
    const detourM = status === 'off_trail' ? trailDistanceM : 0;
    return {
      ...guidance,
      direction: guide.getState().direction,
      magneticBearingDeg: normalizeDegrees(
        bearingDeg - track.status.getValue().state.magneticNorthDeg,
      ),
      turnDeg,
      isOnCourse,
      maneuver: selectManeuver(guidance, isOnCourse ? null : turnDeg),
      nextCheckpoint:
        track.getCheckpoints().find(({ pointRef }) => pointRef === upcoming?.trailIndex) ?? null,
      legDistanceM: upcoming === undefined ? remainingDistanceM : upcoming.distanceM + detourM,
    };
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
    const status = track.status.getValue();
    const guidance = guide.updateGuidance(status);
    planningWork = guidance === null ? guide.planRoute(status) : null;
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
    // A distant fix locates the user only when the next one agrees with it.
    subscribeWhile(
      output,
      (guidance) => guidance?.isPositionUncertain ?? false,
      () => runtime.position.requireAdaptiveRefresh(FAST_INTERVAL_MS),
    ),
    () => output.setValue(null),
  );
}
