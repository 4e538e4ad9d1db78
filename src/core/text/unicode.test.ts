import { normalizeDigits } from './unicode';

test.each([
  ['Arabic-Indic', '٠١٢٣٤٥٦٧٨٩'],
  ['Persian', '۰۱۲۳۴۵۶۷۸۹'],
  ['full-width', '０１２３４５６７８９'],
])('converts %s digits', (_, digits) => {
  expect(normalizeDigits(digits)).toBe('0123456789');
});

test('keeps every other character', () => {
  expect(normalizeDigits('بوابة ٣٫٥ m²')).toBe('بوابة 3٫5 m²');
});
