import type { i18n as I18n } from 'i18next';
import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { I18nextProvider } from 'react-i18next';
import { createI18n } from '../../core/i18n/createI18n';
import { isLocale, matchLocale } from '../../core/i18n/locales';
import { resources } from '../../core/i18n/resources';
import type { AppServices } from '../services';
import { logError } from '../utils/logError';
import { useServices } from './ServicesContext';

const LOCALE_STORAGE_KEY = 'inkpass.locale';

async function loadI18n({
  keyValueStorage,
  languageTags,
}: AppServices): Promise<I18n> {
  const storedLocale = await keyValueStorage
    .getItem(LOCALE_STORAGE_KEY)
    .catch(logError);
  const locale = isLocale(storedLocale)
    ? storedLocale
    : matchLocale(languageTags);
  const i18n = createI18n(locale, resources);
  i18n.on('languageChanged', newLocale => {
    keyValueStorage.setItem(LOCALE_STORAGE_KEY, newLocale).catch(logError);
  });
  return i18n;
}

export function LanguageProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const [i18n, setI18n] = useState<I18n | null>(null);

  useEffect(() => {
    void loadI18n(services).then(setI18n);
  }, [services]);

  return i18n && <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
