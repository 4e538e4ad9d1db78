import { captureParseError, parseContent } from '../../../test/support/data/geoFiles';
import { CHUNK_BYTE_COUNT } from './decodeText';

const POINTS = Array.from({ length: 20_000 }, (_, index) => ({
  lat: 1 + index / 1024,
  lon: 2,
  alt: index + 1,
  unixTimeMs: 1000 * index,
}));
const POSITIONS = POINTS.map(({ lat, lon, alt }) => [lon, lat, alt]);
const TIMES = POINTS.map(({ unixTimeMs }) => new Date(unixTimeMs).toISOString());
/** Moves a chunk's end across every byte of a repeated text. */
const SHIFTS = Array.from({ length: 24 }, (_, index) => ' '.repeat(index));

function createKml(content) {
  return `<kml><Placemark>${content}</Placemark></kml>`;
}

function listDistinctResults(parseShifted) {
  return [...new Set(SHIFTS.map(parseShifted))];
}

test.each([
  ['plain text', (text) => text],
  ['a CDATA section', (text) => `<![CDATA[${text}]]>`],
])('reads KML coordinates of several chunks from %s', (_description, wrapText) => {
  const tuples = wrapText(POSITIONS.map((position) => position.join(' , ')).join('\r\n'));

  const file = parseContent(
    createKml(`<LineString><coordinates>${tuples}</coordinates></LineString>`),
  );

  expect(file.tracks[0].segments).toEqual([
    POINTS.map((point) => ({ ...point, unixTimeMs: null })),
  ]);
});

test('pairs the times and positions of a gx:Track of several chunks', () => {
  const times = TIMES.map((time) => `<when>${time}</when>`).join('');
  const positions = POSITIONS.map((position) => `<gx:coord>${position.join(' ')}</gx:coord>`);

  const file = parseContent(createKml(`<gx:Track>${times}${positions.join('')}</gx:Track>`));

  expect(file.tracks[0].segments).toEqual([POINTS]);
});

test.each([
  ['entities', 'a&amp;&#233;', 'a&é'],
  ['characters of several bytes', 'ع😀⛺', 'ع😀⛺'],
  ['line endings', 'a\r\nb', 'a\nb'],
])('splits none of the %s in a long XML text', (_description, source, expected) => {
  const notes = listDistinctResults(
    (shift) =>
      parseContent(
        `<gpx>${shift}<wpt lat="1" lon="2"><desc>${source.repeat(40_000)}</desc></wpt></gpx>`,
      ).waypoints[0].note,
  );

  expect(notes).toEqual([expected.repeat(40_000)]);
});

test('finds the end of a CDATA section at the end of a chunk', () => {
  const names = listDistinctResults((shift) => {
    const description = `<![CDATA[${shift.padEnd(2 * CHUNK_BYTE_COUNT - 45 + shift.length, 'x')}]]>`;
    const content = `<desc>${description}${' '.repeat(100)}</desc><name>A</name>`;
    return parseContent(`<gpx><wpt lat="1" lon="2">${content}</wpt></gpx>`).waypoints[0].name;
  });

  expect(names).toEqual(['A']);
});

test('counts XML lines across chunks', () => {
  const file = parseContent(`<gpx>${'<!-- a -->\r\n'.repeat(30_000)}<wpt/></gpx>`);

  expect(file.skippedEntries).toMatchObject([{ entryNumber: 30_001 }]);
});

test('reads a GPX file that is truncated inside a character', () => {
  const bytes = Buffer.from('<gpx><wpt lat="1" lon="2"/><wpt><name>ع').subarray(0, -1);

  expect(parseContent(bytes)).toMatchObject({ isTruncated: true, waypoints: [{ lat: 1 }] });
});

test('splits no character or line ending of a CSV file', () => {
  const rows = 'ع😀,1,2\r\n'.repeat(6000);

  const lastRows = listDistinctResults((shift) => {
    const { waypoints } = parseContent(`name${shift},lat,lon\r\n${rows}`);
    return waypoints.findLast(({ name }) => name === 'ع😀').entryNumber;
  });

  expect(lastRows).toEqual([6001]);
});

describe('GeoJSON of several chunks', () => {
  const LINE = {
    type: 'Feature',
    geometry: { coordinates: POSITIONS, type: 'LineString' },
    properties: { coordTimes: TIMES, name: 'A ["b"], {c}\\' },
  };
  const POINT = { type: 'Feature', geometry: { type: 'Point', coordinates: [2, 1] } };
  const FEATURES = [POINT, LINE, ...POINTS.slice(0, 2000).map(() => POINT), LINE];
  const ROUTE = { name: LINE.properties.name, note: '', points: POINTS };

  test.each([
    ['a collection', JSON.stringify({ features: FEATURES })],
    ['an indented collection', `\ufeff${JSON.stringify({ features: FEATURES }, null, 1)}\n`],
    ['one feature on each line', FEATURES.map((feature) => JSON.stringify(feature)).join('\r\n')],
  ])('is read from %s', (_description, text) => {
    const { routes, waypoints } = parseContent(text);

    expect([routes, waypoints.length]).toEqual([[ROUTE, ROUTE], 2001]);
  });

  test('is refused for a crs after its features', () => {
    const crs = { properties: { name: 'EPSG:3857' } };

    expect(captureParseError(JSON.stringify({ features: FEATURES, crs })).code).toBe(
      'unsupported_crs',
    );
  });

  test.each([
    ['a missing end', (text) => text.slice(0, -1)],
    ['a wrong bracket', (text) => `${text.slice(0, -1)}]`],
    ['a missing comma after a large value', (text) => text.replace(']],"type"', ']]"type"')],
    ['an invalid number', (text) => text.replace(',19000]', ',19 000]')],
  ])('is refused for %s', (_description, damageText) => {
    expect(captureParseError(damageText(JSON.stringify(LINE))).code).toBe('malformed');
  });
});
