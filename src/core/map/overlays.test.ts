import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';

import { createPolylineOverlay, sampleGreatCircle } from './overlays';

function createOverlay(points, errorM = 0) {
  return createPolylineOverlay(
    'trail',
    [{ points, errorM, pattern: 'solid', color: '#FFFFFF' }],
    '#000000',
  );
}

test('the polyline layers are valid MapLibre layers', () => {
  const { id, data, layers } = createOverlay([]);
  expect(
    validateStyleMin({ version: 8, sources: { [id]: { type: 'geojson', data } }, layers }),
  ).toEqual([]);
});

test('a line across the antimeridian continues beyond 180°', () => {
  const { data } = createOverlay([
    { lat: 0, lon: 179 },
    { lat: 0, lon: -179 },
  ]);
  expect(data.features[0].geometry.coordinates[1]).toEqual([181, 0]);
});

test('a polyline of one point has no feature', () => {
  expect(createOverlay([{ lat: 0, lon: 0 }]).data.features).toEqual([]);
});

test('the error band extends errorM on each side', () => {
  const metresPerDpAtZoom0 = 78_271.517;
  const { data } = createOverlay(
    [
      { lat: 0, lon: 0 },
      { lat: 0, lon: 1 },
    ],
    metresPerDpAtZoom0,
  );
  expect(data.features[0].properties.bandWidthAtZoom0Dp).toBeCloseTo(2, 6);
});

test('the great circle between 45° N, 45° W and 45° N, 45° E reaches 54.74° N', () => {
  const points = sampleGreatCircle({ lat: 45, lon: -45 }, { lat: 45, lon: 45 });
  expect(Math.max(...points.map(({ lat }) => lat))).toBeCloseTo(54.74, 1);
});
