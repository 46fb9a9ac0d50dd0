import { createInstance, type i18n, type Resource } from 'i18next';
import { DEFAULT_LOCALE, type Locale } from './locales';
import type { resources } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: (typeof resources)['en'];
  }
}

/** `translations` is a parameter so that the reviewer page can load a single language. */
export function createI18n(locale: Locale, translations: Resource): i18n {
  const instance = createInstance();
  void instance.init({
    lng: locale,
    fallbackLng: DEFAULT_LOCALE,
    resources: translations,
    defaultNS: 'common',
    initAsync: false,
    // Every consumer escapes for its own output format.
    interpolation: { escapeValue: false },
  });
  return instance;
}
