import { combineSubscriptions } from '../../../core/state/EventStream';
import { createObservable, type Observable, subscribeWhile } from '../../../core/state/Observable';
import type { Runtime } from '../../../runtime/Runtime';
import type { Unsubscribe } from '../../../services/Unsubscribe';
import type { CorrectionSource, ExternalReceiver } from '../../../store/correctionSource';
import { writeCasterPassword } from './casterPassword';
import { EphemerisCache } from './EphemerisCache';
import { GnssSession, type Rover } from './GnssSession';
import { type GnssState, INITIAL_GNSS_STATE } from './GnssState';

/**
 * Runs the positioning engine while `state` has listeners. When the last one leaves, an engine that
 * is in use is retained until `stopReceiver`. It is suspended while the app is in the background.
 */
export class GnssReceiver {
  private readonly sessionState = createObservable(INITIAL_GNSS_STATE);
  private readonly mutableState = createObservable(INITIAL_GNSS_STATE, () => {
    this.mutableRetainedState.setValue(null);
    this.startReceiver();
    return () => this.retainOrStopReceiver();
  });
  private readonly mutableRetainedState = createObservable<GnssState | null>(null);

  readonly state: Observable<GnssState> = this.mutableState;
  /** The state while the engine is retained, otherwise null. A subscription starts nothing. */
  readonly retainedState: Observable<GnssState | null> = this.mutableRetainedState;

  private readonly cache: EphemerisCache;
  private session: GnssSession | null = null;
  private unsubscribeFromInputs: Unsubscribe | null = null;
  private isPhoneSupported = true;

  constructor(private readonly runtime: Runtime) {
    this.cache = new EphemerisCache(runtime.services.fileStorage);
    this.sessionState.subscribe((state) => {
      this.mutableState.setValue(state);
      if (this.retainedState.getValue() !== null) {
        this.mutableRetainedState.setValue(state);
      }
    });
  }

  stopReceiver(): void {
    this.unsubscribeFromInputs?.();
    this.unsubscribeFromInputs = null;
    this.mutableRetainedState.setValue(null);
    this.setRover(null);
  }

  /** Rejects, and changes nothing, when the keychain fails. */
  async saveCorrectionSource(source: CorrectionSource, password: string): Promise<void> {
    await writeCasterPassword(this.runtime.services.secretStorage, source, password);
    this.runtime.store.correctionSource.setValue(source);
    // The store reports no change when only the password is new.
    this.reconnectToCaster();
  }

  async deleteCorrectionSource(): Promise<void> {
    await this.runtime.services.secretStorage.deleteSecret('casterCredentials');
    this.runtime.store.correctionSource.setValue(null);
  }

  reconnectToCaster(): void {
    this.session?.restartCorrections();
  }

  saveExternalReceiver(receiver: ExternalReceiver): void {
    const previousSession = this.session;
    this.runtime.store.externalReceiver.setValue(receiver);
    if (this.session === previousSession && receiver.enabled) {
      this.restartSession();
    }
  }

  restartSession(): void {
    const rover = this.session?.rover ?? null;
    this.setRover(null);
    this.setRover(rover);
  }

  /** Deletes both addresses, the caster's password and the ephemeris cache. */
  async deleteData(): Promise<void> {
    this.stopReceiver();
    this.runtime.store.externalReceiver.setValue(null);
    await this.deleteCorrectionSource();
    await this.cache.deleteCache();
  }

  private startReceiver(): void {
    const { isForeground, position, services, store } = this.runtime;
    this.isPhoneSupported = services.rawGnss.hasMeasurements() !== false;
    this.unsubscribeFromInputs ??= combineSubscriptions(
      isForeground.subscribe(this.updateSession),
      store.externalReceiver.subscribe(this.updateSession),
      subscribeWhile(isForeground, Boolean, () => position.state.subscribe(this.updateSession)),
    );
    this.updateSession();
  }

  private retainOrStopReceiver(): void {
    const isPositionInUse = this.runtime.position.state.getValue().position?.fixType !== undefined;
    const { solution, correctionStream } = this.state.getValue();
    if (solution !== null && (isPositionInUse || correctionStream.status === 'receiving')) {
      this.mutableRetainedState.setValue(this.state.getValue());
    } else {
      this.stopReceiver();
    }
  }

  private readonly updateSession = (): void => {
    const { isForeground, position, store } = this.runtime;
    const externalReceiver = store.externalReceiver.getValue();
    const rover = externalReceiver?.enabled ? externalReceiver : 'phone';
    const { status } = position.state.getValue();
    const isPermitted = rover !== 'phone' || status === 'searching' || status === 'active';
    const isSupported = rover !== 'phone' || this.isPhoneSupported;
    this.setRover(isForeground.getValue() && isPermitted && isSupported ? rover : null);
    if (isSupported !== this.sessionState.getValue().isSupported) {
      this.sessionState.setValue({ ...this.sessionState.getValue(), isSupported });
    }
  };

  private setRover(rover: Rover | null): void {
    const previousSession = this.session;
    if (rover === (previousSession?.rover ?? null)) {
      return;
    }
    const session = rover && new GnssSession(this.runtime, this.cache, this.sessionState, rover);
    this.session = session;
    previousSession?.stopSession();
    this.sessionState.setValue(INITIAL_GNSS_STATE);
    session?.startSession(() => {
      this.isPhoneSupported = false;
      this.updateSession();
    });
  }
}
