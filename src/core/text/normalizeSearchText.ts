import { normalizeDigits } from './unicode';

/** Accents, Hebrew points, Arabic diacritics (with a decomposed hamza) and variation selectors. */
const COMBINING_MARK =
  /[\u0300-\u036f\u0591-\u05bd\u05bf-\u05c7\u0610-\u061a\u064b-\u065f\u0670\u06d6-\u06ed\ufe00-\ufe0f]/;

/** Soft hyphen, transliteration signs such as ʿ, tatweel, and zero-width and direction controls. */
const IGNORABLE_CHARACTER =
  /[\u00ad\u02b9-\u02bb\u02bd-\u02bf\u061c\u0640\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/;

/** Everything in Latin-1 but letters and digits; then Hebrew, Arabic, general and CJK punctuation. */
const SEPARATOR =
  /[^a-z0-9\u0100-\uffff]|[\u02bc\u05be\u060c\u061b\u061f\u066a-\u066d\u06d4\u1680\u2000-\u205f\u2212\u3000-\u3003\u3008-\u3011\u30fb]/;

/** Lower-case letters that Unicode does not decompose into the letters that people type. */
const LETTER_REPLACEMENTS: Readonly<Partial<Record<string, string>>> = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ə: 'a',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ŋ: 'n',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  ŧ: 't',
  ς: 'σ',
  '\u0629': '\u0647', // Teh marbuta to heh
  '\u0649': '\u064a', // Alef maksura to yeh
  '\u0671': '\u0627', // Alef wasla to alef
  '\u067e': '\u0628', // Peh to beh
  '\u06a4': '\u0641', // Veh to feh
  '\u06a9': '\u0643', // Keheh to kaf
  '\u06be': '\u0647', // Heh doachashmee to heh
  '\u06c1': '\u0647', // Heh goal to heh
  '\u06cc': '\u064a', // Farsi yeh to yeh
};

/** Skips, for speed, the Latin and Arabic characters that `foldCharacter` would leave unchanged. */
const UNFOLDED_CHARACTER = /[^a-z0-9 \u0627\u0628\u062a-\u063a\u0641-\u0648\u064a]/g;
const REPEATED_SPACES = / {2,}/g;

/** An English, French or Spanish article at the start of normalized text. */
export const LEADING_ARTICLE = /^(the|l|le|la|les|el|los|las) /;

/** Caches `foldCharacter`, because `String.prototype.normalize` is slow on Hermes. */
const foldedCharacters = new Map<string, string>();

function foldDecomposedCharacter(character: string): string {
  if (COMBINING_MARK.test(character) || IGNORABLE_CHARACTER.test(character)) {
    return '';
  }
  return LETTER_REPLACEMENTS[character] ?? (SEPARATOR.test(character) ? ' ' : character);
}

function foldCharacter(character: string): string {
  let foldedText = foldedCharacters.get(character);
  if (foldedText === undefined) {
    const decomposedText = normalizeDigits(character).normalize('NFKD').toLowerCase();
    foldedText = Array.from(decomposedText, foldDecomposedCharacter).join('');
    foldedCharacters.set(character, foldedText);
  }
  return foldedText;
}

/**
 * The form in which names and queries are compared: lower-case words separated by one space, with
 * ASCII digits and without accents, Arabic diacritics, letter variants or punctuation.
 * "Saint-Étienne" becomes "saint etienne". After a change, regenerate `assets/library/places.json`
 * and repeat the server's import, since both store normalized text.
 */
export function normalizeSearchText(text: string): string {
  const foldedText = text.toLowerCase().replace(UNFOLDED_CHARACTER, foldCharacter).trim();
  return foldedText.includes('  ') ? foldedText.replace(REPEATED_SPACES, ' ') : foldedText;
}
