import { createGpsTime, getLeapSecondCount, SECONDS_PER_WEEK } from '../model/GpsTime';
import type { Observation, ObservationEpoch } from '../model/ObservationEpoch';
import { NANOS_PER_SECOND } from './computeTravelTime';
import { convertRawMeasurement } from './convertRawMeasurement';
import type { RawEpoch } from './RawMeasurement';

/** The hardware clock minus GPS time. */
interface ClockBias {
  readonly wholeNanos: bigint;
  readonly fractionNanos: number;
  readonly discontinuityCount: number;
}

const NANOS_PER_WEEK = BigInt(SECONDS_PER_WEEK) * BigInt(NANOS_PER_SECOND);
const INTEGER_PATTERN = /^-?\d{1,19}$/;

/** The solver estimates the bias, but it must be close enough to identify a 6 s subframe. */
const MAXIMUM_BIAS_UNCERTAINTY_NANOS = 1e9;

/** A phone's clock drifts this far in hours. Before its first fix, the bias can be wrong by more. */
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
        observationsBySignal.set(observation.satelliteId + observation.signalCode, observation);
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
