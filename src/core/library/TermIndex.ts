/** Sorted terms, with repetitions. `itemIndexes[i]` is the row or area that has `terms[i]`. */
interface TermList {
  readonly terms: readonly string[];
  readonly itemIndexes: readonly number[];
}

/**
 * A `TermList` for each first character. A term is a whole normalized name ("eiffel tower"), or one
 * of its later words with `WORD_SUFFIX` ("tower~"), so each kind of match is one range of terms.
 */
export type TermIndex = Readonly<Partial<Record<string, TermList>>>;

const WORD_SUFFIX = '~';
const CONSONANT_PREFIX = '*';
const CHARACTER_AFTER_SPACE = '!';
const LAST_CHARACTER = '\uffff';

/** The Arabic article is written as part of its noun. */
const ARABIC_ARTICLES = /(^| )\u0627\u0644(?=\S{3})/g;
const LONG_ARABIC_WORD = /^[\u0621-\u064a]{4,}$/;
/** Alef, waw and yeh. */
const ARABIC_LONG_VOWELS = /[\u0627\u0648\u064a]/g;

export function removeArabicArticles(normalizedText: string): string {
  return normalizedText.replace(ARABIC_ARTICLES, '$1');
}

/**
 * Arabic spellings of a foreign name differ in their long vowels, as جاكرتا and جاكارتا do. Returns
 * the term that they share, or null for a short word or one in another script.
 */
export function createConsonantTerm(normalizedWord: string): string | null {
  const word = removeArabicArticles(normalizedWord);
  return LONG_ARABIC_WORD.test(word)
    ? CONSONANT_PREFIX + word[0] + word.slice(1).replace(ARABIC_LONG_VOWELS, '') + WORD_SUFFIX
    : null;
}

export function listNameTerms(normalizedName: string): string[] {
  const words = normalizedName.split(' ');
  return [
    normalizedName,
    ...words.slice(1).map((word) => word + WORD_SUFFIX),
    ...words.map(createConsonantTerm).filter((term) => term !== null),
  ];
}

/** The index of the first term that is not less than `key`. */
function findLowerBound(terms: readonly string[], key: string): number {
  let lowIndex = 0;
  let highIndex = terms.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (terms[middleIndex] < key) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex;
}

/** The items of the terms in [`text`, `text + endCharacter`). An item can occur more than once. */
function findRange(index: TermIndex, text: string, endCharacter: string): number[] {
  const { terms, itemIndexes } = index[text.charAt(0)] ?? { terms: [], itemIndexes: [] };
  return itemIndexes.slice(findLowerBound(terms, text), findLowerBound(terms, text + endCharacter));
}

/** "newcastle" finds "Newcastle". */
export function findByName(index: TermIndex, normalizedName: string): number[] {
  return findRange(index, normalizedName, ' ');
}

/** "newcastle" also finds "Newcastle upon Tyne". */
export function findByLeadingWords(index: TermIndex, normalizedWords: string): number[] {
  return findRange(index, normalizedWords, CHARACTER_AFTER_SPACE);
}

/** "newc" and "tyn" find "Newcastle upon Tyne". */
export function findByWordPrefix(index: TermIndex, normalizedPrefix: string): number[] {
  return findRange(index, normalizedPrefix, LAST_CHARACTER);
}
