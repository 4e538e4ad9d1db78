import { setImmediate as flushPromises } from 'node:timers/promises';

import { applyAppSetup, createInitialState } from '../../../dev/AppSetup';
import { createFakeServices } from '../../../dev/createFakeServices';
import { Simulator } from '../../../dev/simulator/Simulator';
import type { SimulatorState } from '../../../dev/simulator/SimulatorState';
import { type AppRuntime, createRuntime } from '../../../src/app/createRuntime';
import { normalizeDegrees } from '../../../src/core/math/angles';
import type { SourceStarter } from '../../../src/core/state/EventStream';
import { subscribeWhile } from '../../../src/core/state/Observable';
import { MS_PER_MINUTE, MS_PER_SECOND } from '../../../src/core/units/time';
import type { Unsubscribe } from '../../../src/services/Unsubscribe';
import type { Settings } from '../../../src/store/settings';
import { MemoryDatabase } from './MemoryDatabase';
import { Scorer } from './Scorer';

/** The app's promises settle, and conditions are tested, at this interval of simulated time. */
const POLL_INTERVAL_MS = 200;
const CARRIED_REST_DURATION_MS = 20 * MS_PER_MINUTE;

export interface JourneySetup {
  /** Seeds the errors of the sensors and of the user. */
  readonly noiseSeed: number;
  readonly simulatorState: Partial<SimulatorState>;
  readonly settings: Partial<Settings>;
}

export type TraceWriter = (line: string) => void;

/** One scenario's phone, with the whole app below its screens. */
export class Journey {
  readonly simulator: Simulator;
  readonly scorer: Scorer;
  /** `restartApp` replaces it. */
  runtime: AppRuntime;
  private readonly database: MemoryDatabase;
  private readonly writeTrace: TraceWriter | undefined;
  private readonly startTimeMs: number;
  private readonly actionCancellations: Unsubscribe[] = [];
  private closeScreen: Unsubscribe | null = null;

  private constructor(setup: JourneySetup, database: MemoryDatabase, writeTrace?: TraceWriter) {
    this.simulator = new Simulator({ seed: setup.noiseSeed, state: createInitialState(setup) });
    this.scorer = new Scorer(this.simulator);
    this.database = database;
    this.runtime = this.startProcess();
    this.writeTrace = writeTrace;
    this.startTimeMs = this.getTimeMs();
    if (writeTrace !== undefined) {
      this.traceSimulator();
    }
  }

  static async startJourney(setup: JourneySetup, writeTrace?: TraceWriter): Promise<Journey> {
    const journey = new Journey(setup, await MemoryDatabase.openDatabase(), writeTrace);
    await applyAppSetup(journey.runtime, setup);
    return journey;
  }

  getTimeMs(): number {
    return this.simulator.getMonotonicTimeMs();
  }

  isAtRest(): boolean {
    return this.simulator.motion.getKinematics().speedMps === 0;
  }

  setState(changes: Partial<SimulatorState>): void {
    this.simulator.setState(changes);
  }

  /** A positive `turnDeg` is to the right. */
  turnBody(turnDeg: number): void {
    this.setState({
      trueHeadingDeg: normalizeDegrees(this.simulator.getState().trueHeadingDeg + turnDeg),
    });
  }

  /** Runs `action` once, at the first tick at which `condition` is true. For changes of the world. */
  scheduleAction(condition: () => boolean, action: () => void): void {
    const cancelAction = this.simulator.subscribeToTicks(() => {
      if (condition()) {
        cancelAction();
        action();
      }
    });
    this.actionCancellations.push(cancelAction);
  }

  cancelScheduledActions(): void {
    this.actionCancellations.splice(0).forEach((cancelAction) => cancelAction());
  }

  /** Adds a line, with the time and the truth, to the trace of `--scenario`. */
  traceEvent(description: string): void {
    if (this.writeTrace !== undefined) {
      const elapsedS = (this.getTimeMs() - this.startTimeMs) / MS_PER_SECOND;
      const truth = this.scorer.describeTruth().padStart(26);
      this.writeTrace(`${elapsedS.toFixed(1).padStart(8)} s ${truth}  ${description}`);
    }
  }

  /** Replaces the open screen. Like a real one, it subscribes only while the app is visible. */
  openScreen(subscribeToModels: SourceStarter): void {
    this.closeScreen?.();
    this.closeScreen = subscribeWhile(this.runtime.isForeground, Boolean, subscribeToModels);
  }

  terminateApp(): void {
    this.closeScreen?.();
    this.closeScreen = null;
    this.simulator.terminateApp();
    this.traceEvent('app terminated');
  }

  endJourney(): void {
    this.terminateApp();
    this.database.closeDatabase();
  }

  /** Starts a new process on the same disk, in the foreground and with no screen. */
  async restartApp(): Promise<void> {
    this.simulator.setState({ isForeground: true });
    this.runtime = this.startProcess();
    await this.runtime.store.openDatabase();
  }

  /** Resolves to false if `condition` is still false after `timeoutMs` of simulated time. */
  async waitUntil(condition: () => boolean, timeoutMs: number): Promise<boolean> {
    const deadlineMs = this.getTimeMs() + Math.ceil(timeoutMs);
    while (!condition()) {
      if (this.getTimeMs() >= deadlineMs) {
        return false;
      }
      this.simulator.advanceTime(Math.min(POLL_INTERVAL_MS, deadlineMs - this.getTimeMs()));
      await flushPromises();
    }
    return true;
  }

  async advanceTime(durationMs: number): Promise<void> {
    await this.waitUntil(() => false, durationMs);
  }

  /**
   * For hours of rest. Simulates each sample that the app receives, and skips once it is suspended.
   * The user puts the phone down after `CARRIED_REST_DURATION_MS`, and picks it up at the end.
   */
  async advanceRestTime(durationMs: number): Promise<void> {
    const { simulator } = this;
    const endTimeMs = this.getTimeMs() + Math.ceil(durationMs);
    const canSkip = (): boolean => simulator.isAppSuspended() && this.isAtRest();
    await this.waitUntil(canSkip, Math.min(durationMs, CARRIED_REST_DURATION_MS));
    this.setState({ isPutDown: true });
    await this.waitUntil(canSkip, endTimeMs - this.getTimeMs());
    simulator.skipTime(endTimeMs - this.getTimeMs());
    this.setState({ isPutDown: false });
  }

  private startProcess(): AppRuntime {
    const services = createFakeServices(this.simulator);
    return createRuntime({ ...services, database: this.database.createService(this.simulator) });
  }

  private traceSimulator(): void {
    this.simulator.subscribeToEvents(({ type, detail }) => this.traceEvent(`${type}: ${detail}`));
    for (const key of ['hasSatelliteSignal', 'isForeground', 'travelMode', 'carryMode'] as const) {
      this.simulator.subscribeToState(
        (state) => state[key],
        (value) => this.traceEvent(`${key}: ${value}`),
      );
    }
  }
}
