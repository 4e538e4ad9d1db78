/** A second-order Butterworth filter in state-variable form, which is stable at any interval. */
export class LowPassFilter {
  private bandPassState = 0;
  private lowPassState: number | null = null;

  constructor(private readonly cutoffHz: number) {}

  /** `intervalS` is the time since the previous value. */
  filterValue(value: number, intervalS: number): number {
    const lowPassState = this.lowPassState ?? value;
    const gain = Math.PI * this.cutoffHz * intervalS;
    const bandPass =
      (this.bandPassState + gain * (value - lowPassState)) / (1 + gain * (gain + Math.SQRT2));
    const lowPass = lowPassState + gain * bandPass;
    this.bandPassState = 2 * bandPass - this.bandPassState;
    this.lowPassState = 2 * lowPass - lowPassState;
    return lowPass;
  }
}
