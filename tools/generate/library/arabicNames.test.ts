import { selectArabicNames } from './arabicNames';

test.each([
  ['Cairo', 'القاهرة'],
  ['Ash Shihr', 'الشحر'],
  ['Tromsø', 'ترومسو'],
  ['Chico', 'تشيكو'],
])('accepts a transliteration of %s', (latinName, expected) => {
  expect(selectArabicNames(expected, [], [latinName]).displayName).toBe(expected);
});

test.each([
  ['Kosti', 'ربك'],
  ['Arak', 'ساوه'],
  ['Valledupar', 'توربو'],
])('rejects the name of another town for %s', (latinName, arabicName) => {
  expect(selectArabicNames(arabicName, [arabicName], [latinName])).toEqual({ aliases: [] });
});

test('replaces a rejected name with the one plausible alternate name', () => {
  const { displayName } = selectArabicNames('الهراويين', ['المحمدية', 'الهراويين'], ['Mohammedia']);

  expect(displayName).toBe('المحمدية');
});
