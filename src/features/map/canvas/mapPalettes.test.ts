import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';

import { createFootprint } from '../../../core/map/coverage';
import { createMapStyle } from '../../../core/map/style/createMapStyle';
import { TILE_SCHEMA_NAMES } from '../../../core/map/style/tileSchemas';
import { MAP_PALETTES } from './mapPalettes';

const ARCHIVE = { url: 'pmtiles://file:///map.pmtiles' };

function createSource(id, schema = 'openmaptiles', maximumZoom = 14) {
  const footprint = createFootprint({ west: 11, south: 47, east: 12, north: 48, maximumZoom });
  return { id, location: ARCHIVE, schema, maximumZoom, footprint, contours: ARCHIVE };
}

function createNightStyle(...tiles) {
  return createMapStyle(
    { tiles, terrain: ARCHIVE },
    { palette: MAP_PALETTES.night, language: 'ar', units: 'imperial' },
  );
}

test.each(TILE_SCHEMA_NAMES)('a palette gives a valid style for two maps of %s tiles', (schema) => {
  expect(
    validateStyleMin(
      createNightStyle(createSource('first', schema), createSource('second', schema)),
    ),
  ).toEqual([]);
});

test('a detailed map is drawn above every layer of an overview', () => {
  const { layers } = createNightStyle(
    createSource('detailed'),
    createSource('overview', 'protomaps', 6),
  );
  const layerIds = layers.map(({ id }) => id);
  expect(layerIds.indexOf('detailed-land')).toBeGreaterThan(
    layerIds.findLastIndex((id) => id.startsWith('overview')),
  );
});

test('every colour of the night style is red or black', () => {
  const colors = JSON.stringify(createNightStyle(createSource('map'))).match(/#[0-9A-F]{6}/g);
  const otherColors = colors.filter((color) => {
    const [red, green, blue] = Buffer.from(color.slice(1), 'hex');
    return Math.max(green, blue) > red / 4;
  });
  expect(otherColors).toEqual([]);
});
