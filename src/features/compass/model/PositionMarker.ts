import { computeDestination } from '../../../core/geodesy/bearing';
import { isRadiusExact } from '../../../core/guidance/certainty';
import { isSatelliteFix } from '../../../core/position/LocationFix';
import { FAST_INTERVAL_MS } from '../../../core/position/refreshInterval';
import { combineSubscriptions } from '../../../core/state/EventStream';
import { createObservable, type Observable } from '../../../core/state/Observable';
import { MS_PER_SECOND } from '../../../core/units/time';
import type { Position } from '../../../runtime/position/PositionState';
import type { Runtime } from '../../../runtime/Runtime';
import type { Unsubscribe } from '../../../services/Unsubscribe';
import { addTarget, type Target, updateTarget } from '../../../store/targets';
import { createMarkAppearance } from './createMarkAppearance';

/** Design value: in 3 s, a vehicle whose start went undetected covers only a few metres. */
const MAXIMUM_FIX_AGE_MS = 3000;
// Design values: the time in which a receiver under open sky answers, when it has a current fix
// and when it is starting.
const TRACKING_TIMEOUT_MS = 4000;
const STARTUP_TIMEOUT_MS = 10_000;
/** Design value: a receiver that has answered gets until 15 s after the tap to settle. */
const SETTLING_TIMEOUT_MS = 15_000;
/** Converts a system fix's `accuracyM` to a 90% radius; see docs/accuracy/position.md. */
const SAVED_RADIUS_FACTOR = 1.75;
/** Design value: the user may have started, stopped or turned since the tap. */
const TRAVEL_ERROR_FRACTION = 0.5;

/**
 * - `locating`: waiting for a fresh fix.
 * - `noPosition`, `stale`, `inaccurate`: nothing was saved, and the user is asked what to do.
 * - `marked`, `renaming`: `target` is in the store. With `asksAboutCar`, the user has just left a
 *   vehicle, and is asked whether they parked it there.
 */
export type MarkState =
  | { readonly phase: 'idle' | 'locating' | 'noPosition' }
  | { readonly phase: 'stale' | 'inaccurate'; readonly position: Position; readonly ageMs: number }
  | { readonly phase: 'marked'; readonly target: Target; readonly asksAboutCar: boolean }
  | { readonly phase: 'renaming'; readonly target: Target };

interface MarkRequest {
  readonly timestampMs: number;
  /** How far the user had already moved from the place to mark at `timestampMs`. */
  readonly priorTravelM: number;
  timeoutMs: number;
  /** The estimate at `timestampMs`. */
  readonly lastPosition: Position | null;
  /** The fresh position with the smallest radius so far. */
  candidate: Position | null;
}

/** Where the user was `waitMs` before `position`, with the radius that is saved. */
function createCandidate(position: Position, waitMs: number): Position {
  const { accuracyM, courseDeg, fixType, speedMps } = position;
  const radiusM = fixType === undefined ? SAVED_RADIUS_FACTOR * accuracyM : accuracyM;
  const travelledM = ((speedMps ?? 0) * waitMs) / MS_PER_SECOND;
  if (courseDeg === null) {
    return { ...position, accuracyM: Math.hypot(radiusM, travelledM) };
  }
  return {
    ...position,
    ...computeDestination(position, courseDeg + 180, travelledM),
    accuracyM: Math.hypot(radiusM, TRAVEL_ERROR_FRACTION * travelledM),
  };
}

/** "Mark here": saves a fresh and exact position, and asks about any other. It needs no screen. */
export class PositionMarker {
  private readonly mutableState = createObservable<MarkState>({ phase: 'idle' });
  readonly state: Observable<MarkState> = this.mutableState;

  private stopLocating: Unsubscribe | null = null;

  constructor(private readonly runtime: Runtime) {}

  /** Has no effect in the phase `locating`. `priorTravelM` widens the radius; see `MarkRequest`. */
  markPosition(priorTravelM = 0): void {
    if (this.stopLocating !== null) {
      return;
    }
    const { isForeground, position, services } = this.runtime;
    this.setState({ phase: 'locating' });
    const releaseReceiver = combineSubscriptions(
      position.state.retainSource(),
      position.requireAdaptiveRefresh(FAST_INTERVAL_MS),
    );
    const { status, position: lastPosition } = position.state.getValue();
    const isTracking = status === 'active' && lastPosition !== null && isSatelliteFix(lastPosition);
    const request = {
      timestampMs: services.clock.getMonotonicTimeMs(),
      priorTravelM,
      timeoutMs: isTracking ? TRACKING_TIMEOUT_MS : STARTUP_TIMEOUT_MS,
      lastPosition,
      candidate: null,
    };
    this.stopLocating = combineSubscriptions(
      releaseReceiver,
      position.state.subscribe(() => this.evaluateRequest(request)),
      isForeground.subscribe(() => this.evaluateRequest(request)),
      services.ticker.subscribeToTicks(() => this.evaluateRequest(request)),
    );
    this.evaluateRequest(request);
  }

  /** "Save anyway" passes the `position` of the phase `stale` or `inaccurate`. */
  savePosition(position: Position): void {
    const { feedback, rideEndDetector, store } = this.runtime;
    const target = addTarget(store, {
      ...createMarkAppearance('spot', this.runtime),
      lat: position.lat,
      lon: position.lon,
      alt: position.altitudeM,
      accuracyM: position.accuracyM,
      source: 'here',
    });
    if (rideEndDetector.isAtRideEnd()) {
      this.setState({ phase: 'marked', target, asksAboutCar: true });
      feedback.confirmSave({ message: this.describeSave(target) }, 'pulse');
    } else {
      this.confirmMark(target);
    }
  }

  /** Has no effect unless the state has `asksAboutCar`. */
  answerCarQuestion(isCar: boolean): void {
    const state = this.state.getValue();
    if (state.phase !== 'marked' || !state.asksAboutCar) {
      return;
    }
    this.runtime.rideEndDetector.clearRide();
    if (isCar) {
      this.convertToCar(state.target);
    } else {
      this.confirmMark(state.target);
    }
  }

  /** The outcome when no fresh fix has arrived. */
  askAboutLastPosition(lastPosition: Position | null): void {
    this.askAboutPosition('stale', lastPosition && createCandidate(lastPosition, 0));
  }

  /** Cancels the wait or the question, or ends the renaming. */
  resetState(): void {
    this.setState({ phase: 'idle' });
  }

  private convertToCar(target: Target): void {
    const appearance = createMarkAppearance('car', this.runtime);
    updateTarget(this.runtime.store, target.id, appearance);
    this.confirmMark({ ...target, ...appearance });
  }

  private confirmMark(target: Target): void {
    const { feedback, localization, store } = this.runtime;
    const { t } = localization.getValue();
    this.setState({ phase: 'marked', target, asksAboutCar: false });
    const carAction = { label: t('compass.mark.myCar'), onPress: () => this.convertToCar(target) };
    const actions = [
      ...(target.icon === 'car' ? [] : [carAction]),
      {
        label: t('common.actions.rename'),
        onPress: () => this.setState({ phase: 'renaming', target }),
      },
      { label: t('common.actions.undo'), onPress: () => store.targets.deleteEntity(target.id) },
    ];
    feedback.confirmSave({ message: this.describeSave(target), actions }, 'pulse');
  }

  private describeSave({ name }: Target): string {
    return this.runtime.localization.getValue().t('compass.mark.saved', { name });
  }

  private setState(state: MarkState): void {
    this.stopLocating?.();
    this.stopLocating = null;
    this.mutableState.setValue(state);
  }

  private canWaitForFix({ timestampMs, timeoutMs }: MarkRequest): boolean {
    const { isForeground, position, services } = this.runtime;
    const { status } = position.state.getValue();
    const waitMs = services.clock.getMonotonicTimeMs() - timestampMs;
    return (
      isForeground.getValue() &&
      (status === 'active' || status === 'searching' || status === 'checking') &&
      waitMs <= timeoutMs &&
      position.getFixDelayMs() <= STARTUP_TIMEOUT_MS
    );
  }

  /** Keeps a fresh position that is better than `request.candidate`. Returns whether to stop waiting. */
  private improveCandidate(request: MarkRequest): boolean {
    const { status, position } = this.runtime.position.state.getValue();
    const nowMs = this.runtime.services.clock.getMonotonicTimeMs();
    if (
      status !== 'active' ||
      position === null ||
      nowMs - position.timestampMs > MAXIMUM_FIX_AGE_MS
    ) {
      return false;
    }
    const candidate = createCandidate(position, nowMs - request.timestampMs);
    const accuracyM = candidate.accuracyM + request.priorTravelM;
    // A jump leaves open which side of it is right, so the radius from before it does not hold.
    const isRefuted = position.jumpStatus === 'detected';
    if (isRefuted || accuracyM < (request.candidate?.accuracyM ?? Infinity)) {
      request.candidate = { ...candidate, accuracyM };
    }
    if (isSatelliteFix(position)) {
      request.timeoutMs = SETTLING_TIMEOUT_MS;
    }
    return !position.isSettling && position.jumpStatus !== 'unverified';
  }

  private evaluateRequest(request: MarkRequest): void {
    if (this.canWaitForFix(request) && !this.improveCandidate(request)) {
      return;
    }
    const { candidate, lastPosition } = request;
    if (candidate === null) {
      this.askAboutLastPosition(lastPosition);
    } else if (isRadiusExact(candidate.accuracyM)) {
      this.savePosition(candidate);
    } else {
      this.askAboutPosition('inaccurate', candidate);
    }
  }

  private askAboutPosition(phase: 'stale' | 'inaccurate', position: Position | null): void {
    const nowMs = this.runtime.services.clock.getMonotonicTimeMs();
    this.setState(
      position === null
        ? { phase: 'noPosition' }
        : { phase, position, ageMs: nowMs - position.timestampMs },
    );
  }
}
