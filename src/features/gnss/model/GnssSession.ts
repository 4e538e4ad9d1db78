import type { Ephemeris, NavigationData } from '../../../core/gnss/ephemeris/Ephemeris';
import { convertUnixMsToGpsTime } from '../../../core/gnss/model/GpsTime';
import type { ObservationEpoch } from '../../../core/gnss/model/ObservationEpoch';
import type { SatelliteId } from '../../../core/gnss/model/SatelliteId';
import type { SolutionResult } from '../../../core/gnss/model/Solution';
import type { NmeaEpoch, NmeaSatellite } from '../../../core/gnss/nmea/NmeaDecoder';
import { PositioningEngine } from '../../../core/gnss/PositioningEngine';
import { PositionSourceSelector } from '../../../core/gnss/PositionSourceSelector';
import type { NavigationFile } from '../../../core/gnss/rinex/parseRinexNavigation';
import { computeNorm, subtractVectors, type Vector3 } from '../../../core/math/vector3';
import { combineSubscriptions } from '../../../core/state/EventStream';
import type { MutableObservable } from '../../../core/state/Observable';
import type { Runtime } from '../../../runtime/Runtime';
import type { RawSatelliteStatus } from '../../../services/location/RawGnss';
import type { Unsubscribe } from '../../../services/Unsubscribe';
import { CapabilityDetector } from './CapabilityDetector';
import type { EphemerisCache } from './EphemerisCache';
import { getSystemPosition } from './getSystemPosition';
import type { GnssState, RoverFix } from './GnssState';
import { listTrackedSatellites } from './listTrackedSatellites';
import { convertNmeaToFix, convertSolutionToFix, selectRoverFix } from './roverFixes';
import {
  type Rover,
  type RoverConnection,
  type RoverListener,
  startExternalRover,
  startPhoneRover,
} from './rovers';
import { startCorrections } from './startCorrections';
import { STREAM_OFF, type StreamState } from './streams/StreamState';

const EPOCH_TIMEOUT_MS = 3500;
/** With the 1 Hz ticker, the position of a silent receiver is withdrawn within 3 s. */
const NMEA_TIMEOUT_MS = 2000;
/** Limits a receiver's positions to 5 Hz for the screens, with a margin for jitter. */
const MINIMUM_NMEA_INTERVAL_MS = 170;
/** Limits them to 1 Hz for the app's position, whose estimators expect that rate. */
const MINIMUM_OFFER_INTERVAL_MS = 850;
/** Other screens show an accuracy as measured, so an assumed one must not claim centimetres. */
const MINIMUM_ASSUMED_ACCURACY_M = 1;
const CACHE_WRITE_DELAY_MS = 30_000;

/** One connection to a rover and one run of the engine on it. It writes its results to `state`. */
export class GnssSession {
  private readonly engine = new PositioningEngine();
  private readonly capabilityDetector = new CapabilityDetector();
  private readonly sourceSelector = new PositionSourceSelector();
  private readonly glonassChannels = new Map<SatelliteId, number>();
  private stopSources: Unsubscribe | null = null;
  private stopCorrections: Unsubscribe | null = null;
  private roverConnection: RoverConnection | null = null;
  private engineFix: RoverFix | null = null;
  private nmeaFix: RoverFix | null = null;
  private offeredFix: RoverFix | null = null;
  private nmeaArrivalTimestampMs = -Infinity;
  private nmeaSatellites: readonly NmeaSatellite[] = [];
  private latestEpoch: ObservationEpoch | null = null;
  private epochArrivalTimestampMs = -Infinity;
  private satelliteStatuses: readonly RawSatelliteStatus[] = [];
  private basePositionEcefM: Vector3 | null = null;
  private cacheWriteTimestampMs = Infinity;
  private isLossToastPending = false;

  constructor(
    private readonly runtime: Runtime,
    private readonly cache: EphemerisCache,
    private readonly state: MutableObservable<GnssState>,
    readonly rover: Rover,
  ) {}

  startSession(onUnsupported: () => void): void {
    const { position, services, store } = this.runtime;
    const listener: RoverListener = {
      onEpoch: this.handleRoverEpoch,
      onNmeaEpoch: this.handleNmeaEpoch,
      onNavigationData: this.handleNavigationData,
      onSatelliteStatus: (statuses) => {
        this.satelliteStatuses = statuses;
      },
      onStreamState: (receiverStream) => this.updateState({ receiverStream }),
      onUnsupported,
    };
    this.cache.loadEphemerides(this.engine);
    this.roverConnection =
      this.rover === 'phone'
        ? startPhoneRover(services.rawGnss, listener)
        : startExternalRover(services, this.rover, this.glonassChannels, listener);
    this.stopSources = combineSubscriptions(
      this.roverConnection.stopRover,
      position.state.retainSource(),
      services.ticker.subscribeToTicks(this.handleTick),
      store.correctionSource.subscribe(this.restartCorrections),
    );
    this.restartCorrections();
  }

  stopSession(): void {
    this.stopSources?.();
    this.stopSources = null;
    this.stopCorrections?.();
    this.writeCacheIfChanged();
    this.runtime.position.withdrawPreciseFix();
  }

  /** Has no effect after `stopSession`. */
  readonly restartCorrections = (): void => {
    if (this.stopSources === null) {
      return;
    }
    this.stopCorrections?.();
    this.stopCorrections = null;
    this.discardBase();
    this.updateState({ correctionStream: STREAM_OFF, ephemerisStream: STREAM_OFF });
    const source = this.runtime.store.correctionSource.getValue();
    if (source?.enabled) {
      this.stopCorrections = startCorrections(this.runtime, source, this.glonassChannels, {
        onFrames: this.forwardCorrections,
        onBaseEpoch: this.handleBaseEpoch,
        onEphemeris: this.handleEphemeris,
        onCorrectionState: this.handleCorrectionState,
        onEphemerisState: (ephemerisStream) => this.updateState({ ephemerisStream }),
      });
    }
  };

  /** Adds downloaded data, which says nothing about the rover's capabilities. */
  addNavigationFile({ ephemerides, ionosphere }: NavigationFile): void {
    ephemerides.forEach(this.handleEphemeris);
    if (ionosphere !== null) {
      this.engine.setIonosphereParameters(ionosphere);
    }
  }

  private getTimestampMs(): number {
    return this.runtime.services.clock.getMonotonicTimeMs();
  }

  private updateState(changes: Partial<GnssState>): void {
    this.state.setValue({ ...this.state.getValue(), ...changes });
  }

  private readonly handleRoverEpoch = (epoch: ObservationEpoch, timestampMs: number): void => {
    this.latestEpoch = epoch;
    this.epochArrivalTimestampMs = this.getTimestampMs();
    this.capabilityDetector.addEpoch(epoch);
    this.publishResult(this.engine.processRoverEpoch(epoch), timestampMs);
  };

  private readonly handleNmeaEpoch = ({ fix, satellites }: NmeaEpoch): void => {
    const nowMs = this.getTimestampMs();
    if (nowMs - this.nmeaArrivalTimestampMs < MINIMUM_NMEA_INTERVAL_MS) {
      return;
    }
    this.nmeaArrivalTimestampMs = nowMs;
    this.nmeaFix = fix && convertNmeaToFix(fix, nowMs, this.nmeaFix);
    this.nmeaSatellites = satellites;
    this.publishFix({ hasNmea: true });
  };

  /** A receiver that sends no position of its own has no use for corrections. */
  private readonly forwardCorrections = (frames: Uint8Array): void => {
    if (this.state.getValue().hasNmea) {
      this.roverConnection?.writeCorrections?.(frames);
    }
  };

  private readonly handleNavigationData = ({ ephemeris, ionosphere }: NavigationData): void => {
    this.capabilityDetector.addNavigationMessage();
    if (ephemeris !== undefined) {
      this.handleEphemeris(ephemeris);
    }
    if (ionosphere !== undefined) {
      this.engine.setIonosphereParameters(ionosphere);
    }
  };

  private readonly handleEphemeris = (ephemeris: Ephemeris): void => {
    if (this.engine.addEphemeris(ephemeris)) {
      const writeTimestampMs = this.getTimestampMs() + CACHE_WRITE_DELAY_MS;
      this.cacheWriteTimestampMs = Math.min(this.cacheWriteTimestampMs, writeTimestampMs);
    }
  };

  private readonly handleBaseEpoch = (epoch: ObservationEpoch, positionEcefM: Vector3): void => {
    this.basePositionEcefM = positionEcefM;
    this.engine.setBasePosition(positionEcefM);
    this.engine.addBaseEpoch(epoch);
  };

  private readonly handleCorrectionState = (correctionStream: StreamState): void => {
    if (correctionStream.status === 'failed' && this.basePositionEcefM !== null) {
      this.discardBase();
      // The toast waits for the next result, so that it can give the accuracy without corrections.
      this.isLossToastPending = true;
    }
    this.updateState({ correctionStream });
  };

  private readonly handleTick = (): void => {
    const nowMs = this.getTimestampMs();
    if (nowMs >= this.cacheWriteTimestampMs) {
      this.writeCacheIfChanged();
    }
    if (nowMs - this.nmeaArrivalTimestampMs >= NMEA_TIMEOUT_MS) {
      this.discardNmeaEpoch();
    }
    if (nowMs - this.epochArrivalTimestampMs >= EPOCH_TIMEOUT_MS) {
      this.latestEpoch = null;
      this.publishResult({ solution: null, reason: 'too_few_satellites' }, nowMs);
    }
  };

  private discardNmeaEpoch(): void {
    this.nmeaSatellites = [];
    if (this.nmeaFix !== null) {
      this.nmeaFix = null;
      this.publishFix();
    }
  }

  private discardBase(): void {
    this.basePositionEcefM = null;
    this.engine.clearBase();
  }

  private writeCacheIfChanged(): void {
    if (Number.isFinite(this.cacheWriteTimestampMs)) {
      this.cacheWriteTimestampMs = Infinity;
      const clockTime = convertUnixMsToGpsTime(this.runtime.services.clock.getUnixTimeMs());
      const time = this.latestEpoch?.time ?? clockTime;
      this.cache.saveEphemerides(() => this.engine.listEphemerides(time));
    }
  }

  private publishResult(result: SolutionResult, timestampMs: number): void {
    const { solution } = result;
    const baseM = this.basePositionEcefM;
    this.engineFix = solution && convertSolutionToFix(solution, timestampMs);
    this.publishFix({
      ...(solution === null && { noSolutionReason: result.reason }),
      solution,
      capabilities: this.capabilityDetector.getCapabilities(),
      satellites: listTrackedSatellites(
        this.satelliteStatuses,
        this.latestEpoch?.observations ?? [],
        solution?.satellites ?? this.nmeaSatellites,
      ),
      baselineM: solution && baseM && computeNorm(subtractVectors(solution.positionEcefM, baseM)),
    });
    if (this.isLossToastPending) {
      this.isLossToastPending = false;
      // A receiver's own position degrades only later.
      this.showLossToast(this.nmeaFix === null ? (solution?.accuracyM ?? null) : null);
    }
  }

  private publishFix(otherChanges: Partial<GnssState> = {}): void {
    const fix = selectRoverFix(this.nmeaFix, this.engineFix);
    this.updateState({ ...otherChanges, fix });
    const { offeredFix } = this;
    if (
      fix === null ||
      offeredFix === null ||
      fix.timestampMs - offeredFix.timestampMs >= MINIMUM_OFFER_INTERVAL_MS
    ) {
      this.offerFix(fix);
    }
  }

  private offerFix(fix: RoverFix | null): void {
    const { position } = this.runtime;
    this.offeredFix = fix;
    const systemFix = getSystemPosition(position.state.getValue());
    const source = this.sourceSelector.selectSource(fix, systemFix, this.getTimestampMs());
    if (fix !== null && source === 'engine') {
      const minimumAccuracyM = fix.isAccuracyAssumed ? MINIMUM_ASSUMED_ACCURACY_M : 0;
      position.offerPreciseFix({ ...fix, accuracyM: Math.max(fix.accuracyM, minimumAccuracyM) });
    } else {
      position.withdrawPreciseFix();
    }
  }

  private showLossToast(accuracyM: number | null): void {
    const { t, formatter } = this.runtime.localization.getValue();
    this.runtime.feedback.showToast({
      tone: 'warning',
      message:
        accuracyM === null
          ? t('gnss.corrections.lost')
          : t('gnss.corrections.lostWithAccuracy', {
              accuracy: formatter.formatPreciseAccuracy(accuracyM).text,
            }),
      actions: [{ label: t('gnss.retry'), onPress: this.restartCorrections }],
    });
  }
}
