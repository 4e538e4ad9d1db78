import { classifyPosition } from '../../../core/guidance/certainty';
import { FAST_INTERVAL_MS } from '../../../core/position/refreshInterval';
import { combineSubscriptions } from '../../../core/state/EventStream';
import { createObservable, type Observable } from '../../../core/state/Observable';
import { MS_PER_SECOND } from '../../../core/units/time';
import type { Position } from '../../../runtime/position/PositionState';
import type { Runtime } from '../../../runtime/Runtime';
import type { Unsubscribe } from '../../../services/Unsubscribe';
import type { AppStore } from '../../../store/AppStore';
import { addTarget, type Target, TARGET_COLOURS } from '../../../store/targets';

/** Design value: in 3 s, a vehicle whose start went undetected covers only a few metres. */
const MAXIMUM_FIX_AGE_MS = 3000;
/** Design value: under open sky, a receiver that was recently in use answers within 5 s. */
const FIX_TIMEOUT_MS = 5000;

/**
 * - `locating`: waiting for a fresh fix.
 * - `noPosition`, `stale`, `inaccurate`: nothing was saved, and the user is asked what to do.
 * - `marked`, `renaming`: `target` is in the store.
 */
export type MarkState =
  | { readonly phase: 'idle' | 'locating' | 'noPosition' }
  | { readonly phase: 'stale' | 'inaccurate'; readonly position: Position; readonly ageMs: number }
  | { readonly phase: 'marked' | 'renaming'; readonly target: Target };

interface MarkRequest {
  readonly timestampMs: number;
  /** The estimate at `timestampMs`. */
  readonly position: Position | null;
}

/** Saves `position` as `baseName`, or as "`baseName` 2" and so on, each in the next colour. */
function addMarkedTarget(store: AppStore, position: Position, baseName: string): Target {
  const usedNames = new Set(store.targets.getValue().map((target) => target.name));
  let name = baseName;
  let duplicateCount = 0;
  while (usedNames.has(name)) {
    duplicateCount += 1;
    name = `${baseName} ${duplicateCount + 1}`;
  }
  return addTarget(store, {
    name,
    lat: position.lat,
    lon: position.lon,
    alt: position.altitudeM,
    accuracyM: position.accuracyM,
    source: 'here',
    icon: 'car',
    colour: TARGET_COLOURS[duplicateCount % TARGET_COLOURS.length],
  });
}

/** "Mark here": saves a fresh and exact position, and asks about any other. It needs no screen. */
export class PositionMarker {
  private readonly mutableState = createObservable<MarkState>({ phase: 'idle' });
  readonly state: Observable<MarkState> = this.mutableState;

  private stopLocating: Unsubscribe | null = null;

  constructor(private readonly runtime: Runtime) {}

  /** Has no effect in the phase `locating`. */
  markPosition(): void {
    if (this.stopLocating !== null) {
      return;
    }
    const { position, services } = this.runtime;
    this.setState({ phase: 'locating' });
    const releaseReceiver = combineSubscriptions(
      position.state.retainSource(),
      position.requireAdaptiveRefresh(FAST_INTERVAL_MS),
    );
    const request = {
      timestampMs: services.clock.getMonotonicTimeMs(),
      position: position.state.getValue().position,
    };
    this.stopLocating = combineSubscriptions(
      releaseReceiver,
      position.state.subscribe(() => this.resolveRequest(request)),
      services.ticker.subscribeToTicks(() => this.resolveRequest(request)),
    );
    this.resolveRequest(request);
  }

  /** "Save anyway" passes the `position` of the phase `stale` or `inaccurate`. */
  savePosition(position: Position): void {
    const { feedback, localization, store } = this.runtime;
    const { t } = localization.getValue();
    const target = addMarkedTarget(store, position, t('compass.mark.defaultName'));
    this.setState({ phase: 'marked', target });
    const actions = [
      {
        label: t('common.actions.rename'),
        onPress: () => this.setState({ phase: 'renaming', target }),
      },
      { label: t('common.actions.undo'), onPress: () => store.targets.deleteEntity(target.id) },
    ];
    const message = t('compass.mark.saved', { name: target.name });
    feedback.confirmSave({ message, actions }, 'pulse');
  }

  /** Cancels the wait or the question, or ends the renaming. */
  resetState(): void {
    this.setState({ phase: 'idle' });
  }

  private setState(state: MarkState): void {
    this.stopLocating?.();
    this.stopLocating = null;
    this.mutableState.setValue(state);
  }

  private resolveRequest(request: MarkRequest): void {
    const { position: tracker, services } = this.runtime;
    const { status, position } = tracker.state.getValue();
    const nowMs = services.clock.getMonotonicTimeMs();
    const waitMs = nowMs - request.timestampMs;
    const isFresh =
      status === 'active' &&
      position !== null &&
      nowMs - position.timestampMs <= MAXIMUM_FIX_AGE_MS;
    const canReceiveFix = status === 'active' || status === 'searching' || status === 'checking';
    // The timeout comes first: after a suspension of the app, a fresh fix is of another place.
    if (waitMs > FIX_TIMEOUT_MS) {
      this.askAboutPosition('stale', request.position);
    } else if (isFresh) {
      this.acceptPosition(position, waitMs);
    } else if (!canReceiveFix || tracker.getFixDelayMs() > FIX_TIMEOUT_MS) {
      this.askAboutPosition('stale', request.position);
    }
  }

  private acceptPosition(freshPosition: Position, waitMs: number): void {
    const travelledM = ((freshPosition.speedMps ?? 0) * waitMs) / MS_PER_SECOND;
    const accuracyM = Math.hypot(freshPosition.accuracyM, travelledM);
    const position = { ...freshPosition, accuracyM };
    if (classifyPosition(accuracyM, true) === 'exact') {
      this.savePosition(position);
    } else {
      this.askAboutPosition('inaccurate', position);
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
