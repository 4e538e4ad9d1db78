import { createLocalization } from '../../../i18n/Localization';
import { listSuggestedPlaces, searchPlaceOptions } from './searchPlaceOptions';

const localization = createLocalization({ language: 'en', units: 'metric' }, {});

test('offers a library place by its name', () => {
  expect(searchPlaceOptions('luxor', localization).options[0].place).toMatchObject({
    name: 'Luxor',
    lat: expect.closeTo(25.7, 1),
  });
});

test('offers typed coordinates', () => {
  expect(searchPlaceOptions('33.5 S 70.25 W', localization).options).toMatchObject([
    { place: { lat: -33.5, lon: -70.25, name: null } },
  ]);
});

test('reports coordinates that are out of range', () => {
  expect(searchPlaceOptions('91, 10', localization)).toMatchObject({
    options: [],
    coordinateError: { error: 'out_of_range' },
  });
});

test('suggests the city of the time zone first', () => {
  expect(listSuggestedPlaces('America/Los_Angeles', localization).options[0].title).toBe(
    'Los Angeles',
  );
});
