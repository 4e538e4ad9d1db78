// iOS Smart Punctuation replaces typed quotation marks and double hyphens, except in a masked
// field. React Native has no property that disables it.

/** A French keyboard adds a no-break space inside each guillemet. */
const DOUBLE_QUOTATION_MARK = /«[\u00a0\u202f]?|[\u00a0\u202f]?»|[“”„]/g;
const SINGLE_QUOTATION_MARK = /[‘’‚‹›]/g;
const DASH = /[–—]/g;

/** Returns the characters of the keys that were pressed to type `text`. */
export function foldSmartPunctuation(text: string): string {
  return text
    .replace(DOUBLE_QUOTATION_MARK, '"')
    .replace(SINGLE_QUOTATION_MARK, "'")
    .replace(DASH, '--')
    .replace(/…/g, '...');
}

/** Returns what Smart Punctuation makes of the keys of `text` on an English keyboard. */
export function applySmartPunctuation(text: string): string {
  return text
    .replace(/(^|\s)"/g, '$1“')
    .replace(/"/g, '”')
    .replace(/(^|\s)'/g, '$1‘')
    .replace(/'/g, '’')
    .replace(/--/g, '—');
}
