import { convertToLuminance, extractCenterSquare, limitImageSize } from './luminance';

test.each([
  ['opaque black', 'ARGB', [255, 0, 0, 0], 0],
  ['opaque green', 'BGRA', [0, 200, 0, 255], 100],
  ['transparent', 'RGBA', [0, 0, 0, 0], 255],
  ['black', 'RGBX', [0, 0, 0, 0], 0],
])('converts a %s %s pixel', (_description, channelOrder, bytes, expected) => {
  const { data } = convertToLuminance({
    width: 1,
    height: 1,
    channelOrder,
    data: Uint8Array.from(bytes),
  });
  expect(data[0]).toBe(expected);
});

test('the centre square excludes the row padding', () => {
  const data = Uint8Array.of(1, 2, 3, 4, 99, 5, 6, 7, 8, 99);
  expect(extractCenterSquare({ width: 4, height: 2, bytesPerRow: 5, data }, 8).data).toEqual(
    Uint8Array.of(2, 3, 6, 7),
  );
});

test('the centre square is subsampled to maximumSizePx', () => {
  const data = Uint8Array.from({ length: 16 }, (_, index) => index);
  expect(extractCenterSquare({ width: 4, height: 4, bytesPerRow: 4, data }, 2).data).toEqual(
    Uint8Array.of(0, 2, 8, 10),
  );
});

test('limitImageSize does not enlarge a small image', () => {
  expect(limitImageSize({ width: 300, height: 200 }, 1024)).toEqual({ width: 300, height: 200 });
});
