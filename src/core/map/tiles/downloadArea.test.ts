import {
  createRouteArea,
  exceedsTileLimit,
  listTerrainTiles,
  listTilesAtZoom,
} from './downloadArea';
import { computeBoundsAround } from './tileGrid';

test('Innsbruck has the 182 tiles of zoom 14 that Planetiler writes for its bounds', () => {
  const bounds = { west: 11.25, south: 47.18, east: 11.55, north: 47.36 };
  expect(listTilesAtZoom({ bounds, route: null }, 14)).toHaveLength(182);
});

test('a diagonal route of 270 km is within the tile limit, although its bounds are not', () => {
  const area = createRouteArea([
    { lat: 46, lon: 10 },
    { lat: 48, lon: 12 },
  ]);
  expect([exceedsTileLimit(area), exceedsTileLimit({ ...area, route: null })]).toEqual([
    false,
    true,
  ]);
});

test('a route across the antimeridian has tiles on both sides', () => {
  const area = createRouteArea([
    { lat: -16.8, lon: 179.99 },
    { lat: -16.8, lon: -179.99 },
  ]);
  expect(new Set(listTilesAtZoom(area, 14).map(({ x }) => x))).toEqual(new Set([16_383, 0]));
});

test.each([0, 47, 70, 80])('a small area at %d° has fewer than 100 terrain tiles', (lat) => {
  const bounds = computeBoundsAround({ lat, lon: 15 }, 2000);
  expect(listTerrainTiles({ bounds, route: null }).length).toBeLessThan(100);
});
