import fc from 'fast-check';

import { invertSymmetricMatrix } from '../../../math/leastSquares';
import { searchIntegers } from './searchIntegers';

const CANDIDATE_COUNT = 3;
const LIMITS = { candidateCount: CANDIDATE_COUNT, getCostLimit: () => Infinity };

function generateDecimals(count: number, limit: number) {
  const decimal = fc
    .integer({ min: -1000 * limit, max: 1000 * limit })
    .map((value) => value / 1000);
  return fc.array(decimal, { minLength: count, maxLength: count });
}

/** Two shared errors correlate the estimates, as a position error does with ambiguities. */
function createCovariance(sensitivities: number[][], noiseVariance: number) {
  return sensitivities.map((a, row) =>
    sensitivities.map(
      (b, column) => a[0] * b[0] + a[1] * b[1] + (row === column ? noiseVariance : 0),
    ),
  );
}

const problemArbitrary = fc.integer({ min: 1, max: 4 }).chain((count) =>
  fc.record({
    estimates: generateDecimals(count, 50),
    covariance: fc
      .array(generateDecimals(2, 1), { minLength: count, maxLength: count })
      .map((sensitivities) => createCovariance(sensitivities, 0.03)),
  }),
);

function computeCost(integers: readonly number[], estimates: number[], information: number[][]) {
  let cost = 0;
  information.forEach((row, rowIndex) =>
    row.forEach((element, columnIndex) => {
      cost +=
        (estimates[rowIndex] - integers[rowIndex]) *
        element *
        (estimates[columnIndex] - integers[columnIndex]);
    }),
  );
  return cost;
}

/** Every integer vector in the bounding box of the ellipsoid of `maximumCost`. */
function listIntegerVectors(estimates: number[], covariance: number[][], maximumCost: number) {
  let vectors: number[][] = [[]];
  estimates.forEach((estimate, index) => {
    const radius = Math.ceil(Math.sqrt(maximumCost * covariance[index][index]));
    const integers = Array.from(
      { length: 2 * radius + 1 },
      (_, offset) => Math.round(estimate) - radius + offset,
    );
    vectors = vectors.flatMap((vector) => integers.map((integer) => vector.concat(integer)));
  });
  return vectors;
}

test('finds the same best candidates as a brute-force search', () => {
  fc.assert(
    fc.property(problemArbitrary, ({ estimates, covariance }) => {
      const information = invertSymmetricMatrix(covariance);
      const costs = searchIntegers(estimates, covariance, LIMITS).map(({ integers }) =>
        computeCost(integers, estimates, information),
      );
      const maximumCost = Math.max(...costs);
      const expectedCosts = listIntegerVectors(estimates, covariance, maximumCost)
        .map((integers) => computeCost(integers, estimates, information))
        .filter((cost) => cost <= maximumCost)
        .sort((a, b) => a - b)
        .slice(0, CANDIDATE_COUNT);
      expect(costs).toEqual(expectedCosts.map((cost) => expect.closeTo(cost, 6)));
    }),
    { seed: 1, numRuns: 80 },
  );
});

test('reports the cost of each candidate', () => {
  fc.assert(
    fc.property(problemArbitrary, ({ estimates, covariance }) => {
      for (const { integers, cost } of searchIntegers(estimates, covariance, LIMITS)) {
        expect(cost).toBeCloseTo(
          computeCost(integers, estimates, invertSymmetricMatrix(covariance)),
          6,
        );
      }
    }),
    { seed: 2 },
  );
});

test('recovers 24 integers whose estimates are several cycles off', () => {
  const expected = Array.from({ length: 24 }, (_, index) => 1_000_000 + 37 * index);
  const sensitivities = expected.map((_, index) => [
    5 * Math.sin(index),
    5 * Math.cos(index * index),
  ]);
  const estimates = sensitivities.map(
    ([first, second], index) => expected[index] + 0.9 * first - 1.2 * second,
  );
  const [best] = searchIntegers(estimates, createCovariance(sensitivities, 0.001), LIMITS);
  expect(best.integers).toEqual(expected);
});

test('returns null when 2^40 candidates are equally good', () => {
  const estimates = new Array(40).fill(0.5);
  const covariance = createCovariance(
    estimates.map(() => [0, 0]),
    0.01,
  );
  expect(searchIntegers(estimates, covariance, LIMITS)).toBeNull();
});

test('omits candidates beyond the cost limit', () => {
  // The costs of 0, 1 and -1 are 4, 64 and 144.
  const candidates = searchIntegers([0.2], [[0.01]], {
    ...LIMITS,
    getCostLimit: (bestCost) => bestCost + 100,
  });
  expect(candidates.map(({ integers }) => integers)).toEqual([[0], [1]]);
});
