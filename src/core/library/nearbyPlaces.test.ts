import fc from 'fast-check';

import { selectNearest } from '../geodesy/selectNearest';
import { getLibraryTable, getRowPosition } from './libraryRows';
import {
  findNearestLibraryPlace,
  listLibraryPlacesNear,
  listMajorLibraryPlaces,
} from './nearbyPlaces';

/** 0.001° of latitude, or 111 m, north of the tower. */
const NEAR_EIFFEL_TOWER = { lat: 48.8593, lon: 2.29448 };

test('names the nearest place in the language', () => {
  expect(findNearestLibraryPlace(NEAR_EIFFEL_TOWER, 'fr').place.name).toBe('Tour Eiffel');
});

test('returns the distance to the place', () => {
  expect(findNearestLibraryPlace(NEAR_EIFFEL_TOWER, 'en').distanceM).toBeCloseTo(111, 0);
});

test('finds a place across the antimeridian', () => {
  expect(findNearestLibraryPlace({ lat: -18, lon: -179.9 }, 'en').place.lon).toBeGreaterThan(178);
});

test('finds the same nearest place as a scan of every row', () => {
  const positions = getLibraryTable().names.map((_, rowIndex) => getRowPosition(rowIndex));
  const origins = fc.record({
    lat: fc.integer({ min: -90, max: 90 }),
    lon: fc.integer({ min: -180, max: 180 }),
  });
  fc.assert(
    fc.property(origins, (origin) => {
      const [{ item: expected }] = selectNearest(origin, positions, 1);
      expect(findNearestLibraryPlace(origin, 'en').place).toMatchObject(expected);
    }),
    { seed: 1, numRuns: 40 },
  );
});

test('lists the largest cities within the radius first', () => {
  const places = listMajorLibraryPlaces({
    center: { lat: 45, lon: 4 },
    radiusM: 250_000,
    categories: ['city'],
    language: 'fr',
    limit: 2,
  });
  expect(places.map(({ name }) => name)).toEqual(['Marseille', 'Lyon']);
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
  expect(listLibraryPlacesNear(ZERMATT, 1000, ['mountain', 'landmark'], 'en')).toEqual([]);
});
