import { selectQuantile } from '../estimation/quantiles';
import type { SignalResidual } from './signalResiduals';

// Values with no stated source were chosen on the recordings of docs/accuracy/single-point.md.

/** Multiplies the pseudorange variance by 5 under an obstruction, where errors are correlated. */
export const OBSTRUCTED_VARIANCE_FACTOR = 5;

/** The upper quartile of C/N0 represents direct signals, and weak new signals hardly change it. */
const CN0_QUANTILE = 0.75;
const CN0_AVERAGING_TIME_S = 60;
const MAXIMUM_CN0_LOSS_DB = 10;

/**
 * Detects that a bridge or a roof blocks the whole sky, from a sudden loss of C/N0. The receiver then
 * tracks signals that the surroundings scatter. Their Doppler shifts agree on a speed near 0 whatever
 * the true speed is, so no outlier test reveals them.
 */
export class ObstructionDetector {
  private meanCn0DbHz: number | null = null;

  /** Call once an epoch. Returns false when no signal has a C/N0. */
  detectObstruction(signals: readonly SignalResidual[], intervalS: number): boolean {
    const cn0ValuesDbHz = signals
      .map(({ observation }) => observation.cn0DbHz)
      .filter((value) => value !== null);
    if (cn0ValuesDbHz.length === 0) {
      return false;
    }
    const cn0DbHz = selectQuantile(cn0ValuesDbHz, CN0_QUANTILE);
    const previousMeanDbHz = this.meanCn0DbHz ?? cn0DbHz;
    const fraction = 1 - Math.exp(-intervalS / CN0_AVERAGING_TIME_S);
    this.meanCn0DbHz = previousMeanDbHz + fraction * (cn0DbHz - previousMeanDbHz);
    return this.meanCn0DbHz - cn0DbHz > MAXIMUM_CN0_LOSS_DB;
  }
}
