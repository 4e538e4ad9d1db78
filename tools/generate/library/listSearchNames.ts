import { removeArabicArticles } from '../../../src/core/library/TermIndex';
import { normalizeSearchText } from '../../../src/core/text/normalizeSearchText';

/** People omit these rather than type a space: "xian", "st peters", "washington dc". */
const OMITTED_PUNCTUATION = /['‘’ʼ.]/g;

/** Each pattern and replacement derives another spelling from a normalized name. */
const SPELLING_RULES: readonly (readonly [RegExp, string])[] = [
  [/\bst\b/g, 'saint'],
  [/\bsaint\b/g, 'st'],
  [/^mount /, 'mt '],
  [/^mount /, ''],
  [/^fort /, 'ft '],
];

/** The distinct normalized spellings by which a place with these `names` is found. */
export function listSearchNames(names: readonly string[]): string[] {
  const searchNames = new Set(
    names.flatMap((name) => [name, name.replace(OMITTED_PUNCTUATION, '')]).map(normalizeSearchText),
  );
  for (const [pattern, replacement] of SPELLING_RULES) {
    for (const searchName of [...searchNames]) {
      searchNames.add(searchName.replace(pattern, replacement));
    }
  }
  return [...new Set([...searchNames, ...Array.from(searchNames, removeArabicArticles)])];
}
