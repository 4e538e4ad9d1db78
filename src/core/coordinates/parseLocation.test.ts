import fc from 'fast-check';
import path from 'node:path';

import { createMutationArbitrary } from '../../../test/support/data/createMutationArbitrary';
import { positionArbitrary } from '../../../test/support/data/positionArbitrary';
import { isExpectedResult, readLocationCases } from '../../../tools/evaluate/locationCases';
import { computeSphericalDistanceM } from '../geodesy/distance';
import { COORDINATE_FORMATS, formatCoordinates, formatGeoUri } from './formatCoordinates';
import { MAXIMUM_LOCATION_TEXT_LENGTH, parseLocation } from './parseLocation';

const CASES = ['locations.jsonl', 'reported-inputs/locations.jsonl'].flatMap((fileName) =>
  readLocationCases(path.join(__dirname, '../../../test/fixtures', fileName)),
);
const PROPERTY_OPTIONS = { seed: 1, numRuns: 150 };
const ROUND_TRIP_TOLERANCE_M = 2.5;

function expectPosition(text, expected) {
  const result = parseLocation(text);
  expect(result).toHaveProperty('location');
  expect(computeSphericalDistanceM(result.location, expected)).toBeLessThan(ROUND_TRIP_TOLERANCE_M);
}

test.each(CASES)('gives the expected result for $id', (locationCase) => {
  const result = parseLocation(locationCase.input, locationCase.reference);
  expect([result].filter((actual) => !isExpectedResult(actual, locationCase))).toEqual([]);
});

describe.each(COORDINATE_FORMATS)('%s format', (format) => {
  test.each([
    ['alone', (text) => text],
    ['inside a message', (text) => `Level 3, row 12: ${text}. Back at 18:30`],
    ['in quotation marks', (text) => `“${text}”`],
    ['with Arabic digits', (text) => text.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit])],
    ['with a bidirectional mark after each character', (text) => text.replace(/./g, '$&\u200f')],
    ['beside its geo URI', (text, position) => `Camp 2\n${text}\n${formatGeoUri(position)}`],
  ])('round-trips %s', (_, transform) => {
    fc.assert(
      fc.property(positionArbitrary, (position) => {
        expectPosition(transform(formatCoordinates(position, format), position), position);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

test('round-trips the altitude and any name of a geo URI', () => {
  const names = fc
    .oneof(fc.string(), fc.string({ unit: 'grapheme' }))
    .map((name) => name.trim())
    .filter((name) => name !== '');
  fc.assert(
    fc.property(
      positionArbitrary,
      fc.integer({ min: -430, max: 8848 }),
      names,
      (position, alt, name) => {
        const result = parseLocation(formatGeoUri({ ...position, alt }, name));
        expect(result).toMatchObject({ location: { alt, name } });
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('returns an error or positions in range for spliced and mutated inputs', () => {
  const fragments = fc
    .tuple(fc.constantFrom(...CASES), fc.nat(12), fc.nat(90))
    .map(([{ input }, start, length]) => input.slice(start, start + length));
  const mutatedInputs = createMutationArbitrary(CASES.map(({ input }) => input)).map(String);
  const texts = fc.array(
    fc.oneof(fragments, mutatedInputs, fc.string({ unit: 'binary', maxLength: 3 })),
    {
      maxLength: 4,
    },
  );
  fc.assert(
    fc.property(texts, positionArbitrary, (parts, reference) => {
      const result = parseLocation(parts.join(''), reference);
      for (const { lat, lon } of result.error ? (result.candidates ?? []) : [result.location]) {
        expect(Math.abs(lat)).toBeLessThanOrEqual(90);
        expect(Math.abs(lon)).toBeLessThanOrEqual(180);
      }
    }),
    { ...PROPERTY_OPTIONS, numRuns: 3000 },
  );
});

test('reads a text of the maximum length', () => {
  const text = '48.8584, 2.2945 '.padEnd(MAXIMUM_LOCATION_TEXT_LENGTH, 'word ');
  expect(parseLocation(text)).toEqual({ location: { lat: 48.8584, lon: 2.2945 } });
});

test('refuses a text above the maximum length', () => {
  const text = '48.8584, 2.2945 '.padEnd(MAXIMUM_LOCATION_TEXT_LENGTH + 1, 'word ');
  expect(parseLocation(text)).toEqual({ error: 'no_location' });
});

test.each(['geo:48.8584,2.2945\n', '48.8584, 2.2945\n'])('refuses a list of 101 × %j', (line) => {
  expect(parseLocation(line.repeat(100))).toHaveProperty('location');
  expect(parseLocation(line.repeat(101))).toEqual({ error: 'no_location' });
});

test.each([
  ['91, 10', 'lat'],
  ['45, 181', 'lon'],
  ['10 E 91 N', 'lat'],
])('names the axis that is out of range in %s', (text, axis) => {
  expect(parseLocation(text)).toEqual({ error: 'out_of_range', axis });
});

test.each([
  'BEGIN:VCARD\nVERSION:4.0\nFN:Hut\\, north\nGEO;TYPE=work:geo:45.8512,6.8306\nEND:VCARD',
  'BEGIN:VEVENT\r\nSUMMARY:Hut\\, north\r\nGEO:45.8512;\r\n 6.8306\r\nEND:VEVENT',
  'BEGIN:VCARD\nFN:Hut\\, north\nitem1.URL:http://maps.apple.com/?ll=45.8512\\,6.8306\nEND:VCARD',
])('reads the position and the name of the card %j', (text) => {
  expect(parseLocation(text)).toEqual({
    location: { lat: 45.8512, lon: 6.8306, name: 'Hut, north' },
  });
});
