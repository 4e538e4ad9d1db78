import type { TranslatedName } from '../../../src/core/library/LibraryTable';
import type { Language } from '../../../src/core/locale/Language';

export function createTranslatedName(getName: (language: Language) => string): TranslatedName {
  return { en: getName('en'), ar: getName('ar'), fr: getName('fr'), es: getName('es') };
}
