import { type GpsTime, subtractTimes } from '../model/GpsTime';
import { getSignalId, type ObservationEpoch } from '../model/ObservationEpoch';

// Values with no stated source were chosen on the recordings of docs/accuracy/rtk.md.
const MAXIMUM_CORRECTION_AGE_S = 30;

/** Epochs within 50 ms are simultaneous, because receiver clocks differ by some milliseconds. */
export const EPOCH_TIME_TOLERANCE_S = 0.05;
const MAXIMUM_PENDING_EPOCH_COUNT = 100;

/** Pairs base epochs with rover epochs, whichever of the two streams is late or has the higher rate. */
export class BaseEpochQueue {
  private pendingEpochs: ObservationEpoch[] = [];
  private currentEpoch: ObservationEpoch | null = null;

  addEpoch(epoch: ObservationEpoch): void {
    this.pendingEpochs = [...this.pendingEpochs, epoch].slice(-MAXIMUM_PENDING_EPOCH_COUNT);
  }

  /**
   * Returns the latest epoch that is not after `roverTime`, or null when it is too old. Its
   * `hasCycleSlip` flags cover the time since the previous call: those of skipped epochs are carried
   * over, and those of a repeated epoch are cleared.
   */
  takeEpoch(roverTime: GpsTime): ObservationEpoch | null {
    const isDue = ({ time }: ObservationEpoch): boolean =>
      subtractTimes(time, roverTime) <= EPOCH_TIME_TOLERANCE_S;
    if (this.currentEpoch !== null && !isDue(this.currentEpoch)) {
      this.currentEpoch = null;
    }
    const slippedSignalIds = new Set<string>();
    for (const epoch of this.pendingEpochs.filter(isDue)) {
      if (this.currentEpoch === null || subtractTimes(epoch.time, this.currentEpoch.time) > 0) {
        this.currentEpoch = epoch;
        epoch.observations
          .filter(({ hasCycleSlip }) => hasCycleSlip)
          .forEach((observation) => slippedSignalIds.add(getSignalId(observation)));
      }
    }
    this.pendingEpochs = this.pendingEpochs.filter((epoch) => !isDue(epoch));
    if (this.currentEpoch === null) {
      return null;
    }
    const { time, observations } = this.currentEpoch;
    if (subtractTimes(roverTime, time) > MAXIMUM_CORRECTION_AGE_S + EPOCH_TIME_TOLERANCE_S) {
      return null;
    }
    return {
      time,
      observations: observations.map((observation) => {
        const hasCycleSlip =
          slippedSignalIds.size > 0 && slippedSignalIds.has(getSignalId(observation));
        return hasCycleSlip === observation.hasCycleSlip
          ? observation
          : { ...observation, hasCycleSlip };
      }),
    };
  }
}
