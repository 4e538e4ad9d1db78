import fc from 'fast-check';
import { zipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createMutationArbitrary } from '../../../test/support/data/createMutationArbitrary';
import { captureParseError } from '../../../test/support/data/geoFiles';
import { isMatch } from '../../../tools/evaluate/evaluateFileCases';
import { readResult } from '../../../tools/evaluate/suites/waypoint-files';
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

function readFixture(fileName) {
  return readFileSync(
    path.join(__dirname, '../../../test/fixtures/reported-inputs/waypoint-files', fileName),
  );
}

const REPORTED_CASES = JSON.parse(readFixture('expected.json').toString());

test.each(REPORTED_CASES)('gives the expected result for $file', ({ file, expected }) => {
  expect([readResult(readFixture(file))].filter((result) => !isMatch(result, expected))).toEqual(
    [],
  );
});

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
  ['too many empty tracks', `<gpx>${'<trk/>'.repeat(200_001)}</gpx>`, 'too_complex'],
  ['too many children', `<gpx><wpt>${'<a/>'.repeat(250_001)}</wpt></gpx>`, 'too_complex'],
  ['too many skipped entries', `<gpx>${'<wpt/>'.repeat(200_001)}</gpx>`, 'too_complex'],
  ['too many JSON members', `{${'"a":{},'.repeat(400_000)}"a":{}}`, 'too_complex'],
  ['deeply nested JSON', '['.repeat(100_000), 'too_deep'],
  ['a FIT file with a wrong checksum', readFixture('fit.fit').fill(7, 300, 301), 'malformed'],
  [
    'too many FIT messages',
    Buffer.concat([readFixture('fit.fit').subarray(0, 14), Buffer.alloc(500_000)]),
    'too_complex',
  ],
  ['deep nesting', `<kml>${'<Folder>'.repeat(100_000)}`, 'too_deep'],
])('refuses %s', (_description, content, code) => {
  expect(captureParseError(content).code).toBe(code);
});

test('throws only GeoFileError for a damaged file', () => {
  const samples = [...VALID_FILES, ...REPORTED_CASES.map(({ file }) => readFixture(file))];
  fc.assert(
    fc.property(createMutationArbitrary(samples), (bytes) => {
      const error = captureParseError(bytes);
      return error === undefined || error instanceof GeoFileError;
    }),
    { seed: 1, numRuns: 2000 },
  );
});
