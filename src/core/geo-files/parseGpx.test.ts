import fc from 'fast-check';

import {
  captureParseError,
  parseContent,
  pointArbitrary,
  waypointsArbitrary,
} from '../../../test/support/data/geoFiles';
import { formatGpx } from './formatGpx';

function parseWaypoint(content, attributes = 'lat="1" lon="2"') {
  return parseContent(`<gpx><wpt ${attributes}>${content}</wpt></gpx>`).waypoints[0];
}

test('reads back any waypoints that formatGpx wrote', () => {
  fc.assert(
    fc.property(waypointsArbitrary, (waypoints) => {
      expect(parseContent(formatGpx({ name: 'A&B', waypoints })).waypoints).toMatchObject(
        waypoints,
      );
    }),
    { seed: 1 },
  );
});

test('reads back the segments, elevations and times of any track', () => {
  fc.assert(
    fc.property(fc.array(fc.array(pointArbitrary, { minLength: 1 })), (segments) => {
      const tracks = [{ name: 'Walk', note: '', segments }];

      expect(parseContent(formatGpx({ name: '', tracks })).tracks).toEqual(tracks);
    }),
    { seed: 1 },
  );
});

test('writes longitude 180 as -180, which the schema requires', () => {
  const point = { lat: 0, lon: 180, alt: null, unixTimeMs: null, name: '', note: '', group: '' };

  expect(formatGpx({ name: '', waypoints: [point] })).toContain('lon="-180.000000000"');
});

test.each([
  ['A &amp; B &#233;&#x1F600;', 'A & B é😀'],
  ['\n  <![CDATA[<A> &amp;]]>\n', '<A> &amp;'],
  ['Fish & Chips', 'Fish & Chips'],
  ['Ca<!-- <x> -->mp', 'Camp'],
])('decodes the name %j', (xml, expected) => {
  expect(parseWaypoint(`<name>${xml}</name>`).name).toBe(expected);
});

test('reads attributes in any order, with single quotes and decimal commas', () => {
  expect(parseWaypoint('', "lon = '2,5'\n lat='-1,25'")).toMatchObject({ lat: -1.25, lon: 2.5 });
});

test('ignores a name inside an extension', () => {
  expect(parseWaypoint('<extensions><x:name>Other</x:name></extensions>').name).toBe('');
});

test('joins a description and a different comment', () => {
  expect(parseWaypoint('<cmt>Dry in August</cmt><desc>Spring</desc>').note).toBe(
    'Spring\nDry in August',
  );
});

test('returns route points as a route, not as waypoints', () => {
  const file = parseContent('<gpx><rte><name>Loop</name><rtept lat="1" lon="2"/></rte></gpx>');

  expect(file).toMatchObject({
    waypoints: [],
    routes: [{ name: 'Loop', points: [{ lat: 1, lon: 2 }] }],
  });
});

test.each([
  ['lat="91" lon="2"', 'latitude_out_of_range'],
  ['lat="1" lon="-181"', 'longitude_out_of_range'],
  ['lat="" lon="2"', 'missing_coordinates'],
  ['lat="0x10" lon="2"', 'invalid_coordinates'],
])('skips a waypoint with %s and reports its line', (attributes, reason) => {
  const file = parseContent(`<gpx>\r\n\r\n<wpt ${attributes}><name>Typo</name></wpt></gpx>`);

  expect(file.skippedEntries).toEqual([{ entryNumber: 3, name: 'Typo', reason }]);
});

describe('a truncated file', () => {
  const FIRST_PART = '<gpx><trk><trkseg><trkpt lat="1" lon="2"><ele>3</ele></trkpt>';
  const SECOND_PART = '<!-- > --><trkpt lat="4" lon="5"><name><![CDATA[A>]]></name></trkpt';

  function listPrefixes(text) {
    return Array.from(text, (_, index) => text.slice(0, index + 1));
  }

  test('is refused when it has no complete point', () => {
    const codes = listPrefixes(FIRST_PART.slice(0, -1)).map(
      (text) => captureParseError(text)?.code,
    );

    expect(new Set(codes)).toEqual(new Set(['malformed']));
  });

  test('gives its complete points', () => {
    for (const suffix of listPrefixes(SECOND_PART)) {
      expect(parseContent(FIRST_PART + suffix)).toMatchObject({
        isTruncated: true,
        tracks: [{ segments: [[{ lat: 1, lon: 2, alt: 3 }]] }],
      });
    }
  });
});

test('puts each Garmin route point before its shape points', () => {
  const shape =
    '<extensions><x:RoutePointExtension><x:rpt lat="2" lon="9"/><x:rpt lat="3" lon="9"/></x:RoutePointExtension></extensions>';

  const file = parseContent(
    `<gpx><rte><rtept lat="1" lon="9">${shape}</rtept><rtept lat="4" lon="9"/></rte></gpx>`,
  );

  expect(file.routes[0].points.map(({ lat }) => lat)).toEqual([1, 2, 3, 4]);
});

test('takes the group of a waypoint without a type from the name of the list', () => {
  const file = parseContent(
    '<gpx><metadata><name>Huts</name></metadata><wpt lat="1" lon="2"/></gpx>',
  );

  expect(file.waypoints[0].group).toBe('Huts');
});

test('reports the line of a mismatched end tag', () => {
  expect(captureParseError('<gpx>\n<wpt>\n</trk></gpx>')).toMatchObject({
    code: 'malformed',
    lineNumber: 3,
  });
});

test('refuses entity declarations', () => {
  expect(captureParseError('<!DOCTYPE gpx [<!ENTITY a "b">]><gpx>&a;</gpx>').code).toBe(
    'malformed',
  );
});
