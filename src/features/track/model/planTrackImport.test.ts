import { completeWork } from '../../../core/state/SlicedWork';
import { decodeTrail } from '../../../core/track/trailCodec';
import { planTrackImport } from './planTrackImport';

/** Northwards, 11 m apart. */
function createPoints(count) {
  return Array.from({ length: count }, (_, index) => ({
    lat: 45 + index / 10_000,
    lon: 6,
    alt: null,
    unixTimeMs: 1000 * index,
  }));
}

function importTrack(segments, waypoints = []) {
  const file = { tracks: [{ name: 'Walk', note: '', segments }], routes: [], waypoints };
  const context = { savedTracks: [], defaultName: '', importUnixTimeMs: 0 };
  return completeWork(planTrackImport(file, context)).newTracks[0];
}

test('stores and describes every point of a long track', () => {
  const { chunks, metadata } = importTrack([createPoints(20_002)]);

  expect(completeWork(decodeTrail(chunks)).getPointCount()).toBe(20_002);
  expect(metadata).toMatchObject({ pointCount: 20_002, durationMs: 20_001_000 });
});

test.each([
  ['its nearest point', 300, 300],
  ['the start, if that is near', 2, 0],
  ['the end, if that is near', 497, 499],
])('puts a waypoint at %s', (_description, pointIndex, expected) => {
  const points = createPoints(500);

  const { checkpoints } = importTrack([points], [{ ...points[pointIndex], name: 'Hut' }]);

  expect(checkpoints).toMatchObject([{ label: 'Hut', pointRef: expected }]);
});

test.each([
  [3, 3],
  [1000, 1],
])('draws a track of %d segments as %d lines in its thumbnail', (segmentCount, expected) => {
  const segments = createPoints(segmentCount).map((point) => [point, { ...point, lon: 6.001 }]);

  expect(importTrack(segments).metadata.thumbnail).toHaveLength(expected);
});
