import { createFakeFileStorage } from '../../../../dev/fakes/storage/fakeFileStorage';
import { Simulator } from '../../../../dev/simulator/Simulator';
import { createPlaceIndex } from '../../../core/map/places/PlaceIndex';
import { readPlaceIndex } from './placeIndexFiles';

const PLACES = [
  { name: 'Rum', kind: 'village', lat: 47.28, lon: 11.46, altitudeM: null },
  { name: 'Hafelekar', kind: 'peak', lat: 47.31, lon: 11.39, altitudeM: 2334 },
];

test.each([
  ['one line', [PLACES]],
  ['several lines', PLACES.map((place) => [place])],
])('reads a file of %s as one index', async (_description, placesByLine) => {
  const fileStorage = createFakeFileStorage(new Simulator());
  const lines = placesByLine.map((places) => JSON.stringify(createPlaceIndex(places)));
  await fileStorage.writeBytes('places.json', Buffer.from(lines.join('\n')));

  expect(await readPlaceIndex(fileStorage, 'places.json')).toEqual(createPlaceIndex(PLACES));
});
