import { createPhoto, MONTMARTRE_TAGS } from '../../../test/support/createPhoto';
import { readPhotoMetadata } from './readPhotoMetadata';

function readLocation(tagChanges) {
  return readPhotoMetadata(createPhoto({ ...MONTMARTRE_TAGS, ...tagChanges }).bytes).location;
}

function createAngle(degrees, denominator = 1) {
  return [degrees, 0, 0].map((numerator) => [numerator, denominator]);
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
