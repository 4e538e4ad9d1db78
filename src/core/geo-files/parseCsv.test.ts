import fc from 'fast-check';

import {
  captureParseError,
  parseContent,
  waypointsArbitrary,
} from '../../../test/support/data/geoFiles';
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
  ['French hemispheres in the header', 'Nom;Latitude sud;Longitude ouest\nHut;13,5;72,25'],
  ['hemisphere columns without headers', 'name,lat,,lon,\nHut,13.5,S,72.25,W'],
  ['hemisphere columns of one name', 'name,lat,hemisphere,lon,hemisphere\nHut,13.5,S,72.25,W'],
  ['merged headers', 'name,lat,,,,lon,,,\nHut,13,30,0,S,72,15,0,W'],
  ['minute and second columns', 'name,lat,min,sec,lon,min,sec\nHut,-13,30,0,-72,15,0'],
  ['an open data portal column', 'Nom;Geo Point\nHut;-13.5, -72.25'],
  ['a length beside X and Y', 'Nombre;Longitud;X;Y\nHut;120;-72,25;-13,5'],
  ['QGIS geometry attributes', 'name,xcoord,ycoord\nHut,-72.25,-13.5'],
  ['headers in brackets', '[name],[lat],[lon]\nHut,-13.5,-72.25'],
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

test('skips unquoted decimal commas that shift only empty cells beyond the header', () => {
  const file = parseContent('name,lat,lon,note,group\nHut,45,8,6,9,,');

  expect(file.skippedEntries).toMatchObject([{ reason: 'extra_cells' }]);
});

test.each(['[6.865, 45.832]', 'c(6.865, 45.832)', '6.865,45.832,0'])(
  'skips the tuple %s, whose axis order is unknown',
  (tuple) => {
    const file = parseContent(`name,geometry\nHut,"${tuple}"`);

    expect(file.skippedEntries).toMatchObject([{ reason: 'ambiguous_coordinates' }]);
  },
);

test('reads each of two concatenated tables in its own column order', () => {
  const file = parseContent('name,lat,lon\nHut,45,6\n\nlon,lat,name\n7,46,Camp');

  expect(file.waypoints).toMatchObject([
    { name: 'Hut', lat: 45, lon: 6 },
    { name: 'Camp', lat: 46, lon: 7 },
  ]);
});

test('does not take the values X and Y of a skipped row for a header', () => {
  const file = parseContent('name,lat,lon,water,open\nHut,,,X,Y\nCamp,46,7,1,0');

  expect(file.waypoints).toMatchObject([{ name: 'Camp', lat: 46, lon: 7 }]);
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
