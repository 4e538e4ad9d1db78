import { findNearestLibraryPlace } from './findNearestLibraryPlace';

/** 0.001° of latitude, or 111 m, north of the tower. */
const NEAR_EIFFEL_TOWER = { lat: 48.8593, lon: 2.29448 };

test('names the nearest place in the language', () => {
  expect(findNearestLibraryPlace(NEAR_EIFFEL_TOWER, 'fr').place.name).toBe('Tour Eiffel');
});

test('returns the distance to the place', () => {
  expect(findNearestLibraryPlace(NEAR_EIFFEL_TOWER, 'en').distanceM).toBeCloseTo(111, 0);
});

test('finds a place across the antimeridian', () => {
  expect(findNearestLibraryPlace({ lat: -18, lon: -179.9 }, 'en').place.name).toBe('Suva');
});
