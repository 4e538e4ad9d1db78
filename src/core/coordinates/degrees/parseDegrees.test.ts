import { parseLocation } from '../parseLocation';

function matchPosition(lat, lon) {
  return { lat: expect.closeTo(lat, 6), lon: expect.closeTo(lon, 6) };
}

/** 33°51′27″S 70°39′09″W, which is 33°51.45′S 70°39.15′W. */
const EXPECTED = { location: matchPosition(-33.8575, -70.6525) };

test.each([
  '[-33.8575, -70.6525]',
  '"-33.8575","-70.6525"',
  "'-33.8575', '-70.6525'",
  '« -33,8575 ; -70,6525 »',
  '-33.8575 | -70.6525',
  '-33.8575\r\n-70.6525',
  '-33.8575, - 70.6525',
  '-33,8575,-70,6525',
  '-33.8575-070.6525/',
  '－３３．８５７５，－７０．６５２５',
  '-٣٣،٨٥٧٥ -٧٠،٦٥٢٥',
  'minus 33.8575, minus 70.6525',
  '(-)33.8575, (-)70.6525',
  '\u064033.8575, \u064070.6525',
])('reads the punctuation of %j', (text) => {
  expect(parseLocation(text)).toEqual(EXPECTED);
});

test.each([
  '33d51m27sS 70d39m09sW',
  '33 degrees 51 minutes 27 seconds south, 70 degrees 39 minutes 9 seconds west',
  '33 grados, 51 minutos, 27 segundos sur 70 grados, 39 minutos, 9 segundos oeste',
  '33 درجة 51 دقيقة 27 ثانية جنوباً 70 درجة 39 دقيقة 9 ثانية غرباً',
  '33-51-27S 070-39-09W',
  '33-51.45S 070-39.15W',
  '335127S 0703909W',
  'S335127 W0703909',
  'S 33 51 450 W 070 39 150',
  'S 33° 51. 450 W 070° 39. 150',
  '33°51′27″0 S 70°39′09″0 W',
  '33°51′27″S+70°39′09″W',
  '33 درجة و51 دقيقة و27 ثانية جنوبا و70 درجة و39 دقيقة و9 ثانية غربا',
  "33o51.45'S 70o39.15'W",
  '33°51′27″S, 70.6525 W',
  '33°51′27″ج 70°39′09″غ',
  '3351.450,S,07039.150,W',
  "33°51'.45S 70°39'.15W",
  "33°51'27'S 70°39'09'W",
  "33°51'27 S 70°39'09 W",
  '33° 51\' 27" S - 70° 39\' 09" W',
  "S33°51,45' W70°39,15'",
  '-33:51:27 -70:39:09',
  '-33 51 27, -70 39 09',
  '-33 51.45 -70 39.15',
  '33°51′27″S 70°39′09″W\ufeff / \ufeff33.8575°S 70.6525°W',
])('reads the sexagesimal notation of %j', (text) => {
  expect(parseLocation(text)).toEqual(EXPECTED);
});

test.each([
  'Lat/Long: -33.8575, -70.6525',
  'lon, lat = -70.6525, -33.8575',
  'longitude,latitude\n-70.6525,-33.8575',
  'LngLat(-70.6525, -33.8575)',
  'Lat. 33.8575 (S) Long. 70.6525 (W)',
  '-70.6525 lon, -33.8575 lat',
  '{"lng": "-70.6525", "lat": "-33.8575", "zoom": 12}',
  'POINT (-70.6525 -33.8575)',
  '{"type": "Point", "coordinates": [-70.6525, -33.8575]}',
  'X: -70.6525 Y: -33.8575',
  'X,Y: -70.6525, -33.8575',
  'Longitude and latitude: -70.6525, -33.8575',
  '70° 39′ 09″ de longitude ouest et 33° 51′ 27″ de latitude sud',
  'W 70.6525 S 33.8575',
  '70.6525 W, -33.8575',
])('takes the axis order from the markers of %j', (text) => {
  expect(parseLocation(text)).toEqual(EXPECTED);
});

test.each([
  '📍 Camp - -33.8575, -70.6525 (±5 m)',
  'row 12 33.8575 S 70.6525 W, 3 tents',
  '2027-01-08 18:30 -33.8575, -70.6525, 812.5 m',
  'Il coûte 12,50 € : -33,8575, -70,6525 !',
  'أنا هنا: -33.8575، -70.6525 تعال',
  'Gate 3 S 33° 51.450 W 070° 39.150 20 people',
  'https://maps.app.goo.gl/Example -33.8575, -70.6525',
])('ignores the other numbers of %j', (text) => {
  expect(parseLocation(text)).toEqual(EXPECTED);
});

test.each([
  'Ma position est 48.8584, 2.2945',
  'Ma position est 48.8584 N 2.2945 E',
  'Rendez-vous sur 48.8584, 2.2945',
  "It's 48.8584, 2.2945",
  'Tower - 48.8584, 2.2945',
  'Parking north 48.8584 N 2.2945 E',
  'Meeting point (48.8584 2.2945)',
  'Gate E 48.8584 N, 2.2945 E',
])('takes no sign or axis from the prose of %j', (text) => {
  expect(parseLocation(text)).toEqual({ location: matchPosition(48.8584, 2.2945) });
});

test.each([
  ['48.8584 - 2.2945', [48.8584, -2.2945]],
  ['48.8584-2.2945', [48.8584, -2.2945]],
  ['- 48.8584, 2.2945', [-48.8584, 2.2945]],
  ['Location:- 48.8584, 2.2945', [-48.8584, 2.2945]],
  ['Lat - 48.8584 Long - 2.2945', [-48.8584, -2.2945]],
  ['Camp-48.8584, 2.2945', [-48.8584, 2.2945]],
  ['Meet at 48.8584, 2.2945 west entrance', [48.8584, -2.2945]],
  ['48.8584 2.2945 17.1234', [2.2945, 17.1234]],
  ['48.8584, 2.2945\n40.4169, -3.7035', [40.4169, -3.7035]],
])('offers both interpretations of %j', (text, [otherLat, otherLon]) => {
  const { candidates } = parseLocation(text);
  expect(new Set(candidates)).toEqual(
    new Set([matchPosition(48.8584, 2.2945), matchPosition(otherLat, otherLon)]),
  );
});

test.each([
  '48,8584',
  'N 47° 33.454',
  "48°51'30",
  '48°51\'30"N',
  '48 51 30',
  '48.8584,',
  'Lat: 48.8',
])('reports the single coordinate %j as incomplete', (text) => {
  expect(parseLocation(text)).toEqual({ error: 'incomplete' });
});

test.each(['lat 48.85 E lon 2.29 N', '+33.85 S 70.65 W', '2.29 E 48.85 W'])(
  'reports the contradictory markers of %j',
  (text) => {
    expect(parseLocation(text)).toEqual({ error: 'conflicting_hemisphere' });
  },
);

test.each([
  '+33 6 12 34 56 18',
  '22 33 44 55',
  '202-555-0143',
  '12/05/2027',
  '12/05',
  '18:30, 19:45',
  '192.168.1.10',
  'Tickets cost 12.50, 13.75',
  'Between 1,250 2,500 people',
  'between 1.2345 and 2.3456',
  '12 Main Street, Apt 4',
  '5\'11"',
  '33.6084, 7.6326-',
  '48.8584, 2.2945e-5',
  '40.4169 N 3.7035 Ovest',
])('finds no position in %j', (text) => {
  expect(parseLocation(text)).toEqual({ error: 'no_location' });
});

test('reads a third value as the altitude', () => {
  expect(parseLocation('45.8326, 6.8652, 4806 m')).toEqual({
    location: { lat: 45.8326, lon: 6.8652, alt: 4806 },
  });
});

test('does not fall back to a valid pair beside an invalid one', () => {
  expect(parseLocation('From 48.8584, 2.2945 to 98.8606, 2.3376').error).toBe('out_of_range');
});

test.each([
  'MULTIPOINT ((-70.6525 -33.8575))',
  'Camp POINT ZM (-70.6525 -33.8575 520 1)',
  'ST_MakePoint(-70.6525, -33.8575)',
  '{"type": "MultiPoint", "coordinates": [[-70.6525, -33.8575]]}',
  "{'type': 'Point', 'coordinates': (-70.6525, -33.8575)}",
  '{ type: "Point", coordinates: [-70.6525, -33.8575] }',
  '<coordinates>-70.6525,-33.8575,0</coordinates>',
  '<gx:coord>-70.6525 -33.8575 520</gx:coord>',
])('reads the longitude first in the geometry %j', (text) => {
  expect(parseLocation(text)).toEqual(EXPECTED);
});

test.each(['2° N', '90° E', '180° S', '270° O'])('ignores the compass heading %s', (heading) => {
  expect(parseLocation(`${heading}\n33°51′27″ S 70°39′9″ W`)).toEqual(EXPECTED);
});

test.each(['20.8??', '20.8B7', '20.ABC', '2A.887', '20.8(A+B)'])(
  'reports the unsolved minutes %s as incomplete',
  (minutes) => {
    expect(parseLocation(`N 47° 38.938' W 122° ${minutes}'`)).toEqual({ error: 'incomplete' });
  },
);

test('does not read three digits as seconds', () => {
  expect(parseLocation("48°51'030 N 2°17'045 E")).toEqual({ error: 'invalid_seconds' });
});

test('does not truncate a fraction that has the letter O in place of a zero', () => {
  expect(parseLocation('51.5007, -0.12O63')).toEqual({ error: 'no_location' });
});

test.each(['N41.8827 E-87.6233', 'N-33.8575 E151.2152', 'North 41.8827, East-87.6233'])(
  'does not drop the sign after the hemisphere in %j',
  (text) => {
    expect(parseLocation(text)).toEqual({ error: 'conflicting_hemisphere' });
  },
);

test('reads a dash between two hemisphere suffixes as a separator', () => {
  expect(parseLocation('48.8584N-2.2945E')).toEqual({ location: matchPosition(48.8584, 2.2945) });
});

test.each(['Price 1.250, 2.500 euros', 'Rates $1.2500, 2.5000', 'Loads 1.250, 2.500 kg'])(
  'finds no position in the quantities %j',
  (text) => {
    expect(parseLocation(text)).toEqual({ error: 'no_location' });
  },
);

test('only suggests a pair in prose that may be two thousands', () => {
  expect(parseLocation('Visitors 1.250, 2.500 expected')).toEqual({
    error: 'unconfirmed',
    suggestion: { lat: 1.25, lon: 2.5 },
  });
});

test('reads O as west when that interpretation is nearer to the reference', () => {
  expect(parseLocation('40.4169 N 3.7035 O', { lat: 40, lon: -3 }).location.lon).toBe(-3.7035);
});

test('reads the German word Ost as east', () => {
  expect(parseLocation('49,4106° Nord, 8,7153° Ost').location.lon).toBe(8.7153);
});
