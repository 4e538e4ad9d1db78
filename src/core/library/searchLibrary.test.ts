import fc from 'fast-check';

import { computeDistanceM } from '../geodesy/distance';
import { LANGUAGES } from '../locale/Language';
import { getLibraryTable, translateRow } from './libraryRows';
import { searchLibrary } from './searchLibrary';

const PARIS = { lat: 48.857, lon: 2.352 };
const TORONTO = { lat: 43.65, lon: -79.38 };

function listPlaces(query, options = {}) {
  return searchLibrary({ query, language: 'en', limit: 50, ...options }).places;
}

function listNames(query, options = {}) {
  return listPlaces(query, options).map((place) => place.name);
}

test.each([
  ['a prefix', 'eiff', 'Eiffel Tower'],
  ['a later word', 'redeemer', 'Christ the Redeemer'],
  ['words in another order', 'mahal taj', 'Taj Mahal'],
  ['text without accents', 'SAO PAULO', 'São Paulo'],
  ['a French name', 'cervin', 'Matterhorn'],
  ['a Spanish name', 'nueva york', 'New York'],
  ['an Arabic name with diacritics', 'الكَعْبَة', 'Kaaba'],
  ['an Arabic name without its article', 'قاهره', 'Cairo'],
  ['an Arabic name with an added article', 'الأهرامات', 'Great Pyramid of Giza'],
  ['an Arabic name with its article', 'الخرطوم', 'Khartoum'],
  ['an Arabic name without a yeh', 'إفرست', 'Mount Everest'],
  ['an Arabic name without an alef', 'جاكرتا', 'Jakarta'],
  ['an alias', 'münchen', 'Munich'],
  ['an abbreviation', 'st petersburg', 'Saint Petersburg'],
  ['a name without its apostrophe', 'st peters basilica', 'St Peter’s Basilica'],
  ['a name after an article', 'the louvre', 'Louvre Museum'],
])('finds a place by %s', (_, query, expected) => {
  expect(listNames(query)[0]).toBe(expected);
});

test.each([
  ['Zermatt', 'Switzerland'],
  ['Chamonix', 'France'],
  ['Avignon', 'France'],
  ['Girona', 'Spain'],
  ['Tromsø', 'Norway'],
  ['العقبة', 'Jordan'],
])('has the town %s', (query, expected) => {
  expect(listPlaces(query)[0].countryName).toBe(expected);
});

test('does not match the middle of a word', () => {
  expect(listNames('iffel')).toEqual([]);
});

test.each([
  ['london, canada', { name: 'London', countryName: 'Canada' }],
  ['springfield illinois', { name: 'Springfield', regionName: 'Illinois' }],
  ['Austin Texas', { name: 'Austin', regionName: 'Texas' }],
  ['Paris, TX, USA', { name: 'Paris', regionName: 'Texas' }],
  ['London UK', { name: 'London', countryName: 'United Kingdom' }],
  ['طرابلس لبنان', { name: 'Tripoli', countryName: 'Lebanon' }],
])('narrows %s by its area', (query, expected) => {
  expect(listPlaces(query, { origin: TORONTO })[0]).toMatchObject(expected);
});

test.each([
  ['eiffel tower paris', ['Eiffel Tower']],
  ['Paris, tour Eiffel', ['Eiffel Tower']],
  ['the statue of liberty, New York', ['Statue of Liberty']],
  ['eiffel tower london', []],
])('narrows %s by its city', (query, expected) => {
  expect(listNames(query)).toEqual(expected);
});

test.each([
  ['en', 'Cairo', 'Egypt'],
  ['ar', 'القاهرة', 'مصر'],
  ['fr', 'Le Caire', 'Égypte'],
  ['es', 'El Cairo', 'Egipto'],
])('names a place and its country in %s', (language, name, countryName) => {
  expect(listPlaces('cairo', { language })[0]).toMatchObject({ name, countryName });
});

test.each(['mo', 'newcastle'])('sorts the matches of %s by distance alone', (query) => {
  const distancesM = listPlaces(query, { origin: PARIS, order: 'distance' }).map((place) =>
    computeDistanceM(PARIS, place),
  );
  expect(distancesM.length).toBeGreaterThan(5);
  expect(distancesM).toEqual([...distancesM].sort((first, second) => first - second));
});

test('sorts by importance without an origin', () => {
  expect(listPlaces('london')[0].countryName).toBe('United Kingdom');
});

test('ranks a nearby city above a distant, larger namesake', () => {
  expect(listPlaces('london', { origin: { lat: 43.2, lon: -80.4 } })[0].countryName).toBe('Canada');
});

test('ranks a distant capital above small, nearer namesakes', () => {
  expect(listPlaces('rome', { origin: TORONTO })[0].countryName).toBe('Italy');
});

test('ranks a name that starts with the query like a complete name', () => {
  expect(listNames('newcastle', { origin: PARIS })[0]).toBe('Newcastle upon Tyne');
});

test('lists a complete name before nearer partial matches', () => {
  const names = listNames('york', { origin: TORONTO });
  expect(names.find((name) => name === 'York' || name === 'New York')).toBe('York');
});

test('filters by category', () => {
  expect(listNames('sydney', { category: 'city' })).not.toContain('Sydney Opera House');
  expect(listNames('sydney', { category: 'landmark' })).toContain('Sydney Opera House');
});

test('counts the matches beyond the limit', () => {
  const { places, totalCount } = searchLibrary({ query: 'springfield', language: 'en', limit: 2 });
  expect([places.length, totalCount]).toEqual([2, listPlaces('springfield').length]);
});

test.each(['', '  ', '?'])('matches every place for the query %j', (query) => {
  const { totalCount } = searchLibrary({ query, language: 'en', limit: 1 });
  expect(totalCount).toBe(getLibraryTable().names.length);
});

test('lists any place first for its displayed name, from its own position', () => {
  const rowCount = getLibraryTable().names.length;
  fc.assert(
    fc.property(fc.nat(rowCount - 1), fc.constantFrom(...LANGUAGES), (index, language) => {
      const place = translateRow(index, language);
      expect(
        listPlaces(place.name, { language, origin: place, order: 'distance', limit: 1 }),
      ).toEqual([place]);
    }),
    { seed: 1, numRuns: 300 },
  );
});
