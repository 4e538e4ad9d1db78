import fc from 'fast-check';

import { listOverlappingLabels } from '../../../test/support/browser/listOverlappingLabels';
import { toRadians } from '../math/angles';
import { createAxisRotation, multiplyQuaternions } from '../math/quaternion';
import { layoutMarkers, type Marker } from './layoutMarkers';
import { rotateRectangle } from './screenGeometry';
import { createViewRotation } from './viewRotation';

const VIEW = {
  rotation: createViewRotation({ azimuthDeg: 350, altitudeDeg: 0 }),
  center: { x: 195, y: 422 },
  focalLength: 650,
  bounds: { left: 6, top: 160, right: 384, bottom: 670 },
};

function createMarkers(...changes: Partial<Marker>[]): Marker[] {
  const size = { width: 140, height: 48 };
  return changes.map((change, index) => ({
    id: String(index),
    kind: 'place',
    azimuthDeg: 350,
    altitudeDeg: 0,
    labelSize: size,
    edgeLabelSize: size,
    ...change,
  }));
}

test('anchored and edge labels never overlap', () => {
  const changeArbitrary = fc.record({
    kind: fc.constantFrom('place', 'sky', 'peak', 'time'),
    azimuthDeg: fc.integer({ min: 310, max: 390 }),
    altitudeDeg: fc.integer({ min: -30, max: 30 }),
  });
  fc.assert(
    fc.property(fc.array(changeArbitrary, { minLength: 10, maxLength: 50 }), (changes) => {
      expect(
        listOverlappingLabels(layoutMarkers(createMarkers(...changes), VIEW).placedMarkers),
      ).toEqual([]);
    }),
    { seed: 1, numRuns: 200 },
  );
});

test('labels each of four places in the same direction', () => {
  expect(layoutMarkers(createMarkers({}, {}, {}, {}), VIEW).placedMarkers).toHaveLength(4);
});

test('a single place has a label in every direction', () => {
  const anglesArbitrary = fc.record({
    azimuthDeg: fc.integer({ min: 0, max: 359 }),
    altitudeDeg: fc.integer({ min: -90, max: 90 }),
  });
  fc.assert(
    fc.property(
      anglesArbitrary,
      (angles) => layoutMarkers(createMarkers(angles), VIEW).placedMarkers.length === 1,
    ),
    { seed: 1, numRuns: 1000 },
  );
});

test.each([
  { azimuthDeg: 40, altitudeDeg: 0, expected: 'right' },
  { azimuthDeg: 169, altitudeDeg: 0, expected: 'right' },
  { azimuthDeg: 171, altitudeDeg: 0, expected: 'left' },
  { azimuthDeg: 355, altitudeDeg: 50, expected: 'top' },
  { azimuthDeg: 355, altitudeDeg: -50, expected: 'bottom' },
])(
  'docks azimuth $azimuthDeg, altitude $altitudeDeg at the $expected edge',
  ({ expected, ...angles }) => {
    expect(layoutMarkers(createMarkers(angles), VIEW).placedMarkers[0].request.edge).toBe(expected);
  },
);

test('docks only the first three markers', () => {
  const markers = createMarkers(...Array.from({ length: 5 }, () => ({ azimuthDeg: 90 })));

  expect(layoutMarkers(markers, VIEW).placedMarkers.map(({ request }) => request.id)).toEqual([
    '0',
    '1',
    '2',
  ]);
});

test('labels the aimed peak among more prominent ones', () => {
  const peak = { kind: 'peak', edgeLabelSize: null };
  const crowd = Array.from({ length: 30 }, (_, index) => ({
    ...peak,
    azimuthDeg: 342.75 + index / 2,
  }));

  const { placedMarkers } = layoutMarkers(createMarkers(...crowd, { ...peak, id: 'aimed' }), VIEW);

  expect(placedMarkers.map(({ request }) => request.id)).toContain('aimed');
});

describe('on a rolled phone', () => {
  /** The user sees the phone turn counterclockwise by `rollDeg`. */
  function createRolledView(rollDeg: number) {
    const roll = createAxisRotation({ x: 0, y: 0, z: 1 }, toRadians(rollDeg));
    return { ...VIEW, rotation: multiplyQuaternions(VIEW.rotation, roll) };
  }

  test.each([
    { rollDeg: 90, expectedEdge: 'bottom' },
    { rollDeg: -90, expectedEdge: 'top' },
    { rollDeg: 180, expectedEdge: 'left' },
  ])(
    'docks a place to the right at the $expectedEdge of the screen at $rollDeg°',
    ({ rollDeg, expectedEdge }) => {
      const { placedMarkers, rotationDeg } = layoutMarkers(
        createMarkers({ azimuthDeg: 60 }),
        createRolledView(rollDeg),
      );

      const screenRectangle = rotateRectangle(placedMarkers[0].rectangle, rotationDeg, VIEW.center);
      expect(Math.abs(screenRectangle[expectedEdge] - VIEW.bounds[expectedEdge])).toBeLessThan(2);
    },
  );

  test('keeps the horizon level in the upright frame', () => {
    const { placedMarkers } = layoutMarkers(createMarkers({ azimuthDeg: 0 }), createRolledView(90));

    // 195 + 650 × tan 10°.
    expect(placedMarkers[0].request.anchor).toEqual({
      x: expect.closeTo(309.6, 1),
      y: expect.closeTo(422),
    });
  });

  test('keeps the previous rotation near 45°', () => {
    const previousLayout = layoutMarkers([], createRolledView(90));

    expect(layoutMarkers([], createRolledView(42), previousLayout).rotationDeg).toBe(90);
  });
});
