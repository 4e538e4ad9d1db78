import fc from 'fast-check';
import Papa from 'papaparse';

import { formatCsv, unescapeFormula } from './csvText';

function writeAndReadCell(cell) {
  return Papa.parse(formatCsv([['first', cell]]), { delimiter: ',' }).data[0][1];
}

test.each(['=1+1', '+33 1', '-x', '@SUM(A1)', '\t1', '=1\n*1'])(
  'escapes the formula %j',
  (text) => {
    expect(writeAndReadCell(text)).toBe(`'${text}`);
  },
);

test('writes a negative number unescaped and null as an empty cell', () => {
  expect(formatCsv([[-3.5, null, 'a,b']])).toBe('\ufeff-3.5,,"a,b"\r\n');
});

test('restores any text that it escaped', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(...`'=+-@",;|\t\n a`) });
  fc.assert(
    fc.property(textArbitrary, (text) => unescapeFormula(writeAndReadCell(text)) === text),
    { seed: 1 },
  );
});

test.each([';', '\t', '|'])(
  'leaves no formula for a spreadsheet that splits at %j',
  (delimiter) => {
    const text = formatCsv([['first', `a${delimiter}=1+1${delimiter}b\n@SUM(A1)`]]);

    const cells = Papa.parse(text, { delimiter, newline: '\n' }).data.flat();

    expect(cells.filter((cell) => /^[=@]/.test(cell))).toEqual([]);
  },
);

test('quotes a cell that contains another separator', () => {
  expect(formatCsv([['a;b']])).toBe('\ufeff"a;b"\r\n');
});
