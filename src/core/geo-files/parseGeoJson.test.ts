import fc from 'fast-check';

import {
  captureParseError,
  parseContent,
  waypointsArbitrary,
} from '../../../test/support/data/geoFiles';

function parseFeature(geometry, properties = null) {
  return parseContent(JSON.stringify({ type: 'Feature', geometry, properties }));
}

test('reads any points longitude first, with property names in any case', () => {
  fc.assert(
    fc.property(waypointsArbitrary, (waypoints) => {
      const features = waypoints.map(({ lat, lon, alt, name, note }) => ({
        type: 'Feature',
        properties: { NAME: name, Description: note },
        geometry: { type: 'Point', coordinates: [lon, lat, alt] },
      }));

      const file = parseContent(JSON.stringify({ type: 'FeatureCollection', features }));

      expect(file.waypoints).toMatchObject(
        waypoints.map(({ group, unixTimeMs, ...fields }) => fields),
      );
    }),
    { seed: 1 },
  );
});

test('reads a LineString as a route with its times', () => {
  const file = parseFeature(
    { type: 'LineString', coordinates: [[2, 1]] },
    { coordTimes: ['2027-01-15T20:41:00Z'] },
  );

  expect(file.routes[0].points).toEqual([
    { lat: 1, lon: 2, alt: null, unixTimeMs: Date.UTC(2027, 0, 15, 20, 41) },
  ]);
});

test('reads each line of a MultiLineString inside a GeometryCollection as a track', () => {
  const geometries = [{ type: 'MultiLineString', coordinates: [[[2, 1]], [[4, 3]]] }];

  expect(parseFeature({ type: 'GeometryCollection', geometries }).tracks).toHaveLength(2);
});

test('skips a feature without a geometry', () => {
  expect(parseFeature(null, { name: 'Lost' }).skippedEntries).toEqual([
    { entryNumber: 1, name: 'Lost', reason: 'missing_coordinates' },
  ]);
});

test('skips the placeholder position of a Google Takeout place', () => {
  const file = parseFeature({ type: 'Point', coordinates: [0, 0] }, { google_maps_url: '' });

  expect(file.skippedEntries).toMatchObject([{ reason: 'missing_coordinates' }]);
});

test('reads a Google Takeout pin from its link', () => {
  const properties = { google_maps_url: 'http://maps.google.com/?q=45.8326,6.8652' };

  const file = parseFeature({ type: 'Point', coordinates: [0, 0] }, properties);

  expect(file.waypoints).toMatchObject([{ lat: 45.8326, lon: 6.8652 }]);
});

test('skips a Google Takeout pin whose link has only a viewport', () => {
  const features = ['?q=45.8326,6.8652', '@46.01,7.72,9z'].map((path) => ({
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [0, 0] },
    properties: { google_maps_url: `https://www.google.com/maps/${path}` },
  }));

  const file = parseContent(JSON.stringify({ type: 'FeatureCollection', features }));

  expect(file.skippedEntries).toMatchObject([{ entryNumber: 2, reason: 'viewport_only' }]);
});

test('reads newline-delimited features', () => {
  const line = '{"type":"Feature","geometry":{"type":"Point","coordinates":[2,1]}}\n';

  expect(parseContent(line.repeat(3)).waypoints).toHaveLength(3);
});

test('refuses a projected coordinate system', () => {
  const crs = { type: 'name', properties: { name: 'urn:ogc:def:crs:EPSG::3857' } };

  expect(captureParseError(JSON.stringify({ crs, features: [] })).code).toBe('unsupported_crs');
});

test('refuses geometry collections that nest too deeply', () => {
  const text = '{"type":"GeometryCollection","geometries":['.repeat(101) + ']}'.repeat(101);

  expect(captureParseError(text).code).toBe('too_deep');
});
