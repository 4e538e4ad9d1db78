import { createEventEmitter } from '../../../src/core/state/EventStream';
import { MS_PER_HOUR, MS_PER_SECOND } from '../../../src/core/units/time';
import type { GroupEvent } from '../../../src/features/link/model/group/GroupState';
import type { LinkGroup } from '../../../src/features/link/model/group/LinkGroup';
import { LinkSession } from '../../../src/features/link/model/LinkSession';
import { createMemorySecretStorage } from '../createMemorySecretStorage';
import { observeFixedPosition } from '../observeFixedPosition';
import { type Environment, SimulatedRadio } from './SimulatedRadio';
import type { SimulatedTransport } from './SimulatedTransport';

/** Runs the app's own `LinkSession`. Only its keychain survives `switchOff`. */
export class SimulatedPhone {
  readonly name: string;
  readonly radio: SimulatedRadio;
  readonly events = createEventEmitter<GroupEvent>();
  /** Null while the phone is off. */
  session: LinkSession | null = null;
  private ticks = createEventEmitter<void>();
  private readonly secretStorage = createMemorySecretStorage();

  /** Every third phone is an iPhone. */
  constructor(
    private readonly environment: Environment,
    private readonly transport: SimulatedTransport,
    private readonly phoneIndex: number,
  ) {
    this.name = `Phone ${phoneIndex}`;
    this.radio = new SimulatedRadio(environment, phoneIndex, phoneIndex % 3 !== 2);
  }

  getGroup(): LinkGroup | null {
    return this.session?.group.getValue() ?? null;
  }

  /** The monotonic clock restarts, and the wall clocks of two phones differ by hours. */
  switchOn(): Promise<void> {
    const { environment } = this;
    const bootTimeS = environment.timeS;
    const clock = {
      getMonotonicTimeMs: () => (environment.timeS - bootTimeS) * MS_PER_SECOND,
      getUnixTimeMs: () => environment.timeS * MS_PER_SECOND + this.phoneIndex * MS_PER_HOUR,
    };
    const getRandomBytes = (byteCount: number): Uint8Array =>
      new Uint8Array(byteCount).map(() => environment.random.generateInRange([0, 256]));
    this.session = new LinkSession({
      services: {
        ...this.transport.startProcess(this.radio),
        clock,
        randomSource: { getRandomBytes },
        secretStorage: this.secretStorage,
        ticker: { subscribeToTicks: this.ticks.subscribe },
        wifi: this.radio.wifi,
      },
      permissions: { requestPermission: async () => 'granted' },
      positionState: observeFixedPosition({ lat: 48 + this.phoneIndex / 1e4, lon: 2 }, clock),
    });
    this.session.events.subscribe(this.events.emitEvent);
    return this.session.resumeSession();
  }

  switchOff(): void {
    this.session = null;
    this.ticks = createEventEmitter<void>();
    this.transport.killProcess(this.radio);
    this.radio.resetRadio();
  }

  advanceSecond(): void {
    this.radio.advanceSecond();
    this.ticks.emitEvent();
  }
}
