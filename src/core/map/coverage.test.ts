import { isViewCovered, selectVisibleMaps } from './coverage';

const VIEW = { west: 11.4, south: 47.2, east: 11.6, north: 47.3 };
const WESTERN_MAP = { west: 11, south: 47, east: 11.5, north: 47.5, maximumZoom: 14 };
const EASTERN_MAP = { ...WESTERN_MAP, west: 11.5, east: 12 };
const OVERVIEW_MAP = { west: 0, south: 40, east: 20, north: 55, maximumZoom: 6 };

test('a detailed map that covers half of the view precedes an overview that covers all', () => {
  expect(selectVisibleMaps([OVERVIEW_MAP, WESTERN_MAP], VIEW)).toEqual([WESTERN_MAP, OVERVIEW_MAP]);
});

test('a map outside the view is not selected', () => {
  expect(selectVisibleMaps([{ ...WESTERN_MAP, east: 11.3 }], VIEW)).toEqual([]);
});

test('two adjacent maps cover a view across their edge', () => {
  expect(isViewCovered([WESTERN_MAP, EASTERN_MAP], VIEW, 14)).toBe(true);
});

test('a map does not cover a view across its edge', () => {
  expect(isViewCovered([WESTERN_MAP], VIEW, 14)).toBe(false);
});

test('the map of a route does not cover the rest of its bounds', () => {
  const map = { ...WESTERN_MAP, area: { bounds: WESTERN_MAP, route: [{ lat: 47, lon: 11 }] } };
  expect(isViewCovered([map], { ...VIEW, east: 11.45 }, 14)).toBe(false);
});
