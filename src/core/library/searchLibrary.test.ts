import fc from 'fast-check';

import { computeDistanceM } from '../geodesy/distance';
import { LANGUAGES } from '../locale/Language';
import { getLibraryEntries, translateEntry } from './libraryEntries';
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
  ['a later word', 'liberty', 'Statue of Liberty'],
  ['words in another order', 'mahal taj', 'Taj Mahal'],
  ['text without accents', 'SAO PAULO', 'São Paulo'],
  ['a French name', 'cervin', 'Matterhorn'],
  ['a Spanish name', 'nueva york', 'New York'],
  ['an Arabic name with diacritics', 'الكَعْبَة', 'Kaaba'],
  ['an Arabic name without its article', 'قاهره', 'Cairo'],
  ['an alias', 'münchen', 'Munich'],
  ['an abbreviation', 'st petersburg', 'Saint Petersburg'],
  ['a name without its apostrophe', 'st peters basilica', 'St Peter’s Basilica'],
  ['a name after an article', 'the louvre', 'Louvre Museum'],
])('finds a place by %s', (_, query, expected) => {
  expect(listNames(query)[0]).toBe(expected);
});

test('does not match the middle of a word', () => {
  expect(listNames('iffel')).toEqual([]);
});

test.each([
  ['london, canada', { name: 'London', countryName: 'Canada' }],
  ['springfield illinois', { name: 'Springfield', regionName: 'Illinois' }],
])('narrows %s by its area', (query, expected) => {
  expect(listPlaces(query)).toMatchObject([expected]);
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

test('sorts by distance from the origin', () => {
  const distancesM = listPlaces('mo', { origin: PARIS }).map((place) =>
    computeDistanceM(PARIS, place),
  );
  expect(distancesM).toHaveLength(50);
  expect(distancesM).toEqual([...distancesM].sort((first, second) => first - second));
});

test('sorts by importance without an origin', () => {
  expect(listPlaces('london')[0].countryName).toBe('United Kingdom');
});

test('sorts places of the same name by distance', () => {
  expect(listPlaces('london', { origin: TORONTO })[0].countryName).toBe('Canada');
});

test('lists a complete name before nearer partial matches', () => {
  expect(listNames('york', { origin: TORONTO, limit: 1 })).toEqual(['York']);
});

test('filters by category', () => {
  expect(listNames('sydney', { category: 'city' })).not.toContain('Sydney Opera House');
  expect(listNames('sydney', { category: 'landmark' })).toContain('Sydney Opera House');
});

test('counts the matches beyond the limit', () => {
  const { places, totalCount } = searchLibrary({ query: 'springfield', language: 'en', limit: 2 });
  expect([places.length, totalCount]).toEqual([2, 3]);
});

test.each(['', '  ', '?'])('matches every place for the query %j', (query) => {
  const { totalCount } = searchLibrary({ query, language: 'en', limit: 1 });
  expect(totalCount).toBe(getLibraryEntries().length);
});

test('lists any place among the first ten for its displayed name', () => {
  const entries = getLibraryEntries();
  fc.assert(
    fc.property(fc.nat(entries.length - 1), fc.constantFrom(...LANGUAGES), (index, language) => {
      const place = translateEntry(entries[index], language);
      expect(listPlaces(place.name, { language, origin: PARIS, limit: 10 })).toContainEqual(place);
    }),
    { seed: 1, numRuns: 300 },
  );
});
