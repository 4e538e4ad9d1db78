// Hermes has no Intl.PluralRules, which i18next needs for the six Arabic plural forms.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/ar.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';
import '@formatjs/intl-pluralrules/locale-data/fr.js';
import { createInstance, type TFunction } from 'i18next';

import { isRightToLeftLanguage, type Language } from '../core/locale/Language';
import type { UnitSystem } from '../core/units/length';
import { type AngleFormatter, createAngleFormatter } from './formatters/AngleFormatter';
import { createLengthFormatter, type LengthFormatter } from './formatters/LengthFormatter';
import { createNumberFormatter, type NumberFormatter } from './formatters/NumberFormatter';
import {
  createTimeFormatter,
  type TimeFormatter,
  type TimeServices,
} from './formatters/TimeFormatter';
import { getLanguageResources } from './resources';

export type Formatter = NumberFormatter & LengthFormatter & AngleFormatter & TimeFormatter;

export interface Localization {
  readonly language: Language;
  readonly units: UnitSystem;
  readonly isRightToLeft: boolean;
  readonly t: TFunction;
  readonly formatter: Formatter;
}

export function createTranslator(language: Language): TFunction {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { [language]: { translation: getLanguageResources(language) } },
    initAsync: false,
    // The output goes into native text views, never into HTML.
    interpolation: { escapeValue: false },
  });
  return instance.t;
}

export function createLocalization(
  { language, units }: Pick<Localization, 'language' | 'units'>,
  services: TimeServices,
): Localization {
  const t = createTranslator(language);
  const numberFormatter = createNumberFormatter(language, t);
  return {
    language,
    units,
    isRightToLeft: isRightToLeftLanguage(language),
    t,
    formatter: {
      ...numberFormatter,
      ...createLengthFormatter(units, numberFormatter),
      ...createAngleFormatter(t, numberFormatter),
      ...createTimeFormatter(language, t, numberFormatter, services),
    },
  };
}
