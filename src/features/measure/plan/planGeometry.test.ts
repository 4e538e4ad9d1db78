import { listPlanVertices } from './planGeometry';

const createArea = (coordinates, fields = {}) => ({
  kind: 'area',
  points: coordinates.map(([x, y, z]) => ({ x, y, z })),
  photoCamera: null,
  ...fields,
});

const createExpectedVertices = (coordinates) =>
  coordinates.map(([eastM, northM]) => ({
    eastM: expect.closeTo(eastM),
    northM: expect.closeTo(northM),
  }));

test('rotates a 10 × 5 m floor so that its longest side is horizontal', () => {
  const floor = createArea([
    [0, -1, 0],
    [8, -1, -6],
    [5, -1, -10],
    [-3, -1, -4],
  ]);
  expect(listPlanVertices(floor)).toEqual(
    createExpectedVertices([
      [-5, -2.5],
      [5, -2.5],
      [5, 2.5],
      [-5, 2.5],
    ]),
  );
});

test.each([
  ['in front of', -2, 1],
  ['behind', 2, -1],
])('draws a wall %s the origin upright and unmirrored', (_relation, z, rightSign) => {
  const wall = createArea([
    [0, 0, z],
    [3 * rightSign, 0, z],
    [0, 6, z],
  ]);
  expect(listPlanVertices(wall)).toEqual(
    createExpectedVertices([
      [-1, -2],
      [2, -2],
      [-1, 4],
    ]),
  );
});

test('keeps north up for a surveyed boundary', () => {
  const field = createArea(
    [
      [0, 0, 0],
      [10, 0, -40],
      [-5, 0, -20],
    ],
    { perimeterM: 87 },
  );
  expect(listPlanVertices(field)).toEqual(
    createExpectedVertices([
      [0, 0],
      [10, 40],
      [-5, 20],
    ]),
  );
});

test('returns no vertex for a length', () => {
  const length = createArea(
    [
      [0, 0, 0],
      [1, 0, 0],
      [1, 0, 1],
    ],
    { kind: 'distance' },
  );
  expect(listPlanVertices(length)).toEqual([]);
});
