import { reverseLine } from '../../../core/guidance/bearingLine';
import { normalizeDegrees } from '../../../core/math/angles';
import { FAST_INTERVAL_MS } from '../../../core/position/refreshInterval';
import { combineSubscriptions } from '../../../core/state/EventStream';
import { createObservable, type Observable, subscribeWhile } from '../../../core/state/Observable';
import type { DestinationReading } from '../../../core/watch-protocol/messages';
import type { Localization } from '../../../i18n/Localization';
import type { Destination } from '../../../runtime/destinations/Destination';
import { describeMissingPosition } from '../../../runtime/destinations/readDestination';
import { acquireGuidanceHold } from '../../../runtime/guidance/acquireGuidanceHold';
import type { GuidanceCue } from '../../../runtime/guidance/GuidanceCue';
import type { GuidanceChannel } from '../../../runtime/guidance/GuidanceOutput';
import type { Heading } from '../../../runtime/orientation/observeHeading';
import { observeWalkerHeading } from '../../../runtime/orientation/observeWalkerHeading';
import { isLocationOff } from '../../../runtime/position/PositionState';
import type { Runtime } from '../../../runtime/Runtime';
import type { BackgroundNotification } from '../../../services/system/lifecycle';
import type { Unsubscribe } from '../../../services/Unsubscribe';
import { isResumable } from '../../../store/guidanceState';
import type { NorthReference } from '../../../store/settings';
import {
  type BearingGuidance,
  computeBearingGuidance,
  describeLineProgress,
  formatBearingSpeech,
  formatWalkedDistance,
} from './BearingGuidance';
import { LineTracker } from './LineTracker';

export const BEARING_DESTINATION_ID = 'bearing';

/**
 * Guides the user along a bearing on every screen, in the background and across a restart, until
 * `unlockBearing` or the arrival of a later guidance, which has led the user away from the line.
 */
export class BearingLock {
  private readonly mutableGuidance = createObservable<BearingGuidance | null>(null);
  /** Changes with each sensor batch. Null while no bearing is locked. */
  readonly guidance: Observable<BearingGuidance | null> = this.mutableGuidance;

  private readonly tracker: LineTracker;

  constructor(private readonly runtime: Runtime) {
    const { dataDeletion, destinations, store } = runtime;
    this.tracker = new LineTracker(runtime);
    dataDeletion.registerHandler(() => this.unlockBearing());
    destinations.registerSource(store.lockedBearing, (lock, localization) =>
      lock === null ? [] : [this.createDestination(localization)],
    );
    subscribeWhile(
      store.status,
      ({ state }) => state === 'ready',
      () => this.followStoredLock(),
    );
  }

  /** Starts a new line where the user is, and ends the guidance to a destination. */
  lockBearing(magneticBearingDeg: number): void {
    const { services, store } = this.runtime;
    store.activeGuidance.setValue(null);
    store.lockedBearing.setValue({
      magneticBearingDeg: normalizeDegrees(magneticBearingDeg),
      line: null,
      startUnixTimeMs: services.clock.getUnixTimeMs(),
    });
    this.tracker.resetEstimates();
  }

  /** Leads back along the same line. */
  reverseBearing(): void {
    const { lockedBearing } = this.runtime.store;
    const lock = lockedBearing.getValue();
    const { position } = this.tracker.getPositionState();
    if (lock !== null) {
      lockedBearing.setValue({
        ...lock,
        magneticBearingDeg: normalizeDegrees(lock.magneticBearingDeg + 180),
        line: lock.line && reverseLine(lock.line, position ?? lock.line.origin),
      });
      this.tracker.resetEstimates();
    }
  }

  unlockBearing(): void {
    this.runtime.services.audioOutput.stopAudio();
    this.runtime.store.lockedBearing.setValue(null);
  }

  /** The north of the dial. A bearing from it is the magnetic one plus `offsetDeg`. */
  getDialReference(): { northRef: NorthReference; offsetDeg: number } {
    const { magneticField, position, store } = this.runtime;
    const field = isLocationOff(position.state.getValue().status) ? null : magneticField.getValue();
    return field !== null && store.settings.getValue().northRef === 'true'
      ? { northRef: 'true', offsetDeg: field.declinationDeg }
      : { northRef: 'magnetic', offsetDeg: 0 };
  }

  private followStoredLock(): Unsubscribe {
    const { services, store } = this.runtime;
    const lock = store.lockedBearing.getValue();
    if (lock !== null && !isResumable(lock, services.clock.getUnixTimeMs())) {
      store.lockedBearing.setValue(null);
    }
    return subscribeWhile(store.lockedBearing, Boolean, () => this.startGuidance());
  }

  private startGuidance(): Unsubscribe {
    const { guidanceOutput, isMoving, position, services, store } = this.runtime;
    this.tracker.resetEstimates();
    const channel = guidanceOutput.openChannel();
    const heading = observeWalkerHeading(this.runtime);
    const updateGuidance = (): void => this.updateGuidance(heading.getValue(), channel);
    const requireFastFixes = (): Unsubscribe => position.requireAdaptiveRefresh(FAST_INTERVAL_MS);
    const stopSources = combineSubscriptions(
      position.state.subscribe(updateGuidance),
      position.requireAdaptiveRefresh(),
      // The offset changes by up to 6 m in the 5 s between two fixes of a walk.
      subscribeWhile(isMoving, Boolean, requireFastFixes),
      subscribeWhile(this.tracker.isLocatingOrigin, Boolean, requireFastFixes),
      heading.subscribe(updateGuidance),
      store.lockedBearing.subscribe(updateGuidance),
      // Unlike `unlockBearing`, this lets the sentence of the arrival finish.
      guidanceOutput.arrivals.subscribe(() => store.lockedBearing.setValue(null)),
      services.ticker.subscribeToTicks(() => this.handleTick(channel)),
    );
    updateGuidance();
    return combineSubscriptions(
      stopSources,
      acquireGuidanceHold(this.runtime, {
        createNotification: (localization) => this.createNotification(localization),
        stopGuidance: () => this.unlockBearing(),
      }),
      () => channel.closeChannel(),
      () => this.mutableGuidance.setValue(null),
    );
  }

  private updateGuidance(heading: Heading | null, channel: GuidanceChannel): void {
    const { tracker } = this;
    tracker.readFix(heading);
    const lock = this.runtime.store.lockedBearing.getValue();
    const previous = this.guidance.getValue();
    const guidance =
      lock &&
      computeBearingGuidance(
        lock,
        tracker.getPositionState(),
        heading,
        tracker.getDriftDeg(),
        previous,
      );
    this.mutableGuidance.setValue(guidance);
    if (
      guidance?.steering?.alignment === 'onCourse' &&
      previous?.steering?.alignment !== 'onCourse' &&
      heading?.source === 'compass'
    ) {
      channel.confirmCourse(this.createCue(guidance));
    }
  }

  private handleTick(channel: GuidanceChannel): void {
    this.tracker.updateLine();
    const guidance = this.guidance.getValue();
    if (guidance !== null) {
      channel.reportCue(this.createCue(guidance));
    }
  }

  private createCue(guidance: BearingGuidance): GuidanceCue {
    const { magneticBearingDeg, steering } = guidance;
    return {
      steering,
      stateKey: `${magneticBearingDeg} ${steering?.alignment}`,
      turnDeg: steering?.alignment === 'turn' ? steering.turnDeg : 0,
      formatText: () => formatBearingSpeech(guidance, this.runtime.localization.getValue()),
    };
  }

  private createNotification(localization: Localization): BackgroundNotification {
    const { t, formatter } = localization;
    const guidance = this.guidance.getValue();
    const bearingDeg = (guidance?.magneticBearingDeg ?? 0) + this.getDialReference().offsetDeg;
    const progress = guidance && describeLineProgress(guidance, localization, 'text');
    return {
      title: t('guidance.head', { bearing: formatter.formatBearing(bearingDeg).text }),
      text:
        progress ?? describeMissingPosition(this.runtime.position.state.getValue(), localization),
    };
  }

  private createDestination(localization: Localization): Destination {
    return {
      id: BEARING_DESTINATION_ID,
      kind: 'bearing',
      name: localization.t('compass.bearing.title'),
      colour: null,
      icon: null,
      showOnCompass: false,
      showOnWatch: true,
      readGuidance: () => this.readForWatch(localization),
    };
  }

  private readForWatch(localization: Localization): DestinationReading | null {
    const guidance = this.guidance.getValue();
    if (guidance === null) {
      return null;
    }
    const { magneticBearingDeg, correctionDeg, progress } = guidance;
    const declinationDeg = this.runtime.magneticField.getValue()?.declinationDeg ?? 0;
    return {
      state: 'guiding',
      distance: progress && formatWalkedDistance(progress, localization),
      trueBearingDeg: normalizeDegrees(magneticBearingDeg + declinationDeg + correctionDeg),
      caption: correctionDeg === 0 ? null : describeLineProgress(guidance, localization, 'text'),
    };
  }
}
