import { findNearestLibraryPlace, listLibraryPlacesNear } from './nearbyPlaces';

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

const ZERMATT = { lat: 46.02, lon: 7.749 };
const NAPLES = { lat: 40.85, lon: 14.27 };

test('lists the places within the radius, nearest first', () => {
  expect(listLibraryPlacesNear(ZERMATT, 20_000, ['mountain'], 'en')).toMatchObject([
    { name: 'Matterhorn', altitudeM: 4478 },
    { name: 'Dufourspitze', altitudeM: 4634 },
  ]);
});

test('lists only the given categories', () => {
  const places = listLibraryPlacesNear(NAPLES, 30_000, ['mountain', 'landmark'], 'fr');
  expect(places.map((place) => place.name)).toEqual(['Vésuve', 'Pompéi']);
});

test('is empty where no place is within the radius', () => {
  expect(listLibraryPlacesNear(ZERMATT, 1000, ['mountain', 'city'], 'en')).toEqual([]);
});
