import type { LocationFix } from '../../src/core/position/LocationFix';
import {
  createObservable,
  type MutableObservable,
  type Observable,
} from '../../src/core/state/Observable';
import type { GroupState } from '../../src/features/link/model/group/GroupState';
import type { StartMethod } from '../../src/features/link/model/LinkRequest';
import { LinkSession } from '../../src/features/link/model/LinkSession';
import type { PositionState } from '../../src/runtime/position/PositionState';
import type { Unsubscribe } from '../../src/services/Unsubscribe';
import { createFakeLinkServices } from '../fakes/link/fakeLinkServices';
import { createFakeRandomSource } from '../fakes/storage/fakeCryptography';
import { createFakeSecretStorage } from '../fakes/storage/fakeSecretStorage';
import { createFakePermissions } from '../fakes/system/fakePermissions';
import { createFakeClock, createFakeTicker } from '../fakes/system/fakeTime';
import { Simulator } from '../simulator/Simulator';
import { createHeadlessHost } from '../simulator/SimulatorHost';
import type { SimulatorState } from '../simulator/SimulatorState';

const UNKNOWN_FIX_VALUES: Omit<LocationFix, 'lat' | 'lon' | 'accuracyM' | 'timestampMs'> = {
  ellipsoidHeightM: null,
  verticalAccuracyM: null,
  speedMps: null,
  courseDeg: null,
  courseAccuracyDeg: null,
};

/** The true position once a second, while `simulator` has a satellite signal. */
function observePosition(simulator: Simulator): Observable<PositionState> {
  function updatePosition(): void {
    const { hasSatelliteSignal, position, altitudeM, fixAccuracyM } = simulator.getState();
    const timestampMs = simulator.getMonotonicTimeMs();
    const fix = {
      ...UNKNOWN_FIX_VALUES,
      ...position,
      altitudeM,
      accuracyM: fixAccuracyM,
      timestampMs,
    };
    state.setValue(
      hasSatelliteSignal
        ? { status: 'active', position: fix }
        : { status: 'searching', position: state.getValue().position },
    );
  }
  const state: MutableObservable<PositionState> = createObservable<PositionState>(
    { status: 'searching', position: null },
    () => {
      updatePosition();
      return createFakeTicker(simulator).subscribeToTicks(updatePosition);
    },
  );
  return state;
}

function createSession(simulator: Simulator): LinkSession {
  return new LinkSession({
    services: {
      ...createFakeLinkServices(simulator),
      clock: createFakeClock(simulator),
      randomSource: createFakeRandomSource(simulator),
      secretStorage: createFakeSecretStorage(simulator),
      ticker: createFakeTicker(simulator),
    },
    permissions: createFakePermissions(simulator),
    positionState: observePosition(simulator),
  });
}

/** Another phone, without screens or a database, that runs the app's own `LinkSession`. */
export class Companion {
  readonly simulator: Simulator;
  /** `restartApp` replaces it. */
  link: LinkSession;
  private readonly stopClock: Unsubscribe;

  /** It shares the wireless medium of `mainSimulator`, and its time passes with that phone's. */
  constructor(
    readonly name: string,
    mainSimulator: Simulator,
    state: Partial<SimulatorState> = {},
  ) {
    const { medium, getRandomBytes } = mainSimulator.host;
    const host = { ...createHeadlessHost(), medium, getRandomBytes };
    const simulator = new Simulator({ host, state });
    this.simulator = simulator;
    this.link = createSession(simulator);
    const offsetMs = mainSimulator.getMonotonicTimeMs() - simulator.getMonotonicTimeMs();
    this.stopClock = mainSimulator.subscribeToTicks(() => {
      const timeMs = mainSimulator.getMonotonicTimeMs() - offsetMs;
      simulator.advanceTime(Math.max(0, timeMs - simulator.getMonotonicTimeMs()));
    });
  }

  /** A host keeps its invitation on screen. */
  startSession(method: StartMethod): void {
    this.link.startSession({ name: this.name, method });
    const unsubscribe = this.link.group.subscribe((group) => {
      group?.setCodeOnScreen(method.type === 'host');
      unsubscribe();
    });
  }

  getGroupState(): GroupState | undefined {
    return this.link.group.getValue()?.state.getValue();
  }

  /** Ends the process without telling a peer, and resumes from the keychain. */
  restartApp(): void {
    this.simulator.terminateApp();
    this.link = createSession(this.simulator);
    this.link.resumeSession().catch(console.error);
  }

  /** As with an empty battery, no peer is told. */
  switchOff(): void {
    this.simulator.setState({ isOutOfRange: true });
    this.simulator.terminateApp();
    this.stopClock();
  }
}
