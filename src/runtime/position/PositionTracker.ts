import { convertToSeaLevelAltitudeM } from '../../core/geodesy/geoid';
import { JumpDetector } from '../../core/position/JumpDetector';
import { isSatelliteFix, type LocationFix } from '../../core/position/LocationFix';
import { PositionEstimator, type StepDisplacement } from '../../core/position/PositionEstimator';
import { selectRefreshIntervalMs } from '../../core/position/refreshInterval';
import { combineSubscriptions, type EventStream } from '../../core/state/EventStream';
import { createObservable, type Observable, subscribeWhile } from '../../core/state/Observable';
import { MS_PER_SECOND } from '../../core/units/time';
import type { Services } from '../../services/Services';
import type { Unsubscribe } from '../../services/Unsubscribe';
import type { Settings } from '../../store/settings';
import type { MotionSampleStream } from '../orientation/MotionSampler';
import type { MagneticFieldTracker } from './MagneticFieldTracker';
import type { LocationAccess, Position, PositionState, PreciseFix } from './PositionState';

/** A fix stays current for one refresh interval plus this time. */
const FIX_TIMEOUT_MS = 15_000;
/** Design value: a fix is outdated once the sensors have been off for 5 s since it was taken. */
const MAXIMUM_UNOBSERVED_MS = 5000;
/** Design value: a network fix with more than 1.5 times the estimate's radius adds nothing to it. */
const MAXIMUM_NETWORK_RADIUS_RATIO = 1.5;
/** Design value: a fix that is 2 s late indicates a loss of the signal. */
const SIGNAL_LOSS_DELAY_MS = 2000;

interface Dependencies {
  readonly services: Pick<Services, 'clock' | 'locationProvider' | 'ticker'>;
  readonly settings: Observable<Settings>;
  readonly access: Observable<LocationAccess>;
  readonly isForeground: Observable<boolean>;
  readonly motionSamples: MotionSampleStream;
  readonly isMoving: Observable<boolean>;
  readonly steps: EventStream<StepDisplacement>;
  readonly magneticField: MagneticFieldTracker;
}

function createPosition(fix: LocationFix): Position {
  const altitudeM =
    fix.ellipsoidHeightM === null ? null : convertToSeaLevelAltitudeM(fix, fix.ellipsoidHeightM);
  return { ...fix, altitudeM };
}

function isSameEstimate(first: Position, second: Position): boolean {
  return (
    first.timestampMs === second.timestampMs &&
    first.lat === second.lat &&
    first.lon === second.lon &&
    first.accuracyM === second.accuracyM &&
    first.courseDeg === second.courseDeg
  );
}

/** Holds the app's one location subscription and position estimate, while `state` has listeners. */
export class PositionTracker {
  private readonly mutableState = createObservable<PositionState>(
    { status: 'checking', position: null },
    () => this.startTracking(),
  );
  readonly state: Observable<PositionState> = this.mutableState;

  private readonly mutableCurrentFix = createObservable<Position | null>(null);
  /**
   * The unmodified fix while the status is `active`, for an estimator that counts steps itself.
   * Subscribing does not start the receiver.
   */
  readonly currentFix: Observable<Position | null> = this.mutableCurrentFix;

  private lastFix: Position | null = null;
  private estimator: PositionEstimator | null = null;
  private readonly jumpDetector = new JumpDetector();
  private dueTimestampMs = Infinity;
  private expiryTimestampMs = -Infinity;
  private systemFix: LocationFix | null = null;
  private preciseFix: PreciseFix | null = null;
  private isUsingPreciseFix = false;
  private fixSubscription: { intervalMs: number; unsubscribe: Unsubscribe } | null = null;
  private readonly needsSteps = createObservable(false);
  private readonly refreshRequests = new Set<{ readonly maximumIntervalMs: number }>();
  private readonly stepRequests = new Set<object>();

  constructor(private readonly dependencies: Dependencies) {}

  /**
   * `fix` replaces the system's fixes while it is more accurate, until it is withdrawn. The caller
   * must be subscribed to `state`.
   */
  offerPreciseFix(fix: PreciseFix): void {
    this.preciseFix = fix;
    if (this.isPreciseFixBetter()) {
      // The system's fix of the same instant can have a slightly later timestamp.
      const timestampMs = Math.max(fix.timestampMs, this.lastFix?.timestampMs ?? -Infinity);
      this.acceptFix({ ...fix, timestampMs });
    } else {
      this.refreshSystemFix();
    }
  }

  withdrawPreciseFix(): void {
    this.preciseFix = null;
    this.refreshSystemFix();
  }

  /**
   * Requests a fix now and, until the returned function is called, at least as often as the
   * automatic refresh mode and `maximumIntervalMs` require, whatever the fixed interval is.
   */
  requireAdaptiveRefresh(maximumIntervalMs = Infinity): Unsubscribe {
    const request = { maximumIntervalMs };
    this.refreshRequests.add(request);
    if (this.fixSubscription !== null) {
      this.setFixInterval(null);
      this.updateTracking();
    }
    return () => void this.refreshRequests.delete(request);
  }

  /** Advances the estimate by steps in the background too, until the returned function is called. */
  requireSteps(): Unsubscribe {
    const token = {};
    this.stepRequests.add(token);
    return () => void this.stepRequests.delete(token);
  }

  /** The time by which the running receiver is late with its next fix. Negative before it is due. */
  getFixDelayMs(): number {
    return this.getTimeMs() - this.dueTimestampMs;
  }

  private getTimeMs(): number {
    return this.dependencies.services.clock.getMonotonicTimeMs();
  }

  private startTracking(): Unsubscribe {
    const { access, isForeground, services, settings, steps } = this.dependencies;
    this.dueTimestampMs = this.getTimeMs();
    const unsubscribe = combineSubscriptions(
      subscribeWhile(access, (value) => value === 'granted', this.startMotionReports),
      subscribeWhile(this.needsSteps, Boolean, () =>
        steps.subscribe((step) => this.estimator?.addStep(step)),
      ),
      access.subscribe(this.updateTracking),
      isForeground.subscribe(this.updateTracking),
      settings.subscribe(this.updateTracking),
      services.ticker.subscribeToTicks(this.updateTracking),
    );
    this.updateTracking();
    return () => {
      unsubscribe();
      this.setFixInterval(null);
    };
  }

  private readonly startMotionReports = (): Unsubscribe => {
    const { isMoving, motionSamples } = this.dependencies;
    return combineSubscriptions(
      isMoving.subscribe(this.updateTracking),
      motionSamples.subscribe(() =>
        this.estimator?.addMotionReport({
          timestampMs: this.getTimeMs(),
          isMoving: isMoving.getValue(),
          isFixOverdue: this.getFixDelayMs() > 0,
        }),
      ),
    );
  };

  private isPreciseFixBetter(): boolean {
    const { preciseFix, systemFix } = this;
    if (preciseFix === null || systemFix === null) {
      return preciseFix !== null;
    }
    const hasSystemFixExpired = preciseFix.timestampMs > this.computeExpiryMs(systemFix);
    return hasSystemFixExpired || preciseFix.accuracyM < systemFix.accuracyM;
  }

  /** A new subscription delivers a fix at once, instead of after up to one refresh interval. */
  private refreshSystemFix(): void {
    const intervalMs = this.fixSubscription?.intervalMs ?? null;
    if (this.isUsingPreciseFix) {
      this.isUsingPreciseFix = false;
      this.setFixInterval(null);
      this.setFixInterval(intervalMs);
    }
  }

  private computeExpiryMs(fix: LocationFix): number {
    return fix.timestampMs + this.selectIntervalMs(fix) + FIX_TIMEOUT_MS;
  }

  /** False for a repeated fix and for a coarse network fix, which would discard the counted steps. */
  private isFixInformative(fix: LocationFix): boolean {
    const radiusM = this.estimator?.getEstimate(this.getTimeMs()).accuracyM ?? Infinity;
    return (
      fix.timestampMs !== this.systemFix?.timestampMs &&
      (isSatelliteFix(fix) || fix.accuracyM <= radiusM * MAXIMUM_NETWORK_RADIUS_RATIO)
    );
  }

  private readonly handleFix = (fix: LocationFix): void => {
    if (!this.isFixInformative(fix)) {
      return;
    }
    this.systemFix = fix;
    if (!this.isPreciseFixBetter()) {
      this.acceptFix(fix);
    }
  };

  private acceptFix(fix: LocationFix): void {
    if (this.lastFix !== null && fix.timestampMs < this.lastFix.timestampMs) {
      return;
    }
    this.estimator = new PositionEstimator(fix, {
      previousFix: this.findCurrentFix(),
      jumpM: this.jumpDetector.addFix(fix),
      isUnverified: this.jumpDetector.isUnverified(fix),
    });
    this.lastFix = createPosition(fix);
    this.dueTimestampMs = this.getTimeMs() + this.selectIntervalMs(fix);
    this.isUsingPreciseFix = this.lastFix.fixType !== undefined;
    this.expiryTimestampMs = this.computeExpiryMs(fix);
    this.dependencies.magneticField.recordFix(fix);
    this.updateTracking();
  }

  private readonly updateTracking = (): void => {
    const access = this.dependencies.access.getValue();
    const canReceiveFixes = access === 'granted' || access === 'approximate';
    this.needsSteps.setValue(access === 'granted' && this.areStepsNeeded());
    this.setFixInterval(canReceiveFixes ? this.selectIntervalMs(this.findCurrentFix()) : null);
    this.publishState(access);
  };

  /**
   * Steps need the gyroscope and the magnetometer. In the background, a position that is only
   * shared does without them, and one with a refresh request uses them to bridge a signal loss.
   */
  private areStepsNeeded(): boolean {
    const isSignalLost = this.lastFix !== null && this.getFixDelayMs() > SIGNAL_LOSS_DELAY_MS;
    return (
      this.dependencies.isForeground.getValue() ||
      this.stepRequests.size > 0 ||
      (this.refreshRequests.size > 0 && isSignalLost)
    );
  }

  private findCurrentFix(): Position | null {
    const nowMs = this.getTimeMs();
    const unobservedMs = this.estimator?.getUnobservedMs(nowMs) ?? 0;
    const isCurrent = nowMs <= this.expiryTimestampMs && unobservedMs <= MAXIMUM_UNOBSERVED_MS;
    return isCurrent ? this.lastFix : null;
  }

  private selectIntervalMs(fix: LocationFix | null): number {
    const { refreshMode, fixedIntervalS } = this.dependencies.settings.getValue();
    const isMoving = this.dependencies.isMoving.getValue();
    const adaptiveIntervalMs = selectRefreshIntervalMs({ fix, isMoving });
    return Math.min(
      refreshMode === 'fixed' ? fixedIntervalS * MS_PER_SECOND : adaptiveIntervalMs,
      ...Array.from(this.refreshRequests, ({ maximumIntervalMs }) =>
        Math.min(maximumIntervalMs, adaptiveIntervalMs),
      ),
    );
  }

  /** A null `intervalMs` stops the receiver. */
  private setFixInterval(intervalMs: number | null): void {
    if (intervalMs === this.fixSubscription?.intervalMs) {
      return;
    }
    const { locationProvider } = this.dependencies.services;
    this.fixSubscription?.unsubscribe();
    this.fixSubscription = null;
    if (intervalMs !== null) {
      const unsubscribe = locationProvider.subscribeToFixes(intervalMs, this.handleFix);
      this.fixSubscription = { intervalMs, unsubscribe };
      // A fix taken at rest must not stay current for its long interval once the user moves.
      const latestDueMs = this.getTimeMs() + intervalMs;
      this.dueTimestampMs = Math.min(this.dueTimestampMs, latestDueMs);
      this.expiryTimestampMs = Math.min(this.expiryTimestampMs, latestDueMs + FIX_TIMEOUT_MS);
    }
  }

  /** Returns the published object while the estimate is unchanged. */
  private estimatePosition(): Position | null {
    if (this.lastFix === null || this.estimator === null) {
      return null;
    }
    const position = { ...this.lastFix, ...this.estimator.getEstimate(this.getTimeMs()) };
    const published = this.state.getValue().position;
    return published !== null && isSameEstimate(published, position) ? published : position;
  }

  private publishState(access: LocationAccess): void {
    const currentFix = access === 'granted' ? this.findCurrentFix() : null;
    const fixStatus = currentFix === null ? 'searching' : 'active';
    const status = access === 'granted' ? fixStatus : access;
    const position = access === 'granted' ? this.estimatePosition() : null;
    const previousState = this.state.getValue();
    if (status !== previousState.status || position !== previousState.position) {
      this.mutableState.setValue({ status, position });
    }
    this.mutableCurrentFix.setValue(currentFix);
  }
}
