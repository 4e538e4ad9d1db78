import type { Vector3 } from '../../math/vector3';
import type { Ephemeris } from '../ephemeris/Ephemeris';
import type { GpsTime } from '../model/GpsTime';
import type { Observation } from '../model/ObservationEpoch';
import type { SatelliteId } from '../model/SatelliteId';
import type { SignalCode } from '../model/signals';
import type { LockTime } from './lockTime';

// The format is RTCM 10403.3. Comments in this directory give its data field numbers, such as DF013.

export interface DecodingContext {
  /** Within 12 h of the messages, which carry only a time of week or a time of day. */
  readonly referenceTime: GpsTime;
  /** MSM4 and MSM6 omit the frequency channel, without which a phase has no value in cycles. */
  readonly glonassChannels: ReadonlyMap<SatelliteId, number>;
}

/** An observation before it is compared with the previous one of its signal. */
export interface SignalRecord extends Omit<Observation, 'hasCycleSlip'> {
  readonly lockTime: LockTime;
  /** True for messages 1004 and 1012, false for an MSM. */
  readonly isLegacy: boolean;
  /** The transmitted phase minus pseudorange, which rolls over. Present only with `isLegacy`. */
  readonly phaseMinusCodeCycles?: number;
}

export interface ObservationMessage {
  readonly kind: 'observations';
  readonly stationId: number;
  readonly time: GpsTime;
  /** False when another message with observations of the same epoch follows. */
  readonly isLastOfEpoch: boolean;
  readonly records: readonly SignalRecord[];
}

/** The last message of an epoch, when its own observations are unsupported, as for SBAS. */
export interface EpochEndMessage {
  readonly kind: 'epochEnd';
}

export interface StationMessage {
  readonly kind: 'station';
  readonly stationId: number;
  /** The antenna reference point. It already includes `antennaHeightM`. */
  readonly positionEcefM: Vector3;
  /** The height of the antenna above the survey marker. Message 1005 omits it. */
  readonly antennaHeightM: number | null;
}

export interface EphemerisMessage {
  readonly kind: 'ephemeris';
  readonly ephemeris: Ephemeris;
}

export interface GlonassBiasMessage {
  readonly kind: 'glonassBiases';
  readonly stationId: number;
  /** Whether the station has already applied `codePhaseBiasesM` to its observations. */
  readonly isAligned: boolean;
  readonly codePhaseBiasesM: Readonly<Record<SignalCode, number>>;
}

export type RtcmMessage =
  ObservationMessage | EpochEndMessage | StationMessage | EphemerisMessage | GlonassBiasMessage;
