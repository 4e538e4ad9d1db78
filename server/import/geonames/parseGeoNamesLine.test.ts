import { formatGeoNamesLine } from '../../testing/geoNamesFixture';
import { parseGeoNamesLine } from './parseGeoNamesLine';

function parsePlace(overrides) {
  const place = { name: 'Paris', lat: 33.66, lon: -95.56, region: 'US.TX', population: 25_000 };
  return parseGeoNamesLine(formatGeoNamesLine({ ...place, ...overrides }));
}

test('resolves the region code to a name', () => {
  expect(parsePlace({})).toMatchObject({ labelAreas: ['Texas'], countryCode: 'US' });
});

test('abbreviates a region with a numeric code by its initials', () => {
  expect(parsePlace({ region: 'AU.02' }).qualifiers).toContain('NSW');
});

test('restores the leading zero that a spreadsheet removes from a region code', () => {
  expect(parsePlace({ region: 'AU.2' }).labelAreas).toEqual(['New South Wales']);
});

test('removes the quoting that a spreadsheet adds', () => {
  expect(parsePlace({ alternateNames: '"Parizh,Париж"' }).alternateNames).toEqual([
    'Parizh',
    'Париж',
  ]);
});

test('omits automatic romanizations', () => {
  expect(parsePlace({ alternateNames: 'barys,باريس' }).alternateNames).toEqual(['باريس']);
});

test.each(['', '\t\t', '# Comment', 'geonameid\tname'])('skips the line %j', (line) => {
  expect(parseGeoNamesLine(line)).toBeNull();
});

test.each(['', '91', '0x10', 'north'])('rejects the latitude %j', (lat) => {
  expect(() => parsePlace({ lat })).toThrow(
    `latitude must be a number in [-90, 90], received "${lat}"`,
  );
});

test('rejects a population with a thousands separator', () => {
  expect(() => parsePlace({ population: '25.000' })).toThrow('population must be an integer');
});
