import { listLibraryPlacesNear } from './listLibraryPlacesNear';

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
