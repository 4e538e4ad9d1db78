import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';

import { createMapStyle } from '../../../core/map/createMapStyle';
import { TILE_SCHEMA_NAMES } from '../../../core/map/tileSchemas';
import { MAP_PALETTES } from './mapPalettes';

function createNightStyle(schema) {
  return createMapStyle({ url: 'pmtiles://file:///map.pmtiles', schema }, MAP_PALETTES.night, 'ar');
}

test.each(TILE_SCHEMA_NAMES)('a palette gives a valid style for %s tiles', (schema) => {
  expect(validateStyleMin(createNightStyle(schema))).toEqual([]);
});

test('every colour of the night style is red or black', () => {
  const colors = JSON.stringify(createNightStyle('protomaps')).match(/#[0-9A-F]{6}/g);
  const otherColors = colors.filter((color) => {
    const [red, green, blue] = Buffer.from(color.slice(1), 'hex');
    return Math.max(green, blue) > red / 4;
  });
  expect(otherColors).toEqual([]);
});
