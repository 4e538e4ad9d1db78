import fc from 'fast-check';
import { zipSync } from 'fflate';

import { captureParseError } from '../../../test/support/data/geoFiles';
import { GeoFileError, MAXIMUM_GEO_FILE_BYTE_COUNT, MAXIMUM_WAYPOINT_COUNT } from './GeoFileError';

const KML_TEXT =
  '<kml><Placemark><name>A</name><Point><coordinates>2,1</coordinates></Point></Placemark></kml>';
const VALID_FILES = [
  '<gpx><wpt lat="1" lon="2"><name>A</name></wpt><trk><trkseg><trkpt lat="1" lon="2"/></trkseg></trk></gpx>',
  KML_TEXT,
  zipSync({ 'doc.kml': Buffer.from(KML_TEXT) }, { mtime: '2027-01-15' }),
  '{"features":[{"properties":{"name":"A"},"geometry":{"type":"Point","coordinates":[2,1]}}]}',
  'name,lat,lon\n"A",1.5,2\n',
];

test.each([
  ['whitespace', '\ufeff \n', 'empty'],
  ['Latin-1 text', Buffer.from('name,lat,lon\nÉté,1,2', 'latin1'), 'not_utf8'],
  ['a web page', '<!DOCTYPE html><html><body>', 'unsupported_format'],
  ['other JSON', '{"name":"app"}', 'unsupported_format'],
  ['a workbook', zipSync({ 'xl/workbook.xml': Buffer.from('<a/>') }), 'unsupported_format'],
  ['too many bytes', Buffer.alloc(MAXIMUM_GEO_FILE_BYTE_COUNT + 1), 'too_large'],
  [
    'too many waypoints',
    `lat,lon\n${'1,2\n'.repeat(MAXIMUM_WAYPOINT_COUNT + 1)}`,
    'too_many_points',
  ],
  ['deep nesting', `<kml>${'<Folder>'.repeat(100_000)}`, 'too_deep'],
])('refuses %s', (_description, content, code) => {
  expect(captureParseError(content).code).toBe(code);
});

test('throws only GeoFileError for a damaged file', () => {
  const editsArbitrary = fc.array(fc.tuple(fc.nat(), fc.nat(127)), { minLength: 1, maxLength: 3 });
  fc.assert(
    fc.property(fc.constantFrom(...VALID_FILES), editsArbitrary, (content, edits) => {
      const bytes = Buffer.from(content);
      for (const [index, byte] of edits) {
        bytes[index % bytes.length] = byte;
      }
      const error = captureParseError(bytes);
      return error === undefined || error instanceof GeoFileError;
    }),
    { seed: 1, numRuns: 2000 },
  );
});
