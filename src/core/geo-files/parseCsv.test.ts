import fc from 'fast-check';

import {
  captureParseError,
  parseContent,
  waypointsArbitrary,
} from '../../../test/support/geoFiles';
import { formatWaypointCsv } from './formatWaypointCsv';

test('reads back any waypoints that formatWaypointCsv wrote', () => {
  fc.assert(
    fc.property(waypointsArbitrary, (waypoints) => {
      const expected = waypoints.map(({ unixTimeMs, ...fields }) => fields);

      expect(parseContent(formatWaypointCsv(waypoints)).waypoints).toMatchObject(expected);
    }),
    { seed: 1 },
  );
});

test('reads back an altitude with three decimals beside whole degrees', () => {
  const waypoint = {
    name: 'A',
    note: '',
    group: '',
    lat: 40,
    lon: -3,
    alt: 1.234,
    unixTimeMs: null,
  };

  expect(parseContent(formatWaypointCsv([waypoint])).waypoints).toMatchObject([waypoint]);
});

test.each([
  ['semicolons and decimal commas', 'Nom;Latitude;Longitude\r\nHut;-13,5;-72,25\r\n'],
  ['tabs and upper case', 'LNG\tLAT\tTITLE\n-72.25\t-13.5\tHut'],
  ['a title and empty rows', 'sep=;\nCoordinates;;\n;;\nname;lat;lon\n;;\nHut;-13.5;-72.25\n;;'],
  ['qualified headers', 'ID,Site name,GPSLatitude (deg),decimalLongitude\n7,Hut,-13.5,-72.25'],
  ['GIS headers', 'X,Y,name\n-72.25,-13.5,Hut'],
  ['Arabic headers and digits', 'الاسم,خط العرض,خط الطول\nHut,-١٣٫٥,-٧٢٫٢٥'],
  ['degrees and minutes', 'name,lat,lon\nHut,13°30′S,72°15′O'],
  ['hemisphere columns', 'name,lat,N/S,lon,E/W\nHut,13.5,S,72.25,W'],
  ['hemispheres in the header', 'name,Latitude (°S),Longitude (°W)\nHut,13.5,72.25'],
  ['formatted negatives', 'name,lat,lon\nHut,(13.5),72.25-'],
  ['one column of coordinates', 'Coordinates\nName,Coordinates\nHut,"-13.5, -72.25"'],
  ['well-known text', 'WKT,name\nPOINT (-72.25 -13.5),Hut'],
  ['a repeated header', 'name,lat,lon\nname,lat,lon\nHut,-13.5,-72.25'],
])('reads a file with %s', (_description, text) => {
  expect(parseContent(text)).toMatchObject({
    waypoints: [{ name: 'Hut', lat: -13.5, lon: -72.25 }],
    skippedEntries: [],
  });
});

test.each([
  ['alt', '45.5;6.5;4,808', 4808],
  ['alt', '45,5;6,5;4,808', 4.808],
  ['alt', '45,5;6,5;4.808', 4808],
  ['alt', '45,5;6,5;4\u202f808,7 m', 4808.7],
  ['alt', '45.5;6.5;4,808.7', 4808.7],
  ['alt', '45.5;6.5;1000 ft', 304.8],
  ['alt', '45.5;6.5;N/A', null],
  ['Elevation (ft)', '45.5;6.5;1000', 304.8],
])('reads the %s of row %s as %p m', (header, row, expected) => {
  expect(parseContent(`lat;lon;${header}\n${row}`).waypoints[0].alt).toBe(expected);
});

test.each([
  ['Hut,,6,', 'missing_coordinates'],
  ['Hut,#REF!,6,', 'invalid_coordinates'],
  ['Hut,48.858.400,2.294.500,', 'invalid_coordinates'],
  ['Hut,120,45,', 'latitude_out_of_range'],
  ['Hut,45,6,high', 'invalid_altitude'],
  ['Hut,45,8,6,9', 'extra_cells'],
])('skips the row %s as %s', (row, reason) => {
  const file = parseContent(`Title\nname,lat,lon,alt\n${row}`);

  expect(file.skippedEntries).toEqual([{ entryNumber: 3, name: 'Hut', reason }]);
});

test('skips an altitude whose decimal mark is ambiguous', () => {
  expect(parseContent('lat;lon;alt\n45;6;4,808').skippedEntries).toMatchObject([
    { reason: 'invalid_altitude' },
  ]);
});

test('ignores a final row of totals', () => {
  expect(parseContent('name,lat,lon\nA,10.5,1\nB,20.25,2\nTotal,30.75,3\n').waypoints).toHaveLength(
    2,
  );
});

test('keeps a place that is named Total', () => {
  expect(parseContent('name,lat,lon\nA,10.5,1\nB,20.25,2\nTotal,20.5,3\n').waypoints).toHaveLength(
    3,
  );
});

test.each([
  ['2.29,48.85,Tower', 'missing_columns'],
  ['lat,lon,lat,lon\n1,2,3,4', 'duplicate_columns'],
  ['lat_deg,lat_min,lon_deg,lon_min\n1,2,3,4', 'duplicate_columns'],
  ['name,lat,lon\n"Hut,1,2\nCamp,3,4', 'unclosed_quote'],
])('refuses %j as %s', (text, code) => {
  expect(captureParseError(text).code).toBe(code);
});
