import fc from 'fast-check';

import {
  convertRotationVector,
  createAxisRotation,
  IDENTITY_QUATERNION,
  invertQuaternion,
  multiplyQuaternions,
  normalizeQuaternion,
  rotateVector,
} from './quaternion';
import { computeNorm, subtractVectors, ZERO_VECTOR } from './vector3';

const X_AXIS = { x: 1, y: 0, z: 0 };
const Y_AXIS = { x: 0, y: 1, z: 0 };
const Z_AXIS = { x: 0, y: 0, z: 1 };

const componentArbitrary = fc.integer({ min: -300, max: 300 }).map((value) => value / 100);
const vectorArbitrary = fc.record({
  x: componentArbitrary,
  y: componentArbitrary,
  z: componentArbitrary,
});
const rotationArbitrary = vectorArbitrary.map(convertRotationVector);

function expectEqualVectors(actual, expected) {
  expect(computeNorm(subtractVectors(actual, expected))).toBeLessThan(1e-12);
}

test('a quarter turn about z takes x to y', () => {
  expectEqualVectors(rotateVector(createAxisRotation(Z_AXIS, Math.PI / 2), X_AXIS), Y_AXIS);
});

test('a rotation vector of π/2 along x takes y to z', () => {
  const rotation = convertRotationVector({ x: Math.PI / 2, y: 0, z: 0 });
  expectEqualVectors(rotateVector(rotation, Y_AXIS), Z_AXIS);
});

test('the zero rotation vector is the identity', () => {
  expect(convertRotationVector(ZERO_VECTOR)).toEqual(IDENTITY_QUATERNION);
});

test('a product applies its second factor first', () => {
  const property = fc.property(
    rotationArbitrary,
    rotationArbitrary,
    vectorArbitrary,
    (a, b, vector) => {
      expectEqualVectors(
        rotateVector(multiplyQuaternions(a, b), vector),
        rotateVector(a, rotateVector(b, vector)),
      );
    },
  );
  fc.assert(property, { seed: 1 });
});

test('the inverse reverses a rotation', () => {
  const property = fc.property(rotationArbitrary, vectorArbitrary, (rotation, vector) => {
    expectEqualVectors(
      rotateVector(invertQuaternion(rotation), rotateVector(rotation, vector)),
      vector,
    );
  });
  fc.assert(property, { seed: 1 });
});

test('normalizeQuaternion scales to a norm of 1', () => {
  expect(normalizeQuaternion({ x: 2, y: -2, z: 2, w: 2 })).toEqual({
    x: 0.5,
    y: -0.5,
    z: 0.5,
    w: 0.5,
  });
});
