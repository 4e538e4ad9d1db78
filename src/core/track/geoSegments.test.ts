import { completeWork } from '../state/SlicedWork';
import { exportGeoSegments, importGeoSegments } from './geoSegments';
import { createTrackState, trackStateSchema } from './TrackState';
import { Trail } from './Trail';

function createGeoPoint(lat, lon, alt = null, unixTimeMs = null) {
  return { lat, lon, alt, unixTimeMs };
}

function importSegments(segments) {
  const trail = new Trail();
  const addChunk = (points) => points.forEach((point) => trail.appendPoint(point));
  return { trail, state: completeWork(importGeoSegments(segments, segments[0][0], addChunk)) };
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
  const { trail, state } = importSegments(segments);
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
  expect(importSegments(segments).state.distanceM).toBeCloseTo(111.2, 1);
});

test('gives an imported track a valid state', () => {
  const { state } = importSegments([[createGeoPoint(1, 2, 3)]]);
  expect(trackStateSchema.isValidSync(state, { strict: true })).toBe(true);
});

test('exports nothing for a track without coordinates', () => {
  expect(completeWork(exportGeoSegments(new Trail(), createTrackState()))).toBeNull();
});
