import type { ResourceLanguage } from 'i18next';
import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';
import { createI18n } from '../../../core/i18n/createI18n';
import type { Locale } from '../../../core/i18n/locales';
import { bootstrap } from '../api/bootstrap';

const preferenceStore = createStore<{ locale: Locale | null }>()(
  persist((): { locale: Locale | null } => ({ locale: null }), {
    name: 'inkpass:language',
  }),
);

/** Starts in the language that the server chose from `Accept-Language`. */
export const i18n = createI18n(bootstrap.locale, {
  [bootstrap.locale]: bootstrap.translations,
});

async function loadTranslations(locale: Locale): Promise<void> {
  const response = await fetch(`${bootstrap.basePath}/translations/${locale}`);
  const translations = (await response.json()) as ResourceLanguage;
  for (const [namespace, bundle] of Object.entries(translations)) {
    i18n.addResourceBundle(locale, namespace, bundle);
  }
}

export async function switchLanguage(locale: Locale): Promise<void> {
  if (!i18n.hasResourceBundle(locale, 'common')) {
    await loadTranslations(locale);
  }
  await i18n.changeLanguage(locale);
  document.documentElement.lang = locale;
  preferenceStore.setState({ locale });
}

export async function restoreLanguage(): Promise<void> {
  const { locale } = preferenceStore.getState();
  if (locale) {
    await switchLanguage(locale);
  }
}
