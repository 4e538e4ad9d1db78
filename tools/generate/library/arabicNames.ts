import { removeArabicArticles } from '../../../src/core/library/TermIndex';
import { normalizeSearchText } from '../../../src/core/text/normalizeSearchText';

/** Excludes the letters that only Persian, Urdu and other languages of this script use. */
const ARABIC_NAME = /^[\u0621-\u063a\u0641-\u0652 ]+$/;
const ARABIC_LETTER = /[\u0621-\u064a]/;
/** An Arabic comma and the region or country after it. */
const ARABIC_REGION_SUFFIX = /\u060c.*/;
/** The romanized Arabic article, as in "Ash Shihr" and "El Oued". */
const ROMANIZED_ARTICLES = /\b[ae](l|d|dh|n|r|s|sh|ch|t|th|z) /g;

/** The Latin and Arabic consonants that transliterations exchange. Vowels and h are ignored. */
const CONSONANT_CLASSES = [
  'bpfvبفڢڨ',
  'tdتدطضثذظ',
  'szcxkqgjسصزشكقخغجچژگڭ',
  'rر',
  'lل',
  'mم',
  'nن',
];
/** Design value: 1 of 4 consonants may differ, but not 1 of 3. */
const MINIMUM_SIMILARITY = 0.7;

function listConsonantClasses(name: string): number[] {
  const text = removeArabicArticles(normalizeSearchText(name)).replace(ROMANIZED_ARTICLES, '');
  return Array.from(text, (letter) =>
    CONSONANT_CLASSES.findIndex((group) => group.includes(letter)),
  )
    .filter((classIndex) => classIndex >= 0)
    .filter((classIndex, index, classIndexes) => classIndex !== classIndexes[index - 1]);
}

function measureCommonSubsequence(first: readonly number[], second: readonly number[]): number {
  let lengths = new Array<number>(second.length + 1).fill(0);
  for (const element of first) {
    const nextLengths = [0];
    second.forEach((other, index) =>
      nextLengths.push(
        element === other ? lengths[index] + 1 : Math.max(lengths[index + 1], nextLengths[index]),
      ),
    );
    lengths = nextLengths;
  }
  return lengths[second.length];
}

/** Whether the two names share most of their consonants, in the same order. */
function isTransliteration(arabicName: string, latinName: string): boolean {
  const latinClasses = listConsonantClasses(latinName);
  // Arabic writes the sound of "ch" with two letters.
  return [arabicName, arabicName.replaceAll('تش', 'ش')]
    .map(listConsonantClasses)
    .some((classes) => {
      const meanLength = (classes.length + latinClasses.length) / 2;
      return measureCommonSubsequence(classes, latinClasses) >= MINIMUM_SIMILARITY * meanLength;
    });
}

/**
 * GeoNames gives some towns the Arabic name of a neighbour or of their region, so a name counts only
 * if it sounds like one of `latinNames`. `city-overrides.csv` has the true names that do not.
 * Without an Arabic `catalogName`, the untagged `alternateNames` give one if they agree.
 */
export function selectArabicNames(
  catalogName: string | undefined,
  alternateNames: readonly string[],
  latinNames: readonly string[],
): { readonly displayName: string | undefined; readonly aliases: string[] } {
  const isPlausible = (name: string): boolean =>
    ARABIC_LETTER.test(name) && latinNames.some((latinName) => isTransliteration(name, latinName));
  const aliases = alternateNames.filter((name) => ARABIC_NAME.test(name) && isPlausible(name));
  const taggedName = catalogName?.replace(ARABIC_REGION_SUFFIX, '') ?? '';
  if (isPlausible(taggedName)) {
    return { displayName: taggedName, aliases };
  }
  const spellingCount = new Set(aliases.map(normalizeSearchText)).size;
  return { displayName: spellingCount === 1 ? aliases[0] : undefined, aliases };
}
