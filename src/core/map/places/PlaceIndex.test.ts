import { createPlaceIndex, searchPlaces } from './PlaceIndex';

function createPlace(name, lat, fields = {}) {
  return { name, kind: 'peak', lat, lon: 11, altitudeM: null, ...fields };
}

const INDEX = createPlaceIndex([
  createPlace('Rumer Spitze', 47.3),
  createPlace('Rum', 47.2, { kind: 'village' }),
  createPlace('Zentrum', 47.1, { kind: 'district' }),
  createPlace('Hafelekarspitze', 47.4),
  createPlace('富士山', 47.5, { translations: { 'name:fr': 'Mont Fuji' } }),
]);

function searchNames(text, fields = {}, indexes = [INDEX]) {
  const query = {
    text,
    kinds: null,
    origin: { lat: 47, lon: 11 },
    language: 'en',
    limit: 10,
    ...fields,
  };
  return searchPlaces(indexes, query).map(({ name }) => name);
}

test.each([
  ['a short term at the start of a word, nearest first', 'rum', ['Rum', 'Rumer Spitze']],
  ['a long term inside a compound', 'spitze', ['Rumer Spitze', 'Hafelekarspitze']],
  ['terms in any order', 'spi rum', ['Rumer Spitze']],
  ['a character inside an unspaced name', '山', ['富士山']],
  ['a name in another language', 'fuji', ['富士山']],
])('finds %s', (_title, text, expected) => {
  expect(searchNames(text)).toEqual(expected);
});

test('names a place in the language of the query', () => {
  expect(searchNames('fuji', { language: 'fr' })).toEqual(['Mont Fuji']);
});

test('filters by kind without text', () => {
  expect(searchNames('', { kinds: ['village'] })).toEqual(['Rum']);
});

test('keeps the nearest matches within the limit', () => {
  expect(searchNames('', { limit: 1 })).toEqual(['Zentrum']);
});

test('lists a place of two overlapping areas once', () => {
  expect(searchNames('zentrum', {}, [INDEX, INDEX])).toEqual(['Zentrum']);
});
