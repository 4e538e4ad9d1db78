import fc from 'fast-check';

import { encodeList } from './encodeList';

function createEntries(entryCount, name) {
  return Array.from({ length: entryCount }, (_, index) => ({
    id: `target:${String(index).padStart(64, '0')}`,
    name,
    colour: 'violet',
    icon: 'holySite',
  }));
}

describe.each([
  ['three-byte characters', '東'.repeat(60)],
  ['characters that JSON escapes', '\u0001'.repeat(60)],
])('1,000 targets with the longest IDs and names of %s', (_description, name) => {
  test.each([
    ['Wear OS', 'utf8', 100_000],
    ['watchOS', 'utf16le', 65_536],
  ])('fit the message size of %s', (_platform, encoding, maximumByteCount) => {
    const { pageTexts } = encodeList(createEntries(1000, name), 'en');

    const byteCounts = pageTexts.map((text) => Buffer.byteLength(text, encoding));

    expect(Math.max(...byteCounts)).toBeLessThan(maximumByteCount);
  });
});

test('the pages contain every entry in order', () => {
  fc.assert(
    fc.property(fc.nat(160), fc.string({ unit: 'binary' }), (entryCount, name) => {
      const entries = createEntries(entryCount, name);

      const { pageTexts } = encodeList(entries, 'en');

      expect(pageTexts.flatMap((text) => JSON.parse(text).entries)).toEqual(entries);
    }),
    { seed: 10, numRuns: 40 },
  );
});

test('an empty list has one page', () => {
  expect(encodeList([], 'en').pageTexts).toHaveLength(1);
});
