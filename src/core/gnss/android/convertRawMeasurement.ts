import { SPEED_OF_LIGHT_MPS } from '../model/constants';
import {
  BEIDOU_TIME_OFFSET_S,
  GLONASS_UTC_OFFSET_S,
  SECONDS_PER_DAY,
  SECONDS_PER_WEEK,
} from '../model/GpsTime';
import type { Observation } from '../model/ObservationEpoch';
import { type Constellation, getConstellation } from '../model/SatelliteId';
import type { RawMeasurement } from './RawMeasurement';
import { identifySignal } from './signalIdentity';

export interface ReceiveTime {
  /** GPS time of week. */
  readonly timeOfWeekNanos: number;
  readonly leapSecondCount: number;
}

export const NANOS_PER_SECOND = 1e9;

// Flags of GnssMeasurement.getState().
const STATE_TIME_OF_WEEK = 0x8 | 0x4000;
const STATE_GLONASS_TIME_OF_DAY = 0x80 | 0x8000;
const STATE_SUBFRAME_SYNC = 0x4;
const STATE_CODE_LOCK = 0x1 | 0x400 | 0x800 | 0x10000;
const STATE_MILLISECOND_AMBIGUOUS = 0x10;

// Flags of GnssMeasurement.getAccumulatedDeltaRangeState().
const PHASE_VALID = 0x1;
const PHASE_RESET_OR_SLIP = 0x2 | 0x4;
const PHASE_HALF_CYCLE_RESOLVED = 0x8;
const PHASE_HALF_CYCLE_REPORTED = 0x10;

const GPS_SUBFRAME_DURATION_S = 6;
const MAXIMUM_TIME_UNCERTAINTY_NANOS = 500;
const MAXIMUM_RATE_UNCERTAINTY_MPS = 10;

function isCodeLocked({ state, receivedSvTimeUncertaintyNanos }: RawMeasurement): boolean {
  return (
    (state & STATE_CODE_LOCK) !== 0 &&
    (state & STATE_MILLISECOND_AMBIGUOUS) === 0 &&
    receivedSvTimeUncertaintyNanos <= MAXIMUM_TIME_UNCERTAINTY_NANOS
  );
}

/** The transmit time wraps at this period. Returns null when it is too short to fix the range. */
function getTransmitTimePeriodS(state: number, constellation: Constellation): number | null {
  if (constellation === 'glonass') {
    return (state & STATE_GLONASS_TIME_OF_DAY) === 0 ? null : SECONDS_PER_DAY;
  }
  if ((state & STATE_TIME_OF_WEEK) !== 0) {
    return SECONDS_PER_WEEK;
  }
  return constellation === 'gps' && (state & STATE_SUBFRAME_SYNC) !== 0
    ? GPS_SUBFRAME_DURATION_S
    : null;
}

/** The time scale of `constellation` minus GPS time. */
function getTimeScaleOffsetS(constellation: Constellation, leapSecondCount: number): number {
  if (constellation === 'glonass') {
    return GLONASS_UTC_OFFSET_S - leapSecondCount;
  }
  return constellation === 'beidou' ? -BEIDOU_TIME_OFFSET_S : 0;
}

/** Returns null while the travel time is ambiguous. */
function computeTravelTimeS(
  measurement: RawMeasurement,
  constellation: Constellation,
  { timeOfWeekNanos, leapSecondCount }: ReceiveTime,
): number | null {
  const periodS = getTransmitTimePeriodS(measurement.state, constellation);
  if (periodS === null || !isCodeLocked(measurement)) {
    return null;
  }
  const periodNanos = periodS * NANOS_PER_SECOND;
  const offsetNanos = getTimeScaleOffsetS(constellation, leapSecondCount) * NANOS_PER_SECOND;
  const differenceNanos = timeOfWeekNanos - measurement.receivedSvTimeNanos + offsetNanos;
  const wrappedNanos = differenceNanos - Math.round(differenceNanos / periodNanos) * periodNanos;
  return (wrappedNanos + measurement.timeOffsetNanos) / NANOS_PER_SECOND;
}

/** Returns null for an unsupported signal and for one whose range is still ambiguous. */
export function convertRawMeasurement(
  measurement: RawMeasurement,
  receiveTime: ReceiveTime,
): Observation | null {
  const identity = identifySignal(measurement);
  if (identity === null) {
    return null;
  }
  const { satelliteId, signalCode, frequencyHz } = identity;
  const constellation = getConstellation(satelliteId);
  const travelTimeS = computeTravelTimeS(measurement, constellation, receiveTime);
  if (travelTimeS === null || !Number.isFinite(travelTimeS)) {
    return null;
  }
  const {
    accumulatedDeltaRangeState: phaseState,
    accumulatedDeltaRangeMeters: phaseM,
    pseudorangeRateMetersPerSecond: rateMps,
    pseudorangeRateUncertaintyMetersPerSecond: rateUncertaintyMps,
  } = measurement;
  const hasRate = Number.isFinite(rateMps) && rateUncertaintyMps <= MAXIMUM_RATE_UNCERTAINTY_MPS;
  const hasPhase = Number.isFinite(phaseM) && (phaseState & PHASE_VALID) !== 0;
  const wavelengthM = SPEED_OF_LIGHT_MPS / frequencyHz;
  // The signal was sampled `timeOffsetNanos` after the epoch.
  const rangeChangeM = hasRate ? (rateMps * measurement.timeOffsetNanos) / NANOS_PER_SECOND : 0;
  return {
    satelliteId,
    signalCode,
    frequencyHz,
    pseudorangeM: travelTimeS * SPEED_OF_LIGHT_MPS - rangeChangeM,
    carrierPhaseCycles: hasPhase ? (phaseM - rangeChangeM) / wavelengthM : null,
    dopplerHz: hasRate ? -rateMps / wavelengthM : null,
    cn0DbHz: Number.isFinite(measurement.cn0DbHz) ? measurement.cn0DbHz : null,
    hasCycleSlip: (phaseState & PHASE_RESET_OR_SLIP) !== 0,
    hasHalfCycleAmbiguity:
      (phaseState & PHASE_HALF_CYCLE_REPORTED) !== 0 &&
      (phaseState & PHASE_HALF_CYCLE_RESOLVED) === 0,
  };
}
