import type { Language } from '../core/locale/Language';

/** Each language's name in that language. */
export const NATIVE_LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  ar: 'العربية',
  fr: 'Français',
  es: 'Español',
};
