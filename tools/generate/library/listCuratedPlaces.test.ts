import { getLibraryEntries, translateEntry } from '../../../src/core/library/libraryEntries';
import { LANGUAGES } from '../../../src/core/locale/Language';
import { listCuratedPlaces } from './listCuratedPlaces';

function indexById(places) {
  return Object.fromEntries(
    places.map(({ id, name, lat, lon, altitudeM }) => [id, { name, lat, lon, altitudeM }]),
  );
}

test.each(LANGUAGES)('places.json is up to date with the source tables in %s', (language) => {
  const generatedPlaces = getLibraryEntries()
    .filter((entry) => entry.category !== 'city')
    .map((entry) => translateEntry(entry, language));
  const expected = listCuratedPlaces().map((place) => ({ ...place, name: place.name[language] }));
  expect(indexById(generatedPlaces)).toEqual(indexById(expected));
});
