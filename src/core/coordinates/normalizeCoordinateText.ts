import { normalizeDigits } from '../text/unicode';

/** Soft hyphen, bidirectional controls, zero-width space, word joiner and byte order mark. */
const FORMAT_CONTROL = /[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

const FULL_WIDTH_ASCII = /[\uff01-\uff5e]/g;
const FULL_WIDTH_OFFSET = 0xfee0;

/** Applied in order. NFKC is no substitute: it turns º into o and ´ into a combining accent. */
const CHARACTER_REPLACEMENTS: readonly (readonly [RegExp, string])[] = [
  // A tatweel that extends no letter is typed as a minus sign.
  [/(?<![\u0621-\u0652])\u0640(?=\d)/g, '-'],
  // Arabic diacritics, tatweel, the zero-width joiners and the emoji variation selector.
  [/[\u064b-\u0652]|\u0640|\u200c|\u200d|\ufe0f/g, ''],
  [/\u066b/g, '.'],
  [/[\u060c\u066c\u3001]/g, ','],
  [/\u061b/g, ';'],
  [/[\u2010-\u2015\u2212\u02d7\u207b\u2796\ufe58\ufe63]/g, '-'],
  [/[º˚⁰]/g, '°'],
  [/[′‘’‛´`ʹʼ]/g, "'"],
  [/[″“”„‟ʺ˝]|''/g, '"'],
  [/[^\S\n]+/g, ' '],
  [/ ?\n\s*/g, '\n'],
];

export function removeFormatControls(text: string): string {
  return text.replace(FORMAT_CONTROL, '');
}

export function applyReplacements(
  text: string,
  replacements: readonly (readonly [RegExp, string])[],
): string {
  return replacements.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}

/** Gives digits, signs, unit marks and separators one spelling each, and collapses white space. */
export function normalizeCoordinateText(text: string): string {
  const asciiText = normalizeDigits(removeFormatControls(text)).replace(
    FULL_WIDTH_ASCII,
    (character) => String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET),
  );
  return applyReplacements(asciiText, CHARACTER_REPLACEMENTS).trim();
}
