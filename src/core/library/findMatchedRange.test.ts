import { findMatchedRange } from './findMatchedRange';

function markMatch(name, query) {
  const { startIndex, endIndex } = findMatchedRange(name, query);
  return `${name.slice(0, startIndex)}[${name.slice(startIndex, endIndex)}]${name.slice(endIndex)}`;
}

test.each([
  ['a prefix', 'Mont Blanc', 'mo', '[Mo]nt Blanc'],
  ['a word without its separator', 'Mont Blanc', 'mont', '[Mont] Blanc'],
  ['a word start, not an earlier substring', 'Santa Ana', 'an', 'Santa [An]a'],
  ['several words', 'Mont-Saint-Michel', 'saint mi', 'Mont-[Saint-Mi]chel'],
  ['a word in parentheses', 'Petra (Treasury)', 'treasury', 'Petra ([Treasury])'],
  ['accented letters', 'Łódź', 'lod', '[Łód]ź'],
  ['a letter with its combining mark', 'Cafe\u0301 Nord', 'cafe', '[Cafe\u0301] Nord'],
  ['the whole of a partly typed ligature', 'Sacré-Cœur', 'co', 'Sacré-[Cœ]ur'],
  ['the first matching word', 'London', 'london canada', '[London]'],
  ['an Arabic noun after its article', 'القاهرة', 'قاهره', 'ال[قاهرة]'],
])('selects %s', (_, name, query, expected) => {
  expect(markMatch(name, query)).toBe(expected);
});

test.each(['', 'cervin'])('returns null for the query %j', (query) => {
  expect(findMatchedRange('Matterhorn', query)).toBeNull();
});

test('marks a query inside a compound word', () => {
  expect(findMatchedRange('Matterhorn', 'horn')).toEqual({ startIndex: 6, endIndex: 10 });
});
