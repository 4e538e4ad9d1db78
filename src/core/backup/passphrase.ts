import { applySmartPunctuation, foldSmartPunctuation } from '../text/smartPunctuation';

export const MINIMUM_PASSPHRASE_LENGTH = 8;

/** Keyboards differ in how they compose accents (NFKC), and some append a space (trim). */
function normalizeUnicode(passphrase: string): string {
  return passphrase.normalize('NFKC').trim();
}

/** The text from which a new backup's key is derived. */
export function normalizePassphrase(passphrase: string): string {
  return normalizeUnicode(foldSmartPunctuation(passphrase));
}

/**
 * The texts from which an existing backup's key can have been derived, most probable first.
 * Release 1.0 did not fold punctuation.
 */
export function listPassphraseVariants(passphrase: string): string[] {
  const foldedText = normalizePassphrase(passphrase);
  return [
    ...new Set([foldedText, normalizeUnicode(passphrase), applySmartPunctuation(foldedText)]),
  ];
}

export function isPassphraseTooShort(passphrase: string): boolean {
  return Array.from(normalizePassphrase(passphrase)).length < MINIMUM_PASSPHRASE_LENGTH;
}

export function arePassphrasesEqual(first: string, second: string): boolean {
  return normalizePassphrase(first) === normalizePassphrase(second);
}
