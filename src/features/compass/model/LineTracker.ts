import { computeSphericalDistanceM } from '../../../core/geodesy/distance';
import { isRadiusExact } from '../../../core/guidance/certainty';
import { DriftEstimator } from '../../../core/guidance/DriftEstimator';
import { normalizeDegrees } from '../../../core/math/angles';
import { FixSmoother } from '../../../core/position/FixSmoother';
import { isSatelliteFix } from '../../../core/position/LocationFix';
import { createObservable, type Observable } from '../../../core/state/Observable';
import {
  createCourseHeading,
  type Heading,
  WALKING_SPEED_MPS,
} from '../../../runtime/orientation/observeHeading';
import type { Position, PositionState } from '../../../runtime/position/PositionState';
import type { Runtime } from '../../../runtime/Runtime';

/** Design value: a change of the origin below 1 m is not worth a write. */
const MINIMUM_ORIGIN_CHANGE_M = 1;

/** Estimates where the line of a locked bearing starts, where the user is, and how they drift. */
export class LineTracker {
  private readonly mutableIsLocatingOrigin = createObservable(false);
  /** While it is true, the tracker needs a fix every second, also at rest. */
  readonly isLocatingOrigin: Observable<boolean> = this.mutableIsLocatingOrigin;

  private driftEstimator = new DriftEstimator();
  private smoother: FixSmoother | null = null;
  private fixTimestampMs = -Infinity;

  constructor(private readonly runtime: Runtime) {}

  /** Call it for a new lock or direction. The origin of a line that is stored already stays. */
  resetEstimates(): void {
    const { position, store } = this.runtime;
    this.driftEstimator = new DriftEstimator();
    this.smoother = null;
    this.fixTimestampMs = position.state.getValue().position?.timestampMs ?? -Infinity;
    this.mutableIsLocatingOrigin.setValue(store.lockedBearing.getValue()?.line === null);
  }

  /** Has no effect unless `position.state` has a new fix. `heading` is where the user faces. */
  readFix(heading: Heading | null): void {
    const { isMoving, magneticField } = this.runtime;
    const state = this.runtime.position.state.getValue();
    const { status, position } = state;
    if (status !== 'active' || position === null || position.timestampMs <= this.fixTimestampMs) {
      return;
    }
    this.fixTimestampMs = position.timestampMs;
    if (this.smoother !== null) {
      this.smoother.addFix(position, isMoving.getValue());
    } else if (isSatelliteFix(position)) {
      this.smoother = new FixSmoother(position);
    }
    const declinationDeg = magneticField.getValue()?.declinationDeg ?? null;
    const course = createCourseHeading(state, declinationDeg, WALKING_SPEED_MPS);
    if (course !== null) {
      const headingDeg = heading?.source === 'compass' ? heading.magneticHeadingDeg : null;
      this.driftEstimator.addCourse(course.magneticHeadingDeg, headingDeg, position.timestampMs);
    }
  }

  /** Stores the line once the position is exact, and then follows the estimate of its origin. */
  updateLine(): void {
    const { status, position } = this.runtime.position.state.getValue();
    if (!this.isLocatingOrigin.getValue() || status !== 'active' || position === null) {
      return;
    }
    if (isRadiusExact(position.accuracyM) && !position.isSettling) {
      this.storeOrigin(position);
    }
  }

  /** `position.state`, with the smoothed position. */
  getPositionState(): PositionState {
    const state = this.runtime.position.state.getValue();
    const { position } = state;
    return position === null || this.smoother === null
      ? state
      : { ...state, position: { ...position, ...this.smoother.correctPosition(position) } };
  }

  getDriftDeg(): number {
    return this.driftEstimator.getDriftDeg();
  }

  private storeOrigin({ lat, lon }: Position): void {
    const { magneticField, store } = this.runtime;
    const lock = store.lockedBearing.getValue();
    const field = magneticField.getValue();
    if (lock === null || field === null || this.smoother === null) {
      return;
    }
    const start = this.smoother.locateStart();
    if (lock.line === null) {
      const trueBearingDeg = normalizeDegrees(lock.magneticBearingDeg + field.declinationDeg);
      const line = { origin: start ?? { lat, lon }, trueBearingDeg };
      store.lockedBearing.setValue({ ...lock, line });
    } else if (
      start !== null &&
      computeSphericalDistanceM(start, lock.line.origin) >= MINIMUM_ORIGIN_CHANGE_M
    ) {
      store.lockedBearing.setValue({ ...lock, line: { ...lock.line, origin: start } });
    }
    this.mutableIsLocatingOrigin.setValue(start !== null);
  }
}
