import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';

import type { Vector3 } from '../../src/core/math/vector3';

// The parameters of the MINSTD linear congruential generator.
const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

export type Range = readonly [minimum: number, maximum: number];

/** Seeded random values. Equal seeds give equal sequences. */
export class NoiseGenerator {
  private state: number;

  /** `seed` is a non-negative integer. */
  constructor(seed: number) {
    this.state = ((seed * MULTIPLIER) % (MODULUS - 1)) + 1;
  }

  /** Approximately normal with a mean of 0, and never beyond 3 standard deviations. */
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

  /** Uniformly distributed. */
  generateInRange([minimum, maximum]: Range): number {
    return minimum + (maximum - minimum) * this.generateUniform();
  }

  generateExponential(mean: number): number {
    return -mean * Math.log(this.generateUniform());
  }

  generateBoolean(trueProbability: number): boolean {
    return this.generateUniform() < trueProbability;
  }

  chooseElement<const Element>(elements: readonly Element[]): Element {
    return elements[Math.floor(this.generateUniform() * elements.length)];
  }

  private generateUniform(): number {
    const product = this.state * MULTIPLIER;
    // Equals `product % MODULUS`, which V8 computes far more slowly for a product above 2³¹.
    this.state = product - Math.floor(product / MODULUS) * MODULUS;
    return this.state / MODULUS;
  }
}

/**
 * Returns a generator that is independent of those of other seeds and names. The constructor alone
 * is not enough: its sequences for seeds 1, 2 and 3 are linearly related.
 */
export function createNoiseStream(seed: number, streamName: string): NoiseGenerator {
  const digest = sha256(utf8ToBytes(`${streamName}:${seed}`));
  return new NoiseGenerator(new DataView(digest.buffer).getUint32(0));
}
