import { createPhoto, MONTMARTRE_TAGS } from '../../../test/support/data/createPhoto';
import { erasePhotoMetadata, readPhotoMetadata } from './photoMetadata';

function readLocation(tagChanges) {
  return readPhotoMetadata(createPhoto({ ...MONTMARTRE_TAGS, ...tagChanges }).bytes).location;
}

function createAngle(degrees, denominator = 1) {
  return [degrees, 0, 0].map((numerator) => [numerator, denominator]);
}

/** Reads a latitude of -48° 30′ whose field type is SRATIONAL (10) instead of RATIONAL (5). */
function readSignedLocation(latitudeRef) {
  const latitude = [2 ** 32 - 48, 30, 0].map((numerator) => [numerator, 1]);
  const bytes = Buffer.from(createPhoto({ ...MONTMARTRE_TAGS, latitude, latitudeRef }).bytes);
  const entryOffset = bytes.indexOf('0002000500000003', 0, 'hex');
  bytes.writeUInt16BE(10, entryOffset + 2);
  return readPhotoMetadata(new Uint8Array(bytes)).location;
}

test('reads degrees, minutes, seconds and the altitude', () => {
  expect(readLocation({})).toEqual({
    lat: expect.closeTo(48.8867, 9),
    lon: expect.closeTo(2.3431, 9),
    alt: 130,
  });
});

test('negates south, west and below sea level', () => {
  const location = readLocation({ latitudeRef: 'S', longitudeRef: 'W', altitudeRef: 1 });

  expect(Object.values(location).map(Math.sign)).toEqual([-1, -1, -1]);
});

test('does not negate a negative latitude again for the reference S', () => {
  expect(readSignedLocation('S').lat).toBe(-48.5);
});

test('finds no location for a negative latitude with the reference N', () => {
  expect(readSignedLocation('N')).toBeNull();
});

test('negates the altitude for the Exif 3.0 reference 3', () => {
  expect(readLocation({ altitudeRef: 3 }).alt).toBe(-130);
});

test('counts seconds of 0/0 as 0', () => {
  expect(
    readLocation({
      latitude: [
        [48, 1],
        [30, 1],
        [0, 0],
      ],
    }).lat,
  ).toBe(48.5);
});

test.each([
  ['redacted tags', { latitude: createAngle(0, 0), longitude: createAngle(0, 0) }],
  ['position 0, 0', { latitude: createAngle(0), longitude: createAngle(0) }],
  ['no hemisphere', { longitudeRef: '' }],
  ['7,000 seconds', { latitude: [48, 0, 7000].map((numerator) => [numerator, 1]) }],
  ['a latitude of 91', { latitude: createAngle(91) }],
])('finds no location in a photo with %s', (_description, tagChanges) => {
  expect(readLocation(tagChanges)).toBeNull();
});

test('reports the file type of a photo without EXIF data', () => {
  expect(readPhotoMetadata(createPhoto().bytes)).toEqual({ fileType: 'png', location: null });
});

test.each(['', 'name,lat,lon'])('returns null for the content %j', (text) => {
  expect(readPhotoMetadata(new TextEncoder().encode(text))).toBeNull();
});

test('removes the position', () => {
  const erasedBytes = erasePhotoMetadata(createPhoto(MONTMARTRE_TAGS).bytes);

  expect(readPhotoMetadata(erasedBytes).location).toBeNull();
});

test('keeps every byte of a photo without metadata', () => {
  const { bytes } = createPhoto();

  expect(erasePhotoMetadata(bytes)).toEqual(new Uint8Array(bytes));
});

test.each([
  [{ status: 'V' }, 'void_fix'],
  [{ datum: 'TOKYO' }, 'unsupported_crs'],
  [{ datum: 'GCJ-02' }, 'unsupported_crs'],
])('rejects the position of a photo with %j', (tagChanges, locationProblem) => {
  const { bytes } = createPhoto({ ...MONTMARTRE_TAGS, ...tagChanges });

  expect(readPhotoMetadata(bytes)).toMatchObject({ location: null, locationProblem });
});

test.each(['WGS-84', 'WGS 84   ', ''])('accepts an active fix with the datum %j', (datum) => {
  expect(readLocation({ status: 'A', datum })).not.toBeNull();
});
