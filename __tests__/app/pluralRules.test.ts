import { createI18n } from '../../core/i18n/createI18n';
import { resources } from '../../core/i18n/resources';

// Like Hermes, start without Intl.PluralRules.
beforeAll(() => {
  Reflect.deleteProperty(Intl, 'PluralRules');
  jest.requireActual('../../src/polyfills');
});

test.each([
  ['pl', ['1 wersja', '2 wersje', '5 wersji', '21 wersji']],
  ['uk', ['1 версія', '2 версії', '5 версій', '21 версія']],
] as const)(
  'the polyfill selects the plural forms of %s',
  (locale, expectedTexts) => {
    const t = createI18n(locale, resources).getFixedT(locale, 'app');

    expect(
      [1, 2, 5, 21].map(count => t('files.versionCount', { count })),
    ).toEqual(expectedTexts);
  },
);
