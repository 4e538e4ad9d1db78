import type { GpsTime } from './GpsTime';
import type { SatelliteId } from './SatelliteId';
import type { SignalCode } from './signals';

/** The measurements of one signal of one satellite, with the sign conventions of RINEX 3. */
export interface Observation {
  readonly satelliteId: SatelliteId;
  readonly signalCode: SignalCode;
  /** Null when the source omits the GLONASS channel. The solvers use the ephemeris's channel. */
  readonly frequencyHz: number | null;
  /** Travel time multiplied by the speed of light. It includes both clock errors. */
  readonly pseudorangeM: number | null;
  /** Increases with the range. It includes an unknown constant while tracking is continuous. */
  readonly carrierPhaseCycles: number | null;
  /** Positive while the satellite approaches. */
  readonly dopplerHz: number | null;
  /** Carrier-to-noise density ratio: about 45 for a strong signal and 20 for a weak one. */
  readonly cn0DbHz: number | null;
  /** The receiver reports that the phase constant may have changed since the previous epoch. */
  readonly hasCycleSlip: boolean;
  /** `carrierPhaseCycles` may be offset by half a cycle. */
  readonly hasHalfCycleAmbiguity: boolean;
}

/** Returns the satellite ID followed by the signal code, such as `G051C`. */
export function getSignalId(signal: Pick<Observation, 'satelliteId' | 'signalCode'>): string {
  return signal.satelliteId + signal.signalCode;
}

/** Everything that one receiver measured at one instant. */
export interface ObservationEpoch {
  /** Reception time on the receiver's clock, whose error the pseudoranges share. */
  readonly time: GpsTime;
  /** At most one for each pair of `satelliteId` and `signalCode`. */
  readonly observations: readonly Observation[];
}
