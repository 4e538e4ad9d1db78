import fc from 'fast-check';

import { ISS_RECORD, ISS_TLE_LINES } from '../../../../../test/support/data/satelliteElements';
import { completeWork } from '../../../state/SlicedWork';
import { ElementFileError } from './ElementFileError';
import { decodeElementFile, formatElementFile, parseElementFile } from './parseElementFile';

const TLE = ISS_TLE_LINES.join('\n');
const CSV_HEADER = Object.keys(ISS_RECORD).join();
const CSV_ROW = Object.values(ISS_RECORD).join();
const CSV = `${CSV_HEADER}\n${CSV_ROW}`;

function parseText(text) {
  return completeWork(parseElementFile(text));
}

function formatJson(changes = {}) {
  return JSON.stringify([{ ...ISS_RECORD, ...changes }]);
}

function catchError(text) {
  try {
    parseText(text);
    return null;
  } catch (error) {
    return error;
  }
}

test.each([
  ['OMM JSON', formatJson()],
  ['a single JSON object', JSON.stringify(ISS_RECORD)],
  ['JSON numbers as strings', formatJson({ NORAD_CAT_ID: '25544', BSTAR: '.3855E-4' })],
  ['an epoch without a zone as UTC', formatJson({ EPOCH: '2018-01-20T21:33:14.841216' })],
  ['an epoch with an offset', formatJson({ EPOCH: '2018-01-20 22:33:14.841+01:00' })],
  ['OMM CSV', CSV],
  ['CSV with semicolons and decimal commas', CSV.replaceAll(',', ';').replaceAll('.', ',')],
  ['CSV with a title and empty rows', `Stations\r\n\r\n${CSV}\r\n,,,\r\n`],
  ['CSV with lower-case titles', `${CSV_HEADER.toLowerCase().replaceAll('_', ' ')}\n${CSV_ROW}`],
  ['a three-line set', TLE],
  ['a name line with the prefix 0', `0 ${TLE}`],
  ['a TLE with collapsed spaces', TLE.replace(/ +/g, ' ')],
  ['an indented TLE with blank lines', `  ${ISS_TLE_LINES.join(' \r\n\r\n  ')}`],
])('reads %s', (_name, text) => {
  expect(parseText(text)).toMatchObject([{ id: 'satellite:25544', elements: ISS_RECORD }]);
});

test('names a two-line set by its catalogue number', () => {
  const [satellite] = parseText(ISS_TLE_LINES.slice(1).join('\n'));

  expect(satellite.elements.OBJECT_NAME).toBe('NORAD 25544');
});

test('reads an Alpha-5 catalogue number', () => {
  // J stands for 18, and the digits of J7544 have the same sum as those of 25544.
  expect(parseText(TLE.replaceAll('25544', 'J7544'))[0].id).toBe('satellite:187544');
});

test('reads its own output back unchanged', () => {
  const satellites = parseText(TLE);

  expect(parseText(formatElementFile(satellites))).toEqual(satellites);
});

test.each([
  ['white space', ' \n', 'empty', {}],
  ['an HTML page', '<html>MEAN_MOTION</html>', 'unsupported_format', {}],
  ['other JSON', '{"type":"FeatureCollection"}', 'unsupported_format', {}],
  ['truncated JSON', formatJson().slice(0, 50), 'malformed', {}],
  [
    'a hyperbolic orbit',
    formatJson({ ECCENTRICITY: 1.2 }),
    'invalid_field',
    { field: 'ECCENTRICITY' },
  ],
  ['an empty number', formatJson({ INCLINATION: '' }), 'invalid_field', { field: 'INCLINATION' }],
  [
    '30 February',
    formatJson({ EPOCH: '2027-02-30T00:00:00' }),
    'invalid_epoch',
    { entryNumber: 1 },
  ],
  [
    'a spreadsheet date',
    CSV.replace(ISS_RECORD.EPOCH, '1/2/2018 21:33'),
    'invalid_epoch',
    { entryNumber: 2 },
  ],
  ['a missing column', CSV.replace('BSTAR', 'DRAG'), 'missing_columns', { field: 'BSTAR' }],
  ['an extra cell', CSV.replace('51.6424', '51,6'), 'invalid_row', { entryNumber: 2 }],
  [
    'a changed TLE digit',
    TLE.replace('51.6424', '52.6424'),
    'invalid_tle_line',
    { entryNumber: 3 },
  ],
  [
    'a missing second line',
    ISS_TLE_LINES.slice(0, 2).join('\n'),
    'invalid_tle_line',
    { entryNumber: 3 },
  ],
  [
    'a set on one line',
    `${TLE}\n${ISS_TLE_LINES.join(' ')}`,
    'invalid_tle_line',
    { entryNumber: 4 },
  ],
])('refuses %s', (_name, text, code, location) => {
  expect(catchError(text)).toMatchObject({ code, location });
});

test('refuses bytes that are not UTF-8', () => {
  expect(() => decodeElementFile(Uint8Array.of(0xff, 0xfe, 0x31, 0))).toThrow('not_utf8');
});

test('throws only ElementFileError for a damaged file', () => {
  const texts = fc.constantFrom(TLE, CSV, formatJson());
  const property = fc.property(
    texts,
    fc.nat(250),
    fc.nat(20),
    fc.string(),
    (text, index, length, insertion) => {
      const error = catchError(text.slice(0, index) + insertion + text.slice(index + length));
      return error === null || error instanceof ElementFileError;
    },
  );

  fc.assert(property, { seed: 1, numRuns: 500 });
});

test.each([
  ['short lines', 'a\n'.repeat(300_001)],
  ['small JSON objects', `[${'{},'.repeat(1_600_000)}{}]`],
])('refuses a file with too many %s', (_description, text) => {
  expect(catchError(text).code).toBe('too_many_satellites');
});
