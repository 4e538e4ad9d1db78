import { FAST_INTERVAL_MS } from '../../../core/position/refreshInterval';
import { combineSubscriptions } from '../../../core/state/EventStream';
import { createObservable, type Observable, subscribeWhile } from '../../../core/state/Observable';
import { isLocated } from '../../../runtime/destinations/Destination';
import { computeLeg, isFinalApproach } from '../../../runtime/destinations/Leg';
import { GuidanceAnnouncer, type SpokenGuidance } from '../../../runtime/GuidanceAnnouncer';
import type { Heading } from '../../../runtime/orientation/observeHeading';
import { observeWalkerHeading } from '../../../runtime/orientation/observeWalkerHeading';
import type { Runtime } from '../../../runtime/Runtime';
import type { Unsubscribe } from '../../../services/Unsubscribe';
import { describeGuidance } from './describeGuidance';
import { computeGuidance, type Guidance } from './Guidance';

const CONFIRMATION_HAPTICS = { onCourse: 'doublePulse', arrived: 'longPulse' } as const;

/**
 * Guides the user to one destination of the registry, which may move. While `guidance` has a
 * listener, it requests the fixes that it needs, vibrates and announces. It needs no screen.
 */
export class DestinationGuide {
  private readonly mutableGuidance = createObservable<Guidance | null>(null, () =>
    this.startGuidance(),
  );
  /** Changes with each sensor batch. Null while the destination is missing or has no position. */
  readonly guidance: Observable<Guidance | null> = this.mutableGuidance;

  private readonly needsFastFixes = createObservable(false);
  private readonly announcer: GuidanceAnnouncer;
  private readonly heading: Observable<Heading | null>;

  constructor(
    private readonly runtime: Runtime,
    private readonly destinationId: string,
  ) {
    this.announcer = new GuidanceAnnouncer(runtime.feedback);
    this.heading = observeWalkerHeading(runtime);
  }

  private startGuidance(): Unsubscribe {
    const { destinations, position, services } = this.runtime;
    const unsubscribe = combineSubscriptions(
      position.state.subscribe(this.updateGuidance),
      position.requireAdaptiveRefresh(),
      subscribeWhile(this.needsFastFixes, Boolean, () =>
        position.requireAdaptiveRefresh(FAST_INTERVAL_MS),
      ),
      this.heading.retainSource(),
      // `this.heading` emits nothing while it stays null, although `notice` can change.
      this.runtime.heading.subscribe(this.updateGuidance),
      destinations.subscribe(this.updateGuidance),
      services.ticker.subscribeToTicks(this.announceChange),
    );
    this.updateGuidance();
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

  private readonly updateGuidance = (): void => {
    const previous = this.guidance.getValue();
    const guidance = this.readGuidance(previous);
    this.mutableGuidance.setValue(guidance);
    if (guidance !== null && guidance.phase !== previous?.phase) {
      this.confirmPhase(guidance);
    }
    // Without a compass, only a fix shows that the user has turned.
    const isSteeredByFixes = this.heading.getValue()?.source === 'course';
    this.needsFastFixes.setValue(
      guidance?.phase !== 'arrived' && (isFinalApproach(guidance?.leg ?? null) || isSteeredByFixes),
    );
  };

  private confirmPhase(guidance: Guidance): void {
    if (guidance.phase === 'onCourse' || guidance.phase === 'arrived') {
      this.runtime.feedback.playHaptic(CONFIRMATION_HAPTICS[guidance.phase]);
      this.announcer.announceEvent(this.createSpokenGuidance(guidance));
    }
  }

  private readonly announceChange = (): void => {
    const guidance = this.guidance.getValue();
    if (guidance !== null) {
      this.announcer.announceChange(this.createSpokenGuidance(guidance));
    }
  };

  private createSpokenGuidance(guidance: Guidance): SpokenGuidance {
    const { phase, positionState, leg, turnDeg, notice } = guidance;
    const formatText = (): string =>
      describeGuidance(guidance, this.runtime.localization.getValue());
    if (phase === 'arrived' || phase === 'nearby' || phase === 'noSignal') {
      // The value is constant, so each of these phases is announced once.
      return { stateKey: phase, turnDeg: 0, formatText };
    }
    return {
      stateKey: [phase, positionState.status, leg?.isCurrent, notice].join(),
      turnDeg: phase === 'turn' ? (turnDeg ?? 0) : 0,
      distanceM: leg?.distanceM,
      formatText,
    };
  }
}
