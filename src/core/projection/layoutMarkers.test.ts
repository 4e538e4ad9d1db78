import fc from 'fast-check';

import { listOverlappingLabels } from '../../../test/support/browser/listOverlappingLabels';
import { layoutMarkers, type Marker } from './layoutMarkers';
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
    kind: fc.constantFrom('place' as const, 'sky' as const),
    azimuthDeg: fc.integer({ min: 310, max: 390 }),
    altitudeDeg: fc.integer({ min: -30, max: 30 }),
  });
  fc.assert(
    fc.property(fc.array(changeArbitrary, { minLength: 10, maxLength: 50 }), (changes) => {
      expect(listOverlappingLabels(layoutMarkers(createMarkers(...changes), VIEW))).toEqual([]);
    }),
    { seed: 1, numRuns: 200 },
  );
});

test('labels each of four places in the same direction', () => {
  expect(layoutMarkers(createMarkers({}, {}, {}, {}), VIEW)).toHaveLength(4);
});

test('a single place has a label in every direction', () => {
  const anglesArbitrary = fc.record({
    azimuthDeg: fc.integer({ min: 0, max: 359 }),
    altitudeDeg: fc.integer({ min: -90, max: 90 }),
  });
  fc.assert(
    fc.property(
      anglesArbitrary,
      (angles) => layoutMarkers(createMarkers(angles), VIEW).length === 1,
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
    expect(layoutMarkers(createMarkers(angles), VIEW)[0].request.edge).toBe(expected);
  },
);

test('docks only the first three markers', () => {
  const markers = createMarkers(...Array.from({ length: 5 }, () => ({ azimuthDeg: 90 })));

  expect(layoutMarkers(markers, VIEW).map(({ request }) => request.id)).toEqual(['0', '1', '2']);
});
