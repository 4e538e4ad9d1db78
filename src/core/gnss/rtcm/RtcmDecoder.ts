import { computeNorm, subtractVectors, type Vector3 } from '../../math/vector3';
import { MS_PER_SECOND } from '../../units/time';
import { type GpsTime, subtractTimes } from '../model/GpsTime';
import { getSignalId, type Observation, type ObservationEpoch } from '../model/ObservationEpoch';
import type { SatelliteId } from '../model/SatelliteId';
import { decodeMessage } from './decodeMessage';
import { FrameSplitter } from './FrameSplitter';
import type { LockTime } from './lockTime';
import type {
  EphemerisMessage,
  GlonassBiasMessage,
  ObservationMessage,
  RtcmMessage,
  SignalRecord,
  StationMessage,
} from './RtcmMessage';

/** DF012: a station shifts the phase by this amount before the field overflows. */
const ROLLOVER_CYCLES = 1500;

interface PhaseHistory {
  readonly time: GpsTime;
  readonly lockTime: LockTime;
  readonly isLegacy: boolean;
  readonly phaseMinusCodeCycles: number | undefined;
}

function isLockContinuous(previous: PhaseHistory, lockTime: LockTime, time: GpsTime): boolean {
  const elapsedMs = Math.round(subtractTimes(time, previous.time) * MS_PER_SECOND);
  return lockTime.maximumMs > Math.max(previous.lockTime.minimumMs, elapsedMs);
}

function computeRolloverCycles(previous: PhaseHistory, record: SignalRecord): number {
  if (previous.phaseMinusCodeCycles === undefined || record.phaseMinusCodeCycles === undefined) {
    return 0;
  }
  const jumpCycles = previous.phaseMinusCodeCycles - record.phaseMinusCodeCycles;
  return Math.round(jumpCycles / ROLLOVER_CYCLES) * ROLLOVER_CYCLES;
}

/** Derives cycle slips from lock times and removes rollovers. It holds one entry per signal. */
class PhaseTracker {
  private readonly histories = new Map<string, PhaseHistory>();

  /** The first phase of a signal counts as a slip, because its earlier lock is unknown. */
  createObservation(record: SignalRecord, time: GpsTime): Observation {
    const { lockTime, isLegacy, phaseMinusCodeCycles, ...fields } = record;
    if (fields.carrierPhaseCycles === null) {
      return { ...fields, hasCycleSlip: false };
    }
    const key = getSignalId(record);
    const previous = this.histories.get(key);
    // The two message formats can differ by whole cycles.
    const isContinuous =
      previous?.isLegacy === isLegacy && isLockContinuous(previous, lockTime, time);
    const rolloverCycles = isContinuous ? computeRolloverCycles(previous, record) : 0;
    this.histories.set(key, {
      time,
      lockTime,
      isLegacy,
      phaseMinusCodeCycles:
        phaseMinusCodeCycles === undefined ? undefined : phaseMinusCodeCycles + rolloverCycles,
    });
    return {
      ...fields,
      carrierPhaseCycles: fields.carrierPhaseCycles + rolloverCycles,
      hasCycleSlip: !isContinuous,
    };
  }
}

/** Half of the 1 ms resolution of an RTCM epoch time. */
const EPOCH_TOLERANCE_S = 0.0005;
/** Below the polar radius of 6,357 km. An unsurveyed station sends the centre of the Earth. */
const MINIMUM_STATION_RADIUS_M = 6.3e6;

interface EpochEvent {
  readonly kind: 'epoch';
  readonly epoch: ObservationEpoch;
  /** Null until the station that measured `epoch` has sent its position. */
  readonly stationPositionEcefM: Vector3 | null;
}

export type RtcmEvent = EpochEvent | EphemerisMessage | StationMessage | GlonassBiasMessage;

/** Converts the bytes of one RTCM 3 stream to whole epochs, ephemerides and station data. */
export class RtcmDecoder {
  private readonly splitter = new FrameSplitter();
  private readonly msmSatelliteIds = new Set<SatelliteId>();
  private phaseTracker = new PhaseTracker();
  private station: StationMessage | null = null;
  private observingStationId: number | null = null;
  private pendingEpoch: { time: GpsTime; records: Map<string, SignalRecord> } | null = null;

  /** Decoders that share `glonassChannels` learn the channels from each other's ephemerides. */
  constructor(private readonly glonassChannels = new Map<SatelliteId, number>()) {}

  /** `referenceTime` must be within 12 h of the time at which `chunk` was transmitted. */
  decodeBytes(chunk: Uint8Array, referenceTime: GpsTime): RtcmEvent[] {
    const context = { referenceTime, glonassChannels: this.glonassChannels };
    return this.splitter.extractPayloads(chunk).flatMap((payload) => {
      const message = decodeMessage(payload, context);
      return message === null ? [] : this.handleMessage(message);
    });
  }

  private handleMessage(message: RtcmMessage): RtcmEvent[] {
    if (message.kind === 'observations') {
      return this.addObservations(message);
    }
    if (message.kind === 'epochEnd') {
      return this.finishEpoch();
    }
    if (message.kind === 'station') {
      this.setStation(message);
    } else if (message.kind === 'ephemeris' && message.ephemeris.kind === 'glonass') {
      this.glonassChannels.set(message.ephemeris.satelliteId, message.ephemeris.frequencyChannel);
    }
    return [message];
  }

  private resetSignalHistory(): void {
    this.phaseTracker = new PhaseTracker();
    this.msmSatelliteIds.clear();
  }

  private setStation(station: StationMessage): void {
    const previousPositionM = this.station?.positionEcefM ?? station.positionEcefM;
    // A network can substitute another station under the same ID. Its phases are unrelated.
    if (computeNorm(subtractVectors(station.positionEcefM, previousPositionM)) > 0) {
      this.resetSignalHistory();
    }
    this.station = computeNorm(station.positionEcefM) >= MINIMUM_STATION_RADIUS_M ? station : null;
  }

  private addObservations({
    stationId,
    time,
    records,
    isLastOfEpoch,
  }: ObservationMessage): EpochEvent[] {
    const isSameStation = stationId === this.observingStationId;
    const isSameEpoch =
      this.pendingEpoch !== null &&
      Math.abs(subtractTimes(time, this.pendingEpoch.time)) < EPOCH_TOLERANCE_S;
    // An epoch whose last message was lost ends when the next begins.
    const events = isSameStation && isSameEpoch ? [] : this.finishEpoch();
    if (!isSameStation) {
      this.observingStationId = stationId;
      this.resetSignalHistory();
    }
    this.pendingEpoch ??= { time, records: new Map() };
    for (const record of records) {
      if (!record.isLegacy) {
        this.msmSatelliteIds.add(record.satelliteId);
      }
      // Many stations send each satellite in both formats, of which the MSM is the more precise.
      if (!record.isLegacy || !this.msmSatelliteIds.has(record.satelliteId)) {
        this.pendingEpoch.records.set(getSignalId(record), record);
      }
    }
    return isLastOfEpoch ? [...events, ...this.finishEpoch()] : events;
  }

  private finishEpoch(): EpochEvent[] {
    const { pendingEpoch, station } = this;
    this.pendingEpoch = null;
    if (pendingEpoch === null || pendingEpoch.records.size === 0) {
      return [];
    }
    const { time, records } = pendingEpoch;
    const observations = Array.from(records.values(), (record) =>
      this.phaseTracker.createObservation(record, time),
    );
    const stationPositionEcefM =
      station?.stationId === this.observingStationId ? station.positionEcefM : null;
    return [{ kind: 'epoch', epoch: { time, observations }, stationPositionEcefM }];
  }
}
