import { FAST_INTERVAL_MS } from '../../../core/position/refreshInterval';
import { combineSubscriptions } from '../../../core/state/EventStream';
import { createObservable, type Observable, subscribeWhile } from '../../../core/state/Observable';
import { isLocated } from '../../../runtime/destinations/Destination';
import { computeLeg, isFinalApproach } from '../../../runtime/destinations/Leg';
import type { GuidanceCue } from '../../../runtime/guidance/GuidanceCue';
import type { GuidanceChannel } from '../../../runtime/guidance/GuidanceOutput';
import type { Heading } from '../../../runtime/orientation/observeHeading';
import { observeWalkerHeading } from '../../../runtime/orientation/observeWalkerHeading';
import type { Runtime } from '../../../runtime/Runtime';
import type { Unsubscribe } from '../../../services/Unsubscribe';
import { describeGuidance, describeProgress, formatGuidanceSpeech } from './describeGuidance';
import { computeGuidance, type Guidance, selectSteering } from './Guidance';

/**
 * Guides the user to one destination of the registry, which may move. While `guidance` has a
 * listener, it requests the fixes that it needs and reports to `GuidanceOutput`. It needs no screen.
 */
export class DestinationGuide {
  private readonly mutableGuidance = createObservable<Guidance | null>(null, () =>
    this.startGuidance(),
  );
  /** Changes with each sensor batch. Null while the destination is missing or has no position. */
  readonly guidance: Observable<Guidance | null> = this.mutableGuidance;

  private readonly needsFastFixes = createObservable(false);
  private readonly heading: Observable<Heading | null>;

  constructor(
    private readonly runtime: Runtime,
    readonly destinationId: string,
  ) {
    this.heading = observeWalkerHeading(runtime);
  }

  private startGuidance(): Unsubscribe {
    const { destinations, guidanceOutput, position, services } = this.runtime;
    const channel = guidanceOutput.openChannel();
    const updateGuidance = (): void => this.updateGuidance(channel);
    const unsubscribe = combineSubscriptions(
      position.state.subscribe(updateGuidance),
      position.requireAdaptiveRefresh(),
      subscribeWhile(this.needsFastFixes, Boolean, () =>
        position.requireAdaptiveRefresh(FAST_INTERVAL_MS),
      ),
      this.heading.retainSource(),
      // `this.heading` emits nothing while it stays null, although `notice` can change.
      this.runtime.heading.subscribe(updateGuidance),
      destinations.subscribe(updateGuidance),
      services.ticker.subscribeToTicks(() => this.reportCue(channel)),
      () => channel.closeChannel(),
    );
    updateGuidance();
    return unsubscribe;
  }

  private readGuidance(previous: Guidance | null): Guidance | null {
    const { destinations, position, services } = this.runtime;
    const destination = destinations.findDestination(this.destinationId);
    if (destination === undefined || !isLocated(destination)) {
      return null;
    }
    const positionState = position.state.getValue();
    const isLegUnchanged =
      previous?.destination === destination && previous.positionState === positionState;
    const inputs = {
      destination,
      positionState,
      leg: isLegUnchanged ? previous.leg : computeLeg(positionState, destination),
      heading: this.heading.getValue(),
      hasMagnetometer: services.motionSensors.hasSensor('magnetometer'),
      hasPhoneHeading: this.runtime.heading.getValue() !== null,
    };
    const isSamePlace = previous?.destination.revision === destination.revision;
    return computeGuidance(inputs, isSamePlace ? previous?.phase : undefined);
  }

  private updateGuidance(channel: GuidanceChannel): void {
    const previous = this.guidance.getValue();
    const guidance = this.readGuidance(previous);
    this.mutableGuidance.setValue(guidance);
    if (guidance !== null && guidance.phase !== previous?.phase) {
      this.confirmPhase(guidance, channel);
    }
    this.needsFastFixes.setValue(
      guidance?.phase !== 'arrived' && isFinalApproach(guidance?.leg ?? null),
    );
  }

  private confirmPhase(guidance: Guidance, channel: GuidanceChannel): void {
    if (guidance.phase === 'arrived') {
      channel.reportArrival(this.createCue(guidance));
    } else if (guidance.phase === 'onCourse' && this.heading.getValue()?.source === 'compass') {
      channel.confirmCourse(this.createCue(guidance));
    }
  }

  private reportCue(channel: GuidanceChannel): void {
    const guidance = this.guidance.getValue();
    if (guidance === null) {
      this.reportUnlocatedDestination(channel);
    } else if (guidance.phase !== 'arrived') {
      channel.reportCue(this.createCue(guidance));
    }
  }

  /** Without this cue, the user would take the silence after "on course" as a confirmation. */
  private reportUnlocatedDestination(channel: GuidanceChannel): void {
    const { destinations, localization } = this.runtime;
    const name = destinations.findDestination(this.destinationId)?.name;
    if (name !== undefined) {
      const formatText = (): string => describeProgress(null, name, localization.getValue());
      channel.reportCue({ stateKey: 'unlocated', turnDeg: 0, steering: null, formatText });
    }
  }

  private createCue(guidance: Guidance): GuidanceCue {
    const { phase, positionState, leg, turnDeg, notice } = guidance;
    const localization = this.runtime.localization.getValue();
    const outputs = {
      steering: selectSteering(guidance),
      formatText: () => describeGuidance(guidance, localization),
      formatSpeech: () => formatGuidanceSpeech(guidance, localization),
    };
    if (phase === 'arrived' || phase === 'nearby' || phase === 'noSignal') {
      // The value is constant, so each of these phases is announced once.
      return { ...outputs, stateKey: phase, turnDeg: 0 };
    }
    return {
      ...outputs,
      stateKey: [phase, positionState.status, leg?.isCurrent, notice].join(),
      turnDeg: phase === 'turn' ? (turnDeg ?? 0) : 0,
      distanceM: leg?.distanceM,
    };
  }
}
