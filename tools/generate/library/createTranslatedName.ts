import type { Language, TranslatedName } from '../../../src/core/locale/Language';

export function createTranslatedName(getName: (language: Language) => string): TranslatedName {
  return { en: getName('en'), ar: getName('ar'), fr: getName('fr'), es: getName('es') };
}
