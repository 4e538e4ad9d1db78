import type { RandomSource } from '../../src/services/RandomSource';
import type { Simulator } from '../simulator/Simulator';

export function createFakeRandomSource(simulator: Simulator): RandomSource {
  return { getRandomBytes: (byteCount) => simulator.host.getRandomBytes(byteCount) };
}
