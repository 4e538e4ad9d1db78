// Hermes has this class, but React Native's type declarations omit it.
declare const TextDecoder: new (
  encoding: 'utf-8',
  options: { fatal: boolean },
) => { decode(bytes: Uint8Array): string };

const UNPAIRED_SURROGATE =
  /[\ud800-\udbff](?![\udc00-\udfff])|(?<![\ud800-\udbff])[\udc00-\udfff]/g;

/** Each of these digit ranges starts at a code point that is a multiple of 16. */
const NON_ASCII_DIGIT = /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g;

/** Drops a byte order mark. Throws when `bytes` is not valid UTF-8. */
export function decodeUtf8(bytes: Uint8Array): string {
  return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
}

/** Substitutes U+FFFD. `encodeURIComponent` throws on an unpaired surrogate, and UTF-8 has none. */
export function replaceUnpairedSurrogates(text: string): string {
  return text.replace(UNPAIRED_SURROGATE, '\ufffd');
}

/** Shortens `text` to `maximumLength` UTF-16 code units, ellipsis included, between code points. */
export function truncateText(text: string, maximumLength: number): string {
  if (text.length <= maximumLength) {
    return text;
  }
  const prefix = text.slice(0, maximumLength - 1).replace(/[\ud800-\udbff]$/, '');
  return `${prefix.trimEnd()}…`;
}

/** Replaces Arabic-Indic, Persian and full-width digits with 0-9. */
export function normalizeDigits(text: string): string {
  return text.replace(NON_ASCII_DIGIT, (digit) => String(digit.charCodeAt(0) % 16));
}
