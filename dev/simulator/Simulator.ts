import { computeDestination } from '../../src/core/geodesy/bearing';
import { createEventEmitter } from '../../src/core/state/EventStream';
import type { NetworkState } from '../../src/services/network/Connectivity';
import type { BackgroundRequest } from '../../src/services/system/lifecycle';
import type { PermissionName, PermissionStatus } from '../../src/services/system/Permissions';
import type { Unsubscribe } from '../../src/services/Unsubscribe';
import { AppResources } from './AppResources';
import { Atmosphere } from './Atmosphere';
import { GnssReplay } from './gnss/GnssReplay';
import { LocationReceiver } from './location/LocationReceiver';
import { PhoneMotion } from './motion/PhoneMotion';
import { OtherApps } from './OtherApps';
import { loadRecording } from './replay/loadRecording';
import { LogReplay } from './replay/LogReplay';
import {
  DEFAULT_UNIX_TIME_MS,
  SimulatedClock,
  TICK_INTERVAL_MS,
  TICK_INTERVAL_S,
} from './SimulatedClock';
import type { SimulatorEvent, SimulatorEventType } from './SimulatorEvent';
import { createHeadlessHost, type NamedFile, type SimulatorHost } from './SimulatorHost';
import { DEFAULT_SIMULATOR_STATE, type SimulatorState } from './SimulatorState';
import type { Attitude } from './state/motionState';
import { SimulatedWatch } from './watch/SimulatedWatch';

/** Not 0, so that code which mistakes a timestamp for a duration fails its tests. */
const DEFAULT_MONOTONIC_TIME_MS = 1_000_000;

export interface SimulatorOptions {
  readonly state?: Partial<SimulatorState>;
  readonly unixTimeMs?: number;
  readonly monotonicTimeMs?: number;
  /** Seeds the sensor noise. */
  readonly seed?: number;
  readonly host?: SimulatorHost;
}

export interface OngoingNotification extends BackgroundRequest {
  pressButton(): void;
}

/**
 * One phone's hardware and operating system. It outlives the app: the fakes read it, and tests and
 * the panel control it. Time passes only through its methods.
 */
export class Simulator {
  readonly atmosphere: Atmosphere;
  readonly host: SimulatorHost;
  readonly locationReceiver: LocationReceiver;
  readonly motion: PhoneMotion;
  readonly otherApps = new OtherApps(() => this.getMonotonicTimeMs());
  readonly replay = new LogReplay();
  readonly gnssReplay = new GnssReplay();
  readonly resources = new AppResources();
  readonly seed: number;
  readonly watch: SimulatedWatch;
  /** The next file pickers return these, first to last, in place of asking the host. */
  readonly filesToPick: NamedFile[] = [];
  readonly sharedFiles: NamedFile[] = [];
  readonly savedFiles: NamedFile[] = [];
  /** What Android shows while the app holds background execution. */
  ongoingNotification: OngoingNotification | null = null;
  private readonly clock: SimulatedClock;
  private readonly events: SimulatorEvent[] = [];
  private readonly newEvents = createEventEmitter<SimulatorEvent>();
  private readonly stateChanges = createEventEmitter<void>();
  private state: SimulatorState;
  /** `state` after the last `setState`. Since then, travel has changed the position and altitude. */
  private assignedState: SimulatorState;

  constructor(options: SimulatorOptions = {}) {
    this.host = options.host ?? createHeadlessHost();
    this.seed = options.seed ?? 1;
    this.state = { ...DEFAULT_SIMULATOR_STATE, ...options.state };
    this.assignedState = this.state;
    this.atmosphere = new Atmosphere(this.seed);
    this.locationReceiver = new LocationReceiver(this.seed);
    this.motion = new PhoneMotion(this.state, this.seed);
    this.clock = new SimulatedClock(
      options.unixTimeMs ?? DEFAULT_UNIX_TIME_MS,
      options.monotonicTimeMs ?? DEFAULT_MONOTONIC_TIME_MS,
    );
    // The first listener, so every fake reads the state of the current tick.
    this.clock.subscribeToTicks(() => this.advanceTick());
    this.watch = new SimulatedWatch(this);
  }

  getState(): SimulatorState {
    return this.state;
  }

  setState(changes: Partial<SimulatorState>): void {
    this.state = { ...this.state, ...changes };
    this.assignedState = this.state;
    this.stateChanges.emitEvent();
  }

  /** Calls `listener` whenever the result of `selectValue` changes, compared by identity. */
  subscribeToState<Value>(
    selectValue: (state: SimulatorState) => Value,
    listener: (value: Value) => void,
  ): Unsubscribe {
    let previousValue = selectValue(this.state);
    return this.stateChanges.subscribe(() => {
      const value = selectValue(this.state);
      if (value !== previousValue) {
        previousValue = value;
        listener(value);
      }
    });
  }

  getNetworkState(): NetworkState {
    const isWifiEnabled = this.state.isWifiEnabled && !this.state.isAirplaneMode;
    return {
      isOnline: this.state.hasInternet && !this.state.isAirplaneMode,
      isWifiEnabled,
      isWifiConnected: isWifiEnabled && this.state.hasWifiNetwork,
    };
  }

  getPermission(name: PermissionName): PermissionStatus {
    return this.state.permissions[name] ?? 'denied';
  }

  /** Changes the status as a user does in the system settings: the app leaves and returns. */
  setPermission(name: PermissionName, status: PermissionStatus): void {
    const { isForeground, permissions } = this.state;
    this.setState({ isForeground: false });
    this.setState({ isForeground, permissions: { ...permissions, [name]: status } });
  }

  /** An undefined `answer` lets the host answer the next prompt. */
  setPromptAnswer(name: PermissionName, answer: PermissionStatus | undefined): void {
    this.setState({ promptAnswers: { ...this.state.promptAnswers, [name]: answer } });
  }

  getMonotonicTimeMs(): number {
    return this.clock.getMonotonicTimeMs();
  }

  getUnixTimeMs(): number {
    return this.clock.getUnixTimeMs();
  }

  /** Sets the wall clock. The monotonic clock does not change. */
  setUnixTime(unixTimeMs: number): void {
    this.clock.setUnixTime(unixTimeMs);
  }

  /** Emits every sample and fix of `durationMs` synchronously. It runs no JavaScript timer. */
  advanceTime(durationMs: number): void {
    this.clock.advanceTime(durationMs);
  }

  /** Advances both clocks with no motion, sample or fix, as while the device sleeps. */
  skipTime(durationMs: number): void {
    this.clock.skipTime(durationMs);
    this.atmosphere.advanceTime(this.state, durationMs);
  }

  /** Calls `listener` every `TICK_INTERVAL_MS` of simulated time. */
  subscribeToTicks(listener: () => void): Unsubscribe {
    return this.clock.subscribeToTicks(listener);
  }

  /** True in the background, unless the app holds background execution. */
  isAppSuspended(): boolean {
    return !this.state.isForeground && !this.resources.hasResource('backgroundExecution');
  }

  /** Omits the ticks at which the app is suspended. */
  subscribeToAppTicks(listener: () => void): Unsubscribe {
    return this.subscribeToTicks(() => {
      if (!this.isAppSuspended()) {
        listener();
      }
    });
  }

  // Each of the next six methods advances the time until its motion has ended.

  rotatePhone(attitude: Partial<Attitude>): void {
    this.setState(attitude);
    this.finishManeuver();
  }

  /** Walks along the heading, by default 0.75 m and 560 ms per step. */
  walkSteps(stepCount: number): void {
    this.motion.gait.queueSteps(stepCount);
    this.finishManeuver();
  }

  /** A negative `heightChangeM` descends. */
  rideElevator(heightChangeM: number): void {
    this.motion.elevator.startRide(heightChangeM);
    this.finishManeuver();
  }

  /** Moves along the heading at an inclination of 30°. A negative `heightChangeM` descends. */
  rideEscalator(heightChangeM: number): void {
    this.motion.escalator.startRide(heightChangeM);
    this.finishManeuver();
  }

  /** One straight flight along the heading. A negative `heightChangeM` descends. */
  climbStairs(heightChangeM: number): void {
    this.motion.gait.queueStairs(heightChangeM);
    this.finishManeuver();
  }

  waveFigureEight(): void {
    this.motion.figureEight.startWave();
    this.finishManeuver();
  }

  /**
   * Replaces the simulated sensors until the log ends. `files` holds a `.csv` or `.csv.gz` sensor
   * log and, optionally, its `.truth.json`, which moves the phone to the site of the recording.
   */
  startReplay(files: readonly NamedFile[]): void {
    const recording = loadRecording(files);
    this.setState({ position: recording.site ?? this.state.position, travelMode: 'still' });
    this.replay.startPlayback(recording);
  }

  recordEvent(type: SimulatorEventType, detail: string): void {
    const event = { type, detail, unixTimeMs: this.getUnixTimeMs() };
    this.events.push(event);
    this.newEvents.emitEvent(event);
  }

  subscribeToEvents(listener: (event: SimulatorEvent) => void): Unsubscribe {
    return this.newEvents.subscribe(listener);
  }

  /** Oldest first. */
  getEvents(): readonly SimulatorEvent[] {
    return this.events;
  }

  getEventDetails(type: SimulatorEventType): string[] {
    return this.events.filter((event) => event.type === type).map((event) => event.detail);
  }

  clearEvents(): void {
    this.events.length = 0;
  }

  /** One name per open subscription or lock, such as `motionSensors` or `screenWakeLock`. */
  getActiveResources(): string[] {
    return this.resources.listNames();
  }

  /** Ends the app's process: its subscriptions end, and its pending storage calls fail. */
  terminateApp(): void {
    this.resources.releaseAll();
  }

  private finishManeuver(): void {
    do {
      this.advanceTime(TICK_INTERVAL_MS);
    } while (this.motion.isManeuvering());
  }

  private advanceTick(): void {
    this.replay.advanceTick(this.getMonotonicTimeMs());
    this.atmosphere.advanceTime(this.state, TICK_INTERVAL_MS);
    const { courseDeg, speedMps, velocityMps } = this.motion.advanceTick(this.state);
    if (courseDeg === null && velocityMps.z === 0) {
      return;
    }
    const { position, altitudeM } = this.state;
    // V8 copies one unchanging object many times faster than a chain of copies of copies.
    const movedState = { ...this.assignedState };
    movedState.position =
      courseDeg === null
        ? position
        : computeDestination(position, courseDeg, speedMps * TICK_INTERVAL_S);
    movedState.altitudeM = altitudeM + velocityMps.z * TICK_INTERVAL_S;
    this.state = movedState;
    this.stateChanges.emitEvent();
  }
}
