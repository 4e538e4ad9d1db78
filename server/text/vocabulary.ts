import { hasArabicLetter, isNumber, splitWords } from './splitWords';

/** Each line lists words that stand for each other in names and addresses. */
const EQUIVALENT_WORDS = [
  'saint st',
  'sankt st',
  'sainte ste',
  'santa sta',
  'santo sto',
  'mount mt',
  'mont mt',
  'fort ft',
  'port pt',
  'puerto pto',
  'ciudad cd',
  'north n',
  'south s',
  'east e',
  'west w',
  'street st',
  'road rd',
  'drive dr',
  'lane ln',
  'square sq',
  'highway hwy',
  'avenue ave av',
  'avenida avda av',
  'boulevard blvd bd',
  'place pl',
  'plaza pza pl',
  'route rte',
  'chemin ch',
  'calle c',
  'carretera ctra',
  'strasse str',
  'شارع ش',
].map(splitWords);

/** Articles, prepositions and generic nouns, which people add to a name or omit from it. */
const STOP_WORDS = new Set(
  splitWords(`
    the of in at near and city town village state province county
    le la les l de du des d en a au et ville
    el los las del y ciudad provincia estado
    al في مدينة قرية ولاية محافظة
  `),
);

const ARABIC_ARTICLE = 'ال';

export function isStopWord(word: string): boolean {
  return STOP_WORDS.has(word);
}

/** A place can match a query although it lacks such a word: a postcode, a house number. */
export function isOptionalWord(word: string): boolean {
  return isStopWord(word) || isNumber(word) || /^[a-z]{1,2}$/.test(word);
}

/** Abbreviations and expansions of `word`, and its form with or without the Arabic article. */
export function listSynonyms(word: string): string[] {
  const synonyms = new Set(EQUIVALENT_WORDS.filter((words) => words.includes(word)).flat());
  if (hasArabicLetter(word) && word.length > ARABIC_ARTICLE.length) {
    synonyms.add(
      word.startsWith(ARABIC_ARTICLE) ? word.slice(ARABIC_ARTICLE.length) : ARABIC_ARTICLE + word,
    );
  }
  synonyms.delete(word);
  return [...synonyms];
}
