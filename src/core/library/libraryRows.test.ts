import { statSync } from 'node:fs';

import { computeDistanceM } from '../geodesy/distance';
import { KAABA_POSITION } from '../geodesy/qibla';
import { LANGUAGES } from '../locale/Language';
import { normalizeSearchText } from '../text/normalizeSearchText';
import { getLibraryTable, translateRow } from './libraryRows';
import { searchLibrary } from './searchLibrary';
import { findByName } from './TermIndex';

const MAXIMUM_TARGET_NAME_LENGTH = 60;

function listPlaces(language) {
  return getLibraryTable().names.map((_, rowIndex) => translateRow(rowIndex, language));
}

const places = listPlaces('en');

function getPlace(name) {
  return searchLibrary({ query: name, language: 'en', limit: 1 }).places[0];
}

test.each([
  ['landmark', 100],
  ['mountain', 80],
  ['holySite', 50],
  ['city', 52_600],
])('has, of the category %s, at least %i places', (category, minimumCount) => {
  const placeCount = places.filter((place) => place.category === category).length;
  expect(placeCount).toBeGreaterThanOrEqual(minimumCount);
});

test('takes at most 5 MB', () => {
  expect(statSync('assets/library/places.json').size).toBeLessThanOrEqual(5e6);
});

test('has the height of every mountain', () => {
  const mountains = places.filter((place) => place.category === 'mountain');
  expect(mountains.filter((mountain) => mountain.altitudeM === null)).toEqual([]);
});

test.each(LANGUAGES)('has %s names that are short enough for a target', (language) => {
  const names = listPlaces(language).map((place) => place.name);
  expect(names.filter((name) => name.length > MAXIMUM_TARGET_NAME_LENGTH)).toEqual([]);
});

test.each(LANGUAGES)('has terms that agree with normalizeSearchText in %s', (language) => {
  const stalePlaces = listPlaces(language).filter(
    ({ name }, rowIndex) =>
      !findByName(getLibraryTable().terms, normalizeSearchText(name)).includes(rowIndex),
  );
  expect(stalePlaces).toEqual([]);
});

test.each([
  ['Mohammedia', 'المحمدية'],
  ['Kosti', 'كوستي'],
  ['Casablanca', 'الدار البيضاء'],
])('gives %s its own Arabic name', (query, expected) => {
  expect(searchLibrary({ query, language: 'ar', limit: 1 }).places[0].name).toBe(expected);
});

test.each(['Jerusalem', 'Western Wall', 'Sevastopol', 'Laayoune', 'Srinagar', 'Taipei', 'K2'])(
  'names no country for %s',
  (name) => {
    expect(getPlace(name)).toMatchObject({ countryName: null, regionName: null });
  },
);

// OpenStreetMap positions (© OpenStreetMap contributors). No row of the library comes from there.
test.each([
  ['Eiffel Tower', 48.85826, 2.294501],
  ['Statue of Liberty', 40.689243, -74.044537],
  ['Big Ben', 51.500701, -0.124573],
  ['Colosseum', 41.890317, 12.492392],
  ['Taj Mahal', 27.175009, 78.04209],
  ['Great Pyramid of Giza', 29.979171, 31.134216],
  ['Christ the Redeemer', -22.951917, -43.210459],
  ['Sydney Opera House', -33.857117, 151.215159],
  ['Burj Khalifa', 25.197046, 55.274227],
  ['Empire State Building', 40.748442, -73.985659],
  ['Leaning Tower of Pisa', 43.723007, 10.396632],
  ['Arc de Triomphe', 48.873779, 2.295039],
  ['Notre-Dame de Paris', 48.853006, 2.349918],
  ['Sagrada Família', 41.403505, 2.17428],
  ['Brandenburg Gate', 52.516275, 13.377702],
  ['St Peter’s Basilica', 41.902164, 12.45371],
  ['St Basil’s Cathedral', 55.752469, 37.623097],
  ['Tokyo Tower', 35.65859, 139.745446],
  ['Petronas Towers', 3.158006, 101.711717],
])('has %s within 30 m of its OpenStreetMap position', (name, lat, lon) => {
  expect(computeDistanceM(getPlace(name), { lat, lon })).toBeLessThan(30);
});

test('has the Kaaba at the position that the Qibla uses', () => {
  expect(getPlace('Kaaba')).toMatchObject(KAABA_POSITION);
});
