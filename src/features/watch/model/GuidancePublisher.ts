import { FAST_INTERVAL_MS } from '../../../core/position/refreshInterval';
import { combineSubscriptions } from '../../../core/state/EventStream';
import { createObservable, subscribeWhile } from '../../../core/state/Observable';
import { MS_PER_MINUTE } from '../../../core/units/time';
import type { WatchStatus } from '../../../core/watch-protocol/messages';
import { isLocated } from '../../../runtime/destinations/Destination';
import { computeLeg, isFinalApproach } from '../../../runtime/destinations/Leg';
import type { Runtime } from '../../../runtime/Runtime';
import type { Unsubscribe } from '../../../services/Unsubscribe';
import { createGuidance, createOverview, findReadableDestination } from './liveMessages';
import type { WatchChannel } from './WatchChannel';

const ACTIVE_STATUS_TIMEOUT_MS = MS_PER_MINUTE;
/** A watch app is suspended while the wrist is down, and a pocketed phone cannot restart location. */
const INACTIVE_STATUS_TIMEOUT_MS = 10 * MS_PER_MINUTE;
/** The time for which the list has distances, and in which a new choice reuses the running sensors. */
const LIST_TIMEOUT_MS = 30_000;
const SHOW_REQUEST_TIMEOUT_MS = MS_PER_MINUTE;

interface ShowRequest {
  /** Null for the list. */
  readonly destinationId: string | null;
  readonly deadlineMs: number;
}

function isListVisible(status: WatchStatus | null): boolean {
  return status !== null && status.isActive && status.destinationId === null;
}

/** Answers each status with readings, and runs the phone's sensors only while the watch needs them. */
export class GuidancePublisher {
  /** Null while the watch needs no readings, as after the status timeout. */
  private status: WatchStatus | null = null;
  private statusDeadlineMs = -Infinity;
  private listDeadlineMs = -Infinity;
  /** Repeated until a status confirms it. */
  private showRequest: ShowRequest | null = null;
  private arrivedDestinationId: string | null = null;
  private readonly needsFastFixes = createObservable(false);
  private stopSensors: Unsubscribe | null = null;

  constructor(
    private readonly runtime: Runtime,
    private readonly channel: WatchChannel,
  ) {
    channel.statuses.subscribe((status) => this.handleStatus(status));
  }

  /** Starts the sensors at once, because the phone may be in a pocket when the watch answers. */
  showDestination(destinationId: string): void {
    this.showRequest = { destinationId, deadlineMs: this.getTimeMs() + SHOW_REQUEST_TIMEOUT_MS };
    this.updateSensors();
    this.sendUpdate();
  }

  /** Stops the sensors and returns the watch to its list, now or at its next status. */
  endGuidance(): void {
    this.status = null;
    this.listDeadlineMs = -Infinity;
    this.showRequest = { destinationId: null, deadlineMs: Infinity };
    this.updateSensors();
    this.sendUpdate();
  }

  private getTimeMs(): number {
    return this.runtime.services.clock.getMonotonicTimeMs();
  }

  private handleStatus(status: WatchStatus): void {
    this.applyTimeouts();
    if (this.showRequest?.destinationId === status.destinationId) {
      this.showRequest = null;
    } else if (isListVisible(status) && !isListVisible(this.status)) {
      this.listDeadlineMs = this.getTimeMs() + LIST_TIMEOUT_MS;
    }
    const timeoutMs = status.isActive ? ACTIVE_STATUS_TIMEOUT_MS : INACTIVE_STATUS_TIMEOUT_MS;
    this.statusDeadlineMs = this.getTimeMs() + timeoutMs;
    // A closed watch app still names its last destination, which must not start the sensors.
    this.status = status.isActive || this.stopSensors !== null ? status : null;
    this.updateSensors();
    this.sendUpdate();
  }

  private handleTick(): void {
    this.applyTimeouts();
    this.updateSensors();
    if (this.status?.isActive) {
      this.sendUpdate();
    }
  }

  private applyTimeouts(): void {
    if (this.getTimeMs() >= this.statusDeadlineMs) {
      this.status = null;
    }
    if (this.showRequest !== null && this.getTimeMs() >= this.showRequest.deadlineMs) {
      this.showRequest = null;
    }
  }

  private areSensorsNeeded(): boolean {
    const destinationId = (this.showRequest ?? this.status)?.destinationId ?? null;
    return destinationId === null
      ? isListVisible(this.status) && this.getTimeMs() < this.listDeadlineMs
      : findReadableDestination(this.runtime, destinationId) !== undefined;
  }

  private isApproachingDestination(): boolean {
    const { destinations, position } = this.runtime;
    const destinationId = this.status?.destinationId ?? null;
    if (destinationId === null || destinationId === this.arrivedDestinationId) {
      return false;
    }
    const destination = destinations.findDestination(destinationId);
    return (
      destination !== undefined &&
      isLocated(destination) &&
      isFinalApproach(computeLeg(position.state.getValue(), destination))
    );
  }

  private updateSensors(): void {
    this.needsFastFixes.setValue(this.isApproachingDestination());
    if (this.areSensorsNeeded()) {
      this.stopSensors ??= this.startSensors();
    } else {
      this.stopSensors?.();
      this.stopSensors = null;
    }
  }

  private startSensors(): Unsubscribe {
    const { background, magneticField, position, services } = this.runtime;
    return combineSubscriptions(
      background.acquireHold({
        purpose: 'device_connection',
        createNotification: ({ t }) => ({
          title: t('watch.notification.title'),
          text: t('watch.notification.text'),
        }),
      }),
      // Each tick reads these two values.
      magneticField.retainSource(),
      position.state.retainSource(),
      position.requireAdaptiveRefresh(),
      subscribeWhile(this.needsFastFixes, Boolean, () =>
        position.requireAdaptiveRefresh(FAST_INTERVAL_MS),
      ),
      services.ticker.subscribeToTicks(() => this.handleTick()),
    );
  }

  private sendUpdate(): void {
    const destinationId = this.status?.destinationId ?? null;
    if (this.showRequest !== null) {
      this.channel.sendMessage({ type: 'show', destinationId: this.showRequest.destinationId });
    } else if (destinationId !== null) {
      const guidance = createGuidance(
        this.runtime,
        destinationId,
        destinationId === this.arrivedDestinationId,
      );
      this.arrivedDestinationId = guidance.state === 'arrived' ? destinationId : null;
      this.channel.sendMessage(guidance);
    } else if (isListVisible(this.status)) {
      this.channel.sendMessage(createOverview(this.runtime, this.stopSensors !== null));
    }
  }
}
