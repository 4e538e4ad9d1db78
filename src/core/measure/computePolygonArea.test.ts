import fc from 'fast-check';

import { convertRotationVector, rotateVector } from '../math/quaternion';
import { addVectors } from '../math/vector3';
import { computePolygonArea } from './computePolygonArea';
import { computePolylineLengthM } from './polyline';

const createFloorPoints = (pairs: number[][]) => pairs.map(([x, z]) => ({ x, y: 0, z }));

describe('computePolygonArea', () => {
  // prettier-ignore
  test.each([
    ['rectangle', [[0, 0], [2, 0], [2, 1.4], [0, 1.4]], 2.8],
    ['rectangle in the opposite order', [[0, 1.4], [2, 1.4], [2, 0], [0, 0]], 2.8],
    ['triangle', [[0, 0], [3, 0], [0, 4]], 6],
    ['concave L', [[0, 0], [3, 0], [3, 1], [1, 1], [1, 2], [0, 2]], 4],
    ['square with a point on one edge', [[0, 0], [1, 0], [2, 0], [2, 2], [0, 2]], 4],
    ['10 m × 2 cm strip', [[0, 0], [10, 0], [10, 0.02], [0, 0.02]], 0.2],
  ])('measures a %s', (_name, pairs, expectedM2) => {
    expect(computePolygonArea(createFloorPoints(pairs)).areaM2).toBeCloseTo(expectedM2, 9);
  });

  // prettier-ignore
  test.each([
    ['too_few_points', [[0, 0], [1, 0]]],
    ['collinear', [[0, 0], [1, 1], [3, 3]]],
    ['self_intersecting', [[0, 0], [2, 2], [2, 0], [0, 2]]],
    ['self_intersecting', [[0, 0], [2, 0], [0, 1], [3, 2]]],
  ])('reports %s for %j', (error, pairs) => {
    expect(computePolygonArea(createFloorPoints(pairs))).toEqual({ error });
  });

  test('rejects an outline that is folded from the floor onto a wall', () => {
    // prettier-ignore
    const points = [[0, 0, 1], [1, 0, 1], [1, 0, 0], [1, 1, 0], [0, 1, 0], [0, 0, 0]];

    expect(computePolygonArea(points.map(([x, y, z]) => ({ x, y, z })))).toEqual({
      error: 'non_planar',
    });
  });

  test('ignores 2 cm of noise across the plane', () => {
    // prettier-ignore
    const points = [[0, 0.02, 0], [2, -0.02, 0], [2, 0.02, 1.4], [0, -0.02, 1.4]];

    expect(computePolygonArea(points.map(([x, y, z]) => ({ x, y, z }))).areaM2).toBeCloseTo(2.8, 9);
  });
});

describe('under rotation and translation', () => {
  const createNumbers = (min: number, max: number) => fc.double({ min, max, noNaN: true });
  const createVectors = (limit: number) => {
    const component = createNumbers(-limit, limit);
    return fc.record({ x: component, y: component, z: component });
  };
  /** Star-shaped, so never self-intersecting, and up to 1 cm off their plane. */
  const polygons = fc
    .array(fc.tuple(createNumbers(0.5, 5), createNumbers(-0.01, 0.01)), {
      minLength: 3,
      maxLength: 30,
    })
    .map((vertices) =>
      vertices.map(([radiusM, y], index) => {
        const angleRad = (2 * Math.PI * index) / vertices.length;
        return { x: radiusM * Math.cos(angleRad), y, z: radiusM * Math.sin(angleRad) };
      }),
    );
  const motions = fc.record({ rotationRad: createVectors(Math.PI), offsetM: createVectors(100) });
  const applyMotion = (points, { rotationRad, offsetM }) =>
    points.map((point) =>
      addVectors(rotateVector(convertRotationVector(rotationRad), point), offsetM),
    );

  test('the area does not change', () => {
    const property = fc.property(polygons, motions, (points, motion) => {
      const expectedM2 = computePolygonArea(points).areaM2;
      expect(computePolygonArea(applyMotion(points, motion)).areaM2).toBeCloseTo(expectedM2, 8);
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  });

  test('the length does not change', () => {
    const property = fc.property(polygons, motions, (points, motion) => {
      const expectedM = computePolylineLengthM(points, false);
      expect(computePolylineLengthM(applyMotion(points, motion), false)).toBeCloseTo(expectedM, 8);
    });
    fc.assert(property, { seed: 2, numRuns: 300 });
  });

  test('collinear edges are never taken for a crossing', () => {
    // prettier-ignore
    const points = createFloorPoints([[0, 0], [1, 0], [1, 1], [2, 1], [2, 0], [3, 0], [3, 2], [0, 2]]);
    const property = fc.property(motions, (motion) => {
      expect(computePolygonArea(applyMotion(points, motion)).areaM2).toBeCloseTo(5, 8);
    });
    fc.assert(property, { seed: 3, numRuns: 300 });
  });
});
