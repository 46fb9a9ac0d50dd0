export const LOCALES = ['en', 'uk', 'pl', 'fr', 'de', 'es'] as const;
export type Locale = (typeof LOCALES)[number];

export const DEFAULT_LOCALE: Locale = 'en';

/** Endonyms: a language picker never translates them. */
export const LOCALE_NAMES: Record<Locale, string> = {
  en: 'English',
  uk: 'Українська',
  pl: 'Polski',
  fr: 'Français',
  de: 'Deutsch',
  es: 'Español',
};

export function isLocale(value: unknown): value is Locale {
  return LOCALES.some(locale => locale === value);
}

/** Picks the first supported language from tags such as `de-AT` or `uk_UA`. */
export function matchLocale(languageTags: readonly string[]): Locale {
  const languages = languageTags.map(tag => tag.toLowerCase().split(/[-_]/)[0]);
  return languages.find(isLocale) ?? DEFAULT_LOCALE;
}
