import type { Ephemeris } from '../../../core/gnss/ephemeris/Ephemeris';
import { combineSubscriptions } from '../../../core/state/EventStream';
import { createObservable, type Observable, subscribeWhile } from '../../../core/state/Observable';
import type { Runtime } from '../../../runtime/Runtime';
import type { BluetoothDevice } from '../../../services/network/Bluetooth';
import type { Unsubscribe } from '../../../services/Unsubscribe';
import type { CorrectionSource, ExternalReceiver } from '../../../store/correctionSource';
import { writeCasterPassword } from './casterPassword';
import {
  downloadCurrentEphemerides,
  type EphemerisDownloadStatus,
} from './downloadCurrentEphemerides';
import { EphemerisCache } from './EphemerisCache';
import { GnssSession } from './GnssSession';
import { type GnssState, INITIAL_GNSS_STATE } from './GnssState';
import { type Rover, selectRover } from './rovers';

/**
 * Runs the positioning engine while `state` has listeners. When the last one leaves, an engine that
 * is in use is retained until `stopReceiver`. In the background, only an external receiver runs,
 * and only while something else, such as a track, keeps the app running.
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

  private readonly mutableEphemerisDownload = createObservable<EphemerisDownloadStatus>('idle');
  readonly ephemerisDownload: Observable<EphemerisDownloadStatus> = this.mutableEphemerisDownload;

  private readonly cache: EphemerisCache;
  private session: GnssSession | null = null;
  private unsubscribeFromInputs: Unsubscribe | null = null;
  private isPhoneSupported = true;

  constructor(private readonly runtime: Runtime) {
    this.cache = new EphemerisCache(runtime.services.fileStorage);
    runtime.dataDeletion.registerHandler(() => this.deleteData());
    this.sessionState.subscribe((state) => {
      this.mutableState.setValue(state);
      if (this.retainedState.getValue() !== null) {
        this.mutableRetainedState.setValue(state);
      }
    });
    runtime.store.status.subscribe(({ state }) => state === 'ready' && this.restoreReceiver());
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

  /** A null `device` selects the phone. The address of a TCP receiver is kept. */
  selectBluetoothReceiver(device: BluetoothDevice | null): void {
    const { store } = this.runtime;
    const tcpReceiver = store.externalReceiver.getValue();
    store.runTransaction(() => {
      store.bluetoothReceiver.setValue(device);
      store.externalReceiver.setValue(tcpReceiver && { ...tcpReceiver, enabled: false });
    });
  }

  /** Has no effect during another download. `ephemerisDownload` reports the outcome. */
  async downloadEphemerides(): Promise<void> {
    if (this.ephemerisDownload.getValue() === 'downloading') {
      return;
    }
    this.mutableEphemerisDownload.setValue('downloading');
    const result = await downloadCurrentEphemerides(this.runtime.services);
    // `deleteData` discards a running download.
    if (this.ephemerisDownload.getValue() === 'idle') {
      return;
    }
    if ('failure' in result) {
      this.mutableEphemerisDownload.setValue(result.failure);
      return;
    }
    this.cache.saveEphemerides(() => result.ephemerides);
    this.session?.addNavigationFile(result);
    this.mutableEphemerisDownload.setValue('idle');
  }

  readCachedEphemerides(): Promise<Ephemeris[]> {
    return this.cache.readEphemerides();
  }

  saveExternalReceiver(receiver: ExternalReceiver): void {
    const { store } = this.runtime;
    const previousSession = this.session;
    store.externalReceiver.setValue(receiver);
    if (receiver.enabled) {
      store.bluetoothReceiver.setValue(null);
    }
    if (this.session === previousSession && receiver.enabled) {
      this.restartSession();
    }
  }

  restartSession(): void {
    const rover = this.session?.rover ?? null;
    this.setRover(null);
    this.setRover(rover);
  }

  /** Deletes the receivers, the caster, its password and the ephemeris cache. */
  async deleteData(): Promise<void> {
    this.stopReceiver();
    this.mutableEphemerisDownload.setValue('idle');
    this.runtime.store.bluetoothReceiver.setValue(null);
    this.runtime.store.externalReceiver.setValue(null);
    await Promise.all([this.deleteCorrectionSource(), this.cache.deleteCache()]);
  }

  private startReceiver(): void {
    const { background, isForeground, position, services, store } = this.runtime;
    this.isPhoneSupported = services.rawGnss.hasMeasurements() !== false;
    this.unsubscribeFromInputs ??= combineSubscriptions(
      isForeground.subscribe(this.updateSession),
      background.status.subscribe(this.updateSession),
      store.bluetoothReceiver.subscribe(this.updateSession),
      store.externalReceiver.subscribe(this.updateSession),
      subscribeWhile(isForeground, Boolean, () => position.state.subscribe(this.updateSession)),
    );
    this.updateSession();
  }

  /** Reconnects an external receiver at launch, so that a resumed track or guidance keeps it. */
  private restoreReceiver(): void {
    if (this.getSelectedRover() !== 'phone') {
      this.startReceiver();
      this.mutableRetainedState.setValue(this.state.getValue());
    }
  }

  private retainOrStopReceiver(): void {
    const isPositionInUse = this.runtime.position.state.getValue().position?.fixType !== undefined;
    const { fix, correctionStream } = this.state.getValue();
    const isEngineInUse =
      fix !== null && (isPositionInUse || correctionStream.status === 'receiving');
    // An external receiver is also retained during an outage, so that it reconnects.
    if (isEngineInUse || this.getSelectedRover() !== 'phone') {
      this.mutableRetainedState.setValue(this.state.getValue());
    } else {
      this.stopReceiver();
    }
  }

  private getSelectedRover(): Rover {
    const { bluetoothReceiver, externalReceiver } = this.runtime.store;
    return selectRover(bluetoothReceiver.getValue(), externalReceiver.getValue());
  }

  private readonly updateSession = (): void => {
    const { background, isForeground, position } = this.runtime;
    const rover = this.getSelectedRover();
    const canRun =
      isForeground.getValue() || (rover !== 'phone' && background.status.getValue() === 'active');
    const { status } = position.state.getValue();
    const isPermitted = rover !== 'phone' || status === 'searching' || status === 'active';
    const isSupported = rover !== 'phone' || this.isPhoneSupported;
    this.setRover(canRun && isPermitted && isSupported ? rover : null);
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
