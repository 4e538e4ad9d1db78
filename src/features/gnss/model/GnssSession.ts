import type { Ephemeris, NavigationData } from '../../../core/gnss/ephemeris/Ephemeris';
import { convertUnixMsToGpsTime } from '../../../core/gnss/model/GpsTime';
import type { ObservationEpoch } from '../../../core/gnss/model/ObservationEpoch';
import type { SatelliteId } from '../../../core/gnss/model/SatelliteId';
import type { Solution, SolutionResult } from '../../../core/gnss/model/Solution';
import { PositioningEngine } from '../../../core/gnss/PositioningEngine';
import { PositionSourceSelector } from '../../../core/gnss/PositionSourceSelector';
import { normalizeDegrees, toDegrees } from '../../../core/math/angles';
import { computeNorm, subtractVectors, type Vector3 } from '../../../core/math/vector3';
import { combineSubscriptions } from '../../../core/state/EventStream';
import type { MutableObservable } from '../../../core/state/Observable';
import type { PreciseFix } from '../../../runtime/position/PositionState';
import type { Runtime } from '../../../runtime/Runtime';
import type { RawSatelliteStatus } from '../../../services/location/RawGnss';
import type { Unsubscribe } from '../../../services/Unsubscribe';
import type { ExternalReceiver } from '../../../store/correctionSource';
import { CapabilityDetector } from './CapabilityDetector';
import type { EphemerisCache } from './EphemerisCache';
import { formatPreciseAccuracy } from './formatPreciseAccuracy';
import { getSystemPosition } from './getSystemPosition';
import type { GnssState } from './GnssState';
import { listTrackedSatellites } from './listTrackedSatellites';
import { type RoverListener, startExternalRover, startPhoneRover } from './rovers';
import { startCorrections } from './startCorrections';
import { STREAM_OFF, type StreamState } from './streams/StreamState';

/** Below this speed, the direction of the velocity is mostly noise. */
const MINIMUM_COURSE_SPEED_MPS = 0.5;

const EPOCH_TIMEOUT_MS = 3500;
const CACHE_WRITE_DELAY_MS = 30_000;

export type Rover = 'phone' | ExternalReceiver;

function convertSolutionToFix(solution: Solution, timestampMs: number): PreciseFix {
  const { position, fixType, accuracyM, verticalAccuracyM } = solution;
  const { x: eastMps, y: northMps } = solution.velocityEnuMps;
  const speedMps = Math.hypot(eastMps, northMps);
  const courseDeg = normalizeDegrees(toDegrees(Math.atan2(eastMps, northMps)));
  return {
    ...position,
    timestampMs,
    fixType,
    accuracyM,
    verticalAccuracyM,
    speedMps,
    courseDeg: speedMps >= MINIMUM_COURSE_SPEED_MPS ? courseDeg : null,
    courseAccuracyDeg: null,
  };
}

/** One run of the positioning engine on one rover. It writes its results to `state`. */
export class GnssSession {
  private readonly engine = new PositioningEngine();
  private readonly capabilityDetector = new CapabilityDetector();
  private readonly sourceSelector = new PositionSourceSelector();
  private readonly glonassChannels = new Map<SatelliteId, number>();
  private stopSources: Unsubscribe | null = null;
  private stopCorrections: Unsubscribe | null = null;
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
    const { services, store } = this.runtime;
    const listener: RoverListener = {
      onEpoch: this.handleRoverEpoch,
      onNavigationData: this.handleNavigationData,
      onSatelliteStatus: (statuses) => {
        this.satelliteStatuses = statuses;
      },
      onStreamState: (receiverStream) => this.updateState({ receiverStream }),
      onUnsupported,
    };
    this.cache.loadEphemerides(this.engine);
    this.stopSources = combineSubscriptions(
      this.rover === 'phone'
        ? startPhoneRover(services.rawGnss, listener)
        : startExternalRover(services, this.rover, this.glonassChannels, listener),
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
        onBaseEpoch: this.handleBaseEpoch,
        onEphemeris: this.handleEphemeris,
        onCorrectionState: this.handleCorrectionState,
        onEphemerisState: (ephemerisStream) => this.updateState({ ephemerisStream }),
      });
    }
  };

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
    if (nowMs - this.epochArrivalTimestampMs >= EPOCH_TIMEOUT_MS) {
      this.latestEpoch = null;
      this.publishResult({ solution: null, reason: 'too_few_satellites' }, nowMs);
    }
  };

  private discardBase(): void {
    this.basePositionEcefM = null;
    this.engine.clearBase();
  }

  private writeCacheIfChanged(): void {
    if (Number.isFinite(this.cacheWriteTimestampMs)) {
      this.cacheWriteTimestampMs = Infinity;
      const clockTime = convertUnixMsToGpsTime(this.runtime.services.clock.getUnixTimeMs());
      this.cache.saveEphemerides(this.engine, this.latestEpoch?.time ?? clockTime);
    }
  }

  private publishResult(result: SolutionResult, timestampMs: number): void {
    const { solution } = result;
    const baseM = this.basePositionEcefM;
    this.updateState({
      ...(solution === null && { noSolutionReason: result.reason }),
      solution,
      capabilities: this.capabilityDetector.getCapabilities(),
      satellites: listTrackedSatellites(
        this.satelliteStatuses,
        this.latestEpoch?.observations ?? [],
        solution?.satellites ?? [],
      ),
      baselineM: solution && baseM && computeNorm(subtractVectors(solution.positionEcefM, baseM)),
    });
    this.offerSolution(solution, timestampMs);
    if (this.isLossToastPending) {
      this.isLossToastPending = false;
      this.showLossToast(solution?.accuracyM ?? null);
    }
  }

  private offerSolution(solution: Solution | null, timestampMs: number): void {
    const { position } = this.runtime;
    const systemFix = getSystemPosition(position.state.getValue());
    const source = this.sourceSelector.selectSource(solution, systemFix, timestampMs);
    if (solution !== null && source === 'engine') {
      position.offerPreciseFix(convertSolutionToFix(solution, timestampMs));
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
              accuracy: formatPreciseAccuracy(accuracyM, formatter).text,
            }),
      actions: [{ label: t('gnss.retry'), onPress: this.restartCorrections }],
    });
  }
}
