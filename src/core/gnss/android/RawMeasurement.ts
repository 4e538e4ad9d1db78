// The fields of Android's GnssClock, GnssMeasurement and GnssNavigationMessage that the engine reads,
// with Android's names and units. A field is null when its `has...()` method returns false.

export interface RawClock {
  /** A decimal integer. It is a string because it can exceed 2^53. */
  readonly timeNanos: string;
  /** A decimal integer. GPS time is `timeNanos - (fullBiasNanos + biasNanos)`. */
  readonly fullBiasNanos: string | null;
  readonly biasNanos: number | null;
  readonly biasUncertaintyNanos: number | null;
  readonly leapSecond: number | null;
  readonly hardwareClockDiscontinuityCount: number;
}

export interface RawMeasurement {
  /** 1 GPS, 3 GLONASS, 4 QZSS, 5 BeiDou, 6 Galileo. Other values are ignored. */
  readonly constellationType: number;
  readonly svid: number;
  readonly timeOffsetNanos: number;
  readonly state: number;
  /** At most one week, so a number holds it exactly. */
  readonly receivedSvTimeNanos: number;
  readonly receivedSvTimeUncertaintyNanos: number;
  readonly cn0DbHz: number;
  readonly pseudorangeRateMetersPerSecond: number;
  readonly pseudorangeRateUncertaintyMetersPerSecond: number;
  readonly accumulatedDeltaRangeState: number;
  readonly accumulatedDeltaRangeMeters: number;
  readonly carrierFrequencyHz: number | null;
  /** The RINEX tracking mode letter, such as `C` or `Q`. */
  readonly codeType: string | null;
}

/** One GnssMeasurementsEvent. */
export interface RawEpoch {
  readonly clock: RawClock;
  readonly measurements: readonly RawMeasurement[];
}

export interface RawNavigationMessage {
  /** The constellation type in the high byte and the format in the low byte, such as 0x0101. */
  readonly type: number;
  readonly svid: number;
  /** Bytes, signed or unsigned. */
  readonly data: readonly number[];
}
