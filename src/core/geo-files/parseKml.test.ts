import fc from 'fast-check';
import { zipSync } from 'fflate';

import {
  captureParseError,
  parseContent,
  pointArbitrary,
} from '../../../test/support/data/geoFiles';
import { MAXIMUM_GEO_FILE_BYTE_COUNT } from './GeoFileError';

const POINT = '<Point><coordinates>2,1</coordinates></Point>';

function createKml(placemarkContent) {
  return `<kml><Document><Placemark>${placemarkContent}</Placemark></Document></kml>`;
}

/** A KMZ whose central directory declares `declaredByteCount` for 100 kB of KML. */
function createKmz(declaredByteCount, level = 6) {
  const archive = Buffer.from(
    zipSync({ 'doc.kml': Buffer.from(createKml(POINT).padEnd(100_000)) }, { level }),
  );
  archive.writeUInt32LE(declaredByteCount, archive.indexOf('PK\x01\x02') + 24);
  return archive;
}

test('reads any line longitude first, with any whitespace between its tuples', () => {
  const separatorArbitrary = fc.constantFrom(' ', '\n\t', '\r\n');
  fc.assert(
    fc.property(
      fc.array(pointArbitrary, { minLength: 1 }),
      separatorArbitrary,
      (points, separator) => {
        const tuples = points.map(({ lat, lon }) => `${lon}, ${lat}`).join(separator);

        const file = parseContent(
          createKml(`<LineString><coordinates>${tuples}</coordinates></LineString>`),
        );

        expect(file.tracks[0].segments).toMatchObject([
          points.map(({ lat, lon }) => ({ lat, lon })),
        ]);
      },
    ),
    { seed: 1 },
  );
});

test.each([
  ['', 74.5, 74.5],
  ['', 0, null],
  ['absolute', 0, 0],
  ['relativeToGround', 30, null],
])('in altitude mode %j, reads altitude %d as %p', (mode, altitudeM, expected) => {
  const point = `<Point><altitudeMode>${mode}</altitudeMode><coordinates>2,1,${altitudeM}</coordinates></Point>`;

  expect(parseContent(createKml(point)).waypoints[0].alt).toBe(expected);
});

test('pairs the times and positions of a gx:Track', () => {
  const track =
    '<gx:Track><when>2027-01-15T21:41:00+01:00</when><gx:coord>2 1 35</gx:coord></gx:Track>';

  expect(parseContent(createKml(track)).tracks[0].segments).toEqual([
    [{ lat: 1, lon: 2, alt: 35, unixTimeMs: Date.UTC(2027, 0, 15, 20, 41) }],
  ]);
});

test('takes the group from the innermost Folder', () => {
  const text = `<kml><Folder><name>Trip</name><Folder><name>Day 1</name><Placemark>${POINT}</Placemark></Folder></Folder></kml>`;

  expect(parseContent(text).waypoints[0].group).toBe('Day 1');
});

test.each([
  ['<p>Caf&eacute;<br>open</p><script>x()</script>', 'Café\nopen'],
  ['<a href="https://example.org/a">Menu</a>', 'Menu (https://example.org/a)'],
  ['depth <3 m\nmail <a@example.org>', 'depth <3 m\nmail <a@example.org>'],
])('converts the description %j to plain text', (description, expected) => {
  const text = createKml(`<description><![CDATA[${description}]]></description>${POINT}`);

  expect(parseContent(text).waypoints[0].note).toBe(expected);
});

test.each([
  ['<address>Rue Cler</address>', 'missing_coordinates'],
  ['<Point><coordinates>2,29,48,85</coordinates></Point>', 'invalid_coordinates'],
])('skips the placemark %s', (content, reason) => {
  expect(parseContent(createKml(content)).skippedEntries).toMatchObject([{ reason }]);
});

test('reads the point of a photo overlay', () => {
  const file = parseContent(`<kml><PhotoOverlay>${POINT}</PhotoOverlay></kml>`);

  expect(file.waypoints).toMatchObject([{ lat: 1, lon: 2 }]);
});

test.each([
  ['https://example.com/map.kml', ['network_link']],
  ['layers/huts.kml', []],
])('gives a network link to %s the skip reasons %j', (href, expectedReasons) => {
  const file = parseContent(
    `<kml><NetworkLink><Link><href>${href}</href></Link></NetworkLink></kml>`,
  );

  expect(file.skippedEntries.map(({ reason }) => reason)).toEqual(expectedReasons);
});

test('reads every KML file of a KMZ and no other entry', () => {
  const kmlBytes = Buffer.from(createKml(POINT));
  const binaryBytes = Buffer.of(0xff);
  const archive = zipSync({
    'doc.kml': kmlBytes,
    'layers/B.KML': kmlBytes,
    'a.jpg': binaryBytes,
    '__MACOSX/._doc.kml': binaryBytes,
  });

  expect(parseContent(archive).waypoints).toHaveLength(2);
});

test('refuses a KMZ that declares more than the size limit', () => {
  expect(captureParseError(createKmz(MAXIMUM_GEO_FILE_BYTE_COUNT + 1, 0)).code).toBe('too_large');
});

test('refuses a KMZ that unzips to more than it declares', () => {
  expect(captureParseError(createKmz(100)).code).toBe('malformed');
});

test('refuses a truncated KMZ', () => {
  expect(captureParseError(createKmz(100_000).subarray(0, 100)).code).toBe('malformed');
});

test('converts a description whose link tag has 20,000 addresses and no end tag', () => {
  const description = `<a ${'href="http://a" '.repeat(20_000)}>Menu`;
  const text = createKml(`<description><![CDATA[${description}]]></description>${POINT}`);

  expect(parseContent(text).waypoints[0].note).toBe('Menu');
});
