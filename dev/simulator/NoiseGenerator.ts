import type { Vector3 } from '../../src/core/math/vector3';

// The parameters of the MINSTD linear congruential generator.
const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** Seeded zero-mean noise. Equal seeds give equal sequences. */
export class NoiseGenerator {
  private state: number;

  /** `seed` is a non-negative integer. */
  constructor(seed: number) {
    this.state = ((seed * MULTIPLIER) % (MODULUS - 1)) + 1;
  }

  /** Approximately normal, and never beyond 3 standard deviations. */
  generateScalar(standardDeviation: number): number {
    // The sum of three uniform variables in (0, 1) has mean 1.5 and standard deviation 0.5.
    const sum = this.generateUniform() + this.generateUniform() + this.generateUniform();
    return (sum - 1.5) * 2 * standardDeviation;
  }

  generateVector(standardDeviation: number): Vector3 {
    return {
      x: this.generateScalar(standardDeviation),
      y: this.generateScalar(standardDeviation),
      z: this.generateScalar(standardDeviation),
    };
  }

  private generateUniform(): number {
    this.state = (this.state * MULTIPLIER) % MODULUS;
    return this.state / MODULUS;
  }
}
