import { clampToRange } from '../../src/core/math/numbers';

const MINIMUM_POPULATION = 100;
const MAXIMUM_POPULATION = 30_000_000;

/** A national capital ranks like a city of this many times its population. */
export const CAPITAL_POPULATION_FACTOR = 10;

/** The importance, in [0.27, 1], of a settlement. Other places get an equivalent population. */
export function computeImportance(population: number): number {
  const boundedPopulation = clampToRange(population, MINIMUM_POPULATION, MAXIMUM_POPULATION);
  return Math.log(boundedPopulation) / Math.log(MAXIMUM_POPULATION);
}

export const MAJOR_PLACE_IMPORTANCE = computeImportance(50_000);
