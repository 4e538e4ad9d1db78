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
  ['KoboToolbox columns', 'name,_well_latitude,_well_longitude\nHut,-13.5,-72.25'],
  [
    'hemisphere columns named after their axis',
    'name,Latitude,Latitude N/S,Longitude,Longitude E/W\nHut,13.5,S,72.25,W',
  ],
  ['a million empty rows', `name,lat,lon\r\nHut,-13.5,-72.25\r\n${',,\r\n'.repeat(1_048_574)}`],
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

test('ignores a row of totals under a single row', () => {
  expect(parseContent('name,lat,lon\nA,10.5,1\nTotal,10.5,1\n').waypoints).toHaveLength(1);
});

test('keeps a place named Total that is near the only other place', () => {
  expect(parseContent('name,lat,lon\nA,10.5,1\nTotal,10.503,1\n').waypoints).toHaveLength(2);
});

test('keeps a place that is named Total', () => {
  expect(parseContent('name,lat,lon\nA,10.5,1\nB,20.25,2\nTotal,20.5,3\n').waypoints).toHaveLength(
    3,
  );
});

test.each([
  ['2.29,48.85,Tower', 'missing_columns'],
  ['start_lat,start_lon,end_lat,end_lon\n1,2,3,4', 'duplicate_columns'],
  ['name,easting,northing\nHut,412345,4512345', 'missing_zone'],
  ['name,x,y\nHut,412345,4512345', 'missing_zone'],
  ['zone,easting,northing,datum\n30T,412345,4512345,ED50', 'unsupported_crs'],
  ['name,lat,lon,datum\nGate,35.6586,139.7454,Tokyo', 'unsupported_crs'],
  ['name,lat,lon,geodeticDatum\nWell,37.5,-122.1,NAD 27', 'unsupported_crs'],
  ['name,utm,map datum\nWell,30T 412345 4512345,European 1950', 'unsupported_crs'],
  ['lat,lon,lat,lon\n1,2,3,4', 'duplicate_columns'],
  ['lat_deg,lat_min,lon_deg,lon_min\n1,2,3,4', 'duplicate_columns'],
  ['name,lat,lon\n"Hut,1,2\nCamp,3,4', 'unclosed_quote'],
])('refuses %j as %s', (text, code) => {
  expect(captureParseError(text).code).toBe(code);
});

test.each(['WGS 84', 'Mai 2026'])('reads degrees beside the "Datum" %j', (datum) => {
  expect(parseContent(`Name;Breite;Länge;Datum\nAlm;47,3;11,4;${datum}`).waypoints).toHaveLength(1);
});

// The expected position is from GeoConvert.
test.each([
  'Zone,Easting,Northing\n30T,412345,4512345',
  'Huso;Hemisferio;X;Y\n30,0;N;412345,0;4512345,0',
  'UTM Zone,Easting (m),Northing (m)\n30 N,"412,345.00","4,512,345.00"',
])('reads the UTM columns of %j', (text) => {
  expect(parseContent(text).waypoints).toMatchObject([
    { lat: expect.closeTo(40.75739683, 6), lon: expect.closeTo(-4.03844531, 6), note: '' },
  ]);
});

test('does not guess the hemisphere of a UTM zone', () => {
  expect(parseContent('zone,easting,northing\n30,412345,4512345').skippedEntries).toMatchObject([
    { reason: 'missing_hemisphere' },
  ]);
});

test('reads O as east under a German header', () => {
  expect(parseContent('Breite;Länge\n49,41 N;8,71 O').waypoints[0].lon).toBe(8.71);
});

describe('columns without a field', () => {
  const TEXT = 'Name,Depth,Lat,Lon,Notes,Comment\nWell,12 m,1,2,Dry,Locked';

  test('go into the note with their headers', () => {
    expect(parseContent(TEXT).waypoints[0].note).toBe('Dry\nLocked\nDepth: 12 m');
  });

  test('are reported as part of the note', () => {
    const uses = parseContent(TEXT).columns.map(({ use }) => use);

    expect(uses).toEqual(['name', 'note', 'latitude', 'longitude', 'note', 'note']);
  });
});

test('keeps named rows with increasing times as waypoints', () => {
  expect(parseContent('name,time,lat,lon\nA,08:00,1,2\nB,08:01,1,3').waypoints).toHaveLength(2);
});

test('joins the date and time columns of a track', () => {
  const file = parseContent('date,time,lat,lon\n2026/05/09,08:00:00,1,2\n2026/05/09,08:00:05,1,3');

  expect(file.tracks[0].segments[0][1].unixTimeMs).toBe(Date.UTC(2026, 4, 9, 8, 0, 5));
});

test('reads quoted line breaks and counts rows across chunk boundaries', () => {
  const rows = Array.from({ length: 20_000 }, (_, index) => `${index + 2},1,2,"a\r\n""b"""\r\n`);

  const { waypoints } = parseContent(`name,lat,lon,note\r\n${rows.join('')}`);

  const intactWaypoints = waypoints.filter(
    ({ name, note, entryNumber }) => name === String(entryNumber) && note === 'a\n"b"',
  );
  expect(intactWaypoints).toHaveLength(rows.length);
});

test('reads a short log with a row of totals as a track', () => {
  expect(parseContent('time,lat,lon\n08:00,1,2\n08:01,1,3\nTotal,2,5').tracks).toHaveLength(1);
});

test('skips a row whose link has only a viewport', () => {
  const file = parseContent(
    'name,location\nHut,"45.8326, 6.8652"\nValley,https://osm.org/#map=9/46.01/7.72',
  );

  expect(file.skippedEntries).toMatchObject([{ name: 'Valley', reason: 'viewport_only' }]);
});
