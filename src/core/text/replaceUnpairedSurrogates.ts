const UNPAIRED_SURROGATE =
  /[\ud800-\udbff](?![\udc00-\udfff])|(?<![\ud800-\udbff])[\udc00-\udfff]/g;

/** Substitutes U+FFFD. `encodeURIComponent` throws on an unpaired surrogate, and UTF-8 has none. */
export function replaceUnpairedSurrogates(text: string): string {
  return text.replace(UNPAIRED_SURROGATE, '\ufffd');
}
