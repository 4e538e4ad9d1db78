import {
  combineSubscriptions,
  createEventEmitter,
  type EventStream,
} from '../../../core/state/EventStream';
import { createObservable, type Observable } from '../../../core/state/Observable';
import { parseTargetId } from '../../../runtime/destinations/Destination';
import {
  acquireGuidanceHold,
  END_NOTIFICATION_TAG,
} from '../../../runtime/guidance/acquireGuidanceHold';
import type { Runtime } from '../../../runtime/Runtime';
import type { BackgroundNotification } from '../../../services/system/lifecycle';
import type { Unsubscribe } from '../../../services/Unsubscribe';
import { isResumable } from '../../../store/guidanceState';
import { describeGuidance, describeProgress } from './describeGuidance';
import { DestinationGuide } from './DestinationGuide';

/** The time for the last sentence and vibration, which end when the app is suspended. */
const FINAL_OUTPUT_DURATION_MS = 10_000;

/**
 * Keeps one `DestinationGuide` running on every screen, in the background and across a restart,
 * until the arrival, `stopGuidance` or the loss of the destination.
 */
export class GuidanceSession {
  private readonly mutableActiveGuide = createObservable<DestinationGuide | null>(null);
  readonly activeGuide: Observable<DestinationGuide | null> = this.mutableActiveGuide;

  private readonly stopEmitter = createEventEmitter<void>();
  /** Emits for each call of `stopGuidance`. */
  readonly stops: EventStream<void> = this.stopEmitter;

  private releaseGuide: Unsubscribe | null = null;

  constructor(private readonly runtime: Runtime) {
    const { dataDeletion, store } = runtime;
    store.status.subscribe(({ state }) => state === 'ready' && this.resumeGuidance());
    store.activeGuidance.subscribe((value) => value === null && this.replaceGuide(null));
    dataDeletion.registerHandler(() => this.stopGuidance());
  }

  /** The active guide if it leads to `destinationId`, and otherwise a new one that is not started. */
  getGuide(destinationId: string): DestinationGuide {
    const activeGuide = this.activeGuide.getValue();
    return activeGuide?.destinationId === destinationId
      ? activeGuide
      : new DestinationGuide(this.runtime, destinationId);
  }

  /** Replaces the active guide. Has no effect if `guide` is active or its destination is missing. */
  startGuidance(guide: DestinationGuide): void {
    const { destinations, services, store } = this.runtime;
    const { destinationId } = guide;
    const destination = destinations.findDestination(destinationId);
    if (guide === this.activeGuide.getValue() || destination === undefined) {
      return;
    }
    store.activeGuidance.setValue({
      destinationId,
      startUnixTimeMs: services.clock.getUnixTimeMs(),
    });
    this.replaceGuide(guide);

    const getName = (): string => (destinations.findDestination(destinationId) ?? destination).name;
    const detectEnd = (): void => this.detectEnd(guide, getName());
    this.releaseGuide = combineSubscriptions(
      // The source starts first, so that `detectEnd` cannot run before `releaseGuide` is set.
      guide.guidance.retainSource(),
      guide.guidance.subscribe(detectEnd),
      destinations.subscribe(detectEnd),
      acquireGuidanceHold(this.runtime, {
        createNotification: (localization) => ({
          title: localization.t('navigate.activeTitle', { name: getName() }),
          text: describeProgress(guide.guidance.getValue(), getName(), localization),
        }),
        stopGuidance: () => this.stopGuidance(),
      }),
    );
    detectEnd();
  }

  /** Lets the current sentence finish. */
  endGuidance(): void {
    this.runtime.store.activeGuidance.setValue(null);
  }

  /** The user's Stop. */
  stopGuidance(): void {
    this.runtime.services.audioOutput.stopAudio();
    this.endGuidance();
    this.stopEmitter.emitEvent();
  }

  private replaceGuide(guide: DestinationGuide | null): void {
    this.releaseGuide?.();
    this.releaseGuide = null;
    this.mutableActiveGuide.setValue(guide);
  }

  private resumeGuidance(): void {
    const { services, store } = this.runtime;
    const storedGuidance = store.activeGuidance.getValue();
    if (storedGuidance !== null && isResumable(storedGuidance, services.clock.getUnixTimeMs())) {
      this.startGuidance(this.getGuide(storedGuidance.destinationId));
    }
  }

  private detectEnd({ destinationId, guidance }: DestinationGuide, name: string): void {
    const { destinations, store } = this.runtime;
    const localization = this.runtime.localization.getValue();
    const currentGuidance = guidance.getValue();
    if (currentGuidance?.phase === 'arrived') {
      this.endGuidance();
      this.notifyEnd({ title: name, text: describeGuidance(currentGuidance, localization) });
    } else if (destinations.findDestination(destinationId) === undefined) {
      this.endGuidance();
      // A target disappears only when the user deletes it.
      const wasDeleted =
        parseTargetId(destinationId) !== null || store.isDeletionPending.getValue();
      if (!wasDeleted) {
        this.reportLoss({ title: name, text: localization.t('navigate.lost', { name }) });
      }
    }
  }

  private reportLoss(notification: BackgroundNotification): void {
    const channel = this.runtime.guidanceOutput.openChannel();
    const formatText = (): string => notification.text;
    channel.reportEvent({ stateKey: 'lost', turnDeg: 0, steering: null, formatText }, 'pulse');
    channel.closeChannel();
    this.notifyEnd(notification);
  }

  private notifyEnd(notification: BackgroundNotification): void {
    const { background, isForeground, services } = this.runtime;
    if (isForeground.getValue()) {
      return;
    }
    services.notifications.showNotification({ ...notification, tag: END_NOTIFICATION_TAG });
    const deadlineMs = services.clock.getMonotonicTimeMs() + FINAL_OUTPUT_DURATION_MS;
    const releaseHold = combineSubscriptions(
      background.acquireHold({ purpose: 'step_counting', createNotification: () => notification }),
      services.ticker.subscribeToTicks(() => {
        if (services.clock.getMonotonicTimeMs() >= deadlineMs) {
          releaseHold();
        }
      }),
    );
  }
}
