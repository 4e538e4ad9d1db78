import { LANGUAGES } from '../core/locale/Language';
import { getLanguageResources } from './resources';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenResources(resources, prefix = '') {
  return Object.entries(resources).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenResources(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(text) {
  return [...new Set(text.match(/\{\{\w+/g))].sort().join();
}

describe.each(LANGUAGES)('%s', (language) => {
  const englishTexts = new Map(flattenResources(getLanguageResources('en')));
  const texts = new Map(flattenResources(getLanguageResources(language)));

  test('has every plural category of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();

    const missingKeys = [...texts.keys()]
      .filter((key) => key.endsWith('_other'))
      .flatMap((key) => pluralCategories.map((category) => key.replace(/other$/, category)))
      .filter((key) => !texts.has(key));

    expect(missingKeys).toEqual([]);
  });

  test('has the placeholders of the English text', () => {
    // A singular or dual form may spell its number out.
    const mismatchedKeys = [...englishTexts]
      .filter(([key]) => key.endsWith('_other') || !PLURAL_SUFFIX.test(key))
      .filter(([key, text]) => listPlaceholders(text) !== listPlaceholders(texts.get(key)))
      .map(([key]) => key);

    expect(mismatchedKeys).toEqual([]);
  });
});
