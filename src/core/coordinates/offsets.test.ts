import { parseLocation } from './parseLocation';

// 120 m at 245° is 50.714 m south and 108.757 m west. At this latitude, WGS 84 has 111,207 m per
// degree of latitude and 73,379 m per degree of longitude.
const PROJECTED_POSITION = { lat: expect.closeTo(48.857944, 4), lon: expect.closeTo(2.293018, 4) };

test.each([
  '48.8584, 2.2945 120 m 245°',
  '48.8584°, 2.2945° 120 m 245°',
  '48.8584, 2.2945 + 120m @ 245',
  '48.8584,2.2945,120m,245°',
  '48.8584, 2.2945, 245° 120 m',
  '48.8584, 2.2945 bearing 245 distance 120 metres',
  '48,8584 2,2945 0,12 km à 245 degrés',
  'N 48° 51.504 E 002° 17.670 393.7 ft at 245°T',
  '48°51′30.24″N 2°17′40.2″E\n120 m, 245°',
  '31U 448252 5411955 120 m 245°',
  'geo:48.8584,2.2945 120 m 245°',
  '120 m 245° from 48.8584, 2.2945',
  '48.8584, 2.2945 ١٢٠ متر باتجاه ٢٤٥ درجة',
])('projects the position of %j', (text) => {
  expect(parseLocation(text)).toMatchObject({
    location: { ...PROJECTED_POSITION, offset: { trueBearingDeg: 245 } },
  });
});

test.each([
  '120 m 400°',
  '120 m S 65° W',
  '120 m 4355 mils',
  '120 m 245° magnetic',
  '1,200 m 245°',
  '120 m 245°, 30 m 10°',
])('refuses the offset %j', (offsetText) => {
  expect(parseLocation(`48.8584, 2.2945 ${offsetText}`)).toEqual({ error: 'invalid_offset' });
});

test.each([
  '200 m 225',
  'walk 200 m on a heading of 225 degrees',
  '200 m SW',
  '200 m south-west of the lake',
  '200 m au sud-ouest',
])('offers the projection and the origin for %j', (offsetText) => {
  expect(parseLocation(`48.8584, 2.2945 ${offsetText}`).candidates).toMatchObject([
    { offset: { distanceM: 200, trueBearingDeg: 225 } },
    { lat: 48.8584, lon: 2.2945 },
  ]);
});

test.each([
  '48.8584° 2.2945° 120 m',
  '35 m 48.8584°N 2.2945°E',
  '48.8584, 2.2945 altitude 120 m, 245°',
  '48.8584, 2.2945 heading 245° 50 km/h',
  '48.8584, 2.2945 35 m, 12°C',
  '48.8584, 2.2945 ±5 m 245°',
  '31U 448252 m E 5411955 m N',
])('finds no offset in %j', (text) => {
  expect(parseLocation(text).location).toEqual({
    lat: expect.closeTo(48.8584, 4),
    lon: expect.closeTo(2.2945, 4),
  });
});

test('keeps the offset with a short Plus Code that needs its locality', () => {
  expect(parseLocation('V75V+9R Paris 120 m 245°')).toMatchObject({
    query: 'Paris',
    shortPlusCode: 'V75V+9R 120 m 245°',
  });
});
