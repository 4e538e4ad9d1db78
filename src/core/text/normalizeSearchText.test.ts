import fc from 'fast-check';

import { normalizeSearchText } from './normalizeSearchText';

test.each([
  ['SÃO PAULO', 'sao paulo'],
  ['Łódź', 'lodz'],
  ['Tromsø', 'tromso'],
  ['Großglockner', 'grossglockner'],
  ['Sacré-Cœur', 'sacre coeur'],
  ['İzmir', 'izmir'],
  ['Topkapı', 'topkapi'],
  ['Đà Nẵng', 'da nang'],
  ['Cafe\u0301', 'cafe'],
  ['Hawaiʻi', 'hawaii'],
])('removes the case and accents of %s', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

test.each([
  ['  St. John’s,\t(NL) ', 'st john s nl'],
  ['camp\u00a0—\u202f2', 'camp 2'],
  ['مكة، جدة؟', 'مكه جده'],
  ['.*|[', ''],
])('reduces the punctuation of %j to single spaces', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

test.each([
  ['diacritics', 'طَرَابُلُس', 'طرابلس'],
  ['tatweel', 'دبـــي', 'دبي'],
  ['hamza', 'الإسكندرية', 'الاسكندرية'],
  ['madda', 'آيا', 'ايا'],
  ['teh marbuta', 'مكة', 'مكه'],
  ['alef maksura', 'الأقصى', 'الأقصي'],
  ['Persian letter forms', 'کویت', 'كويت'],
  ['presentation forms', '\ufefb', 'لا'],
  ['direction marks', '\u200fدبي\u200e', 'دبي'],
  ['digit forms', 'مخيم ٢', 'مخيم 2'],
])('ignores Arabic %s', (_, text, typedText) => {
  expect(normalizeSearchText(text)).toBe(normalizeSearchText(typedText));
});

test.each(['دمشق', 'москва', '東京', 'दिल्ली', '🚗'])('keeps %s', (text) => {
  expect(normalizeSearchText(text)).toBe(text);
});

test('is idempotent', () => {
  const codeUnits = fc.array(fc.nat(0xffff));
  fc.assert(
    fc.property(codeUnits, (codes) => {
      const normalizedText = normalizeSearchText(String.fromCharCode(...codes));
      expect(normalizeSearchText(normalizedText)).toBe(normalizedText);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
