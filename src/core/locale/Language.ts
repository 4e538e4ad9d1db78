export const LANGUAGES = ['en', 'ar', 'fr', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];
export type TranslatedName = Readonly<Record<Language, string>>;

export function isLanguage(code: string): code is Language {
  return LANGUAGES.some((language) => language === code);
}

export function isRightToLeftLanguage(language: Language): boolean {
  return language === 'ar';
}
