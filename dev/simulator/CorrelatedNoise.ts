import {
  addVectors,
  interpolateVectors,
  scaleVector,
  type Vector3,
} from '../../src/core/math/vector3';
import type { NoiseGenerator } from './NoiseGenerator';

export interface Correlation {
  readonly correlationTimeS: number;
  /** The time constant of a low-pass filter on the output; 0 for none. */
  readonly smoothingTimeS: number;
}

/** Three independent, stationary Gauss-Markov processes with a standard deviation of 1. */
export class CorrelatedNoise {
  private readonly noise: NoiseGenerator;
  private unfiltered: Vector3;
  private filtered: Vector3;

  constructor(noise: NoiseGenerator) {
    this.noise = noise;
    this.unfiltered = noise.generateVector(1);
    this.filtered = this.unfiltered;
  }

  advanceTime(elapsedS: number, { correlationTimeS, smoothingTimeS }: Correlation): Vector3 {
    if (elapsedS > 0) {
      const retention = Math.exp(-elapsedS / correlationTimeS);
      const innovation = this.noise.generateVector(Math.sqrt(1 - retention * retention));
      this.unfiltered = addVectors(scaleVector(this.unfiltered, retention), innovation);
      const gain = 1 - Math.exp(-elapsedS / smoothingTimeS);
      this.filtered = interpolateVectors(this.filtered, this.unfiltered, gain);
    }
    return this.filtered;
  }
}
