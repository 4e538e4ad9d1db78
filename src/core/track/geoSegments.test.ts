import { completeWork } from '../state/SlicedWork';
import { exportGeoSegments, importGeoSegments } from './geoSegments';
import { createTrackState, trackStateSchema } from './TrackState';
import { Trail } from './Trail';

function createGeoPoint(lat, lon, alt = null, unixTimeMs = null) {
  return { lat, lon, alt, unixTimeMs };
}

test.each([
  ['two segments', [[createGeoPoint(48, 2, 30, 1000)], [createGeoPoint(48.1, 2.1, 45, 2000)]]],
  [
    'a track across the antimeridian',
    [[createGeoPoint(-17, 179.99), createGeoPoint(-17, -179.99)]],
  ],
  ['a track across the pole', [[createGeoPoint(89.99, 10), createGeoPoint(89.99, -160)]]],
  ['a track across a continent', [[createGeoPoint(40, -74), createGeoPoint(34, -118, 80)]]],
])('exports %s as imported', (_, segments) => {
  const { trail, state } = completeWork(importGeoSegments(segments));
  const expected = segments.map((segment) =>
    segment.map((point) => ({
      ...point,
      lat: expect.closeTo(point.lat, 7),
      lon: expect.closeTo(point.lon, 7),
    })),
  );
  expect(completeWork(exportGeoSegments(trail, state))).toEqual(expected);
});

test('excludes the gap between segments from the distance', () => {
  const segments = [[createGeoPoint(0, 0), createGeoPoint(0.001, 0)], [createGeoPoint(1, 0)]];
  expect(completeWork(importGeoSegments(segments)).state.distanceM).toBeCloseTo(111.2, 1);
});

test('gives an imported track a valid state', () => {
  const { state } = completeWork(importGeoSegments([[createGeoPoint(1, 2, 3)]]));
  expect(trackStateSchema.isValidSync(state, { strict: true })).toBe(true);
});

test('imports no trail from a track without points', () => {
  expect(completeWork(importGeoSegments([[]]))).toBeNull();
});

test('exports nothing for a track without coordinates', () => {
  expect(completeWork(exportGeoSegments(new Trail(), createTrackState()))).toBeNull();
});
