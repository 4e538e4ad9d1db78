import fc from 'fast-check';

import { computeNorm, subtractVectors } from '../math/vector3';
import {
  computeEnuAxes,
  convertEcefToEnu,
  convertEcefToGeodetic,
  convertEnuToEcef,
  convertGeodeticToEcef,
} from './ecef';

function computeDistance(a, b) {
  return computeNorm(subtractVectors(a, b));
}

test('converts the example of IOGP guidance note 7-2 to ECEF within 1 mm', () => {
  const position = {
    lat: 53 + 48 / 60 + 33.82 / 3600,
    lon: 2 + 7 / 60 + 46.38 / 3600,
    ellipsoidHeightM: 73,
  };
  const expected = { x: 3_771_793.968, y: 140_253.342, z: 5_124_304.349 };
  expect(computeDistance(convertGeodeticToEcef(position), expected)).toBeLessThan(0.001);
});

test('measures the height at a pole from the semi-minor axis', () => {
  expect(convertEcefToGeodetic({ x: 0, y: 0, z: -6_356_852.3142 })).toMatchObject({
    lat: expect.closeTo(-90, 9),
    ellipsoidHeightM: expect.closeTo(100, 3),
  });
});

test('a round trip changes a position by less than 0.1 mm', () => {
  const positions = fc.record({
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lon: fc.double({ min: -180, max: 180, noNaN: true }),
    ellipsoidHeightM: fc.integer({ min: -50_000, max: 50_000 }),
  });
  const property = fc.property(positions, (position) => {
    const ecef = convertGeodeticToEcef(position);
    expect(computeDistance(convertGeodeticToEcef(convertEcefToGeodetic(ecef)), ecef)).toBeLessThan(
      1e-4,
    );
  });
  fc.assert(property, { seed: 1 });
});

test('at latitude 0 and longitude 0, east is y, north is z and up is x', () => {
  expect(convertEcefToEnu({ x: 1, y: 2, z: 3 }, computeEnuAxes({ lat: 0, lon: 0 }))).toEqual({
    x: 2,
    y: 3,
    z: 1,
  });
});

test('convertEnuToEcef inverts convertEcefToEnu', () => {
  const axes = computeEnuAxes({ lat: -33, lon: 151 });
  const vector = { x: 1, y: -2, z: 3 };
  expect(
    computeDistance(convertEnuToEcef(convertEcefToEnu(vector, axes), axes), vector),
  ).toBeLessThan(1e-12);
});
