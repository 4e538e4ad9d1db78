import type { Language } from '../core/locale/Language';
import { ar } from './locales/ar';
import { en } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';

/** Each key is the first segment of its feature's translation keys. */
export type EnglishResources = typeof en;

export function getLanguageResources(language: Language): Record<keyof EnglishResources, object> {
  return { ar, en, es, fr }[language];
}
