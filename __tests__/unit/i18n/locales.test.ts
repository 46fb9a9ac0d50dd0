import { flattenObject } from 'es-toolkit';
import { ERROR_CODES } from '../../../core/errors';
import { createI18n } from '../../../core/i18n/createI18n';
import { LOCALES, matchLocale } from '../../../core/i18n/locales';
import { resources } from '../../../core/i18n/resources';
import { translateError } from '../../../core/i18n/translateError';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const english = flattenObject(resources.en);

/** A plural form may spell out its number, so `count` is optional. */
function listPlaceholders(text) {
  const names = [...text.matchAll(/\{\{\s*(\w+)/g)].map(match => match[1]);
  return [...new Set(names)].filter(name => name !== 'count').sort();
}

describe.each(LOCALES)('%s', locale => {
  const translations = flattenObject(resources[locale]);

  test('has every key in every plural form, and no others', () => {
    const { pluralCategories } = new Intl.PluralRules(locale).resolvedOptions();
    const expectedKeys = Object.keys(english).flatMap(key =>
      PLURAL_SUFFIX.test(key)
        ? pluralCategories.map(category =>
            key.replace(PLURAL_SUFFIX, `_${category}`),
          )
        : key,
    );
    expect(Object.keys(translations).sort()).toEqual(
      [...new Set(expectedKeys)].sort(),
    );
  });

  test('uses the same placeholders as English', () => {
    const mismatchedKeys = Object.keys(translations).filter(key => {
      const englishText = english[key.replace(PLURAL_SUFFIX, '_other')];
      return (
        String(listPlaceholders(translations[key])) !==
        String(listPlaceholders(englishText))
      );
    });
    expect(mismatchedKeys).toEqual([]);
  });

  test('has a complete sentence for every error code', () => {
    const t = createI18n(locale, resources).getFixedT(locale, 'errors');
    for (const code of ERROR_CODES) {
      expect(translateError(t, code)).toMatch(/^[^{}]+\.$/);
    }
  });
});

test.each([
  [['de-AT'], 'de'],
  [['uk_UA'], 'uk'],
  [['ja-JP', 'PL'], 'pl'],
  [['ja-JP'], 'en'],
])('matchLocale(%j) is %s', (languageTags, expectedLocale) => {
  expect(matchLocale(languageTags)).toBe(expectedLocale);
});
