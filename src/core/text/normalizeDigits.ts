/** Arabic-Indic, Persian and full-width digits. Each block starts at a multiple of 16. */
const NON_ASCII_DIGIT = /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g;

/** Replaces Arabic-Indic, Persian and full-width digits with 0-9. */
export function normalizeDigits(text: string): string {
  return text.replace(NON_ASCII_DIGIT, (digit) => String(digit.charCodeAt(0) % 16));
}
