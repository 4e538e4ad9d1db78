export const MINIMUM_PASSPHRASE_LENGTH = 8;

/** Keyboards differ in how they compose accents (NFKC), and some append a space (trim). */
export function normalizePassphrase(passphrase: string): string {
  return passphrase.normalize('NFKC').trim();
}

export function isPassphraseTooShort(passphrase: string): boolean {
  return Array.from(normalizePassphrase(passphrase)).length < MINIMUM_PASSPHRASE_LENGTH;
}

export function arePassphrasesEqual(first: string, second: string): boolean {
  return normalizePassphrase(first) === normalizePassphrase(second);
}
