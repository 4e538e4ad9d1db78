import { getLibraryTable, translateRow } from '../../../src/core/library/libraryRows';
import { LANGUAGES } from '../../../src/core/locale/Language';
import { listCuratedPlaces } from './listCuratedPlaces';

function summarizePlaces(places) {
  return places
    .map(({ name, category, lat, lon, altitudeM }) => [name, category, lat, lon, altitudeM].join())
    .sort();
}

test.each(LANGUAGES)('places.json is up to date with the source tables in %s', (language) => {
  const generatedPlaces = getLibraryTable().curatedRows.map(({ rowIndex }) =>
    translateRow(rowIndex, language),
  );
  const expected = listCuratedPlaces().map((place) => ({ ...place, name: place.name[language] }));
  expect(summarizePlaces(generatedPlaces)).toEqual(summarizePlaces(expected));
});
