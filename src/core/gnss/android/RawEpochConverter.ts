import { SPEED_OF_LIGHT_MPS } from '../model/constants';
import { createGpsTime, getLeapSecondCount, SECONDS_PER_WEEK } from '../model/GpsTime';
import { getSignalId, type Observation, type ObservationEpoch } from '../model/ObservationEpoch';
import { getSatelliteSystem } from '../model/SatelliteId';
import { computeTravelTimeS, NANOS_PER_SECOND, type ReceiveTime } from './computeTravelTime';
import type { RawEpoch, RawMeasurement } from './RawMeasurement';
import { identifySignal } from './signalIdentity';

// Flags of GnssMeasurement.getAccumulatedDeltaRangeState().
const PHASE_VALID = 0x1;
const PHASE_RESET_OR_SLIP = 0x2 | 0x4;
const PHASE_HALF_CYCLE_RESOLVED = 0x8;
const PHASE_HALF_CYCLE_REPORTED = 0x10;

/** A plausibility limit: 10 m/s is over 100 times the modelled Doppler noise at 40 dB-Hz. */
const MAXIMUM_RATE_UNCERTAINTY_MPS = 10;

/** Returns null for an unsupported signal and for one whose range is still ambiguous. */
function convertRawMeasurement(
  measurement: RawMeasurement,
  receiveTime: ReceiveTime,
): Observation | null {
  const identity = identifySignal(measurement);
  if (identity === null) {
    return null;
  }
  const { satelliteId, signalCode, frequencyHz } = identity;
  const system = getSatelliteSystem(satelliteId);
  const travelTimeS = computeTravelTimeS(measurement, system, receiveTime);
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

/** The hardware clock minus GPS time. */
interface ClockBias {
  readonly wholeNanos: bigint;
  readonly fractionNanos: number;
  readonly discontinuityCount: number;
}

const NANOS_PER_WEEK = BigInt(SECONDS_PER_WEEK) * BigInt(NANOS_PER_SECOND);
const INTEGER_PATTERN = /^-?\d{1,19}$/;

/** A clock bias that is known within 1 s is accurate enough to identify a 6 s subframe. */
const MAXIMUM_BIAS_UNCERTAINTY_NANOS = 1e9;

/** A phone's clock takes hours to drift 5 ms. Before its first fix, the bias error can be larger. */
const MAXIMUM_HELD_BIAS_ERROR_NANOS = 5e6;

/** Early Android 7 chipsets negate the bias, which would make GPS time negative. */
function correctBiasSign(fullBiasNanos: bigint, timeNanos: bigint): bigint {
  return fullBiasNanos > timeNanos ? -fullBiasNanos : fullBiasNanos;
}

/**
 * Converts Android's raw measurements to observations. Android revises its clock bias every epoch
 * but leaves the carrier phase on the free-running clock, so one bias is held for as long as that
 * clock is continuous. Pseudorange, phase and Doppler then share one clock error.
 */
export class RawEpochConverter {
  private heldBias: ClockBias | null = null;

  /** Returns null while the receiver has not resolved GPS time. */
  convertEpoch({ clock, measurements }: RawEpoch): ObservationEpoch | null {
    const { timeNanos, fullBiasNanos } = clock;
    if (
      fullBiasNanos === null ||
      (clock.biasUncertaintyNanos ?? 0) > MAXIMUM_BIAS_UNCERTAINTY_NANOS ||
      !INTEGER_PATTERN.test(fullBiasNanos) ||
      !INTEGER_PATTERN.test(timeNanos)
    ) {
      return null;
    }
    const bias = this.holdBias({
      wholeNanos: correctBiasSign(BigInt(fullBiasNanos), BigInt(timeNanos)),
      fractionNanos: clock.biasNanos ?? 0,
      discontinuityCount: clock.hardwareClockDiscontinuityCount,
    });
    const gpsNanos = BigInt(timeNanos) - bias.wholeNanos;
    const timeOfWeekNanos = Number(gpsNanos % NANOS_PER_WEEK) - bias.fractionNanos;
    const time = createGpsTime(
      Number(gpsNanos / NANOS_PER_WEEK),
      timeOfWeekNanos / NANOS_PER_SECOND,
    );
    if (!(time.week > 0)) {
      return null;
    }
    // Some phones report 0 leap seconds. A larger count than the table's is a new leap second.
    const leapSecondCount = Math.max(clock.leapSecond ?? 0, getLeapSecondCount(time));

    // Some phones repeat measurements.
    const observationsBySignal = new Map<string, Observation>();
    for (const measurement of measurements) {
      const observation = convertRawMeasurement(measurement, { timeOfWeekNanos, leapSecondCount });
      if (observation !== null) {
        observationsBySignal.set(getSignalId(observation), observation);
      }
    }
    return { time, observations: Array.from(observationsBySignal.values()) };
  }

  private holdBias(reportedBias: ClockBias): ClockBias {
    if (
      this.heldBias === null ||
      this.heldBias.discontinuityCount !== reportedBias.discontinuityCount ||
      Math.abs(Number(reportedBias.wholeNanos - this.heldBias.wholeNanos)) >
        MAXIMUM_HELD_BIAS_ERROR_NANOS
    ) {
      this.heldBias = reportedBias;
    }
    return this.heldBias;
  }
}
