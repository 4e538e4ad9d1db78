import { convertToSeaLevelAltitudeM } from '../../core/geodesy/geoid';
import type { LocationFix } from '../../core/position/LocationFix';
import { selectRefreshIntervalMs } from '../../core/position/refreshInterval';
import { combineSubscriptions } from '../../core/state/EventStream';
import { createObservable, type Observable } from '../../core/state/Observable';
import { MS_PER_SECOND } from '../../core/units/time';
import type { Services } from '../../services/Services';
import type { Unsubscribe } from '../../services/Unsubscribe';
import type { Settings } from '../../store/settings';
import type { MagneticFieldTracker } from './MagneticFieldTracker';
import type { LocationAccess, Position, PositionState, PreciseFix } from './PositionState';

/** A fix stays current for one refresh interval plus this time. */
const FIX_TIMEOUT_MS = 15_000;

interface Dependencies {
  readonly services: Pick<Services, 'clock' | 'locationProvider' | 'ticker'>;
  readonly settings: Observable<Settings>;
  readonly access: Observable<LocationAccess>;
  readonly isMoving: Observable<boolean>;
  readonly magneticField: MagneticFieldTracker;
}

function createPosition(fix: LocationFix): Position {
  const altitudeM =
    fix.ellipsoidHeightM === null ? null : convertToSeaLevelAltitudeM(fix, fix.ellipsoidHeightM);
  return { ...fix, altitudeM };
}

/** Holds the app's one location subscription, which runs while `state` has listeners. */
export class PositionTracker {
  private readonly mutableState = createObservable<PositionState>(
    { status: 'checking', position: null },
    () => this.startTracking(),
  );
  readonly state: Observable<PositionState> = this.mutableState;

  private lastPosition: Position | null = null;
  private expiryTimestampMs = -Infinity;
  private systemFix: LocationFix | null = null;
  private preciseFix: PreciseFix | null = null;
  private isUsingPreciseFix = false;
  private fixSubscription: { intervalMs: number; unsubscribe: Unsubscribe } | null = null;
  private unsubscribeFromMotion: Unsubscribe | null = null;
  private readonly refreshRequests = new Set<{ readonly maximumIntervalMs: number }>();

  constructor(private readonly dependencies: Dependencies) {}

  /**
   * `fix` replaces the system's fixes while it is more accurate, until it is withdrawn. The caller
   * must be subscribed to `state`.
   */
  offerPreciseFix(fix: PreciseFix): void {
    this.preciseFix = fix;
    if (this.isPreciseFixBetter()) {
      // The system's fix of the same instant can have a slightly later timestamp.
      const timestampMs = Math.max(fix.timestampMs, this.lastPosition?.timestampMs ?? -Infinity);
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

  private startTracking(): Unsubscribe {
    const { access, services, settings } = this.dependencies;
    const unsubscribe = combineSubscriptions(
      access.subscribe(this.updateTracking),
      settings.subscribe(this.updateTracking),
      services.ticker.subscribeToTicks(this.updateTracking),
    );
    this.updateTracking();
    return () => {
      unsubscribe();
      this.setMotionDetection(false);
      this.setFixInterval(null);
    };
  }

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

  private readonly handleFix = (fix: LocationFix): void => {
    this.systemFix = fix;
    if (!this.isPreciseFixBetter()) {
      this.acceptFix(fix);
    }
  };

  private acceptFix(fix: LocationFix): void {
    if (this.lastPosition !== null && fix.timestampMs < this.lastPosition.timestampMs) {
      return;
    }
    this.lastPosition = createPosition(fix);
    this.isUsingPreciseFix = this.lastPosition.fixType !== undefined;
    this.expiryTimestampMs = this.computeExpiryMs(fix);
    this.dependencies.magneticField.recordFix(fix);
    this.updateTracking();
  }

  private readonly updateTracking = (): void => {
    const access = this.dependencies.access.getValue();
    const canReceiveFixes = access === 'granted' || access === 'approximate';
    const isAutomatic = this.dependencies.settings.getValue().refreshMode === 'auto';
    const isAdaptive = isAutomatic || this.refreshRequests.size > 0;
    this.setMotionDetection(access === 'granted' && isAdaptive);
    this.setFixInterval(canReceiveFixes ? this.selectIntervalMs(this.getCurrentPosition()) : null);
    this.publishState(access);
  };

  private getCurrentPosition(): Position | null {
    const nowMs = this.dependencies.services.clock.getMonotonicTimeMs();
    return nowMs <= this.expiryTimestampMs ? this.lastPosition : null;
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

  private setMotionDetection(isEnabled: boolean): void {
    if (isEnabled) {
      this.unsubscribeFromMotion ??= this.dependencies.isMoving.subscribe(this.updateTracking);
    } else {
      this.unsubscribeFromMotion?.();
      this.unsubscribeFromMotion = null;
    }
  }

  /** A null `intervalMs` stops the receiver. */
  private setFixInterval(intervalMs: number | null): void {
    if (intervalMs === this.fixSubscription?.intervalMs) {
      return;
    }
    const { clock, locationProvider } = this.dependencies.services;
    this.fixSubscription?.unsubscribe();
    this.fixSubscription = null;
    if (intervalMs !== null) {
      const unsubscribe = locationProvider.subscribeToFixes(intervalMs, this.handleFix);
      this.fixSubscription = { intervalMs, unsubscribe };
      // A fix taken at rest must not stay current for its long interval once the user moves.
      const latestExpiryMs = clock.getMonotonicTimeMs() + intervalMs + FIX_TIMEOUT_MS;
      this.expiryTimestampMs = Math.min(this.expiryTimestampMs, latestExpiryMs);
    }
  }

  private publishState(access: LocationAccess): void {
    const fixStatus = this.getCurrentPosition() === null ? 'searching' : 'active';
    const status = access === 'granted' ? fixStatus : access;
    const position = access === 'granted' ? this.lastPosition : null;
    const previousState = this.state.getValue();
    if (status !== previousState.status || position !== previousState.position) {
      this.mutableState.setValue({ status, position });
    }
  }
}
