import fc from 'fast-check';

import { computeSphericalDistanceM } from '../../src/core/geodesy/distance';
import { createHttpGeocoder } from '../../src/native/network/createHttpGeocoder';
import {
  describeWithDatabase,
  importContent,
  OSM_FIXTURE_PATH,
} from '../../test/support/servers/geocoderServer';
import { FIXTURE_DUMP } from '../testing/geoNamesFixture';
import { runImport, startServer } from '../testing/processes';
import { createTemporaryDatabase, executeSql } from '../testing/temporaryDatabase';

describeWithDatabase("the app's client against a server with GeoNames and OSM data", () => {
  let database;
  let server;
  let geocoder;

  beforeAll(async () => {
    database = await createTemporaryDatabase();
    await importContent(database.url, 'cities.txt', FIXTURE_DUMP);
    await runImport(database.url, OSM_FIXTURE_PATH);
    server = await startServer(database.url);
    geocoder = createHttpGeocoder(server.url);
  });

  afterAll(async () => {
    await server?.stopServer();
    await database?.dropDatabase();
  });

  async function searchLabels(text, limit = 5) {
    return (await geocoder.search(text, limit)).map(({ label }) => label);
  }

  async function expectFirstLabel(text, expected) {
    expect((await searchLabels(text))[0]).toContain(expected);
  }

  test('ranks complete names by population, then partial matches', async () => {
    expect(await searchLabels('paris')).toEqual([
      'Paris, Île-de-France, France',
      'Paris, Texas, United States',
      expect.stringContaining('Parisot'),
    ]);
  });

  test.each([
    ['Paris Texas United States of America', 'Paris, Texas'],
    ['United States of America Texas Paris', 'Paris, Texas'],
  ])('matches %s, which has more words than the index scan has keys', expectFirstLabel);

  test('returns at most limit results', async () => {
    expect(await searchLabels('paris', 1)).toHaveLength(1);
  });

  test.each([
    ['SAINT ETIENNE', 'Saint-Étienne'],
    ['lodz', 'Łódź'],
    ['الاسكندريه', 'الإسكندرية'],
    ['اسكندرية', 'الإسكندرية'],
    ['sanfrancisco', 'San Francisco'],
    ['St Etienne', 'Saint-Étienne'],
  ])('matches the spelling variant %s', expectFirstLabel);

  test.each([
    ['Sidney', 'Sydney'],
    ['ysdney', 'Sydney'],
    ['Syndey', 'Sydney'],
    ['Sydny', 'Sydney'],
    ['Syddney', 'Sydney'],
    ['Philidelpia', 'Philadelphia'],
    ['Paris, Texsa', 'Texas'],
    ['London Canda', 'Canada'],
  ])('corrects the typo in %s', expectFirstLabel);

  test('corrects a typo that is also the prefix of a village', async () => {
    await expectFirstLabel('pariso', 'Paris, Île-de-France');
  });

  test.each([
    ['phila', 'Philadelphia'],
    ['san f', 'San Francisco'],
    ['floe c', 'Floe Camp'],
    ['san fran, california', 'San Francisco'],
    ['san fran california', 'San Francisco'],
    ['paris tex', 'Texas'],
    ['london royau', 'United Kingdom'],
  ])('completes the prefix in %s', expectFirstLabel);

  test.each([
    ['Paris, Texas', 'Texas'],
    ['texas paris', 'Texas'],
    ['Paris TX U.S.A.', 'Texas'],
    ['usa paris tx', 'Texas'],
    ['Paris, États-Unis', 'Texas'],
    ['london uk', 'United Kingdom'],
    ['London, ON', 'Ontario'],
    ['City of London, Canada', 'Ontario'],
  ])('applies the qualifiers of %s', expectFirstLabel);

  test('ignores an unknown qualifier after a comma', async () => {
    await expectFirstLabel('Sydney, Nouvelle-Galles du Sud', 'Sydney');
  });

  test.each(['Atlantis', '!?', 'Nightbus', 'paris '.repeat(30)])(
    'finds nothing for %s',
    async (text) => {
      expect(await searchLabels(text)).toEqual([]);
    },
  );

  test('answers any text without an error', async () => {
    const texts = fc.oneof(fc.string({ unit: 'binary' }), fc.string());
    await fc.assert(
      fc.asyncProperty(texts, async (text) => {
        await expect(geocoder.search(`a'${text}`, 5)).resolves.toHaveProperty('length');
      }),
      { seed: 1, numRuns: 200 },
    );
  });

  test('lists a city of both datasets once', async () => {
    expect(await searchLabels('London UK')).toEqual(['London, England, United Kingdom']);
  });

  test('labels a feature with its district and its city', async () => {
    expect(await geocoder.search('clock tower', 5)).toEqual([
      { lat: 51.5007, lon: -0.1246, label: 'Clock Tower, Westminster, London' },
    ]);
  });

  test('labels a feature outside settlements with its GeoNames region', async () => {
    await expectFirstLabel('lonely hill', 'Lonely Hill, England, United Kingdom');
  });

  test.each(['old ticker', 'tour horloge londres'])(
    'finds a feature by its other name %s',
    async (text) => {
      await expectFirstLabel(text, 'Clock Tower');
    },
  );

  test('preserves quotation marks, braces and backslashes in a name', async () => {
    await expectFirstLabel('diner', 'Joe\'s "A\\B" {Diner}');
  });

  test('locates a building at the centre of its outline', async () => {
    expect(await geocoder.search('maritime museum', 5)).toMatchObject([
      { lat: 51.497, lon: -0.133 },
    ]);
  });

  test('locates a multipolygon across the antimeridian', async () => {
    expect(await geocoder.search('meridian island', 5)).toMatchObject([
      { lat: -20.5, lon: -179.9 },
    ]);
  });

  test('lists a street once and without its houses', async () => {
    expect(await searchLabels('lantern street')).toEqual(['Lantern Street, Westminster, London']);
  });

  test.each([
    ['12 Lantern Street, London SW1, UK', '12 Lantern Street'],
    ['lantern st 14 A', '14a Lantern Street'],
  ])('finds the address %s', expectFirstLabel);

  test('takes the street of a house from an associatedStreet relation', async () => {
    await expectFirstLabel('16 lantern street', '16 Lantern Street');
  });

  test('returns the street for an unknown house number', async () => {
    expect(await searchLabels('99 lantern street')).toEqual([
      'Lantern Street, Westminster, London',
    ]);
  });

  test.each([
    ['q=londres&lang=fr', 'en', 'Londres, England, Royaume-Uni'],
    ['q=londres', 'de, es-MX;q=0.8', 'Londres, England, Reino Unido'],
    ['q=londres', 'de', 'London, England, United Kingdom'],
    ['q=لندن', 'en', 'لندن، England، المملكة المتحدة'],
    ['q=clock+tower&lang=fr', 'en', "Tour de l'Horloge, Westminster, London"],
  ])('localizes the label for %s with Accept-Language %s', async (query, language, expected) => {
    const response = await fetch(`${server.url}/geocode/search?${query}`, {
      headers: { 'Accept-Language': language },
    });
    expect((await response.json())[0].label).toBe(expected);
  });

  test('reverse geocodes across the antimeridian', async () => {
    expect((await geocoder.reverse(-16, -179.9)).label).toContain('Eastmost');
  });

  test.each([
    [90, 0, 'Arctic Camp'],
    [89, -10, 'Arctic Camp'],
    [-90, -20, 'Antarctic Camp'],
  ])('reverse geocodes the polar position %d, %d', async (lat, lon, expected) => {
    expect((await geocoder.reverse(lat, lon)).label).toContain(expected);
  });

  test('reverse geocodes to the place with the least great-circle distance', async () => {
    const places = await executeSql(database.url, 'SELECT lat, lon FROM places');
    const positions = fc.record({
      lat: fc.integer({ min: -90, max: 90 }),
      lon: fc.integer({ min: -180, max: 180 }),
    });
    await fc.assert(
      fc.asyncProperty(positions, async (position) => {
        const result = await geocoder.reverse(position.lat, position.lon);
        const expectedM = Math.min(
          ...places.map((place) => computeSphericalDistanceM(position, place)),
        );
        expect(computeSphericalDistanceM(position, result)).toBeCloseTo(expectedM, 1);
      }),
      { seed: 1 },
    );
  });
});
