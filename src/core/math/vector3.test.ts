import {
  computeCentroid,
  computeCrossProduct,
  computeDotProduct,
  computeNorm,
  interpolateVectors,
  normalizeVector,
  subtractVectors,
} from './vector3';

const A = { x: 1, y: 2, z: 3 };
const B = { x: 5, y: -2, z: 7 };

test('subtractVectors subtracts the second vector from the first', () => {
  expect(subtractVectors(A, B)).toEqual({ x: -4, y: 4, z: -4 });
});

test('computeDotProduct sums the products of the components', () => {
  expect(computeDotProduct(A, B)).toBe(22);
});

test('computeCrossProduct is right-handed', () => {
  expect(computeCrossProduct(A, B)).toEqual({ x: 20, y: 8, z: -12 });
});

test('computeNorm is Euclidean', () => {
  expect(computeNorm({ x: 2, y: -3, z: 6 })).toBe(7);
});

test('normalizeVector keeps the direction', () => {
  expect(normalizeVector({ x: 0, y: -4, z: 0 })).toEqual({ x: 0, y: -1, z: 0 });
});

test('interpolateVectors measures the fraction from the first vector', () => {
  expect(interpolateVectors(A, B, 0.25)).toEqual({ x: 2, y: 1, z: 4 });
});

test('computeCentroid averages each component', () => {
  expect(computeCentroid([A, B])).toEqual({ x: 3, y: 0, z: 5 });
});
