import { isSatelliteFix } from '../../../core/position/LocationFix';
import { FAST_INTERVAL_MS } from '../../../core/position/refreshInterval';
import { combineSubscriptions } from '../../../core/state/EventStream';
import { createObservable } from '../../../core/state/Observable';
import { MS_PER_SECOND } from '../../../core/units/time';
import { createStepStream } from '../../../runtime/position/createStepStream';
import type { Runtime } from '../../../runtime/Runtime';
import type { Unsubscribe } from '../../../services/Unsubscribe';
import { PositionMarker } from '../../compass/model/PositionMarker';

/** Design value: without a network, a receiver first downloads orbits, which repeat every 30 s. */
const FIRST_FIX_TIMEOUT_MS = 45_000;
/** Design value, above the time of a cold start. After it, the user may be anywhere. */
const MAXIMUM_REQUEST_AGE_MS = 10_000;

/** "Mark here" with a receiver that may just have started: `marker` runs after the first fix. */
export class FirstFixMarker {
  readonly marker: PositionMarker;
  readonly isWaiting = createObservable(false);

  private stopSources: Unsubscribe | null = null;
  private walkedDistanceM = 0;

  constructor(private readonly runtime: Runtime) {
    this.marker = new PositionMarker(runtime);
  }

  /** Has no effect during a wait, or long after the monotonic time `requestTimestampMs`. */
  markPosition(requestTimestampMs: number): void {
    const { isForeground, position, services, store } = this.runtime;
    const getAgeMs = (): number => services.clock.getMonotonicTimeMs() - requestTimestampMs;
    if (this.isWaiting.getValue() || getAgeMs() > MAXIMUM_REQUEST_AGE_MS) {
      return;
    }
    const evaluateWait = (): void => {
      if (!this.isWaiting.getValue()) {
        return;
      }
      if (!this.isFixPending() || getAgeMs() > FIRST_FIX_TIMEOUT_MS) {
        this.stopWaiting();
        this.marker.markPosition(this.estimateTravelM(getAgeMs()));
      }
    };
    const steps = createStepStream({ ...this.runtime, settings: store.settings });
    this.walkedDistanceM = 0;
    this.stopSources = combineSubscriptions(
      steps.subscribe((step) => (this.walkedDistanceM += step.lengthM)),
      isForeground.subscribe(() => this.cancelMarking()),
      position.state.subscribe(evaluateWait),
      position.requireAdaptiveRefresh(FAST_INTERVAL_MS),
      services.ticker.subscribeToTicks(evaluateWait),
    );
    this.isWaiting.setValue(true);
    evaluateWait();
  }

  /** Ends the wait with the question of `marker` for a place without a fix. */
  skipWait(): void {
    this.stopWaiting();
    this.marker.askAboutLastPosition(this.runtime.position.state.getValue().position);
  }

  cancelMarking(): void {
    this.stopWaiting();
    this.marker.resetState();
  }

  private stopWaiting(): void {
    this.stopSources?.();
    this.stopSources = null;
    this.isWaiting.setValue(false);
  }

  /** The distance covered in `waitMs`. A ride has no steps, but its first fix has a course. */
  private estimateTravelM(waitMs: number): number {
    const { position } = this.runtime.position.state.getValue();
    const speedMps =
      position === null || position.courseDeg === null ? 0 : (position.speedMps ?? 0);
    return Math.max(this.walkedDistanceM, (speedMps * waitMs) / MS_PER_SECOND);
  }

  private isFixPending(): boolean {
    const { status, position } = this.runtime.position.state.getValue();
    return status === 'active'
      ? position === null || !isSatelliteFix(position)
      : status === 'checking' || status === 'searching';
  }
}
