import { toGpsSeconds } from '../../../core/gnss/model/GpsTime';
import type { ObservationEpoch } from '../../../core/gnss/model/ObservationEpoch';

/** A receiver's clock can put an epoch a few milliseconds before the whole second. */
const CLOCK_TOLERANCE_S = 0.02;

/** Reduces a receiver's 5 to 20 epochs a second to one, which a phone can solve in time. */
export class EpochDecimator {
  private previousSecond: number | null = null;
  private readonly slippedSignals = new Set<string>();

  /** Returns the first epoch of each second, with the cycle slips of the skipped ones. */
  selectEpoch({ time, observations }: ObservationEpoch): ObservationEpoch | null {
    for (const { satelliteId, signalCode, hasCycleSlip } of observations) {
      if (hasCycleSlip) {
        this.slippedSignals.add(satelliteId + signalCode);
      }
    }
    const second = Math.floor(toGpsSeconds(time) + CLOCK_TOLERANCE_S);
    if (second === this.previousSecond) {
      return null;
    }
    this.previousSecond = second;
    const flaggedObservations = observations.map((observation) => ({
      ...observation,
      hasCycleSlip: this.slippedSignals.delete(observation.satelliteId + observation.signalCode),
    }));
    return { time, observations: flaggedObservations };
  }
}
