import { extractNoteQuery, findLibraryPlacesInText, searchNote } from './searchNote';

test.each([
  ['  12 rue Cler\nParis ', '12 rue Cler Paris'],
  ['geo:0,0?q=Gare+de+Lyon', 'Gare de Lyon'],
  ['V75V+8Q Giverny', 'Giverny'],
])('extracts the query of %j', (noteText, expected) => {
  expect(extractNoteQuery(noteText)).toBe(expected);
});

test('decodes a short Plus Code near the geocoded locality', async () => {
  const geocoder = { search: async () => [{ lat: 48.81, lon: 2.24, label: 'Meudon, France' }] };

  expect(await searchNote(geocoder, 'V75V+8Q Meudon')).toEqual([
    {
      lat: expect.closeTo(48.8583, 3),
      lon: expect.closeTo(2.2944, 3),
      label: 'V75V+8Q, Meudon, France',
    },
  ]);
});

test('finds a library place that a sentence mentions', () => {
  const places = findLibraryPlacesInText({
    query: 'See you in Buenos Aires!',
    language: 'en',
    limit: 3,
  });

  expect(places[0].name).toBe('Buenos Aires');
});

test('lists a mentioned city before the towns that are named like ordinary words', () => {
  const query = 'Hope to see you at the central station in Oslo';

  expect(findLibraryPlacesInText({ query, language: 'en', limit: 1 })[0].name).toBe('Oslo');
});
