import { BitReader } from './BitReader';

test('reads a field that spans bytes', () => {
  expect(new BitReader(Uint8Array.of(0x12, 0x34, 0x56), 4).readUnsigned(16)).toBe(0x2345);
});

test('reads 53 bits exactly', () => {
  expect(new BitReader(new Uint8Array(7).fill(0xff), 1).readUnsigned(53)).toBe(
    Number.MAX_SAFE_INTEGER,
  );
});

test("reads a negative two's complement field wider than 32 bits", () => {
  expect(new BitReader(Uint8Array.of(0x80, 0, 0, 0, 0)).readSigned(38)).toBe(-(2 ** 37));
});

test('reads a sign and a magnitude', () => {
  expect(new BitReader(Uint8Array.of(0x85)).readSignMagnitude(8)).toBe(-5);
});

test('throws when a field extends past the end', () => {
  expect(() => new BitReader(Uint8Array.of(0), 4).readUnsigned(5)).toThrow(
    'bitCount must be at most 4, received 5',
  );
});
