import { selectOfflineMap } from './selectOfflineMap';

const FRANCE = { west: -5, south: 42, east: 8, north: 51, maximumZoom: 10 };
const PARIS = { west: 2.2, south: 48.8, east: 2.5, north: 48.9, maximumZoom: 15 };
const LOUVRE_VIEW = { west: 2.33, south: 48.85, east: 2.34, north: 48.87 };
const MADRID_VIEW = { west: -3.8, south: 40.3, east: -3.6, north: 40.5 };

test('prefers the more detailed of two maps that cover the view', () => {
  expect(selectOfflineMap([FRANCE, PARIS], LOUVRE_VIEW, false)).toBe(PARIS);
});

test('prefers the map that covers more of the view', () => {
  expect(selectOfflineMap([PARIS, FRANCE], FRANCE, false)).toBe(FRANCE);
});

test('prefers a map that covers the view to online tiles', () => {
  expect(selectOfflineMap([PARIS], LOUVRE_VIEW, true)).toBe(PARIS);
});

test('prefers online tiles to a map that covers little of the view', () => {
  expect(selectOfflineMap([PARIS], FRANCE, true)).toBeNull();
});

test('selects no map outside the view', () => {
  expect(selectOfflineMap([FRANCE, PARIS], MADRID_VIEW, false)).toBeNull();
});
