/**
 * A Kalman filter for sparse models. The prediction is a sequence of elementary steps of O(n) each,
 * and measurements are scalar, so no matrix is multiplied or inverted.
 */
export class KalmanFilter {
  private readonly state: number[];
  private readonly covariance: number[][];

  /** Every state starts at 0 with a variance of 0. `resetState` sets its prior. */
  constructor(stateCount: number) {
    this.state = new Array<number>(stateCount).fill(0);
    this.covariance = this.state.map(() => [...this.state]);
  }

  get stateCount(): number {
    return this.state.length;
  }

  getState(index: number): number {
    return this.state[index];
  }

  getCovariance(rowIndex: number, columnIndex: number): number {
    return this.covariance[rowIndex][columnIndex];
  }

  getStandardDeviation(index: number): number {
    return Math.sqrt(this.covariance[index][index]);
  }

  /** Returns a state and sets it to 0, for an error state that the caller applies elsewhere. */
  consumeState(index: number): number {
    const value = this.state[index];
    this.state[index] = 0;
    return value;
  }

  /** Replaces a state and removes its correlation with the other states. */
  resetState(index: number, value: number, standardDeviation: number): void {
    this.state[index] = value;
    this.covariance[index].fill(0);
    for (const row of this.covariance) {
      row[index] = 0;
    }
    this.covariance[index][index] = standardDeviation * standardDeviation;
  }

  /** Adds a state that is uncorrelated with the others, and returns its index. */
  appendState(value: number, standardDeviation: number): number {
    const index = this.state.length;
    this.state.push(value);
    this.covariance.forEach((row) => row.push(0));
    this.covariance.push([...this.state]);
    this.resetState(index, value, standardDeviation);
    return index;
  }

  /** The indices of the later states decrease by one. */
  removeState(index: number): void {
    this.state.splice(index, 1);
    this.covariance.splice(index, 1);
    this.covariance.forEach((row) => row.splice(index, 1));
  }

  /** Prediction step: state[targetIndex] += factor * state[sourceIndex]. Indices may be equal. */
  addScaledState(targetIndex: number, sourceIndex: number, factor: number): void {
    const { state, covariance } = this;
    const stateCount = state.length;
    const targetRow = covariance[targetIndex];
    const sourceRow = covariance[sourceIndex];
    state[targetIndex] += factor * state[sourceIndex];
    for (let columnIndex = 0; columnIndex < stateCount; columnIndex++) {
      targetRow[columnIndex] += factor * sourceRow[columnIndex];
    }
    for (let rowIndex = 0; rowIndex < stateCount; rowIndex++) {
      const row = covariance[rowIndex];
      row[targetIndex] += factor * row[sourceIndex];
    }
  }

  /** Prediction step: a random walk of `noiseDensity` (state units per √s) during `intervalS`. */
  addProcessNoise(index: number, noiseDensity: number, intervalS: number): void {
    this.covariance[index][index] += noiseDensity * noiseDensity * intervalS;
  }

  /**
   * `jacobian` holds the derivative of the measurement by each state, `innovation` is the measured
   * minus the predicted value, and `variance` must be positive.
   */
  applyMeasurement(jacobian: readonly number[], innovation: number, variance: number): void {
    const { state, covariance } = this;
    const stateCount = state.length;
    const crossCovariance = this.computeCrossCovariance(jacobian);
    const innovationVariance = sumProducts(crossCovariance, jacobian) + variance;
    for (let rowIndex = 0; rowIndex < stateCount; rowIndex++) {
      const gain = crossCovariance[rowIndex] / innovationVariance;
      const row = covariance[rowIndex];
      state[rowIndex] += gain * innovation;
      // Both triangles get the same value. If they were rounded separately, their difference would
      // grow in unobservable states until variances became negative, after some hours.
      for (let columnIndex = 0; columnIndex <= rowIndex; columnIndex++) {
        const value = row[columnIndex] - gain * crossCovariance[columnIndex];
        row[columnIndex] = value;
        covariance[columnIndex][rowIndex] = value;
      }
    }
  }

  /** The covariance times `jacobian`. The covariance is symmetric, so a zero skips a whole row. */
  private computeCrossCovariance(jacobian: readonly number[]): number[] {
    const stateCount = this.state.length;
    const crossCovariance = this.state.slice().fill(0);
    for (let rowIndex = 0; rowIndex < stateCount; rowIndex++) {
      const derivative = jacobian[rowIndex];
      if (derivative !== 0) {
        const row = this.covariance[rowIndex];
        for (let columnIndex = 0; columnIndex < stateCount; columnIndex++) {
          crossCovariance[columnIndex] += derivative * row[columnIndex];
        }
      }
    }
    return crossCovariance;
  }
}

function sumProducts(a: readonly number[], b: readonly number[]): number {
  let sum = 0;
  for (let index = 0, count = a.length; index < count; index++) {
    sum += a[index] * b[index];
  }
  return sum;
}
