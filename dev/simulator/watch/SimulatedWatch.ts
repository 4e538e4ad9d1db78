import { computeMagneticField } from '../../../src/core/geodesy/magneticField';
import { createEventEmitter } from '../../../src/core/state/EventStream';
import { MS_PER_MINUTE } from '../../../src/core/units/time';
import { WATCH_PROTOCOL_VERSION } from '../../../src/core/watch-protocol/messageCodec';
import type { WatchConnection } from '../../../src/services/watch/WatchTransport';
import type { SimulatorEventType } from '../SimulatorEvent';
import type { SimulatorState } from '../SimulatorState';
import { type CompassReading, WatchModel } from './WatchModel';

const TICK_INTERVALS_MS = { active: 100, ambient: MS_PER_MINUTE, closed: Infinity };

/** The members of `Simulator` that the watch uses. */
interface WatchSimulator {
  getState(): SimulatorState;
  setState(changes: Partial<SimulatorState>): void;
  subscribeToState(selectValue: (state: SimulatorState) => unknown, listener: () => void): void;
  subscribeToTicks(listener: () => void): void;
  getMonotonicTimeMs(): number;
  getUnixTimeMs(): number;
  recordEvent(type: SimulatorEventType, detail: string): void;
}

/** The hardware and the radio link of a watch that points where the simulated user faces. */
export class SimulatedWatch {
  readonly model: WatchModel;
  readonly textsToPhone = createEventEmitter<string>();
  /** The application context of watchOS. */
  deferredTexts: readonly string[] = [];

  private readonly deliveries: (() => void)[] = [];
  private tickTimeMs = 0;
  private declination = { positionKey: '', angleDeg: 0 };

  constructor(private readonly simulator: WatchSimulator) {
    this.model = new WatchModel({
      getTimeMs: () => simulator.getMonotonicTimeMs(),
      isPhoneNearby: () => this.isPhoneNearby(),
      readCompass: () => this.readCompass(),
      loadList: () => simulator.getState().watchList,
      saveList: (watchList) => {
        simulator.setState({ watchList });
        return true;
      },
      playHaptic: (pattern) => simulator.recordEvent('watchHaptic', pattern),
      sendStatus: (status) => {
        const text = JSON.stringify({ version: this.getVersion(), ...status });
        this.queueDelivery(() => this.textsToPhone.emitEvent(text));
      },
    });
    simulator.subscribeToTicks(() => this.handleTick());
    simulator.subscribeToState(
      ({ watchAppState }) => watchAppState,
      () => this.applyAppState(),
    );
    this.applyAppState();
  }

  isPhoneNearby(): boolean {
    return this.simulator.getState().watchConnection === 'connected';
  }

  /** As the phone's system reports it. */
  getConnection(): WatchConnection {
    const { watchAppState, watchConnection, watchPlatform } = this.simulator.getState();
    const isSuspended = watchPlatform === 'watchOs' && watchAppState !== 'active';
    return this.isPhoneNearby() && isSuspended ? 'outOfRange' : watchConnection;
  }

  sendTextToWatch(text: string): void {
    this.queueDelivery(() => this.receiveText(text));
  }

  private getVersion(): number {
    return WATCH_PROTOCOL_VERSION + (this.simulator.getState().hasOtherWatchVersion ? 1 : 0);
  }

  private receiveText(text: string): void {
    const message = JSON.parse(text);
    this.model.handleMessage(
      message.version === this.getVersion() ? message : { type: 'other_version' },
    );
  }

  private applyAppState(): void {
    const isActive = this.simulator.getState().watchAppState === 'active';
    if (isActive && this.isPhoneNearby()) {
      this.deferredTexts.forEach((text) => this.receiveText(text));
      this.deferredTexts = [];
    }
    this.model.setActive(isActive);
  }

  /** Delivers in a microtask or at the next tick, because `advanceTime` runs no microtasks. */
  private queueDelivery(deliverMessage: () => void): void {
    if (this.isPhoneNearby() && !this.simulator.getState().dropsWatchMessages) {
      this.deliveries.push(deliverMessage);
      void Promise.resolve().then(() => this.flushDeliveries());
    }
  }

  private flushDeliveries(): void {
    this.deliveries.splice(0).forEach((deliverMessage) => deliverMessage());
  }

  private handleTick(): void {
    this.flushDeliveries();
    const nowMs = this.simulator.getMonotonicTimeMs();
    if (nowMs - this.tickTimeMs >= TICK_INTERVALS_MS[this.simulator.getState().watchAppState]) {
      this.tickTimeMs = nowMs;
      this.model.handleTick();
    }
  }

  private readCompass(): CompassReading | null {
    const { position, trueHeadingDeg, watchCompass } = this.simulator.getState();
    if (watchCompass === 'none') {
      return null;
    }
    const positionKey = `${position.lat.toFixed(2)},${position.lon.toFixed(2)}`;
    if (positionKey !== this.declination.positionKey) {
      const field = computeMagneticField(position, 0, this.simulator.getUnixTimeMs());
      this.declination = { positionKey, angleDeg: field.declinationDeg };
    }
    return {
      magneticHeadingDeg: trueHeadingDeg - this.declination.angleDeg,
      isReliable: watchCompass === 'reliable',
    };
  }
}
